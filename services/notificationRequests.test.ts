import { createNativeRequest, parseNativeRequest } from './notificationRequests';

jest.mock('expo-notifications', () => ({ SchedulableTriggerInputTypes: { DATE: 'date' } }));

const SLOT_TARGET = { type: 'slot', scheduleId: 'schedule-1', slotKey: '2027-01-04#0' };
const VIAL_TARGET = { type: 'vial', vialId: 'vial-1' };
const APP_TARGET = { type: 'app' };
const REQUEST = {
  id: 'reminder-1',
  fireAtMs: 1_799_049_600_123,
  title: 'Reminder',
  body: 'Planned for 08:00',
  target: SLOT_TARGET,
};

test('gives a slot request the action buttons and a date trigger on the reminder channel', () => {
  expect(createNativeRequest(REQUEST)).toEqual({
    identifier: 'reminder-1',
    content: {
      title: 'Reminder',
      body: 'Planned for 08:00',
      sound: true,
      interruptionLevel: 'timeSensitive',
      data: { fireAtMs: 1_799_049_600_123, target: SLOT_TARGET },
      categoryIdentifier: 'slot',
    },
    trigger: { type: 'date', date: 1_799_049_600_123, channelId: 'reminders-v2' },
  });
});

test.each([
  [VIAL_TARGET, 'warnings-v2'],
  [APP_TARGET, 'reminders-v2'],
])('puts target %j on the %s channel', (target, channelId) => {
  expect(createNativeRequest({ ...REQUEST, target }).trigger.channelId).toBe(channelId);
});

test('lets a vial warning wait for the end of a Focus', () => {
  const { content } = createNativeRequest({ ...REQUEST, target: VIAL_TARGET });
  expect(content.interruptionLevel).toBe('active');
});

test.each([VIAL_TARGET, APP_TARGET])('gives target $type no action buttons', (target) => {
  const { content } = createNativeRequest({ ...REQUEST, target });
  expect(content).not.toHaveProperty('categoryIdentifier');
});

test.each([SLOT_TARGET, VIAL_TARGET, APP_TARGET])(
  'reads a request with target $type back exactly, without its trigger',
  (target) => {
    const { identifier, content } = createNativeRequest({ ...REQUEST, target });
    const nativeRequest = JSON.parse(JSON.stringify({ identifier, content, trigger: null }));
    expect(parseNativeRequest(nativeRequest)).toEqual({ ...REQUEST, target });
  },
);

test('reads a null title and body as empty text', () => {
  const content = { ...createNativeRequest(REQUEST).content, title: null, body: null };
  expect(parseNativeRequest({ identifier: 'a', content })).toMatchObject({ title: '', body: '' });
});

test.each([
  undefined,
  {},
  { fireAtMs: '1', target: SLOT_TARGET },
  { fireAtMs: 1, target: { type: 'slot' } },
  { fireAtMs: 1, target: { type: 'unknown' } },
])('reads the unrecognised data %j as an app target', (data) => {
  expect(parseNativeRequest({ identifier: 'a', content: { data } })).toMatchObject({
    id: 'a',
    fireAtMs: 0,
    target: APP_TARGET,
  });
});

test('a group is time-sensitive and has the category without Skip', () => {
  const target = { type: 'slotGroup', slots: [] };

  expect(createNativeRequest({ id: 'group', fireAtMs: 1, target }).content).toMatchObject({
    interruptionLevel: 'timeSensitive',
    categoryIdentifier: 'slotGroup',
  });
});
