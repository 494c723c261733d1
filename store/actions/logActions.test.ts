import { buildHormone, buildLog, buildVial } from '../../dev/sampleData/recordBuilders';
import { getSiteLastUsedAt } from '../../domain/sites/siteUse';
import { buildSlotLog } from '../../tests/helpers/slotFixtures';
import { findFireTime, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { listLogs } from '../../domain/logs/logGroup';
import { selectVialStatuses } from '../stockSelectors';

const getLogs = (store) => listLogs(store.getState().logIndex.all);

const listRemainders = (store) =>
  selectVialStatuses(store.getState()).map(({ remainingAmount }) => remainingAmount);

test('a double tap on Save stores one log', async () => {
  const store = await startStoreWithRecords();
  const log = buildSlotLog('2027-01-14#0', '01-14 07:20');

  await Promise.all([
    store.actions.saveLogs([{ input: log }]),
    store.actions.saveLogs([{ input: log }]),
  ]);

  expect(getLogs(await store.restart())).toHaveLength(1);
});

test('an edit keeps the creation time and sets the update time', async () => {
  const store = await startStoreWithRecords({ logs: [buildLog()] });

  await store.actions.saveLogs([{ input: buildLog({ note: 'Edited' }) }]);

  expect(getLogs(store)).toMatchObject([
    { createdAt: '2027-01-04T07:00:00.000Z', updatedAt: '2027-01-14T06:20:00.000Z' },
  ]);
});

test('a second log for a logged slot is refused', async () => {
  const log = buildSlotLog('2027-01-14#0', '01-14 07:00');
  const { actions } = await startStoreWithRecords({ logs: [log] });

  await expect(actions.saveLogs([{ input: { ...log, id: 'log-2' } }])).rejects.toMatchObject({
    code: 'slotAlreadyLogged',
  });
});

test('a time more than five minutes in the future is refused', async () => {
  const { actions } = await startStoreWithRecords();

  await expect(
    actions.saveLogs([{ input: buildLog({ takenAt: '2027-01-14T06:25:01.000Z' }) }]),
  ).rejects.toMatchObject({ code: 'futureTime' });
});

test('a stored log stays editable after the clock was set back', async () => {
  const log = buildLog({ takenAt: '2027-02-01T07:00:00.000Z' });
  const store = await startStoreWithRecords({ logs: [log] });

  await store.actions.saveLogs([{ input: { ...log, note: 'Edited' } }]);

  expect(getLogs(store)).toMatchObject([{ note: 'Edited' }]);
});

test('a late log does not move the schedule', async () => {
  const store = await startStoreWithRecords({}, { time: '2027-01-14T21:00:00+01:00' });

  await store.actions.saveLogs([{ input: buildSlotLog('2027-01-14#0', '01-14 21:00') }]);
  await store.waitUntilIdle();

  expect(findFireTime(store, 'reminder/schedule-1/2027-01-15#0')).toBe('2027-01-15T07:00:00.000Z');
});

test('deleting a log brings the reminder of its slot back', async () => {
  const store = await startStoreWithRecords({
    logs: [buildSlotLog('2027-01-14#0', '01-14 07:00')],
  });

  await store.actions.deleteLog('log-2027-01-14#0');
  await store.waitUntilIdle();

  expect(findFireTime(store, 'reminder/schedule-1/2027-01-14#0')).toBe('2027-01-14T07:00:00.000Z');
});

test("changing the compound's concentration changes no log", async () => {
  const store = await startStoreWithRecords({ logs: [buildLog()] });

  await store.actions.updateCompound(buildHormone({ concentrationMgPerMl: 250 }));

  expect(getLogs(store)).toMatchObject([
    { amountMg: 100, concentrationMgPerMl: 200, volumeMl: 0.5 },
  ]);
});

test("deleting a site's latest log restores its earlier use", async () => {
  const logs = [
    buildLog({ siteId: 'thigh-L' }),
    buildLog({ id: 'log-2', siteId: 'thigh-L', takenAt: '2027-01-11T07:00:00.000Z' }),
  ];
  const store = await startStoreWithRecords({ logs });

  await store.actions.deleteLog('log-2');

  expect(getSiteLastUsedAt('thigh-L', store.getState())).toBe('2027-01-04T07:00:00.000Z');
});

describe('a linked vial', () => {
  const log = buildLog({ vialId: 'vial-1' });
  const vials = [buildVial(), buildVial({ id: 'vial-2' })];

  test.each([
    ['counts a log once when its time is edited', { takenAt: '2027-01-05T07:00:00.000Z' }, [9, 10]],
    ['gets the dose back when the log moves to another', { vialId: 'vial-2' }, [10, 9]],
  ])('%s', async (_name, changes, expected) => {
    const store = await startStoreWithRecords({ vials, logs: [log] });

    await store.actions.saveLogs([{ input: { ...log, ...changes } }]);

    expect(listRemainders(store)).toEqual(expected);
  });

  test('with 0.20 ml takes a log of 0.50', async () => {
    const store = await startStoreWithRecords({ vials: [buildVial({ totalMl: 0.2 })] });

    await store.actions.saveLogs([{ input: log }]);

    expect(listRemainders(store)).toEqual([0]);
  });

  test('of 0.20 ml has 0.20 again once a log of 0.50 is deleted', async () => {
    const store = await startStoreWithRecords({
      vials: [buildVial({ totalMl: 0.2 })],
      logs: [log],
    });

    await store.actions.deleteLog(log.id);

    expect(listRemainders(store)).toEqual([0.2]);
  });

  test('that is empty refuses a further log', async () => {
    const store = await startStoreWithRecords({
      vials: [buildVial({ totalDoses: 1 })],
      logs: [log],
    });

    await expect(
      store.actions.saveLogs([{ input: { ...log, id: 'log-2' } }]),
    ).rejects.toMatchObject({
      code: 'vialEmpty',
    });
  });

  test('that is empty leaves its logs editable', async () => {
    const store = await startStoreWithRecords({
      vials: [buildVial({ totalDoses: 1 })],
      logs: [log],
    });

    await store.actions.saveLogs([{ input: { ...log, note: 'Edited' } }]);

    expect(getLogs(store)).toMatchObject([{ note: 'Edited', vialId: 'vial-1' }]);
  });
});
