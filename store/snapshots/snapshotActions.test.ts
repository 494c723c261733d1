import { buildHormone, buildLog, buildMeasurement } from '../../dev/sampleData/recordBuilders';
import { parseSnapshot } from '../../domain/backup/snapshot';
import { getTodayPlan } from '../../domain/history/today';
import { BACKUP } from '../../tests/helpers/backupFixture';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { getPageKey } from '../persistence/storageKeys';
import { selectSlotContext } from '../selectors';
import { SNAPSHOT_DELAY_MS } from './subscribeToSnapshotChanges';

const KEY = '00112233445566778899aabbccddeeff';
const LOGS = [buildLog({ id: 'first' }), buildLog({ id: 'second' })];

const waitForSnapshot = (store) => store.runTimers(SNAPSHOT_DELAY_MS + 100);
const listTexts = ({ services }) => [...services.snapshotFiles.textsByName.values()];
const listLogIds = ({ logs }) => logs.map(({ id }) => id);
const getOffer = (store) => store.getState().snapshotOffer;

async function readOnlySnapshot(store) {
  expect(listTexts(store)).toHaveLength(1);
  return parseSnapshot(listTexts(store)[0], 'Europe/Berlin');
}

async function startWithSnapshot(records = {}) {
  const store = await startStoreWithRecords({ logs: LOGS, ...records });
  await waitForSnapshot(store);
  return store;
}

async function restartAfter(store, changeStorage) {
  changeStorage(store.services.storage);
  const restarted = await store.restart();
  await waitForSnapshot(restarted);
  return restarted;
}

const wipeStorage = (storage) => storage.values.clear();
const corruptLogs = (storage) => storage.values.set(getPageKey('logs'), '{"version');

describe('writing', () => {
  test('a launch and a save touch no snapshot until the delay has passed', async () => {
    const store = await startStoreWithRecords();
    await store.actions.saveLogs([{ input: buildLog() }]);
    expect(listTexts(store)).toEqual([]);
    await waitForSnapshot(store);
    expect(listLogIds((await readOnlySnapshot(store)).backup)).toEqual(['log-1']);
  });

  test('leaving the app writes a pending snapshot at once', async () => {
    const store = await startWithSnapshot();
    await store.actions.deleteLog('first');
    await store.moveToBackground();
    expect(listLogIds((await readOnlySnapshot(store)).backup)).toEqual(['second']);
  });

  test('turning the lock on writes a snapshot at once', async () => {
    const store = await startWithSnapshot();
    await store.actions.setAppLockEnabled(true, '');
    await store.waitUntilIdle();
    expect((await readOnlySnapshot(store)).deviceSettings.appLockEnabled).toBe(true);
  });

  test('a launch without changes neither reads nor writes a snapshot', async () => {
    const store = await startWithSnapshot();
    const readText = jest.spyOn(store.services.snapshotFiles, 'readText');
    const createFile = jest.spyOn(store.services.snapshotFiles, 'createFile');
    await restartAfter(store, () => {});
    expect(readText).not.toHaveBeenCalled();
    expect(createFile).not.toHaveBeenCalled();
  });

  test('a launch writes the edit that a killed app had not written', async () => {
    const store = await startWithSnapshot();
    store.services.clock.advanceTime(1000);
    await store.actions.saveLogs([{ input: { ...LOGS[0], note: 'Edited' } }]);
    const restarted = await restartAfter(store, () => {});
    expect((await readOnlySnapshot(restarted)).backup.logs[0].note).toBe('Edited');
  });

  test('a long history is written in parts of a few hundred logs', async () => {
    const logs = Array.from({ length: 2000 }, (_, index) => buildLog({ id: `log-${index}` }));
    const store = await startStoreWithRecords({ logs });
    const appendText = jest.spyOn(store.services.snapshotFiles, 'appendText');
    await waitForSnapshot(store);
    expect(Math.max(...appendText.mock.calls.map(([, text]) => text.length))).toBeLessThan(250_000);
    expect((await readOnlySnapshot(store)).backup.logs).toEqual(logs);
  });

  test.each(['createFile', 'appendText', 'renameFile'])(
    'the previous snapshot survives a failure of %s',
    async (method) => {
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      const store = await startWithSnapshot();
      store.services.snapshotFiles.failCalls(method);
      await store.actions.deleteLog('first');
      await waitForSnapshot(store);
      store.services.snapshotFiles.failCalls();
      const restarted = await restartAfter(store, wipeStorage);
      expect(listLogIds(getOffer(restarted).snapshot.backup)).toEqual(['first', 'second']);
    },
  );

  test('a restore first writes a snapshot of the records before it', async () => {
    const store = await startStoreWithRecords({ logs: LOGS });
    await store.actions.restoreBackup(BACKUP);
    expect(listLogIds((await readOnlySnapshot(store)).backup)).toEqual(['first', 'second']);
  });
});

