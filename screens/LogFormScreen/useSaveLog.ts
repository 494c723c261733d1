import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useServices } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit, useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { LogSave } from '../../store/actions/logActions';
import type { InjectionLog } from '../../types/injectionLog';

/** Saves, leaves the form and offers Undo, which deletes the new logs or restores `editedLog`. */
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

  const saveLogs = (saves: LogSave[], message: string) =>
    submit(async () => {
      const removedRecords = await actions.saveLogs(saves);
      const undoSave = () =>
        editedLog ? actions.restoreLog(editedLog) : actions.undoNewLogs(saves, removedRecords);
      services.playSuccessHaptic();
      allowLeaving();
      navigation.goBack();
      showSnackbar({
        message,
        action: { label: t('ui.undo'), onPress: () => void submitUndo(undoSave) },
      });
    });

  return { saveLogs, isBusy, errorMessage };
}
