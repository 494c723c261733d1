import { createFakeServices } from './fakeServices';

const FIRE_AT_MS = Date.parse('2027-01-14T08:00:00+01:00');
const createRequest = (id) => ({
  id,
  fireAtMs: FIRE_AT_MS,
  title: 'Reminder',
  body: '',
  target: { type: 'app' },
});

test('rejects a request in the past', async () => {
  const { notifications } = createFakeServices({ time: '2027-01-14T08:01:00+01:00' });
  await expect(notifications.schedule(createRequest('a'))).rejects.toThrow('is in the past');
});

test.each([
  ['ios', 64],
  ['android', 500],
])('on %s, holds at most %i requests', async (platform, limit) => {
  const { notifications } = createFakeServices({ platform });
  for (let index = 0; index < limit; index += 1) {
    await notifications.schedule(createRequest(`request-${index}`));
  }
  await expect(notifications.schedule(createRequest('excess'))).rejects.toThrow('exceeds');
});

test('delivers a request when the clock reaches its fire time', async () => {
  const { notifications, clock } = createFakeServices({ permission: 'granted' });
  await notifications.schedule(createRequest('a'));
  clock.setTime('2027-01-14T08:00:00+01:00');
  expect(await notifications.listDeliveredIds()).toEqual(['a']);
});

test('shows nothing while permission is denied', async () => {
  const { notifications, clock } = createFakeServices({ permission: 'denied' });
  await notifications.schedule(createRequest('a'));
  clock.setTime('2027-01-14T08:00:00+01:00');
  expect(notifications.getFiredRequests()).toEqual([]);
});

test('shows no prompt on Android before a channel exists', async () => {
  const { notifications } = createFakeServices({ platform: 'android' });
  expect(await notifications.requestPermission()).toBe('undetermined');
});

test('delivers the launch response once', () => {
  const { notifications } = createFakeServices();
  const listener = jest.fn();
  notifications.emitResponse({ action: 'open', target: { type: 'app' } });
  notifications.subscribeToResponses(listener)();
  notifications.subscribeToResponses(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
});
