import isEqual from 'lodash/isEqual';

import { DAY_MS, HOUR_MS, MINUTES_PER_DAY } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Schedule, Timing, Weekday } from '../../types/schedule';
import { toEpochDay, toMinuteOfDay, toWeekday } from '../time/localTime';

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
  anchorDate: timing.anchorDate,
  reminderTime: timing.reminderTime,
  weekdays: timing.weekdays,
  secondReminderTime: timing.secondReminderTime,
  cycle: timing.cycle,
  endDate: timing.endDate,
});

export const getAnchorDay = (timing: Timing): number => toEpochDay(timing.anchorDate);

export function getDefaultWeekdayPair(firstDay: number): Weekday[] {
  const weekday = toWeekday(firstDay);
  if (weekday === MONDAY || weekday === THURSDAY) return [MONDAY, THURSDAY];
  return [weekday, toWeekday(firstDay + 3)].sort();
}

export function getWeekdays(timing: Timing): Weekday[] | null {
  if (timing.weekdays) return timing.weekdays;
  return timing.frequency === 'twiceWeekly' ? getDefaultWeekdayPair(getAnchorDay(timing)) : null;
}

/** The fields of a timing that, with its anchor, decide which days are planned. */
export type Cadence = Pick<Timing, 'frequency' | 'intervalHours' | 'weekdays' | 'cycle'>;

export const hasSameCadence = (first: Timing, second: Timing): boolean =>
  first.intervalHours === second.intervalHours &&
  isEqual(getWeekdays(first), getWeekdays(second)) &&
  isEqual(first.cycle, second.cycle);

const countTimesPerDay = (timing: Timing): number => (timing.secondReminderTime ? 2 : 1);

/** The average distance between two slots, ignoring breaks. */
export const getIntervalMs = (timing: Timing): number =>
  (timing.intervalHours * HOUR_MS) / countTimesPerDay(timing);

/** The shortest distance between two planned days, shared among the times of a day. */
export function getShortestGapMs(timing: Timing): number {
  const weekdays = getWeekdays(timing);
  if (!weekdays) return getIntervalMs(timing);
  const dayCounts = weekdays.flatMap((from) => weekdays.map((to) => (to - from + 7) % 7 || 7));
  return (Math.min(...dayCounts) * DAY_MS) / countTimesPerDay(timing);
}

/** The first of the cycle's off days after `epochDay`, which must be an on day. */
export function getNextOffDay(timing: Timing, epochDay: number): number {
  if (!timing.cycle) return Infinity;
  const { onDayCount, offDayCount } = timing.cycle;
  return epochDay + onDayCount - ((epochDay - getAnchorDay(timing)) % (onDayCount + offDayCount));
}

function listHalfDayOccurrences(timing: Timing, anchorDay: number, epochDay: number): Occurrence[] {
  const intervalDays = timing.intervalHours / 24;
  return [-1, 0, 1]
    .map((halfDayCount) => ({
      minuteOfDay: toMinuteOfDay(timing.reminderTime) + halfDayCount * HALF_DAY_MINUTES,
      cadenceDay: epochDay + halfDayCount / 2,
    }))
    .filter(({ minuteOfDay }) => minuteOfDay >= 0 && minuteOfDay < MINUTES_PER_DAY)
    .filter(({ cadenceDay }) => (cadenceDay - anchorDay) % intervalDays === 0);
}

function isInActivePhase({ cycle }: Timing, elapsedDayCount: number): boolean {
  return !cycle || elapsedDayCount % (cycle.onDayCount + cycle.offDayCount) < cycle.onDayCount;
}

/** The occurrences on `epochDay`, earliest first. `epochDay` must not precede `anchorDay`. */
export function listOccurrences(timing: Timing, anchorDay: number, epochDay: number): Occurrence[] {
  const weekdays = getWeekdays(timing);
  const intervalDays = timing.intervalHours / 24;
  if (!weekdays && !Number.isInteger(intervalDays)) {
    return listHalfDayOccurrences(timing, anchorDay, epochDay);
  }

  const elapsedDayCount = epochDay - anchorDay;
  const isPlannedDay = weekdays
    ? weekdays.includes(toWeekday(epochDay))
    : elapsedDayCount % intervalDays === 0 && isInActivePhase(timing, elapsedDayCount);
  if (!isPlannedDay) return [];

  const { reminderTime, secondReminderTime } = timing;
  const times = secondReminderTime ? [reminderTime, secondReminderTime].sort() : [reminderTime];
  return times.map((time) => ({ minuteOfDay: toMinuteOfDay(time), cadenceDay: epochDay }));
}
