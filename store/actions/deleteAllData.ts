import type { StoreContext } from '../storeContext';

type DeletionSteps = {
  deleteStoredRecords(): Promise<void>;
  /** Each removes a copy of the records from outside the storage, and is safe to repeat. */
  cleanupSteps: (() => Promise<unknown>)[];
  refreshBillingStatus(): Promise<void>;
};

/**
 * The action rejects if records remain, and resolves to false if a cleanup step failed. A reminder
 * sync then cancels the remaining notifications, and the next launch deletes the remaining files.
 */
export function createDeleteAllData(
  { store, commit, reportError }: StoreContext,
  { deleteStoredRecords, cleanupSteps, refreshBillingStatus }: DeletionSteps,
) {
  const restoreAnalyticsOptOut = () =>
    commit(({ settings }) => ({ settings: { ...settings, analyticsEnabled: false } }));

  return async function deleteAllData(): Promise<boolean> {
    const { analyticsEnabled } = store.getState().settings;
    await deleteStoredRecords();
    if (!analyticsEnabled) await restoreAnalyticsOptOut().catch(reportError);

    const results = await Promise.allSettled(cleanupSteps.map((runStep) => runStep()));
    const failures = results.filter((result) => result.status === 'rejected');
    failures.forEach(({ reason }) => reportError(reason));
    void refreshBillingStatus();
    return failures.length === 0;
  };
}
