import { buildHormone, buildTiming } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog, DAILY } from '../../tests/helpers/slotFixtures';
import {
  findFireTime,
  listDeliveredIds,
  listFiredIds,
  listPendingIds,
  startStoreWithRecords,
} from '../../tests/helpers/startStoreWithRecords';
import { getPageKey } from '../persistence/storageKeys';

const TODAY_SLOT = { scheduleId: 'schedule-1', slotKey: '2027-01-14#0' };
const TODAY_ID = 'reminder/schedule-1/2027-01-14#0';
/** 30 reminders, 2 follow-ups and 4 renewal notices. */
const FULL_COUNT = 36;

const countChangingCalls = ({ services: { notifications } }) => ({
  schedule: notifications.getCallCount('schedule'),
  cancel: notifications.getCallCount('cancel'),
});

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

describe('a launch', () => {
  test('stores the ids of the 30 pending reminders and their 2 follow-ups', async () => {
    const store = await startStoreWithRecords();
    const { notificationIds } = store.getState().schedules[0];

    expect([notificationIds.length, notificationIds[0]]).toEqual([32, TODAY_ID]);
  });

  test('submits every request again, because Android can list dead alarms', async () => {
    const store = await startStoreWithRecords({}, { platform: 'android' });
    store.services.notifications.resetCallCounts();

    expect(countChangingCalls(await store.restart())).toEqual({ schedule: FULL_COUNT, cancel: 0 });
  });

  test('stores the time of the resubmission', async () => {
    const store = await startStoreWithRecords();
    store.services.clock.setTime('2027-01-15T12:00:00Z');

    const { settings } = (await store.restart()).getState();

    expect(settings.lastReminderReschedule).toBe('2027-01-15T12:00:00.000Z');
  });

  test('whose resubmission fails keeps the earlier time', async () => {
    const store = await startStoreWithRecords();
    store.services.clock.setTime('2027-01-15T12:00:00Z');
    store.services.notifications.failCalls('schedule');

    const { settings } = (await store.restart()).getState();

    expect(settings.lastReminderReschedule).toBe('2027-01-14T06:20:00.000Z');
  });

  test.each([getPageKey('schedules'), getPageKey('skippedSlots'), getPageKey('logs')])(
    'runs no sync while %s is unreadable',
    async (storageKey) => {
      const store = await startStoreWithRecords({
        logs: [buildSlotLog('2027-01-14#0')],
        skippedSlots: [],
      });
      store.services.storage.failReads(storageKey);
      store.services.notifications.resetCallCounts();

      expect(countChangingCalls(await store.restart())).toEqual({ schedule: 0, cancel: 0 });
    },
  );
});

describe('a foreground', () => {
  test.each(['ios', 'android'])('with nothing changed makes no call on %s', async (platform) => {
    const store = await startStoreWithRecords({ settings: { followUpMinutes: 30 } }, { platform });
    store.services.notifications.resetCallCounts();

    await store.moveToBackground();
    await store.advanceTime(600_000);
    await store.moveToForeground();

    expect(countChangingCalls(store)).toEqual({ schedule: 0, cancel: 0 });
  });

  test('with nothing changed writes nothing', async () => {
    const store = await startStoreWithRecords();
    const writeCount = store.services.storage.writeLog.length;

    await store.moveToForeground();

    expect(store.services.storage.writeLog).toHaveLength(writeCount);
  });

  test('days later restores 30 reminders', async () => {
    const store = await startStoreWithRecords();
    store.services.clock.setTime('2027-01-24T12:00:00Z');

    await store.moveToForeground();

    expect(listPendingIds(store).slice(31, 33)).toEqual([
      'reminder/schedule-1/2027-02-23#0',
      'renewal/0',
    ]);
  });

  test('after exact alarms were allowed submits every request again', async () => {
    const store = await startStoreWithRecords(
      {},
      { platform: 'android', scenario: 'exactAlarmsOff' },
    );
    store.services.notifications.setExactAlarmsAllowed(true);
    store.services.notifications.resetCallCounts();

    await store.moveToForeground();

    expect(countChangingCalls(store).schedule).toBe(FULL_COUNT);
  });
});

describe('permission', () => {
  test.each(['undetermined', 'denied'])('that is %s schedules nothing', async (permission) => {
    expect(listPendingIds(await startStoreWithRecords({}, { permission }))).toEqual([]);
  });

  test('granted at the prompt schedules the reminders', async () => {
    const options = { permission: 'undetermined', platform: 'android' };
    const store = await startStoreWithRecords({}, options);

    await store.actions.requestNotificationPermission();
    await store.waitUntilIdle();

    expect(listPendingIds(store)).toHaveLength(FULL_COUNT);
  });

  test('granted in the system settings takes effect on the next foreground', async () => {
    const store = await startStoreWithRecords({}, { permission: 'denied' });
    store.services.notifications.setPermission('granted');

    await store.moveToForeground();

    expect(listPendingIds(store)).toHaveLength(FULL_COUNT);
  });
});

