import pLimit from 'p-limit';

import { canUndoMerge } from '../domain/backup/merge/undoMerge';
import { stampChanges, type StampedChanges } from '../domain/records/stampChanges';
import type { AppServices } from '../services/appServices';
import type { AppState, AppStateStore, RecordChanges } from './appState';
import { createAtomicStorage, type WriteProgressListener } from './persistence/atomicStorage';
import { commitChanges } from './persistence/commitChanges';
import type { FormatterSelector } from './selectors';

/** What every group of actions is built from. */
export function createStoreContext(
  store: AppStateStore,
  services: AppServices,
  selectFormatter: FormatterSelector,
) {
  const runInStorageQueue = pLimit(1);
  const storage = createAtomicStorage(services.storage);

  /** The state with the exact time, where `state.nowMs` can be up to a minute old. */
  const getCurrentState = (): AppState => ({
    ...store.getState(),
    nowMs: services.clock.getNowMs(),
  });

  /** Like `commit`, for changes that bring their own `updatedAt` values and tombstones. */
  const commitStamped = (
    computeChanges: (state: AppState) => StampedChanges,
    onProgress?: WriteProgressListener,
  ) =>
    runInStorageQueue(() => {
      const state = getCurrentState();
      const target = { store, storage, nowMs: state.nowMs };
      return commitChanges(target, computeChanges(state), onProgress);
    });

  /** Computes changes from the latest state once all earlier writes have finished, and saves them. */
  async function commit(computeChanges: (state: AppState) => RecordChanges): Promise<void> {
    await commitStamped((state) => stampChanges(state, computeChanges(state), state.nowMs));
    const { lastMerge, ...records } = store.getState();
    if (lastMerge && !canUndoMerge(records, lastMerge)) store.setState({ lastMerge: null });
  }

  /** Records a failure of background work, which has no screen to show it on. */
  function reportError(error: unknown): void {
    console.warn(error);
    services.telemetry.captureError(error);
  }

  return {
    store,
    services,
    storage,
    getCurrentState,
    getFormatter: () => selectFormatter(store.getState()),
    runInStorageQueue,
    commit,
    commitStamped,
    reportError,
    /** Counts each start of Delete all data. A task that sees it change must drop its records. */
    deletions: { count: 0 },
  };
}

export type StoreContext = ReturnType<typeof createStoreContext>;
