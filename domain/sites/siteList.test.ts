import { buildHormone, buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { isDuplicateName } from '../input/fieldValidation';
import { createLogIndex } from '../logs/logIndex';
import { addMissingBuiltInSites } from './rotation';
import { groupSites, moveSiteId } from './siteList';

const HORMONE = buildHormone();
const COMPOUNDS = [HORMONE, buildPeptide({ id: 'peptide' })];
const SITES = addMissingBuiltInSites([], COMPOUNDS);
const GROUPS = groupSites(HORMONE, {
  sites: SITES,
  compounds: COMPOUNDS,
  logIndex: createLogIndex([buildLog({ siteId: 'thigh-L' })]),
});

test('the sites of a rotation are numbered, with the last used and the next one marked', () => {
  expect(GROUPS.rotation).toMatchObject([
    { site: { id: 'thigh-L' }, number: 1, isLastUsed: true, isNext: false },
    { site: { id: 'thigh-R' }, number: 2, isLastUsed: false, isNext: true },
  ]);
});

test('the sites of another compound have no number', () => {
  expect(GROUPS.otherRotations).toMatchObject([
    { site: { id: 'lowerAbdomen-L' }, number: null },
    { site: { id: 'lowerAbdomen-R' }, number: null },
  ]);
});

test.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
])('a site moves to index %i', (toIndex, expectedIds) => {
  expect(moveSiteId(['a', 'b', 'c'], 'b', toIndex)).toEqual(expectedIds);
});

test('a name that differs only in case and spacing is a duplicate', () => {
  expect(isDuplicateName(' left  THIGH', ['Left thigh'])).toBe(true);
});

test('a name that extends another is no duplicate', () => {
  expect(isDuplicateName('Left thigh, outer', ['Left thigh'])).toBe(false);
});
