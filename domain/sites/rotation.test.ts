import { buildLog } from '../../dev/sampleData/recordBuilders';
import { toBerlinTimestamp } from '../../tests/helpers/slotFixtures';
import { createLogIndex } from '../logs/logIndex';
import { moveSiteId, selectRotationSites, suggestSite } from './rotation';

const NOW_MS = Date.parse(toBerlinTimestamp('01-14 08:00'));

const buildUse = (siteId, dateTime, compoundId = 'compound-1') =>
  buildLog({
    id: `${siteId}-${dateTime}`,
    siteId,
    compoundId,
    takenAt: toBerlinTimestamp(dateTime),
  });

const USE_OF_A = buildUse('A', '01-04 08:00');
const USE_OF_B = buildUse('B', '01-11 08:00');

function suggestSiteId(logs, { siteIds = 'ABC', restingIds = '', deletedIds = '' } = {}) {
  const sites = [...'ABCD'].map((id) => ({
    id,
    archivedAt: deletedIds.includes(id) ? USE_OF_B.takenAt : null,
  }));
  const rotation = { siteIds: [...siteIds], restingSiteIds: [...restingIds] };
  return (
    suggestSite(rotation, { sites, logIndex: createLogIndex(logs), nowMs: NOW_MS })?.id ?? null
  );
}

describe('the suggested site', () => {
  test.each([
    ['is the first one before any use', [], 'A'],
    ['follows the last used one', [USE_OF_A], 'B'],
    ['wraps at the end', [buildUse('C', '01-04 08:00')], 'A'],
    ['ignores a backdated log', [USE_OF_B, USE_OF_A], 'C'],
    ['is the first one after a tie', [USE_OF_A, buildUse('B', '01-04 08:00')], 'A'],
    [
      'ignores the use of a site outside the rotation',
      [USE_OF_A, buildUse('D', '01-05 08:00')],
      'B',
    ],
    [
      'follows the use of its own site by another compound',
      [USE_OF_A, buildUse('B', '01-05 08:00', 'peptide')],
      'C',
    ],
    ['follows a log dated five minutes ahead', [USE_OF_A, buildUse('B', '01-14 08:05')], 'C'],
    ['ignores a log dated six minutes ahead', [USE_OF_A, buildUse('B', '01-14 08:06')], 'B'],
    [
      'follows the earlier use of a site that also has a future log',
      [USE_OF_B, buildUse('B', '12-01 08:00')],
      'C',
    ],
  ])('%s', (_name, logs, expected) => {
    expect(suggestSiteId(logs)).toBe(expected);
  });

  test.each([
    ["follows the rotation's own order", [USE_OF_A], { siteIds: 'BAC' }, 'C'],
    ['passes over a resting site', [USE_OF_A], { restingIds: 'B' }, 'C'],
    ['passes over a deleted site', [USE_OF_A], { deletedIds: 'B' }, 'C'],
    ['continues from a last used site that rests', [USE_OF_B], { restingIds: 'B' }, 'C'],
    ['continues from a last used site that is deleted', [USE_OF_B], { deletedIds: 'B' }, 'C'],
    ['follows the use before that of a removed site', [USE_OF_A, USE_OF_B], { siteIds: 'AC' }, 'C'],
    ['is null where every site rests', [], { restingIds: 'ABC' }, null],
    ['is null where no site is chosen', [], { siteIds: '' }, null],
  ])('%s', (_name, logs, options, expected) => {
    expect(suggestSiteId(logs, options)).toBe(expected);
  });
});

describe('a selection of sites', () => {
  const rotation = { siteIds: ['C', 'B', 'A'], restingSiteIds: ['B'] };

  test('keeps the order of retained sites and appends new ones', () => {
    expect(selectRotationSites(rotation, ['D', 'A', 'C'], []).siteIds).toEqual(['C', 'A', 'D']);
  });

  test('keeps a retained site resting', () => {
    expect(selectRotationSites(rotation, ['A', 'B'], []).restingSiteIds).toEqual(['B']);
  });

  test('takes over no rest from a deleted compound', () => {
    const compounds = [{ ...rotation, archivedAt: USE_OF_A.takenAt }];

    expect(selectRotationSites(undefined, ['B'], compounds).restingSiteIds).toEqual([]);
  });
});

test.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
])('a site moves to index %i', (toIndex, expectedIds) => {
  expect(moveSiteId(['a', 'b', 'c'], 'b', toIndex)).toEqual(expectedIds);
});
