import { buildHormone, buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { listOrderedSites } from '../../domain/sites/siteCatalog';
import { groupSites } from '../../domain/sites/siteList';
import { suggestSite } from '../../domain/sites/rotation';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const OWN_SITE = { id: 'own', name: 'Calf', side: null };
const HORMONE = buildHormone({ id: 'hormone' });
const PEPTIDE = buildPeptide({ id: 'peptide' });

const startWithRoutines = (records = {}) =>
  startStoreWithRecords({ compounds: [HORMONE, PEPTIDE], schedules: [], ...records });

const getCompound = (store, compoundId) =>
  store.getState().compounds.find(({ id }) => id === compoundId);

const suggestSiteId = (store, compoundId) =>
  suggestSite(getCompound(store, compoundId), store.getState())?.id;

describe.each([
  ['an own site that is added', 'own', (actions) => actions.saveSite(OWN_SITE, ['peptide'])],
  ['a site that is switched on', 'hip-L', (actions) => actions.enableSite('hip-L', ['peptide'])],
])('%s under a peptide', (_name, siteId, addSite) => {
  test("joins the end of the peptide's rotation", async () => {
    const store = await startWithRoutines();

    await addSite(store.actions);

    expect(getCompound(store, 'peptide').siteIds).toEqual([...PEPTIDE.siteIds, siteId]);
  });

  test('leaves the hormone alternating its thighs while the peptide uses it', async () => {
    const store = await startWithRoutines();
    await addSite(store.actions);
    const suggestedIds = [];

    for (const day of [1, 3, 5]) {
      suggestedIds.push(suggestSiteId(store, 'hormone'));
      for (const [compoundId, usedSiteId, usedDay] of [
        ['hormone', suggestedIds.at(-1), day],
        ['peptide', siteId, day + 1],
      ]) {
        const takenAt = `2027-01-0${usedDay}T07:00:00.000Z`;
        await store.actions.saveLogs([
          { input: buildLog({ id: takenAt, compoundId, siteId: usedSiteId, takenAt }) },
        ]);
      }
    }

    expect(suggestedIds).toEqual(['thigh-L', 'thigh-R', 'thigh-L']);
  });
});

describe('a resting site', () => {
  async function startWithRestingThigh() {
    const store = await startWithRoutines();
    await store.actions.restSite('thigh-L', ['hormone']);
    return store;
  }

  test.each([
    [
      'a compound with that site is added',
      (actions) => actions.addRoutine(buildHormone({ id: 'new' }), null),
    ],
    [
      'its compound is edited',
      (actions) => actions.updateCompound({ ...HORMONE, defaultAmount: '80' }),
    ],
    [
      'it is switched on under another routine',
      (actions) => actions.enableSite('thigh-L', ['peptide']),
    ],
  ])('stays resting when %s', async (_name, runAction) => {
    const store = await startWithRestingThigh();

    await runAction(store.actions);

    expect(suggestSiteId(store, 'hormone')).toBe('thigh-R');
  });

  test('is not suggested for a compound that is added with it', async () => {
    const store = await startWithRestingThigh();

    await store.actions.addRoutine(buildHormone({ id: 'new' }), null);

    expect(suggestSiteId(store, 'new')).toBe('thigh-R');
  });

  test('returns to its position when it is switched on', async () => {
    const store = await startWithRestingThigh();

    await store.actions.enableSite('thigh-L', ['hormone']);

    expect(suggestSiteId(store, 'hormone')).toBe('thigh-L');
  });
});

test('after the last used site rests and the next one moves to the top, the list shows what next follows', async () => {
  const store = await startWithRoutines({
    compounds: [{ ...HORMONE, siteIds: ['thigh-L', 'thigh-R', 'hip-L'] }],
    logs: [buildLog({ compoundId: 'hormone', siteId: 'thigh-L' })],
  });

  await store.actions.restSite('thigh-L', ['hormone']);
  await store.actions.reorderRotation('hormone', ['thigh-R', 'thigh-L', 'hip-L']);

  expect(groupSites(getCompound(store, 'hormone'), store.getState()).rotation).toMatchObject([
    { site: { id: 'thigh-R' }, nextCompounds: [] },
    { site: { id: 'thigh-L' }, isLastUsed: true, isResting: true },
    { site: { id: 'hip-L' }, nextCompounds: [{ id: 'hormone' }] },
  ]);
});

test('a new order outlasts a restart', async () => {
  const store = await startWithRoutines();

  await store.actions.reorderRotation('hormone', ['thigh-R', 'thigh-L']);

  expect(getCompound(await store.restart(), 'hormone').siteIds).toEqual(['thigh-R', 'thigh-L']);
});

test('undoing a removal returns the site to its position', async () => {
  const store = await startWithRoutines();
  await store.actions.removeSiteFromRotations('thigh-L', ['hormone']);

  await store.actions.restoreRotations([HORMONE]);

  expect(getCompound(store, 'hormone').siteIds).toEqual(['thigh-L', 'thigh-R']);
});

describe("a site of the user's own", () => {
  async function startWithOwnSite() {
    const store = await startWithRoutines();
    await store.actions.saveSite(OWN_SITE, ['hormone']);
    return store;
  }

  test('keeps its position and its rest when it is renamed', async () => {
    const store = await startWithOwnSite();
    await store.actions.reorderRotation('hormone', ['own', 'thigh-L', 'thigh-R']);
    await store.actions.restSite('own', ['hormone']);

    await store.actions.saveSite({ ...OWN_SITE, name: 'Outer calf' }, ['hormone']);

    expect(getCompound(store, 'hormone')).toMatchObject({
      siteIds: ['own', 'thigh-L', 'thigh-R'],
      restingSiteIds: ['own'],
    });
  });

  test('leaves a routine that its form no longer names', async () => {
    const store = await startWithOwnSite();

    await store.actions.saveSite(OWN_SITE, ['peptide']);

    expect(getCompound(store, 'hormone').siteIds).toEqual(['thigh-L', 'thigh-R']);
  });

  test('leaves the list when it is deleted', async () => {
    const { actions, getState } = await startWithOwnSite();

    await actions.deleteSite('own');

    expect(listOrderedSites(getState().sites).at(-1).id).toBe('upperArm-R');
  });

  test('keeps its name for History when it is deleted', async () => {
    const { actions, getState } = await startWithOwnSite();

    await actions.deleteSite('own');

    expect(getState().sites.at(-1).name).toBe('Calf');
  });
});
