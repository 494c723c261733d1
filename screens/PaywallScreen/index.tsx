import { useEffect, useState } from 'react';

import { useAppState, useServices } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { ProConfirmation } from './components/ProConfirmation';
import { ProOffer } from './components/ProOffer';
import { useNextRoute } from './useNextRoute';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const { trigger, nextRoute } = route.params;
  const { telemetry } = useServices();
  const isPro = useAppState((state) => state.settings.isPro);
  const [wasProOnMount] = useState(isPro);

  useEffect(() => telemetry.track('paywall_opened', { trigger }), [telemetry, trigger]);
  useNextRoute(nextRoute);

  if (isPro && !nextRoute) return <ProConfirmation isNewSubscription={!wasProOnMount} />;
  return <ProOffer trigger={trigger} />;
}
