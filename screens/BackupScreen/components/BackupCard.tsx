import Archive from 'lucide-react-native/icons/archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { IconHeading } from '../../../components/content/IconHeading';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProgressSubmit } from '../../../hooks/useProgressSubmit';
import { useToday } from '../../../hooks/useToday';
import { isBlocking } from '../../../store/persistence/storageProblems';
import { SPACING } from '../../../theme/metrics';
import { NoteLine } from './NoteLine';

export function BackupCard({ isPrimary }: { isPrimary: boolean }) {
  const { t, formatRelativeDateTime } = useFormatter();
  const actions = useActions();
  const confirm = useConfirm();
  const today = useToday();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const isIncomplete = useAppState((state) => state.storageProblems.some(isBlocking));
  const { submit, isBusy, fraction, errorMessage } = useProgressSubmit();

  const confirmIncompleteBackup = () =>
    confirm({
      title: t('backup.incomplete.title'),
      message: t('backup.incomplete.message'),
      confirmLabel: t('backup.incomplete.confirm'),
    });

  async function makeBackup() {
    if (isIncomplete && !(await confirmIncompleteBackup())) return;
    await submit(actions.shareBackup);
  }

  const caption = lastBackupAt
    ? t('backup.create.lastBackup', {
        dateTime: formatRelativeDateTime(Date.parse(lastBackupAt), today, { isInline: true }),
      })
    : t('backup.create.noBackup');

  return (
    <Card isHero style={styles.card}>
      <IconHeading icon={Archive} title={t('backup.create.title')} caption={caption} />
      <NoteLine icon={Smartphone} text={t('backup.create.newPhoneNote')} />
      <NoteLine icon={LockOpen} text={t('backup.create.privacyNote')} />
      <FieldError message={errorMessage} />
      {isBusy && <TaskProgress label={t('backup.create.progress')} fraction={fraction} />}
      <Button
        label={t('backup.create.action')}
        icon={Share}
        variant={isPrimary ? 'primary' : 'tinted'}
        isBusy={isBusy}
        onPress={makeBackup}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
