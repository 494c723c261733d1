import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLock } from './components/app/appLock/AppLock';
import { DialogProvider } from './components/app/DialogProvider';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { SnackbarProvider } from './components/app/SnackbarProvider';
import { SnapshotGate } from './components/app/SnapshotGate';
import { StartupGate } from './components/app/StartupGate';
import { ThemeProvider } from './components/app/ThemeProvider';
import { AppStoreContext } from './hooks/useAppStore';
import { RootNavigator } from './navigation/RootNavigator';
import type { StoreHost } from './store/createStoreHost';

export function App({ storeHost }: { storeHost: StoreHost }) {
  const [appStore] = useState(storeHost.createStore);
  useEffect(() => storeHost.startStore(appStore), [storeHost, appStore]);
  const { telemetry } = appStore.services;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppStoreContext value={appStore}>
            <I18nextProvider i18n={appStore.i18n}>
              <ThemeProvider>
                <StartupGate>
                  <AppLock>
                    <SnackbarProvider>
                      <DialogProvider>
                        <ErrorBoundary onError={(error) => telemetry.captureError(error)}>
                          <SnapshotGate>
                            <RootNavigator />
                          </SnapshotGate>
                        </ErrorBoundary>
                      </DialogProvider>
                    </SnackbarProvider>
                  </AppLock>
                </StartupGate>
              </ThemeProvider>
            </I18nextProvider>
          </AppStoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
