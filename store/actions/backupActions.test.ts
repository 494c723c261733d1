import omit from 'lodash/omit';

import storageDump from '../../tests/fixtures/storage-v1.json';
import { STORED_VALUES } from '../../tests/helpers/backupFixture';
import {
  BACKUP,
  getLastFileText,
  getRecords,
  restoreBackup,
  runRoundTrip,
  shareBackup,
} from '../../tests/helpers/backupSteps';
import { startStore } from '../../tests/helpers/startStore';
import { COLLECTION_NAMES } from '../../domain/records/collections';

const startFixtureStore = () => startStore({ storedValues: STORED_VALUES, permission: 'granted' });

/** Every anchor of the fixture has the same date in Berlin and in UTC. */
const toFormat2Timing = (timing) => ({
  ...omit(timing, 'anchorAt', 'anchorTimeZone', 'secondReminderTime'),
  anchorDate: timing.anchorAt.slice(0, 10),
  extraReminderTimes: timing.secondReminderTime ? [timing.secondReminderTime] : [],
});

describe('the version 1 storage fixture', () => {
  test('opens without a problem', async () => {
    expect((await startFixtureStore()).getState().storageProblems).toEqual([]);
  });

  test('opens with every record', async () => {
    expect(getRecords(await startFixtureStore())).toMatchObject({
      compounds: storageDump['pinwheel:compounds'].records.map(
        ({ siteIds, defaultAmount, ...fields }) => ({
          ...fields,
          plannedAmounts: defaultAmount ? [{ amountText: defaultAmount }] : [],
        }),
      ),
      schedules: storageDump['pinwheel:schedules'].records.map((schedule) => ({
        ...omit(toFormat2Timing(schedule), 'notificationIds'),
        revisions: schedule.revisions.map(toFormat2Timing),
      })),
      sites: storageDump['pinwheel:sites'].records.map(({ enabled, ...fields }) => fields),
      vials: storageDump['pinwheel:vials'].records.map((vial) =>
        omit(vial, 'concentrationMgPerMl', 'correctionAmount'),
      ),
      skippedSlots: storageDump['pinwheel:skippedSlots'].records,
      snoozedSlots: storageDump['pinwheel:snoozedSlots'].records,
      logs: storageDump['pinwheel:logs:0'].records,
    });
  });
});

describe('shareBackup', () => {
  test.each(COLLECTION_NAMES)('holds every stored field of %s', async (collection) => {
    const store = await startFixtureStore();
    const backup = await shareBackup(store);
    expect(backup[collection].map(Object.keys)).toEqual(
      store.getState()[collection].map(Object.keys),
    );
  });

  test('leaves out exactly the settings that belong to this phone', async () => {
    const store = await startFixtureStore();
    await store.actions.shareBackup();
    const { preferences } = JSON.parse(getLastFileText(store));
    expect(Object.keys(omit(store.getState().settings, Object.keys(preferences))).sort()).toEqual([
      'acknowledgedRecoveryKeys',
      'backupKey',
      'backupReminderPostponedAt',
      'disclaimerAccepted',
      'hasTimeZoneNotice',
      'isBackupEncrypted',
      'isPro',
      'lastBackupAt',
      'lastReminderReschedule',
      'lastTimeZoneChange',
      'proExpiresAt',
      'reminderTimeZone',
      'unconfirmedSlotIds',
    ]);
  });

  test('writes no notification ids', async () => {
    const store = await startFixtureStore();
    await store.actions.shareBackup();
    expect(getLastFileText(store)).not.toContain('reminder/');
  });

  test('records no backup time when sharing fails', async () => {
    const store = await startStore({ scenario: 'hormone' });
    store.services.files.setFailing(true);
    await expect(store.actions.shareBackup()).rejects.toMatchObject({ code: 'shareFailed' });
    expect(store.getState().settings.lastBackupAt).toBeNull();
  });
});

describe('pickBackup', () => {
  test('refuses a file over 40 MB without reading it', async () => {
    const { actions, services } = await startStore({ scenario: 'empty' });
    const readText = jest.fn();
    services.files.pickFile = async () => ({ name: 'video', sizeBytes: 40_000_001, readText });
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

  test('asks for no permission when no schedule is added', async () => {
    const store = await startStore({ scenario: 'empty' });
    await restoreBackup(store, { ...BACKUP, schedules: [] });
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
