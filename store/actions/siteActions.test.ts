import { listOrderedSites, listRotationSites } from '../../domain/sites/rotation';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const OWN_SITE = { id: 'own', name: 'Left calf', side: null };

async function startWithOwnSite() {
  const store = await startStoreWithRecords();
  await store.actions.saveSite(OWN_SITE);
  return store;
}

function listRotationIds(store) {
  const { compounds, sites } = store.getState();
  return listRotationSites(compounds[0], sites, compounds).map(({ id }) => id);
}

test('a site of the user joins the end of the rotation', async () => {
  expect(listRotationIds(await startWithOwnSite())).toEqual(['thigh-L', 'thigh-R', 'own']);
});

test('renaming a site keeps its position and its switch', async () => {
  const { actions, getState } = await startWithOwnSite();
  await actions.setSiteEnabled('own', false);

  await actions.saveSite({ ...OWN_SITE, name: 'Calf' });

  expect(getState().sites.at(-1)).toMatchObject({ name: 'Calf', order: 16, enabled: false });
});

test('a new order outlasts a restart', async () => {
  const store = await startWithOwnSite();

  await store.actions.reorderSites(['own', 'thigh-L', 'thigh-R']);

  expect(listRotationIds(await store.restart())).toEqual(['own', 'thigh-L', 'thigh-R']);
});

test('a deleted site leaves the list', async () => {
  const { actions, getState } = await startWithOwnSite();

  await actions.deleteSite('own');

  expect(listOrderedSites(getState().sites).at(-1).id).toBe('upperArm-R');
});

test('a deleted site keeps its name for History', async () => {
  const { actions, getState } = await startWithOwnSite();

  await actions.deleteSite('own');

  expect(getState().sites.at(-1)).toMatchObject({ name: 'Left calf', enabled: false });
});
