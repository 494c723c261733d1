import { buildLog } from '../../dev/sampleData/recordBuilders';
import { exceedsSyringe, findUsualAmountMg, isLikelyVolume } from './amountWarnings';
import { calculateVolumeMl } from './volume';

const buildDailyLogs = (amountsMg: number[]) =>
  amountsMg.map((amountMg, index) =>
    buildLog({ amountMg, takenAt: `2027-01-0${index + 1}T08:00:00.000Z` }),
  );

test.each([
  [12, 0.3, 'ml', false],
  [12.4, 0.3, 'ml', true],
  [20.4, 0.5, 'ml', true],
  [200, null, 'ml', false],
  [12, 0.3, 'u100', false],
  // 30.5 units, but 0.30 ml.
  [12.15, 0.3, 'u100', true],
] as const)(
  '%p mg at 40 mg/ml exceeds a %p ml syringe with a %s scale: %p',
  (amountMg, syringeMl, syringeScale, expected) => {
    const amount = {
      amountMg,
      concentrationMgPerMl: 40,
      volumeMl: calculateVolumeMl(amountMg, 40),
    };
    expect(exceedsSyringe(amount, { syringeMl, syringeScale })).toBe(expected);
  },
);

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
