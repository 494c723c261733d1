import { selectToday } from '../store/selectors';
import { isMeasurement, type Observation } from '../types/observation';
import { formatObservationTitle } from '../utils/format/measurementText';
import { useAppStore } from './useAppStore';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';

/** As `useDeleteLog`, for a measurement or a note. */
export function useDeleteObservation(): (observation: Observation) => Promise<boolean> {
  const formatter = useFormatter();
  const { t } = formatter;
  const { state, actions } = useAppStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  return async function deleteObservation(observation) {
    const collectionName = isMeasurement(observation) ? 'measurements' : 'notes';
    const today = selectToday(state.getState());
    const isConfirmed = await confirm({
      title: t(`measurements.${collectionName}.deleteTitle`),
      message: t('history.delete.message', {
        name: formatObservationTitle(observation, formatter),
        time: formatter.formatRecordTime(observation, today, { isInline: true }),
      }),
      confirmLabel: t('ui.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    const undoDeletion = () =>
      submit(() => actions.saveObservations(collectionName, [observation]));
    return submit(async () => {
      await actions.deleteObservations(collectionName, [observation.id]);
      showSnackbar({
        message: t(`measurements.${collectionName}.deleted`),
        action: { label: t('ui.undo'), onPress: () => void undoDeletion() },
      });
    });
  };
}
