import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';

import { useAppState } from '../hooks/useAppStore';
import { FONT_SOURCES } from '../theme/fonts';
import { LoadFailure } from './LoadFailure';

// This must run before the first render, or the splash screen may already have hidden itself.
void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the records, which load in parallel, have settled. */
export function StartupGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useAppState((state) => state.loadStatus);
  const hasSettled = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';

  useEffect(() => {
    if (hasSettled) void SplashScreen.hideAsync();
  }, [hasSettled]);

  if (!hasSettled) return null;
  return loadStatus === 'failed' ? <LoadFailure /> : children;
}
