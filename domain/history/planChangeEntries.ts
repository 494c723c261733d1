import type { Compound } from '../../types/compound';
import type { TimeRange } from '../../types/slot';
import { listPlanChanges, type PlanChange } from '../compounds/planChanges';
import { getDateRange } from '../time/localTime';

/** A change of the planned amount, at the first instant of its start date. */
export type PlanChangeEntry = {
  id: string;
  compoundId: string;
  instantMs: number;
  status: 'planChanged';
  change: PlanChange;
};

export const listPlanChangeEntries = (
  compounds: readonly Compound[],
  range: TimeRange,
  timeZone: string,
): PlanChangeEntry[] =>
  compounds
    .flatMap((compound) =>
      listPlanChanges(compound).map((change): PlanChangeEntry => ({
        id: `plan/${compound.id}/${change.startDate}`,
        compoundId: compound.id,
        instantMs: getDateRange(change.startDate, change.startDate, timeZone).fromMs,
        status: 'planChanged',
        change,
      })),
    )
    .filter(({ instantMs }) => instantMs >= range.fromMs && instantMs < range.toMs);
