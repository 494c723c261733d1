import type { InjectionLog } from '../types/injectionLog';
import { findById } from '../store/recordLists';
import { selectToday } from '../store/selectors';
import { applyPenWording } from '../utils/format/penWording';
import { useAppStore } from './useAppStore';
import { useDeleteRecord } from './useDeleteRecord';
import { useFormatter } from './useFormatter';

export function useDeleteLog(): (log: InjectionLog) => Promise<boolean> {
  const formatter = useFormatter();
  const { t, formatCompoundName, formatRecordTime } = formatter;
  const { state, actions } = useAppStore();
  const deleteRecord = useDeleteRecord();

  return function deleteLog(log) {
    const compound = findById(state.getState().compounds, log.compoundId);
    const messageKey = log.vialId ? 'history.delete.messageWithVial' : 'history.delete.message';
    return deleteRecord({
      title: t('history.delete.title'),
      message: applyPenWording(formatter, compound).t(messageKey, {
        name: formatCompoundName(compound),
        time: formatRecordTime(log, selectToday(state.getState()), { isInline: true }),
      }),
      doneMessage: t('history.delete.done'),
      onDelete: () => actions.deleteLog(log.id),
      onUndo: () => actions.restoreLog(log),
    });
  };
}
