import { findPlannedAmount, setPlannedAmount } from './plannedAmounts';

const JANUARY = { startDate: '2027-01-01', amountText: '50', unit: 'mg' };
const FEBRUARY = { startDate: '2027-02-01', amountText: '100', unit: 'mg' };

test.each([
  ['2026-12-31', null],
  ['2027-01-31', JANUARY],
  ['2027-02-01', FEBRUARY],
])('finds the amount that applied on %s', (date, expected) => {
  expect(findPlannedAmount({ plannedAmounts: [JANUARY, FEBRUARY] }, date)).toBe(expected);
});

test('a cleared amount ends the earlier one', () => {
  const plannedAmounts = setPlannedAmount([JANUARY], { ...FEBRUARY, amountText: '' });
  expect(findPlannedAmount({ plannedAmounts }, '2027-02-02')).toBeNull();
});

test('an earlier start date is sorted into the list', () => {
  expect(setPlannedAmount([FEBRUARY], JANUARY)).toEqual([JANUARY, FEBRUARY]);
});

test('a second change on one day replaces the first', () => {
  const corrected = { ...FEBRUARY, amountText: '10' };
  expect(setPlannedAmount([JANUARY, FEBRUARY], corrected)).toEqual([JANUARY, corrected]);
});

test('changing back on the same day leaves no change', () => {
  const reverted = { ...FEBRUARY, amountText: '50' };
  expect(setPlannedAmount([JANUARY, FEBRUARY], reverted)).toEqual([JANUARY]);
});
