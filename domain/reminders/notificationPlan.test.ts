import {
  buildLog,
  buildReading,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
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
  items
    .filter((item) => (item.prompts ?? [item]).some((part) => part.kind === kind))
    .map(formatFireTime);

/** They are due a minute apart from 08:00, so that no two share a notification. */
const buildDailySchedules = (count) =>
  Array.from({ length: count }, (_, index) =>
    buildSchedule(
      { ...DAILY, reminderTime: `08:${String(index).padStart(2, '0')}` },
      { id: `daily-${index}` },
    ),
  );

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

  const listFollowUps = (timing, options) => {
    const schedules = [buildSchedule(timing)];
    const plan = createPlan('01-04 07:00', { schedules, followUpMinutes: 120, ...options });
    return listFireTimes(plan.upcoming, 'followUp');
  };

  test.each([
    [60, ['01-04 10:00', '01-06 22:00']],
    [72, ['01-04 10:00', '01-05 08:00', '01-07 10:00', '01-08 08:00']],
  ])('at an interval of %i hours fire at %j', (intervalHours, expected) => {
    expect(listFollowUps({ frequency: 'custom', intervalHours })).toEqual(expected);
  });

  test('come the next day where a clock change shortens a gap of three days', () => {
    const timing = { frequency: 'custom', intervalHours: 72, firstDate: '2027-03-26' };

    expect(listFollowUps(timing)).toContain('03-27 08:00');
  });

  test('of the next day count from the end of a snooze', () => {
    const snoozedSlots = [buildSnooze('01-04 10:00')];

    expect(listFollowUps({}, { snoozedSlots }).slice(0, 2)).toEqual(['01-04 12:00', '01-05 10:00']);
  });

  test('never reach the next slot', () => {
    const snoozedSlots = [buildSnooze('01-10 08:00')];

    expect(listFollowUps({}, { snoozedSlots }).slice(0, 2)).toEqual(['01-10 10:00', '01-11 10:00']);
  });

  test('do not fire in the day after an extra log', () => {
    const logs = [buildLog({ takenAt: toBerlinTimestamp('01-04 06:00') })];

    expect(listFollowUps({}, { logs }).slice(0, 2)).toEqual(['01-05 08:00', '01-11 10:00']);
  });

  test('do not fire for a slot that may have been injected after a backup', () => {
    const unconfirmedKeys = ['2027-01-04#0'];

    expect(listFollowUps({}, { unconfirmedKeys })[0]).toBe('01-11 10:00');
  });

  test('of the next day are off with the others', () => {
    expect(listFollowUps({}, { followUpMinutes: null })).toEqual([]);
  });
});

describe('slots with the same fire time', () => {
  const schedules = [buildSchedule(DAILY), buildSchedule(DAILY, { id: 'schedule-2' })];
  const describePrompts = ({ prompts }) =>
    prompts.map(({ kind, slot }) => `${kind} ${slot.scheduleId}`);

  test('share one notification', () => {
    const { upcoming } = createPlan('01-04 07:00', { schedules });

    expect(listFireTimes(upcoming, 'reminder')).toHaveLength(30);
    expect(describePrompts(upcoming[0])).toEqual(['reminder schedule-1', 'reminder schedule-2']);
  });

  test('share it where one is a follow-up', () => {
    const later = buildSchedule({ ...DAILY, reminderTime: '10:00' }, { id: 'schedule-2' });
    const options = { schedules: [schedules[0], later], followUpMinutes: 120 };

    expect(describePrompts(createPlan('01-04 09:00', options).upcoming[0])).toEqual([
      'followUp schedule-1',
      'reminder schedule-2',
    ]);
  });

  test('leave a reminder of its own once the other is logged', () => {
    const { upcoming } = createPlan('01-04 07:59', {
      schedules,
      logs: [buildSlotLog('2027-01-04#0')],
    });

    expect(upcoming[0].id).toBe('reminder/schedule-2/2027-01-04#0');
  });

  test('get another id once one of three is logged, so that the delivered group is dismissed', () => {
    const threeSchedules = [...schedules, buildSchedule(DAILY, { id: 'schedule-3' })];
    const getGroupId = (logs) =>
      createPlan('01-04 08:05', { schedules: threeSchedules, logs }).elapsed[0].id;

    expect(getGroupId([buildSlotLog('2027-01-04#0')])).not.toBe(getGroupId([]));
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

    expect(plan.coveredUntilMs).toBe(toInstantMs('01-15 08:04'));
  });
});

describe('the renewal notice', () => {
  test("fires when the first schedule's reminders run out, and 1, 3 and 7 days later", () => {
    const schedules = [buildSchedule(), ...buildDailySchedules(1)];

    expect(listFireTimes(createPlan('01-04 07:00', { schedules }).upcoming, 'renewal')).toEqual([
      '02-03 08:00',
      '02-04 08:00',
      '02-06 08:00',
      '02-10 08:00',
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
