import { parseMeasurementValue } from './measurementValue';

test.each([
  ['82.4', null, 82.4],
  ['82,4', null, 82.4],
  ['<5', '<', 5],
  [' > 1500 ', '>', 1500],
  ['<=0,01', '≤', 0.01],
  ['0', null, 0],
  ['-1.2', null, -1.2],
])('reads "%s"', (text, comparator, value) => {
  expect(parseMeasurementValue(text, '.')).toEqual({ ok: true, value: { comparator, value } });
});

test.each([
  ['', 'empty'],
  ['<', 'empty'],
  ['<<5', 'notANumber'],
  ['120/80', 'notANumber'],
  ['>1,500', 'ambiguous'],
])('refuses "%s"', (text, errorCode) => {
  expect(parseMeasurementValue(text, '.')).toEqual({ ok: false, errorCode });
});
