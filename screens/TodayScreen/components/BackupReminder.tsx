import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconHeading } from '../../../components/content/IconHeading';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import {
  findBackupReminderReason,
  REMINDER_DAY_COUNT,
  REMINDER_LOG_COUNT,
} from '../../../domain/backup/backupReminder';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { SPACING } from '../../../theme/metrics';

export const BackupReminder = memo(function BackupReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const reason = useAppState((state) => findBackupReminderReason(state, state.nowMs));
  if (!reason) return null;

  const caption =
    reason === 'logCount'
      ? t('backup.reminder.logCount', { logCount: REMINDER_LOG_COUNT })
      : t('backup.reminder.age', { dayCount: REMINDER_DAY_COUNT });

  return (
    <Card style={styles.card}>
      <IconHeading
        icon={Archive}
        size="small"
        title={t('backup.reminder.title')}
        caption={caption}
      />
      <View style={styles.actions}>
        <Button
          label={t('backup.reminder.postpone')}
          variant="secondaryText"
          isCompact
          onPress={() => submit(actions.postponeBackupReminder)}
          style={styles.button}
        />
        <Button
          label={t('backup.reminder.action')}
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Backup')}
          style={styles.button}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
