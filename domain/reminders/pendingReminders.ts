import uniqBy from 'lodash/uniqBy';

import type { NotificationRequest } from '../../types/notification';
import { getSlotId } from '../schedules/slots';

/**
 * The requests still to fire, with a slot's reminder and its follow-up as one. `requests` must be
 * ordered by `fireAtMs`.
 */
export const listNextReminders = (requests: NotificationRequest[], nowMs: number) =>
  uniqBy(
    requests.filter(({ fireAtMs, target }) => fireAtMs > nowMs && target.type !== 'app'),
    ({ id, target }) => (target.type === 'slot' ? getSlotId(target) : id),
  );

/** The last slot reminder before `coveredUntilMs`, up to which no reminder is left out. */
export const findLastCoveredReminder = (requests: NotificationRequest[], coveredUntilMs: number) =>
  requests.findLast(
    ({ fireAtMs, target }) => target.type === 'slot' && fireAtMs < coveredUntilMs,
  ) ?? null;
