import { buildReading, buildSchedule, buildVial } from '../../dev/sampleData/recordBuilders';
import {
  BERLIN,
  buildContext,
  buildSlotLog,
  DAILY,
  toBerlinTimestamp,
  toInstantMs,
} from '../../tests/helpers/slotFixtures';
import { getLocalDate, getLocalTime } from '../time/localTime';
import { planNotifications } from './notificationPlan';

const IOS_CAP = 64;
const ANDROID_CAP = 450;

/** Plans for one schedule that is due daily at 08:00, unless `options` differ. */
function createPlan(now, options = {}) {
  const { schedules = [buildSchedule(DAILY)], snoozedSlots = [], vials = [] } = options;
  const settings = { followUpMinutes: options.followUpMinutes ?? null, reorderLeadDayCount: 0 };
  const records = { schedules, snoozedSlots, vials, supplies: [], settings };
  return planNotifications(records, buildContext(now, options), options.cap ?? IOS_CAP);
}

const formatFireTime = ({ fireAtMs }) =>
  `${getLocalDate(fireAtMs, BERLIN).slice(5)} ${getLocalTime(fireAtMs, BERLIN)}`;

const listFireTimes = (items, kind) =>
  items.filter((item) => item.kind === kind).map(formatFireTime);

const buildDailySchedules = (count) =>
  Array.from({ length: count }, (_, index) => buildSchedule(DAILY, { id: `daily-${index}` }));

const buildSnooze = (until) => ({
  scheduleId: 'schedule-1',
  slotKey: '2027-01-04#0',
  snoozedUntil: toBerlinTimestamp(until),
});

describe('reminders', () => {
  test('have an id made of the schedule and the slot key', () => {
    expect(createPlan('01-04 07:00').upcoming[0].id).toBe('reminder/schedule-1/2027-01-04#0');
  });

  test('cover the next 30 open slots, not counting an overdue or skipped one', () => {
    const { upcoming } = createPlan('01-04 12:00', { skippedKeys: ['2027-01-05#0'] });
    const fireTimes = listFireTimes(upcoming, 'reminder');

    expect([fireTimes.length, fireTimes[0], fireTimes.at(-1)]).toEqual([
      30,
      '01-06 08:00',
      '02-04 08:00',
    ]);
  });

  test('leave out a slot that was logged early and keep the next', () => {
    const options = { schedules: [buildSchedule()], logs: [buildSlotLog('2027-01-04#0')] };

    expect(formatFireTime(createPlan('01-04 07:55', options).upcoming[0])).toBe('01-11 08:00');
  });

  test('of an overdue slot stay valid after their time', () => {
    expect(listFireTimes(createPlan('01-06 12:00').elapsed, 'reminder')).toEqual(['01-06 08:00']);
  });

  test('are not planned for a paused schedule', () => {
    const schedules = [buildSchedule(DAILY, { active: false })];

    expect(createPlan('01-04 07:00', { schedules }).upcoming).toEqual([]);
  });

  test('of a snoozed slot fire at the end of the snooze', () => {
    const { upcoming } = createPlan('01-04 08:05', { snoozedSlots: [buildSnooze('01-04 08:35')] });

    expect(listFireTimes(upcoming, 'reminder').slice(0, 2)).toEqual(['01-04 08:35', '01-05 08:00']);
  });
});

describe('follow-ups', () => {
  test.each([
    [null, []],
    [30, ['01-04 08:30', '01-05 08:30']],
    [60, ['01-04 09:00', '01-05 09:00']],
    [120, ['01-04 10:00', '01-05 10:00']],
  ])('of %s minutes fire at %j', (followUpMinutes, expected) => {
    const { upcoming } = createPlan('01-04 07:00', { followUpMinutes });

    expect(listFireTimes(upcoming, 'followUp')).toEqual(expected);
  });

  test('move on to the next two slots once one has fired', () => {
    const { upcoming } = createPlan('01-04 08:45', { followUpMinutes: 30 });

    expect(listFireTimes(upcoming, 'followUp')).toEqual(['01-05 08:30', '01-06 08:30']);
  });

  test('count from the end of a snooze', () => {
    const options = { followUpMinutes: 30, snoozedSlots: [buildSnooze('01-04 10:00')] };

    expect(listFireTimes(createPlan('01-04 08:05', options).upcoming, 'followUp')[0]).toBe(
      '01-04 10:30',
    );
  });
});

describe('the cap', () => {
  test.each([
    [IOS_CAP, 63],
    [ANDROID_CAP, 449],
  ])('of %i leaves one request free for the test reminder', (cap, expected) => {
    const { upcoming } = createPlan('01-04 07:00', { schedules: buildDailySchedules(20), cap });

    expect(upcoming).toHaveLength(expected);
  });

  test("keeps each schedule's next reminder, however distant", () => {
    const schedules = [...buildDailySchedules(5), buildSchedule({ firstDate: '2027-06-07' })];

    expect(formatFireTime(createPlan('01-04 07:00', { schedules }).upcoming.at(-1))).toBe(
      '06-07 08:00',
    );
  });

  test('ranks vial warnings by time like any other notification', () => {
    const vials = [
      buildVial({ id: 'soon', expiresAt: '2027-01-10' }),
      buildVial({ id: 'distant', expiresAt: '2027-03-01' }),
    ];
    const { upcoming } = createPlan('01-04 07:00', { schedules: buildDailySchedules(5), vials });

    expect(listFireTimes(upcoming, 'vialExpiry')).toEqual(['01-07 09:00']);
  });

  test('ends the covered period at the first reminder that it leaves out', () => {
    const plan = createPlan('01-04 07:00', { schedules: buildDailySchedules(5) });

    expect(plan.coveredUntilMs).toBe(toInstantMs('01-16 08:00'));
  });
});

describe('the renewal notice', () => {
  test("fires once, when the first schedule's reminders run out", () => {
    const schedules = [buildSchedule(), ...buildDailySchedules(1)];

    expect(listFireTimes(createPlan('01-04 07:00', { schedules }).upcoming, 'renewal')).toEqual([
      '02-03 08:00',
    ]);
  });

  test('is not planned where every slot has its reminder', () => {
    const schedules = [buildSchedule({ ...DAILY, endDate: '2027-02-02' })];

    expect(listFireTimes(createPlan('01-04 07:00', { schedules }).upcoming, 'renewal')).toEqual([]);
  });
});

describe('the expiry warning', () => {
  const listWarnings = (now, fields) => {
    const vials = [buildVial({ expiresAt: '2027-01-20', ...fields })];
    return listFireTimes(createPlan(now, { schedules: [], vials }).upcoming, 'vialExpiry');
  };

  test('fires at 09:00 three days before', () => {
    expect(listWarnings('01-04 07:00')).toEqual(['01-17 09:00']);
  });

  test('is not sent late for a vial added within those days', () => {
    expect(listWarnings('01-18 07:00')).toEqual([]);
  });

  test.each([
    ['empty', { stockReading: buildReading(0) }],
    ['archived', { archivedAt: '2027-01-02T00:00:00.000Z' }],
  ])('is not planned for an %s vial', (_state, fields) => {
    expect(listWarnings('01-04 07:00', fields)).toEqual([]);
  });
});
