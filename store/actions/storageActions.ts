import partition from 'lodash/partition';

import { ActionError } from '../actionError';
import { createEmptyRecords } from '../initialState';
import { loadRecords } from '../persistence/loadRecords';
import type { Page } from '../persistence/pages';
import { getPageKey, isAppKey } from '../persistence/storageKeys';
import { isBlocking, listBlockedKeys, type StorageProblem } from '../persistence/storageProblems';
import { isValidPage } from '../persistence/validatePages';
import type { StoreContext } from '../storeContext';

export function createStorageActions(context: StoreContext) {
  const { store, services, storage, runInStorageQueue, reportError } = context;
  let deferredValidation: Promise<void> = Promise.resolve();

  const runRemoval = (removeKeys: () => Promise<void>) =>
    runInStorageQueue(removeKeys).catch((error: unknown) => {
      throw new ActionError('writeFailed', error);
    });

  /** Runs between renders. An invalid record causes a load that validates and repairs every page. */
  async function validateOldPages(pages: Page[]): Promise<void> {
    for (const page of pages) {
      await services.lifecycle.waitUntilIdle();
      if (!isValidPage(page)) return reloadRecords();
    }
  }

  async function loadIntoState(): Promise<void> {
    const { loadStatus, storageProblems } = store.getState();
    const isFirstLoad = loadStatus !== 'ready';
    try {
      const { records, unvalidatedPages } = await loadRecords(context, {
        blockedKeys: listBlockedKeys(storageProblems),
        defersOldPages: isFirstLoad,
      });
      const isLocked = isFirstLoad ? records.settings.appLockEnabled : store.getState().isLocked;
      store.setState({ ...records, isLocked, loadStatus: 'ready' });
      if (unvalidatedPages.length > 0) deferredValidation = validateOldPages(unvalidatedPages);
    } catch (error) {
      reportError(error);
      if (isFirstLoad) store.setState({ loadStatus: 'failed' });
    }
  }

  /** Stores a pending migration, and finishes a write that the last launch left open. */
  async function finishPendingWrites(): Promise<void> {
    await runInStorageQueue(() => storage.finishTransaction());
    await context.commit(() => ({}));
  }

  /** The first load, and "Try again" after a failed read. */
  async function reloadRecords(): Promise<void> {
    await runInStorageQueue(loadIntoState);
    if (store.getState().loadStatus === 'ready') await finishPendingWrites().catch(reportError);
  }

  /**
   * Hides the notice. The acknowledgement is stored only for problems with a recovery copy, so a
   * blocked key is reported again at the next launch.
   */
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
      .catch(reportError);
  }

  /** Removes an `unreadable` key, so that it can be written again. Ignores a `newerVersion` key. */
  const discardUnreadableKey = ({ kind, storageKey }: StorageProblem) =>
    runRemoval(async () => {
      if (kind !== 'unreadable') return;
      await storage.removeKeys([storageKey]);
      store.setState(({ storageProblems }) => ({
        storageProblems: storageProblems.filter((problem) => problem.storageKey !== storageKey),
      }));
    });

  /** Removes the settings key last, so that `appLockEnabled` still covers records after a kill. */
  async function deleteStoredRecords(): Promise<void> {
    context.deletions.count++;
    try {
      await runRemoval(async () => {
        const keys = (await storage.listKeys()).filter(isAppKey);
        const [settingsKeys, recordKeys] = partition(keys, (key) => key === getPageKey('settings'));
        await storage.removeKeys(recordKeys);
        await storage.removeKeys(settingsKeys);
        await storage.finishTransaction();
        store.setState({ ...createEmptyRecords(), notificationResponse: null });
      });
    } catch (error) {
      await reloadRecords();
      throw error;
    }
  }

  return {
    reloadRecords,
    /** Resolves once every loaded record has been validated. */
    waitForValidation: () => deferredValidation,
    acknowledgeStorageProblems,
    discardUnreadableKey,
    deleteStoredRecords,
  };
}
