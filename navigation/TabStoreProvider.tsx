import { useNavigationState, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { AppStoreContext, useAppStore } from '../hooks/useAppStore';

/**
 * Notifies a tab of state changes only while it is selected, so that a hidden tab does not render.
 * A selected tab beneath a stack screen stays subscribed, because a back swipe reveals it.
 * `getState` stays current, so a hidden tab that renders for a new theme reads the latest state.
 */
export function TabStoreProvider({ children }: PropsWithChildren) {
  const appStore = useAppStore();
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const [notifier] = useState(() => createStore(() => appStore.state.getState()));

  // A layout effect, so that a tab renders the current state before its first frame is drawn.
  useLayoutEffect(() => {
    if (!isSelected) return;
    const notifyTab = () => notifier.setState(appStore.state.getState(), true);
    notifyTab();
    return appStore.state.subscribe(notifyTab);
  }, [appStore, notifier, isSelected]);

  const tabStore = useMemo(
    () => ({ ...appStore, state: { ...appStore.state, subscribe: notifier.subscribe } }),
    [appStore, notifier],
  );
  return <AppStoreContext value={tabStore}>{children}</AppStoreContext>;
}
