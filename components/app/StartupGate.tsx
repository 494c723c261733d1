import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';

import { useAppState } from '../../hooks/useAppStore';
import { FONT_SOURCES } from '../../theme/fonts';
import { LoadFailure } from './LoadFailure';

/**
 * Hides the splash screen, which the entry point keeps open, once the fonts and the records have
 * loaded or failed. They load in parallel.
 */
export function StartupGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useAppState((state) => state.loadStatus);
  const isStartupComplete = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';

  useEffect(() => {
    if (isStartupComplete) void SplashScreen.hideAsync();
  }, [isStartupComplete]);

  if (!isStartupComplete) return null;
  return loadStatus === 'failed' ? <LoadFailure /> : children;
}
