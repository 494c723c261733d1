import { buildHormone, buildReading, buildVial } from '../../dev/sampleData/recordBuilders';
import {
  buildStockContext,
  buildVialLog,
  buildVialStatus,
} from '../../tests/helpers/buildVialStatus';
import {
  getRoutineStock,
  hasFutureOpening,
  isNextVialDue,
  listFinishedVials,
} from './routineStock';

const SEALED = buildVial({ id: 'sealed', openedAt: null });

const getStock = (vials, logs = []) =>
  getRoutineStock(buildHormone(), vials, buildStockContext(logs));

test.each([
  ['has plenty left', {}, null],
  ['is low', { stockReading: buildReading(2) }, SEALED],
  ['is low but untouched', { totalDoses: 1 }, null],
  ['expires in three days', { expiresAt: '2027-01-17' }, SEALED],
  ['expires in four days', { expiresAt: '2027-01-18' }, null],
  ['is empty', { stockReading: buildReading(0) }, SEALED],
])('the vial to open while the open one %s', (_name, fields, expected) => {
  expect(getStock([buildVial(fields), SEALED]).vialToOpen).toBe(expected);
});

const listOpeningOrder = (expiryDates) =>
  getStock(expiryDates.map((expiresAt) => ({ ...SEALED, expiresAt }))).sealedVials.map(
    ({ expiresAt }) => expiresAt,
  );

test('sealed vials are opened by their printed date', () => {
  expect(listOpeningOrder([null, '2027-09-01', '2027-03-01'])).toEqual([
    '2027-03-01',
    '2027-09-01',
    null,
  ]);
});

test('an expired sealed vial is never opened', () => {
  expect(listOpeningOrder(['2027-01-13'])).toEqual([]);
});

test('sealed vials with the same label are one refill', () => {
  const vials = [SEALED, { ...SEALED, id: 'same' }, { ...SEALED, id: 'other', totalDoses: 5 }];

  expect(getStock(vials).refills.map(({ vialIds }) => vialIds)).toEqual([
    ['sealed', 'same'],
    ['other'],
  ]);
});

describe('the change of vial', () => {
  const expiredVial = buildVial({ id: 'A', expiresAt: '2027-01-13' });
  const spare = buildVial({ id: 'B', concentrationMgPerMl: 100 });
  const lastLog = buildVialLog('A', '01-04 08:00');

  test.each([
    ['after a log', [lastLog]],
    ['before the first log', []],
  ])('names the expired vial and both concentrations %s', (_name, logs) => {
    expect(getStock([expiredVial, spare], logs).change).toMatchObject({
      previousVial: { vial: { id: 'A' } },
      concentrations: { previous: 200, next: 100 },
    });
  });

  test('ends with the first log from the spare', () => {
    const logs = [lastLog, buildVialLog('B', '01-14 08:00', { concentrationMgPerMl: 100 })];

    expect(getStock([expiredVial, spare], logs).change).toBeNull();
  });

  test('is not shown on Today where an empty vial is followed by one of the same concentration', () => {
    const vials = [buildVial({ id: 'A', totalDoses: 1 }), buildVial({ id: 'B' })];

    expect(getStock(vials, [lastLog]).change).toBeNull();
  });
});

test('an opening date a year ahead is reported where it sets the use-by date', () => {
  const status = buildVialStatus({ openedAt: '2028-01-14', useWithinDayCount: 28 });

  expect(hasFutureOpening(status, '2027-01-14')).toBe(true);
});

test('finished vials come newest first, archived ones last', () => {
  const statuses = [
    buildVialStatus({
      id: 'archived',
      openedAt: '2027-01-05',
      archivedAt: '2027-01-10T00:00:00.000Z',
    }),
    buildVialStatus({ id: 'old', openedAt: '2026-12-01', stockReading: buildReading(0) }),
    buildVialStatus({ id: 'active' }),
    buildVialStatus({ id: 'new', expiresAt: '2027-01-10' }),
  ];

  expect(listFinishedVials(statuses).map(({ vial }) => vial.id)).toEqual([
    'new',
    'old',
    'archived',
  ]);
});

test.each([
  ['a sealed vial', 7, true, [SEALED]],
  ['a sealed vial', 8, false, [SEALED]],
  ['no sealed vial', 14, true, []],
  ['no sealed vial', 15, false, []],
])(
  'with %s and %i days to the injection, the next vial is due: %s',
  (_name, dayCount, isDue, vials) => {
    expect(isNextVialDue(getStock(vials), dayCount, 14)).toBe(isDue);
  },
);
