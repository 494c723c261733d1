import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../services/appServices';
import type { NotificationResponse } from '../types/notification';
import { createI18n } from '../utils/i18n/i18n';
import type { AppState } from './appState';
import { createAppActions } from './createAppActions';
import { createInitialState } from './initialState';
import { snoozeInBackground } from './reminders/snoozeInBackground';
import { createFormatterSelector } from './selectors';
import { subscribeToSnapshotChanges } from './snapshots/subscribeToSnapshotChanges';
import { createStoreContext } from './storeContext';
import { subscribeToDevice, subscribeToState } from './subscriptions';

export function createAppStore(services: AppServices) {
  const state = createStore<AppState>(() => createInitialState(services));
  const i18n = createI18n();
  const selectFormatter = createFormatterSelector(i18n);
  const context = createStoreContext(state, services, selectFormatter);
  const actions = createAppActions(context);

  async function launchApp(): Promise<void> {
    // The receiver of a shared file may read it late, so it is deleted only at the next launch.
    services.files.deleteExportedFiles().catch(context.reportError);
    await actions.reloadRecords();
    if (state.getState().loadStatus !== 'ready') return;
    services.telemetry.track('app_opened', {});
    await actions.refreshBillingStatus();
  }

  /**
   * Follows the device, and loads the records once `storageRelease` resolves. Returns the function
   * that stops following it.
   */
  function start(storageRelease: Promise<void>): () => void {
    const subscriptions = [
      subscribeToState(context, actions, i18n),
      subscribeToDevice(context, actions),
      subscribeToSnapshotChanges(context, actions),
      services.notifications.subscribeToResponses((notificationResponse) =>
        state.setState({ notificationResponse, nowMs: services.clock.getNowMs() }),
      ),
      services.lifecycle.subscribeToUncaughtErrors((error) =>
        services.telemetry.captureError(error),
      ),
    ];
    void storageRelease.then(launchApp);
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return {
    state,
    actions,
    services,
    i18n,
    selectFormatter,
    start,
    snoozeInBackground: (response: NotificationResponse) =>
      snoozeInBackground(context, actions, response),
  };
}

export type AppStore = ReturnType<typeof createAppStore>;
