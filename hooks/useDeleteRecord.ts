import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';

type Deletion = {
  title: string;
  message: string;
  doneMessage: string;
  onDelete(): Promise<void>;
  /** Adds Undo to the snackbar. */
  onUndo?(): Promise<void>;
};

/**
 * Returns a function that asks, deletes, and shows the result or the failure in the snackbar. It
 * resolves to true once the record is deleted.
 */
export function useDeleteRecord(): (deletion: Deletion) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  return async function deleteRecord({ title, message, doneMessage, onDelete, onUndo }) {
    const isConfirmed = await confirm({
      title,
      message,
      confirmLabel: t('ui.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return submit(async () => {
      await onDelete();
      showSnackbar({
        message: doneMessage,
        action: onUndo && { label: t('ui.undo'), onPress: () => void submit(onUndo) },
      });
    });
  };
}
