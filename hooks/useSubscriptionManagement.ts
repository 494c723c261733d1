import { useTranslation } from 'react-i18next';

import { useServices } from './useAppStore';
import { useSnackbar } from './useSnackbar';

/** Returns a function that opens the store's subscription page, or says that it could not. */
export function useSubscriptionManagement(): () => void {
  const { t } = useTranslation();
  const { billing } = useServices();
  const showSnackbar = useSnackbar();
  return () => {
    billing
      .openSubscriptionManagement()
      .catch(() => showSnackbar({ message: t('paywall.manageFailed') }));
  };
}
