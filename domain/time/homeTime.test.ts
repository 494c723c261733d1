import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import { BERLIN, DAILY } from '../../tests/helpers/slotFixtures';
import { listHomeTimeZones } from './homeTime';

const NEW_YORK = 'America/New_York';

async function setHome(user, timeZone) {
  await user.store.actions.setHomeTimeZone(timeZone);
  await user.store.waitUntilIdle();
}

async function startTraveller(options = DAILY) {
  const user = await startScheduleUser(options, '01-14 09:00');
  await setHome(user, BERLIN);
  await user.openAt('01-14 20:00', NEW_YORK);
  return user;
}

test('daily at 08:00 with home in Berlin is at 02:00 in New York in January', async () => {
  const user = await startTraveller();

  expect(user.listReminders()).toEqual(['01-15 02:00']);
});

test('it follows the clock change at home, and not the earlier one in New York', async () => {
  const user = await startTraveller();
  await user.openAt('03-26 12:00');

  expect(user.listReminders(2)).toEqual(['03-27 03:00', '03-28 02:00']);
});

test('a flight raises no notice while home time is kept', async () => {
  const user = await startTraveller();

  expect(user.store.getState().settings.hasTimeZoneNotice).toBe(false);
});

test('turning it off returns to the local time', async () => {
  const user = await startTraveller();
  await setHome(user, null);

  expect(user.listReminders()).toEqual(['01-15 08:00']);
});

test('turning it off shows no notice of a zone change', async () => {
  const user = await startTraveller();
  await setHome(user, null);

  expect(user.store.getState().settings.hasTimeZoneNotice).toBe(false);
});

test('a reminder that turning it on passes over fires once', async () => {
  const user = await startScheduleUser(DAILY, '01-15 05:00', NEW_YORK);
  await setHome(user, BERLIN);

  expect(user.listReminders(2)).toEqual(['01-15 05:01', '01-16 02:00']);
});

test('turning it on right after a flight keeps the reminder that the flight passed over', async () => {
  const user = await startScheduleUser(DAILY, '01-15 05:00', NEW_YORK);
  await user.openAt('01-15 10:00', 'Europe/London');
  await setHome(user, BERLIN);

  expect(user.listReminders()).toEqual(['01-15 10:01']);
});

test('a punctual log on the local evening before keeps a counted weekday', async () => {
  const user = await startTraveller({ reminderTime: '03:00', countsFromLastLog: true });
  await user.openAt('01-17 21:00');
  await user.log({ timeZone: NEW_YORK });

  expect(user.listReminders()).toEqual(['01-24 21:00']);
});

test('a home zone that this phone does not know leaves the schedules on local time', async () => {
  const user = await startTraveller();
  await setHome(user, 'Unknown/Zone');

  expect(user.listReminders()).toEqual(['01-15 08:00']);
});

test('after two flights the zone of the logs is still offered as home', async () => {
  const user = await startScheduleUser(DAILY, '01-14 08:00');
  await user.log({ timeZone: BERLIN });
  await user.openAt('01-14 12:00', 'Europe/London');
  await user.openAt('01-14 20:00', NEW_YORK);

  expect(listHomeTimeZones(user.store.getState())).toEqual([NEW_YORK, BERLIN, 'Europe/London']);
});
