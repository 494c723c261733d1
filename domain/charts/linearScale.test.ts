import { createLinearScale } from './linearScale';

test('maps a value in proportion, also to a descending range', () => {
  expect(createLinearScale([10, 30], [100, 0])(15)).toBe(75);
});

test('inverts a position', () => {
  expect(createLinearScale([10, 30], [100, 0]).invert(75)).toBe(15);
});

test('maps a domain of one value to the middle of the range', () => {
  expect(createLinearScale([10, 10], [100, 0])(10)).toBe(50);
});
