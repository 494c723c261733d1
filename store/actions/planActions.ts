import { insertPlannedAmount, removePlannedAmount } from '../../domain/compounds/plannedAmounts';
import type { PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import { updateById } from '../recordLists';
import type { StoreContext } from '../storeContext';

export function createPlanActions({ commit }: StoreContext) {
  const updatePlan = (
    compoundId: string,
    update: (plannedAmounts: PlannedAmount[]) => PlannedAmount[],
  ) =>
    commit(({ compounds }) => ({
      compounds: updateById(compounds, compoundId, (compound) => ({
        ...compound,
        plannedAmounts: update(compound.plannedAmounts),
      })),
    }));

  /** `replacedStartDate` is that of the edited amount, whose date may have changed. */
  const savePlannedAmount = (
    compoundId: string,
    plannedAmount: PlannedAmount,
    replacedStartDate = plannedAmount.startDate,
  ) =>
    updatePlan(compoundId, (plannedAmounts) =>
      insertPlannedAmount(removePlannedAmount(plannedAmounts, replacedStartDate), plannedAmount),
    );

  const deletePlannedAmount = (compoundId: string, startDate: LocalDate) =>
    updatePlan(compoundId, (plannedAmounts) => removePlannedAmount(plannedAmounts, startDate));

  return { savePlannedAmount, deletePlannedAmount };
}