describe.each([
  [
    'logging',
    (actions) => actions.saveLogs([{ input: buildSlotLog(TODAY_SLOT.slotKey, '01-14 07:20') }]),
  ],
  ['skipping', (actions) => actions.skipSlot(TODAY_SLOT)],
  ['pausing', (actions) => actions.pauseSchedule('schedule-1')],
  ['deleting the schedule', (actions) => actions.deleteSchedule('schedule-1')],
  ['deleting the compound', (actions) => actions.deleteCompound('compound-1')],
])('%s', (_name, runAction) => {
  test('cancels the reminder and its follow-up', async () => {
    const store = await startStoreWithRecords({ settings: { followUpMinutes: 30 } });

    await runAction(store.actions);
    await store.waitUntilIdle();
    await store.setTime('2027-01-14T12:00:00+01:00');

    expect(listFiredIds(store)).toEqual([]);
  });

  test('dismisses the delivered reminder', async () => {
    const store = await startStoreWithRecords();
    await store.setTime('2027-01-14T08:05:00+01:00');

    await runAction(store.actions);
    await store.waitUntilIdle();

    expect([listFiredIds(store), listDeliveredIds(store)]).toEqual([[TODAY_ID], []]);
  });
});

test('an edit moves the pending reminder', async () => {
  const store = await startStoreWithRecords();

  await store.actions.updateSchedule(
    'schedule-1',
    buildTiming({ ...DAILY, reminderTime: '20:00' }),
  );
  await store.waitUntilIdle();

  expect(findFireTime(store, TODAY_ID)).toBe('2027-01-14T19:00:00.000Z');
});

test('turning names off rewrites the pending reminders', async () => {
  const settings = { showNamesInNotifications: true };
  const store = await startStoreWithRecords({ settings, compounds: [buildHormone()] });
  const getTitle = () => store.services.notifications.getPendingRequests()[0].title;
  const namedTitle = getTitle();

  await store.actions.updateSettings({ showNamesInNotifications: false });
  await store.waitUntilIdle();

  expect([namedTitle, getTitle()]).toEqual(['Testosterone cypionate', 'Reminder']);
});

test('the test reminder fires after five seconds, also through a sync', async () => {
  const store = await startStoreWithRecords();

  await store.actions.sendTestReminder();
  await store.actions.syncReminders();
  await store.advanceTime(5000);

  expect(listFiredIds(store)).toEqual(['test']);
});

describe.each(['configure', 'getPermission', 'listPending', 'schedule'])(
  'a failed %s',
  (method) => {
    const seed = ({ notifications }) => notifications.failCalls(method);

    test('shows in the reminder status', async () => {
      const store = await startStoreWithRecords({}, { seed });

      expect(store.getState().reminderStatus.hasSyncFailed).toBe(true);
    });

    test('is tried again on the next foreground', async () => {
      const store = await startStoreWithRecords({}, { seed });
      store.services.notifications.clearFailures();

      await store.moveToForeground();

      expect(listPendingIds(store)).toHaveLength(FULL_COUNT);
      expect(store.getState().reminderStatus.hasSyncFailed).toBe(false);
    });
  },
);

test('a failed cancel is tried again on the next launch', async () => {
  const store = await startStoreWithRecords();
  store.services.notifications.failCalls('cancel');
  await store.actions.pauseSchedule('schedule-1');
  await store.waitUntilIdle();
  store.services.notifications.clearFailures();

  expect(listPendingIds(await store.restart())).toEqual([]);
});

test('reminders are scheduled although storage is full', async () => {
  const store = await startStoreWithRecords({}, { seed: ({ storage }) => storage.failAllWrites() });

  expect(listPendingIds(store)).toHaveLength(FULL_COUNT);
});

test('a sync changes no notification until the app is idle', async () => {
  const store = await startStoreWithRecords();
  const { lifecycle, notifications } = store.services;
  await notifications.cancelAll();
  let countBeforeIdle;
  lifecycle.waitUntilIdle = async () => {
    countBeforeIdle = listPendingIds(store).length;
  };

  await store.actions.syncReminders();

  expect([countBeforeIdle, listPendingIds(store).length]).toEqual([0, FULL_COUNT]);
});
