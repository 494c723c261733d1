import { buildLog, buildSchedule, buildVial } from '../../dev/sampleData/recordBuilders';
import { BACKUP } from '../../tests/helpers/backupFixture';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const NOW = '2027-01-14T06:20:00.000Z';
const ZERO = '1970-01-01T00:00:00.000Z';

it('dates a changed record with the current time', async () => {
  const { actions, getState } = await startStoreWithRecords();
  await actions.updateCompound({ ...getState().compounds[0], concentrationMgPerMl: 250 });
  expect(getState().compounds[0].updatedAt).toBe(NOW);
});

it('dates a change 1 ms after the previous one where the clock is behind', async () => {
  const log = buildLog({ updatedAt: '2027-06-01T00:00:00.000Z' });
  const { actions, getState } = await startStoreWithRecords({ logs: [log] });
  await actions.saveLogs([{ input: { ...log, note: 'Sore' } }]);
  expect(getState().logs[0].updatedAt).toBe('2027-06-01T00:00:00.001Z');
});

it('keeps the time of a record that is saved unchanged', async () => {
  const { actions, getState } = await startStoreWithRecords({ logs: [buildLog()] });
  await actions.saveLogs([{ input: buildLog() }]);
  expect(getState().logs[0].updatedAt).toBe('2027-01-04T07:00:00.000Z');
});

it('does not count notification ids as a change', async () => {
  const schedules = [buildSchedule({}, { updatedAt: ZERO })];
  const { getState } = await startStoreWithRecords({ schedules });
  expect(getState().schedules[0].notificationIds).not.toEqual([]);
  expect(getState().schedules[0].updatedAt).toBe(ZERO);
});

it('does not count a low warning as a change', async () => {
  const { getState } = await startStoreWithRecords({ vials: [buildVial({ totalDoses: 1 })] });
  expect(getState().vials).toMatchObject([
    { lowWarningAt: expect.any(String), updatedAt: '2027-01-01T00:00:00.000Z' },
  ]);
});

it('remembers a deletion as an id and a time', async () => {
  const store = await startStoreWithRecords({ logs: [buildLog()] });
  await store.actions.deleteLog('log-1');
  const { getState } = await store.restart();
  expect(getState().tombstones).toEqual([{ id: 'logs:log-1', updatedAt: NOW }]);
});

it('dates an undone deletion after its tombstone, and drops the tombstone', async () => {
  const { actions, getState } = await startStoreWithRecords({ logs: [buildLog()] });
  await actions.deleteLog('log-1');
  await actions.restoreLog(buildLog());
  expect(getState()).toMatchObject({
    tombstones: [],
    logs: [{ updatedAt: '2027-01-14T06:20:00.001Z' }],
  });
});

it('dates only the preference that changed', async () => {
  const { actions, getState } = await startStoreWithRecords();
  await actions.updateSettings({ colorScheme: 'dark', hasTimeZoneNotice: true });
  expect(getState().settings.preferencesUpdatedAt).toEqual({ colorScheme: NOW });
});

it('gives the records of a format 1 backup its time', () => {
  expect(BACKUP.compounds[0].updatedAt).toBe(BACKUP.createdAt);
});

it('gives a built-in site at its default position in a format 1 backup the time zero', () => {
  expect(BACKUP.sites.find(({ id }) => id === 'thigh-L').updatedAt).toBe(ZERO);
});
