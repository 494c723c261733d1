import sortBy from 'lodash/sortBy';

import { MAX_CUSTOM_INTERVAL_HOURS } from '../../constants/limits';
import { DAY_MS, HOUR_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { RecordTime } from '../../types/recordTime';
import type { Schedule } from '../../types/schedule';
import { isPause } from '../logs/amountRuns';
import { countLogsBefore, type LogGroup } from '../logs/logGroup';
import type { LogIndex } from '../logs/logIndex';
import { getLogDate } from '../logs/logTimeZone';
import { iterateSlotsFrom } from '../schedules/slots';
import { countDaysBetween } from '../time/localTime';

/** The last injection of one routine before a measurement or a note. */
export type InjectionTiming = {
  log: InjectionLog;
  /** Null where either time of day is unknown. */
  elapsedMs: number | null;
  /** Calendar days. Zero with a null `elapsedMs` does not say which came first. */
  dayCount: number;
};

export type TimingSource = { schedules: Schedule[]; logIndex: LogIndex; displayTimeZone: string };

/** A log of the same day counts as earlier where either time is unknown. Returns -1 for none. */
function findLastLogIndex(logs: LogGroup, record: RecordTime, timeZone: string): number {
  const date = getLogDate(record, timeZone);
  const isEarlier = (log: InjectionLog) =>
    log.isTimeKnown && record.isTimeKnown
      ? log.takenAt < record.takenAt
      : getLogDate(log, timeZone) <= date;
  let index = countLogsBefore(logs, Date.parse(record.takenAt) + DAY_MS) - 1;
  while (index >= 0 && !isEarlier(logs[index]!)) index--;
  return index;
}

function isPlannedAt(schedule: Schedule, instantMs: number, source: TimingSource): boolean {
  if (instantMs < Date.parse(schedule.createdAt)) return false;
  const [nextSlot] = iterateSlotsFrom(schedule, instantMs, {
    nowMs: instantMs,
    scheduleTimeZone: source.displayTimeZone,
    logIndex: source.logIndex,
    skippedSlotIds: new Set(),
  });
  if (!nextSlot) return false;
  const maxHours = Math.max(MAX_CUSTOM_INTERVAL_HOURS, nextSlot.revision.intervalHours);
  return nextSlot.dueAtMs - instantMs <= maxHours * HOUR_MS;
}

/**
 * One timing for each routine in use at the time of `record`, the most recent injection first. A
 * routine is in use while its schedule runs, or until its logs pause.
 */
export function listInjectionTimings(record: RecordTime, source: TimingSource): InjectionTiming[] {
  const { schedules, logIndex, displayTimeZone } = source;
  const instantMs = Date.parse(record.takenAt);
  const timings = [...logIndex.byCompoundId].flatMap(([compoundId, logs]): InjectionTiming[] => {
    const index = findLastLogIndex(logs, record, displayTimeZone);
    const log = logs[index];
    if (!log) return [];
    const elapsedMs = instantMs - Date.parse(log.takenAt);
    const isInUse =
      !isPause(logs, index, elapsedMs) ||
      schedules.some(
        (schedule) =>
          schedule.compoundId === compoundId && isPlannedAt(schedule, instantMs, source),
      );
    if (!isInUse) return [];
    const dayCount = countDaysBetween(
      getLogDate(log, displayTimeZone),
      getLogDate(record, displayTimeZone),
    );
    return [{ log, elapsedMs: log.isTimeKnown && record.isTimeKnown ? elapsedMs : null, dayCount }];
  });
  return sortBy(timings, ({ log }) => -Date.parse(log.takenAt));
}
