import omit from 'lodash/omit';
import range from 'lodash/range';

import { mapCollections } from '../../domain/records/collections';
import { seedEveryKey, WRITING_ACTIONS } from '../helpers/faultCases';
import { startStore } from '../helpers/startStore';

/** Snoozing requires the notification permission. */
const startSeededStore = () => startStore({ permission: 'granted', seed: seedEveryKey });

/** Omits `notificationIds`, which the sync writes on its own after an action. */
function getRecords(store) {
  const state = store.getState();
  const schedules = state.schedules.map((schedule) => omit(schedule, 'notificationIds'));
  return { ...mapCollections((name) => state[name]), schedules, settings: state.settings };
}

/** The records before and after `runAction` when nothing fails, and the indexes of its writes. */
async function runWithoutFailures(runAction) {
  const store = await startSeededStore();
  const initialRecords = getRecords(store);
  const { writeLog } = store.services.storage;
  writeLog.length = 0;
  await runAction(store.actions);
  store.stop();
  expect(writeLog.length).toBeGreaterThan(0);
  return { initialRecords, finalRecords: getRecords(store), writeIndexes: range(writeLog.length) };
}

async function restartWithoutFailures(store) {
  await store.waitUntilIdle();
  store.services.storage.clearFailures();
  return store.restart();
}

describe.each(WRITING_ACTIONS)('%s', (_name, runAction) => {
  test('keeps its confirmed records when the app is killed right afterwards', async () => {
    const store = await startSeededStore();
    await runAction(store.actions);
    store.services.storage.killAfterWrites(0);
    const confirmedRecords = getRecords(store);

    expect(getRecords(await restartWithoutFailures(store))).toEqual(confirmedRecords);
  });

  test.each([
    ['fails', (storage, writeIndex) => storage.failNthWrite(writeIndex + 1)],
    ['is the first after a kill', (storage, writeIndex) => storage.killAfterWrites(writeIndex)],
  ])('is stored whole or rejects without a change when any write %s', async (_fault, addFault) => {
    const { initialRecords, finalRecords, writeIndexes } = await runWithoutFailures(runAction);
    for (const writeIndex of writeIndexes) {
      const store = await startSeededStore();
      addFault(store.services.storage, writeIndex);

      const expectedRecords = await runAction(store.actions).then(
        () => finalRecords,
        (error) => error.code === 'writeFailed' && initialRecords,
      );

      expect(getRecords(store)).toEqual(expectedRecords);
      store.stop();
      store.services.storage.clearFailures();
      const restartedStore = await store.restart();
      expect(getRecords(restartedStore)).toEqual(expectedRecords);
      expect(restartedStore.getState().storageProblems).toEqual([]);
    }
  });
});

describe('deleteAllData', () => {
  async function killAtLastRemoval() {
    const store = await startSeededStore();
    await store.actions.updateSettings({ appLockEnabled: true });
    const { storage } = store.services;
    storage.killAfterWrites(storage.values.size - 2);
    await expect(store.actions.deleteAllData()).rejects.toMatchObject({ code: 'writeFailed' });
    return restartWithoutFailures(store);
  }

  test('leaves the remaining records locked when it is killed', async () => {
    const store = await killAtLastRemoval();

    expect(store.getState().isLocked).toBe(true);
  });

  test('finishes when it is repeated after a kill', async () => {
    const store = await killAtLastRemoval();

    await store.actions.deleteAllData();

    expect([...store.services.storage.values.keys()]).toEqual([]);
  });
});
