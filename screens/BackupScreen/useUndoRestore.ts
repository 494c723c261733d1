import { useAppStore } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';

export function useUndoRestore() {
  const { actions, i18n } = useAppStore();
  const showSnackbar = useSnackbar();
  const { submit, isBusy } = useSubmitWithSnackbar();

  const undoRestore = () =>
    submit(async () => {
      await actions.undoLastMerge();
      // `i18n.t` follows the language that the undo has just set back.
      showSnackbar({ message: i18n.t('restore.undo.done') });
    });

  return { undoRestore, isBusy };
}
