import { createContext, use } from 'react';

export type SnackbarOptions = { message: string; action?: { label: string; onPress(): void } };

type SetSnackbar = (options: SnackbarOptions | null) => void;

export const SnackbarContext = createContext<SnackbarOptions | null>(null);
export const SetSnackbarContext = createContext<SetSnackbar | null>(null);

/** Returns a stable function that replaces the current snackbar, or hides it when given null. */
export function useSnackbar(): SetSnackbar {
  const setSnackbar = use(SetSnackbarContext);
  if (!setSnackbar) throw new Error('useSnackbar requires a SnackbarProvider');
  return setSnackbar;
}
