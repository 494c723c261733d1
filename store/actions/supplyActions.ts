import { applySupplyInput } from '../../domain/supplies/countedSupplies';
import type { SupplyInput } from '../../types/supply';
import { findById, removeById, updateById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

export const createSupplyActions = ({ commit }: StoreContext) => ({
  saveSupply: (input: SupplyInput) =>
    commit((state) => {
      const supply = applySupplyInput(input, findById(state.supplies, input.id), state);
      return { supplies: upsertById(state.supplies, supply) };
    }),

  correctSupply: (supplyId: string, remainingCount: number) =>
    commit((state) => ({
      supplies: updateById(state.supplies, supplyId, (supply) =>
        applySupplyInput({ ...supply, remainingCount }, supply, state),
      ),
    })),

  deleteSupply: (supplyId: string) =>
    commit(({ supplies }) => ({ supplies: removeById(supplies, supplyId) })),
});
