import { buildLog } from '../../dev/sampleData/recordBuilders';
import { exceedsSyringe, findUsualAmountMg, isLikelyVolume } from './amountWarnings';

const buildDailyLogs = (amountsMg: number[]) =>
  amountsMg.map((amountMg, index) =>
    buildLog({ amountMg, takenAt: `2027-01-0${index + 1}T08:00:00.000Z` }),
  );

test.each([
  [0.3, 0.3, false],
  [0.31, 0.3, true],
  [0.51, 0.5, true],
  [5, null, false],
] as const)('%p ml exceeds a syringe of %p ml: %p', (volumeMl, syringeMl, expected) => {
  expect(exceedsSyringe(volumeMl, syringeMl)).toBe(expected);
});

test.each([
  [1, 50, true],
  [0.25, 5, true],
  [5, 50, false],
  [50, 50, false],
  [1, null, false],
])('%p mg after a usual %p mg is likely a volume: %p', (amountMg, usualAmountMg, expected) => {
  expect(isLikelyVolume({ amountMg, volumeMl: 0.01 }, usualAmountMg)).toBe(expected);
});

test('an amount whose volume rounds to zero is likely a volume without any earlier log', () => {
  expect(isLikelyVolume({ amountMg: 0.5, volumeMl: 0 }, null)).toBe(true);
});

test.each([
  [[], null],
  [[50], 50],
  [[50, 1], 50],
  [[50, 50, 1], 50],
  [[100, 100, 100, 5, 5], 5],
])('the usual amount after %p mg is %p', (amountsMg, expected) => {
  expect(findUsualAmountMg(buildDailyLogs(amountsMg), null)).toBe(expected);
});

test('the usual amount for an old log ignores later logs', () => {
  const logs = buildDailyLogs([2, 2, 50, 50, 50]);
  expect(findUsualAmountMg(logs, Date.parse('2027-01-03T00:00:00Z'))).toBe(2);
});
