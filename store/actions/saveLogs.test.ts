import {
  buildHormone,
  buildLog,
  buildSchedule,
  buildTiming,
} from '../../dev/sampleData/recordBuilders';
import { findFireTime, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const SCHEDULES = [1, 2].map((number) =>
  buildSchedule({}, { id: `schedule-${number}`, compoundId: `compound-${number}` }),
);

const buildInput = (number, fields = {}) =>
  buildLog({
    id: `log-${number}`,
    compoundId: `compound-${number}`,
    scheduleId: `schedule-${number}`,
    slotKey: '2027-01-11#0',
    takenAt: '2027-01-14T06:20:00.000Z',
    ...fields,
  });

/** Both are late for Monday. The second counts from today, a Thursday. */
const SAVES = [
  { input: buildInput(1) },
  {
    input: buildInput(2),
    restart: { schedule: SCHEDULES[1], timing: buildTiming({ firstDate: '2027-01-21' }) },
  },
];

const startStore = () =>
  startStoreWithRecords({
    compounds: [buildHormone(), buildHormone({ id: 'compound-2' })],
    schedules: SCHEDULES,
  });

test('several logs are stored with their restarts', async () => {
  const store = await startStore();

  await store.actions.saveLogs(SAVES);
  await store.waitUntilIdle();

  expect(store.getState().logs).toHaveLength(2);
  expect(findFireTime(store, 'reminder/schedule-2/2027-01-21#0')).toBe('2027-01-21T07:00:00.000Z');
});

test('a restart leaves the slot of its own log logged, not moved', async () => {
  const store = await startStore();

  await store.actions.saveLogs(SAVES);

  expect(store.getState().schedules[1].movedSlotKeys).toEqual([]);
});

test('one refused log stores none', async () => {
  const store = await startStore();
  const futureSave = { input: buildInput(2, { takenAt: '2027-01-15T06:20:00.000Z' }) };

  await expect(store.actions.saveLogs([SAVES[0], futureSave])).rejects.toMatchObject({
    code: 'futureTime',
  });
  expect((await store.restart()).getState().logs).toEqual([]);
});

test('an undo removes every log and reverts the restart', async () => {
  const store = await startStore();
  const removedRecords = await store.actions.saveLogs(SAVES);

  await store.actions.undoNewLogs(SAVES, removedRecords);

  expect(store.getState()).toMatchObject({
    logs: [],
    schedules: [{ anchorDate: '2027-01-04' }, { anchorDate: '2027-01-04' }],
  });
});

test('an undo brings back a skip that the restart removed', async () => {
  const store = await startStore();
  const slot = { scheduleId: 'schedule-2', slotKey: '2027-01-25#0' };
  await store.actions.skipSlot(slot);
  const removedRecords = await store.actions.saveLogs(SAVES);
  expect(store.getState().skippedSlots).toEqual([]);

  await store.actions.undoNewLogs(SAVES, removedRecords);

  expect(store.getState().skippedSlots).toMatchObject([slot]);
});
