import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { MAX_ADVANCE_REMINDER_DAY_COUNT, MAX_CYCLE_WEEK_COUNT } from '../../constants/limits';
import { DAYS_PER_WEEK } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Timing } from '../../types/schedule';
import { toEpochDay, toLocalDate, toWeekday } from '../time/localTime';
import { type CadenceErrors, parseCadence, parseCount } from './cadenceParser';
import { addIntervals, hasSameInterval } from './interval';
import { getScheduleToday } from './scheduleZone';
import { type Cadence, getWeekdays, listTimesOfDay, type TimesOfDay } from './timing';
import {
  getAllowedOptions,
  resolveFirstDate,
  resolveTimes,
  resolveWeekCycleStart,
  type TimingDraft,
  type TimingDraftContext,
} from './timingDraft';
import { isInBreak } from './weekCycle';

const SHORTEST_MONTH_DAY_COUNT = 28;

export type TimingErrors = CadenceErrors & {
  advanceDays?: 'advanceRange';
  onWeeks?: 'weeksRange';
  offWeeks?: 'weeksRange';
  weekCycleStart?: 'cycleStartsLater' | 'alwaysInBreak';
  firstDate?: 'weekdayNotChosen' | 'timePassed' | 'dateInBreak' | 'nothingToCome';
  extraTimes?: 'sameTime';
  weekdayTimes?: 'sameTime';
  endDate?: 'endBeforeStart' | 'endPassed';
};

/** `timing` is null for "as needed". */
export type TimingResult =
  { ok: true; timing: Timing | null } | { ok: false; errors: TimingErrors };

type Start = Pick<Timing, 'anchorDate' | 'countsFromLastLog' | 'startLog'>;

/** Whether the anchor of `timing` gives `cadence` the same phase. Weekdays have no phase. */
function hasSamePhase(cadence: Cadence, timing: Timing): boolean {
  if (getWeekdays(timing)) return cadence.weekdays !== null;
  return (
    !cadence.weekdays &&
    hasSameInterval(cadence, timing) &&
    (cadence.frequency === 'once') === (timing.frequency === 'once') &&
    isEqual(cadence.cycle, timing.cycle)
  );
}

/** A new schedule continues the logs: its first slot is no sooner than an interval after the last. */
function resolveNewAnchorDate(draft: TimingDraft, cadence: Cadence, context: TimingDraftContext) {
  const { lastLog } = context;
  const earliestDate = resolveFirstDate(draft, context);
  if (!lastLog || cadence.weekdays || cadence.frequency === 'once') return earliestDate;
  const nextDay = Math.ceil(addIntervals(cadence, toEpochDay(lastLog.date), 1));
  return toLocalDate(Math.max(nextDay, toEpochDay(earliestDate)));
}

/**
 * With the date untouched, an edit keeps the stored anchor: moving it to the next slot would shift
 * a half-day interval by 12 hours and restart a cycle. A new count starts from the latest log, and so
 * does one with a log in its pause.
 */
function resolveStart(draft: TimingDraft, cadence: Cadence, context: TimingDraftContext): Start {
  const { previous, lastLog, decimalSeparator } = context;
  const countsFromLastLog =
    draft.countsFromLastLog && getAllowedOptions(draft, decimalSeparator).countsFromLastLog;
  const start = { anchorDate: resolveFirstDate(draft, context), countsFromLastLog, startLog: null };
  if (draft.firstDate) return start;

  const kept = previous && hasSamePhase(cadence, previous.timing) ? previous.timing : null;
  const restartsCount = countsFromLastLog && previous?.hasLogInPause;
  if (kept?.countsFromLastLog === countsFromLastLog && !restartsCount) {
    return { ...start, anchorDate: kept.anchorDate, startLog: kept.startLog };
  }
  if (!countsFromLastLog) {
    return previous
      ? start
      : { ...start, anchorDate: resolveNewAnchorDate(draft, cadence, context) };
  }
  if (!lastLog) return { ...start, anchorDate: kept?.anchorDate ?? start.anchorDate };
  const anchorDate = toLocalDate(addIntervals(cadence, toEpochDay(lastLog.date), 1));
  return { ...start, anchorDate, startLog: lastLog };
}

/** An advance reminder comes after the injection before its own. */
export function getMaxAdvanceDayCount(cadence: Cadence | null): number {
  if (!cadence?.longInterval) return MAX_ADVANCE_REMINDER_DAY_COUNT;
  const { count, unit } = cadence.longInterval;
  const dayCount =
    unit === 'months' ? count * SHORTEST_MONTH_DAY_COUNT : cadence.intervalHours / 24;
  return Math.max(1, Math.min(MAX_ADVANCE_REMINDER_DAY_COUNT, dayCount - 1));
}

