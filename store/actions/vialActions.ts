import { toTimestamp } from '../../domain/time/localTime';
import { correctVial } from '../../domain/supplies/vials';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { VialInput } from '../../types/vial';
import type { AppState } from '../appState';
import { isCollectionBlocked } from '../persistence/storageProblems';
import { findById, removeById, updateById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

const setArchived = ({ vials, nowMs }: AppState, vialId: string, isArchived: boolean) =>
  updateById(vials, vialId, (vial) => ({
    ...vial,
    archivedAt: isArchived ? toTimestamp(nowMs) : null,
  }));

export function createVialActions({ commit, services, store }: StoreContext) {
  /** A correction is in the vial's unit, so a change of unit discards it. */
  async function saveVial(input: VialInput): Promise<void> {
    const isNew = !findById(store.getState().vials, input.id);
    await commit(({ vials, nowMs }) => {
      const stored = findById(vials, input.id);
      const hasSameUnit = (stored?.totalMl === null) === (input.totalMl === null);
      return {
        vials: upsertById(vials, {
          ...input,
          concentrationMgPerMl:
            stored?.compoundId === input.compoundId ? stored.concentrationMgPerMl : null,
          correctionAmount: stored && hasSameUnit ? stored.correctionAmount : 0,
          lowWarningAt: stored?.lowWarningAt ?? null,
          createdAt: stored?.createdAt ?? toTimestamp(nowMs),
          archivedAt: stored?.archivedAt ?? null,
          updatedAt: ZERO_TIMESTAMP,
        }),
      };
    });
    if (isNew) services.telemetry.track('vial_added', {});
  }

  return {
    saveVial,

    correctVial: (vialId: string, remainingAmount: number) =>
      commit(({ vials, logIndex }) => ({
        vials: updateById(vials, vialId, (vial) => correctVial(vial, remainingAmount, logIndex)),
      })),

    /** Makes the vial follow its compound's concentration again. */
    resetVialConcentration: (vialId: string) =>
      commit(({ vials }) => ({
        vials: updateById(vials, vialId, (vial) => ({ ...vial, concentrationMgPerMl: null })),
      })),

    setVialArchived: (vialId: string, isArchived: boolean) =>
      commit((state) => ({ vials: setArchived(state, vialId, isArchived) })),

    /** A vial that has logs, or may have unread ones, is archived instead. */
    deleteVial: (vialId: string) =>
      commit((state) => {
        const mayHaveLogs =
          state.logIndex.byVialId.has(vialId) || isCollectionBlocked(state.storageProblems, 'logs');
        return {
          vials: mayHaveLogs ? setArchived(state, vialId, true) : removeById(state.vials, vialId),
        };
      }),
  };
}
