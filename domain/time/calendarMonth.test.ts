import { buildLog } from '../../dev/sampleData/recordBuilders';
import { buildContext } from '../../tests/helpers/slotFixtures';
import { addMonths, getMonthEnd, groupIntoWeeks, listRecordYears } from './calendarMonth';

const FRIDAY = { date: '2027-01-01' };
const SATURDAY = { date: '2027-01-02' };
const SUNDAY = { date: '2027-01-03' };

test('the month before January is in the previous year', () => {
  expect(addMonths('2027-01-01', -1)).toBe('2026-12-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02-01')).toBe('2028-02-29');
});

test('a week that starts on Monday ends on Sunday', () => {
  expect(groupIntoWeeks([FRIDAY, SATURDAY, SUNDAY], 1)).toEqual([
    [null, null, null, null, FRIDAY, SATURDAY, SUNDAY],
  ]);
});

test('a week that starts on Sunday ends on Saturday', () => {
  expect(groupIntoWeeks([FRIDAY, SATURDAY, SUNDAY], 7)).toEqual([
    [null, null, null, null, null, FRIDAY, SATURDAY],
    [SUNDAY, null, null, null, null, null, null],
  ]);
});

test('the years reach back to the first log', () => {
  const logs = [buildLog({ takenAt: '2025-06-01T07:00:00.000Z' })];

  expect(listRecordYears([], buildContext('01-14 07:20', { logs }))).toEqual([2027, 2026, 2025]);
});

test('without records the only year is the current one', () => {
  expect(listRecordYears([], buildContext('01-14 07:20'))).toEqual([2027]);
});
