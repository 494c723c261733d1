import { selectToday } from '../store/selectors';
import { isMeasurement, type Observation } from '../types/observation';
import { formatObservationTitle } from '../utils/format/measurementText';
import { useAppStore } from './useAppStore';
import { useDeleteRecord } from './useDeleteRecord';
import { useFormatter } from './useFormatter';

export function useDeleteObservation(): (observation: Observation) => Promise<boolean> {
  const formatter = useFormatter();
  const { t } = formatter;
  const { state, actions } = useAppStore();
  const deleteRecord = useDeleteRecord();

  return function deleteObservation(observation) {
    const collectionName = isMeasurement(observation) ? 'measurements' : 'notes';
    const today = selectToday(state.getState());
    return deleteRecord({
      title: t(`measurements.${collectionName}.deleteTitle`),
      message: t('history.delete.message', {
        name: formatObservationTitle(observation, formatter),
        time: formatter.formatRecordTime(observation, today, { isInline: true }),
      }),
      doneMessage: t(`measurements.${collectionName}.deleted`),
      onDelete: () => actions.deleteObservations(collectionName, [observation.id]),
      onUndo: () => actions.saveObservations(collectionName, [observation]),
    });
  };
}
