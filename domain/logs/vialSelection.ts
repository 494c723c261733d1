import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Vial } from '../../types/vial';
import { listSealedVials } from '../supplies/sealedVials';
import { listCompoundVials, listVialStatuses } from '../supplies/vials';
import type { LogDraft } from './logDraft';
import type { LogIndex } from './logIndex';
import {
  findCurrentVial,
  findSpareVial,
  findVialForNewLog,
  findVialToReplace,
  listLinkableVials,
} from './logVial';

export type VialSelection = ReturnType<typeof selectVial>;

export type VialSelectionOptions = {
  vials: Vial[];
  editedLog: InjectionLog | null;
  logDate: LocalDate;
  today: LocalDate;
  nowMs: number;
  logIndex: LogIndex;
  /** `logIndex` without the form's own logs. */
  otherLogs: LogIndex;
};

/** The vials that the log may link, and the one that it does link. */
export function selectVial(
  {
    compoundId,
    chosenVialId,
    takenAtMs,
  }: Pick<LogDraft, 'compoundId' | 'chosenVialId' | 'takenAtMs'>,
  { vials, editedLog, logDate, today, nowMs, logIndex, otherLogs }: VialSelectionOptions,
) {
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
}
