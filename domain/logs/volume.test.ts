import { calculateVolumeMl } from './volume';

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
