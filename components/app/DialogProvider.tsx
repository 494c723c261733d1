import { type PropsWithChildren, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { type DialogChoice, DialogContext, type DialogOptions } from '../../hooks/useConfirm';
import { Dialog } from '../overlays/Dialog';

type DialogRequest = { options: DialogOptions; resolve(choice: DialogChoice): void };

export function DialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<DialogRequest | null>(null);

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
      {/* Hides the screens from TalkBack. `collapsable={false}` keeps their native parent. */}
      <View
        collapsable={false}
        importantForAccessibility={request ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
      {request && <Dialog {...request.options} onChoose={handleChoice} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
