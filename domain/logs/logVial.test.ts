import { buildVialStatus } from '../../tests/helpers/buildVialStatus';
import {
  findReplacementReason,
  findVialForNewLog,
  listLinkableVials,
  listLinkWarnings,
} from './logVial';

const ACTIVE = buildVialStatus({ id: 'active' });
const EMPTY = buildVialStatus({ id: 'empty', correctionAmount: -10 });
const EXPIRED = buildVialStatus({ id: 'expired', expiresAt: '2027-01-10' });
const ARCHIVED = buildVialStatus({
  id: 'archived',
  openedAt: '2027-01-05',
  archivedAt: '2027-01-10T00:00:00.000Z',
});

describe('listLinkableVials', () => {
  test('lists usable vials, then expired ones', () => {
    const statuses = listLinkableVials([EXPIRED, EMPTY, ARCHIVED, ACTIVE], null);
    expect(statuses.map(({ vial }) => vial.id)).toEqual(['active', 'expired']);
  });

  test('lists an empty vial that the log already links', () => {
    expect(listLinkableVials([EMPTY], 'empty')).toEqual([EMPTY]);
  });
});

describe('findVialForNewLog', () => {
  test("takes a vial opened on the log's date", () => {
    expect(findVialForNewLog([ACTIVE], '2027-01-01')).toBe(ACTIVE);
  });

  test("never takes a vial opened after the log's date", () => {
    expect(findVialForNewLog([ACTIVE], '2026-12-31')).toBeNull();
  });
});

describe('findReplacementReason', () => {
  test('names the state of the only vial', () => {
    expect(findReplacementReason([EMPTY])).toBe('empty');
  });

  test('finds none while a vial is usable', () => {
    expect(findReplacementReason([EMPTY, ACTIVE])).toBeNull();
  });

  test('finds none once the newest vial is archived', () => {
    expect(findReplacementReason([EMPTY, ARCHIVED])).toBeNull();
  });
});

describe('listLinkWarnings', () => {
  const smallVial = buildVialStatus({ totalMl: 0.2 });

  test('warns of a log after the expiry date', () => {
    expect(listLinkWarnings(EXPIRED, { date: '2027-01-11', volumeMl: null })).toEqual([
      { type: 'expired', expiresAt: '2027-01-10' },
    ]);
  });

  test('accepts a log on the expiry date', () => {
    expect(listLinkWarnings(EXPIRED, { date: '2027-01-10', volumeMl: null })).toEqual([]);
  });

  test('warns of a volume above the remainder', () => {
    expect(listLinkWarnings(smallVial, { date: '2027-01-14', volumeMl: 0.21 })).toEqual([
      { type: 'exceedsRemainder', remainingMl: 0.2 },
    ]);
  });

  test('accepts exactly the remainder', () => {
    expect(listLinkWarnings(smallVial, { date: '2027-01-14', volumeMl: 0.2 })).toEqual([]);
  });

  test('compares no volume with a count of doses', () => {
    expect(listLinkWarnings(ACTIVE, { date: '2027-01-14', volumeMl: 11 })).toEqual([]);
  });
});
