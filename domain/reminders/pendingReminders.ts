import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { NotificationRequest } from '../../types/notification';
import { getSlotId } from '../schedules/slots';
import { listTargetSlots } from './notificationTarget';

function listSubjectIds({ id, target }: NotificationRequest): string[] {
  const slotIds = listTargetSlots(target).map(getSlotId);
  return slotIds.length > 0 ? slotIds : [id];
}

/**
 * The requests still to fire, without those that only follow up an earlier one. `requests` must be
 * ordered by `fireAtMs`.
 */
export function listNextReminders(requests: NotificationRequest[], nowMs: number) {
  const subjects = requests
    .filter(({ fireAtMs, target }) => fireAtMs > nowMs && target.type !== 'app')
    .flatMap((request) => listSubjectIds(request).map((subjectId) => ({ subjectId, request })));
  return uniq(uniqBy(subjects, 'subjectId').map(({ request }) => request));
}

/** The last slot reminder before `coveredUntilMs`, up to which no reminder is left out. */
export const findLastCoveredReminder = (requests: NotificationRequest[], coveredUntilMs: number) =>
  requests.findLast(
    ({ fireAtMs, target }) => listTargetSlots(target).length > 0 && fireAtMs < coveredUntilMs,
  ) ?? null;
