import { DAY_MS } from '../../constants/time';
import { buildPeptideLog } from '../../dev/sampleData/recordBuilders';
import { toTimestamp } from '../time/localTime';
import { listAmountRuns } from './amountRuns';

const START_MS = Date.parse('2027-01-04T07:00:00Z');
const toInstantMs = (day) => START_MS + day * DAY_MS;
const toDay = (instantMs) => (instantMs - START_MS) / DAY_MS;

/** Each run as its amount, number of logs, first day and last day. */
function listRuns(amountsByDay, fromDay = 0, toDayLimit = 365) {
  const logs = Object.entries(amountsByDay).map(([day, amountText]) =>
    buildPeptideLog({ takenAt: toTimestamp(toInstantMs(Number(day))), amountText }),
  );
  return listAmountRuns(logs, { fromMs: toInstantMs(fromDay), toMs: toInstantMs(toDayLimit) }).map(
    (run) => [run.firstLog.amountText, run.logCount, toDay(run.fromMs), toDay(run.toMs)],
  );
}

test('a run lasts until the next amount, and the last one for its usual gap', () => {
  expect(listRuns({ 0: '2.5', 7: '2.5', 14: '5' })).toEqual([
    ['2.5', 2, 0, 14],
    ['5', 1, 14, 21],
  ]);
});

test('compares the amounts of a peptide as text', () => {
  expect(listRuns({ 0: '2.5', 7: '2.50' })).toHaveLength(2);
});

test('an amount that names its unit continues the run of the same amount in that unit', () => {
  expect(listRuns({ 0: '250 mcg', 7: '250', 14: '250mcg' })).toHaveLength(1);
});

test('one missed week is no pause', () => {
  expect(listRuns({ 0: '5', 7: '5', 21: '5', 28: '5' })).toEqual([['5', 4, 0, 35]]);
});

test('a pause ends a run', () => {
  expect(listRuns({ 0: '5', 7: '5', 70: '5', 77: '5' })).toEqual([
    ['5', 2, 0, 14],
    ['5', 2, 70, 84],
  ]);
});

test('cuts a run to the range', () => {
  expect(listRuns({ 0: '5', 7: '5', 14: '5' }, 3, 10)).toEqual([['5', 1, 3, 10]]);
});
