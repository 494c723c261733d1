import { useState } from 'react';

import { useActions } from '../../hooks/useAppStore';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import {
  BillingError,
  type BillingErrorCode,
  type BillingStatus,
  type PlanId,
} from '../../services/billing';

/** Why a purchase or a restore ended without Pro. */
export type TransactionOutcome = BillingErrorCode | 'nothingToRestore';

type TransactionType = 'purchase' | 'restore';

/** Runs one purchase or restore at a time. A success shows as `settings.isPro`. */
export function useTransaction() {
  const actions = useActions();
  const { submit } = useSubmitWithSnackbar();
  const [runningType, setRunningType] = useState<TransactionType | null>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [outcome, setOutcome] = useState<TransactionOutcome | null>(null);

  const runTransaction = (type: TransactionType, requestStatus: () => Promise<BillingStatus>) =>
    submit(async () => {
      setHasStarted(true);
      setOutcome(null);
      setRunningType(type);
      try {
        const { isPro } = await requestStatus();
        if (!isPro) setOutcome(type === 'restore' ? 'nothingToRestore' : 'pending');
      } catch (error) {
        if (!(error instanceof BillingError)) throw error;
        setOutcome(error.code);
      } finally {
        setRunningType(null);
      }
    });

  return {
    hasStarted,
    runningType,
    outcome,
    purchasePlan: (planId: PlanId) =>
      runTransaction('purchase', () => actions.purchasePlan(planId)),
    restorePurchases: () => runTransaction('restore', actions.restorePurchases),
  };
}

export type Transaction = ReturnType<typeof useTransaction>;
