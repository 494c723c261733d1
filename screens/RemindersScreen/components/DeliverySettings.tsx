import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';

import { Note } from '../../../components/content/Note';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useServices } from '../../../hooks/useAppStore';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';

/** The Android settings that can hold a reminder back, and that only the user can change. */
export function DeliverySettings() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { submit } = useSubmitWithSnackbar();
  if (!notifications.hasDeliveryRestrictions) return null;

  return (
    <>
      <SectionLabel label={t('reminders.delivery.title')} />
      <RowGroup>
        <Row
          icon={Moon}
          label={t('reminders.delivery.doNotDisturb')}
          caption={t('reminders.delivery.doNotDisturbCaption')}
          onPress={() => submit(() => notifications.openReminderChannelSettings())}
        />
        <Row
          icon={BatteryMedium}
          label={t('reminders.delivery.battery')}
          caption={t('reminders.delivery.batteryCaption')}
          onPress={() => submit(() => notifications.openSystemSettings())}
        />
      </RowGroup>
      <Note text={t('reminders.delivery.forceStop')} />
    </>
  );
}
