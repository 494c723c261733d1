import { buildLog, buildTiming, buildVial } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog, DAILY } from '../../tests/helpers/slotFixtures';
import { listPendingIds, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { listLogs } from '../../domain/logs/logGroup';

test('adding a schedule changes no compound, log or vial', async () => {
  const records = { schedules: [], logs: [buildLog()], vials: [buildVial()] };
  const { actions, getState } = await startStoreWithRecords(records);
  const { compounds, logs, vials } = getState();

  await actions.addSchedule('compound-1', buildTiming());

  expect(getState()).toMatchObject({ compounds, logs, vials, schedules: [{ active: true }] });
});

test('a compound gets no second schedule', async () => {
  const { actions, getState } = await startStoreWithRecords();

  await actions.addSchedule('compound-1', buildTiming());

  expect(getState().schedules).toMatchObject([{ id: 'schedule-1' }]);
});

test('editing a paused schedule leaves it paused', async () => {
  const { actions, getState } = await startStoreWithRecords();
  await actions.pauseSchedule('schedule-1');

  await actions.updateSchedule('schedule-1', buildTiming({ reminderTime: '20:00' }));

  expect(getState().schedules).toMatchObject([{ active: false, reminderTime: '20:00' }]);
});

test('resuming reminds from the confirmed date', async () => {
  const store = await startStoreWithRecords();
  await store.actions.pauseSchedule('schedule-1');

  await store.actions.resumeSchedule(
    'schedule-1',
    buildTiming({ ...DAILY, firstDate: '2027-01-20' }),
  );
  await store.waitUntilIdle();

  expect(listPendingIds(store)[0]).toBe('reminder/schedule-1/2027-01-20#0');
});

test('deleting a schedule keeps its logs', async () => {
  const logs = [buildSlotLog('2027-01-14#0')];
  const { actions, getState } = await startStoreWithRecords({ logs });

  await actions.deleteSchedule('schedule-1');

  expect(listLogs(getState().logIndex.all)).toEqual(logs);
});

test('a deleted schedule cannot be resumed', async () => {
  const { actions, getState } = await startStoreWithRecords();
  await actions.deleteSchedule('schedule-1');

  await actions.resumeSchedule('schedule-1', buildTiming());

  expect(getState().schedules).toMatchObject([{ active: false }]);
});
