import { type PropsWithChildren, useDeferredValue, useLayoutEffect } from 'react';

import { AppStoreContext, useAppState } from '../../hooks/useAppStore';
import { useManualStore } from '../../hooks/useManualStore';

/**
 * Mounts and updates `children` in a background render, after the rest of the screen. It must hold
 * no text field, whose value would lag behind the keyboard.
 */
export function DeferredContent({ children }: PropsWithChildren) {
  const { manualStore, notifySubscribers } = useManualStore();
  const deferredState = useDeferredValue(useAppState((state) => state));
  const deferredChildren = useDeferredValue(children, null);
  useLayoutEffect(notifySubscribers, [notifySubscribers, deferredState]);
  return <AppStoreContext value={manualStore}>{deferredChildren}</AppStoreContext>;
}
