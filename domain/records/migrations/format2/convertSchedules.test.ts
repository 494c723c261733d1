import { convertSchedules } from './convertSchedules';

const CONTEXT = { timestamp: '2027-01-14T06:20:00.000Z', timeZone: 'Europe/Berlin' };

const convertSchedule = (fields) =>
  convertSchedules(
    { schedules: [{ revisions: [], createdAt: CONTEXT.timestamp, ...fields }] },
    CONTEXT,
  ).schedules[0];

test.each([
  ['America/Los_Angeles', '2027-01-05T04:00:00.000Z', '20:00'],
  ['Pacific/Auckland', '2027-01-03T19:00:00.000Z', '08:00'],
  ['Europe/Kyiv', '2027-01-03T22:30:00.000Z', '00:30'],
  ['Unknown/East', '2027-01-03T22:30:00.000Z', '00:30'],
  ['Unknown/West', '2027-01-05T04:00:00.000Z', '20:00'],
])('an anchor in %s keeps its local date', (anchorTimeZone, anchorAt, reminderTime) => {
  expect(convertSchedule({ anchorTimeZone, anchorAt, reminderTime }).anchorDate).toBe('2027-01-04');
});

test('an anchor in an unknown zone keeps its date after the reminder time was edited', () => {
  const anchor = { anchorTimeZone: 'Unknown/East', anchorAt: '2027-01-03T22:30:00.000Z' };
  const revisions = [{ ...anchor, reminderTime: '00:30' }];

  expect(convertSchedule({ ...anchor, reminderTime: '20:00', revisions })).toMatchObject({
    anchorDate: '2027-01-04',
    revisions: [{ anchorDate: '2027-01-04' }],
  });
});
