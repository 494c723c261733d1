import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import { DAILY } from '../../tests/helpers/slotFixtures';

const YEAR_AHEAD = '2028-01-12 12:00';
const IN_2020 = '2020-01-12 12:00';
const CORRECTED = '01-12 12:05';

/** A daily schedule whose owner runs `action` while the clock shows `wrongTime`. */
async function actUnderWrongClock(wrongTime, action) {
  const user = await startScheduleUser(DAILY, '01-12 08:00');
  await user.log();
  await user.openAt(wrongTime);
  await action(user);
  await user.openAt(CORRECTED);
  return user;
}

describe('after a clock that was a year ahead', () => {
  test.each([
    ['a daily', DAILY, '01-13 08:00'],
    ['a weekly', {}, '01-14 08:00'],
  ])('%s routine added then reminds from today', async (_name, options, expected) => {
    const user = await startScheduleUser(null, YEAR_AHEAD);
    await user.add({ ...options, firstDate: '2028-01-13' });
    await user.openAt(CORRECTED);

    expect(user.listReminders()).toEqual([expected]);
  });

  test.each(['log', 'skip'])('a %s made then holds back no edit', async (action) => {
    const user = await actUnderWrongClock(YEAR_AHEAD, (actor) => actor[action]());
    await user.edit({ reminderTime: '09:00' });

    expect(user.listReminders()).toEqual(['01-13 09:00']);
  });

  test('an edit made then applies from today', async () => {
    const user = await actUnderWrongClock(YEAR_AHEAD, ({ edit }) =>
      edit({ reminderTime: '09:00' }),
    );

    expect(user.listReminders()).toEqual(['01-13 09:00']);
  });

  test('a pause made then leaves no misses, and can be ended', async () => {
    const user = await actUnderWrongClock(YEAR_AHEAD, ({ pause }) => pause());
    await user.openAt('01-20 12:00');
    await user.resume();

    expect(user.listStatuses('01-13', '01-21')).toEqual(['01-21#0 08:00 upcoming']);
  });

  test('a routine added then to start in one interval reminds within one', async () => {
    const user = await startScheduleUser(null, YEAR_AHEAD);
    await user.add({ frequency: 'custom', intervalHours: 240, firstDate: '2028-01-22' });
    await user.openAt(CORRECTED);

    expect(user.listReminders()).toEqual(['01-17 08:00']);
  });

  test('an injection that was missed on a journey stays missed', async () => {
    const user = await startScheduleUser(DAILY, '01-12 23:00');
    await user.openAt('01-13 11:00', 'Pacific/Auckland');
    await user.openAt('01-12 23:05', 'Europe/Berlin');
    await user.openAt(YEAR_AHEAD);
    await user.edit({ reminderTime: '09:00' });
    await user.openAt('01-12 23:10');

    expect(user.listStatuses('01-12')).toEqual(['01-12#0 08:00 missed']);
  });

  test('an injection that was moved before a flight west stays moved', async () => {
    const user = await startScheduleUser({}, '01-11 11:00');
    await user.edit({ firstDate: '2027-01-13' });
    await user.openAt('01-11 02:05', 'America/Los_Angeles');
    await user.openAt(YEAR_AHEAD);
    await user.edit({ reminderTime: '09:00' });
    await user.openAt('01-11 02:10');

    expect(user.listStatuses('01-11')).toEqual(['01-11#0 08:00 moved']);
  });

  test('the days since the correction stay through a second wrong clock', async () => {
    const user = await actUnderWrongClock(YEAR_AHEAD, ({ log }) => log());
    await user.pause();
    await user.openAt('2028-01-14 12:00');
    await user.openAt('01-14 12:05');

    expect(user.listStatuses('01-12', '01-20')).toEqual(['01-12#0 08:00 logged']);
  });

  test('an injection that was moved before a flight west stays moved', async () => {
    const user = await startScheduleUser({}, '01-11 11:00');
    await user.edit({ firstDate: '2027-01-13' });
    await user.openAt('01-11 02:05', 'America/Los_Angeles');
    await user.openAt(YEAR_AHEAD);
    await user.edit({ reminderTime: '09:00' });
    await user.openAt('01-11 02:10');

    expect(user.listStatuses('01-11')).toEqual(['01-11#0 08:00 moved']);
  });

  test('the days since the correction stay when that year comes', async () => {
    const user = await actUnderWrongClock(YEAR_AHEAD, ({ edit }) =>
      edit({ reminderTime: '09:00' }),
    );
    await user.openAt('01-25 12:00');
    await user.openAt('2028-02-01 12:00');

    expect(user.listStatuses('01-20')).toEqual(['01-20#0 09:00 missed']);
  });
});

test.each(['log', 'skip'])("a %s made a day ahead leaves tomorrow's reminder", async (action) => {
  const user = await actUnderWrongClock('01-13 08:00', (actor) => actor[action]());

  expect(user.listReminders()).toEqual(['01-13 08:00']);
});

describe('after a clock that was behind', () => {
  test('a routine added in 2020 has no misses', async () => {
    const user = await startScheduleUser(null, IN_2020);
    await user.add({ ...DAILY, firstDate: '2020-01-13' });
    await user.openAt(CORRECTED);

    expect(user.listStatuses('2020-01-01', '01-13')).toEqual(['01-13#0 08:00 upcoming']);
  });

  test.each([IN_2020, '2026-10-12 12:00'])(
    'a pause made at %s erases no planned day',
    async (time) => {
      const user = await actUnderWrongClock(time, ({ pause }) => pause());

      expect(user.listStatuses('2020-01-01', '01-20')).toHaveLength(9);
      expect(user.getSchedule().active).toBe(false);
    },
  );

  test('opening the app in 2020 changes no slot', async () => {
    const user = await actUnderWrongClock(IN_2020, () => {});

    expect(user.listStatuses('2020-01-01', '01-13')).toHaveLength(10);
    expect(user.getSchedule()).toMatchObject({ anchorDate: '2027-01-04', clockJump: null });
  });
});
