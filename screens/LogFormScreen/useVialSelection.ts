import { useMemo } from 'react';

import type { LogDraft } from '../../domain/logs/logDraft';
import type { LogIndex } from '../../domain/logs/logIndex';
import {
  findCurrentVial,
  findSpareVial,
  findVialForNewLog,
  findVialToReplace,
  listLinkableVials,
} from '../../domain/logs/logVial';
import { listSealedVials } from '../../domain/supplies/sealedVials';
import { listCompoundVials, listVialStatuses } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';

export type VialSelection = ReturnType<typeof useVialSelection>;

type Options = {
  editedLog: InjectionLog | null;
  logDate: LocalDate;
  nowMs: number;
  logIndex: LogIndex;
  otherLogs: LogIndex;
};

/** The vials that the log may link, and the one that it does link. */
export function useVialSelection(
  { compoundId, chosenVialId, takenAtMs }: LogDraft,
  { editedLog, logDate, nowMs, logIndex, otherLogs }: Options,
) {
  const vials = useAppState((state) => state.vials);
  const today = useToday();

  return useMemo(() => {
    const context = { logIndex: otherLogs, nowMs, today };
    const time = { takenAtMs: takenAtMs ?? nowMs, date: logDate };
    const compoundVials = listCompoundVials(vials, compoundId);
    const statuses = listVialStatuses(compoundVials, context);
    // The list shows an edited log's vial as it is stored, with that log's share taken.
    const listedStatuses = editedLog
      ? listVialStatuses(compoundVials, { ...context, logIndex })
      : statuses;

    const isPreselected = chosenVialId === undefined;
    const vialId = isPreselected
      ? (findVialForNewLog(statuses, time, context)?.vial.id ?? null)
      : chosenVialId;
    const statusWithoutLog = statuses.find(({ vial }) => vial.id === vialId) ?? null;
    const linkedVialIds = [vialId, editedLog?.vialId ?? null];
    return {
      context,
      takenAtMs: time.takenAtMs,
      statuses,
      vialId,
      statusWithoutLog,
      isPreselected,
      /** The log's date has preselected another vial than the current one. */
      isEarlierVial: isPreselected && statusWithoutLog !== findCurrentVial(statuses, context),
      linkableVials: listLinkableVials(listedStatuses, { ...time, linkedVialIds }, context),
      sealedVials: listSealedVials(vials, compoundId, today),
      spareVial: statusWithoutLog && findSpareVial(statusWithoutLog, statuses),
      vialToReplace: editedLog || vialId ? null : findVialToReplace(statuses),
    };
  }, [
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
  ]);
}
