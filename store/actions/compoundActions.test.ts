import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildTiming,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { listLogs } from '../../domain/logs/logGroup';
import { listPendingIds, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { getPageKey } from '../persistence/storageKeys';

const NOW = '2027-01-14T06:20:00.000Z';
const NO_ROUTINES = { compounds: [], schedules: [] };

describe('adding a routine', () => {
  test('gives it the next colour in turn', async () => {
    const { actions, getState } = await startStoreWithRecords();

    await actions.addRoutine({ ...buildPeptide({ id: 'peptide' }), color: null }, null);

    expect(getState().compounds.map(({ color }) => color)).toEqual(['green', 'violet']);
  });

  test('without a timing makes it as needed', async () => {
    const { actions, getState } = await startStoreWithRecords(NO_ROUTINES);

    await actions.addRoutine(buildPeptide(), null);

    expect(getState()).toMatchObject({ compounds: [{ name: 'BPC-157' }], schedules: [] });
  });

  test('twice stores one compound and one schedule', async () => {
    const { actions, getState } = await startStoreWithRecords(NO_ROUTINES);

    await Promise.all([1, 2].map(() => actions.addRoutine(buildPeptide(), buildTiming())));

    expect([getState().compounds.length, getState().schedules.length]).toEqual([1, 1]);
  });
});

describe('editing a compound', () => {
  test.each([
    ['changes its kind while it has no logs', [], 'peptide'],
    ['keeps its kind once it has logs', [buildLog()], 'oil'],
  ])('%s', async (_name, logs, kind) => {
    const { actions, getState } = await startStoreWithRecords({ logs });

    await actions.updateCompound(buildPeptide());

    expect(getState().compounds).toMatchObject([{ kind }]);
  });

  test('gives it exactly the chosen sites', async () => {
    const { actions, getState } = await startStoreWithRecords();

    await actions.updateCompound(buildHormone({ siteIds: ['thigh-L', 'hip-L'] }));

    expect(getState().compounds).toMatchObject([{ siteIds: ['thigh-L', 'hip-L'] }]);
  });
});

describe('deleting a compound', () => {
  const vials = [buildVial({ expiresAt: '2027-02-01' })];

  test('without logs removes it with its schedule, skips and vials', async () => {
    const { actions, getState } = await startStoreWithRecords({ vials });
    await actions.skipSlot({ scheduleId: 'schedule-1', slotKey: '2027-01-14#0' });

    await actions.deleteCompound('compound-1');

    expect(getState()).toMatchObject({ compounds: [], schedules: [], skippedSlots: [], vials: [] });
  });

  test('with logs archives it with its schedule and vials, and keeps its name', async () => {
    const { actions, getState } = await startStoreWithRecords({ vials, logs: [buildLog()] });

    await actions.deleteCompound('compound-1');

    expect(getState()).toMatchObject({
      compounds: [{ name: 'Testosterone cypionate', archivedAt: NOW }],
      schedules: [{ archivedAt: NOW }],
      vials: [{ archivedAt: NOW }],
    });
    expect(listLogs(getState().logIndex.all)).toMatchObject([{ id: 'log-1' }]);
  });

  test('with logs ends its reminders and warnings', async () => {
    const store = await startStoreWithRecords({ vials, logs: [buildLog()] });

    await store.actions.deleteCompound('compound-1');
    await store.waitUntilIdle();

    expect(listPendingIds(store)).toEqual([]);
  });

  test('archives it while logs are unreadable', async () => {
    const seed = ({ storage }) => storage.failReads(getPageKey('logs'));
    const { actions, getState } = await startStoreWithRecords({ logs: [buildLog()] }, { seed });

    await actions.deleteCompound('compound-1');

    expect(getState().compounds).toMatchObject([{ archivedAt: NOW }]);
  });
});

test('a hormone with logs keeps its preset', async () => {
  const { actions, getState } = await startStoreWithRecords({ logs: [buildLog()] });

  await actions.updateCompound(buildHormone({ presetKey: 'ev' }));

  expect(getState().compounds).toMatchObject([
    { presetKey: 'cyp', name: 'Testosterone cypionate' },
  ]);
});
