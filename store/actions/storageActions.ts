import partition from 'lodash/partition';

import type { StorageProblem } from '../../types/storageProblem';
import { ActionError } from '../actionError';
import { createEmptyRecords } from '../initialState';
import { loadRecords } from '../persistence/loadRecords';
import { getCollectionKey, isAppKey } from '../persistence/storageKeys';
import { isBlocking, listBlockedKeys } from '../persistence/storageProblems';
import type { StoreContext } from '../storeContext';

export function createStorageActions(context: StoreContext) {
  const { store, services, runInStorageQueue } = context;
  const { storage } = services;

  const runRemoval = (removeKeys: () => Promise<void>) =>
    runInStorageQueue(removeKeys).catch((error: unknown) => {
      throw new ActionError('writeFailed', error);
    });

  /** The first load, and "Try again" after a failed read. */
  const reloadRecords = () =>
    runInStorageQueue(async () => {
      const { loadStatus, storageProblems } = store.getState();
      const isFirstLoad = loadStatus !== 'ready';
      try {
        const records = await loadRecords(services, listBlockedKeys(storageProblems));
        const isLocked = isFirstLoad ? records.settings.appLockEnabled : store.getState().isLocked;
        store.setState({ ...records, isLocked, loadStatus: 'ready' });
      } catch (error) {
        context.reportError(error);
        if (isFirstLoad) store.setState({ loadStatus: 'failed' });
      }
    });

  /** A problem with a recovery copy stays answered; a blocked key is reported again next launch. */
  async function acknowledgeStorageProblems(): Promise<void> {
    store.setState(({ storageProblems }) => ({
      storageProblems: storageProblems.map((problem) => ({ ...problem, isAcknowledged: true })),
    }));
    await context
      .commit(({ settings, storageProblems }) => {
        const acknowledgedRecoveryKeys = storageProblems
          .filter((problem) => !isBlocking(problem))
          .map(({ storageKey }) => storageKey);
        return acknowledgedRecoveryKeys.length
          ? { settings: { ...settings, acknowledgedRecoveryKeys } }
          : {};
      })
      .catch(context.reportError);
  }

  /** Gives up an unreadable key, so that it can be written again. Newer data is never given up. */
  const discardUnreadableKey = ({ kind, storageKey }: StorageProblem) =>
    runRemoval(async () => {
      if (kind !== 'unreadable') return;
      await storage.removeKeys([storageKey]);
      store.setState(({ storageProblems }) => ({
        storageProblems: storageProblems.filter((problem) => problem.storageKey !== storageKey),
      }));
    });

  /** Settings go last, so that the app lock protects whatever an interruption leaves behind. */
  async function deleteStoredRecords(): Promise<void> {
    try {
      await runRemoval(async () => {
        const keys = (await storage.listKeys()).filter(isAppKey);
        const [settingsKeys, recordKeys] = partition(
          keys,
          (key) => key === getCollectionKey('settings'),
        );
        if (recordKeys.length) await storage.removeKeys(recordKeys);
        if (settingsKeys.length) await storage.removeKeys(settingsKeys);
        store.setState({ ...createEmptyRecords(), notificationResponse: null });
      });
    } catch (error) {
      await reloadRecords();
      throw error;
    }
  }

  return { reloadRecords, acknowledgeStorageProblems, discardUnreadableKey, deleteStoredRecords };
}
