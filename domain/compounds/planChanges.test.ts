import { buildLog, buildPlannedAmount } from '../../dev/sampleData/recordBuilders';
import { findNewPlan, getPlanDate, listPlanChanges } from './planChanges';

const JANUARY = buildPlannedAmount('2027-01-04', '2.5', { isInitial: true });
const FEBRUARY = buildPlannedAmount('2027-02-01', '5');
const CHANGE = { startDate: '2027-02-01', previous: JANUARY, next: FEBRUARY };

describe('listPlanChanges', () => {
  test('omits the amount that a routine started with', () => {
    expect(listPlanChanges({ plannedAmounts: [JANUARY, FEBRUARY] })).toEqual([CHANGE]);
  });

  test('lists a first amount that was added later', () => {
    expect(listPlanChanges({ plannedAmounts: [FEBRUARY] })).toEqual([
      { ...CHANGE, previous: null },
    ]);
  });

  test('omits a repeated amount', () => {
    expect(
      listPlanChanges({ plannedAmounts: [JANUARY, { ...FEBRUARY, amountText: '2.5' }] }),
    ).toEqual([]);
  });

  test('lists the end of a planned amount', () => {
    expect(listPlanChanges({ plannedAmounts: [JANUARY, { ...FEBRUARY, amountText: '' }] })).toEqual(
      [{ ...CHANGE, next: null }],
    );
  });
});

test.each([
  ['an early', '2027-01-31', '2027-02-01#0', '2027-02-01'],
  ['a late', '2027-02-02', '2027-01-31#0', '2027-02-02'],
  ['an unscheduled', '2027-01-31', null, '2027-01-31'],
])('%s injection on %s for the slot %s has the plan of %s', (_kind, date, slotKey, expected) => {
  expect(getPlanDate(date, slotKey)).toBe(expected);
});

describe('findNewPlan', () => {
  const findAfterLog = (planDate, logDate, fields = {}) =>
    findNewPlan({ plannedAmounts: [JANUARY, FEBRUARY] }, planDate, {
      lastLog: buildLog({ takenAt: `${logDate}T08:00:00.000Z`, ...fields }),
      timeZone: 'UTC',
    });

  test('finds nothing before the start date', () => {
    expect(findAfterLog('2027-01-31', '2027-01-25')).toBeNull();
  });

  test('finds the change from its start date', () => {
    expect(findAfterLog('2027-02-01', '2027-01-25')).toEqual(CHANGE);
  });

  test('still finds the change after a missed injection', () => {
    expect(findAfterLog('2027-02-08', '2027-01-25')).toEqual(CHANGE);
  });

  test('finds nothing after a log under the new plan', () => {
    expect(findAfterLog('2027-02-08', '2027-02-01', { amountText: '5' })).toBeNull();
  });

  test('finds nothing after an early log for a slot under the new plan', () => {
    expect(findAfterLog('2027-02-08', '2027-01-31', { slotKey: '2027-02-01#0' })).toBeNull();
  });

  test('finds nothing where a first plan repeats the amount of the last log', () => {
    const lastLog = buildLog({ takenAt: '2027-01-25T08:00:00.000Z', amountText: '5' });
    const plan = { plannedAmounts: [FEBRUARY] };
    expect(findNewPlan(plan, '2027-02-01', { lastLog, timeZone: 'UTC' })).toBeNull();
  });

  test('finds the change after a log of the previous amount on its start date', () => {
    expect(findAfterLog('2027-02-08', '2027-02-01', { amountText: '2.5' })).toEqual(CHANGE);
  });
});
