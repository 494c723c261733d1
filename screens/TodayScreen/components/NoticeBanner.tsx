import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ComponentProps, memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import type { Notice } from '../selectNotices';
import { TimeZoneBanner } from './TimeZoneBanner';

type BannerOptions = Omit<ComponentProps<typeof Banner>, 'title' | 'text'>;

export const NoticeBanner = memo(function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const canPrompt = useAppState((state) => state.reminderStatus.permission === 'undetermined');

  const openStorageNotice = () => navigation.navigate('StorageNotice');
  const openReminders = () => navigation.navigate('Reminders');

  if (notice === 'timeZoneChanged') return <TimeZoneBanner />;

  const optionsByNotice: Record<typeof notice, BannerOptions> = {
    storageProblem: { tone: 'warning', onPress: openStorageNotice },
    safetyCopy: { tone: 'info', icon: LifeBuoy, onPress: () => navigation.navigate('Backup') },
    storageBlocked: { onPress: openStorageNotice },
    remindersOff: {
      icon: BellOff,
      actionLabel: t('today.notice.turnOn'),
      onPress: canPrompt ? () => submit(actions.requestNotificationPermission) : openReminders,
    },
    schedulingFailed: { tone: 'warning', onPress: openReminders },
    exactAlarmsOff: { icon: AlarmClock, onPress: openReminders },
  };

  return (
    <Banner
      title={t(`today.notice.${notice}.title`)}
      text={t(`today.notice.${notice}.text`)}
      {...optionsByNotice[notice]}
    />
  );
});
