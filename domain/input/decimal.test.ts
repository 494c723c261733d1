import { formatDecimal, parseDecimal, parseNonNegativeDecimal } from './decimal';

test.each([
  ['100', '.', 100],
  ['12.5', ',', 12.5],
  ['12,5', '.', 12.5],
  ['  0,25 ', '.', 0.25],
  ['.5', '.', 0.5],
  ['5.', '.', 5],
  ['1.000', '.', 1],
  ['1,000', ',', 1],
  ['1.125', '.', 1.125],
  ['1,125', ',', 1.125],
  ['0.250', '.', 0.25],
  ['2.50', '.', 2.5],
  ['0,125', '.', 0.125],
  ['１２．５', '.', 12.5],
  ['١٢٫٥', '.', 12.5],
  ['۱۲', '.', 12],
])('reads "%s" on a phone with "%s" as %d', (text, separator, value) => {
  expect(parseDecimal(text, separator)).toEqual({ ok: true, value });
});

test.each([
  [' ', '.', 'empty'],
  ['0', '.', 'zero'],
  ['0,00', '.', 'zero'],
  ['-5', '.', 'negative'],
  ['−0.5', '.', 'negative'],
  ['1e3', '.', 'exponent'],
  ['100 mg', '.', 'notANumber'],
  ['1 000', '.', 'notANumber'],
  ['1.2.3', '.', 'notANumber'],
  ['0x10', '.', 'notANumber'],
  ['Infinity', '.', 'notANumber'],
  ['½', '.', 'notANumber'],
  ['10²', '.', 'notANumber'],
  ['1,000', '.', 'ambiguous'],
  ['1.000', ',', 'ambiguous'],
  ['1,125', '.', 'ambiguous'],
  ['1.125', ',', 'ambiguous'],
  ['1’000', '.', 'notANumber'],
  ['1\u202f000', ',', 'notANumber'],
  ['1.000,5', ',', 'notANumber'],
  ['1000001', '.', 'tooLarge'],
])('refuses "%s" on a phone with "%s" as %s', (text, separator, errorCode) => {
  expect(parseDecimal(text, separator)).toEqual({ ok: false, errorCode });
});

test('a non-negative number may be zero', () => {
  expect(parseNonNegativeDecimal('0', '.')).toEqual({ ok: true, value: 0 });
});

test.each([
  [1000, '.'],
  [1.25, ','],
  [1.125, '.'],
  [1.125, ','],
])('%d formatted with "%s" is read back', (value, separator) => {
  expect(parseDecimal(formatDecimal(value, separator), separator)).toEqual({ ok: true, value });
});
