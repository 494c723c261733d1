import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CompoundFormScreen } from '../screens/CompoundFormScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { LogFormScreen } from '../screens/LogFormScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { ScheduleFormScreen } from '../screens/ScheduleFormScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { SiteFormScreen } from '../screens/SiteFormScreen';
import { StorageNoticeScreen } from '../screens/StorageNoticeScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { VialCorrectionScreen } from '../screens/VialCorrectionScreen';
import { VialFormScreen } from '../screens/VialFormScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { MOTION_MS } from '../theme/metrics';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack({ isDisclaimerAccepted }: { isDisclaimerAccepted: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        animationDuration: MOTION_MS.long,
      }}
    >
      {isDisclaimerAccepted ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="StorageNotice" component={StorageNoticeScreen} />
          {/* Forms are cards, because sheets would render beneath a native modal. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="Setup" component={SetupScreen} />
            <Stack.Screen name="LogForm" component={LogFormScreen} />
            <Stack.Screen name="CompoundForm" component={CompoundFormScreen} />
            <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
            <Stack.Screen name="SiteForm" component={SiteFormScreen} />
            <Stack.Screen name="VialForm" component={VialFormScreen} />
            <Stack.Screen name="VialCorrection" component={VialCorrectionScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
