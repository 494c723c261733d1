import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import {
  planNotifications,
  type PlannedNotification,
} from '../../domain/reminders/notificationPlan';
import type { Formatter } from '../../utils/format/formatter';
import {
  composeRequest,
  composeTestRequest,
  getNotificationLabels,
} from '../../utils/format/notificationText';
import type { LockActions } from '../actions/lockActions';
import type { ReminderStatus } from '../appState';
import { isReminderSyncBlocked } from '../persistence/storageProblems';
import { selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import {
  computeClockChanges,
  computeStockChanges,
  computeNotificationIdChanges,
  computeRescheduleTimeChanges,
  computeTimeZoneChanges,
} from './reminderRecords';
import { MIN_LEAD_TIME_MS, syncNotifications } from './syncNotifications';

export function createReminderActions(context: StoreContext, { runWithSystemUi }: LockActions) {
  const { store, services, commit, reportError } = context;
  const { notifications } = services;
  const runInSyncQueue = pLimit(1);
  let queuedSync: Promise<void> | null = null;
  let configuredLanguage: Formatter['language'] | null = null;
  /** The exact-alarm status under which every request was last submitted. Null after a launch. */
  let submittedWithExactAlarms: boolean | null = null;

  function updateStatus(changes: Partial<ReminderStatus>): void {
    const previousStatus = store.getState().reminderStatus;
    const reminderStatus = { ...previousStatus, ...changes };
    if (!shallow(reminderStatus, previousStatus)) store.setState({ reminderStatus });
  }

  /** Resolves to false on a failure, which stops nothing: Android falls back to a default channel. */
  async function configureNotifications(): Promise<boolean> {
    const formatter = context.getFormatter();
    if (configuredLanguage === formatter.language) return true;
    try {
      await notifications.configure(getNotificationLabels(formatter));
      configuredLanguage = formatter.language;
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }

  function planRequests() {
    const state = context.getCurrentState();
    const plan = planNotifications(state, selectSlotContext(state), notifications.maxPendingCount);
    const namedCompounds = state.settings.showNamesInNotifications ? state.compounds : [];
    const formatter = context.getFormatter();
    const toRequest = (item: PlannedNotification) =>
      composeRequest(item, namedCompounds, formatter);
    return {
      upcomingRequests: plan.upcoming.map(toRequest),
      elapsedRequests: plan.elapsed.map(toRequest),
      coveredUntilMs: plan.coveredUntilMs,
    };
  }

  async function runSync(): Promise<void> {
    const isConfigured = await configureNotifications();
    const permission = await notifications.getPermission();
    const canScheduleExactAlarms = notifications.canScheduleExactAlarms();
    updateStatus({ permission, canScheduleExactAlarms });
    // Planning must not delay the first screen, or the one that confirms a save.
    await services.lifecycle.waitUntilIdle();
    const { loadStatus, storageProblems } = store.getState();
    if (loadStatus !== 'ready' || isReminderSyncBlocked(storageProblems)) return;

    // A full disk must not stop the reminders, so a failed write here is only reported.
    await commit(computeClockChanges).catch(reportError);
    await commit(computeTimeZoneChanges).catch(reportError);
    await commit(computeStockChanges).catch(reportError);

    const isGranted = permission === 'granted';
    const needsResubmission = isGranted && submittedWithExactAlarms !== canScheduleExactAlarms;
    const { coveredUntilMs, ...requests } = planRequests();
    const { pendingRequests, errors } = await syncNotifications(services, {
      ...requests,
      submission: !isGranted ? 'none' : needsResubmission ? 'all' : 'changed',
    });
    if (errors.length) reportError(errors[0]);
    else submittedWithExactAlarms = isGranted ? canScheduleExactAlarms : null;
    updateStatus({
      hasSyncFailed: !isConfigured || errors.length > 0,
      pendingRequests,
      coveredUntilMs,
    });

    await commit((state) => ({
      ...computeNotificationIdChanges(state, pendingRequests),
      ...(needsResubmission && errors.length === 0 && computeRescheduleTimeChanges(state)),
    })).catch(reportError);
  }

  /** One sync runs at a time, and the calls made meanwhile share the next one. Never rejects. */
  function syncReminders(): Promise<void> {
    queuedSync ??= runInSyncQueue(async () => {
      queuedSync = null;
      await runSync().catch((error: unknown) => {
        reportError(error);
        updateStatus({ hasSyncFailed: true });
      });
    });
    return queuedSync;
  }

  /** Shows the system prompt where that is still possible. Never rejects. */
  async function requestNotificationPermission(): Promise<void> {
    try {
      await configureNotifications();
      if ((await notifications.getPermission()) === 'undetermined') {
        updateStatus({
          permission: await runWithSystemUi(() => notifications.requestPermission()),
        });
      }
    } catch (error) {
      reportError(error);
    }
    void syncReminders();
  }

  const sendTestReminder = () =>
    notifications.schedule(
      composeTestRequest(services.clock.getNowMs() + MIN_LEAD_TIME_MS, context.getFormatter()),
    );

  /** Queued behind any running sync, which could otherwise schedule after the cancel. */
  const removeAllNotifications = () =>
    runInSyncQueue(() => Promise.all([notifications.cancelAll(), notifications.dismissAll()]));

  const clearNotificationResponse = () => store.setState({ notificationResponse: null });

  return {
    syncReminders,
    requestNotificationPermission,
    sendTestReminder,
    removeAllNotifications,
    clearNotificationResponse,
  };
}
