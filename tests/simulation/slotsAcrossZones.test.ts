import { listSlots } from '../../dev/sampleData/listSlots';
import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { buildContext, EVERY_12_WEEKS, MONTHLY, TWICE_WEEKLY } from '../helpers/slotFixtures';
import { listOffsetPeriods, listReferenceSlots, type ReferenceTiming } from './referenceSlots';

const TIME_ZONES = [
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'America/St_Johns',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Australia/Adelaide',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  // The clock changes by 30 minutes.
  'Australia/Lord_Howe',
  // The clock changes at midnight.
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  // The clock skips from 23:00 into the next day.
  'America/Nuuk',
  // The clock goes back for Ramadan.
  'Africa/Casablanca',
];

const WEEK_CYCLE = { onWeekCount: 8, offWeekCount: 4, startDate: '2026-12-21' };
const LOG_DELAYS = [0, 2.5, 6, 6.5, null, -30, 50, null, null, -1, 90];

const TIMINGS: Record<string, Partial<ReferenceTiming>> = {
  'daily at 00:00': { intervalHours: 24, times: ['00:00'] },
  'daily at 01:45': { intervalHours: 24, times: ['01:45'] },
  'daily at 02:15': { intervalHours: 24, times: ['02:15'] },
  'daily at 23:30': { intervalHours: 24, times: ['23:30'] },
  'twice daily': { intervalHours: 24, times: ['20:00', '02:50'] },
  weekly: { intervalHours: 168, times: ['20:00'] },
  'weekly with an end date': { intervalHours: 168, times: ['08:00'], endDate: '2028-03-06' },
  'twice weekly': { intervalHours: 84, times: ['08:00'], weekdays: [1, 4] },
  'weekdays at two times': { intervalHours: 24, times: ['00:30', '12:00'], weekdays: [2, 6, 7] },
  'every 3.5 days from a morning': { intervalHours: 84, times: ['08:00'] },
  'every 3.5 days from an evening': { intervalHours: 84, times: ['20:00'] },
  'every 1.5 days from noon': { intervalHours: 36, times: ['12:00'] },
  'every 2.5 days': { intervalHours: 60, times: ['14:30'] },
  'every 10 days': { intervalHours: 240, times: ['02:30'] },
  'every 30 days': { intervalHours: 720, times: ['09:00'] },
  '5 days on, 2 off': {
    intervalHours: 24,
    times: ['02:30'],
    cycle: { onDayCount: 5, offDayCount: 2 },
  },
  once: { frequency: 'once', intervalHours: 168, times: ['02:30'], firstDate: '2027-03-28' },
  'every 12 weeks': { ...EVERY_12_WEEKS, times: ['02:30'] },
  'every 365 days': { intervalHours: 365 * 24, times: ['00:00'] },
  'monthly from the 31st': { ...MONTHLY, times: ['23:30'], firstDate: '2027-01-31' },
  'every 5 months from the 30th': {
    ...MONTHLY,
    longInterval: { count: 5, unit: 'months' },
    times: ['00:00'],
    firstDate: '2027-04-30',
  },
  'four times daily': { intervalHours: 24, times: ['12:00', '00:00', '23:30', '02:50'] },
  'other times at the weekend': {
    intervalHours: 24,
    times: ['08:00', '12:00'],
    weekdayTimes: [
      { weekday: 6, time: '14:00' },
      { weekday: 7, time: '02:30' },
    ],
  },
  'twice weekly in a week cycle': { ...TWICE_WEEKLY, times: ['08:00'], weekCycle: WEEK_CYCLE },
  'every 1.5 days in a week cycle': { intervalHours: 36, times: ['20:00'], weekCycle: WEEK_CYCLE },
  '5 days on, 2 off in a week cycle': {
    intervalHours: 24,
    times: ['23:30'],
    cycle: { onDayCount: 5, offDayCount: 2 },
    weekCycle: WEEK_CYCLE,
  },
  'weekly from the last log': { intervalHours: 168, times: ['22:00'], logDelayHours: LOG_DELAYS },
  'monthly from the last log': { ...MONTHLY, times: ['02:30'], logDelayHours: LOG_DELAYS },
  'every 5 days from the last log in a week cycle': {
    intervalHours: 120,
    times: ['23:30'],
    weekCycle: WEEK_CYCLE,
    logDelayHours: LOG_DELAYS,
  },
};

const FIRST_DATE = '2027-01-04';
const RANGE = { fromMs: Date.UTC(2027, 0, 1), toMs: Date.UTC(2029, 0, 10) };

function listAppSlots(name: string, range: typeof RANGE, timeZone: string, logs = []) {
  const { times, logDelayHours, ...fields } = TIMINGS[name];
  const schedule = buildSchedule({
    frequency: 'custom',
    firstDate: FIRST_DATE,
    countsFromLastLog: logDelayHours !== undefined,
    ...fields,
    reminderTime: times[0],
    extraReminderTimes: times.slice(1),
  });
  const context = { ...buildContext('01-01 00:00', { logs, timeZone }), nowMs: Date.UTC(2030, 0) };
  return listSlots(schedule, range, context);
}

const toLog = ({ key, takenAtMs }) =>
  buildLog({ scheduleId: 'schedule-1', slotKey: key, takenAt: new Date(takenAtMs).toISOString() });

const serializeSlots = (slots) => slots.map(({ key, dueAtMs }) => `${key} ${dueAtMs}`).join('\n');

describe.each(TIME_ZONES)('%s', (timeZone) => {
  const periods = listOffsetPeriods(timeZone);

  test.each(Object.keys(TIMINGS))('%s matches the reference for two years', (name) => {
    const referenceSlots = listReferenceSlots({ firstDate: FIRST_DATE, ...TIMINGS[name] }, periods);
    const expectedSlots = referenceSlots.filter(({ dueAtMs }) => dueAtMs < RANGE.toMs);
    const logs = referenceSlots.filter(({ takenAtMs }) => takenAtMs).map(toLog);

    expect(expectedSlots).not.toEqual([]);
    expect(serializeSlots(listAppSlots(name, RANGE, timeZone, logs))).toBe(
      serializeSlots(expectedSlots),
    );
  });

  test('ranges that meet at each clock change neither lose nor repeat a slot', () => {
    const boundaries = [RANGE.fromMs, ...periods.slice(1).map(({ fromMs }) => fromMs)]
      .filter((instantMs) => instantMs < RANGE.toMs)
      .concat(RANGE.toMs);

    const joinedSlots = boundaries
      .slice(1)
      .flatMap((toMs, index) =>
        listAppSlots('daily at 23:30', { fromMs: boundaries[index], toMs }, timeZone),
      );

    expect(joinedSlots).toEqual(listAppSlots('daily at 23:30', RANGE, timeZone));
  });
});
