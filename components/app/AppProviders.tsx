import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppStoreContext } from '../../hooks/useAppStore';
import type { AppStore } from '../../store/createAppStore';
import { AppLock } from './appLock/AppLock';
import { DialogProvider } from './DialogProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { SnackbarProvider } from './SnackbarProvider';
import { SnapshotGate } from './SnapshotGate';
import { StartupGate } from './StartupGate';
import { ThemeProvider } from './ThemeProvider';

type AppProvidersProps = PropsWithChildren<{ appStore: AppStore; areFontsPending: boolean }>;

export function AppProviders({ appStore, areFontsPending, children }: AppProvidersProps) {
  const { telemetry } = appStore.services;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppStoreContext value={appStore}>
            <I18nextProvider i18n={appStore.i18n}>
              <ThemeProvider>
                <StartupGate areFontsPending={areFontsPending}>
                  <AppLock>
                    <SnackbarProvider>
                      <DialogProvider>
                        <ErrorBoundary onError={(error) => telemetry.captureError(error)}>
                          <SnapshotGate>{children}</SnapshotGate>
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
