import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { LimitedRoute } from '../../navigation/routes';

/**
 * Replaces the Paywall with `nextRoute` once Pro is active, also after a pending purchase. It waits
 * for the unlock, because a form can open the keyboard.
 */
export function useNextRoute(nextRoute: LimitedRoute | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isFocused = useIsFocused();
  const canContinue = useAppState((state) => state.settings.isPro && !state.isLocked);

  const openNextRoute = useEffectEvent(() => {
    if (!nextRoute) return;
    showSnackbar({ message: t('paywall.activated') });
    navigation.dispatch(StackActions.replace(nextRoute.name, nextRoute.params));
  });

  useEffect(() => {
    if (canContinue && isFocused) openNextRoute();
  }, [canContinue, isFocused]);
}
