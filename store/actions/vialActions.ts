import partition from 'lodash/partition';
import times from 'lodash/times';

import { createLogDiff, type LogDiff } from '../../domain/logs/logIndex';
import { exceedsVialLimit } from '../../domain/subscription/limits';
import { createSealedVial, openVial, resealVial } from '../../domain/supplies/sealedVials';
import { getStockContext } from '../../domain/supplies/stock';
import { correctVial, getVialUnit, isOpened, listCorrectedLogs } from '../../domain/supplies/vials';
import { toTimestamp } from '../../domain/time/localTime';
import type { Vial, VialInput, VialLabel } from '../../types/vial';
import { ActionError } from '../actionError';
import type { AppState } from '../appState';
import { isCollectionBlocked } from '../persistence/storageProblems';
import { findById, removeById, updateById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

type VialChanges = { vials: Vial[]; logDiff?: LogDiff };

const mayHaveLogs = (state: AppState, vialId: string): boolean =>
  state.logIndex.byVialId.has(vialId) || isCollectionBlocked(state.storageProblems, 'logs');

const setArchived = ({ vials, nowMs }: AppState, vialId: string, isArchived: boolean) =>
  updateById(vials, vialId, (vial) => ({
    ...vial,
    archivedAt: isArchived ? toTimestamp(nowMs) : null,
  }));

/** A reading is in the vial's unit, so a change of unit discards it. */
function applyVialInput(input: VialInput, { vials, nowMs }: AppState): Vial {
  const stored = findById(vials, input.id) ?? createSealedVial(input.id, input, nowMs);
  const hasSameUnit = getVialUnit(stored) === getVialUnit(input);
  return { ...stored, ...input, stockReading: hasSameUnit ? stored.stockReading : null };
}

const correctLogs = (vial: Vial, { logIndex }: AppState): LogDiff =>
  createLogDiff(logIndex, listCorrectedLogs(vial, logIndex));

export function createVialActions({ commit, services, store }: StoreContext) {
  /** Every vial action commits through this, the one check of the free limit. */
  const commitVials = (computeChanges: (state: AppState) => VialChanges) =>
    commit((state) => {
      const changes = computeChanges(state);
      if (exceedsVialLimit(state, changes, getStockContext(state))) {
        throw new ActionError('vialLimit');
      }
      return changes;
    });

  const updateVial = (vialId: string, update: (vial: Vial, state: AppState) => Vial) =>
    commitVials((state) => ({
      vials: updateById(state.vials, vialId, (vial) => update(vial, state)),
    }));

  /** With `correctsLogs`, the vial's logs take its concentration and get their volume anew. */
  async function saveVial(input: VialInput, { correctsLogs = false } = {}): Promise<void> {
    const isNew = !findById(store.getState().vials, input.id);
    await commitVials((state) => {
      const vial = applyVialInput(input, state);
      return {
        vials: upsertById(state.vials, vial),
        ...(correctsLogs && { logDiff: correctLogs(vial, state) }),
      };
    });
    if (isNew) services.telemetry.track('vial_added', {});
  }

  /**
   * Leaves `count` sealed vials with `label` in place of `replacedVialIds`. It keeps their ids, so
   * that a merge with a backup does not count them twice.
   */
  async function saveRefill(label: VialLabel, count: number, replacedVialIds: string[] = []) {
    await commitVials(({ vials, nowMs }) => {
      const [replacedVials, otherVials] = partition(
        vials,
        (vial) => replacedVialIds.includes(vial.id) && !isOpened(vial),
      );
      const refillVials = times(count, (index) => ({
        ...(replacedVials[index] ?? createSealedVial(services.generateId(), label, nowMs)),
        ...label,
      }));
      return { vials: [...otherVials, ...refillVials] };
    });
    if (replacedVialIds.length === 0) services.telemetry.track('vial_added', {});
  }

  return {
    saveVial,
    saveRefill,

    openSealedVial: (vialId: string) =>
      updateVial(vialId, (vial, state) =>
        isOpened(vial) ? vial : openVial(vial, state.vials, getStockContext(state)),
      ),

    /** A vial that has logs stays open. */
    resealVial: (vialId: string) =>
      updateVial(vialId, (vial, state) => (mayHaveLogs(state, vialId) ? vial : resealVial(vial))),

    correctVial: (vialId: string, remainingAmount: number) =>
      updateVial(vialId, (vial, state) => correctVial(vial, remainingAmount, state)),

    setVialArchived: (vialId: string, isArchived: boolean) =>
      commitVials((state) => ({ vials: setArchived(state, vialId, isArchived) })),

    /** A vial that has logs, or may have unread ones, is archived instead. */
    deleteVial: (vialId: string) =>
      commitVials((state) => ({
        vials: mayHaveLogs(state, vialId)
          ? setArchived(state, vialId, true)
          : removeById(state.vials, vialId),
      })),
  };
}
