import type { NotificationSystemState } from '../fakeNotifications';

/** In sessionStorage, because the app treats every key of localStorage as its own. */
const STATE_KEY = 'fakeNotifications';

export function loadNotificationState(): Partial<NotificationSystemState> {
  return JSON.parse(sessionStorage.getItem(STATE_KEY) ?? '{}');
}

export function saveNotificationState(state: NotificationSystemState): void {
  sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
}
