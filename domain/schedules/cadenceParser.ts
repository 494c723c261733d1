import {
  INTERVAL_STEP_HOURS,
  MAX_CUSTOM_INTERVAL_HOURS,
  MAX_CYCLE_DAY_COUNT,
  MAX_LONG_INTERVAL_COUNTS,
  MIN_INTERVAL_HOURS,
} from '../../constants/limits';
import { HOURS_PER_WEEK } from '../../constants/time';
import type { IntervalUnit } from '../../types/schedule';
import { parseDecimal, type DecimalSeparator } from '../input/decimal';
import { parseWholeNumber } from '../input/fieldValidation';
import type { Cadence } from './timing';
import { resolveWeekdays, type TimingDraft, type TimingDraftContext } from './timingDraft';

/** A single injection stays open for as long as a weekly one. */
const FIXED_INTERVAL_HOURS = {
  weekly: HOURS_PER_WEEK,
  twiceWeekly: 84,
  every3_5: 84,
  daily: 24,
  once: HOURS_PER_WEEK,
};
/** A month's hours are nominal. */
const UNIT_HOURS = { days: 24, weeks: HOURS_PER_WEEK, months: 720 };

export type CadenceErrors = {
  interval?: 'intervalRange';
  longInterval?: `${IntervalUnit}Range`;
  onDays?: 'cycleRange';
  offDays?: 'cycleRange';
  weekdays?: 'pairRequired' | 'weekdayRequired';
};

type CadenceResult = { cadence: Cadence | null; errors?: CadenceErrors };

const acceptCadence = (
  frequency: Cadence['frequency'],
  intervalHours: number,
  fields: Partial<Cadence> = {},
): CadenceResult => ({
  cadence: { frequency, intervalHours, longInterval: null, weekdays: null, cycle: null, ...fields },
});

const refuseCadence = (errors: CadenceErrors): CadenceResult => ({ cadence: null, errors });

function parseCustomInterval(text: string, separator: DecimalSeparator): CadenceResult {
  const dayCount = parseDecimal(text, separator);
  const intervalHours = dayCount.ok ? dayCount.value * 24 : 0;
  const isValid =
    intervalHours >= MIN_INTERVAL_HOURS &&
    intervalHours <= MAX_CUSTOM_INTERVAL_HOURS &&
    intervalHours % INTERVAL_STEP_HOURS === 0;
  return isValid
    ? acceptCadence('custom', intervalHours)
    : refuseCadence({ interval: 'intervalRange' });
}

/** Null unless `text` is a whole number from 1 to `maxCount`. */
export function parseCount(text: string, maxCount: number, separator: DecimalSeparator) {
  const count = parseWholeNumber(text, separator);
  return count.ok && count.value <= maxCount ? count.value : null;
}

function parseLongInterval(draft: TimingDraft, separator: DecimalSeparator): CadenceResult {
  const unit = draft.longIntervalUnit;
  const count = parseCount(draft.longIntervalText, MAX_LONG_INTERVAL_COUNTS[unit], separator);
  return count
    ? acceptCadence('long', count * UNIT_HOURS[unit], { longInterval: { count, unit } })
    : refuseCadence({ longInterval: `${unit}Range` });
}

function parseCycle(draft: TimingDraft, separator: DecimalSeparator): CadenceResult {
  const onDayCount = parseCount(draft.onDaysText, MAX_CYCLE_DAY_COUNT, separator);
  const offDayCount = parseCount(draft.offDaysText, MAX_CYCLE_DAY_COUNT, separator);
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
  Math.round(HOURS_PER_WEEK / weekdayCount / INTERVAL_STEP_HOURS) * INTERVAL_STEP_HOURS;

export function parseCadence(draft: TimingDraft, context: TimingDraftContext): CadenceResult {
  const { pattern } = draft;
  const weekdays = resolveWeekdays(draft, context);
  switch (pattern) {
    case 'asNeeded':
      return { cadence: null };
    case 'custom':
      return parseCustomInterval(draft.intervalDaysText, context.decimalSeparator);
    case 'long':
      return parseLongInterval(draft, context.decimalSeparator);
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
