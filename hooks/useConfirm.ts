import { createContext, use } from 'react';

export type DialogOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Adds a third button. */
  alternativeLabel?: string;
  isDestructive?: boolean;
};

export type DialogChoice = 'confirm' | 'alternative' | 'cancel';

type ShowDialog = (options: DialogOptions) => Promise<DialogChoice>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useDialog requires a DialogProvider');
  return showDialog;
}

/** Returns a function that opens a two-button dialog and resolves to true on confirmation. */
export function useConfirm() {
  const showDialog = useDialog();
  return async (options: Omit<DialogOptions, 'alternativeLabel'>): Promise<boolean> =>
    (await showDialog(options)) === 'confirm';
}
