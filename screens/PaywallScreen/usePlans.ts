import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useAppStore';
import type { Plan } from '../../services/billing';

type PlansRequest = { status: 'loading' | 'failed' } | { status: 'ready'; plans: Plan[] };

export function usePlans() {
  const { billing } = useServices();
  const [request, setRequest] = useState<PlansRequest>({ status: 'loading' });

  useEffect(() => {
    if (request.status !== 'loading') return;
    billing.getPlans().then(
      (plans) => setRequest({ status: 'ready', plans }),
      () => setRequest({ status: 'failed' }),
    );
  }, [billing, request.status]);

  return { request, reloadPlans: () => setRequest({ status: 'loading' }) };
}
