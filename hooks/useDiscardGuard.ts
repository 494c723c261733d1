import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Asks before a changed form is left. Call `allowLeaving` after a save, before navigating. */
export function useDiscardGuard(isDirty: boolean): { allowLeaving(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('ui.discard.title'),
      message: t('ui.discard.message'),
      confirmLabel: t('ui.discard.confirm'),
      cancelLabel: t('ui.discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
