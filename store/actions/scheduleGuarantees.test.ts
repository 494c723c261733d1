import { listSnoozeMinutes } from '../../domain/reminders/reminderTime';
import { toSlotReference } from '../../domain/schedules/slots';
import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import { DAILY, TWICE_DAILY, TWICE_WEEKLY } from '../../tests/helpers/slotFixtures';

const WEEKLY = {};

describe('the past stays', () => {
  test('a missed slot stays missed when the next one is moved', async () => {
    const user = await startScheduleUser(WEEKLY, '01-18 09:00');
    await user.edit({ firstDate: '2027-01-20' });

    expect(user.listStatuses('01-11', '01-20')).toEqual([
      '01-11#0 08:00 missed',
      '01-18#0 08:00 moved',
      '01-20#0 08:00 upcoming',
    ]);
  });

  test("a later time leaves yesterday missed and moves today's injection", async () => {
    const user = await startScheduleUser(DAILY, '01-06 10:00');
    await user.edit({ reminderTime: '20:00' });

    expect(user.listStatuses('01-05', '01-06')).toEqual([
      '01-05#0 08:00 missed',
      '01-06#0 08:00 moved',
      '01-06#1 20:00 upcoming',
    ]);
  });

  test('a third slot of one day is stored', async () => {
    const user = await startScheduleUser(DAILY, '01-06 10:00');
    await user.edit({ reminderTime: '12:00' });
    await user.openAt('01-06 13:00');
    await user.edit({ reminderTime: '20:00' });
    await user.log();

    expect(user.listStatuses('01-06').at(-1)).toBe('01-06#2 20:00 logged');
  });

  test('moving an overdue injection leaves one to prompt', async () => {
    const user = await startScheduleUser(WEEKLY, '01-12 12:00');
    await user.edit({ firstDate: '2027-01-13' });

    expect(user.getPendingSlot().key).toBe('2027-01-13#0');
    expect(user.listReminders(2)).toEqual(['01-13 08:00', '01-20 08:00']);
  });

  test('undoing a skip after the injection was moved prompts no second one', async () => {
    const user = await startScheduleUser(WEEKLY, '01-12 12:00');
    const slot = toSlotReference(user.getPendingSlot());
    await user.skip();
    await user.edit({ firstDate: '2027-01-13' });
    await user.store.actions.undoSkip(slot);

    expect(user.listStatuses('01-11')).toEqual(['01-11#0 08:00 moved']);
  });

  test('a new time of day leaves an overdue weekly injection overdue', async () => {
    const user = await startScheduleUser(WEEKLY, '01-12 12:00');
    await user.edit({ reminderTime: '20:00' });

    expect(user.listStatuses('01-11', '01-18')).toEqual([
      '01-11#0 08:00 overdue',
      '01-18#0 20:00 upcoming',
    ]);
  });

  test('resuming after both times of the day starts tomorrow', async () => {
    const user = await startScheduleUser(TWICE_DAILY, '01-05 07:00');
    await user.pause();
    await user.openAt('01-07 21:00');
    await user.resume();

    expect(user.listStatuses('01-05', '01-08')).toEqual([
      '01-08#0 08:00 upcoming',
      '01-08#1 20:00 upcoming',
    ]);
  });

  test('a slot missed before the off days stays missed when the cycle is removed', async () => {
    const cycle = { onDayCount: 2, offDayCount: 5 };
    const user = await startScheduleUser({ ...DAILY, cycle }, '01-07 12:00');
    await user.edit({ pattern: 'daily' });

    expect(user.listStatuses('01-05')).toEqual(['01-05#0 08:00 missed']);
  });
});

test.each([
  ['02-01 07:59', 'overdue'],
  ['02-01 08:00', 'missed'],
])('at %s the last slot of 28 days on is %s', async (now, expected) => {
  const cycle = { onDayCount: 28, offDayCount: 28 };
  const user = await startScheduleUser({ ...DAILY, cycle }, now);

  expect(user.listStatuses('01-31')).toEqual([`01-31#0 08:00 ${expected}`]);
});

