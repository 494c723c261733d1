import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useAppState } from '../../hooks/useAppStore';
import { COLORS } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/themeContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppState((state) => state.settings.colorScheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  // iOS keyboards and pickers take the scheme as a prop. Android's dialogs follow only the app's.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