describe('with wiped storage', () => {
  describe('restoring the snapshot', () => {
    const settings = { analyticsEnabled: false, backupKey: KEY, isBackupEncrypted: true };

    async function restoreAfterWipe() {
      const store = await restartAfter(await startWithSnapshot({ settings }), wipeStorage);
      await store.actions.restoreSnapshot(getOffer(store).snapshot);
      await store.waitUntilIdle();
      return store;
    }

    test('ends the offer', async () => {
      expect(getOffer(await restoreAfterWipe())).toEqual({ status: 'none' });
    });

    test('sets the reminders again', async () => {
      const store = await restoreAfterWipe();
      expect(store.services.notifications.getPendingRequests()).not.toEqual([]);
    });

    test('stores the records and the settings', async () => {
      const restarted = await (await restoreAfterWipe()).restart();
      expect(restarted.getState().logs).toEqual(LOGS);
      expect(restarted.getState().settings).toMatchObject({
        ...settings,
        disclaimerAccepted: true,
      });
    });
  });

  test('the app locks if the snapshot had the lock on', async () => {
    const settings = { appLockEnabled: true };
    const store = await restartAfter(await startWithSnapshot({ settings }), wipeStorage);
    expect(store.getState()).toMatchObject({ isLocked: true, settings });
  });

  test('the offer outlasts launches at which the store wrote the settings', async () => {
    const store = await startWithSnapshot();
    store.services.billing.grantSubscription('yearly');
    const restarted = await restartAfter(await restartAfter(store, wipeStorage), () => {});
    expect(listLogIds(getOffer(restarted).snapshot.backup)).toEqual(['first', 'second']);
  });

  describe('an unreadable snapshot', () => {
    async function restartWithUnreadableSnapshot() {
      const store = await startWithSnapshot();
      store.services.snapshotFiles.failCalls('readText');
      return restartAfter(store, wipeStorage);
    }

    test('locks the app', async () => {
      const store = await restartWithUnreadableSnapshot();
      expect(store.getState()).toMatchObject({
        isLocked: true,
        snapshotOffer: { status: 'unreadable' },
      });
    });

    test('is offered once a further attempt can read it', async () => {
      const store = await restartWithUnreadableSnapshot();
      store.services.snapshotFiles.failCalls();
      await store.actions.checkSnapshots();
      expect(getOffer(store).status).toBe('available');
    });
  });
});

