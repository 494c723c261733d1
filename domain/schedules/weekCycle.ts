import { DAYS_PER_WEEK } from '../../constants/time';
import type { WeekCycle } from '../../types/schedule';
import { toEpochDay } from '../time/localTime';

/** The days since the start of the cycle that holds `epochDay`. Negative before the first cycle. */
function getCycleDayIndex(cycle: WeekCycle, epochDay: number): number {
  const dayCount = (cycle.onWeekCount + cycle.offWeekCount) * DAYS_PER_WEEK;
  const elapsedDayCount = epochDay - toEpochDay(cycle.startDate);
  return elapsedDayCount < 0 ? elapsedDayCount : elapsedDayCount % dayCount;
}

/** The first day of the break that holds or follows `epochDay`. */
export const getBreakStartDay = (cycle: WeekCycle | null, epochDay: number): number =>
  cycle
    ? epochDay + cycle.onWeekCount * DAYS_PER_WEEK - getCycleDayIndex(cycle, epochDay)
    : Infinity;

export const isInBreak = (cycle: WeekCycle | null, epochDay: number): boolean =>
  getBreakStartDay(cycle, epochDay) <= epochDay;

/** 1 in a cycle's first week. Null in a break, and before the first cycle. */
export function getWeekNumber(cycle: WeekCycle, epochDay: number): number | null {
  const dayIndex = getCycleDayIndex(cycle, epochDay);
  if (dayIndex < 0 || isInBreak(cycle, epochDay)) return null;
  return Math.floor(dayIndex / DAYS_PER_WEEK) + 1;
}
