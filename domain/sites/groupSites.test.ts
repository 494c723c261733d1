import { buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../logs/logIndex';
import { hasSameSite, setSameSite, suggestGroupSites } from './groupSites';
import { addMissingBuiltInSites } from './siteCatalog';

const SITE_IDS = ['flank-L', 'flank-R', 'thigh-L'];
const BOTH = setSameSite([], ['a', 'b'], true);

function suggestSiteIds(sameSitePairs, { first = {}, second = {}, logs = [] } = {}) {
  const compounds = [
    buildPeptide({ id: 'a', siteIds: SITE_IDS, ...first }),
    buildPeptide({ id: 'b', siteIds: SITE_IDS, ...second }),
  ];
  const records = {
    sites: addMissingBuiltInSites([]),
    logIndex: createLogIndex(logs),
    nowMs: Date.UTC(2027, 5, 1),
  };
  return suggestGroupSites(compounds, sameSitePairs, records).map((site) => site?.id);
}

test('routines that share a rotation get consecutive sites', () => {
  const logs = [buildLog({ siteId: 'flank-L' })];
  expect(suggestSiteIds([], { logs })).toEqual(['flank-R', 'thigh-L']);
});

test('a routine with only the taken site still gets it', () => {
  expect(suggestSiteIds([], { second: { siteIds: ['flank-L'] } })).toEqual(['flank-L', 'flank-L']);
});

test('the same site passes over one that rests for any of the routines', () => {
  const second = { restingSiteIds: ['flank-L'] };
  expect(suggestSiteIds(BOTH, { second })).toEqual(['flank-R', 'flank-R']);
});

test.each([
  [['b', 'a'], true],
  [['a', 'c'], false],
  [['a', 'b', 'c'], false],
])('"Same site" for a and b applies to %j: %s', (compoundIds, expected) => {
  expect(hasSameSite(BOTH, compoundIds)).toBe(expected);
});

test('turning "Same site" off leaves other routines as they are', () => {
  const allThree = setSameSite([], ['a', 'b', 'c'], true);
  expect(hasSameSite(setSameSite(allThree, ['a', 'b'], false), ['a', 'c'])).toBe(true);
});
