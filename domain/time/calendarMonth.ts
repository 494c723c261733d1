import chunk from 'lodash/chunk';
import min from 'lodash/min';
import range from 'lodash/range';
import { DateTime } from 'luxon';

import { DAYS_PER_WEEK } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Schedule, Weekday } from '../../types/schedule';
import { addDays, getLocalDate, toEpochDay, toWeekday } from './localTime';
import { getFirstTakenAt } from '../logs/logGroup';
import type { SlotContext } from '../schedules/slotStatus';

/** A month is identified by its first day. */
export const getMonthStart = (date: LocalDate): LocalDate => `${date.slice(0, 7)}-01`;

export const addMonths = (monthStart: LocalDate, monthCount: number): LocalDate =>
  DateTime.fromISO(monthStart, { zone: 'utc' }).plus({ months: monthCount }).toISODate() ??
  monthStart;

export const getMonthEnd = (monthStart: LocalDate): LocalDate =>
  addDays(addMonths(monthStart, 1), -1);

export const getYear = (date: LocalDate): number => Number(date.slice(0, 4));

export const listMonthStarts = (year: number): LocalDate[] =>
  range(12).map((index) => addMonths(`${year}-01-01`, index));

export const listWeekdays = (firstWeekday: Weekday): Weekday[] =>
  range(DAYS_PER_WEEK).map(
    (index) => (((firstWeekday - 1 + index) % DAYS_PER_WEEK) + 1) as Weekday,
  );

/** Arranges consecutive `days` in rows of seven, with null in the cells before and after them. */
export function groupIntoWeeks<Day extends { date: LocalDate }>(
  days: readonly Day[],
  firstWeekday: Weekday,
): (Day | null)[][] {
  if (!days[0]) return [];
  const offset = listWeekdays(firstWeekday).indexOf(toWeekday(toEpochDay(days[0].date)));
  const cellCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  return chunk(
    range(cellCount).map((index) => days[index - offset] ?? null),
    DAYS_PER_WEEK,
  );
}

/** The years from that of the first log or schedule through the current one, newest first. */
export function listRecordYears(schedules: readonly Schedule[], context: SlotContext): number[] {
  const { logIndex, nowMs, displayTimeZone } = context;
  const timestamps = [
    getFirstTakenAt(logIndex.all),
    ...schedules.map(({ createdAt }) => createdAt),
  ];
  const firstTimestamp = min(timestamps);
  const firstMs = firstTimestamp ? Math.min(Date.parse(firstTimestamp), nowMs) : nowMs;
  const firstYear = getYear(getLocalDate(firstMs, displayTimeZone));
  return range(getYear(getLocalDate(nowMs, displayTimeZone)), firstYear - 1, -1);
}
