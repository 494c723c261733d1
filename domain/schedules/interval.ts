// The days of an interval of days or months, by arithmetic, so that a yearly one costs no more
// than a daily one.

import { DAY_MS } from '../../constants/time';
import type { Timing } from '../../types/schedule';

const MONTHS_PER_YEAR = 12;

type Interval = Pick<Timing, 'intervalHours' | 'longInterval'>;

/** 1 searches forward in time, and -1 backward. */
export type Direction = 1 | -1;

const getMonthCount = ({ longInterval }: Interval): number | null =>
  longInterval?.unit === 'months' ? longInterval.count : null;

export const hasSameInterval = (first: Interval, second: Interval): boolean =>
  first.intervalHours === second.intervalHours && getMonthCount(first) === getMonthCount(second);

function toEpochMonth(epochDay: number): number {
  const date = new Date(epochDay * DAY_MS);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

/** A month that lacks the day number of `originDay` gives its last day. */
export function addIntervals(interval: Interval, originDay: number, count: number): number {
  const monthCount = getMonthCount(interval);
  if (monthCount === null) return originDay + (count * interval.intervalHours) / 24;

  const origin = new Date(originDay * DAY_MS);
  const year = origin.getUTCFullYear();
  const month = origin.getUTCMonth() + count * monthCount;
  const lastDayMs = Date.UTC(year, month + 1, 0);
  return Math.min(Date.UTC(year, month, origin.getUTCDate()), lastDayMs) / DAY_MS;
}

/** The nearest day from `fromDay` on in `direction` that is whole intervals from `originDay`. */
export function findIntervalDay(
  interval: Interval,
  originDay: number,
  fromDay: number,
  direction: Direction,
): number {
  const monthCount = getMonthCount(interval);
  const intervalCount = Math.round(
    monthCount === null
      ? ((fromDay - originDay) * 24) / interval.intervalHours
      : (toEpochMonth(fromDay) - toEpochMonth(originDay)) / monthCount,
  );
  const nearestDay = addIntervals(interval, originDay, intervalCount);
  const isPassed = (nearestDay - fromDay) * direction < 0;
  return isPassed ? addIntervals(interval, originDay, intervalCount + direction) : nearestDay;
}
