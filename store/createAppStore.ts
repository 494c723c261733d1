import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../services/appServices';
import { createI18n } from '../utils/i18n/i18n';
import type { AppState } from './appState';
import { createAppActions } from './createAppActions';
import { createInitialState } from './initialState';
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

  /** Loads the records and follows the device. Returns the function that stops following it. */
  function start(): () => void {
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
    void launchApp();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { state, actions, services, i18n, selectFormatter, start };
}

export type AppStore = ReturnType<typeof createAppStore>;
