import { MINUTE_MS } from '../../constants/time';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { toInstantMs } from '../../tests/helpers/slotFixtures';

const TODAY = '2027-01-14';
const formatter = buildFormatter();

/** ICU versions differ in their commas and in the space before AM and PM. */
const normalizePunctuation = (text) => text.replace(',', '').replace(/\s/g, ' ');

test.each([
  ['2027-01-13', 'Yesterday'],
  ['2027-01-14', 'Today'],
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-12', 'Tue 12 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 14 January %s is "%s"', (date, expected) => {
  expect(normalizePunctuation(formatter.formatRelativeDate(date, TODAY))).toBe(expected);
});

test('a relative date in a sentence is in lower case', () => {
  expect(formatter.formatRelativeDate(TODAY, TODAY, { isInline: true })).toBe('today');
});

test("an instant is shown in the phone's zone", () => {
  const { formatRelativeDateTime } = buildFormatter({ timeZone: 'America/Los_Angeles' });

  expect(formatRelativeDateTime(Date.parse('2027-01-14T07:00Z'), TODAY)).toBe('Yesterday, 23:00');
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['20:00', '8:00 PM'],
])('%s on a 12-hour clock is %s', (time, expected) => {
  const { formatTime } = buildFormatter({ languageTag: 'en-US', uses24HourClock: false });

  expect(normalizePunctuation(formatTime(time))).toBe(expected);
});

test('a 12-hour clock shows noon as 12 in a region that normally uses 24 hours', () => {
  const { formatTime } = buildFormatter({ uses24HourClock: false });

  expect(normalizePunctuation(formatTime('12:30'))).toBe('12:30 pm');
});

test.each([
  ['01-14 00:00', 'today'],
  ['01-13 23:59', 'yesterday'],
  ['01-08 20:00', '6 days ago'],
])('days ago counts calendar days: %s is "%s"', (dateTime, expected) => {
  expect(formatter.formatDaysAgo(toInstantMs(dateTime), TODAY)).toBe(expected);
});

test.each([
  [0.5, '0 min'],
  [40, '40 min'],
  [120, '2 h'],
  [820, '13 h 40 min'],
  [1470, '1 day'],
  [3150, '2 days 4 h'],
])('a duration of %d minutes is "%s"', (minutes, expected) => {
  expect(formatter.formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

test('weekday 1 is Monday and 7 is Sunday', () => {
  expect([1, 7].map((weekday) => formatter.formatWeekday(weekday, 'long'))).toEqual([
    'Monday',
    'Sunday',
  ]);
});

test('the weekday precedes the day in US English', () => {
  expect(buildFormatter({ languageTag: 'en-US' }).formatWeekdayAndDay('2027-01-12')).toBe('Tue 12');
});
