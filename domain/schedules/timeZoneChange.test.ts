import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import { DAILY, TWICE_DAILY } from '../../tests/helpers/slotFixtures';

const NEW_YORK = 'America/New_York';
const LOS_ANGELES = 'America/Los_Angeles';

describe('from New York to Tokyo with 08:00 and 20:00, opened at 15:00', () => {
  test('the open slot is reminded once, without a stored snooze', async () => {
    const user = await startScheduleUser(TWICE_DAILY, '01-14 08:00', NEW_YORK);
    await user.log();
    await user.openAt('01-15 15:00', 'Asia/Tokyo');
    const reminders = user.listReminders(2);
    await user.openAt('01-15 16:00');

    expect(reminders).toEqual(['01-15 15:01', '01-15 20:00']);
    expect(user.listReminders()).toEqual(['01-15 20:00']);
    expect(user.store.getState().snoozedSlots).toEqual([]);
  });

  test('a slot that lands beside the last entry is dropped', async () => {
    const user = await startScheduleUser(TWICE_DAILY, '01-14 20:00', NEW_YORK);
    await user.log();
    await user.openAt('01-15 15:00', 'Asia/Tokyo');

    expect(user.listStatuses('01-15')).toEqual(['01-15#1 20:00 upcoming']);
  });
});

test.each([
  ['19:58', '01-15#0 08:00 overdue', '01-15 19:59'],
  ['19:59', '01-15#0 08:00 missed', '01-15 20:00'],
])(
  'a slot that is passed over at %s, before the next at 20:00, is reminded or missed',
  async (time, expectedStatus, expectedReminder) => {
    const user = await startScheduleUser(TWICE_DAILY, '01-14 21:00', NEW_YORK);
    await user.openAt(`01-15 ${time}`, 'Asia/Tokyo');

    expect(user.listStatuses('01-15')[0]).toBe(expectedStatus);
    expect(user.listReminders()).toEqual([expectedReminder]);
  },
);

describe('daily at 20:00, logged in Los Angeles and opened in Auckland', () => {
  async function flyToAuckland(arrivalTime) {
    const user = await startScheduleUser(
      { ...DAILY, reminderTime: '20:00' },
      '01-14 20:00',
      LOS_ANGELES,
    );
    await user.log();
    await user.openAt(arrivalTime, 'Pacific/Auckland');
    return user;
  }

  test('has one reminder that day', async () => {
    const user = await flyToAuckland('01-16 08:00');

    expect(user.listReminders(2)).toEqual(['01-16 20:00', '01-17 20:00']);
  });

  test.each(['01-16 08:00', '01-17 08:00'])('at %s has no miss for the lost day', async (time) => {
    expect((await flyToAuckland(time)).listStatuses('01-15')).toEqual([]);
  });

  test('gets the dropped slot back where the zone changes back before it is due', async () => {
    const user = await flyToAuckland('01-16 08:00');
    await user.openAt('01-15 11:05', LOS_ANGELES);

    expect(user.listReminders()).toEqual(['01-15 20:00']);
  });
});

describe('flying west', () => {
  async function flyToNewYork() {
    const user = await startScheduleUser(DAILY, '01-06 09:00');
    await user.openAt('01-06 04:00', NEW_YORK);
    return user;
  }

  test('leaves a missed slot missed', async () => {
    expect((await flyToNewYork()).listStatuses('01-05')).toEqual(['01-05#0 08:00 missed']);
  });

  test('reminds the unlogged slot again', async () => {
    expect((await flyToNewYork()).listReminders()).toEqual(['01-06 08:00']);
  });
});
