import { useNavigation } from '@react-navigation/native';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppState } from '../../hooks/useAppStore';
import type { Backup } from '../../domain/backup/backupTypes';
import { BackupCard } from './components/BackupCard';
import { RestoreCard } from './components/RestoreCard';
import { RestorePreview } from './components/RestorePreview';

export function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCompounds = useAppState((state) => state.compounds.length > 0);
  const hasStorageProblems = useAppState((state) => state.storageProblems.length > 0);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);

  if (pickedBackup) {
    return <RestorePreview backup={pickedBackup} onCancel={() => setPickedBackup(null)} />;
  }

  // On a phone without routines the user has come to restore.
  return (
    <StackScreen title={t('backup.title')}>
      {hasCompounds && <BackupCard isPrimary />}
      <RestoreCard isPrimary={!hasCompounds} onPick={setPickedBackup} />
      {!hasCompounds && <BackupCard isPrimary={false} />}
      {hasStorageProblems && (
        <RowGroup>
          <Row
            icon={FileWarning}
            label={t('storage.title')}
            caption={t('backup.storageNoticeCaption')}
            onPress={() => navigation.navigate('StorageNotice')}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
}
