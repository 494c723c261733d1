import { buildLog, buildVial } from '../dev/sampleData/recordBuilders';
import {
  listDeliveredIds,
  listPendingIds,
  startStoreWithRecords,
} from '../tests/helpers/startStoreWithRecords';
import { listLogs } from '../domain/logs/logGroup';
import { getPageKey } from './persistence/storageKeys';

describe('Delete all data', () => {
  const records = { logs: [buildLog()], vials: [buildVial()] };

  async function deleteAllData(store) {
    await store.actions.deleteAllData();
    await store.waitUntilIdle();
    return store;
  }

  test('returns to a fresh install', async () => {
    const store = await deleteAllData(await startStoreWithRecords(records));

    expect(store.getState()).toMatchObject({
      compounds: [],
      schedules: [],
      vials: [],
      logIndex: { all: [] },
      settings: { disclaimerAccepted: false },
    });
  });

  test('leaves no key, not even a recovery copy', async () => {
    const seed = ({ storage }) => storage.values.set(getPageKey('vials'), '{corrupt');

    const store = await deleteAllData(await startStoreWithRecords(records, { seed }));

    expect([...store.services.storage.values.keys()]).toEqual([]);
  });

  test('leaves no pending or delivered notification', async () => {
    const store = await startStoreWithRecords(records);
    await store.setTime('2027-01-14T08:05:00+01:00');
    await store.actions.sendTestReminder();

    await deleteAllData(store);

    expect([...listPendingIds(store), ...listDeliveredIds(store)]).toEqual([]);
  });

  test('removes exported files', async () => {
    const store = await startStoreWithRecords(records);
    await store.services.files.writeFile({ baseName: 'log', type: 'csv', text: '' });

    await deleteAllData(store);

    expect(store.services.files.getCachedFiles()).toEqual([]);
  });

  test('reads the subscription from the store again', async () => {
    const seed = ({ billing }) => billing.grantSubscription('yearly');

    const store = await deleteAllData(await startStoreWithRecords(records, { seed }));

    expect(store.getState().settings).toMatchObject({ isPro: true, disclaimerAccepted: false });
  });

  test('that cannot remove a key fails and keeps the records', async () => {
    const { actions, services, getState } = await startStoreWithRecords(records);
    services.storage.failNextWrite();

    await expect(actions.deleteAllData()).rejects.toMatchObject({ code: 'writeFailed' });
    expect(listLogs(getState().logIndex.all)).toHaveLength(1);
  });
});
