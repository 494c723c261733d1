import { MINUTE_MS } from '../../constants/time';
import { startStore } from '../../tests/helpers/startStore';
import { listPendingIds, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const FIRST_REMINDER_TIME = '2027-01-14T08:01:00+01:00';

describe('a failing channel call', () => {
  const seed = ({ notifications }) => notifications.failCalls('configure');

  test('does not stop the permission prompt', async () => {
    const options = { platform: 'android', permission: 'undetermined', seed };
    const store = await startStoreWithRecords({}, options);

    await store.actions.requestNotificationPermission();

    expect(store.getState().reminderStatus.permission).toBe('granted');
  });

  test('does not stop scheduling', async () => {
    const store = await startStoreWithRecords({}, { platform: 'android', seed });

    await store.setTime(FIRST_REMINDER_TIME);

    expect(store.services.notifications.getFiredRequests()).toHaveLength(1);
  });
});

test('a failed sync is repeated within a minute', async () => {
  const seed = ({ notifications }) => notifications.failCalls('schedule');
  const store = await startStoreWithRecords({}, { seed });
  store.services.notifications.clearFailures();

  await store.advanceTime(MINUTE_MS);

  expect(listPendingIds(store)).not.toEqual([]);
});

describe("after Android's phone-to-phone transfer", () => {
  /** The transfer copies the records and the library's list of requests, but no alarm. */
  async function startNewPhone(permission) {
    const oldPhone = await startStoreWithRecords({}, { platform: 'android' });
    oldPhone.stop();
    return startStore({
      platform: 'android',
      permission,
      storedValues: Object.fromEntries(oldPhone.services.storage.values),
      seed: ({ notifications }) =>
        notifications.addRequestsWithoutAlarms(
          oldPhone.services.notifications.getPendingRequests(),
        ),
    });
  }

  test('the first launch sets the reminders again', async () => {
    const store = await startNewPhone('granted');

    await store.setTime(FIRST_REMINDER_TIME);

    expect(store.services.notifications.getFiredRequests()).toHaveLength(1);
  });

  test('granting the permission anew sets the reminders again', async () => {
    const store = await startNewPhone('undetermined');
    await store.actions.requestNotificationPermission();
    await store.waitUntilIdle();

    await store.setTime(FIRST_REMINDER_TIME);

    expect(store.services.notifications.getFiredRequests()).toHaveLength(1);
  });
});
