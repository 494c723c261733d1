import type { InjectionLog } from '../types/injectionLog';
import { findById } from '../store/recordLists';
import { selectToday } from '../store/selectors';
import { useAppStore } from './useAppStore';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';

/**
 * Returns a function that asks, deletes the log and offers Undo. It resolves to true once the log is
 * deleted, and shows a failure in the snackbar.
 */
export function useDeleteLog(): (log: InjectionLog) => Promise<boolean> {
  const { t, formatCompoundName, formatRecordTime } = useFormatter();
  const { state, actions } = useAppStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  function confirmDeletion(log: InjectionLog) {
    const values = {
      name: formatCompoundName(findById(state.getState().compounds, log.compoundId)),
      time: formatRecordTime(log, selectToday(state.getState()), {
        isInline: true,
      }),
    };
    return confirm({
      title: t('history.delete.title'),
      message: t(log.vialId ? 'history.delete.messageWithVial' : 'history.delete.message', values),
      confirmLabel: t('ui.delete'),
      isDestructive: true,
    });
  }

  return async function deleteLog(log) {
    if (!(await confirmDeletion(log))) return false;
    return submit(async () => {
      await actions.deleteLog(log.id);
      showSnackbar({
        message: t('history.delete.done'),
        action: { label: t('ui.undo'), onPress: () => void submit(() => actions.restoreLog(log)) },
      });
    });
  };
}
