import { useTranslation } from 'react-i18next';

import { isBlocking } from '../store/persistence/storageProblems';
import { selectBackupKey } from '../store/selectors';
import { useActions, useAppState } from './useAppStore';
import { useConfirm } from './useConfirm';
import { useProgressSubmit } from './useProgressSubmit';

/** The share sheet closes alike on saving and on cancelling, so only the user knows which it was. */
export function useMakeBackup() {
  const { t } = useTranslation();
  const actions = useActions();
  const confirm = useConfirm();
  const isIncomplete = useAppState((state) => state.storageProblems.some(isBlocking));
  const storedKey = useAppState(selectBackupKey);
  const { submit, ...status } = useProgressSubmit();

  const confirmIncompleteBackup = () =>
    confirm({
      title: t('backup.incomplete.title'),
      message: t('backup.incomplete.message'),
      confirmLabel: t('backup.incomplete.confirm'),
    });

  const confirmFileSaved = () =>
    confirm({
      title: t('backup.saved.title'),
      message: t('backup.saved.message'),
      confirmLabel: t('backup.saved.confirm'),
      cancelLabel: t('backup.saved.cancel'),
    });

  /** A null `backupKey` makes a plain file. Resolves to true once the file was shared. */
  async function makeBackup(backupKey = storedKey): Promise<boolean> {
    if (isIncomplete && !(await confirmIncompleteBackup())) return false;
    let createdAt: string | null = null;
    await submit(async (onProgress) => {
      createdAt = await actions.shareBackup(onProgress, backupKey);
    });
    if (createdAt === null) return false;
    if (await confirmFileSaved()) await actions.recordSavedBackup(createdAt);
    return true;
  }

  return { ...status, makeBackup };
}
