import minBy from 'lodash/minBy';
import range from 'lodash/range';

import type { LocalDate } from '../../types/fields';
import { toLocalDate } from '../time/localTime';

const MONTH_DAY_COUNT = 30;
const YEAR_DAY_COUNT = 365;
/** 4 January 1970, from which weekly ticks count. */
const SUNDAY_EPOCH_DAY = 3;

/** Removes the error of binary fractions, as in 0.1 × 3. */
const removeFloatError = (value: number): number => Number(value.toPrecision(15));

/** Nearest by ratio. */
const findNearestStep = (steps: number[], targetStep: number): number =>
  minBy(steps, (step) => Math.abs(Math.log(step / targetStep))) ?? targetStep;

/** 1, 2 or 5 times a power of ten. */
function roundStep(targetStep: number): number {
  const power = 10 ** Math.floor(Math.log10(targetStep));
  const steps = [1, 2, 5, 10].map((factor) => factor * power);
  return findNearestStep(steps, targetStep);
}

/** The multiples of `step` from `first` to `last`, inclusive. */
const listMultiples = (first: number, last: number, step: number): number[] =>
  range(Math.ceil(first / step) * step, last + 1, step);

/** Round values that enclose `lowest` and `highest` in about `count` steps. */
export function listRoundValues(lowest: number, highest: number, count: number): number[] {
  const listEnclosingValues = (span: number) => {
    const step = roundStep(span / count);
    const firstIndex = Math.floor(removeFloatError(lowest / step));
    const lastIndex = Math.ceil(removeFloatError(highest / step));
    return {
      span: (lastIndex - firstIndex) * step,
      values: range(firstIndex, lastIndex + 1).map((index) => removeFloatError(index * step)),
    };
  };
  // Rounding the ends widens the span, which can call for a larger step.
  return listEnclosingValues(listEnclosingValues(highest - lowest).span).values;
}

const toMonthIndex = (date: LocalDate): number =>
  Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

function listMonthStarts(firstDate: LocalDate, lastDate: LocalDate, monthStep: number) {
  return listMultiples(toMonthIndex(firstDate), toMonthIndex(lastDate), monthStep)
    .map((index) => `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}-01`)
    .filter((date) => date >= firstDate);
}

/** About `count` evenly spaced days, Sundays, or starts of months, quarters or years. */
export function listRoundDates(firstDay: number, lastDay: number, count: number): LocalDate[] {
  const targetStep = (lastDay + 1 - firstDay) / count;
  const yearsStep = Math.max(1, roundStep(targetStep / YEAR_DAY_COUNT)) * YEAR_DAY_COUNT;
  const step = findNearestStep(
    [1, 2, 7, MONTH_DAY_COUNT, 3 * MONTH_DAY_COUNT, yearsStep],
    targetStep,
  );
  if (step >= MONTH_DAY_COUNT) {
    const monthStep = Math.round((step / YEAR_DAY_COUNT) * 12);
    return listMonthStarts(toLocalDate(firstDay), toLocalDate(lastDay), monthStep);
  }
  const origin = step === 7 ? SUNDAY_EPOCH_DAY : 0;
  return listMultiples(firstDay - origin, lastDay - origin, step).map((day) =>
    toLocalDate(day + origin),
  );
}
