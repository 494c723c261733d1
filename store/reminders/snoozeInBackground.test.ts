import { MINUTE_MS } from '../../constants/time';
import { buildHormone, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog, DAILY } from '../../tests/helpers/slotFixtures';
import {
  findFireTime,
  listDeliveredIds,
  startStoreWithRecords,
} from '../../tests/helpers/startStoreWithRecords';

const REMINDER_ID = 'reminder/schedule-1/2027-01-14#0';
const SNOOZE_END = '2027-01-14T07:35:00.000Z';

/** Resolves at 08:05, with the reminder of 08:00 delivered and the app in the background. */
async function startWithDeliveredReminder(records = {}) {
  const store = await startStoreWithRecords(records, { platform: 'android' });
  await store.moveToBackground();
  store.services.clock.advanceTime(45 * MINUTE_MS);
  const [{ fireAtMs, target }] = store.services.notifications.getDeliveredRequests();
  const tapSnooze = () =>
    store.services.notifications.emitResponse({ action: 'snooze', fireAtMs, target });
  return { store, tapSnooze };
}

const findFailureText = ({ services }) =>
  services.notifications.getPendingRequests().find(({ id }) => id === 'snoozeFailure')?.body;

describe.each([
  ['running', () => {}],
  ['killed', (store) => store.stop()],
])('with the app %s, Snooze', (_state, prepareApp) => {
  test('replaces the delivered reminder by one in 30 minutes', async () => {
    const { store, tapSnooze } = await startWithDeliveredReminder();
    prepareApp(store);

    tapSnooze();
    await store.waitUntilIdle();

    expect(findFireTime(store, REMINDER_ID)).toBe(SNOOZE_END);
    expect(listDeliveredIds(store)).toEqual([]);
  });

  test('says so in a notification if it cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { store, tapSnooze } = await startWithDeliveredReminder();
    prepareApp(store);
    store.services.storage.failAllWrites();

    tapSnooze();
    await store.waitUntilIdle();

    expect(findFailureText(store)).toBe(
      'That reminder wasn’t snoozed. Open Pinwheel to try again.',
    );
    expect(listDeliveredIds(store)).toEqual([REMINDER_ID]);
  });
});

test('the running store has the snooze, and no response is left for the screen', async () => {
  const { store, tapSnooze } = await startWithDeliveredReminder({
    settings: { appLockEnabled: true },
  });

  tapSnooze();
  await store.waitUntilIdle();

  expect(store.getState()).toMatchObject({
    snoozedSlots: [{ snoozedUntil: SNOOZE_END }],
    notificationResponse: null,
    isLocked: true,
  });
});

test('a tap that the next launch reports again does not extend the snooze', async () => {
  const { store, tapSnooze } = await startWithDeliveredReminder();
  store.stop();
  tapSnooze();
  await store.waitUntilIdle();

  store.services.clock.advanceTime(10 * MINUTE_MS);
  const relaunchedStore = await store.restart();

  expect(findFireTime(relaunchedStore, REMINDER_ID)).toBe(SNOOZE_END);
});

test('an app that opens while the task runs loads the snooze', async () => {
  const { store, tapSnooze } = await startWithDeliveredReminder();
  store.stop();

  tapSnooze();
  await Promise.resolve();
  const relaunchedStore = await store.restart();

  expect(relaunchedStore.getState().snoozedSlots).toMatchObject([{ snoozedUntil: SNOOZE_END }]);
});

test('a snooze that would reach the next slot is refused in a notification', async () => {
  const { store, tapSnooze } = await startWithDeliveredReminder();
  store.services.clock.advanceTime((24 * 60 - 15) * MINUTE_MS);

  tapSnooze();
  await store.waitUntilIdle();

  expect(findFailureText(store)).toBe('That reminder is over, so it can’t be snoozed.');
});

describe("a group's Snooze", () => {
  const records = {
    compounds: [buildHormone(), buildHormone({ id: 'compound-2' })],
    schedules: [1, 2].map((number) =>
      buildSchedule(
        { ...DAILY, firstDate: '2027-01-14' },
        { id: `schedule-${number}`, compoundId: `compound-${number}` },
      ),
    ),
  };

  test('brings back one notification for both', async () => {
    const { store, tapSnooze } = await startWithDeliveredReminder(records);

    tapSnooze();
    await store.waitUntilIdle();

    expect(store.services.notifications.getPendingRequests()[0]).toMatchObject({
      fireAtMs: Date.parse(SNOOZE_END),
      target: { slots: [{ scheduleId: 'schedule-1' }, { scheduleId: 'schedule-2' }] },
    });
  });

  test('leaves out a slot that was logged meanwhile', async () => {
    const { store, tapSnooze } = await startWithDeliveredReminder(records);
    await store.actions.saveLogs([{ input: buildSlotLog('2027-01-14#0') }]);

    tapSnooze();
    await store.waitUntilIdle();

    expect(store.getState().snoozedSlots).toMatchObject([{ scheduleId: 'schedule-2' }]);
  });
});
