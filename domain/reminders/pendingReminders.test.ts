import type { NotificationRequest, NotificationTarget } from '../../types/notification';
import { findLastCoveredReminder, listNextReminders } from './pendingReminders';

const buildRequest = (
  id: string,
  fireAtMs: number,
  target: NotificationTarget = { type: 'slot', scheduleId: 'schedule-1', slotKey: id },
): NotificationRequest => ({ id, fireAtMs, title: '', body: '', target });

const listIds = (requests: NotificationRequest[]) =>
  listNextReminders(requests, 100).map(({ id }) => id);

test('a request that has fired is not a next reminder', () => {
  expect(listIds([buildRequest('fired', 100), buildRequest('next', 101)])).toEqual(['next']);
});

test('a follow-up is not listed beside its reminder', () => {
  const reminder = buildRequest('reminder', 200);
  expect(listIds([reminder, buildRequest('followUp', 300, reminder.target)])).toEqual(['reminder']);
});

test('the renewal notice is not a next reminder', () => {
  expect(listIds([buildRequest('renewal', 200, { type: 'app' })])).toEqual([]);
});

test('the last covered reminder precedes the first omitted one', () => {
  const requests = [buildRequest('first', 1), buildRequest('second', 2), buildRequest('third', 4)];
  expect(findLastCoveredReminder(requests, 3)?.id).toBe('second');
});
