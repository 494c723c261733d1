import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { ActionError } from '../store/actionError';
import { useAppStore } from './useAppStore';

const isLimitError = (error: unknown): boolean =>
  error instanceof ActionError && error.code === 'vialLimit';

/**
 * Returns a function that runs a vial action. Where the store refuses it for the free limit, the
 * Paywall opens, and a purchase runs it again. The function resolves to true once it is done.
 */
export function useVialLimit(): (runAction: () => Promise<void>) => Promise<boolean> {
  const { state } = useAppStore();
  // The caller may be a sheet or a snackbar whose screen is no longer in front.
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) throw new Error('useVialLimit requires a NavigationContainer');

  const waitForPaywall = () =>
    new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('state', () => {
        if (navigation.getRootState()?.routes.some(({ name }) => name === 'Paywall')) return;
        unsubscribe();
        resolve();
      });
      navigation.navigate('Paywall', { trigger: 'vialLimit', closesOnPurchase: true });
    });

  return async (runAction) => {
    try {
      await runAction();
      return true;
    } catch (error) {
      if (!isLimitError(error)) throw error;
    }
    await waitForPaywall();
    if (!state.getState().settings.isPro) return false;
    await runAction();
    return true;
  };
}
