import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import {
  DAILY,
  describeSlots,
  EVERY_12_WEEKS,
  MONTHLY,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';

const ONCE = { frequency: 'once', firstDate: '2027-01-06', endDate: '2027-01-06' };
const WEEK_CYCLE = { onWeekCount: 8, offWeekCount: 4, startDate: '2027-01-04' };
const CYCLED = { ...TWICE_WEEKLY, weekCycle: WEEK_CYCLE };

describe('a longer interval', () => {
  test('every 12 weeks from 4 January is due on 29 March and 21 June', () => {
    expect(describeSlots(buildSchedule(EVERY_12_WEEKS), '01-05', '06-30')).toEqual([
      '03-29#0 08:00',
      '06-21#0 08:00',
    ]);
  });

  test('monthly from 31 January is due on the last day of a shorter month', () => {
    const schedule = buildSchedule({ ...MONTHLY, firstDate: '2027-01-31' });

    expect(describeSlots(schedule, '02-01', '04-30')).toEqual([
      '02-28#0 08:00',
      '03-31#0 08:00',
      '04-30#0 08:00',
    ]);
  });

  test('monthly keeps its day number through a change of time', async () => {
    const user = await startScheduleUser({ ...MONTHLY, firstDate: '2027-01-31' }, '02-10 12:00');
    await user.edit({ reminderTime: '20:00' });

    expect(user.listReminders(2)).toEqual(['02-28 20:00', '03-31 20:00']);
  });

  test('starts on a date chosen six weeks after a log', async () => {
    const user = await startScheduleUser(EVERY_12_WEEKS, '01-04 08:00');
    await user.log();
    await user.edit({ firstDate: '2027-02-14' });

    expect(user.listReminders()).toEqual(['02-14 08:00']);
  });

  test('set up under a clock a year ahead, it keeps its distance from today', async () => {
    const user = await startScheduleUser(null, '2028-01-14 12:00');
    await user.add({ ...EVERY_12_WEEKS, firstDate: '2028-01-16' });
    await user.openAt('01-14 12:00');

    expect(user.listReminders()).toEqual(['01-16 08:00']);
  });
});

describe('once', () => {
  test('set up under a clock in 2020, it keeps its distance from today', async () => {
    const user = await startScheduleUser(null, '2020-01-01 12:00');
    await user.add({ ...ONCE, firstDate: '2020-01-03', endDate: '2020-01-03' });
    await user.openAt('01-14 12:00');

    expect(user.listReminders()).toEqual(['01-16 08:00']);
  });

  test('has one reminder', async () => {
    const user = await startScheduleUser(ONCE, '01-04 12:00');

    expect(user.listReminders(5)).toEqual(['01-06 08:00']);
  });

  test.each([
    ['01-13 07:59', 'overdue'],
    ['01-13 08:00', 'missed'],
  ])('unlogged, at %s it is %s', async (time, expected) => {
    const user = await startScheduleUser(ONCE, time);

    expect(user.listStatuses('01-01', '12-31')).toEqual([`01-06#0 08:00 ${expected}`]);
  });

  test('moved while overdue, it is one injection', async () => {
    const user = await startScheduleUser(ONCE, '01-07 12:00');
    await user.edit({ firstDate: '2027-01-09' });

    expect(user.listStatuses('01-01', '12-31')).toEqual([
      '01-06#0 08:00 moved',
      '01-09#0 08:00 upcoming',
    ]);
  });

  test('once logged, a later time on the same day is refused', async () => {
    const user = await startScheduleUser(ONCE, '01-06 08:00');
    await user.log();

    expect(user.validateForm({ reminderTime: '20:00' }).errors).toEqual({
      firstDate: 'nothingToCome',
    });
  });
});

describe('Monday and Thursday, 8 weeks on and 4 off', () => {
  test('the last is on 25 February and the next on 29 March', () => {
    expect(describeSlots(buildSchedule(CYCLED), '02-23', '03-30')).toEqual([
      '02-25#0 08:00',
      '03-29#0 08:00',
    ]);
  });

  test('the last one is not overdue throughout the break', async () => {
    const user = await startScheduleUser(CYCLED, '03-01 08:00');

    expect(user.listStatuses('02-25')).toEqual(['02-25#0 08:00 missed']);
  });

  test('moving an injection does not go back to week 1', async () => {
    const user = await startScheduleUser(CYCLED, '01-19 12:00');
    await user.edit({ firstDate: '2027-01-25' });

    expect(user.getSchedule().weekCycle).toEqual(WEEK_CYCLE);
  });

  test('a next injection in the break is refused', async () => {
    const user = await startScheduleUser(CYCLED, '02-23 12:00');

    expect(user.validateForm({ firstDate: '2027-03-01' }).errors).toEqual({
      firstDate: 'dateInBreak',
    });
  });
});

test('weeks off that would hold every injection are refused', async () => {
  const user = await startScheduleUser(EVERY_12_WEEKS, '01-05 12:00');
  const cycle = { hasWeekCycle: true, onWeeksText: '1', offWeeksText: '11' };

  expect(user.validateForm({ ...cycle, weekCycleStartDate: '2026-12-01' }).errors).toEqual({
    weekCycleStart: 'alwaysInBreak',
  });
});

describe('times of day', () => {
  test('four times are keyed in order of time', () => {
    const schedule = buildSchedule({ ...DAILY, extraReminderTimes: ['20:00', '06:00', '14:00'] });

    expect(describeSlots(schedule, '01-04', '01-04')).toEqual([
      '01-04#0 06:00',
      '01-04#1 08:00',
      '01-04#2 14:00',
      '01-04#3 20:00',
    ]);
  });

  test('a weekday’s time replaces the reminder on that day', () => {
    const schedule = buildSchedule({ ...DAILY, weekdayTimes: [{ weekday: 6, time: '10:30' }] });

    expect(describeSlots(schedule, '01-08', '01-10')).toEqual([
      '01-08#0 08:00',
      '01-09#0 10:30',
      '01-10#0 08:00',
    ]);
  });
});

test.each([
  [{ pattern: 'long', longIntervalText: '53' }, { longInterval: 'weeksRange' }],
  [{ pattern: 'long', longIntervalText: '1.5' }, { longInterval: 'weeksRange' }],
  [
    { pattern: 'long', longIntervalText: '13', longIntervalUnit: 'months' },
    { longInterval: 'monthsRange' },
  ],
  [
    { pattern: 'long', longIntervalText: '366', longIntervalUnit: 'days' },
    { longInterval: 'daysRange' },
  ],
  [
    { pattern: 'long', longIntervalText: '2', advanceDaysText: '14' },
    { advanceDays: 'advanceRange' },
  ],
  [{ hasWeekCycle: true, onWeeksText: '8', offWeeksText: '0' }, { offWeeks: 'weeksRange' }],
  [
    { hasWeekCycle: true, onWeeksText: '8', offWeeksText: '4', weekCycleStartDate: '2027-02-01' },
    { weekCycleStart: 'cycleStartsLater' },
  ],
  [{ pattern: 'daily', extraReminderTimes: ['20:00', '20:00'] }, { extraTimes: 'sameTime' }],
  [
    {
      pattern: 'daily',
      extraReminderTimes: ['20:00'],
      weekdayTimes: [{ weekday: 7, time: '20:00' }],
    },
    { weekdayTimes: 'sameTime' },
  ],
])('the form refuses %j', async (changes, expected) => {
  const user = await startScheduleUser({}, '01-05 12:00');

  expect(user.validateForm(changes).errors).toEqual(expected);
});

test('a skipped slot that was moved and then paused away does not mark a new one', async () => {
  const user = await startScheduleUser({ firstDate: '2027-01-11' }, '01-05 12:00');
  await user.skip();
  await user.edit({ firstDate: '2027-01-20' });
  await user.pause();
  await user.resume({ firstDate: '2027-01-11' });

  expect(user.listReminders()).toEqual(['01-11 08:00']);
});
