import { listSlots } from '../../dev/sampleData/listSlots';
import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import {
  BERLIN,
  buildZoneContext,
  DAILY,
  describeSlots,
  EVERY_3_5_DAYS,
  toInstantMs,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import { toTimestamp } from '../time/localTime';
import { findSlot } from './slots';

function listUtcTimes(options, firstDate, lastDate, timeZone) {
  const schedule = buildSchedule(options);
  const range = {
    fromMs: toInstantMs(`${firstDate} 00:00`, timeZone),
    toMs: toInstantMs(`${lastDate} 23:59`, timeZone),
  };
  return listSlots(schedule, range, buildZoneContext(timeZone)).map(({ dueAtMs }) =>
    toTimestamp(dueAtMs).slice(0, 16),
  );
}

describe('frequencies', () => {
  test.each([
    [
      'every 3.5 days from an evening alternates with the morning',
      { ...EVERY_3_5_DAYS, reminderTime: '20:00' },
      ['01-04#0 20:00', '01-08#0 08:00', '01-11#0 20:00'],
    ],
    [
      'every 3.5 days from a morning alternates with the evening',
      EVERY_3_5_DAYS,
      ['01-04#0 08:00', '01-07#0 20:00', '01-11#0 08:00', '01-14#0 20:00'],
    ],
    [
      'twice weekly is two weekdays at the reminder time',
      TWICE_WEEKLY,
      ['01-04#0 08:00', '01-07#0 08:00', '01-11#0 08:00', '01-14#0 08:00'],
    ],
    [
      'twice weekly without a stored pair uses the default pair',
      { ...TWICE_WEEKLY, weekdays: null, firstDate: '2027-01-08' },
      ['01-08#0 08:00', '01-11#0 08:00'],
    ],
    [
      'every 1.5 days alternates the time and 12 clock hours later',
      { frequency: 'custom', intervalHours: 36, firstDate: '2027-01-11' },
      ['01-11#0 08:00', '01-12#0 20:00', '01-14#0 08:00'],
    ],
    [
      'a custom interval of whole days keeps the reminder time',
      { frequency: 'custom', intervalHours: 240 },
      ['01-04#0 08:00', '01-14#0 08:00'],
    ],
    [
      'chosen weekdays start at the first one on or after the first date',
      { frequency: 'weekdays', intervalHours: 24, weekdays: [1, 3, 7], firstDate: '2027-01-07' },
      ['01-10#0 08:00', '01-11#0 08:00', '01-13#0 08:00'],
    ],
    [
      'a cycle counts its days from the first date',
      { ...DAILY, cycle: { onDayCount: 2, offDayCount: 3 }, firstDate: '2027-01-07' },
      ['01-07#0 08:00', '01-08#0 08:00', '01-12#0 08:00', '01-13#0 08:00'],
    ],
    [
      'two times of a day are indexed in time order',
      { ...DAILY, reminderTime: '20:00', extraReminderTimes: ['08:00'], firstDate: '2027-01-14' },
      ['01-14#0 08:00', '01-14#1 20:00'],
    ],
    [
      'the end date is the last day with a slot',
      { ...DAILY, endDate: '2027-01-05' },
      ['01-04#0 08:00', '01-05#0 08:00'],
    ],
  ])('%s', (_name, options, expected) => {
    expect(describeSlots(buildSchedule(options), '01-01', '01-14')).toEqual(expected);
  });
});

describe('clock changes', () => {
  test('a weekly slot keeps its wall-clock time', () => {
    expect(listUtcTimes({ reminderTime: '20:00' }, '03-22', '03-29', 'Europe/Stockholm')).toEqual([
      '2027-03-22T19:00',
      '2027-03-29T18:00',
    ]);
  });

  test('a half-day interval counts clock hours', () => {
    const options = { ...EVERY_3_5_DAYS, firstDate: '2027-03-11' };

    expect(listUtcTimes(options, '03-11', '03-15', 'America/New_York')).toEqual([
      '2027-03-11T13:00',
      '2027-03-15T00:00',
    ]);
  });

  test('a skipped time moves forward by the gap', () => {
    expect(listUtcTimes({ ...DAILY, reminderTime: '02:30' }, '03-28', '03-28', BERLIN)).toEqual([
      '2027-03-28T01:30',
    ]);
  });

  test.each([
    ['of its day', BERLIN, ['02:30', '03:00'], ['03-28#0 01:59', '03-28#1 03:00']],
    ['that it would meet', BERLIN, ['02:00', '03:00'], ['03-28#0 01:59', '03-28#1 03:00']],
    ['of the next day', 'America/Nuuk', ['00:00', '23:30'], ['03-27#1 22:59', '03-28#0 00:00']],
  ])('a skipped time stops a minute before a slot %s', (_name, timeZone, times, expected) => {
    const [reminderTime, ...extraReminderTimes] = times;
    const schedule = buildSchedule({ ...DAILY, reminderTime, extraReminderTimes });

    expect(describeSlots(schedule, '03-27', '03-28', timeZone).join()).toContain(expected.join());
  });

  test('a repeated time has one slot, at its first occurrence', () => {
    expect(listUtcTimes({ ...DAILY, reminderTime: '02:30' }, '10-31', '10-31', BERLIN)).toEqual([
      '2027-10-31T00:30',
    ]);
  });
});

describe('travel', () => {
  const options = { reminderTime: '20:00' };

  test('a schedule made in Los Angeles keeps its weekday and time in Berlin', () => {
    expect(listUtcTimes(options, '01-10', '01-16', BERLIN)).toEqual(['2027-01-11T19:00']);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a slot keeps its key in %s', (zone) => {
    expect(describeSlots(buildSchedule(options), '01-10', '01-16', zone)).toEqual([
      '01-11#0 20:00',
    ]);
  });
});

test('a range includes its start and excludes its end', () => {
  const range = { fromMs: toInstantMs('01-04 08:00'), toMs: toInstantMs('01-11 08:00') };

  expect(listSlots(buildSchedule(), range, buildZoneContext())).toEqual([
    { scheduleId: 'schedule-1', key: '2027-01-04#0', dueAtMs: Date.parse('2027-01-04T07:00Z') },
  ]);
});

test.each(['2027-01-05#0', '2027-01-04#1', '2026-12-28#0'])(
  'a weekly schedule from 4 January has no slot %s',
  (slotKey) => {
    expect(findSlot(buildSchedule(), slotKey, buildZoneContext())).toBeNull();
  },
);
