import isEqual from 'lodash/isEqual';

import { TEST_NOTIFICATION_ID } from '../../domain/reminders/notificationPlan';
import type { AppServices } from '../../services/appServices';
import type { NotificationRequest } from '../../types/notification';

/** iOS rejects a date that has passed by the time it handles the request. */
export const MIN_LEAD_TIME_MS = 5000;

type SyncInput = {
  /** Soonest first. */
  upcomingRequests: NotificationRequest[];
  elapsedRequests: NotificationRequest[];
  /** `all` resubmits requests that are listed as pending, because Android can list dead alarms. */
  submission: 'none' | 'changed' | 'all';
};

type SyncResult = { pendingRequests: NotificationRequest[]; errors: unknown[] };

/** Makes the pending and delivered notifications match the plan. One failed call stops no other. */
export async function syncNotifications(
  { notifications, clock }: Pick<AppServices, 'notifications' | 'clock'>,
  { upcomingRequests, elapsedRequests, submission }: SyncInput,
): Promise<SyncResult> {
  const errors: unknown[] = [];
  const attemptCall = (call: () => Promise<unknown>) =>
    call().catch((error: unknown) => void errors.push(error));
  const isOwn = (id: string) => id !== TEST_NOTIFICATION_ID;

  const listedRequests = (await notifications.listPending()).filter(({ id }) => isOwn(id));
  const pendingById = new Map(listedRequests.map((request) => [request.id, request]));
  const plannedById = new Map(
    [...upcomingRequests, ...elapsedRequests].map((request) => [request.id, request]),
  );
  const canSubmit = ({ fireAtMs }: NotificationRequest) =>
    submission !== 'none' && fireAtMs >= clock.getNowMs() + MIN_LEAD_TIME_MS;

  // Cancelling comes first, so that the new requests fit under the cap.
  for (const pending of listedRequests) {
    const planned = plannedById.get(pending.id);
    const isAboutToFire =
      planned?.fireAtMs === pending.fireAtMs && submission !== 'none' && !canSubmit(planned);
    if (isAboutToFire || isEqual(planned, pending)) continue;
    await attemptCall(async () => {
      await notifications.cancel(pending.id);
      pendingById.delete(pending.id);
    });
  }

  for (const request of upcomingRequests) {
    const pending = pendingById.get(request.id);
    if (!canSubmit(request) || (submission === 'changed' && isEqual(pending, request))) continue;
    // After a failed cancel the cap is reached early. One request stays free for the test reminder.
    if (!pending && pendingById.size >= notifications.maxPendingCount - 1) continue;
    await attemptCall(async () => {
      await notifications.schedule(request);
      pendingById.set(request.id, request);
    });
  }

  await attemptCall(async () => {
    const deliveredIds = await notifications.listDeliveredIds();
    // The clock is read again, because an upcoming request can fire while this sync runs.
    const isDue = (id: string) => (plannedById.get(id)?.fireAtMs ?? Infinity) <= clock.getNowMs();
    const obsoleteIds = deliveredIds.filter((id) => isOwn(id) && !isDue(id));
    await Promise.all(obsoleteIds.map((id) => notifications.dismiss(id)));
  });

  const pendingRequests = upcomingRequests.filter(
    ({ id, fireAtMs }) => pendingById.get(id)?.fireAtMs === fireAtMs,
  );
  return { pendingRequests, errors };
}
