import { calculateSyringeUnits, calculateVolumeMl } from './volume';

test.each([
  [100, 200, 0.5],
  [35, 200, 0.18],
  [5, 40, 0.13],
  [12.5, 250, 0.05],
  [250, 40, 6.25],
  [200, 200, 1],
  [201, 200, 1.01],
  [29, 200, 0.15],
  [0.5, 200, 0],
])('%d mg at %d mg/ml rounds half up to %d ml', (amountMg, concentration, expected) => {
  expect(calculateVolumeMl(amountMg, concentration)).toBe(expected);
});

test.each([
  [5, 40, 12.5],
  [4.9, 40, 12.5],
  [4.8, 40, 12],
  [29, 200, 14.5],
  [0.4, 200, 0],
  [null, null, null],
])('%p mg at %p mg/ml is %p units', (amountMg, concentrationMgPerMl, expected) => {
  expect(calculateSyringeUnits({ amountMg, concentrationMgPerMl })).toBe(expected);
});
