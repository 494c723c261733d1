import fc from 'fast-check';
import omit from 'lodash/omit';
import times from 'lodash/times';
import { parse } from 'papaparse';

import { buildLog, buildPeptide, buildPeptideLog } from '../../dev/sampleData/recordBuilders';
import { seedStorage } from '../../dev/sampleData/seedStorage';
import storageDump from '../../tests/fixtures/storage-v1.json';
import { parseValidBackup, STORED_VALUES } from '../../tests/helpers/backupFixture';
import { startStore } from '../../tests/helpers/startStore';
import { RECORD_SCHEMAS } from '../persistence/storedValue';
import { listLogs } from '../../domain/logGroup';

type Store = Awaited<ReturnType<typeof startStore>>;

const BACKUP = parseValidBackup();
const LONG_BACKUP = {
  ...BACKUP,
  logs: [
    ...BACKUP.logs,
    ...times(600, (index) => buildLog({ id: `extra-${index}`, compoundId: 'testosterone' })),
  ],
};

const startFixtureStore = () => startStore({ storedValues: STORED_VALUES, permission: 'granted' });

const getLastFileText = ({ services }: Store) => services.files.sharedFiles.at(-1)!.text;

const removeFormulaGuard = (cell: string) => cell.replace(/^'/, '');

function getRecords({ getState }: Store) {
  const { compounds, schedules, sites, vials, skippedSlots, snoozedSlots, logIndex } = getState();
  return {
    compounds,
    schedules,
    sites,
    vials,
    skippedSlots,
    snoozedSlots,
    logs: listLogs(logIndex.all),
  };
}

async function shareBackup(store: Store) {
  await store.actions.shareBackup();
  return parseValidBackup(getLastFileText(store));
}

async function restoreBackup(store: Store, backup = BACKUP) {
  await store.actions.restoreBackup(backup);
  await store.waitUntilIdle();
}

async function deleteAllDataAndAcceptDisclaimer({ actions }: Store) {
  await actions.deleteAllData();
  await actions.updateSettings({ disclaimerAccepted: true });
}

describe('the version 1 storage fixture', () => {
  test('opens without a problem', async () => {
    expect((await startFixtureStore()).getState().storageProblems).toEqual([]);
  });

  test('opens with every record', async () => {
    expect(getRecords(await startFixtureStore())).toEqual({
      compounds: storageDump['pinwheel:compounds'].records,
      schedules: storageDump['pinwheel:schedules'].records,
      sites: storageDump['pinwheel:sites'].records,
      vials: storageDump['pinwheel:vials'].records,
      skippedSlots: storageDump['pinwheel:skippedSlots'].records,
      snoozedSlots: storageDump['pinwheel:snoozedSlots'].records,
      logs: storageDump['pinwheel:logs:0'].records,
    });
  });
});

describe('shareBackup', () => {
  test.each(Object.entries(omit(RECORD_SCHEMAS, 'settings')))(
    'holds every stored field of %s except notification ids',
    async (collection, schema) => {
      const backup = await shareBackup(await startFixtureStore());
      const fields = Object.keys(omit(schema.entries, 'notificationIds'));
      const [record] = backup[collection as 'logs'];
      expect(Object.keys(record!).sort()).toEqual(fields.sort());
    },
  );

  test('leaves out exactly the settings that belong to this phone', async () => {
    const store = await startFixtureStore();
    await store.actions.shareBackup();
    const { preferences } = JSON.parse(getLastFileText(store));
    expect(Object.keys(omit(store.getState().settings, Object.keys(preferences))).sort()).toEqual([
      'acknowledgedRecoveryKeys',
      'analyticsEnabled',
      'appLockEnabled',
      'disclaimerAccepted',
      'hasTimeZoneNotice',
      'isPro',
      'lastBackupAt',
      'lastReminderReschedule',
      'proEndedAt',
      'proExpiresAt',
      'reminderTimeZone',
    ]);
  });

  test('writes no notification ids', async () => {
    const store = await startFixtureStore();
    await store.actions.shareBackup();
    expect(getLastFileText(store)).not.toContain('notificationIds');
  });

  test('records no backup time when sharing fails', async () => {
    const store = await startStore({ scenario: 'hormone' });
    store.services.files.setFailing(true);
    await expect(store.actions.shareBackup()).rejects.toMatchObject({ code: 'shareFailed' });
    expect(store.getState().settings.lastBackupAt).toBeNull();
  });

  test('reports progress for each chunk of logs', async () => {
    const logs = times(2000, (index) => buildLog({ id: `log-${index}` }));
    const store = await startStore({ seed: ({ storage }) => seedStorage(storage, { logs }) });
    const fractions: number[] = [];
    await store.actions.shareBackup((fraction) => fractions.push(fraction));
    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('pickBackup', () => {
  test('refuses a file over 100 MB without reading it', async () => {
    const { actions, services } = await startStore({ scenario: 'empty' });
    const readText = jest.fn();
    services.files.pickFile = async () => ({ name: 'video', sizeBytes: 100_000_001, readText });
    expect(await actions.pickBackup()).toEqual({ ok: false, errorCode: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('reports a file that cannot be opened', async () => {
    const { actions, services } = await startStore({ scenario: 'empty' });
    services.files.setFailing(true);
    expect(await actions.pickBackup()).toEqual({ ok: false, errorCode: 'unreadable' });
  });
});

describe('backup, Delete all data and restore', () => {
  async function runRoundTrip(store: Store) {
    const backup = await shareBackup(store);
    await deleteAllDataAndAcceptDisclaimer(store);
    await restoreBackup(store, backup);
    return store.restart();
  }

  test('gives the same records', async () => {
    const store = await startFixtureStore();
    const expected = getRecords(store);
    expect(getRecords(await runRoundTrip(store))).toEqual(expected);
  });

  test('gives the same pending reminders', async () => {
    const store = await startFixtureStore();
    const { notifications } = store.services;
    const expected = notifications.getPendingRequests();
    await runRoundTrip(store);
    expect(expected).not.toEqual([]);
    expect(notifications.getPendingRequests()).toEqual(expected);
  });

  test('keeps arbitrary Unicode exactly, and in CSV apart from the formula guard', async () => {
    const createText = (maxLength: number) =>
      fc.string({ unit: 'binary', minLength: 1, maxLength, size: 'max' });
    const texts = fc.tuple(createText(80), createText(60), createText(1000));

    await fc.assert(
      fc.asyncProperty(texts, async ([name, amountText, note]) => {
        const firstStore = await startStore({ scenario: 'empty' });
        await firstStore.actions.addRoutine(buildPeptide({ name }), null);
        await firstStore.actions.saveLog(buildPeptideLog({ amountText, note }));
        const store = await runRoundTrip(await firstStore.restart());
        const filter = { firstDate: '2027-01-01', lastDate: '2027-01-14', compoundId: null };
        await store.actions.exportLogs('csv', filter);
        store.stop();

        const [row] = parse<Record<string, string>>(getLastFileText(store), {
          header: true,
          delimiter: ',',
        }).data;
        const cells = [row!.Compound!, row!.Amount!, row!.Note!];
        expect(getRecords(store)).toMatchObject({
          compounds: [{ name }],
          logs: [{ amountText, note }],
        });
        expect(cells.map(removeFormulaGuard)).toEqual(
          [name, amountText, note].map(removeFormulaGuard),
        );
      }),
      { seed: 1, numRuns: 15, examples: [[['=名前\u202e', '½ 💉\u0000', '"a",\r\n\ufeff\u2028']]] },
    );
  });
});

describe.each(['empty', 'hormone'])('restoreBackup on the %s phone', (scenario) => {
  const startPhone = () => startStore({ scenario, permission: 'granted' });

  test('writes nothing the second time', async () => {
    const firstStore = await startPhone();
    await restoreBackup(firstStore);
    const store = await firstStore.restart();
    store.services.storage.writeLog.length = 0;
    await restoreBackup(store);
    expect(store.services.storage.writeLog).toEqual([]);
  });

  test('ends the same when it is killed at any write and then repeated', async () => {
    const uninterruptedStore = await startPhone();
    let totalWriteCount = 0;
    await uninterruptedStore.actions.restoreBackup(LONG_BACKUP, () => totalWriteCount++);
    await uninterruptedStore.waitUntilIdle();
    expect(totalWriteCount).toBeGreaterThanOrEqual(9);

    for (let writeCount = 0; writeCount < totalWriteCount; writeCount++) {
      const killedStore = await startPhone();
      const { storage } = killedStore.services;
      storage.killAfterWrites(writeCount);
      await expect(killedStore.actions.restoreBackup(LONG_BACKUP)).rejects.toThrow();
      killedStore.stop();
      storage.clearFailures();
      await restoreBackup(await killedStore.restart(), LONG_BACKUP);
      expect(storage.values).toEqual(uninterruptedStore.services.storage.values);
    }
  });
});

describe('restoreBackup', () => {
  test.each(['unreadableLogs', 'newerLogs'])('writes nothing with %s', async (fault) => {
    const { actions, services } = await startStore({ scenario: `hormone,${fault}` });
    services.storage.writeLog.length = 0;
    await expect(actions.restoreBackup(BACKUP)).rejects.toMatchObject({ code: 'storageBlocked' });
    expect(services.storage.writeLog).toEqual([]);
  });

  test('asks for notification permission after adding an active schedule', async () => {
    const store = await startStore({ scenario: 'empty' });
    await restoreBackup(store);
    expect(store.services.notifications.getCallCount('requestPermission')).toBe(1);
  });

  test('asks for no permission when the added schedules are paused', async () => {
    const store = await startStore({ scenario: 'hormone' });
    await restoreBackup(store);
    expect(store.services.notifications.getCallCount('requestPermission')).toBe(0);
  });
});

test('a backup and a restore are each tracked without properties', async () => {
  const store = await startStore({ scenario: 'empty' });
  await restoreBackup(store, await shareBackup(store));
  expect(store.services.telemetry.events.slice(-2)).toEqual([
    { name: 'backup_created', props: {} },
    { name: 'backup_restored', props: {} },
  ]);
});
