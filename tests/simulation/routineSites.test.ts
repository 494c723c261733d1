import fc from 'fast-check';

import { buildHormone, buildLog } from '../../dev/sampleData/recordBuilders';
import { groupSites } from '../../domain/sites/siteList';
import { startStoreWithRecords } from '../helpers/startStoreWithRecords';
import { getRunCount } from './runCount';

const SITE_IDS = ['thigh-L', 'thigh-R', 'hip-L', 'hip-R', 'lowerAbdomen-L'];
const COMPOUND_IDS = ['first', 'second', 'third'];

const findCompound = ({ compounds }, compoundId) => compounds.find(({ id }) => id === compoundId);

/** Everything that a user can do under the routine of `id`. */
const COMMANDS = {
  addRoutine: ({ actions }, { id, siteIds }) =>
    actions.addRoutine(buildHormone({ id, siteIds }), null),
  updateCompound: ({ actions }, { id, siteIds }) =>
    actions.updateCompound(buildHormone({ id, siteIds })),
  deleteCompound: ({ actions }, { id }) => actions.deleteCompound(id),
  selectSites: ({ actions }, { id, siteIds }) => actions.selectRotationSites(id, siteIds),
  enableSite: ({ actions }, { id, siteId }) => actions.enableSite(siteId, [id]),
  restSite: ({ actions }, { id, siteId }) => actions.restSite(siteId, [id]),
  removeSite: ({ actions }, { id, siteId }) => actions.removeSiteFromRotations(siteId, [id]),
  reverseOrder: ({ actions, getState }, { id }) =>
    actions.reorderRotation(id, [...(findCompound(getState(), id)?.siteIds ?? [])].reverse()),
  addOwnSite: ({ actions }, { id }, index) =>
    actions.saveSite({ id: `own-${index}`, name: `Own ${index}`, side: null }, [id]),
  saveLog: ({ actions, getState }, { id, siteId }, index) =>
    findCompound(getState(), id) &&
    actions.saveLogs([{ input: buildLog({ id: `log-${index}`, compoundId: id, siteId }) }]),
};

const commandArbitrary = fc.record({
  type: fc.constantFrom(...Object.keys(COMMANDS)),
  id: fc.constantFrom(...COMPOUND_IDS),
  siteId: fc.constantFrom(...SITE_IDS),
  siteIds: fc.shuffledSubarray(SITE_IDS),
});

/** The rows that Sites shows for each routine other than `compoundId`. */
const listOtherRotations = (state, compoundId) =>
  state.compounds
    .filter(({ id }) => id !== compoundId)
    .map((compound) =>
      groupSites(compound, state).rotation.map(({ site, isEnabled }) => [site.id, isEnabled]),
    );

test("no action on one routine changes another's sites, their order or their switches", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 25, size: 'max' }),
      async (commands) => {
        const store = await startStoreWithRecords({
          compounds: [
            buildHormone({ id: 'first' }),
            buildHormone({ id: 'second', siteIds: SITE_IDS }),
          ],
          schedules: [],
        });
        for (const [index, command] of commands.entries()) {
          const expected = listOtherRotations(store.getState(), command.id);

          await COMMANDS[command.type](store, command, index);

          expect(listOtherRotations(store.getState(), command.id)).toEqual(expected);
        }
        store.stop();
      },
    ),
    { seed: 1, numRuns: getRunCount(50) },
  );
});
