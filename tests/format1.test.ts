// The expected values are what the release that wrote format 1 shows on 2027-01-14 at 07:20 in Berlin.

import maxBy from 'lodash/maxBy';

import { listTimelineEntries } from '../domain/history/timeline';
import { listRotationSites, suggestSite } from '../domain/sites/rotation';
import { toTimestamp } from '../domain/time/localTime';
import { selectSlotContext } from '../store/selectors';
import { selectVialStatuses } from '../store/stockSelectors';
import storageDump from './fixtures/storage-v1.json';
import { parseValidBackup, STORED_VALUES } from './helpers/backupFixture';
import { restoreBackup } from './helpers/backupSteps';
import { startStore } from './helpers/startStore';

const toMinute = (instantMs) => toTimestamp(instantMs).slice(5, 16);

async function openStorage() {
  const store = await startStore({ storedValues: STORED_VALUES, permission: 'granted' });
  return store.restart();
}

async function openBackup() {
  const store = await startStore({ scenario: 'empty', permission: 'granted' });
  await restoreBackup(store, await parseValidBackup());
  return store.restart();
}

describe.each([
  ['storage', openStorage],
  ['backup', openBackup],
])('the format 1 %s', (_source, openFixture) => {
  test('has the same entries', async () => {
    const { logs } = (await openFixture()).getState();

    expect(logs).toMatchObject(storageDump['pinwheel:logs:0'].records);
  });

  test('has the same remainders', async () => {
    const statuses = selectVialStatuses((await openFixture()).getState());

    expect(
      statuses.map(({ vial, state, remainingAmount }) => [vial.id, state, remainingAmount]),
    ).toEqual([
      ['vial-ml', 'active', 8.8],
      ['vial-doses', 'low', 2],
      ['vial-archived', 'archived', 4.94],
    ]);
  });

  test('keeps a corrected remainder when the last entry of its vial is moved later', async () => {
    const { actions, getState } = await openFixture();
    const lastLog = maxBy(
      getState().logs.filter(({ vialId }) => vialId === 'vial-ml'),
      'takenAt',
    );

    await actions.saveLogs([{ input: { ...lastLog, takenAt: toTimestamp(getState().nowMs) } }]);

    expect(selectVialStatuses(getState())[0].remainingAmount).toBe(8.8);
  });

  test.each([
    ['testosterone', 'thigh-L', ['thigh-L', 'thigh-R']],
    ['bpc', 'lowerAbdomen-L', ['lowerAbdomen-L', 'lowerAbdomen-R', 'site-calf']],
    ['tb', 'lowerAbdomen-L', ['lowerAbdomen-L', 'lowerAbdomen-R']],
    [
      'pt',
      'lowerAbdomen-L',
      ['thigh-L', 'thigh-R', 'lowerAbdomen-L', 'lowerAbdomen-R', 'site-calf'],
    ],
  ])('has the same sites for %s', async (compoundId, nextSiteId, siteIds) => {
    const state = (await openFixture()).getState();
    const compound = state.compounds.find(({ id }) => id === compoundId);

    expect(suggestSite(compound, state).id).toBe(nextSiteId);
    expect(listRotationSites(compound, state.sites).map(({ id }) => id)).toEqual(siteIds);
  });

  test('has the same history', async () => {
    const state = (await openFixture()).getState();
    const range = { fromMs: 0, toMs: Date.parse('2027-01-09T00:00:00Z') };

    const entries = listTimelineEntries(state.schedules, range, selectSlotContext(state));

    expect(
      entries.map((entry) => `${toMinute(entry.instantMs)} ${entry.compoundId} ${entry.status}`),
    ).toEqual([
      '01-04T07:00 bpc missed',
      '01-04T07:00 tb missed',
      '01-04T07:05 testosterone logged',
      '01-04T07:10 estradiol logged',
      '01-04T20:02 bpc logged',
      '01-05T07:00 bpc skipped',
      '01-05T20:00 bpc logged',
      '01-06T07:00 bpc missed',
      '01-06T20:00 bpc missed',
      '01-07T07:00 bpc missed',
      '01-07T19:00 estradiol missed',
      '01-07T20:00 bpc missed',
      '01-08T07:00 bpc missed',
      '01-08T20:00 bpc missed',
    ]);
  });

  test('reminds at the same times', async () => {
    const { services } = await openFixture();

    const fireTimes = services.notifications
      .getPendingRequests()
      .filter(({ body }) => body.includes('Planned for') && !body.startsWith('Not logged yet'))
      .map(({ fireAtMs }) => toMinute(fireAtMs));

    expect([...new Set(fireTimes)].slice(0, 8)).toEqual([
      '01-14T09:00',
      '01-14T20:00',
      '01-15T07:00',
      '01-15T20:00',
      '01-18T07:00',
      '01-18T20:00',
      '01-19T07:00',
      '01-19T20:00',
    ]);
  });
});

test('the format 1 storage keeps the app lock and the analytics choice', async () => {
  expect((await openStorage()).getState().settings).toMatchObject({
    appLockEnabled: false,
    analyticsEnabled: false,
    colorScheme: 'dark',
    followUpMinutes: 60,
  });
});
