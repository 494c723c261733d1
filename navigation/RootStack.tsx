import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BackupEncryptionScreen } from '../screens/BackupEncryptionScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CompoundFormScreen } from '../screens/CompoundFormScreen';
import { DisclaimerScreen } from '../screens/DisclaimerScreen';
import { EarlierInjectionsScreen } from '../screens/EarlierInjectionsScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { FinishedVialsScreen } from '../screens/FinishedVialsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { LogFormScreen } from '../screens/LogFormScreen';
import { MeasurementFormScreen } from '../screens/MeasurementFormScreen';
import { MeasurementScreen } from '../screens/MeasurementScreen';
import { MeasurementsScreen } from '../screens/MeasurementsScreen';
import { NoteFormScreen } from '../screens/NoteFormScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlannedAmountFormScreen } from '../screens/PlannedAmountFormScreen';
import { PlanScreen } from '../screens/PlanScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { RefillFormScreen } from '../screens/RefillFormScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { ReorderWarningScreen } from '../screens/ReorderWarningScreen';
import { RoutineScreen } from '../screens/RoutineScreen';
import { ScheduleFormScreen } from '../screens/ScheduleFormScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { SiteFormScreen } from '../screens/SiteFormScreen';
import { StorageNoticeScreen } from '../screens/StorageNoticeScreen';
import { SupplyCorrectionScreen } from '../screens/SupplyCorrectionScreen';
import { SupplyFormScreen } from '../screens/SupplyFormScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { VialCorrectionScreen } from '../screens/VialCorrectionScreen';
import { VialFormScreen } from '../screens/VialFormScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { MOTION_MS } from '../theme/metrics';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStackProps = { isDisclaimerAccepted: boolean };

/** `getComponent` defers a screen's modules until it first opens, as Metro inlines named imports. */
export const RootStack = memo(function RootStack({ isDisclaimerAccepted }: RootStackProps) {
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
          <Stack.Screen name="Routine" getComponent={() => RoutineScreen} />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Appearance" getComponent={() => AppearanceScreen} />
          <Stack.Screen name="Language" getComponent={() => LanguageScreen} />
          <Stack.Screen name="Disclaimer" getComponent={() => DisclaimerScreen} />
          <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
          <Stack.Screen name="Plan" getComponent={() => PlanScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="BackupEncryption" getComponent={() => BackupEncryptionScreen} />
          <Stack.Screen name="FinishedVials" getComponent={() => FinishedVialsScreen} />
          <Stack.Screen name="Measurements" getComponent={() => MeasurementsScreen} />
          <Stack.Screen name="Measurement" getComponent={() => MeasurementScreen} />
          <Stack.Screen name="StorageNotice" getComponent={() => StorageNoticeScreen} />
          {/* Forms are cards, because sheets would render beneath a native modal. */}
          <Stack.Group
            screenOptions={({ route: { params = {} } }) => ({
              animation: isMotionReduced || 'isSwitched' in params ? 'fade' : 'slide_from_bottom',
            })}
          >
            <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
            <Stack.Screen name="LogForm" getComponent={() => LogFormScreen} />
            <Stack.Screen name="MeasurementForm" getComponent={() => MeasurementFormScreen} />
            <Stack.Screen name="NoteForm" getComponent={() => NoteFormScreen} />
            <Stack.Screen name="Import" getComponent={() => ImportScreen} />
            <Stack.Screen name="EarlierInjections" getComponent={() => EarlierInjectionsScreen} />
            <Stack.Screen name="CompoundForm" getComponent={() => CompoundFormScreen} />
            <Stack.Screen name="PlannedAmountForm" getComponent={() => PlannedAmountFormScreen} />
            <Stack.Screen name="ScheduleForm" getComponent={() => ScheduleFormScreen} />
            <Stack.Screen name="SiteForm" getComponent={() => SiteFormScreen} />
            <Stack.Screen name="VialForm" getComponent={() => VialFormScreen} />
            <Stack.Screen name="VialCorrection" getComponent={() => VialCorrectionScreen} />
            <Stack.Screen name="RefillForm" getComponent={() => RefillFormScreen} />
            <Stack.Screen name="SupplyForm" getComponent={() => SupplyFormScreen} />
            <Stack.Screen name="SupplyCorrection" getComponent={() => SupplyCorrectionScreen} />
            <Stack.Screen name="ReorderWarning" getComponent={() => ReorderWarningScreen} />
            <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      )}
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
    </Stack.Navigator>
  );
});
