import sortBy from 'lodash/sortBy';

import type { Compound, PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';

type Plan = Pick<Compound, 'plannedAmounts'>;

/** Null where no amount was planned on `date`, or none is on record for it. */
export function findPlannedAmount({ plannedAmounts }: Plan, date: LocalDate): PlannedAmount | null {
  const plannedAmount = plannedAmounts.findLast(({ startDate }) => startDate <= date);
  return plannedAmount?.amountText ? plannedAmount : null;
}

/** Replaces the amount with the same `startDate`, and adds none that repeats the one before it. */
export function setPlannedAmount(plannedAmounts: PlannedAmount[], next: PlannedAmount) {
  const others = plannedAmounts.filter(({ startDate }) => startDate !== next.startDate);
  const previous = findPlannedAmount({ plannedAmounts: others }, next.startDate);
  const isRepeat = previous
    ? previous.amountText === next.amountText && previous.unit === next.unit
    : next.amountText === '';
  return isRepeat ? others : sortBy([...others, next], 'startDate');
}
