import range from 'lodash/range';

import { isPlaceholderCompound } from '../../domain/compounds/placeholderCompounds';
import { seedEveryKey, WRITING_ACTIONS } from '../helpers/faultCases';
import { startStore } from '../helpers/startStore';
import { listLogs } from '../../domain/logs/logGroup';

function getRecords(store) {
  const { compounds, schedules, sites, vials, skippedSlots, snoozedSlots, logIndex, settings } =
    store.getState();
  const logs = listLogs(logIndex.all);
  return { compounds, schedules, sites, vials, skippedSlots, snoozedSlots, logs, settings };
}

/** The indexes of the writes that `runAction` makes when nothing fails. */
async function listWriteIndexes(runAction) {
  const store = await startStore({ seed: seedEveryKey });
  const { writeLog } = store.services.storage;
  writeLog.length = 0;
  await runAction(store.actions);
  store.stop();
  expect(writeLog.length).toBeGreaterThan(0);
  return range(writeLog.length);
}

async function restartWithoutFailures(store) {
  await store.waitUntilIdle();
  store.services.storage.clearFailures();
  return store.restart();
}

describe.each(WRITING_ACTIONS)('%s', (_name, runAction) => {
  test('keeps its confirmed records when the app is killed right afterwards', async () => {
    const store = await startStore({ seed: seedEveryKey });
    await runAction(store.actions);
    store.services.storage.killAfterWrites(0);
    const confirmedRecords = getRecords(store);

    expect(getRecords(await restartWithoutFailures(store))).toEqual(confirmedRecords);
  });

  test('changes neither memory nor storage when any one write fails', async () => {
    for (const writeIndex of await listWriteIndexes(runAction)) {
      const store = await startStore({ seed: seedEveryKey });
      const initialRecords = getRecords(store);
      store.services.storage.failNthWrite(writeIndex + 1);

      await expect(runAction(store.actions)).rejects.toMatchObject({ code: 'writeFailed' });

      expect(getRecords(store)).toEqual(initialRecords);
      expect(getRecords(await restartWithoutFailures(store))).toEqual(initialRecords);
    }
  });

  test('leaves valid records without dangling references when killed at any write', async () => {
    for (const writeIndex of await listWriteIndexes(runAction)) {
      const store = await startStore({ seed: seedEveryKey });
      const { logs } = getRecords(store);
      store.services.storage.killAfterWrites(writeIndex);
      await expect(runAction(store.actions)).rejects.toMatchObject({ code: 'writeFailed' });

      const restartedStore = await restartWithoutFailures(store);

      expect(restartedStore.getState().storageProblems).toEqual([]);
      expect(getRecords(restartedStore).compounds.filter(isPlaceholderCompound)).toEqual([]);
      expect(getRecords(restartedStore).logs).toEqual(logs);
    }
  });
});

describe('deleteAllData', () => {
  async function killAtLastRemoval() {
    const store = await startStore({ seed: seedEveryKey });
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
