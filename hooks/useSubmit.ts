import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError } from '../store/actionError';
import { useServices } from './useAppStore';
import { useSnackbar } from './useSnackbar';

type Task = () => Promise<unknown>;

/** `submit` ignores a call while a task runs, never rejects, and resolves to true on success. */
function useExclusiveTask(onFailure: (message: string) => void) {
  const { t } = useTranslation();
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
      onFailure(t(`ui.errors.${isExpected ? error.code : 'unexpected'}`));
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
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const exclusiveTask = useExclusiveTask(setErrorMessage);

  function submit(task: Task): Promise<boolean> {
    setErrorMessage(null);
    return exclusiveTask.submit(task);
  }

  return { submit, isBusy: exclusiveTask.isBusy, errorMessage };
}

/** For an action outside a form, whose failure shows in the snackbar. */
export function useSubmitWithSnackbar() {
  const showSnackbar = useSnackbar();
  return useExclusiveTask((message) => showSnackbar({ message }));
}
