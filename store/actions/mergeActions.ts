import isEqual from 'lodash/isEqual';

import { undoMerge } from '../../domain/backup/merge/undoMerge';
import {
  type Collections,
  mapCollections,
  type StoredRecords,
} from '../../domain/records/collections';
import { type FractionListener, yieldToUi } from '../../domain/records/mapInChunks';
import { ActionError } from '../actionError';
import type { AppState, LastMerge } from '../appState';
import { isBlocking } from '../persistence/storageProblems';
import type { StoreContext } from '../storeContext';

const getStoredRecords = (state: StoredRecords): StoredRecords => ({
  ...mapCollections((name) => (state as Collections)[name]),
  settings: state.settings,
});

/** What a restore and an import share: one save of all records or none, which can be undone. */
export function createMergeActions(
  { store, commitStamped }: StoreContext,
  saveSnapshot: () => Promise<void>,
) {
  async function commitRecords(
    computeRecords: (state: AppState) => StoredRecords,
    onProgress?: FractionListener,
  ): Promise<void> {
    await commitStamped(
      (state) => {
        // A blocked key may hold the file's records already, and they would be added a second time.
        if (state.storageProblems.some(isBlocking)) throw new ActionError('storageBlocked');
        return computeRecords(state);
      },
      (fraction) => {
        onProgress?.(fraction);
        return yieldToUi();
      },
    );
    store.setState(({ storageProblems, settings }) => ({
      storageProblems: storageProblems.map((problem) => ({
        ...problem,
        isAcknowledged: settings.acknowledgedRecoveryKeys.includes(problem.storageKey),
      })),
    }));
  }

  /** Saves the records as `computeRecords` dates them, typically the result of `mergeRecords`. */
  async function applyMerge(
    source: LastMerge['source'],
    computeRecords: (state: AppState) => StoredRecords,
    onProgress?: FractionListener,
  ): Promise<void> {
    await yieldToUi();
    await saveSnapshot();
    let lastMerge: LastMerge | null = null;
    await commitRecords((state) => {
      const [before, after] = [getStoredRecords(state), computeRecords(state)];
      // A merge without effect leaves the previous one to be undone.
      lastMerge = isEqual(before, after) ? state.lastMerge : { source, before, after };
      return after;
    }, onProgress);
    store.setState({ lastMerge });
  }

  async function undoLastMerge(): Promise<void> {
    const { lastMerge } = store.getState();
    if (!lastMerge) return;
    await commitRecords((state) => undoMerge(state, lastMerge));
    store.setState({ lastMerge: null });
  }

  return { applyMerge, undoLastMerge };
}
