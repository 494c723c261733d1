import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';

import { SheetProvider } from '../components/app/SheetProvider';
import { useAppState } from '../hooks/useAppStore';
import { COLORS, type ColorScheme } from '../theme/colors';
import { useTheme } from '../theme/themeContext';
import { NotificationResponseHandler } from './NotificationResponseHandler';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';

const FIRST_RUN_STATE: InitialState = {
  index: 1,
  routes: [{ name: 'Tabs' }, { name: 'Setup', params: { isFirstRun: true } }],
};

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, text, divider, danger } = COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary, background, card: background, text, border: divider, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};

/**
 * The container remounts when the disclaimer is accepted, so that Setup opens above the tabs
 * without showing them first, and again when deleting all data returns to Welcome.
 */
export function RootNavigator() {
  const { colorScheme } = useTheme();
  const isDisclaimerAccepted = useAppState((state) => state.settings.disclaimerAccepted);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  const [hasShownWelcome, setHasShownWelcome] = useState(false);
  if (!isDisclaimerAccepted && !hasShownWelcome) setHasShownWelcome(true);

  return (
    <NavigationContainer
      key={String(isDisclaimerAccepted)}
      ref={navigationRef}
      onReady={() => setIsNavigationReady(true)}
      initialState={isDisclaimerAccepted && hasShownWelcome ? FIRST_RUN_STATE : undefined}
      theme={NAVIGATION_THEMES[colorScheme]}
    >
      <SheetProvider>
        <RootStack isDisclaimerAccepted={isDisclaimerAccepted} />
        {isNavigationReady && <NotificationResponseHandler navigation={navigationRef} />}
      </SheetProvider>
    </NavigationContainer>
  );
}
