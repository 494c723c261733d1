import { buildVial } from '../../dev/sampleData/recordBuilders';
import { buildVialStatus } from '../../tests/helpers/buildVialStatus';
import { createLogIndex } from '../logs/logIndex';
import { canUnarchiveVial, groupVials } from './vialList';

const ARCHIVED_AT = '2027-01-10T00:00:00.000Z';

describe('groupVials', () => {
  const { usableVials, finishedVials } = groupVials([
    buildVialStatus({ id: 'archived', openedAt: '2027-01-09', archivedAt: ARCHIVED_AT }),
    buildVialStatus({ id: 'empty', correctionAmount: -10 }),
    buildVialStatus({ id: 'expired', openedAt: '2027-01-02', expiresAt: '2027-01-03' }),
    buildVialStatus({ id: 'active' }),
    buildVialStatus({ id: 'low', openedAt: '2027-01-05', correctionAmount: -8 }),
  ]);

  test('puts a low vial before an older active one', () => {
    expect(usableVials.map(({ vial }) => vial.id)).toEqual(['low', 'active']);
  });

  test('orders finished vials newest first, with archived ones last', () => {
    expect(finishedVials.map(({ vial }) => vial.id)).toEqual(['expired', 'empty', 'archived']);
  });
});

describe('canUnarchiveVial at the free limit', () => {
  const records = {
    schedules: [],
    vials: [buildVial({ id: 'first' }), buildVial({ id: 'second' })],
    logIndex: createLogIndex([]),
    settings: { isPro: false, proEndedAt: null },
  };

  test('refuses a vial that would be usable', () => {
    expect(canUnarchiveVial(buildVial({ archivedAt: ARCHIVED_AT }), records, '2027-01-14')).toBe(
      false,
    );
  });

  test('allows an empty vial', () => {
    const vial = buildVial({ archivedAt: ARCHIVED_AT, correctionAmount: -10 });
    expect(canUnarchiveVial(vial, records, '2027-01-14')).toBe(true);
  });
});
