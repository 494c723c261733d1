import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { listPendingSlots } from '../../domain/schedules/slotStatus';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { selectSlotContext } from '../selectors';

/** Weekly from Monday 4 January and counted from the last log. A restore left 11 January in doubt. */
async function logFirstSlot(takenAt, unconfirmedSlotIds) {
  const store = await startStoreWithRecords({
    schedules: [buildSchedule({ countsFromLastLog: true })],
    settings: { unconfirmedSlotIds },
  });
  await store.actions.saveLogs([
    { input: buildLog({ scheduleId: 'schedule-1', slotKey: '2027-01-04#0', takenAt }) },
  ]);
  const state = store.getState();
  return listPendingSlots(state.schedules[0], 1, selectSlotContext(state))[0];
}

test('a slot that a backdated log moves stays unconfirmed', async () => {
  const slot = await logFirstSlot('2027-01-05T07:00:00.000Z', ['schedule-1/2027-01-11#0']);

  expect(slot).toMatchObject({ key: '2027-01-12#0', status: 'due' });
});

test('a moved slot that was not in doubt is overdue', async () => {
  const slot = await logFirstSlot('2027-01-05T07:00:00.000Z', ['schedule-1/2026-12-28#0']);

  expect(slot).toMatchObject({ key: '2027-01-12#0', status: 'overdue' });
});
