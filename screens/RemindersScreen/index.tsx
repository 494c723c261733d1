import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layout/StackScreen';
import { DeliverySettings } from './components/DeliverySettings';
import { FollowUpSetting } from './components/FollowUpSetting';
import { NextReminders } from './components/NextReminders';
import { ProblemCard } from './components/ProblemCard';
import { ReminderTextSetting } from './components/ReminderTextSetting';
import { SystemStatus } from './components/SystemStatus';

export function RemindersScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('reminders.title')}>
      <ProblemCard />
      <SystemStatus />
      <FollowUpSetting />
      <ReminderTextSetting />
      <NextReminders />
      <DeliverySettings />
    </StackScreen>
  );
}
