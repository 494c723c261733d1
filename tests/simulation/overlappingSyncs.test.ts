import { createRandom } from '../../dev/sampleData/random';
import { buildTiming } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog, DAILY } from '../helpers/slotFixtures';
import { listPendingIds, startStoreWithRecords } from '../helpers/startStoreWithRecords';
import { getRunCount } from './runCount';

const SEEDS = Array.from({ length: getRunCount(10) }, (_, index) => index + 1);
const MAX_CALL_DURATION_MS = 20;
const SYNC_WAIT_MS = 20_000;

/** Each call takes a random time, so that the next action starts in the middle of a sync. */
function delayCalls(notifications, random) {
  for (const method of ['listPending', 'schedule', 'cancel', 'cancelAll', 'getPermission']) {
    const callMethod = notifications[method];
    notifications[method] = async (argument) => {
      await new Promise((resolve) => setTimeout(resolve, random.nextInteger(MAX_CALL_DURATION_MS)));
      return callMethod(argument);
    };
  }
}

async function startStoreDuringSync(seed) {
  const random = createRandom(seed);
  const store = await startStoreWithRecords({ settings: { followUpMinutes: null } });
  delayCalls(store.services.notifications, random);
  const changeTime = async (reminderTime) => {
    const timing = buildTiming({ ...DAILY, firstDate: '2027-01-14', reminderTime });
    await store.actions.updateSchedule('schedule-1', timing);
    await store.runTimers(random.nextInteger(500));
  };
  await changeTime('09:00');
  return { store, changeTime };
}

test.each(SEEDS)('overlapping syncs leave exactly the planned set (seed %i)', async (seed) => {
  const { store, changeTime } = await startStoreDuringSync(seed);

  void store.actions.syncReminders();
  await changeTime('10:00');
  await store.actions.saveLogs([{ input: buildSlotLog('2027-01-14#0', '01-14 07:20') }]);
  await store.runTimers(SYNC_WAIT_MS);

  const expectedRequests = Array.from({ length: 30 }, (_, index) => {
    const fireAt = new Date(Date.UTC(2027, 0, 15 + index, 9));
    const slotKey = `${fireAt.toISOString().slice(0, 10)}#0`;
    return { id: `reminder/schedule-1/${slotKey}`, fireAtMs: +fireAt };
  });
  const renewals = [0, 1, 3, 7].map((dayOffset) => ({ id: `renewal/${dayOffset}` }));
  expect(store.services.notifications.getPendingRequests()).toMatchObject([
    ...expectedRequests,
    ...renewals,
  ]);
});

test.each(SEEDS)('Delete all data during a sync leaves no request (seed %i)', async (seed) => {
  const { store } = await startStoreDuringSync(seed);

  const deletion = store.actions.deleteAllData();
  await store.runTimers(SYNC_WAIT_MS);
  await deletion;

  expect(listPendingIds(store)).toEqual([]);
});
