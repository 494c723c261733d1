import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { AppProviders } from './components/app/AppProviders';
import { AfterFirstFrame } from './components/layout/AfterFirstFrame';
import { RootNavigator } from './navigation/RootNavigator';
import type { StoreHost } from './store/createStoreHost';
import { FONT_SOURCES } from './theme/fonts';

/**
 * The first render only starts loading the records and the fonts, so that the phone reads them
 * while the gesture, animation and keyboard libraries initialize.
 */
export function App({ storeHost }: { storeHost: StoreHost }) {
  const [appStore] = useState(storeHost.createStore);
  useEffect(() => storeHost.startStore(appStore), [storeHost, appStore]);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  return (
    <AfterFirstFrame>
      <AppProviders appStore={appStore} areFontsPending={!areFontsLoaded && !fontError}>
        <RootNavigator />
      </AppProviders>
    </AfterFirstFrame>
  );
}
