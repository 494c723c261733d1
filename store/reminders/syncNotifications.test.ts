import { createFakeServices } from '../../dev/fakeServices';
import { syncNotifications } from './syncNotifications';

const NOW_MS = Date.parse('2027-01-14T06:20:00.000Z');

const buildRequest = (id, delayMs = 60_000, title = 'Reminder') => ({
  id,
  fireAtMs: NOW_MS + delayMs,
  title,
  body: '',
  target: { type: 'app' },
});

async function preparePhone(pendingRequests = []) {
  const services = createFakeServices({ permission: 'granted' });
  const { notifications } = services;
  for (const request of pendingRequests) await notifications.schedule(request);
  notifications.resetCallCounts();
  const runSync = (upcomingRequests, { elapsedRequests = [], submission = 'changed' } = {}) =>
    syncNotifications(services, { upcomingRequests, elapsedRequests, submission });
  return { ...services, runSync };
}

const listIds = (requests) => requests.map(({ id }) => id);

test('submits only the requests that are new or changed', async () => {
  const { notifications, runSync } = await preparePhone([buildRequest('a'), buildRequest('b')]);

  await runSync([buildRequest('a'), buildRequest('b', 90_000), buildRequest('c')]);

  expect(notifications.getCallCount('schedule')).toBe(2);
});

test('cancels before it submits, so that a full set can be replaced on iOS', async () => {
  const buildFullSet = (prefix) =>
    Array.from({ length: 63 }, (_, index) => buildRequest(`${prefix}-${index}`));
  const { notifications, runSync } = await preparePhone(buildFullSet('old'));

  await runSync(buildFullSet('new'));

  expect(notifications.getPendingRequests()).toEqual(buildFullSet('new'));
});

test('stays under the cap when cancelling fails', async () => {
  const staleRequests = Array.from({ length: 62 }, (_, index) => buildRequest(`old-${index}`));
  const { notifications, runSync } = await preparePhone(staleRequests);
  notifications.failCalls('cancel');

  const { pendingRequests } = await runSync([buildRequest('a'), buildRequest('b')]);

  expect(listIds(pendingRequests)).toEqual(['a']);
});

test('one failed call stops no other', async () => {
  const { notifications, runSync } = await preparePhone();
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('Rejected'));

  const result = await runSync([buildRequest('a'), buildRequest('b')]);

  expect(result).toEqual({ pendingRequests: [buildRequest('b')], errors: [new Error('Rejected')] });
});

test('leaves the test reminder alone', async () => {
  const { notifications, runSync } = await preparePhone([buildRequest('test')]);

  await runSync([]);

  expect(listIds(notifications.getPendingRequests())).toEqual(['test']);
});

test('keeps a request that the system is late to deliver', async () => {
  const { notifications, runSync } = await preparePhone();
  const lateRequest = buildRequest('late', -60_000);
  jest.spyOn(notifications, 'listPending').mockResolvedValue([lateRequest]);

  await runSync([], { elapsedRequests: [lateRequest] });

  expect(notifications.getCallCount('cancel')).toBe(0);
});

describe('a time under five seconds away', () => {
  test('is not submitted', async () => {
    const { notifications, runSync } = await preparePhone();

    await runSync([buildRequest('near', 4999), buildRequest('far', 5000)]);

    expect(listIds(notifications.getPendingRequests())).toEqual(['far']);
  });

  test.each(['changed', 'all'])('stays pending in a sync of %s requests', async (submission) => {
    const { notifications, runSync } = await preparePhone([buildRequest('near', 3000)]);

    await runSync([buildRequest('near', 3000, 'Other title')], { submission });

    expect(notifications.getPendingRequests()).toEqual([buildRequest('near', 3000)]);
  });

  test('is cancelled once it is no longer planned', async () => {
    const { notifications, runSync } = await preparePhone([buildRequest('near', 3000)]);

    await runSync([]);

    expect(notifications.getPendingRequests()).toEqual([]);
  });
});

describe('a delivered notification', () => {
  test('is dismissed unless it is still valid', async () => {
    const requests = ['valid', 'obsolete', 'test'].map((id) => buildRequest(id));
    const { notifications, clock, runSync } = await preparePhone(requests);
    clock.advanceTime(60_000);

    await runSync([], { elapsedRequests: [buildRequest('valid')] });

    expect(listIds(notifications.getDeliveredRequests())).toEqual(['valid', 'test']);
  });

  test('stays when it fired during the sync', async () => {
    const { notifications, clock, runSync } = await preparePhone([buildRequest('near', 1000)]);

    const sync = runSync([buildRequest('near', 1000)]);
    clock.advanceTime(2000);
    await sync;

    expect(listIds(notifications.getDeliveredRequests())).toEqual(['near']);
  });
});
