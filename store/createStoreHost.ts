import noop from 'lodash/noop';
import pLimit from 'p-limit';

import type { AppServices } from '../services/appServices';
import { type AppStore, createAppStore } from './createAppStore';

/**
 * Lets one store at a time use the storage. A background response goes to the app's store while
 * that runs, and otherwise to a temporary one. Create the host while the entry point runs.
 */
export function createStoreHost(services: AppServices) {
  const runExclusively = pLimit(1);
  let runningStore: AppStore | null = null;

  services.notifications.setBackgroundResponseHandler((response) =>
    runExclusively(() => (runningStore ?? createAppStore(services)).snoozeInBackground(response)),
  );

  /** `appStore` loads once a temporary store has finished. Returns the function that stops it. */
  function startStore(appStore: AppStore): () => void {
    runningStore = appStore;
    const stopSubscriptions = appStore.start(runExclusively(noop));
    return () => {
      if (runningStore === appStore) runningStore = null;
      stopSubscriptions();
    };
  }

  return { createStore: () => createAppStore(services), startStore };
}

export type StoreHost = ReturnType<typeof createStoreHost>;
