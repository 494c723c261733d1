import minBy from 'lodash/minBy';

import { MINUTES_PER_DAY } from '../../constants/time';
import type { Schedule, Timing } from '../../types/schedule';
import {
  getLocalDate,
  getLocalEpochDay,
  getLocalTime,
  resolveWallClock,
  toMinuteOfDay,
} from '../time/localTime';
import { addIntervals } from './interval';
import { getTiming, getWeekdays } from './timing';

/** Whether the slots follow one interval at one time of day, and a log does not move them. */
const hasPlainInterval = (timing: Timing): boolean =>
  !(getWeekdays(timing) ?? timing.cycle ?? timing.weekCycle) &&
  !timing.countsFromLastLog &&
  timing.extraReminderTimes.length + timing.weekdayTimes.length === 0;

/**
 * The timing whose first slot lies one interval after the day of `takenAtMs`. Null where that is
 * past the end date, or where more than an interval decides the slots.
 */
export function getTimingCountedFrom(
  schedule: Schedule,
  takenAtMs: number,
  timeZone: string,
): { timing: Timing; firstDueAtMs: number } | null {
  if (!hasPlainInterval(schedule)) return null;

  const takenDay = getLocalEpochDay(takenAtMs, timeZone);
  const intervalMinutes = (addIntervals(schedule, takenDay, 1) - takenDay) * MINUTES_PER_DAY;
  const reminderMinute = toMinuteOfDay(schedule.reminderTime);
  const takenMinute = toMinuteOfDay(getLocalTime(takenAtMs, timeZone));
  // A half-day interval alternates between two times of day, and the log stands for the nearer.
  const plannedMinutes = [reminderMinute, (reminderMinute + intervalMinutes) % MINUTES_PER_DAY];
  const startMinute =
    minBy(plannedMinutes, (minute) => Math.abs(minute - takenMinute)) ?? reminderMinute;

  const anchorMs = resolveWallClock(takenDay, startMinute + intervalMinutes, timeZone);
  const anchorDate = getLocalDate(anchorMs, timeZone);
  if (schedule.endDate && anchorDate > schedule.endDate) return null;

  const keepsTime = (startMinute + intervalMinutes) % MINUTES_PER_DAY === reminderMinute;
  const timing = {
    ...getTiming(schedule),
    anchorDate,
    reminderTime: keepsTime ? schedule.reminderTime : getLocalTime(anchorMs, timeZone),
  };
  return { timing, firstDueAtMs: anchorMs };
}
