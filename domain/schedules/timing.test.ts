import { DAY_MS } from '../../constants/time';
import { buildSchedule, buildTiming } from '../../dev/sampleData/recordBuilders';
import { toEpochDay } from '../time/localTime';
import {
  findCurrentSchedule,
  getDefaultWeekdayPair,
  getScheduleState,
  getCoveringGapMs,
} from './timing';

const ARCHIVED_AT = '2027-01-10T00:00:00.000Z';

test.each([
  ['Monday', '2027-01-04', [1, 4]],
  ['Thursday', '2027-01-07', [1, 4]],
  ['Tuesday', '2027-01-05', [2, 5]],
  ['Saturday', '2027-01-09', [2, 6]],
])('the default weekday pair from a %s', (_weekday, firstDate, expected) => {
  expect(getDefaultWeekdayPair(toEpochDay(firstDate))).toEqual(expected);
});

test.each([
  [{ weekdays: [1, 4] }, 3],
  [{ weekdays: [1, 7] }, 1],
  [{ weekdays: [3] }, 7],
  [{ intervalHours: 84 }, 3.5],
  [{ intervalHours: 12 * 168 }, 30],
  [{ frequency: 'once' }, 1],
])('the covering gap of %j is %d days', (fields, expected) => {
  expect(getCoveringGapMs(buildTiming(fields))).toBe(expected * DAY_MS);
});

test.each([
  [{ endDate: '2027-01-14' }, 'active'],
  [{ endDate: '2027-01-13' }, 'ended'],
  [{ endDate: '2027-01-13', active: false }, 'paused'],
  [{ active: false, archivedAt: ARCHIVED_AT }, 'archived'],
])('on 14 January a schedule with %j is %s', (fields, expected) => {
  expect(getScheduleState(buildSchedule({}, fields), '2027-01-14')).toBe(expected);
});

test('a compound whose only schedule is archived is as needed', () => {
  const schedules = [buildSchedule({}, { archivedAt: ARCHIVED_AT })];

  expect(findCurrentSchedule(schedules, 'compound-1')).toBeNull();
});
