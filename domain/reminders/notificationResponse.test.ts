import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import { buildContext, buildSlotLog } from '../../tests/helpers/slotFixtures';
import type { NotificationResponse, NotificationTarget } from '../../types/notification';
import type { Schedule } from '../../types/schedule';
import { resolveNotificationResponse } from './notificationResponse';
import { archiveSchedule, pauseSchedule } from '../schedules/scheduleRevision';
import type { SlotContext } from '../schedules/slotStatus';

const SLOT_KEY = '2027-01-04#0';
const SLOT_TARGET: NotificationTarget = {
  type: 'slot',
  scheduleId: 'schedule-1',
  slotKey: SLOT_KEY,
};

type Options = { target?: NotificationTarget; schedule?: Schedule; context?: SlotContext };

function getOutcomeType(
  action: NotificationResponse['action'],
  {
    target = SLOT_TARGET,
    schedule = buildSchedule(),
    context = buildContext('01-04 08:05'),
  }: Options = {},
) {
  const records = { schedules: [schedule], snoozedSlots: [], vials: [] };
  return resolveNotificationResponse({ action, fireAtMs: 0, target }, records, context)?.type;
}

test.each([
  ['open', 'openLogForm'],
  ['log', 'openLogForm'],
  ['snooze', 'snooze'],
  ['skip', 'skip'],
] as const)('%s on an overdue slot leads to %s', (action, expectedType) => {
  expect(getOutcomeType(action)).toBe(expectedType);
});

test.each(['open', 'log', 'snooze', 'skip'] as const)('%s reports a logged slot', (action) => {
  const context = buildContext('01-04 08:05', { logs: [buildSlotLog(SLOT_KEY)] });
  expect(getOutcomeType(action, { context })).toBe('alreadyLogged');
});

test.each([
  ['log', 'openLogForm'],
  ['snooze', 'alreadySkipped'],
  ['skip', 'alreadySkipped'],
] as const)('%s on a skipped slot leads to %s', (action, expectedType) => {
  const context = buildContext('01-04 08:05', { skippedKeys: [SLOT_KEY] });
  expect(getOutcomeType(action, { context })).toBe(expectedType);
});

test('a missed slot can be logged', () => {
  expect(getOutcomeType('log', { context: buildContext('01-12 08:00') })).toBe('openLogForm');
});

test('a missed slot cannot be snoozed', () => {
  const context = buildContext('01-12 08:00');
  expect(getOutcomeType('snooze', { context })).toBe('snoozeUnavailable');
});

test('a slot of a paused schedule cannot be snoozed', () => {
  const context = buildContext('01-05 08:00');
  const schedule = pauseSchedule(buildSchedule(), context);
  expect(getOutcomeType('snooze', { schedule, context })).toBe('snoozeUnavailable');
});

test('a slot of a deleted schedule is missing', () => {
  const context = buildContext('01-05 08:00');
  const schedule = archiveSchedule(buildSchedule(), context);
  expect(getOutcomeType('log', { schedule, context })).toBe('slotMissing');
});

test('a key that the schedule lacks is missing', () => {
  const schedule = buildSchedule({ firstDate: '2027-01-05' });
  expect(getOutcomeType('log', { schedule })).toBe('slotMissing');
});

test('a deleted vial is missing', () => {
  const target: NotificationTarget = { type: 'vial', vialId: 'deleted' };
  expect(getOutcomeType('open', { target })).toBe('vialMissing');
});

test('a notification about the app has no outcome', () => {
  expect(getOutcomeType('open', { target: { type: 'app' } })).toBeUndefined();
});

describe('a group', () => {
  const schedules = [buildSchedule(), buildSchedule({}, { id: 'schedule-2' })];
  const slots = schedules.map(({ id }) => ({ scheduleId: id, slotKey: SLOT_KEY }));
  const resolveGroup = (action, contextOptions?) =>
    resolveNotificationResponse(
      { action, fireAtMs: 0, target: { type: 'slotGroup', slots } },
      { schedules, snoozedSlots: [], vials: [] },
      buildContext('01-04 08:05', contextOptions),
    );

  test.each([
    ['open', 'openLogForm'],
    ['snooze', 'snooze'],
  ])('applies %s to each of its slots', (action, type) => {
    expect(resolveGroup(action)).toMatchObject({
      type,
      slots: [{ scheduleId: 'schedule-1' }, { scheduleId: 'schedule-2' }],
    });
  });

  test.each([
    ['logged', { logs: [buildSlotLog(SLOT_KEY)] }],
    ['skipped', { skippedKeys: [SLOT_KEY] }],
  ])('opens the form without a %s slot', (_status, contextOptions) => {
    expect(resolveGroup('log', contextOptions)).toMatchObject({
      slots: [{ scheduleId: 'schedule-2' }],
    });
  });
});
