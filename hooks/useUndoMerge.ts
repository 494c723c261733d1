import type { LastMerge } from '../store/appState';
import { useAppStore } from './useAppStore';
import { useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';

export function useUndoMerge(source: LastMerge['source']) {
  const { actions, i18n } = useAppStore();
  const showSnackbar = useSnackbar();
  const { submit, isBusy } = useSubmitWithSnackbar();

  const undoMerge = () =>
    submit(async () => {
      await actions.undoLastMerge();
      // `i18n.t` follows the language that the undo has just set back.
      showSnackbar({ message: i18n.t(`${source}.undo.done`) });
    });

  return { undoMerge, isBusy };
}
