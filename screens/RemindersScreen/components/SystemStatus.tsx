import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useActions, useAppState, useServices } from '../../../hooks/useAppStore';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';

export function SystemStatus() {
  const { t } = useTranslation();
  const actions = useActions();
  const { notifications } = useServices();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const { permission, canScheduleExactAlarms } = useAppState((state) => state.reminderStatus);
  const isGranted = permission === 'granted';

  const formatStatus = (isOn: boolean) => (isOn ? t('reminders.on') : t('reminders.off'));

  // iOS lists an app's notifications in its settings only after the first prompt.
  const changePermission = () =>
    permission === 'undetermined'
      ? actions.requestNotificationPermission()
      : notifications.openSystemSettings();

  async function sendTestReminder() {
    await actions.sendTestReminder();
    showSnackbar({ message: t('reminders.test.sent') });
  }

  return (
    <RowGroup>
      <Row
        icon={isGranted ? Bell : BellOff}
        label={t('reminders.notifications')}
        value={formatStatus(isGranted)}
        onPress={() => submit(changePermission)}
      />
      {Platform.OS === 'android' && (
        <Row
          icon={AlarmClock}
          label={t('reminders.exactAlarms')}
          value={formatStatus(canScheduleExactAlarms)}
          onPress={() => submit(() => notifications.openExactAlarmSettings())}
        />
      )}
      <Row
        icon={Send}
        label={t('reminders.test.action')}
        caption={isGranted ? undefined : t('reminders.test.needsPermission')}
        hasChevron={false}
        isDisabled={!isGranted}
        onPress={() => submit(sendTestReminder)}
      />
    </RowGroup>
  );
}
