import { DateTime } from 'luxon';
import * as v from 'valibot';

import { MAX_CUSTOM_INTERVAL_HOURS, MAX_TIMES_PER_DAY } from '../../../constants/limits';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { findIntervalDay } from '../../schedules/interval';
import { NEW_TIMING_DRAFT, type TimingDraft } from '../../schedules/timingDraft';
import { getLocalEpochDay, toEpochDay, toLocalDate } from '../../time/localTime';
import type { ImportContext, ScheduleOffer } from '../importRow';
import { getMedicationName, ScheduleSchema } from './monaSchemas';

type MonaSchedule = v.InferOutput<typeof ScheduleSchema>;
type Interval = Parameters<typeof findIntervalDay>[0];

/** Mona writes 20:00 as `20:0`. */
const toLocalTime = (text: string): string =>
  text.replace(/\d+/g, (digits) => digits.padStart(2, '0'));

/** The first date after today, and from `originDay` on, that is whole intervals from it. */
function findNextDate(interval: Interval, originDay: number, { nowMs, timeZone }: ImportContext) {
  const fromDay = Math.max(originDay, getLocalEpochDay(nowMs, timeZone) + 1);
  return toLocalDate(findIntervalDay(interval, originDay, fromDay, 1));
}

function toDayPattern(dayCount: number): Partial<TimingDraft> {
  if (dayCount === DAYS_PER_WEEK) return { pattern: 'weekly' };
  return dayCount * 24 > MAX_CUSTOM_INTERVAL_HOURS
    ? { pattern: 'long', longIntervalText: String(dayCount), longIntervalUnit: 'days' }
    : { pattern: 'custom', intervalDaysText: String(dayCount) };
}

function toMonthlyCadence(
  { startDate, scheduling }: MonaSchedule,
  context: ImportContext,
): Partial<TimingDraft> {
  const { intervalMonths: count = 1, dayOfMonth = 1 } = scheduling;
  const start = DateTime.fromISO(startDate, { zone: 'utc' });
  const origin = start.plus({ months: dayOfMonth < start.day ? 1 : 0 }).set({ day: dayOfMonth });
  const interval = { intervalHours: 0, longInterval: { count, unit: 'months' } } as const;
  return {
    pattern: 'long',
    longIntervalText: String(count),
    longIntervalUnit: 'months',
    firstDate: findNextDate(interval, toEpochDay(origin.toISODate() ?? startDate), context),
  };
}

/** Null for "as needed". */
function toCadence(schedule: MonaSchedule, context: ImportContext): Partial<TimingDraft> | null {
  const { type, intervalDays, daysOfWeek = null } = schedule.scheduling;
  if (type === 'daily') return { pattern: 'daily' };
  if (type === 'weekly') return { pattern: 'weekdays', weekdays: daysOfWeek };
  if (type === 'monthly') return toMonthlyCadence(schedule, context);
  if (!intervalDays) return null;
  if (type === 'dynamicInterval') return { ...toDayPattern(intervalDays), countsFromLastLog: true };
  const interval = { intervalHours: intervalDays * 24, longInterval: null };
  const firstDate = findNextDate(interval, toEpochDay(schedule.startDate), context);
  return { ...toDayPattern(intervalDays), firstDate };
}

export function listMonaScheduleOffers(rows: unknown[], context: ImportContext): ScheduleOffer[] {
  return rows.flatMap((row) => {
    const { success, output: schedule } = v.safeParse(ScheduleSchema, row);
    if (!success || schedule.administrationRoute !== 'injection') return [];
    const cadence = toCadence(schedule, context);
    if (!cadence) return [];
    const { notificationTimes, intakeTimes } = schedule.scheduling;
    // A further notification time repeats the reminder. Only a further intake time is an injection.
    const times = [...intakeTimes, ...notificationTimes.slice(0, 1)].slice(0, MAX_TIMES_PER_DAY);
    const [reminderTime = NEW_TIMING_DRAFT.reminderTime, ...extraReminderTimes] =
      times.map(toLocalTime);
    const draft = { ...NEW_TIMING_DRAFT, ...cadence, reminderTime, extraReminderTimes };
    return { compoundName: getMedicationName(schedule), draft };
  });
}
