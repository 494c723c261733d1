import isEqual from 'lodash/isEqual';

import {
  INTERVAL_STEP_HOURS,
  MAX_CYCLE_DAY_COUNT,
  MAX_INTERVAL_HOURS,
  MIN_INTERVAL_HOURS,
} from '../../constants/limits';
import type { Timing } from '../../types/schedule';
import { parseDecimal, type DecimalSeparator } from '../input/decimal';
import { parseWholeNumber } from '../input/fieldValidation';
import { getLocalDate, toEpochDay, toWeekday } from '../time/localTime';
import { type Cadence, getWeekdays } from './timing';
import {
  getSecondTime,
  resolveFirstDate,
  resolveWeekdays,
  type TimingDraft,
  type TimingDraftContext,
} from './timingDraft';

const WEEK_HOURS = 168;
const FIXED_INTERVAL_HOURS = { weekly: WEEK_HOURS, twiceWeekly: 84, every3_5: 84, daily: 24 };

export type TimingErrors = {
  interval?: 'intervalRange';
  onDays?: 'cycleRange';
  offDays?: 'cycleRange';
  weekdays?: 'pairRequired' | 'weekdayRequired';
  firstDate?: 'weekdayNotChosen' | 'timePassed';
  secondTime?: 'sameTime';
  endDate?: 'endBeforeStart' | 'endPassed';
};

/** `timing` is null for "as needed". */
export type TimingResult =
  { ok: true; timing: Timing | null } | { ok: false; errors: TimingErrors };

type CadenceResult = { cadence: Cadence | null; errors?: TimingErrors };

const acceptCadence = (
  frequency: Cadence['frequency'],
  intervalHours: number,
  fields: Partial<Cadence> = {},
): CadenceResult => ({
  cadence: { frequency, intervalHours, weekdays: null, cycle: null, ...fields },
});

const refuseCadence = (errors: TimingErrors): CadenceResult => ({ cadence: null, errors });

function parseCustomInterval(text: string, separator: DecimalSeparator): CadenceResult {
  const dayCount = parseDecimal(text, separator);
  const intervalHours = dayCount.ok ? dayCount.value * 24 : 0;
  const isValid =
    intervalHours >= MIN_INTERVAL_HOURS &&
    intervalHours <= MAX_INTERVAL_HOURS &&
    intervalHours % INTERVAL_STEP_HOURS === 0;
  return isValid
    ? acceptCadence('custom', intervalHours)
    : refuseCadence({ interval: 'intervalRange' });
}

function parseCycleDayCount(text: string, separator: DecimalSeparator): number | null {
  const dayCount = parseWholeNumber(text, separator);
  return dayCount.ok && dayCount.value <= MAX_CYCLE_DAY_COUNT ? dayCount.value : null;
}

function parseCycle(draft: TimingDraft, separator: DecimalSeparator): CadenceResult {
  const onDayCount = parseCycleDayCount(draft.onDaysText, separator);
  const offDayCount = parseCycleDayCount(draft.offDaysText, separator);
  if (onDayCount && offDayCount) {
    const cycle = { onDayCount, offDayCount };
    return acceptCadence('daily', FIXED_INTERVAL_HOURS.daily, { cycle });
  }
  return refuseCadence({
    onDays: onDayCount ? undefined : 'cycleRange',
    offDays: offDayCount ? undefined : 'cycleRange',
  });
}

const getNominalIntervalHours = (weekdayCount: number): number =>
  Math.round(WEEK_HOURS / weekdayCount / INTERVAL_STEP_HOURS) * INTERVAL_STEP_HOURS;

function parseCadence(draft: TimingDraft, context: TimingDraftContext): CadenceResult {
  const { pattern } = draft;
  const weekdays = resolveWeekdays(draft, context);
  switch (pattern) {
    case 'asNeeded':
      return { cadence: null };
    case 'custom':
      return parseCustomInterval(draft.intervalDaysText, context.decimalSeparator);
    case 'cycle':
      return parseCycle(draft, context.decimalSeparator);
    case 'twiceWeekly':
      return weekdays.length === 2
        ? acceptCadence(pattern, FIXED_INTERVAL_HOURS.twiceWeekly, { weekdays })
        : refuseCadence({ weekdays: 'pairRequired' });
    case 'weekdays':
      return weekdays.length > 0
        ? acceptCadence(pattern, getNominalIntervalHours(weekdays.length), { weekdays })
        : refuseCadence({ weekdays: 'weekdayRequired' });
    default:
      return acceptCadence(pattern, FIXED_INTERVAL_HOURS[pattern]);
  }
}

/** Whether the anchor of `timing` gives `cadence` the same phase. Weekdays have no phase. */
function hasSamePhase(cadence: Cadence, timing: Timing): boolean {
  if (getWeekdays(timing)) return cadence.weekdays !== null;
  return (
    !cadence.weekdays &&
    cadence.intervalHours === timing.intervalHours &&
    isEqual(cadence.cycle, timing.cycle)
  );
}

/**
 * With the date untouched, an edit keeps the stored anchor: moving it to the next slot would shift
 * a half-day interval by 12 hours and restart a cycle.
 */
export function parseTimingDraft(draft: TimingDraft, context: TimingDraftContext): TimingResult {
  if (draft.pattern === 'asNeeded') return { ok: true, timing: null };

  const { nowMs, scheduleTimeZone, previous } = context;
  const { reminderTime, endDate } = draft;
  const { cadence, errors: cadenceErrors } = parseCadence(draft, context);
  const firstDate = resolveFirstDate(draft, context);
  const secondReminderTime = getSecondTime(draft);
  const keepsAnchor =
    previous && cadence && draft.firstDate === null && hasSamePhase(cadence, previous.timing);

  const errors: TimingErrors = { ...cadenceErrors };
  if (draft.firstDate && cadence?.weekdays?.includes(toWeekday(toEpochDay(firstDate))) === false) {
    errors.firstDate = 'weekdayNotChosen';
  }
  if (secondReminderTime === reminderTime) errors.secondTime = 'sameTime';
  if (endDate && endDate < getLocalDate(nowMs, scheduleTimeZone)) errors.endDate = 'endPassed';
  else if (endDate && endDate < firstDate && !keepsAnchor) errors.endDate = 'endBeforeStart';
  if (!cadence || Object.keys(errors).length > 0) return { ok: false, errors };

  const anchorDate = keepsAnchor ? previous.timing.anchorDate : firstDate;
  return {
    ok: true,
    timing: { ...cadence, anchorDate, reminderTime, secondReminderTime, endDate },
  };
}
