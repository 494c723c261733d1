import { HOUR_MS } from '../../constants/time';
import {
  addDays,
  getDateRange,
  getLocalDate,
  getLocalTime,
  resolveLocalTime,
  toEpochDay,
  toTimestamp,
  toWeekday,
} from './localTime';

test.each([
  ['an ordinary time', '2027-01-04', '08:00', 'Asia/Kolkata', '2027-01-04T02:30'],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30'],
  ['a repeated time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30'],
  ['a time in a 30-minute gap', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45'],
  ['a skipped midnight', '2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00'],
])('resolves %s', (_name, date, time, timeZone, expected) => {
  expect(toTimestamp(resolveLocalTime(date, time, timeZone))).toBe(`${expected}:00.000Z`);
});

test('reads the date of an instant in the given zone', () => {
  expect(getLocalDate(Date.parse('2027-01-05T04:00Z'), 'America/Los_Angeles')).toBe('2027-01-04');
});

test('reads the time on both sides of a clock change', () => {
  const instants = ['2027-03-28T00:59Z', '2027-03-28T01:00Z'].map(Date.parse);

  expect(instants.map((ms) => getLocalTime(ms, 'Europe/Berlin'))).toEqual(['01:59', '03:00']);
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s has %i hours in Berlin', (date, hourCount) => {
  const { fromMs, toMs } = getDateRange(date, date, 'Europe/Berlin');

  expect((toMs - fromMs) / HOUR_MS).toBe(hourCount);
});

test('adding days passes through a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  ['2027-01-04', 1],
  ['2027-01-10', 7],
  ['1969-12-28', 7],
])('%s is weekday %i', (date, weekday) => {
  expect(toWeekday(toEpochDay(date))).toBe(weekday);
});
