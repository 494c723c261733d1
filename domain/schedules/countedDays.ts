// The planned days of a timing that counts from the last injection. Nothing is stored for them: a
// logged, skipped or moved slot keeps its day, and the others lie whole intervals after the log
// before them. Each query reads only the logs around its day, however long the history is.

import { HOUR_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { Revision, Schedule, Timing } from '../../types/schedule';
import { bisect } from '../logs/bisect';
import { countLogsBefore, type LogGroup } from '../logs/logGroup';
import { findSlotKeyIndex, getLogGroup, type LogIndex } from '../logs/logIndex';
import { getLocalEpochDay, resolveLocalTime, toEpochDay, toLocalDate } from '../time/localTime';
import { addIntervals, type Direction, findIntervalDay } from './interval';
import { isAheadOfClock } from './recentLog';
import { getTimeZoneAt } from './scheduleZone';
import { listSkippedDays } from './skippedDays';
import { getSlotDate, getSlotDay, getSlotOrdinal } from './slotKey';
import { getAnchorDay, getFirstDay, listTimesOfDay, type PlannedDays } from './timing';
import { isInBreak } from './weekCycle';

/** A log this soon after its slot counts as of the slot's date, even past midnight. */
const MAX_SAME_DATE_DELAY_MS = 6 * HOUR_MS;

/** Everything besides the schedule that decides which slots it has, and when they are due. */
export type SlotSource = {
  nowMs: number;
  /** The clock's time, where `nowMs` has been set back to that of a log. */
  clockMs?: number;
  /** The zone in which a schedule's dates and times of day resolve to instants. */
  scheduleTimeZone: string;
  logIndex: LogIndex;
  skippedSlotIds: ReadonlySet<string>;
};

/** The timing that planned the slot with `slotKey`. */
export const getSlotTiming = (schedule: Schedule, slotKey: string): Timing =>
  schedule.revisions.find(
    ({ lastSlotKey }) => getSlotOrdinal(slotKey) <= getSlotOrdinal(lastSlotKey),
  ) ?? schedule;

/** The day that the next interval counts from. */
export function getCountedDay(log: InjectionLog, schedule: Schedule | null, source: SlotSource) {
  const takenAtMs = Date.parse(log.takenAt);
  const timeZone = getTimeZoneAt(schedule, takenAtMs, source.scheduleTimeZone);
  const takenDay = getLocalEpochDay(takenAtMs, timeZone);
  const { slotKey } = log;
  if (!slotKey || log.scheduleId !== schedule?.id) return takenDay;

  const slotDay = getSlotDay(slotKey);
  const followsSlot = listTimesOfDay(getSlotTiming(schedule, slotKey), slotDay).some((time) => {
    const delayMs = takenAtMs - resolveLocalTime(getSlotDate(slotKey), time, timeZone);
    return delayMs >= 0 && delayMs <= MAX_SAME_DATE_DELAY_MS;
  });
  return followsSlot ? slotDay : takenDay;
}

/** The first of `logs` from `startIndex` on in `direction` that a wrong clock has not dated ahead. */
function findPastLog(logs: LogGroup, startIndex: number, direction: Direction, clockMs: number) {
  for (let index = startIndex; ; index += direction) {
    const log = logs[index];
    if (!log || !isAheadOfClock(log.takenAt, clockMs)) return log;
  }
}

const getLogSlotDay = (log: InjectionLog | undefined, fallback: number): number =>
  log?.slotKey ? getSlotDay(log.slotKey) : fallback;

/** The days of the slots that were moved out of `revision`. */
const listMovedDays = (schedule: Schedule, revision: Revision): number[] =>
  schedule.movedSlotKeys.filter((key) => getSlotTiming(schedule, key) === revision).map(getSlotDay);

export function createCountedDays(
  schedule: Schedule,
  revision: Revision,
  source: SlotSource,
): PlannedDays {
  const { logIndex, nowMs, clockMs = nowMs } = source;
  const logsByKey = getLogGroup(logIndex.byScheduleId, schedule.id);
  const logsByTime = getLogGroup(logIndex.byCompoundId, schedule.compoundId);
  const firstDay = getFirstDay(revision);
  const skippedDays = listSkippedDays(source.skippedSlotIds, schedule.id);
  const movedDays = listMovedDays(schedule, revision);
  const halfIntervalDays = revision.intervalHours / 24 / 2;

  /** The days of the moved slots, of the last skip before `epochDay` and of the first from it on. */
  function listPinnedDays(epochDay: number): number[] {
    const index = bisect(skippedDays, (day) => day < epochDay);
    const nearbyDays = skippedDays.slice(Math.max(0, index - 1), index + 1);
    return [...nearbyDays, ...movedDays].filter((day) => day >= firstDay);
  }

  /** The day of the log that the count started from, or of the one before it once that is deleted. */
  function findStartDay(): number | null {
    const { startLog } = revision;
    if (!startLog) return null;
    const getDay = (log: InjectionLog) => getCountedDay(log, schedule, source);
    const log =
      logsByTime.findLast(({ id }) => id === startLog.id) ??
      logsByTime.findLast((other) => getDay(other) <= toEpochDay(startLog.date));
    return log && !isAheadOfClock(log.takenAt, clockMs) ? getDay(log) : toEpochDay(startLog.date);
  }

  /** A log for an older slot can have been taken after `previousLog`, and is then the last one. */
  function findLastTakenLog(previousLog: InjectionLog, nextLog: InjectionLog | undefined) {
    const untilMs = nextLog ? Date.parse(nextLog.takenAt) : clockMs + 1;
    const laterLogs = logsByTime.slice(
      countLogsBefore(logsByTime, Date.parse(previousLog.takenAt)),
      countLogsBefore(logsByTime, untilMs),
    );
    const isCounted = (log: InjectionLog) =>
      log.scheduleId === schedule.id &&
      getLogSlotDay(log, Infinity) <= getLogSlotDay(previousLog, 0);
    return laterLogs.findLast(isCounted) ?? previousLog;
  }

  /** A slot before `firstDay` is counted from only where it was logged after the start log. */
  function findCountedDay(previousLog?: InjectionLog, nextLog?: InjectionLog): number | null {
    if (!previousLog) return findStartDay();
    const loggedDay = getCountedDay(findLastTakenLog(previousLog, nextLog), schedule, source);
    if (getLogSlotDay(previousLog, -Infinity) >= firstDay) return loggedDay;
    const startDay = findStartDay();
    return startDay === null ? null : Math.max(startDay, loggedDay);
  }

  /** The logged days around `epochDay`, and the day from which the slots between them count. */
  function getSegment(epochDay: number) {
    const index = findSlotKeyIndex(logsByKey, toLocalDate(epochDay));
    const previousLog = findPastLog(logsByKey, index - 1, -1, clockMs);
    const nextLog = findPastLog(logsByKey, index, 1, clockMs);
    const countedDay = findCountedDay(previousLog, nextLog);
    return {
      previousLoggedDay: getLogSlotDay(previousLog, -Infinity),
      nextLoggedDay: getLogSlotDay(nextLog, Infinity),
      originDay: countedDay ?? getAnchorDay(revision),
      firstIntervalDay:
        countedDay === null ? getAnchorDay(revision) : addIntervals(revision, countedDay, 1),
    };
  }

  return {
    findCandidateDay(fromDay, direction) {
      const { previousLoggedDay, nextLoggedDay, originDay } = getSegment(fromDay);
      const intervalDay = findIntervalDay(revision, originDay, fromDay, direction);
      const distances = [previousLoggedDay, nextLoggedDay, intervalDay, ...listPinnedDays(fromDay)]
        .map((day) => (day - fromDay) * direction)
        .filter((distance) => distance >= 0);
      return fromDay + Math.min(...distances) * direction;
    },

    isPlanned(epochDay) {
      const { nextLoggedDay, originDay, firstIntervalDay } = getSegment(epochDay);
      const pinnedDays = listPinnedDays(epochDay);
      if (epochDay === nextLoggedDay || pinnedDays.includes(epochDay)) return true;
      // An edited log shifts the intervals, and a slot that kept its day then stands for the nearest.
      const isReplaced = [nextLoggedDay, ...pinnedDays].some(
        (day) => day - halfIntervalDays <= epochDay && epochDay < day + halfIntervalDays,
      );
      return (
        epochDay >= firstIntervalDay &&
        epochDay === findIntervalDay(revision, originDay, epochDay, 1) &&
        !isReplaced &&
        !isInBreak(revision.weekCycle, epochDay)
      );
    },
  };
}
