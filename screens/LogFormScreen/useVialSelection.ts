import { useMemo } from 'react';

import type { LogDraft } from '../../domain/logs/logDraft';
import type { LogIndex } from '../../domain/logs/logIndex';
import {
  findReplacementReason,
  findVialForNewLog,
  listLinkableVials,
} from '../../domain/logs/logVial';
import { getVialStatus, listVialStatuses } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';

export type VialSelection = ReturnType<typeof useVialSelection>;

type Options = {
  editedLog: InjectionLog | null;
  logDate: LocalDate;
  logIndex: LogIndex;
  otherLogs: LogIndex;
};

/** The vials that the log may link, and the one that it does link. */
export function useVialSelection(
  { compoundId, chosenVialId }: LogDraft,
  { editedLog, logDate, logIndex, otherLogs }: Options,
) {
  const vials = useAppState((state) => state.vials);
  const today = useToday();

  return useMemo(() => {
    const compoundVials = vials.filter((vial) => vial.compoundId === compoundId);
    const statuses = listVialStatuses(compoundVials, editedLog ? logIndex : otherLogs, today);
    const vialId =
      chosenVialId === undefined
        ? (findVialForNewLog(statuses, logDate)?.vial.id ?? null)
        : chosenVialId;
    const vial = findById(vials, vialId);
    return {
      vialId,
      linkableVials: listLinkableVials(statuses, editedLog?.vialId ?? null),
      statusWithoutLog: vial ? getVialStatus(vial, otherLogs, today) : null,
      replacementReason: editedLog || vialId ? null : findReplacementReason(statuses),
    };
  }, [vials, logIndex, today, compoundId, chosenVialId, editedLog, logDate, otherLogs]);
}
