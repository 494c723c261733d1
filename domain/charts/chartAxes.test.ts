import { listValueTicks } from './chartAxes';

test('values that differ only by floating-point error get the axis of a constant value', () => {
  expect(listValueTicks([0.3, 0.1 + 0.2], false)).toEqual([0.26, 0.28, 0.3, 0.32, 0.34]);
});
