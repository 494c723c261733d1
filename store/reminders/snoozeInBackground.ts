import { resolveNotificationResponse } from '../../domain/reminders/notificationResponse';
import { NOTIFICATION_SNOOZE_MINUTES } from '../../domain/reminders/reminderTime';
import { toSlotReference } from '../../domain/schedules/slots';
import type { NotificationResponse } from '../../types/notification';
import { composeSnoozeFailureRequest } from '../../utils/format/notificationText';
import type { AppActions } from '../createAppActions';
import { isReminderSyncBlocked } from '../persistence/storageProblems';
import { selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import { MIN_LEAD_TIME_MS } from './syncNotifications';

/** Resolves to the reason why the reminder will not come again, or to null. */
async function applySnooze(
  { store, services: { clock } }: StoreContext,
  actions: AppActions,
  response: NotificationResponse,
) {
  if (store.getState().loadStatus !== 'ready') await actions.reloadRecords();
  // The minute tick does not run in the background.
  store.setState({ nowMs: clock.getNowMs(), displayTimeZone: clock.getTimeZone() });
  const state = store.getState();
  if (state.loadStatus !== 'ready' || isReminderSyncBlocked(state.storageProblems)) {
    return 'snoozeFailed';
  }

  const outcome = resolveNotificationResponse(response, state, selectSlotContext(state));
  if (outcome?.type === 'snooze') {
    await actions.snoozeSlots(outcome.slots.map(toSlotReference), NOTIFICATION_SNOOZE_MINUTES);
  }
  await actions.syncReminders();
  if (outcome?.type === 'snoozeUnavailable') return outcome.type;
  return store.getState().reminderStatus.hasSyncFailed ? 'snoozeFailed' : null;
}

/**
 * Handles a Snooze that does not open the app, whether or not the store was started. It needs no
 * unlock, and reports a failure in a notification. Resolves when no write is left. Never rejects.
 */
export async function snoozeInBackground(
  context: StoreContext,
  actions: AppActions,
  response: NotificationResponse,
): Promise<void> {
  const { services, reportError } = context;
  const failure = await applySnooze(context, actions, response).catch((error: unknown) => {
    reportError(error);
    return 'snoozeFailed' as const;
  });
  if (failure) {
    const fireAtMs = services.clock.getNowMs() + MIN_LEAD_TIME_MS;
    const request = composeSnoozeFailureRequest(failure, fireAtMs, context.getFormatter());
    await services.notifications.schedule(request).catch(reportError);
  }
  await actions.waitForValidation().catch(reportError);
}
