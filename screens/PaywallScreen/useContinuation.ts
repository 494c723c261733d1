import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RootStackParamList } from '../../navigation/routes';

/**
 * Once Pro is active, also after a pending purchase, replaces the Paywall with `nextRoute` or closes
 * it. It waits for the unlock, because a form can open the keyboard.
 */
export function useContinuation({
  nextRoute,
  closesOnPurchase,
}: RootStackParamList['Paywall']): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const canContinue = useAppState((state) => state.settings.isPro && !state.isLocked);

  const leavePaywall = useEffectEvent(() => {
    if (!nextRoute && !closesOnPurchase) return;
    showSnackbar({ message: t('paywall.activated') });
    if (nextRoute) navigation.dispatch(StackActions.replace(nextRoute.name, nextRoute.params));
    else navigation.goBack();
  });

  useEffect(() => {
    if (canContinue && isFocused) leavePaywall();
  }, [canContinue, isFocused]);
}
