import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';

import { useAppState } from '../../hooks/useAppStore';
import { isStorageEmpty } from '../../store/selectors';
import { LoadFailure } from './LoadFailure';

/**
 * Hides the splash screen, which the entry point keeps open, once the fonts and the records have
 * loaded or failed. They load in parallel.
 */
export function StartupGate({
  areFontsPending,
  children,
}: PropsWithChildren<{ areFontsPending: boolean }>) {
  const loadStatus = useAppState((state) => state.loadStatus);
  // Empty storage may be a wipe, which must not show Welcome.
  const awaitsSnapshotCheck = useAppState(
    (state) =>
      state.loadStatus === 'ready' &&
      isStorageEmpty(state) &&
      state.snapshotOffer.status === 'checking',
  );
  const isStartupComplete = !areFontsPending && loadStatus !== 'loading' && !awaitsSnapshotCheck;

  useEffect(() => {
    if (isStartupComplete) void SplashScreen.hideAsync();
  }, [isStartupComplete]);

  if (!isStartupComplete) return null;
  return loadStatus === 'failed' ? <LoadFailure /> : children;
}
