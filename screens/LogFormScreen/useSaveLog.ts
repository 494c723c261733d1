import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotAnswer } from '../../domain/schedules/slotSelection';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit, useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { InjectionLog, InjectionLogInput } from '../../types/injectionLog';

type Restart = SlotAnswer['restart'];

/** Saves, leaves the form and offers Undo, which deletes a new log or restores `editedLog`. */
export function useSaveLog(editedLog: InjectionLog | null, allowLeaving: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const { submit, isBusy, errorMessage } = useSubmit();
  const { submit: submitUndo } = useSubmitWithSnackbar();

  // The previous log's confirmation would read as if this one were saved already.
  useEffect(() => showSnackbar(null), [showSnackbar]);

  const undoSave = (logId: string, restart?: Restart) =>
    submitUndo(async () => {
      if (restart) await actions.restoreSchedule(restart.schedule);
      await (editedLog ? actions.restoreLog(editedLog) : actions.deleteLog(logId));
    });

  const saveLog = (input: InjectionLogInput, restart?: Restart) =>
    submit(async () => {
      await actions.saveLog(input);
      if (restart) await actions.updateSchedule(restart.schedule.id, restart.timing);
      services.playSuccessHaptic();
      allowLeaving();
      navigation.goBack();
      showSnackbar({
        message: t(editedLog ? 'logForm.updated' : 'logForm.logged'),
        action: { label: t('ui.undo'), onPress: () => void undoSave(input.id, restart) },
      });
    });

  return { saveLog, isBusy, errorMessage };
}
