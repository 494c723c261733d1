import { buildReading, buildVial } from '../../dev/sampleData/recordBuilders';
import {
  buildStockContext,
  buildVialLog,
  buildVialStatus,
} from '../../tests/helpers/buildVialStatus';
import { toBerlinTimestamp, toInstantMs } from '../../tests/helpers/slotFixtures';
import { listVialStatuses } from '../supplies/vials';
import {
  findSpareVial,
  findVialForNewLog,
  findVialToReplace,
  hasEnoughLeft,
  listLinkableVials,
} from './logVial';

const NOW = '01-14 12:00';
const ACTIVE = buildVialStatus({ id: 'active' });
const EMPTY = buildVialStatus({ id: 'empty', stockReading: buildReading(0) });
const EXPIRED = buildVialStatus({ id: 'expired', expiresAt: '2027-01-10' });
const ARCHIVED = buildVialStatus({
  id: 'archived',
  openedAt: '2027-01-01',
  createdAt: '2027-01-05T00:00:00.000Z',
  archivedAt: '2027-01-10T00:00:00.000Z',
});

const toLogTime = (dateTime) => ({
  takenAtMs: toInstantMs(dateTime),
  date: `2027-${dateTime.slice(0, 5)}`,
});

function findVialId(dateTime, vials, logs = []) {
  const context = buildStockContext(logs);
  const statuses = listVialStatuses(vials, context);
  return findVialForNewLog(statuses, toLogTime(dateTime), context)?.vial.id ?? null;
}

describe('the vial for a log made now', () => {
  const older = buildVial({ id: 'older', openedAt: '2026-12-01' });
  const newer = buildVial({ id: 'newer' });

  test('is the one last used', () => {
    expect(findVialId(NOW, [older, newer], [buildVialLog('newer', '01-04 08:00')])).toBe('newer');
  });

  test('is the oldest where none was used', () => {
    expect(findVialId(NOW, [newer, older])).toBe('older');
  });

  test('is one that was unsealed after the last log', () => {
    const unsealed = { ...newer, unsealedAt: toBerlinTimestamp('01-13 08:00') };

    expect(findVialId(NOW, [older, unsealed], [buildVialLog('older', '01-04 08:00')])).toBe(
      'newer',
    );
  });

  test('does not follow a log dated ahead of now', () => {
    const logs = [buildVialLog('newer', '01-04 08:00'), buildVialLog('older', '12-01 08:00')];

    expect(findVialId(NOW, [older, newer], logs)).toBe('newer');
  });

  test('may have an opening date ahead of now', () => {
    expect(findVialId(NOW, [buildVial({ openedAt: '2028-01-14' })])).toBe('vial-1');
  });

  test.each([
    ['empty', { stockReading: buildReading(0) }],
    ['expired', { expiresAt: '2027-01-13' }],
    ['archived', { archivedAt: '2027-01-10T00:00:00.000Z' }],
    ['sealed', { openedAt: null }],
  ])('is never one that is %s', (_state, fields) => {
    expect(findVialId(NOW, [buildVial(fields)])).toBeNull();
  });
});

