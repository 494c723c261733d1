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

const listEnabledSiteIds = (store) =>
  store
    .getState()
    .sites.filter(({ enabled }) => enabled)
    .map(({ id }) => id);

describe('adding a routine', () => {
  test('enables its sites', async () => {
    const store = await startStoreWithRecords(NO_ROUTINES);

    await store.actions.addRoutine(buildPeptide(), buildTiming());

    expect(listEnabledSiteIds(store)).toEqual(['lowerAbdomen-L', 'lowerAbdomen-R']);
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

  test('enables an added site and disables a removed one', async () => {
    const store = await startStoreWithRecords();

    await store.actions.updateCompound(buildHormone({ siteIds: ['thigh-L', 'hip-L'] }));

    expect(listEnabledSiteIds(store)).toEqual(['thigh-L', 'hip-L']);
  });

  test('leaves a listed site off that the user has switched off', async () => {
    const store = await startStoreWithRecords();
    await store.actions.setSiteEnabled('thigh-R', false);

    await store.actions.updateCompound(
      buildHormone({ concentrationMgPerMl: 250, siteIds: ['thigh-L'] }),
    );

    expect(listEnabledSiteIds(store)).toEqual(['thigh-L']);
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

  test('disables only the sites that no other compound lists', async () => {
    const compounds = [buildHormone(), buildPeptide({ id: 'peptide', siteIds: ['thigh-R'] })];
    const store = await startStoreWithRecords({ compounds });

    await store.actions.deleteCompound('compound-1');

    expect(listEnabledSiteIds(store)).toEqual(['thigh-R']);
  });
});

test('a hormone with logs keeps its preset', async () => {
  const { actions, getState } = await startStoreWithRecords({ logs: [buildLog()] });

  await actions.updateCompound(buildHormone({ presetKey: 'ev' }));

  expect(getState().compounds).toMatchObject([
    { presetKey: 'cyp', name: 'Testosterone cypionate' },
  ]);
});
