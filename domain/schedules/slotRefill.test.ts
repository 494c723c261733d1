import { buildLog } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog } from '../../tests/helpers/slotFixtures';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const SLOT_KEY = '2027-01-14#0';
const MISTYPED_LOG = buildSlotLog(SLOT_KEY);

/** The slot is due at 07:00 UTC, and closes a day later. */
async function deleteMistypedLog(extraTakenAt) {
  const logs = [MISTYPED_LOG, buildLog({ id: 'extra', takenAt: extraTakenAt })];
  const store = await startStoreWithRecords({ logs }, { time: '2027-01-15T12:00:00Z' });
  await store.actions.deleteLog(MISTYPED_LOG.id);
  return store;
}

const listSlotKeys = ({ getState }) => getState().logs.map(({ id, slotKey }) => [id, slotKey]);

test('an extra log of the same injection takes the slot of a deleted log', async () => {
  const store = await deleteMistypedLog('2027-01-14T07:05:00.000Z');
  expect(listSlotKeys(store)).toEqual([['extra', SLOT_KEY]]);
});

test('an extra log from two hours before the slot takes it', async () => {
  const store = await deleteMistypedLog('2027-01-14T05:00:00.000Z');
  expect(listSlotKeys(store)).toEqual([['extra', SLOT_KEY]]);
});

test.each([
  ['well before the slot', '2027-01-13T20:00:00.000Z'],
  ['after the slot closed', '2027-01-15T07:00:00.000Z'],
])('an extra log from %s stays extra', async (_name, takenAt) => {
  expect(listSlotKeys(await deleteMistypedLog(takenAt))).toEqual([['extra', null]]);
});

test('undoing the deletion returns the slot', async () => {
  const store = await deleteMistypedLog('2027-01-14T07:05:00.000Z');
  await store.actions.restoreLog(MISTYPED_LOG);
  expect(listSlotKeys(store)).toEqual([
    ['extra', null],
    [MISTYPED_LOG.id, SLOT_KEY],
  ]);
});
