import groupBy from 'lodash/groupBy';
import times from 'lodash/times';

import { DAYS_PER_WEEK } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Schedule, Weekday } from '../../types/schedule';
import type { SlotStatus } from '../../types/slot';
import { listLogs } from '../logs/logGroup';
import { getLogGroup } from '../logs/logIndex';
import { getLogDate } from '../logs/logTimeZone';
import { getSlotDate } from '../schedules/slots';
import { listTrackedSlots, type SlotContext } from '../schedules/slotStatus';
import { findCurrentSchedule, getScheduleState } from '../schedules/timing';
import { listWeekdays } from '../time/calendarMonth';
import { addDays, countDaysBetween, getDateRange, getToday } from '../time/localTime';
import { countSlots, getDayStatus } from './dayStatus';
import { filterSchedules } from './timeline';
import { getWeekStartDate } from './today';

export const RECENT_WEEK_COUNT = 12;

/** `lastDate` is null while the routine runs, and otherwise the date of its last log. */
export type RoutineDuration = {
  firstDate: LocalDate;
  lastDate: LocalDate | null;
  weekCount: number;
};

export type RecentWeeks = {
  /** One row for each weekday that has a slot or a log, with one status a week, oldest first. */
  rows: { weekday: Weekday; statuses: (SlotStatus | null)[] }[];
  loggedCount: number;
  plannedCount: number;
  missedCount: number;
  skippedCount: number;
  unscheduledCount: number;
};

/** Counts from the first log, whose week is week 1. Null without logs. */
export function getRoutineDuration(
  compoundId: string,
  schedules: Schedule[],
  context: SlotContext,
): RoutineDuration | null {
  const logs = getLogGroup(context.logIndex.byCompoundId, compoundId);
  const firstLog = logs[0];
  const lastLog = logs.at(-1);
  if (!firstLog || !lastLog) return null;
  const today = getToday(context);
  const schedule = findCurrentSchedule(schedules, compoundId);
  const isRunning = !schedule || getScheduleState(schedule, today) === 'active';
  const firstDate = getLogDate(firstLog, context.displayTimeZone);
  const lastDate = isRunning ? null : getLogDate(lastLog, context.displayTimeZone);
  const dayCount = Math.max(0, countDaysBetween(firstDate, lastDate ?? today));
  return { firstDate, lastDate, weekCount: Math.floor(dayCount / DAYS_PER_WEEK) + 1 };
}

/** The calendar weeks through the current one. A log that fills a slot marks the slot's day. */
export function summarizeRecentWeeks(
  { compoundId, firstWeekday }: { compoundId: string; firstWeekday: Weekday },
  schedules: Schedule[],
  context: SlotContext,
): RecentWeeks {
  const today = getToday(context);
  const lastDate = addDays(getWeekStartDate(today, firstWeekday), DAYS_PER_WEEK - 1);
  const firstDate = addDays(lastDate, 1 - RECENT_WEEK_COUNT * DAYS_PER_WEEK);
  const range = getDateRange(firstDate, lastDate, context.displayTimeZone);

  const slots = listTrackedSlots(filterSchedules(schedules, { compoundId }), range, context);
  const unscheduledLogs = listLogs(
    getLogGroup(context.logIndex.byCompoundId, compoundId),
    range,
  ).filter(({ slotKey }) => slotKey === null);
  const eventsByDate = groupBy<{ date: LocalDate; status: SlotStatus }>(
    [
      ...slots.map(({ key, status }) => ({ date: getSlotDate(key), status })),
      ...unscheduledLogs.map((log) => ({
        date: getLogDate(log, context.displayTimeZone),
        status: 'logged' as const,
      })),
    ],
    'date',
  );
  const rows = listWeekdays(firstWeekday).map((weekday, dayIndex) => ({
    weekday,
    statuses: times(RECENT_WEEK_COUNT, (weekIndex) =>
      getDayStatus(eventsByDate[addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex)] ?? []),
    ),
  }));

  return {
    rows: rows.filter(({ statuses }) => statuses.some(Boolean)),
    ...countSlots(slots),
    missedCount: slots.filter(({ status }) => status === 'missed').length,
    skippedCount: slots.filter(({ status }) => status === 'skipped').length,
    unscheduledCount: unscheduledLogs.length,
  };
}
