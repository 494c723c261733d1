import { useMemo } from 'react';
import { createStore } from 'zustand/vanilla';

import { useAppStore } from './useAppStore';

/**
 * The app's store for a subtree that hears of changes only when `notifySubscribers` is called.
 * `getState` stays current, so a component that renders for another reason reads the latest state.
 */
export function useManualStore() {
  const appStore = useAppStore();
  return useMemo(() => {
    const notifier = createStore(() => appStore.state.getState());
    return {
      manualStore: { ...appStore, state: { ...appStore.state, subscribe: notifier.subscribe } },
      notifySubscribers: () => notifier.setState(appStore.state.getState(), true),
    };
  }, [appStore]);
}
