import type { InjectionLog } from '../types/injectionLog';
import { findById } from '../store/recordLists';
import { selectToday } from '../store/selectors';
import { applyPenWording } from '../utils/format/penWording';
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
  const formatter = useFormatter();
  const { t, formatCompoundName, formatRecordTime } = formatter;
  const { state, actions } = useAppStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  function confirmDeletion(log: InjectionLog) {
    const compound = findById(state.getState().compounds, log.compoundId);
    const messageKey = log.vialId ? 'history.delete.messageWithVial' : 'history.delete.message';
    const values = {
      name: formatCompoundName(compound),
      time: formatRecordTime(log, selectToday(state.getState()), {
        isInline: true,
      }),
    };
    return confirm({
      title: t('history.delete.title'),
      message: applyPenWording(formatter, compound).t(messageKey, values),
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
