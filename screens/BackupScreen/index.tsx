import { useNavigation } from '@react-navigation/native';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { UndoMergeRow } from '../../components/rows/UndoMergeRow';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppState } from '../../hooks/useAppStore';
import type { Backup } from '../../domain/backup/backupTypes';
import type { Envelope } from '../../domain/backup/encryptedBackup';
import { BackupCard } from './components/BackupCard';
import { EncryptionRow } from './components/EncryptionRow';
import { KeyPrompt } from './components/KeyPrompt';
import { RestoreCard } from './components/RestoreCard';
import { RestorePreview } from './components/RestorePreview';
import { SnapshotCard } from './components/SnapshotCard';

export function BackupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCompounds = useAppState((state) => state.compounds.length > 0);
  const hasStorageProblems = useAppState((state) => state.storageProblems.length > 0);
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);
  const [envelope, setEnvelope] = useState<Envelope | null>(null);
  const snapshot = useAppState(({ snapshotOffer }) =>
    snapshotOffer.status === 'available' ? snapshotOffer.snapshot : null,
  );

  function showDecryptedBackup(backup: Backup): void {
    setEnvelope(null);
    setPickedBackup(backup);
  }

  if (envelope) {
    return (
      <KeyPrompt
        envelope={envelope}
        onOpen={showDecryptedBackup}
        onCancel={() => setEnvelope(null)}
      />
    );
  }
  if (pickedBackup) {
    return <RestorePreview backup={pickedBackup} onCancel={() => setPickedBackup(null)} />;
  }

  const backupSection = (
    <>
      <BackupCard isPrimary={hasCompounds && !snapshot} />
      <EncryptionRow />
    </>
  );

  // On a phone without routines the user has come to restore.
  return (
    <StackScreen title={t('backup.title')}>
      {snapshot && <SnapshotCard snapshot={snapshot} onPick={setPickedBackup} />}
      {hasCompounds && backupSection}
      <RestoreCard
        isPrimary={!hasCompounds && !snapshot}
        onPick={setPickedBackup}
        onKeyRequired={setEnvelope}
      />
      {!hasCompounds && backupSection}
      <UndoMergeRow source="restore" />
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
