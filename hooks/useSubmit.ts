import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError } from '../store/actionError';
import { applyPenWording } from '../utils/format/penWording';
import { useAppStore, useServices } from './useAppStore';
import { useSnackbar } from './useSnackbar';
import { useIsPen } from './useVialFormatter';

type Task = () => Promise<unknown>;
type ErrorKey = `ui.errors.${ActionError['code'] | 'unexpected'}`;

/** `submit` ignores a call while a task runs, never rejects, and resolves to true on success. */
function useExclusiveTask(onFailure: (errorKey: ErrorKey) => void) {
  const { telemetry } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let two taps in one frame both start a task.
  const isRunningRef = useRef(false);

  async function submit(task: Task): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await task();
      return true;
    } catch (error) {
      const isExpected = error instanceof ActionError;
      if (!isExpected) telemetry.captureError(error);
      onFailure(`ui.errors.${isExpected ? error.code : 'unexpected'}`);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { submit, isBusy };
}

/** For a form, which shows `errorMessage` beside its button until the next attempt. */
export function useSubmit() {
  const { t } = applyPenWording(useTranslation(), { isPen: useIsPen() });
  const [errorKey, setErrorKey] = useState<ErrorKey | null>(null);
  const exclusiveTask = useExclusiveTask(setErrorKey);

  function submit(task: Task): Promise<boolean> {
    setErrorKey(null);
    return exclusiveTask.submit(task);
  }

  return { submit, isBusy: exclusiveTask.isBusy, errorMessage: errorKey && t(errorKey) };
}

/** For an action outside a form, whose failure shows in the snackbar. */
export function useSubmitWithSnackbar() {
  const { i18n } = useAppStore();
  const showSnackbar = useSnackbar();
  // `i18n.t` follows a language that the task has set.
  return useExclusiveTask((errorKey) => showSnackbar({ message: i18n.t(errorKey) }));
}
