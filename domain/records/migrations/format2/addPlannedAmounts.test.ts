import { addPlannedAmounts } from './addPlannedAmounts';

const migrateAmount = (defaultAmount) =>
  addPlannedAmounts(
    { compounds: [{ defaultAmount, defaultUnit: 'mg' }] },
    { timestamp: '2027-01-15T02:20:00.000Z', timeZone: 'America/New_York' },
  ).compounds[0].plannedAmounts;

test('the planned amount is on record from the local day of the migration', () => {
  expect(migrateAmount('100')).toEqual([
    { startDate: '2027-01-14', amountText: '100', unit: 'mg', isInitial: true },
  ]);
});

test('a compound without a planned amount gets none', () => {
  expect(migrateAmount('')).toEqual([]);
});
