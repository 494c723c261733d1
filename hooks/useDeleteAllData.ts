import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from './useAppStore';
import { useConfirm, useDialog } from './useConfirm';
import { useSnackbar } from './useSnackbar';

type DeletionHandlers = {
  /** The user wants a backup first. */
  onBackUp(): void;
  onDeleted?(): void;
  onFailure(message: string): void;
};

/** Deleting clears the accepted disclaimer, which makes the navigator return to Welcome. */
export function useDeleteAllData({ onBackUp, onDeleted, onFailure }: DeletionHandlers) {
  const { t } = useTranslation();
  const actions = useActions();
  const showDialog = useDialog();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmRetry = () =>
    confirm({
      title: t('settings.deleteAll.incomplete.title'),
      message: t('settings.deleteAll.incomplete.message'),
      confirmLabel: t('ui.tryAgain'),
      cancelLabel: t('ui.close'),
    });

  async function deleteAllData(): Promise<void> {
    setIsDeleting(true);
    try {
      while (!(await actions.deleteAllData())) {
        if (!(await confirmRetry())) return;
      }
      showSnackbar({ message: t('settings.deleteAll.done') });
      onDeleted?.();
    } catch {
      onFailure(t('settings.deleteAll.failed'));
    } finally {
      setIsDeleting(false);
    }
  }

  async function confirmDeletion(): Promise<void> {
    const choice = await showDialog({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      alternativeLabel: t('settings.deleteAll.backUp'),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (choice === 'alternative') onBackUp();
    if (choice === 'confirm') await deleteAllData();
  }

  return { confirmDeletion, isDeleting };
}
