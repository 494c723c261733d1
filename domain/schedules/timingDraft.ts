import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { LocalDate, LocalTime } from '../../types/fields';
import type { Frequency, IntervalUnit, Timing, Weekday } from '../../types/schedule';
import { type DecimalSeparator, formatDecimal, parseDecimal } from '../input/decimal';
import {
  getLocalEpochDay,
  getLocalTime,
  toEpochDay,
  toLocalDate,
  toWeekday,
} from '../time/localTime';
import { getAnchorDay, getDefaultWeekdayPair, getWeekdays, listTimesOfDay } from './timing';

const MONDAY_AND_THURSDAY: Weekday[] = [1, 4];

export type TimingPattern = Frequency | 'cycle' | 'asNeeded';

/** A timing as typed. Fields that its `pattern` does not use are kept, and ignored when parsing. */
export type TimingDraft = {
  pattern: TimingPattern;
  intervalDaysText: string;
  longIntervalText: string;
  longIntervalUnit: IntervalUnit;
  advanceDaysText: string;
  countsFromLastLog: boolean;
  onDaysText: string;
  offDaysText: string;
  hasWeekCycle: boolean;
  onWeeksText: string;
  offWeeksText: string;
  /** Null until the user chooses; `resolveWeekCycleStart` gives the default. */
  weekCycleStartDate: LocalDate | null;
  /** Null until the user chooses; `resolveWeekdays` gives the default. */
  weekdays: Weekday[] | null;
  /** Null until the user chooses; `resolveFirstDate` gives the default. */
  firstDate: LocalDate | null;
  reminderTime: LocalTime;
  extraReminderTimes: LocalTime[];
  weekdayTimes: Timing['weekdayTimes'];
  endDate: LocalDate | null;
};

export type TimingDraftContext = {
  nowMs: number;
  scheduleTimeZone: string;
  decimalSeparator: DecimalSeparator;
  /** The timing that the draft replaces, with the date of its next slot. */
  previous: { timing: Timing; nextDate: LocalDate; hasLogInPause: boolean } | null;
  /** The compound's latest log, with the date that an interval after it counts from. */
  lastLog: Timing['startLog'];
};

export const NEW_TIMING_DRAFT: TimingDraft = {
  pattern: 'weekly',
  intervalDaysText: '',
  longIntervalText: '',
  longIntervalUnit: 'weeks',
  advanceDaysText: '',
  countsFromLastLog: false,
  onDaysText: '',
  offDaysText: '',
  hasWeekCycle: false,
  onWeeksText: '',
  offWeeksText: '',
  weekCycleStartDate: null,
  weekdays: null,
  firstDate: null,
  reminderTime: '08:00',
  extraReminderTimes: [],
  weekdayTimes: [],
  endDate: null,
};

export const hasWeekdays = (pattern: TimingPattern): boolean =>
  pattern === 'twiceWeekly' || pattern === 'weekdays';

/** Which of the further options apply to the pattern of `draft`. */
export function getAllowedOptions(draft: TimingDraft, separator: DecimalSeparator) {
  const { pattern } = draft;
  const dayCount = parseDecimal(draft.intervalDaysText, separator);
  const hasWholeDays = pattern === 'custom' && (!dayCount.ok || Number.isInteger(dayCount.value));
  const isDaily = pattern === 'daily' || pattern === 'cycle';
  const isRepeated = pattern !== 'once' && pattern !== 'asNeeded';
  return {
    countsFromLastLog: pattern === 'weekly' || pattern === 'long' || hasWholeDays,
    extraTimes: isDaily || hasWeekdays(pattern),
    weekdayTimes: isDaily || hasWeekdays(pattern) || hasWholeDays,
    advanceReminder: pattern === 'long' || pattern === 'once',
    weekCycle: isRepeated,
    endDate: isRepeated,
  };
}

/** The times of day that the pattern of `draft` uses. */
export function resolveTimes(draft: TimingDraft, context: TimingDraftContext) {
  const allowed = getAllowedOptions(draft, context.decimalSeparator);
  const weekdays = hasWeekdays(draft.pattern) ? resolveWeekdays(draft, context) : null;
  const weekdayTimes = draft.weekdayTimes.filter(
    ({ weekday }) => allowed.weekdayTimes && (!weekdays || weekdays.includes(weekday)),
  );
  return {
    reminderTime: draft.reminderTime,
    extraReminderTimes: allowed.extraTimes ? draft.extraReminderTimes : [],
    weekdayTimes: sortBy(weekdayTimes, 'weekday'),
  };
}

