import { countLogs } from '../../domain/logs/logGroup';
import { getLogGroup } from '../../domain/logs/logIndex';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { Compound } from '../../types/compound';
import type { Schedule } from '../../types/schedule';
import { applyPenWording } from '../../utils/format/penWording';

/** The changes that need no form, with their confirmations and snackbars. */
export function useRoutineCommands() {
  const formatter = useFormatter();
  const { t, formatCompoundName } = formatter;
  const { state } = useAppStore();
  const actions = useActions();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  const confirmDeletion = (title: string, message: string) =>
    confirm({ title, message, confirmLabel: t('ui.delete'), isDestructive: true });

  async function pauseSchedule(schedule: Schedule) {
    if (!(await submit(() => actions.pauseSchedule(schedule.id)))) return;
    showSnackbar({
      message: t('routines.pausedMessage'),
      action: {
        label: t('ui.undo'),
        onPress: () => submit(() => actions.restoreSchedule(schedule)),
      },
    });
  }

  async function deleteSchedule(compound: Compound, schedule: Schedule) {
    const isConfirmed = await confirmDeletion(
      t('routines.deleteSchedule.title'),
      t('routines.deleteSchedule.message', { name: formatCompoundName(compound) }),
    );
    if (isConfirmed && (await submit(() => actions.deleteSchedule(schedule.id)))) {
      showSnackbar({ message: t('routines.deleteSchedule.done') });
    }
  }

  async function deleteRoutine(compound: Compound) {
    const wording = applyPenWording(formatter, compound);
    const count = countLogs(getLogGroup(state.getState().logIndex.byCompoundId, compound.id));
    const isConfirmed = await confirmDeletion(
      t('routines.deleteRoutine.title', { name: formatCompoundName(compound) }),
      count > 0
        ? wording.t('routines.deleteRoutine.messageWithEntries', { count })
        : wording.t('routines.deleteRoutine.messageWithoutEntries'),
    );
    if (isConfirmed && (await submit(() => actions.deleteCompound(compound.id)))) {
      showSnackbar({ message: t('routines.deleteRoutine.done') });
    }
  }

  return { pauseSchedule, deleteSchedule, deleteRoutine };
}
