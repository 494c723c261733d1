import { MINUTE_MS } from '../../constants/time';
import { listPendingIds, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

test('analytics stay off, also after a restart', async () => {
  const store = await startStoreWithRecords({ settings: { analyticsEnabled: false } });

  await store.actions.deleteAllData();

  expect((await store.restart()).getState().settings.analyticsEnabled).toBe(false);
});

describe('when notifications cannot be cancelled', () => {
  async function deleteWithFailingCancel() {
    const store = await startStoreWithRecords();
    store.services.notifications.failCalls('cancelAll');
    store.services.notifications.failCalls('cancel');
    const isComplete = await store.actions.deleteAllData();
    await store.waitUntilIdle();
    return { ...store, isComplete };
  }

  test('the deletion is reported as incomplete', async () => {
    expect((await deleteWithFailingCancel()).isComplete).toBe(false);
  });

  test('they are cancelled within a minute of the failure ending', async () => {
    const store = await deleteWithFailingCancel();
    store.services.notifications.clearFailures();

    await store.advanceTime(MINUTE_MS);

    expect(listPendingIds(store)).toEqual([]);
  });
});
