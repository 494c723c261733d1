import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { useAppState } from '../../../hooks/useAppStore';
import { useSetting } from '../../../hooks/useSetting';
import type { AppState } from '../../../store/appState';
import { AppLockRow } from './AppLockRow';

function selectNotificationStatus({ reminderStatus }: AppState) {
  const { permission, canScheduleExactAlarms, hasSyncFailed } = reminderStatus;
  if (permission !== 'granted') return 'off';
  return hasSyncFailed || !canScheduleExactAlarms ? 'needsAttention' : 'on';
}

export function PrivacyRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notificationStatus = useAppState(selectNotificationStatus);
  const [showsNames, saveShowsNames] = useSetting('showNamesInNotifications');
  const [isAnalyticsEnabled, saveIsAnalyticsEnabled] = useSetting('analyticsEnabled');

  return (
    <RowGroup>
      <Row
        icon={Bell}
        label={t('settings.notifications.label')}
        value={t(`settings.notifications.${notificationStatus}`)}
        isValueWarning={notificationStatus === 'needsAttention'}
        onPress={() => navigation.navigate('Reminders')}
      />
      <SwitchRow
        icon={Eye}
        label={t('settings.showNames')}
        isOn={showsNames}
        onChange={saveShowsNames}
      />
      <AppLockRow />
      <SwitchRow
        icon={ChartNoAxesColumn}
        label={t('settings.analytics')}
        isOn={isAnalyticsEnabled}
        onChange={saveIsAnalyticsEnabled}
      />
    </RowGroup>
  );
}