export const toTimingDraft = (timing: Timing, separator: DecimalSeparator): TimingDraft => ({
  pattern: timing.cycle ? 'cycle' : timing.frequency,
  intervalDaysText:
    timing.frequency === 'custom' ? formatDecimal(timing.intervalHours / 24, separator) : '',
  longIntervalText: String(timing.longInterval?.count ?? ''),
  longIntervalUnit: timing.longInterval?.unit ?? NEW_TIMING_DRAFT.longIntervalUnit,
  advanceDaysText: String(timing.advanceReminderDayCount ?? ''),
  countsFromLastLog: timing.countsFromLastLog,
  hasWeekCycle: timing.weekCycle !== null,
  onWeeksText: String(timing.weekCycle?.onWeekCount ?? ''),
  offWeeksText: String(timing.weekCycle?.offWeekCount ?? ''),
  weekCycleStartDate: timing.weekCycle?.startDate ?? null,
  onDaysText: String(timing.cycle?.onDayCount ?? ''),
  offDaysText: String(timing.cycle?.offDayCount ?? ''),
  weekdays: getWeekdays(timing),
  firstDate: null,
  reminderTime: timing.reminderTime,
  extraReminderTimes: timing.extraReminderTimes,
  weekdayTimes: timing.weekdayTimes,
  endDate: timing.frequency === 'once' ? null : timing.endDate,
});

/** Week 1 and a default twice-weekly pair follow the restart date. A pair that the user chose stays. */
export function toRestartDraft(
  timing: Timing,
  firstDate: LocalDate,
  separator: DecimalSeparator,
): TimingDraft {
  const draft = toTimingDraft(timing, separator);
  const hasDefaultPair =
    draft.pattern === 'twiceWeekly' &&
    isEqual(draft.weekdays, getDefaultWeekdayPair(getAnchorDay(timing)));
  const weekdays = hasDefaultPair ? null : draft.weekdays;
  return { ...draft, firstDate, weekdays, weekCycleStartDate: null };
}

const getFixedDate = (draft: TimingDraft, { previous }: TimingDraftContext): LocalDate | null =>
  draft.firstDate ?? previous?.nextDate ?? null;

export function resolveWeekdays(draft: TimingDraft, context: TimingDraftContext): Weekday[] {
  if (draft.weekdays) return [...draft.weekdays].sort();
  const fixedDate = getFixedDate(draft, context);
  return fixedDate ? getDefaultWeekdayPair(toEpochDay(fixedDate)) : MONDAY_AND_THURSDAY;
}

/** A new timing starts on the first of its days on which no reminder time has passed. */
export function resolveFirstDate(draft: TimingDraft, context: TimingDraftContext): LocalDate {
  const fixedDate = getFixedDate(draft, context);
  if (fixedDate) return fixedDate;

  const { nowMs, scheduleTimeZone } = context;
  const today = getLocalEpochDay(nowMs, scheduleTimeZone);
  const hasTimePassed = listTimesOfDay(resolveTimes(draft, context), today).some(
    (time) => time <= getLocalTime(nowMs, scheduleTimeZone),
  );
  const earliestDay = today + (hasTimePassed ? 1 : 0);
  const weekdays = hasWeekdays(draft.pattern) ? resolveWeekdays(draft, context) : [];
  const firstDay = range(earliestDay, earliestDay + 7).find((epochDay) =>
    weekdays.includes(toWeekday(epochDay)),
  );
  return toLocalDate(firstDay ?? earliestDay);
}

/** A cycle that has not begun starts with the first injection, wherever that is moved. */
export function resolveWeekCycleStart(
  draft: TimingDraft,
  firstDate: LocalDate,
  { previous, nowMs, scheduleTimeZone }: TimingDraftContext,
): LocalDate {
  const { weekCycleStartDate: startDate } = draft;
  const followsFirstDate =
    startDate === previous?.timing.anchorDate &&
    toEpochDay(startDate) > getLocalEpochDay(nowMs, scheduleTimeZone);
  return startDate === null || followsFirstDate ? firstDate : startDate;
}
