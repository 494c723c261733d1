import { useEffect } from 'react';

import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { ProConfirmation } from './components/ProConfirmation';
import { ProOffer } from './components/ProOffer';
import { useContinuation } from './useContinuation';
import { useTransaction } from './useTransaction';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const { trigger, nextRoute, closesOnPurchase } = route.params;
  const { telemetry } = useServices();
  const actions = useActions();
  const isPro = useAppState((state) => state.settings.isPro);
  const transaction = useTransaction();

  useEffect(() => telemetry.track('paywall_opened', { trigger }), [telemetry, trigger]);
  // The cached status can be out of date, and a subscriber must not be offered a second plan.
  useEffect(() => void actions.refreshBillingStatus(), [actions]);
  useContinuation(route.params);

  if (isPro && !nextRoute && !closesOnPurchase)
    return <ProConfirmation isNewSubscription={transaction.hasStarted} />;
  return <ProOffer trigger={trigger} transaction={transaction} />;
}
