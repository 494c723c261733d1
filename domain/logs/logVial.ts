import compact from 'lodash/compact';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';

import { MAX_CUSTOM_INTERVAL_HOURS } from '../../constants/limits';
import { HOUR_MS } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Vial } from '../../types/vial';
import { getLatestPresentMs, isAheadOfClock } from '../schedules/recentLog';
import type { StockContext } from '../supplies/stock';
import {
  getFinishedAt,
  hasResidue,
  isUsable,
  listCompoundVials,
  listVialStatuses,
  type VialStatus,
} from '../supplies/vials';
import { findNthLog } from './logGroup';
import { getLogGroup } from './logIndex';
import { toHundredths } from './volume';

/** When a log was taken. Every `statuses` below are those of the log's compound. */
type LogTime = { takenAtMs: number; date: LocalDate };

/** Archived or empty only after the log was taken. */
function isFinishedLater(status: VialStatus, { takenAtMs }: LogTime, nowMs: number): boolean {
  const finishedAt = getFinishedAt(status);
  return (
    finishedAt !== null && takenAtMs < Date.parse(finishedAt) && Date.parse(finishedAt) <= nowMs
  );
}

/** Finished no more than the longest custom interval before the log was taken. */
function isFinishedRecently(status: VialStatus, { takenAtMs }: LogTime): boolean {
  const finishedAt = getFinishedAt(status);
  return (
    finishedAt !== null && takenAtMs <= Date.parse(finishedAt) + MAX_CUSTOM_INTERVAL_HOURS * HOUR_MS
  );
}

/**
 * A forgotten log between a vial's last log and the opening of the next one came from the earlier
 * vial, although that counts as finished.
 */
function isAwaitingSuccessor(
  status: VialStatus,
  statuses: VialStatus[],
  time: LogTime,
  today: LocalDate,
): boolean {
  if (!isFinishedRecently(status, time)) return false;
  const openingDates = statuses.map(({ vial }) => vial.openedAt);
  const nextOpeningDate = min(openingDates.filter((date) => date > status.vial.openedAt));
  return nextOpeningDate !== undefined && time.date < nextOpeningDate && nextOpeningDate <= today;
}

/** False for a vial that was already empty or archived at `time`. */
const canLinkVial = (
  status: VialStatus,
  statuses: VialStatus[],
  time: LogTime,
  { nowMs, today }: StockContext,
): boolean =>
  getFinishedAt(status) === null ||
  isFinishedLater(status, time, nowMs) ||
  isAwaitingSuccessor(status, statuses, time, today);

/**
 * Of `candidates`, the one that was last used by `instantMs`, else the oldest. Unsealing counts as a
 * use, also after `instantMs`: the user may record it only after the injection.
 */
function findLastUsedVial(candidates: VialStatus[], instantMs: number, context: StockContext) {
  function getLastUse({ vial }: VialStatus) {
    const logs = getLogGroup(context.logIndex.byVialId, vial.id);
    const lastLog = findNthLog(logs, 1, 'before', instantMs + 1);
    const isUnsealed = vial.unsealedAt !== null && !isAheadOfClock(vial.unsealedAt, context.nowMs);
    return max(compact([lastLog?.takenAt, isUnsealed && vial.unsealedAt]));
  }
  return maxBy(candidates, getLastUse) ?? minBy(candidates, ({ vial }) => vial.openedAt) ?? null;
}

/** The usable vial that a log made now comes from. */
export function findCurrentVial(statuses: VialStatus[], context: StockContext): VialStatus | null {
  const latestMs = getLatestPresentMs(context.nowMs);
  return findLastUsedVial(statuses.filter(isUsable), latestMs, context);
}

/** The usable vials in the order of use: the current one, then the oldest. */
export function listVialsByNextUse(statuses: VialStatus[], context: StockContext): VialStatus[] {
  const currentVial = findCurrentVial(statuses, context);
  return sortBy(statuses.filter(isUsable), (status) => status !== currentVial, 'vial.openedAt');
}

/** The vial that was in use at `time`, else the current one. */
export function findVialForNewLog(statuses: VialStatus[], time: LogTime, context: StockContext) {
  const currentVial = findCurrentVial(statuses, context);
  if (time.takenAtMs >= context.nowMs) return currentVial;
  const vialsInUse = statuses.filter(
    (status) =>
      status.vial.openedAt <= time.date &&
      time.date <= (status.useByDate ?? time.date) &&
      canLinkVial(status, statuses, time, context),
  );
  return findLastUsedVial(vialsInUse, time.takenAtMs, context) ?? currentVial;
}

/**
 * The vials that a log may link, usable ones first. `linkedVialIds` are listed in any state. A
 * recent residue is listed too, because the user may still draw it.
 */
export function listLinkableVials(
  statuses: VialStatus[],
  { linkedVialIds, ...time }: LogTime & { linkedVialIds: (string | null)[] },
  context: StockContext,
): VialStatus[] {
  const isLinkable = (status: VialStatus) =>
    linkedVialIds.includes(status.vial.id) ||
    getFinishedAt(status) === null ||
    (hasResidue(status) && isFinishedRecently(status, time)) ||
    (status.vial.openedAt <= time.date && canLinkVial(status, statuses, time, context));
  return orderBy(
    statuses.filter(isLinkable),
    [isUsable, ({ vial }) => vial.openedAt],
    ['desc', 'desc'],
  );
}

/** The newest vial, where none is usable. Archiving it ends the offer of a new one. */
export function findVialToReplace(statuses: VialStatus[]): VialStatus | null {
  if (statuses.some(isUsable)) return null;
  const newestVial = maxBy(statuses, ({ vial }) => `${vial.openedAt} ${vial.createdAt}`);
  return newestVial && newestVial.state !== 'archived' ? newestVial : null;
}

/**
 * `drawnMl` includes the dead space. Null stands for the compound's last dose. A
 * log from before the vial's reading takes nothing from what is left.
 */
export function hasEnoughLeft(
  status: VialStatus,
  { takenAtMs, drawnMl }: { takenAtMs: number; drawnMl: number | null },
): boolean {
  const { stockReading } = status.vial;
  const isBeforeReading = stockReading && takenAtMs < Date.parse(stockReading.measuredAt);
  if (status.unit === 'doses' || isBeforeReading) return true;
  if (drawnMl === null) return status.remainingDoseCount !== 0;
  return toHundredths(drawnMl) <= toHundredths(status.remainingAmount);
}

/** The oldest other usable vial that holds more than `status`. */
export const findSpareVial = (status: VialStatus, statuses: VialStatus[]): VialStatus | null =>
  minBy(
    statuses.filter(
      (other) =>
        other.vial.id !== status.vial.id &&
        isUsable(other) &&
        other.remainingDoseCount !== 0 &&
        (other.unit !== status.unit || other.remainingAmount > status.remainingAmount),
    ),
    ({ vial }) => vial.openedAt,
  ) ?? null;

/** True where the log's vial was already empty when the log was taken. */
export function isVialEmptyAt(vial: Vial, vials: Vial[], time: LogTime, context: StockContext) {
  const statuses = listVialStatuses(listCompoundVials(vials, vial.compoundId), context);
  const status = statuses.find((candidate) => candidate.vial.id === vial.id);
  return status?.remainingAmount === 0 && !canLinkVial(status, statuses, time, context);
}
