import { buildHormone, buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { toBerlinTimestamp } from '../../tests/helpers/slotFixtures';
import { createLogIndex } from '../logs/logIndex';
import {
  addMissingBuiltInSites,
  applySiteSelection,
  getSiteLastUsedAt,
  listOrderedSites,
  listRotationSites,
  reorderSites,
  suggestSite,
} from './rotation';

const HORMONE = buildHormone({ siteIds: ['A', 'B', 'C'] });
const PEPTIDE = buildPeptide({ id: 'peptide', siteIds: ['D', 'E'] });

const buildSites = (disabledIds = []) =>
  ['A', 'B', 'C', 'D', 'E', 'F'].map((id, order) => ({
    id,
    name: id,
    side: null,
    enabled: !disabledIds.includes(id),
    order,
    locationKey: null,
    archivedAt: null,
  }));

const buildUse = (siteId, date, compoundId = 'compound-1') =>
  buildLog({
    id: `${siteId}-${date}`,
    siteId,
    compoundId,
    takenAt: toBerlinTimestamp(`${date} 08:00`),
  });

function suggestSiteId(logs, { disabledIds = ['F'], compounds = [HORMONE, PEPTIDE] } = {}) {
  const records = { sites: buildSites(disabledIds), compounds, logIndex: createLogIndex(logs) };
  return suggestSite(compounds[0], records)?.id ?? null;
}

const listIds = (sites) => sites.map(({ id }) => id).join('');

describe('the suggested site', () => {
  test.each([
    ['is the first one before any use', [], 'A'],
    ['follows the last used one', [buildUse('A', '01-04')], 'B'],
    ['wraps at the end', [buildUse('C', '01-04')], 'A'],
    ['ignores a backdated log', [buildUse('B', '01-11'), buildUse('A', '01-04')], 'C'],
    ['is the first one after a tie', [buildUse('A', '01-04'), buildUse('B', '01-04')], 'A'],
    [
      "ignores the use of another compound's sites",
      [buildUse('A', '01-04'), buildUse('D', '01-05', 'peptide')],
      'B',
    ],
    [
      'follows the use of its own site by another compound',
      [buildUse('A', '01-04'), buildUse('B', '01-05', 'peptide')],
      'C',
    ],
  ])('%s', (_name, logs, expected) => {
    expect(suggestSiteId(logs)).toBe(expected);
  });

  test('passes over a disabled site', () => {
    expect(suggestSiteId([buildUse('A', '01-04')], { disabledIds: ['B'] })).toBe('C');
  });

  test('continues from the position of a last used site that is disabled', () => {
    expect(suggestSiteId([buildUse('B', '01-04')], { disabledIds: ['B'] })).toBe('C');
  });

  test('continues from the position of a site that the compound has released', () => {
    const compounds = [buildHormone({ siteIds: ['A', 'C'] }), PEPTIDE];

    expect(suggestSiteId([buildUse('B', '01-04')], { disabledIds: ['B'], compounds })).toBe('C');
  });

  test('is not moved by the sites that a deleted compound has released', () => {
    const logs = [buildUse('A', '01-04'), buildUse('D', '01-05', 'peptide')];
    const compounds = [HORMONE, { ...PEPTIDE, archivedAt: '2027-01-06T00:00:00.000Z' }];

    expect(suggestSiteId(logs, { disabledIds: ['D', 'E', 'F'], compounds })).toBe('B');
  });

  test('is null where no site of the compound is enabled', () => {
    expect(suggestSiteId([], { disabledIds: ['A', 'B', 'C', 'F'] })).toBeNull();
  });
});

describe('a rotation', () => {
  const compounds = [HORMONE, PEPTIDE];

  test('includes an enabled site that no compound lists', () => {
    const rotations = compounds.map((item) => listRotationSites(item, buildSites(), compounds));

    expect(rotations.map(listIds)).toEqual(['ABCF', 'DEF']);
  });

  test('with empty siteIds has every enabled site', () => {
    const compound = buildHormone({ siteIds: [] });

    expect(listIds(listRotationSites(compound, buildSites(['B']), compounds))).toBe('ACDEF');
  });
});

test("a site's last use is the latest time among its logs", () => {
  const logIndex = createLogIndex([buildUse('A', '01-11'), buildUse('A', '01-04')]);

  expect(getSiteLastUsedAt(logIndex, 'A')).toBe('2027-01-11T07:00:00.000Z');
});

test('a selection enables its sites and disables a released site that no compound lists', () => {
  const selection = { selectedSiteIds: ['A'], releasedSiteIds: ['D', 'F'] };
  const sites = applySiteSelection(buildSites(['A']), selection, [HORMONE, PEPTIDE]);

  expect(listIds(sites.filter(({ enabled }) => enabled))).toBe('ABCDE');
});

test('reordering some sites leaves the others in their positions', () => {
  expect(listIds(listOrderedSites(reorderSites(buildSites(), ['E', 'A', 'C'])))).toBe('EBADCF');
});

test('a missing built-in site is enabled only where a compound lists it', () => {
  const sites = addMissingBuiltInSites([], [buildHormone()]);

  expect(sites.filter(({ enabled }) => enabled).map(({ id }) => id)).toEqual([
    'thigh-L',
    'thigh-R',
  ]);
});
