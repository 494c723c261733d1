import { IANAZone } from 'luxon';

import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { LocalDate, LocalTime } from '../../types/fields';
import type { Weekday } from '../../types/schedule';
import type { TimeRange } from '../../types/slot';

const WEEK_MS = 7 * DAY_MS;
const offsetsByZone = new Map<string, Map<number, number>>();

function readOffsetMs(instantMs: number, timeZone: string): number {
  const offsets = offsetsByZone.get(timeZone) ?? new Map<number, number>();
  const cachedOffsetMs = offsets.get(instantMs);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const offsetMs = Math.round(IANAZone.create(timeZone).offset(instantMs) * MINUTE_MS);
  offsetsByZone.set(timeZone, offsets.set(instantMs, offsetMs));
  return offsetMs;
}

/**
 * A zone lookup goes through `Intl`, which is slow on phones. No zone changes its offset twice in a
 * week, so only a week whose two ends differ needs a lookup for the instant itself.
 */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const weekStartMs = Math.floor(instantMs / WEEK_MS) * WEEK_MS;
  const offsetMs = readOffsetMs(weekStartMs, timeZone);
  const isConstant = offsetMs === readOffsetMs(weekStartMs + WEEK_MS, timeZone);
  return isConstant ? offsetMs : readOffsetMs(instantMs, timeZone);
}

/** Luxon caches the answer with the zone. */
export const isKnownTimeZone = (timeZone: string): boolean => IANAZone.create(timeZone).isValid;

export const toTimestamp = (instantMs: number): string => new Date(instantMs).toISOString();

/** The number of days since 1970-01-01. */
export const toEpochDay = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const toLocalDate = (epochDay: number): LocalDate =>
  toTimestamp(epochDay * DAY_MS).slice(0, 10);

export const toMinuteOfDay = (time: LocalTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Epoch day 0 was a Thursday. */
export const toWeekday = (epochDay: number): Weekday =>
  (((((epochDay + 3) % 7) + 7) % 7) + 1) as Weekday;

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  toLocalDate(toEpochDay(date) + dayCount);

export const countDaysBetween = (fromDate: LocalDate, toDate: LocalDate): number =>
  toEpochDay(toDate) - toEpochDay(fromDate);

const toWallClockMs = (instantMs: number, timeZone: string): number =>
  instantMs + getUtcOffsetMs(instantMs, timeZone);

export const getLocalEpochDay = (instantMs: number, timeZone: string): number =>
  Math.floor(toWallClockMs(instantMs, timeZone) / DAY_MS);

export const getLocalDate = (instantMs: number, timeZone: string): LocalDate =>
  toLocalDate(getLocalEpochDay(instantMs, timeZone));

export const getToday = (moment: { nowMs: number; displayTimeZone: string }): LocalDate =>
  getLocalDate(moment.nowMs, moment.displayTimeZone);

export const getLocalTime = (instantMs: number, timeZone: string): LocalTime =>
  toTimestamp(toWallClockMs(instantMs, timeZone)).slice(11, 16);

/** A repeated time resolves to its first occurrence; a skipped time moves forward by the gap. */
export function resolveWallClock(epochDay: number, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const withEarlierOffsetMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const withLaterOffsetMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  return (
    [withEarlierOffsetMs, withLaterOffsetMs].find(
      (instantMs) => toWallClockMs(instantMs, timeZone) === wallClockMs,
    ) ?? withEarlierOffsetMs
  );
}

export const resolveLocalTime = (date: LocalDate, time: LocalTime, timeZone: string): number =>
  resolveWallClock(toEpochDay(date), toMinuteOfDay(time), timeZone);

/** The instants from the start of `firstDate` to the end of `lastDate`. */
export function getDateRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
  timeZone: string,
): TimeRange {
  return {
    fromMs: resolveWallClock(toEpochDay(firstDate), 0, timeZone),
    toMs: resolveWallClock(toEpochDay(lastDate) + 1, 0, timeZone),
  };
}
