import { DAY_MS } from '../../constants/time';
import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  DAILY,
  describeSlot,
  toBerlinTimestamp,
  toInstantMs,
  TWICE_WEEKLY,
} from '../../tests/helpers/slotFixtures';
import { pauseSchedule } from './scheduleRevision';
import { findNextSlot, findTrackedSlot, listPendingSlots, listTrackedSlots } from './slotStatus';

const FIRST_KEY = '2027-01-04#0';
const WEEKLY = buildSchedule();

const getStatus = (schedule, context, slotKey = FIRST_KEY) =>
  findTrackedSlot([schedule], { scheduleId: 'schedule-1', slotKey }, context)?.status;

test.each([
  ['01-04 07:59', 'upcoming'],
  ['01-04 08:00', 'due'],
  ['01-04 09:59', 'due'],
  ['01-04 10:00', 'overdue'],
  ['01-11 07:59', 'overdue'],
  ['01-11 08:00', 'missed'],
])('at %s an unlogged weekly slot of 01-04 08:00 is %s', (now, expected) => {
  expect(getStatus(WEEKLY, buildContext(now))).toBe(expected);
});

test.each([
  ['logged', { logs: [buildSlotLog(FIRST_KEY)] }],
  ['skipped', { skippedKeys: [FIRST_KEY] }],
])('a slot is %s whatever the time', (expected, options) => {
  expect(getStatus(WEEKLY, buildContext('02-01 08:00', options))).toBe(expected);
});

test.each([
  ['01-04 08:59', 'due'],
  ['01-04 09:00', 'overdue'],
])('at %s a slot with a gap of four hours is %s', (now, expected) => {
  const schedule = buildSchedule({ ...DAILY, extraReminderTimes: ['12:00'] });

  expect(getStatus(schedule, buildContext(now))).toBe(expected);
});

test.each([
  ['the shorter side of twice weekly', TWICE_WEEKLY, '2027-01-07#0', 3],
  [
    'one day beside off days',
    { ...DAILY, cycle: { onDayCount: 2, offDayCount: 5 } },
    '2027-01-05#0',
    1,
  ],
  ['seven days without a neighbour', { ...DAILY, endDate: '2027-01-04' }, FIRST_KEY, 7],
])('a gap is %s', (_name, options, slotKey, expectedDayCount) => {
  const reference = { scheduleId: 'schedule-1', slotKey };
  const slot = findTrackedSlot([buildSchedule(options)], reference, buildContext('01-04 07:00'));

  expect(slot.gapMs).toBe(expectedDayCount * DAY_MS);
});

test('a slot is not overdue within half a gap of a late entry', () => {
  const context = buildContext('01-05 12:00', { logs: [buildSlotLog(FIRST_KEY, '01-05 07:30')] });

  expect(getStatus(buildSchedule(DAILY), context, '2027-01-05#0')).toBe('due');
});

test('a log outranks a skip', () => {
  const options = { logs: [buildSlotLog(FIRST_KEY)], skippedKeys: [FIRST_KEY] };

  expect(getStatus(WEEKLY, buildContext('01-05 08:00', options))).toBe('logged');
});

test('a slot stays overdue through the longer gap of twice weekly', () => {
  const context = buildContext('01-11 07:59');

  expect(getStatus(buildSchedule(TWICE_WEEKLY), context, '2027-01-07#0')).toBe('overdue');
});

test.each([
  ['01-11 07:59', 'overdue'],
  ['01-11 08:00', 'missed'],
])('at %s the last slot of a weekly schedule is %s', (now, expected) => {
  expect(getStatus(buildSchedule({ endDate: '2027-01-04' }), buildContext(now))).toBe(expected);
});

test('a log for the next slot marks the overdue slot missed at once', () => {
  const logs = [buildSlotLog('2027-01-11#0', '01-08 18:00')];

  expect(getStatus(WEEKLY, buildContext('01-08 18:00', { logs }))).toBe('missed');
});

test('no slot is overdue while logs may be lost', () => {
  expect(getStatus(WEEKLY, buildContext('01-05 08:00', { hasLostLogs: true }))).toBe('upcoming');
});

test('a logged slot stays logged after travel', () => {
  const options = { logs: [buildSlotLog(FIRST_KEY)], timeZone: 'Pacific/Auckland' };

  expect(getStatus(WEEKLY, buildContext('01-05 08:00', options))).toBe('logged');
});

test('with a past first date the latest past slot is overdue and none is missed', () => {
  const schedule = buildSchedule({}, { createdAt: toBerlinTimestamp('01-20 12:00') });
  const range = { fromMs: 0, toMs: toInstantMs('01-26 00:00') };

  expect(listTrackedSlots([schedule], range, buildContext('01-20 12:00'))).toMatchObject([
    { key: '2027-01-18#0', status: 'overdue' },
    { key: '2027-01-25#0', status: 'upcoming' },
  ]);
});

test('pending slots are the overdue one and the open ones after it', () => {
  const context = buildContext('01-06 12:00', { skippedKeys: ['2027-01-07#0'] });
  const slots = listPendingSlots(buildSchedule(DAILY), 3, context);

  expect(slots.map((slot) => describeSlot(slot))).toEqual([
    '01-06#0 08:00',
    '01-08#0 08:00',
    '01-09#0 08:00',
  ]);
});

test('a paused schedule has no pending slot, even where one was overdue', () => {
  const context = buildContext('01-05 12:00');

  expect(listPendingSlots(pauseSchedule(WEEKLY, context), 3, context)).toEqual([]);
});

test('the next slot passes over the overdue and the excluded slot', () => {
  expect(findNextSlot(WEEKLY, buildContext('01-08 12:00'), '2027-01-11#0')?.key).toBe(
    '2027-01-18#0',
  );
});
