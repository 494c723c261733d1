import { buildHormone, buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { toBerlinTimestamp } from '../../tests/helpers/slotFixtures';
import { isDuplicateName } from '../input/fieldValidation';
import { createLogIndex } from '../logs/logIndex';
import { addMissingBuiltInSites } from './siteCatalog';
import { groupSites } from './siteList';

const HORMONE = buildHormone();
const PEPTIDE = buildPeptide({ id: 'peptide', siteIds: ['lowerAbdomen-L', 'thigh-L'] });
const OWN_SITE = { id: 'own', name: 'Calf', order: 16, locationKey: null, archivedAt: null };

/** On 14 June at 07:00 in Berlin, after a use of the left thigh at each of `dateTimes`. */
const groupSitesAfterUses = (compound, dateTimes, compounds = [HORMONE, PEPTIDE]) =>
  groupSites(compound, {
    sites: [...addMissingBuiltInSites([]), OWN_SITE],
    compounds,
    logIndex: createLogIndex(
      dateTimes.map((id) => buildLog({ id, siteId: 'thigh-L', takenAt: toBerlinTimestamp(id) })),
    ),
    nowMs: Date.parse(toBerlinTimestamp('06-14 07:00')),
    displayTimeZone: 'Europe/Berlin',
  });

const summarizeLeftThigh = (dateTimes) => groupSitesAfterUses(HORMONE, dateTimes).rotation[0];

test('a rotation marks its last used and its next site', () => {
  expect(groupSitesAfterUses(HORMONE, ['06-10 08:00']).rotation).toMatchObject([
    { site: { id: 'thigh-L' }, isLastUsed: true, nextCompounds: [] },
    { site: { id: 'thigh-R' }, isLastUsed: false, nextCompounds: [HORMONE] },
  ]);
});

test("the user's own sites lead those outside the rotation", () => {
  expect(groupSitesAfterUses(HORMONE, []).others[0].site).toBe(OWN_SITE);
});

test.each([
  [[], null],
  [['06-14 00:10'], 0],
  [['06-13 23:50'], 1],
  [['06-04 08:00', '06-01 08:00'], 10],
  [['06-04 08:00', '12-01 08:00'], 10],
])('after uses at %j, the calendar days since the last are %s', (dateTimes, expected) => {
  expect(summarizeLeftThigh(dateTimes).daysSinceUse).toBe(expected);
});

test('only the uses of the past twelve weeks are counted', () => {
  const dateTimes = ['03-21 08:00', '03-23 08:00', '06-13 08:00', '12-01 08:00'];

  expect(summarizeLeftThigh(dateTimes).recentUseCount).toBe(2);
});

describe('with all routines in view', () => {
  test('a site lists the routines that have it', () => {
    expect(groupSitesAfterUses(null, []).rotation).toMatchObject([
      { site: { id: 'thigh-L' }, compounds: [HORMONE, PEPTIDE] },
      { site: { id: 'thigh-R' }, compounds: [HORMONE] },
      { site: { id: 'lowerAbdomen-L' }, compounds: [PEPTIDE] },
    ]);
  });

  test('a site that only one of its routines rests is enabled', () => {
    const hormone = buildHormone({ restingSiteIds: ['thigh-L'] });

    expect(groupSitesAfterUses(null, [], [hormone, PEPTIDE]).rotation[0]).toMatchObject({
      isEnabled: true,
      restingCompounds: [hormone],
    });
  });
});

test('a name that differs only in case and spacing is a duplicate', () => {
  expect(isDuplicateName(' left  THIGH', ['Left thigh'])).toBe(true);
});

test('a name that extends another is no duplicate', () => {
  expect(isDuplicateName('Left thigh, outer', ['Left thigh'])).toBe(false);
});
