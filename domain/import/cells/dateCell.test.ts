import { VOCABULARY } from '../../../tests/helpers/importFixtures';
import { parseDateCell, parseTimeCell } from './dateCell';

const toMs = (hour, minute = 0) => (hour * 60 + minute) * 60_000;

test.each([
  '2026-03-31',
  '2026/3/31',
  '20260331',
  '31 Mar 2026',
  '31-Mar-26',
  'Tuesday, March 31st, 2026',
  'Di., 31. März 2026',
  'mar, 31 de marzo de 2026',
  'mardi 31 mars 2026',
  'terça-feira, 31 de março de 2026',
  '46112',
  '2026-03-31 00:00:00',
])('"%s" is 31 March 2026', (text) => {
  expect(parseDateCell(text, VOCABULARY)).toEqual({
    type: 'wallClock',
    date: '2026-03-31',
    timeOfDayMs: null,
  });
});

test.each([
  '',
  '31 March',
  '31/03',
  'March 2026',
  '2026-02-30',
  '1969-12-31',
  'about 2026-03-31',
  '2026-03-31 25:00',
  '3 jui 2026',
])('"%s" is no date', (text) => {
  expect(parseDateCell(text, VOCABULARY)).toBeNull();
});

test('a date keeps the time that follows it', () => {
  expect(parseDateCell('2026-03-31T21:15', VOCABULARY)).toMatchObject({
    timeOfDayMs: toMs(21, 15),
  });
});

test('a time with an offset is an instant', () => {
  expect(parseDateCell('2026-03-31T21:15:00-05:00', VOCABULARY)).toEqual({
    type: 'instant',
    instantMs: Date.parse('2026-04-01T02:15:00Z'),
  });
});

test.each([
  ['20:05', toMs(20, 5)],
  ['8:05 PM', toMs(20, 5)],
  ['8 p.m.', toMs(20)],
  ['12:10 am', toMs(0, 10)],
  ['12:10 pm', toMs(12, 10)],
  ['20h05', toMs(20, 5)],
  ['20.05 Uhr', toMs(20, 5)],
  ['13 pm', null],
  ['0.35', null],
  ['evening', null],
])('the time "%s" is %s ms', (text, expected) => {
  expect(parseTimeCell(text)).toBe(expected);
});
