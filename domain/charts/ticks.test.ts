import fc from 'fast-check';

import { toEpochDay } from '../time/localTime';
import { listRoundDates, listRoundValues } from './ticks';

test.each([
  [0, 100, [0, 50, 100]],
  [82.4, 91.3, [80, 85, 90, 95]],
  [0.1, 0.3, [0.1, 0.15, 0.2, 0.25, 0.3]],
  [-2.5, 1, [-3, -2, -1, 0, 1]],
])('the values for %d to %d are round', (lowest, highest, expected) => {
  expect(listRoundValues(lowest, highest, 3)).toEqual(expected);
});

test('the values enclose any range', () => {
  const thousandths = fc.integer({ min: 1, max: 1e9 });
  fc.assert(
    fc.property(thousandths, thousandths, (start, length) => {
      const [lowest, highest] = [start / 1000, (start + length) / 1000];
      const values = listRoundValues(lowest, highest, 3);

      expect(Math.min(...values)).toBeLessThanOrEqual(lowest);
      expect(Math.max(...values)).toBeGreaterThanOrEqual(highest);
    }),
  );
});

test.each([
  ['days', '2027-01-30', '2027-02-01', ['2027-01-30', '2027-01-31', '2027-02-01']],
  ['Sundays', '2027-01-04', '2027-01-24', ['2027-01-10', '2027-01-17', '2027-01-24']],
  ['months', '2026-11-02', '2027-02-01', ['2026-12-01', '2027-01-01', '2027-02-01']],
  ['quarters', '2026-07-01', '2027-03-31', ['2026-07-01', '2026-10-01', '2027-01-01']],
  ['years', '2024-03-01', '2027-03-01', ['2025-01-01', '2026-01-01', '2027-01-01']],
  ['fifth years', '2012-03-01', '2027-03-01', ['2015-01-01', '2020-01-01', '2025-01-01']],
])('the dates are %s from %s to %s', (_unit, firstDate, lastDate, expected) => {
  expect(listRoundDates(toEpochDay(firstDate), toEpochDay(lastDate), 3)).toEqual(expected);
});
