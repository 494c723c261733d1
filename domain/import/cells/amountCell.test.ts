import { findAmountMg } from './amountCell';

test.each([
  ['6mg', '', 6],
  ['0,15 mL (6 mg)', '', 6],
  ['50 mg (0.25 ml)', '', 50],
  ['50 mg @ 200 mg/ml', '', 50],
  ['4,5', 'mg', 4.5],
  ['1.125', 'mg', 1.125],
  ['７０', 'mg', 70],
])('"%s" under the unit "%s" is %d mg', (text, unit, expected) => {
  expect(findAmountMg(text, unit, '.')).toBe(expected);
});

test.each([
  ['70', ''],
  ['0.5', 'ml'],
  ['0.15 ml', 'mg'],
  ['250 IU', 'mg'],
  ['500 mcg', 'mg'],
  ['200 mg/ml', ''],
  ['0.5 ml of 200 mg', ''],
  ['0.5 ml @ 200 mg', ''],
  ['2 x 50 mg', ''],
  ['50-60 mg', ''],
  ['1/2 mg', ''],
  ['100 mg/week', ''],
  ['1 000 mg', ''],
  ['1.000 mg', ''],
  ['1,000', 'mg'],
  ['0', 'mg'],
])('"%s" under the unit "%s" gives no mg', (text, unit) => {
  expect(findAmountMg(text, unit, '.')).toBeNull();
});
