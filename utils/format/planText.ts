import type { PlanChange } from '../../domain/compounds/planChanges';
import type { Plan } from '../../domain/compounds/plannedAmounts';
import type { PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Formatter } from './formatter';

/** "5 mg" or "No planned amount" */
export const formatPlanAmount = (
  plannedAmount: PlannedAmount | null,
  formatter: Formatter,
): string => formatter.formatPlannedAmount(plannedAmount) ?? formatter.t('plan.noAmount');

/** "Then 5 mg from 1 Feb". Undefined where no amount starts after `today`. */
export function formatUpcomingAmount(
  { plannedAmounts }: Plan,
  today: LocalDate,
  formatter: Formatter,
): string | undefined {
  const upcoming = plannedAmounts.find(({ startDate }) => startDate > today);
  if (!upcoming) return undefined;
  return formatter.t('plan.upcoming', {
    amount: formatPlanAmount(upcoming, formatter),
    date: formatter.formatNearbyDate(upcoming.startDate, today, 'dayMonth'),
  });
}

/** "5 mg (was 2.5 mg)" */
export function formatPlanChange({ previous, next }: PlanChange, formatter: Formatter): string {
  const amount = formatPlanAmount(next, formatter);
  const previousAmount = formatter.formatPlannedAmount(previous);
  return previousAmount ? formatter.t('plan.change', { amount, previousAmount }) : amount;
}
