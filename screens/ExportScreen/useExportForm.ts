import { useState } from 'react';

import {
  countExportedLogs,
  type ExportFormat,
  type ExportPeriod,
  type ExportPreset,
  getPresetPeriod,
} from '../../domain/export/logExport';
import { countLogs } from '../../domain/logs/logGroup';
import { filterLogs } from '../../domain/history/timeline';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useProgressSubmit } from '../../hooks/useProgressSubmit';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';

export function useExportForm(initialCompoundId: string | undefined) {
  const actions = useActions();
  const today = useToday();
  const compounds = useAppState((state) => state.compounds);
  const logIndex = useAppState((state) => state.logIndex);
  const displayTimeZone = useAppState((state) => state.displayTimeZone);
  const { submit, ...status } = useProgressSubmit();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [periodChoice, setPeriodChoice] = useState<ExportPreset | ExportPeriod>('allTime');
  const [compoundId, setCompoundId] = useState(findById(compounds, initialCompoundId)?.id ?? null);

  const isPreset = typeof periodChoice === 'string';
  const compoundLogs = filterLogs({ logIndex }, { compoundId });
  const period = isPreset
    ? getPresetPeriod(periodChoice, compoundLogs, today, displayTimeZone)
    : periodChoice;
  const filter = { ...period, compoundId };

  return {
    ...status,
    format,
    setFormat,
    period,
    preset: isPreset ? periodChoice : null,
    setPeriodChoice,
    compounds,
    compoundId,
    setCompoundId,
    hasLogs: countLogs(logIndex.all) > 0,
    hasCompoundLogs: countLogs(compoundLogs) > 0,
    logCount: countExportedLogs(filter, { logIndex, displayTimeZone }),
    exportLogs: () => submit((onProgress) => actions.exportLogs(format, filter, onProgress)),
  };
}