describe('the chosen date is the next injection', () => {
  test.each(['01-10 12:00', '01-11 09:00'])('after skipping Monday at %s', async (now) => {
    const user = await startScheduleUser(WEEKLY, '01-04 08:00');
    await user.log();
    await user.openAt(now);
    await user.skip();
    await user.edit({ firstDate: '2027-01-13' });

    expect(user.listStatuses('01-11', '01-13')).toEqual([
      '01-11#0 08:00 skipped',
      '01-13#0 08:00 upcoming',
    ]);
  });

  test('also where that very day was skipped', async () => {
    const user = await startScheduleUser(WEEKLY, '01-04 08:00');
    await user.log();
    await user.skip();
    await user.edit({ firstDate: '2027-01-11' });

    expect(user.listReminders()).toEqual(['01-11 08:00']);
  });

  test.each([
    ['a weekday that is not chosen', TWICE_WEEKLY, '2027-01-13', 'weekdayNotChosen'],
    ['today after the reminder time', WEEKLY, '2027-01-12', 'timePassed'],
    ['an earlier day', WEEKLY, '2027-01-10', 'timePassed'],
  ])('or is refused: %s', async (_name, options, firstDate, expected) => {
    const user = await startScheduleUser(options, '01-12 12:00');

    expect(user.validateForm({ firstDate }).errors).toEqual({ firstDate: expected });
  });

  test("a restart may count from the day of today's injection", async () => {
    const user = await startScheduleUser(WEEKLY, '01-12 12:00');
    await user.log();
    await user.edit({ firstDate: '2027-01-12' });

    expect(user.listReminders()).toEqual(['01-19 08:00']);
  });
});

describe('an end date', () => {
  test('before the first day of a resumed schedule is refused', async () => {
    const user = await startScheduleUser(TWICE_WEEKLY, '01-12 12:00');
    await user.log();
    await user.pause();

    expect(user.validateForm({ endDate: '2027-01-13' }).errors).toEqual({
      endDate: 'endBeforeStart',
    });
  });

  test('before the first planned day is refused', async () => {
    const user = await startScheduleUser(
      { ...TWICE_WEEKLY, firstDate: '2027-01-14' },
      '01-12 12:00',
    );

    expect(user.validateForm({ endDate: '2027-01-13' }).errors).toEqual({
      endDate: 'endBeforeStart',
    });
  });

  test('may stop a running schedule before its next injection', async () => {
    const user = await startScheduleUser(WEEKLY, '01-11 08:00');
    await user.log();

    expect(user.validateForm({ endDate: '2027-01-13' }).ok).toBe(true);
  });
});

describe('a snooze', () => {
  test('returns when a pause is undone', async () => {
    const user = await startScheduleUser(DAILY, '01-06 08:10');
    await user.snooze(60);
    const schedule = user.getSchedule();
    await user.pause();
    await user.restore(schedule);

    expect(user.listReminders()).toEqual(['01-06 09:10']);
  });

  test('is offered only where it ends before the next slot', async () => {
    const user = await startScheduleUser(DAILY, '01-06 07:30');

    expect(listSnoozeMinutes(user.getPendingSlot(), user.store.getState().nowMs)).toEqual([15]);
  });

  test('is refused while reminders are off', async () => {
    const user = await startScheduleUser(DAILY, '01-06 08:10');
    user.store.services.notifications.setPermission('denied');
    await user.store.moveToForeground();

    await expect(user.snooze(15)).rejects.toMatchObject({ code: 'remindersOff' });
  });

  test('past the next slot is refused', async () => {
    const user = await startScheduleUser(DAILY, '01-06 07:30');

    await expect(user.snooze(120)).rejects.toMatchObject({ code: 'snoozeTooLate' });
  });
});
