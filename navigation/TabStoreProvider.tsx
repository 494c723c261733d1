import { useNavigationState, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect } from 'react';

import { AppStoreContext, useAppStore } from '../hooks/useAppStore';
import { useManualStore } from '../hooks/useManualStore';

/**
 * Notifies a tab of state changes only while it is selected, so that a hidden tab does not render.
 * A selected tab beneath a stack screen stays subscribed, because a back swipe reveals it.
 */
export function TabStoreProvider({ children }: PropsWithChildren) {
  const { state } = useAppStore();
  const { manualStore, notifySubscribers } = useManualStore();
  const { key } = useRoute();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);

  // A layout effect, so that a tab renders the current state before its first frame is drawn.
  useLayoutEffect(() => {
    if (!isSelected) return;
    notifySubscribers();
    return state.subscribe(notifySubscribers);
  }, [state, notifySubscribers, isSelected]);

  return <AppStoreContext value={manualStore}>{children}</AppStoreContext>;
}
