import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useAppState } from '../../hooks/useAppStore';
import { useMakeBackup } from '../../hooks/useMakeBackup';
import { useSubmit } from '../../hooks/useSubmit';

type EncryptionChoice = 'encrypted' | 'plain';

/** With `makesBackup`, confirming the choice also makes the first backup. */
export function useEncryptionChoice(makesBackup: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const [settingsAtOpen] = useState(useAppState((state) => state.settings));
  const { isBackupEncrypted: wasEncrypted } = settingsAtOpen;
  const [isEncrypted, setIsEncrypted] = useState(wasEncrypted);
  const [backupKey, setBackupKey] = useState(settingsAtOpen.backupKey);
  const [isKeySaved, setIsKeySaved] = useState(false);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const saving = useSubmit();
  const backup = useMakeBackup();
  const needsKeyConfirmation = isEncrypted === true && !wasEncrypted;
  const isKeyUnconfirmed = needsKeyConfirmation && !isKeySaved;

  const selectChoice = (choice: EncryptionChoice) =>
    saving.submit(async () => {
      if (choice === 'encrypted' && !backupKey) setBackupKey(await actions.createBackupKey());
      setIsEncrypted(choice === 'encrypted');
    });

  const saveChoice = () => actions.updateSettings({ isBackupEncrypted: isEncrypted, backupKey });

  async function saveAndMakeBackup(): Promise<boolean> {
    // Full or blocked storage cannot keep the choice, and is when a backup matters most.
    await saveChoice().catch(noop);
    return backup.makeBackup(isEncrypted ? backupKey : null);
  }

  async function confirmChoice(): Promise<void> {
    if (isKeyUnconfirmed) return setInvalidSubmitCount((count) => count + 1);
    const isDone = await (makesBackup ? saveAndMakeBackup() : saving.submit(saveChoice));
    if (isDone && navigation.isFocused()) navigation.goBack();
  }

  const keyError =
    invalidSubmitCount > 0 && isKeyUnconfirmed ? t('recoveryKey.notSavedError') : null;
  return {
    isEncrypted,
    wasEncrypted,
    backupKey,
    needsKeyConfirmation,
    isKeySaved,
    setIsKeySaved,
    selectChoice,
    confirmChoice,
    invalidSubmitCount,
    backup,
    errorMessage: keyError ?? saving.errorMessage ?? backup.errorMessage,
  };
}
