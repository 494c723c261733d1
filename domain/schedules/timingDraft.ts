import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import type { LocalDate, LocalTime } from '../../types/fields';
import type { Frequency, Timing, Weekday } from '../../types/schedule';
import { type DecimalSeparator, formatDecimal } from '../input/decimal';
import { getLocalDate, getLocalTime, toEpochDay, toLocalDate, toWeekday } from '../time/localTime';
import { getAnchorDay, getDefaultWeekdayPair, getWeekdays } from './timing';

const MONDAY_AND_THURSDAY: Weekday[] = [1, 4];

export type TimingPattern = Frequency | 'cycle' | 'asNeeded';

/** A timing as typed. Fields that its `pattern` does not use are kept, and ignored when parsing. */
export type TimingDraft = {
  pattern: TimingPattern;
  intervalDaysText: string;
  onDaysText: string;
  offDaysText: string;
  /** Null until the user chooses; `resolveWeekdays` gives the default. */
  weekdays: Weekday[] | null;
  /** Null until the user chooses; `resolveFirstDate` gives the default. */
  firstDate: LocalDate | null;
  reminderTime: LocalTime;
  secondReminderTime: LocalTime | null;
  endDate: LocalDate | null;
};

export type TimingDraftContext = {
  nowMs: number;
  scheduleTimeZone: string;
  decimalSeparator: DecimalSeparator;
  /** The timing that the draft replaces, and the date of its next slot. */
  previous: { timing: Timing; nextDate: LocalDate } | null;
};

export const NEW_TIMING_DRAFT: TimingDraft = {
  pattern: 'weekly',
  intervalDaysText: '',
  onDaysText: '',
  offDaysText: '',
  weekdays: null,
  firstDate: null,
  reminderTime: '08:00',
  secondReminderTime: null,
  endDate: null,
};

export const hasWeekdays = (pattern: TimingPattern): boolean =>
  pattern === 'twiceWeekly' || pattern === 'weekdays';

export const allowsSecondTime = (pattern: TimingPattern): boolean =>
  pattern === 'daily' || pattern === 'cycle' || pattern === 'weekdays';

export const getSecondTime = (draft: TimingDraft): LocalTime | null =>
  allowsSecondTime(draft.pattern) ? draft.secondReminderTime : null;

export const toTimingDraft = (timing: Timing, separator: DecimalSeparator): TimingDraft => ({
  pattern: timing.cycle ? 'cycle' : timing.frequency,
  intervalDaysText:
    timing.frequency === 'custom' ? formatDecimal(timing.intervalHours / 24, separator) : '',
  onDaysText: String(timing.cycle?.onDayCount ?? ''),
  offDaysText: String(timing.cycle?.offDayCount ?? ''),
  weekdays: getWeekdays(timing),
  firstDate: null,
  reminderTime: timing.reminderTime,
  secondReminderTime: timing.secondReminderTime,
  endDate: timing.endDate,
});

/** A default twice-weekly pair follows the restart date. A pair that the user chose stays. */
export function toRestartDraft(
  timing: Timing,
  firstDate: LocalDate,
  separator: DecimalSeparator,
): TimingDraft {
  const draft = toTimingDraft(timing, separator);
  const hasDefaultPair =
    draft.pattern === 'twiceWeekly' &&
    isEqual(draft.weekdays, getDefaultWeekdayPair(getAnchorDay(timing)));
  return { ...draft, firstDate, weekdays: hasDefaultPair ? null : draft.weekdays };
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
  const hasTimePassed = [draft.reminderTime, getSecondTime(draft)].some(
    (time) => time !== null && time <= getLocalTime(nowMs, scheduleTimeZone),
  );
  const earliestDay = toEpochDay(getLocalDate(nowMs, scheduleTimeZone)) + (hasTimePassed ? 1 : 0);
  const weekdays = hasWeekdays(draft.pattern) ? resolveWeekdays(draft, context) : [];
  const firstDay = range(earliestDay, earliestDay + 7).find((epochDay) =>
    weekdays.includes(toWeekday(epochDay)),
  );
  return toLocalDate(firstDay ?? earliestDay);
}
