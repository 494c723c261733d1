import { buildTiming, buildVial } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog, DAILY } from '../../tests/helpers/slotFixtures';
import {
  findFireTime,
  listDeliveredIds,
  listFiredIds,
  startStoreWithRecords,
} from '../../tests/helpers/startStoreWithRecords';

const SLOT = { scheduleId: 'schedule-1', slotKey: '2027-01-14#0' };
const REMINDER_ID = 'reminder/schedule-1/2027-01-14#0';

describe('a skip', () => {
  test('that is undone brings the reminder back', async () => {
    const store = await startStoreWithRecords();
    await store.actions.skipSlot(SLOT);
    await store.waitUntilIdle();

    await store.actions.undoSkip(SLOT);
    await store.waitUntilIdle();

    expect(findFireTime(store, REMINDER_ID)).toBe('2027-01-14T07:00:00.000Z');
  });

  test('changes no vial and no log', async () => {
    const store = await startStoreWithRecords({ vials: [buildVial()] });

    await store.actions.skipSlot(SLOT);

    expect(store.getState()).toMatchObject({ vials: [buildVial()], logIndex: { all: [] } });
  });

  test('sent twice is stored once', async () => {
    const { actions, getState } = await startStoreWithRecords();

    await Promise.all([actions.skipSlot(SLOT), actions.skipSlot(SLOT)]);

    expect(getState().skippedSlots).toMatchObject([
      { ...SLOT, createdAt: '2027-01-14T06:20:00.000Z' },
    ]);
  });

  test('of a slot that no longer exists stores nothing', async () => {
    const { actions, getState } = await startStoreWithRecords();

    await actions.skipSlot({ ...SLOT, slotKey: '2027-01-14#1' });

    expect(getState().skippedSlots).toEqual([]);
  });
});

test.each([
  ['skipSlot', (actions) => actions.skipSlot(SLOT)],
  ['snoozeSlots', (actions) => actions.snoozeSlots([SLOT], 15)],
])('%s refuses a logged slot', async (_actionName, runAction) => {
  const { actions } = await startStoreWithRecords({ logs: [buildSlotLog(SLOT.slotKey)] });

  await expect(runAction(actions)).rejects.toMatchObject({ code: 'slotAlreadyLogged' });
});

describe('a snooze', () => {
  async function snoozeAt(time, minutes = 30) {
    const store = await startStoreWithRecords();
    await store.setTime(`2027-01-14T${time}:00+01:00`);
    await store.actions.snoozeSlots([SLOT], minutes);
    await store.waitUntilIdle();
    return store;
  }

  async function editSchedule(store, changes) {
    await store.actions.updateSchedule('schedule-1', buildTiming({ ...DAILY, ...changes }));
    await store.waitUntilIdle();
  }

  test('of an overdue slot counts from now', async () => {
    expect(findFireTime(await snoozeAt('08:05'), REMINDER_ID)).toBe('2027-01-14T07:35:00.000Z');
  });

  test('of an upcoming slot counts from its due time', async () => {
    expect(findFireTime(await snoozeAt('07:20'), REMINDER_ID)).toBe('2027-01-14T07:30:00.000Z');
  });

  test('dismisses the delivered reminder', async () => {
    expect(listDeliveredIds(await snoozeAt('08:05'))).toEqual([]);
  });

  test('outlasts a restart', async () => {
    const store = await (await snoozeAt('08:05')).restart();

    expect(findFireTime(store, REMINDER_ID)).toBe('2027-01-14T07:35:00.000Z');
  });

  test('replaces an earlier snooze of the slot', async () => {
    const store = await snoozeAt('08:05');

    await store.actions.snoozeSlots([SLOT], 120);
    await store.waitUntilIdle();

    expect(findFireTime(store, REMINDER_ID)).toBe('2027-01-14T09:05:00.000Z');
  });

  test('does not fire once the slot is logged', async () => {
    const store = await snoozeAt('08:05');

    await store.actions.saveLogs([{ input: buildSlotLog(SLOT.slotKey) }]);
    await store.waitUntilIdle();
    await store.advanceTime(3_600_000);

    expect(listFiredIds(store)).toEqual([REMINDER_ID]);
  });

  test("outlasts an edit that leaves the slot's time as it is", async () => {
    const store = await snoozeAt('08:05');

    await editSchedule(store, { endDate: '2027-03-01' });

    expect(findFireTime(store, REMINDER_ID)).toBe('2027-01-14T07:35:00.000Z');
  });

  test("gives way to an edit of the slot's time", async () => {
    const store = await snoozeAt('08:05');

    await editSchedule(store, { reminderTime: '20:00' });

    expect(findFireTime(store, REMINDER_ID)).toBeNull();
    expect(findFireTime(store, 'reminder/schedule-1/2027-01-14#1')).toBe(
      '2027-01-14T19:00:00.000Z',
    );
  });

  test('gives way to an edit of the time of a slot that is not yet due', async () => {
    const store = await snoozeAt('07:20', 120);

    await editSchedule(store, { reminderTime: '09:00' });

    expect(findFireTime(store, REMINDER_ID)).toBe('2027-01-14T08:00:00.000Z');
  });

  test('removes the snoozes of slots that are over', async () => {
    const store = await snoozeAt('08:05');
    await store.setTime('2027-01-15T08:05:00+01:00');

    await store.actions.snoozeSlots([{ ...SLOT, slotKey: '2027-01-15#0' }], 15);

    expect(store.getState().snoozedSlots).toMatchObject([{ slotKey: '2027-01-15#0' }]);
  });
});
