import { useState } from 'react';

import { useAppStore } from './useAppStore';
import { useConfirm, useDialog } from './useConfirm';
import { useSnackbar } from './useSnackbar';
import { useVialFormatter } from './useVialFormatter';

type DeletionHandlers = {
  /** The user wants a backup first. */
  onBackUp(): void;
  onDeleted?(): void;
  onFailure(message: string): void;
};

/**
 * Deleting clears the accepted disclaimer, which makes the navigator return to Welcome. It also
 * resets the language, so the texts after it come from `i18n.t`, which follows that change.
 */
export function useDeleteAllData({ onBackUp, onDeleted, onFailure }: DeletionHandlers) {
  const { actions, i18n } = useAppStore();
  const { t } = useVialFormatter();
  const showDialog = useDialog();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmRetry = () =>
    confirm({
      title: i18n.t('settings.deleteAll.incomplete.title'),
      message: i18n.t('settings.deleteAll.incomplete.message'),
      confirmLabel: i18n.t('ui.tryAgain'),
      cancelLabel: i18n.t('ui.close'),
    });

  async function deleteAllData(): Promise<void> {
    setIsDeleting(true);
    try {
      while (!(await actions.deleteAllData())) {
        if (!(await confirmRetry())) return;
      }
      showSnackbar({ message: i18n.t('settings.deleteAll.done') });
      onDeleted?.();
    } catch {
      onFailure(i18n.t('settings.deleteAll.failed'));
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
