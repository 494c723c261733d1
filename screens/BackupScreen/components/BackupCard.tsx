import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet } from 'react-native';

import { NoteLine } from '../../../components/content/NoteLine';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { IconHeading } from '../../../components/content/IconHeading';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMakeBackup } from '../../../hooks/useMakeBackup';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';

export function BackupCard({ isPrimary }: { isPrimary: boolean }) {
  const { t, formatRelativeDateTime } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const isEncrypted = useAppState((state) => state.settings.isBackupEncrypted);
  const { makeBackup, isBusy, fraction, errorMessage } = useMakeBackup();

  const chooseEncryption = () => navigation.navigate('BackupEncryption', { makesBackup: true });

  function getPrivacyNote(): string {
    if (isEncrypted === null) return t('recoveryKey.undecidedNote');
    return t(isEncrypted ? 'recoveryKey.encryptedNote' : 'backup.create.privacyNote');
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
      <NoteLine icon={isEncrypted === false ? LockOpen : Lock} text={getPrivacyNote()} />
      <FieldError message={errorMessage} />
      {isBusy && <TaskProgress label={t('backup.create.progress')} fraction={fraction} />}
      <Button
        label={t('backup.create.action')}
        icon={Share}
        variant={isPrimary ? 'primary' : 'tinted'}
        isBusy={isBusy}
        onPress={isEncrypted === null ? chooseEncryption : makeBackup}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
