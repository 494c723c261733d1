import { useState } from 'react';

import {
  countInPeriod,
  type ExportFormat,
  type ExportPeriod,
  type ExportPreset,
  getPresetPeriod,
  joinPeriods,
} from '../../domain/export/logExport';
import { countLogs } from '../../domain/logs/logGroup';
import { filterLogs } from '../../domain/history/timeline';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useProgressSubmit } from '../../hooks/useProgressSubmit';
import { useToday } from '../../hooks/useToday';
import { selectObservations } from '../../store/measurementSelectors';
import { findById } from '../../store/recordLists';

export function useExportForm(initialCompoundId: string | undefined) {
  const actions = useActions();
  const today = useToday();
  const compounds = useAppState((state) => state.compounds);
  const logIndex = useAppState((state) => state.logIndex);
  const displayTimeZone = useAppState((state) => state.displayTimeZone);
  const { submit, ...status } = useProgressSubmit();
  const observations = useAppState(selectObservations);
  const hasLogs = countLogs(logIndex.all) > 0;
  const [format, setFormat] = useState<ExportFormat>(hasLogs ? 'csv' : 'observationCsv');
  const [periodChoice, setPeriodChoice] = useState<ExportPreset | ExportPeriod>('allTime');
  const [compoundId, setCompoundId] = useState(findById(compounds, initialCompoundId)?.id ?? null);
  const [includesNotes, setIncludesNotes] = useState(true);

  const isPreset = typeof periodChoice === 'string';
  const records =
    format === 'observationCsv' ? observations : filterLogs({ logIndex }, { compoundId });
  // A report also spans the results from before the first injection.
  const recordLists = format === 'pdf' ? [records, observations] : [records];
  const period = isPreset
    ? joinPeriods(
        recordLists.map((list) => getPresetPeriod(periodChoice, list, today, displayTimeZone)),
      )
    : periodChoice;
  const filter = { ...period, compoundId, includesNotes };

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
    includesNotes,
    setIncludesNotes,
    hasRecords: hasLogs || observations.length > 0,
    hasObservations: observations.length > 0,
    hasCompoundLogs: countLogs(records) > 0,
    logCount: countInPeriod(records, period, displayTimeZone),
    exportLogs: () => submit((onProgress) => actions.exportLogs(format, filter, onProgress)),
  };
}
