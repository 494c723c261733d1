import { type PropsWithChildren, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppState } from '../../hooks/useAppStore';
import { type DialogChoice, DialogContext, type DialogOptions } from '../../hooks/useConfirm';
import { Dialog } from '../overlays/Dialog';

type DialogRequest = { options: DialogOptions; resolve(choice: DialogChoice): void };

export function DialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  // A native modal draws above every view, so it would show through the app lock.
  const isLocked = useAppState((state) => state.isLocked);

  const showDialog = useCallback((options: DialogOptions) => {
    Keyboard.dismiss();
    return new Promise<DialogChoice>((resolve) => {
      setRequest((replacedRequest) => {
        replacedRequest?.resolve('cancel');
        return { options, resolve };
      });
    });
  }, []);

  function handleChoice(choice: DialogChoice) {
    request?.resolve(choice);
    setRequest(null);
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {request && !isLocked && <Dialog {...request.options} onChoose={handleChoice} />}
    </DialogContext>
  );
}