function parseAdvanceReminder(
  draft: TimingDraft,
  cadence: Cadence | null,
  context: TimingDraftContext,
) {
  const { decimalSeparator } = context;
  const text = getAllowedOptions(draft, decimalSeparator).advanceReminder
    ? draft.advanceDaysText
    : '';
  const dayCount = parseCount(text, getMaxAdvanceDayCount(cadence), decimalSeparator);
  const errors: TimingErrors = text.trim() && !dayCount ? { advanceDays: 'advanceRange' } : {};
  return { advanceReminderDayCount: dayCount, errors };
}

function parseWeekCycle(
  draft: TimingDraft,
  firstDate: LocalDate,
  context: TimingDraftContext,
): { weekCycle: Timing['weekCycle']; errors?: TimingErrors } {
  const { decimalSeparator } = context;
  if (!draft.hasWeekCycle || !getAllowedOptions(draft, decimalSeparator).weekCycle) {
    return { weekCycle: null };
  }
  const onWeekCount = parseCount(draft.onWeeksText, MAX_CYCLE_WEEK_COUNT, decimalSeparator);
  const offWeekCount = parseCount(draft.offWeeksText, MAX_CYCLE_WEEK_COUNT, decimalSeparator);
  if (!onWeekCount || !offWeekCount) {
    const onWeeks = onWeekCount ? undefined : 'weeksRange';
    return {
      weekCycle: null,
      errors: { onWeeks, offWeeks: offWeekCount ? undefined : 'weeksRange' },
    };
  }
  const startDate = resolveWeekCycleStart(draft, firstDate, context);
  const weekCycle = { onWeekCount, offWeekCount, startDate };
  const isStartChanged = startDate !== context.previous?.timing.weekCycle?.startDate;
  if (isStartChanged && startDate > firstDate) {
    return { weekCycle, errors: { weekCycleStart: 'cycleStartsLater' } };
  }
  const isDateInBreak = draft.firstDate !== null && isInBreak(weekCycle, toEpochDay(firstDate));
  return { weekCycle, errors: isDateInBreak ? { firstDate: 'dateInBreak' } : {} };
}

function validateTimes(times: TimesOfDay): TimingErrors {
  const hasDuplicate = (list: string[]) => uniq(list).length < list.length;
  if (hasDuplicate([times.reminderTime, ...times.extraReminderTimes])) {
    return { extraTimes: 'sameTime' };
  }
  const isRefused = range(DAYS_PER_WEEK).some((day) => hasDuplicate(listTimesOfDay(times, day)));
  return isRefused ? { weekdayTimes: 'sameTime' } : {};
}

export function parseTimingDraft(draft: TimingDraft, context: TimingDraftContext): TimingResult {
  if (draft.pattern === 'asNeeded') return { ok: true, timing: null };

  const { previous } = context;
  const { cadence, errors: cadenceErrors } = parseCadence(draft, context);
  const start = cadence && resolveStart(draft, cadence, context);
  const keepsAnchor = !draft.firstDate && start?.anchorDate === previous?.timing.anchorDate;
  const firstDate = start && !keepsAnchor ? start.anchorDate : resolveFirstDate(draft, context);
  const times = resolveTimes(draft, context);
  const { weekCycle, errors: weekCycleErrors } = parseWeekCycle(draft, firstDate, context);
  const { errors: advanceErrors, ...advanceReminder } = parseAdvanceReminder(
    draft,
    cadence,
    context,
  );

  const errors: TimingErrors = pickBy({
    ...cadenceErrors,
    ...weekCycleErrors,
    ...advanceErrors,
    ...validateTimes(times),
  });
  if (draft.firstDate && cadence?.weekdays?.includes(toWeekday(toEpochDay(firstDate))) === false) {
    errors.firstDate = 'weekdayNotChosen';
  }
  const chosenEndDate = draft.pattern === 'once' ? null : draft.endDate;
  if (chosenEndDate && chosenEndDate < getScheduleToday(context)) {
    errors.endDate = 'endPassed';
  } else if (chosenEndDate && chosenEndDate < firstDate && !keepsAnchor) {
    errors.endDate = 'endBeforeStart';
  }
  if (!cadence || !start || Object.keys(errors).length > 0) return { ok: false, errors };

  const endDate = draft.pattern === 'once' ? start.anchorDate : chosenEndDate;
  const timing = { ...cadence, ...start, ...times, ...advanceReminder, weekCycle, endDate };
  return { ok: true, timing };
}
