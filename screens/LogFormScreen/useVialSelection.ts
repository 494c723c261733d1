import { useMemo } from 'react';

import type { LogDraft } from '../../domain/logs/logDraft';
import { selectVial, type VialSelectionOptions } from '../../domain/logs/vialSelection';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';

export function useVialSelection(
  { compoundId, chosenVialId, takenAtMs }: LogDraft,
  { editedLog, logDate, nowMs, logIndex, otherLogs }: Omit<VialSelectionOptions, 'vials' | 'today'>,
) {
  const vials = useAppState((state) => state.vials);
  const today = useToday();

  return useMemo(
    () =>
      selectVial(
        { compoundId, chosenVialId, takenAtMs },
        { vials, editedLog, logDate, today, nowMs, logIndex, otherLogs },
      ),
    [
      vials,
      logIndex,
      otherLogs,
      nowMs,
      today,
      compoundId,
      chosenVialId,
      takenAtMs,
      editedLog,
      logDate,
    ],
  );
}
