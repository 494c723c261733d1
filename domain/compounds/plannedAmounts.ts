import sortBy from 'lodash/sortBy';

import type { Compound, PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import { isSameAmountText } from '../logs/amountUnit';

export type Plan = Pick<Compound, 'plannedAmounts'>;

/** Null where no amount was planned on `date`, or none is on record for it. */
export function findPlannedAmount({ plannedAmounts }: Plan, date: LocalDate): PlannedAmount | null {
  const plannedAmount = plannedAmounts.findLast(({ startDate }) => startDate <= date);
  return plannedAmount?.amountText ? plannedAmount : null;
}

/** Null and an empty `amountText` both mean that no amount is planned. */
export const isSameAmount = (first: PlannedAmount | null, second: PlannedAmount | null): boolean =>
  first?.amountText && second?.amountText
    ? isSameAmountText(first, second)
    : !first?.amountText && !second?.amountText;

export const removePlannedAmount = (plannedAmounts: PlannedAmount[], startDate: LocalDate) =>
  plannedAmounts.filter((plannedAmount) => plannedAmount.startDate !== startDate);

/** Keeps a repeated amount, because the user may still enter another one before it. */
export const insertPlannedAmount = (plannedAmounts: PlannedAmount[], next: PlannedAmount) =>
  sortBy([...removePlannedAmount(plannedAmounts, next.startDate), next], 'startDate');

/** Replaces the amount with the same `startDate`, and adds none that repeats the one before it. */
export function setPlannedAmount(plannedAmounts: PlannedAmount[], next: PlannedAmount) {
  const others = removePlannedAmount(plannedAmounts, next.startDate);
  const previous = findPlannedAmount({ plannedAmounts: others }, next.startDate);
  return isSameAmount(previous, next) ? others : insertPlannedAmount(others, next);
}
