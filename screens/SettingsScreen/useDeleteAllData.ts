import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions } from '../../hooks/useAppStore';
import { useConfirm, useDialog } from '../../hooks/useConfirm';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Deleting clears the accepted disclaimer, which makes the navigator return to Welcome. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    } catch {
      showSnackbar({ message: t('settings.deleteAll.failed') });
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
    if (choice === 'alternative') navigation.navigate('Backup');
    if (choice === 'confirm') await deleteAllData();
  }

  return { confirmDeletion, isDeleting };
}
