import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/feedback/Banner';
import { NoteLine } from '../../../components/content/NoteLine';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { IconHeading } from '../../../components/content/IconHeading';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useHandedOverFile } from '../../../hooks/useHandedOverFile';
import { useProgressSubmit } from '../../../hooks/useProgressSubmit';
import type { RootScreenProps } from '../../../navigation/routes';
import type { FileSource } from '../../../store/actions/filePicker';
import { isBlocking } from '../../../store/persistence/storageProblems';
import { SPACING } from '../../../theme/metrics';
import type { Backup, BackupError } from '../../../domain/backup/backupTypes';
import type { Envelope } from '../../../domain/backup/encryptedBackup';
import { describeBackupError } from '../describeBackupError';

type RestoreCardProps = {
  isPrimary: boolean;
  onPick(backup: Backup): void;
  onKeyRequired(envelope: Envelope): void;
};

export function RestoreCard({ isPrimary, onPick, onKeyRequired }: RestoreCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Backup'>['navigation']>();
  const actions = useActions();
  const isBlocked = useAppState((state) => state.storageProblems.some(isBlocking));
  const { submit, isBusy, fraction, errorMessage } = useProgressSubmit();
  const [fileError, setFileError] = useState<BackupError | null>(null);

  /** iOS cannot read a workbook as text. */
  const isImportable = async (errorCode?: string) =>
    (errorCode === 'foreign' || errorCode === 'unreadable') && actions.canImportLastFile();

  const pickFile = (source: FileSource) =>
    submit(async (onProgress) => {
      setFileError(null);
      const result = await actions.pickBackup(onProgress, source);
      if (result?.ok) onPick(result.backup);
      else if (result?.errorCode === 'keyRequired') onKeyRequired(result.envelope);
      else if (await isImportable(result?.errorCode))
        navigation.replace('Import', { opensLastFile: true });
      else setFileError(result);
    });

  useHandedOverFile(() => pickFile('lastFile'));

  return (
    <Card isHero style={styles.card}>
      <IconHeading
        icon={ArchiveRestore}
        title={t('backup.restore.title')}
        caption={t('backup.restore.caption')}
      />
      {isBlocked ? (
        <Banner title={t('backup.restore.blockedTitle')} text={t('backup.restore.blockedText')} />
      ) : (
        <NoteLine icon={ShieldCheck} text={t('backup.restore.note')} />
      )}
      <FieldError message={fileError ? describeBackupError(fileError, t) : errorMessage} />
      {isBusy && <TaskProgress label={t('backup.restore.checking')} fraction={fraction} />}
      <Button
        label={t('backup.restore.action')}
        icon={FolderOpen}
        variant={isPrimary ? 'primary' : 'tinted'}
        isBusy={isBusy}
        isDisabled={isBlocked}
        onPress={() => pickFile('picker')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