describe('the vial for a backdated log', () => {
  const newVial = buildVial({ id: 'new', openedAt: '2027-01-11' });
  const logs = [buildVialLog('old', '01-04 08:00'), buildVialLog('new', '01-11 08:00')];

  test.each([
    ['is still usable', {}],
    ['ran empty with its last log', { totalDoses: 1 }],
    ['was corrected to empty', { stockReading: buildReading(0, toBerlinTimestamp('01-11 07:00')) }],
    ['has expired since', { expiresAt: '2027-01-10' }],
    ['was archived', { archivedAt: toBerlinTimestamp('01-11 07:00') }],
  ])('is the one in use on that date, which %s', (_name, fields) => {
    const vials = [buildVial({ id: 'old', ...fields }), newVial];

    expect(findVialId('01-07 08:00', vials, logs)).toBe('old');
  });

  test('is the new one from its opening date on', () => {
    const vials = [buildVial({ id: 'old', totalDoses: 1 }), newVial];

    expect(findVialId('01-11 07:00', vials, logs)).toBe('new');
  });

  test('is one that was unsealed later on that day', () => {
    const unsealedVial = { ...newVial, unsealedAt: toBerlinTimestamp('01-11 09:00') };

    expect(findVialId('01-11 08:00', [buildVial({ id: 'old' }), unsealedVial], [logs[0]])).toBe(
      'new',
    );
  });

  test('stays the only vial, although that was opened later', () => {
    expect(findVialId('01-07 08:00', [newVial])).toBe('new');
  });

  test('is not one that was finished months before', () => {
    const archivedAt = '2026-06-01T00:00:00.000Z';
    const vials = [buildVial({ id: 'old', openedAt: '2026-01-01', archivedAt }), newVial];

    expect(findVialId('01-07 08:00', vials)).toBe('new');
  });
});

describe('listLinkableVials', () => {
  const listIds = (dateTime, linkedVialIds = []) =>
    listLinkableVials(
      [EXPIRED, EMPTY, ARCHIVED, ACTIVE],
      { ...toLogTime(dateTime), linkedVialIds },
      buildStockContext(),
    ).map(({ vial }) => vial.id);

  test('lists usable vials, then expired ones', () => {
    expect(listIds(NOW)).toEqual(['active', 'expired']);
  });

  test('lists an empty vial that the log already links', () => {
    expect(listIds(NOW, ['empty'])).toContain('empty');
  });

  test('lists a vial that was archived after the log', () => {
    expect(listIds('01-07 08:00')).toContain('archived');
  });

  test.each([
    ['for 30 days after its last log', '02-03 08:00', ['residue']],
    ['no longer after 30 days', '02-03 08:01', []],
  ])('lists a vial with a residue %s', (_name, dateTime, expected) => {
    const logs = [buildVialLog('residue', '01-04 08:00'), buildVialLog('next', '01-11 08:00')];
    const status = buildVialStatus({ id: 'residue', totalMl: 0.8 }, logs);
    const time = { ...toLogTime(dateTime), linkedVialIds: [] };

    const statuses = listLinkableVials([status], time, buildStockContext(logs));

    expect(statuses.map(({ vial }) => vial.id)).toEqual(expected);
  });
});

describe('findVialToReplace', () => {
  test('finds the only vial once it is empty', () => {
    expect(findVialToReplace([EMPTY])).toBe(EMPTY);
  });

  test('finds none while a vial is usable', () => {
    expect(findVialToReplace([EMPTY, ACTIVE])).toBeNull();
  });

  test('finds none once the newest vial is archived', () => {
    expect(findVialToReplace([EMPTY, ARCHIVED])).toBeNull();
  });
});

describe('hasEnoughLeft', () => {
  const stockReading = buildReading(0.2, toBerlinTimestamp('01-10 08:00'));
  const status = buildVialStatus({ totalMl: 10, stockReading }, [
    buildVialLog('vial-1', '01-04 08:00'),
  ]);

  test.each([
    ['a volume above the remainder', NOW, 0.21, false],
    ['exactly the remainder', NOW, 0.2, true],
    ['no amount yet, after a larger dose', NOW, null, false],
    ['a log from before the reading', '01-07 08:00', 0.5, true],
  ])('for %s', (_name, dateTime, drawnMl, expected) => {
    expect(hasEnoughLeft(status, { takenAtMs: toInstantMs(dateTime), drawnMl })).toBe(expected);
  });

  test('compares no volume with a count of doses', () => {
    expect(hasEnoughLeft(ACTIVE, { takenAtMs: toInstantMs(NOW), drawnMl: 11 })).toBe(true);
  });
});

test('a vial that holds less is no spare', () => {
  const smallVial = buildVialStatus({ id: 'small', totalMl: 0.1 });
  const status = buildVialStatus({ totalMl: 0.2 });

  expect(findSpareVial(status, [status, smallVial])).toBeNull();
});
