import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import { listSlots } from '../../domain/schedules/slots';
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

const TIMINGS: Record<string, Omit<ReferenceTiming, 'firstDate'>> = {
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
};

const FIRST_DATE = '2027-01-04';
const RANGE = { fromMs: Date.UTC(2027, 0, 1), toMs: Date.UTC(2029, 0, 10) };

function listAppSlots(name: string, range: typeof RANGE, timeZone: string) {
  const { times, ...fields } = TIMINGS[name];
  const schedule = buildSchedule({
    ...fields,
    frequency: 'custom',
    firstDate: FIRST_DATE,
    reminderTime: times[0],
    secondReminderTime: times[1] ?? null,
  });
  return listSlots(schedule, range, timeZone);
}

const serializeSlots = (slots) => slots.map(({ key, dueAtMs }) => `${key} ${dueAtMs}`).join('\n');

describe.each(TIME_ZONES)('%s', (timeZone) => {
  const periods = listOffsetPeriods(timeZone);

  test.each(Object.keys(TIMINGS))('%s matches the reference for two years', (name) => {
    const expectedSlots = listReferenceSlots(
      { ...TIMINGS[name], firstDate: FIRST_DATE },
      periods,
    ).filter(({ dueAtMs }) => dueAtMs < RANGE.toMs);

    expect(expectedSlots.length).toBeGreaterThan(20);
    expect(serializeSlots(listAppSlots(name, RANGE, timeZone))).toBe(serializeSlots(expectedSlots));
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
