import isEqual from 'lodash/isEqual';

import { MAX_CUSTOM_INTERVAL_HOURS, MAX_DATE } from '../../constants/limits';
import { DAY_MS, HOUR_MS, MINUTES_PER_DAY } from '../../constants/time';
import type { LocalDate, LocalTime } from '../../types/fields';
import type { Schedule, Timing, Weekday } from '../../types/schedule';
import { toEpochDay, toMinuteOfDay, toWeekday } from '../time/localTime';
import { type Direction, findIntervalDay, hasSameInterval } from './interval';
import { getBreakStartDay } from './weekCycle';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const MONDAY = 1;
const THURSDAY = 4;

/** A planned wall-clock time on one day, independent of any zone. */
export type Occurrence = {
  minuteOfDay: number;
  /**
   * The epoch day that the injection belongs to whatever the reminder time is, with a fraction of
   * 0.5 on every second injection of a half-day interval. It identifies an injection across edits.
   */
  cadenceDay: number;
};

/** The days on which a timing has its times of day. */
export type PlannedDays = {
  /** A day from `fromDay` on in `direction`, with no planned day between the two. */
  findCandidateDay(fromDay: number, direction: Direction): number;
  isPlanned(epochDay: number): boolean;
};

export type TimesOfDay = Pick<Timing, 'reminderTime' | 'extraReminderTimes' | 'weekdayTimes'>;

type ScheduleState = 'active' | 'paused' | 'ended' | 'archived';

export type ScheduleStateFields = Pick<Schedule, 'active' | 'archivedAt' | 'endDate'>;

export function getScheduleState(schedule: ScheduleStateFields, today: LocalDate): ScheduleState {
  if (schedule.archivedAt) return 'archived';
  if (!schedule.active) return 'paused';
  return schedule.endDate && schedule.endDate < today ? 'ended' : 'active';
}

/** A compound has at most one schedule that is not archived. Without one it is "as needed". */
export const findCurrentSchedule = (schedules: Schedule[], compoundId: string): Schedule | null =>
  schedules.find((schedule) => schedule.compoundId === compoundId && !schedule.archivedAt) ?? null;

export const getTiming = (timing: Timing): Timing => ({
  frequency: timing.frequency,
  intervalHours: timing.intervalHours,
  longInterval: timing.longInterval,
  anchorDate: timing.anchorDate,
  countsFromLastLog: timing.countsFromLastLog,
  startLog: timing.startLog,
  reminderTime: timing.reminderTime,
  weekdays: timing.weekdays,
  extraReminderTimes: timing.extraReminderTimes,
  weekdayTimes: timing.weekdayTimes,
  advanceReminderDayCount: timing.advanceReminderDayCount,
  cycle: timing.cycle,
  weekCycle: timing.weekCycle,
  endDate: timing.endDate,
});

export const getAnchorDay = (timing: Timing): number => toEpochDay(timing.anchorDate);

/** An edit of the log that a count started from can put a slot before the anchor. */
export const getFirstDay = (timing: Timing): number =>
  timing.startLog ? toEpochDay(timing.startLog.date) + 1 : getAnchorDay(timing);

export const getLastDay = (timing: Timing): number =>
  Math.min(
    toEpochDay(timing.endDate ?? MAX_DATE),
    timing.frequency === 'once' ? getAnchorDay(timing) : Infinity,
  );

export function getDefaultWeekdayPair(firstDay: number): Weekday[] {
  const weekday = toWeekday(firstDay);
  if (weekday === MONDAY || weekday === THURSDAY) return [MONDAY, THURSDAY];
  return [weekday, toWeekday(firstDay + 3)].sort();
}

export function getWeekdays(timing: Timing): Weekday[] | null {
  if (timing.weekdays) return timing.weekdays;
  return timing.frequency === 'twiceWeekly' ? getDefaultWeekdayPair(getAnchorDay(timing)) : null;
}

/** The fields of a timing that, with its anchor, decide the distances between its planned days. */
export type Cadence = Pick<
  Timing,
  'frequency' | 'intervalHours' | 'longInterval' | 'weekdays' | 'cycle'
>;

