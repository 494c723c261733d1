import { type PropsWithChildren, useEffect, useState } from 'react';

import { announceMessage } from '../../hooks/useAnnouncement';
import { SetSnackbarContext, SnackbarContext, type SnackbarOptions } from '../../hooks/useSnackbar';

const TIMEOUT_MS = 5000;
const TIMEOUT_WITH_ACTION_MS = 8000;

/** Holds the message, so that it outlives the screen that showed it. `Snackbar` draws it. */
export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);

  useEffect(() => {
    if (!snackbar) return;
    announceMessage(snackbar.message);
    const timeoutMs = snackbar.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
    const timer = setTimeout(() => setSnackbar(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SetSnackbarContext value={setSnackbar}>
      <SnackbarContext value={snackbar}>{children}</SnackbarContext>
    </SetSnackbarContext>
  );
}
