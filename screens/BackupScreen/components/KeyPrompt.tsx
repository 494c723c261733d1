import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconHeading } from '../../../components/content/IconHeading';
import { Button } from '../../../components/controls/Button';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { FieldError } from '../../../components/fields/FieldError';
import { TextField } from '../../../components/fields/TextField';
import { Card } from '../../../components/layout/Card';
import { StackScreen } from '../../../components/layout/StackScreen';
import { parseBackupKey } from '../../../domain/backup/backupKey';
import type { Backup } from '../../../domain/backup/backupTypes';
import type { Envelope } from '../../../domain/backup/encryptedBackup';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useActions } from '../../../hooks/useAppStore';
import { useProgressSubmit } from '../../../hooks/useProgressSubmit';
import { SPACING } from '../../../theme/metrics';
import { describeBackupError } from '../describeBackupError';

type KeyPromptProps = { envelope: Envelope; onOpen(backup: Backup): void; onCancel(): void };

export function KeyPrompt({ envelope, onOpen, onCancel }: KeyPromptProps) {
  const { t } = useTranslation();
  const actions = useActions();
  const { submit, isBusy, fraction, errorMessage } = useProgressSubmit();
  const [keyText, setKeyText] = useState('');
  const [keyError, setKeyError] = useState<'malformedKey' | 'wrongKey' | null>(null);
  const [fileError, setFileError] = useState<string | null>(null);
  useAndroidBack(onCancel);

  function changeKeyText(text: string): void {
    setKeyText(text);
    setKeyError(null);
    setFileError(null);
  }

  const openBackup = () =>
    submit(async (onProgress) => {
      const backupKey = parseBackupKey(keyText);
      if (!backupKey) return setKeyError('malformedKey');
      const result = await actions.openEncryptedBackup(envelope, backupKey, onProgress);
      if (result.ok) onOpen(result.backup);
      else if (result.errorCode === 'keyRequired') setKeyError('wrongKey');
      else setFileError(describeBackupError(result, t));
    });

  const footer = (
    <>
      {isBusy && <TaskProgress label={t('backup.restore.checking')} fraction={fraction} />}
      <Button label={t('recoveryKey.prompt.action')} isBusy={isBusy} onPress={openBackup} />
    </>
  );

  return (
    <StackScreen title={t('restore.title')} onLeadingPress={onCancel} footer={footer}>
      <Card isHero style={styles.card}>
        <IconHeading
          icon={KeyRound}
          title={t('recoveryKey.prompt.title')}
          caption={t('recoveryKey.prompt.caption')}
        />
        <TextField
          label={t('recoveryKey.prompt.label')}
          hint={t('recoveryKey.prompt.hint')}
          error={keyError && t(`recoveryKey.prompt.${keyError}`)}
          value={keyText}
          onChangeText={changeKeyText}
          onSubmitEditing={openBackup}
          autoFocus
          multiline
          submitBehavior="submit"
          returnKeyType="go"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
        />
        <FieldError message={fileError ?? errorMessage} />
      </Card>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
