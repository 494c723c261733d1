import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconHeading } from '../../../components/content/IconHeading';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import type { AppState } from '../../../store/appState';
import { isReminderSyncBlocked } from '../../../store/persistence/storageProblems';
import { SPACING } from '../../../theme/metrics';

const APPEARANCES = {
  undetermined: { icon: BellOff, tone: 'warning' },
  denied: { icon: BellOff, tone: 'warning' },
  storageBlocked: { icon: CircleAlert, tone: 'danger' },
  schedulingFailed: { icon: CircleAlert, tone: 'danger' },
  exactAlarmsOff: { icon: AlarmClock, tone: 'warning' },
} as const;

type Problem = keyof typeof APPEARANCES;

function selectFirstProblem({ reminderStatus, storageProblems }: AppState): Problem | null {
  const { permission, hasSyncFailed, canScheduleExactAlarms } = reminderStatus;
  if (permission === 'undetermined' || permission === 'denied') return permission;
  if (isReminderSyncBlocked(storageProblems)) return 'storageBlocked';
  if (hasSyncFailed) return 'schedulingFailed';
  return canScheduleExactAlarms ? null : 'exactAlarmsOff';
}

/** The first thing that keeps reminders from arriving, with its remedy. */
export function ProblemCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state: store, actions, services } = useAppStore();
  const showSnackbar = useSnackbar();
  const { submit, isBusy } = useSubmitWithSnackbar();
  const problem = useAppState(selectFirstProblem);
  if (!problem) return null;

  async function retrySync() {
    await actions.syncReminders();
    const { hasSyncFailed } = store.getState().reminderStatus;
    showSnackbar({
      message: hasSyncFailed ? t('reminders.retryFailed') : t('reminders.retrySucceeded'),
    });
  }

  const handlersByProblem: Record<Problem, () => unknown> = {
    undetermined: () => submit(actions.requestNotificationPermission),
    denied: () => submit(() => services.notifications.openSystemSettings()),
    storageBlocked: () => navigation.navigate('StorageNotice'),
    schedulingFailed: () => submit(retrySync),
    exactAlarmsOff: () => submit(() => services.notifications.openExactAlarmSettings()),
  };

  return (
    <Card style={styles.card}>
      <IconHeading
        {...APPEARANCES[problem]}
        title={t(`reminders.problem.${problem}.title`)}
        caption={t(`reminders.problem.${problem}.text`)}
      />
      <Button
        label={t(`reminders.problem.${problem}.action`)}
        isBusy={isBusy}
        onPress={handlersByProblem[problem]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
