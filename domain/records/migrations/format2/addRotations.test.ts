import fc from 'fast-check';

import { buildLog } from '../../../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../../../logs/logIndex';
import { isSiteEnabled, suggestSite } from '../../../sites/rotation';
import { addRotations } from './addRotations';

const SITE_IDS = [...'ABCDE'];
const DELETED_AT = '2027-01-01T00:00:00.000Z';

const buildSites = (disabledIds = '', orderedIds = 'ABCDE') =>
  SITE_IDS.map((id) => ({
    id,
    enabled: !disabledIds.includes(id),
    order: orderedIds.indexOf(id),
    archivedAt: null,
  }));

const buildCompounds = (...siteIdLists) =>
  siteIdLists.map((siteIds, index) => ({
    id: `compound-${index}`,
    siteIds: [...siteIds],
    archivedAt: null,
  }));

/** Each rotation as its site ids, with a resting site in lower case. */
const migrateRotations = (collections) =>
  addRotations(collections, {}).compounds.map(({ siteIds, restingSiteIds }) =>
    siteIds.map((id) => (restingSiteIds.includes(id) ? id.toLowerCase() : id)).join(''),
  );

test.each([
  [
    'an enabled site that no compound listed joins each',
    ['AB', 'CD'],
    buildSites(),
    ['ABE', 'CDE'],
  ],
  [
    'a compound that listed none gets every enabled site',
    ['AB', 'C', ''],
    buildSites('DE'),
    ['AB', 'C', 'ABC'],
  ],
  ['a listed site that was disabled rests', ['ABC'], buildSites('BDE'), ['AbC']],
  ['the shared order becomes the order of each', ['ABC'], buildSites('DE', 'CABDE'), ['CAB']],
  ['listed sites outlast the loss of the site records', ['AB'], undefined, ['AB']],
])('%s', (_name, siteIdLists, sites, expected) => {
  expect(migrateRotations({ compounds: buildCompounds(...siteIdLists), sites })).toEqual(expected);
});

/** The rules of format 1. */
function computeFormat1Rotation(compound, { compounds, sites, logs }) {
  const isListed = (id) => compound.siteIds.length === 0 || compound.siteIds.includes(id);
  const positions = sites
    .filter(({ id }) => isListed(id) || !compounds.some(({ siteIds }) => siteIds.includes(id)))
    .sort((first, second) => first.order - second.order);
  const uses = positions.flatMap(({ id, enabled }, index) => {
    const log = logs.findLast(({ siteId }) => siteId === id);
    const isCounted = log && (enabled || isListed(id) || log.compoundId === compound.id);
    return isCounted ? { index, takenAt: log.takenAt } : [];
  });
  const latestUses = uses.filter((use) => uses.every(({ takenAt }) => takenAt <= use.takenAt));
  const startIndex = latestUses.length === 1 ? latestUses[0].index + 1 : 0;
  return {
    enabledIds: positions.filter(({ enabled }) => enabled).map(({ id }) => id),
    nextId: [...positions, ...positions].slice(startIndex).find(({ enabled }) => enabled)?.id,
  };
}

const format1Arbitrary = fc
  .record({
    siteIdLists: fc.array(fc.shuffledSubarray(SITE_IDS), { minLength: 2, maxLength: 3 }),
    disabledIds: fc.subarray(SITE_IDS),
    orderedIds: fc.shuffledSubarray(SITE_IDS, { minLength: SITE_IDS.length }),
    uses: fc.array(
      fc.tuple(fc.integer({ min: 1, max: 9 }), fc.constantFrom(...SITE_IDS), fc.nat(1)),
    ),
  })
  .map(({ siteIdLists, disabledIds, orderedIds, uses }) => ({
    compounds: buildCompounds(...siteIdLists),
    sites: buildSites(disabledIds, orderedIds).map((site) =>
      site.id === disabledIds[0] ? { ...site, archivedAt: DELETED_AT } : site,
    ),
    logs: [...uses].sort().map(([day, siteId, compoundIndex], index) =>
      buildLog({
        id: `log-${index}`,
        siteId,
        compoundId: `compound-${compoundIndex}`,
        takenAt: `2027-01-0${day}T07:00:00.000Z`,
      }),
    ),
  }));

test('every routine keeps its enabled sites, their order and its suggestion', () => {
  fc.assert(
    fc.property(format1Arbitrary, (collections) => {
      const records = {
        sites: collections.sites,
        logIndex: createLogIndex(collections.logs),
        nowMs: Date.parse('2027-02-01'),
      };

      const rotations = addRotations(collections, {}).compounds.map((compound) => ({
        enabledIds: compound.siteIds.filter((id) => isSiteEnabled(compound, id)),
        nextId: suggestSite(compound, records)?.id,
      }));

      expect(rotations).toEqual(
        collections.compounds.map((compound) => computeFormat1Rotation(compound, collections)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