describe('with damaged storage', () => {
  test('the snapshot stays on offer after the notice is dismissed and more is logged', async () => {
    const store = await restartAfter(await startWithSnapshot(), corruptLogs);
    await store.actions.acknowledgeStorageProblems();
    for (const id of ['third', 'fourth', 'fifth'])
      await store.actions.saveLogs([{ input: buildLog({ id }) }]);
    await waitForSnapshot(store);
    const restarted = await restartAfter(store, () => {});
    expect(listLogIds(getOffer(restarted).snapshot.backup)).toEqual(['first', 'second']);
  });

  test('a key that vanished without an error is noticed', async () => {
    const store = await restartAfter(await startWithSnapshot(), (storage) =>
      storage.values.delete(getPageKey('logs')),
    );
    expect(getOffer(store).status).toBe('available');
  });

  test('vanished compounds are noticed, although placeholders replace them', async () => {
    const store = await restartAfter(await startWithSnapshot(), (storage) =>
      storage.values.delete(getPageKey('compounds')),
    );
    expect(getOffer(store).status).toBe('available');
  });

  describe('a slot whose entry only the snapshot has', () => {
    async function loseTodaysLog() {
      const log = buildLog({ scheduleId: 'schedule-1', slotKey: '2027-01-14#0' });
      const store = await startWithSnapshot({ logs: [log] });
      store.services.clock.setTime('2027-01-14T15:00:00+01:00');
      return restartAfter(store, corruptLogs);
    }

    const findQuestion = ({ getState }) =>
      getTodayPlan(getState(), selectSlotContext(getState())).dueItems[0].question;

    test('is asked about', async () => {
      expect(findQuestion(await loseTodaysLog())).toMatchObject({ slot: { key: '2027-01-14#0' } });
    });

    test('is not overdue after the notice is dismissed', async () => {
      const store = await loseTodaysLog();
      await store.actions.acknowledgeStorageProblems();
      expect(findQuestion(store)).toMatchObject({ slot: { status: 'due' } });
    });
  });

  test('repeated launches with unresolved damage keep two files', async () => {
    let store = await restartAfter(await startWithSnapshot(), corruptLogs);
    for (let count = 0; count < 3; count++) store = await restartAfter(store, () => {});
    expect(listTexts(store)).toHaveLength(2);
  });

  async function restoreAfterNewLog() {
    const store = await restartAfter(await startWithSnapshot(), corruptLogs);
    await store.actions.saveLogs([{ input: buildLog({ id: 'third' }) }]);
    await store.actions.restoreBackup(getOffer(store).snapshot.backup);
    await store.waitUntilIdle();
    return store;
  }

  test('restoring keeps the entries made since', async () => {
    const store = await restoreAfterNewLog();
    expect(listLogIds(store.getState()).sort()).toEqual(['first', 'second', 'third']);
  });

  test('restoring ends the offer', async () => {
    expect(getOffer(await restoreAfterNewLog())).toEqual({ status: 'none' });
  });

  test('the offer ends when a failed read succeeds', async () => {
    const store = await restartAfter(await startWithSnapshot(), (storage) =>
      storage.failReads(getPageKey('logs')),
    );
    store.services.storage.clearFailures();
    await store.actions.reloadRecords();
    expect(getOffer(store)).toEqual({ status: 'none' });
  });

  test('lost settings get their backup key back', async () => {
    const settings = { backupKey: KEY, isBackupEncrypted: true };
    const store = await restartAfter(await startWithSnapshot({ settings }), (storage) =>
      storage.values.set(getPageKey('settings'), '{'),
    );
    expect(store.getState().settings).toMatchObject(settings);
  });

  test('a lost preference is a reason to offer the snapshot', async () => {
    const store = await startWithSnapshot();
    await store.actions.updateSettings({ timeFormat: '12h' });
    await waitForSnapshot(store);
    const restarted = await restartAfter(store, (storage) =>
      storage.values.set(getPageKey('settings'), '{'),
    );
    expect(getOffer(restarted).status).toBe('available');
  });

  test('undoing the restore renews the offer', async () => {
    const store = await restartAfter(await startWithSnapshot(), corruptLogs);
    await store.actions.restoreBackup(getOffer(store).snapshot.backup);
    await waitForSnapshot(store);
    await store.actions.undoLastMerge();
    await store.waitUntilIdle();
    expect(getOffer(store).status).toBe('available');
  });

  test('restoring the snapshot does not count as a backup', async () => {
    const store = await restartAfter(await startWithSnapshot(), corruptLogs);
    await store.actions.restoreBackup(getOffer(store).snapshot.backup);
    expect(store.getState().settings.lastBackupAt).toBeNull();
  });

  test('a discarded snapshot is not offered again', async () => {
    const store = await restartAfter(await startWithSnapshot(), corruptLogs);
    await store.actions.discardOfferedSnapshot();
    expect(getOffer(await restartAfter(store, () => {}))).toEqual({ status: 'none' });
  });
});

describe('deleting', () => {
  test('Delete all data leaves no snapshot, even with one pending', async () => {
    const store = await restartAfter(await startWithSnapshot(), corruptLogs);
    await store.actions.saveLogs([{ input: buildLog() }]);
    await store.actions.deleteAllData();
    await waitForSnapshot(store);
    expect(listTexts(store)).toEqual([]);
    expect(getOffer(store)).toEqual({ status: 'none' });
  });

  test('Delete all data fails if a snapshot remains', async () => {
    const store = await startWithSnapshot();
    store.services.snapshotFiles.failCalls('deleteFile');
    await expect(store.actions.deleteAllData()).rejects.toMatchObject({ code: 'writeFailed' });
  });

  test('measurements keep their snapshot when the only routine is deleted', async () => {
    const store = await startWithSnapshot({ logs: [], measurements: [buildMeasurement()] });
    await store.actions.deleteCompound(buildHormone().id);
    await waitForSnapshot(store);
    expect((await readOnlySnapshot(store)).backup.measurements).toHaveLength(1);
  });

  test('deleting the only routine removes its snapshot', async () => {
    const store = await startWithSnapshot({ logs: [] });
    await store.actions.deleteCompound(buildHormone().id);
    await waitForSnapshot(store);
    expect(listTexts(store)).toEqual([]);
  });
});