export const hasSameCadence = (first: Timing, second: Timing): boolean =>
  hasSameInterval(first, second) &&
  (first.frequency === 'once') === (second.frequency === 'once') &&
  first.countsFromLastLog === second.countsFromLastLog &&
  isEqual(getWeekdays(first), getWeekdays(second)) &&
  isEqual(first.cycle, second.cycle);

export const countTimesPerDay = (timing: Timing): number => 1 + timing.extraReminderTimes.length;

/** The average distance between two slots, ignoring breaks. */
export const getIntervalMs = (timing: Timing): number =>
  (timing.intervalHours * HOUR_MS) / countTimesPerDay(timing);

/**
 * The gap by which a log can stand for a newly planned slot: the shortest distance between two
 * planned days, shared among the times of a day. A single date or a long interval would otherwise
 * give up a date that the user chose days or months after the log.
 */
export function getCoveringGapMs(timing: Timing): number {
  if (timing.frequency === 'once') return DAY_MS;
  const weekdays = getWeekdays(timing);
  if (!weekdays) return Math.min(getIntervalMs(timing), MAX_CUSTOM_INTERVAL_HOURS * HOUR_MS);
  const dayCounts = weekdays.flatMap((from) => weekdays.map((to) => (to - from + 7) % 7 || 7));
  return (Math.min(...dayCounts) * DAY_MS) / countTimesPerDay(timing);
}

function getNextCycleOffDay(timing: Timing, epochDay: number): number {
  if (!timing.cycle) return Infinity;
  const { onDayCount, offDayCount } = timing.cycle;
  return epochDay + onDayCount - ((epochDay - getAnchorDay(timing)) % (onDayCount + offDayCount));
}

/** The first of the days or weeks off that hold or follow `epochDay`. */
export const getNextOffDay = (timing: Timing, epochDay: number): number =>
  Math.min(getNextCycleOffDay(timing, epochDay), getBreakStartDay(timing.weekCycle, epochDay));

export const hasHalfDayInterval = (timing: Timing): boolean =>
  !getWeekdays(timing) && timing.intervalHours % 24 !== 0;

function listHalfDayOccurrences(timing: Timing, epochDay: number): Occurrence[] {
  const anchorDay = getAnchorDay(timing);
  const intervalDays = timing.intervalHours / 24;
  return [-1, 0, 1]
    .map((halfDayCount) => ({
      minuteOfDay: toMinuteOfDay(timing.reminderTime) + halfDayCount * HALF_DAY_MINUTES,
      cadenceDay: epochDay + halfDayCount / 2,
    }))
    .filter(({ minuteOfDay }) => minuteOfDay >= 0 && minuteOfDay < MINUTES_PER_DAY)
    .filter(({ cadenceDay }) => (cadenceDay - anchorDay) % intervalDays === 0);
}

/** The planned days of a timing that does not count from the last log. */
export function createFixedDays(timing: Timing): PlannedDays {
  const anchorDay = getAnchorDay(timing);
  const weekdays = getWeekdays(timing);
  const visitsEveryDay = weekdays !== null || hasHalfDayInterval(timing);
  const findCandidateDay = (fromDay: number, direction: Direction) =>
    visitsEveryDay ? fromDay : findIntervalDay(timing, anchorDay, fromDay, direction);
  return {
    findCandidateDay,
    isPlanned: (epochDay) =>
      findCandidateDay(epochDay, 1) === epochDay &&
      (!weekdays || weekdays.includes(toWeekday(epochDay))) &&
      epochDay < getNextOffDay(timing, epochDay),
  };
}

/** The times of day on `epochDay`, earliest first. A half-day interval has only its first. */
export function listTimesOfDay(timing: TimesOfDay, epochDay: number): LocalTime[] {
  const weekdayTime = timing.weekdayTimes.find(({ weekday }) => weekday === toWeekday(epochDay));
  return [weekdayTime?.time ?? timing.reminderTime, ...timing.extraReminderTimes].sort();
}

/** The occurrences on `epochDay`, which must be a planned day, earliest first. */
export const listOccurrences = (timing: Timing, epochDay: number): Occurrence[] =>
  hasHalfDayInterval(timing)
    ? listHalfDayOccurrences(timing, epochDay)
    : listTimesOfDay(timing, epochDay).map((time) => ({
        minuteOfDay: toMinuteOfDay(time),
        cadenceDay: epochDay,
      }));
