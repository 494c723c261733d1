import type { PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import { isSameAmountText } from '../logs/amountUnit';
import { getLogDate } from '../logs/logTimeZone';
import { getSlotDate } from '../schedules/slots';
import { isSameAmount, type Plan } from './plannedAmounts';

/** `previous` and `next` are null where no amount is planned. */
export type PlanChange = {
  startDate: LocalDate;
  previous: PlannedAmount | null;
  next: PlannedAmount | null;
};

const omitEmpty = (plannedAmount: PlannedAmount | undefined) =>
  plannedAmount?.amountText ? plannedAmount : null;

/** Oldest first. The amount that a routine started with is no change, and neither is a repeat. */
export const listPlanChanges = ({ plannedAmounts }: Plan): PlanChange[] =>
  plannedAmounts.flatMap((plannedAmount, index) => {
    const previous = omitEmpty(plannedAmounts[index - 1]);
    const next = omitEmpty(plannedAmount);
    const isStart = index === 0 && plannedAmount.isInitial;
    return isStart || isSameAmount(previous, next)
      ? []
      : { startDate: plannedAmount.startDate, previous, next };
  });

/** The date whose plan applies to an injection on `date`. An early one has that of its slot. */
export function getPlanDate(date: LocalDate, slotKey: string | null | undefined): LocalDate {
  const slotDate = slotKey ? getSlotDate(slotKey) : date;
  return slotDate > date ? slotDate : date;
}

/** The change for which an injection on `planDate` is the first, given the compound's `lastLog`. */
export function findNewPlan(
  plan: Plan,
  planDate: LocalDate,
  { lastLog, timeZone }: { lastLog: InjectionLog | null; timeZone: string },
): PlanChange | null {
  const change = listPlanChanges(plan).findLast(({ startDate }) => startDate <= planDate);
  if (!change?.next) return null;
  if (!lastLog) return change;
  // A first plan that repeats the last log only writes down what was already being injected.
  if (!change.previous && isSameAmountText(lastLog, change.next)) return null;
  const lastDate = getPlanDate(getLogDate(lastLog, timeZone), lastLog.slotKey);
  // A plan has no time of day, so on its first day only the amount shows that a log came before it.
  const isLogEarlier =
    lastDate === change.startDate
      ? change.previous !== null && isSameAmountText(lastLog, change.previous)
      : lastDate < change.startDate;
  return isLogEarlier ? change : null;
}
