import { buildHormone, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { startScheduleUser } from '../../tests/helpers/scheduleUser';
import { EVERY_12_WEEKS, toInstantMs } from '../../tests/helpers/slotFixtures';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const WEEK_AHEAD = { ...EVERY_12_WEEKS, advanceReminderDayCount: 7 };

const findAdvanceRequest = ({ store }) =>
  store.services.notifications.getPendingRequests().find(({ id }) => id.startsWith('advance/'));

test('an advance reminder fires the chosen days before', async () => {
  const user = await startScheduleUser(WEEK_AHEAD, '01-05 12:00');

  expect(findAdvanceRequest(user).fireAtMs).toBe(toInstantMs('03-22 08:00'));
});

test('an advance reminder names no compound', async () => {
  const user = await startScheduleUser(WEEK_AHEAD, '01-05 12:00');

  expect(findAdvanceRequest(user)).toMatchObject({
    title: 'Reminder',
    body: 'Coming up: planned for Mon 29 Mar, 08:00',
    target: { type: 'app' },
  });
});

test('a skipped injection has no advance reminder', async () => {
  const user = await startScheduleUser(WEEK_AHEAD, '01-04 08:00');
  await user.log();
  await user.skip();

  expect(findAdvanceRequest(user).fireAtMs).toBe(toInstantMs('06-14 08:00'));
});

test('it moves with an injection that is counted from the last one', async () => {
  const user = await startScheduleUser({ ...WEEK_AHEAD, countsFromLastLog: true }, '01-06 12:00');
  await user.log();

  expect(findAdvanceRequest(user).fireAtMs).toBe(toInstantMs('03-24 08:00'));
});

test('one that a flight east passes over fires just after it', async () => {
  const user = await startScheduleUser(WEEK_AHEAD, '01-05 12:00');
  await user.openAt('03-22 12:00', 'Asia/Tokyo');

  expect(findAdvanceRequest(user).fireAtMs).toBe(toInstantMs('03-22 12:01', 'Asia/Tokyo'));
});

test('two in the same minute share a notification, with a line for each date', async () => {
  const timings = [
    { ...WEEK_AHEAD, firstDate: '2027-01-25' },
    { ...EVERY_12_WEEKS, firstDate: '2027-01-21', advanceReminderDayCount: 3 },
  ];
  const { services } = await startStoreWithRecords({
    compounds: timings.map((_, index) => buildHormone({ id: `compound-${index}` })),
    schedules: timings.map((timing, index) =>
      buildSchedule(timing, { id: `schedule-${index}`, compoundId: `compound-${index}` }),
    ),
  });

  const requests = services.notifications.getPendingRequests();

  expect(requests.filter(({ fireAtMs }) => fireAtMs === toInstantMs('01-18 08:00'))).toMatchObject([
    {
      title: '2 reminders',
      body: 'Coming up: planned for Mon 25 Jan, 08:00\nComing up: planned for Thu 21 Jan, 08:00',
      target: { type: 'app' },
    },
  ]);
});
