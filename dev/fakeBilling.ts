import { DAY_MS } from '../constants/time';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type BillingStatus,
  type PlanId,
} from '../services/billing';
import type { Clock } from '../services/clock';

const TRANSACTION_DELAY_MS = 500;
const TIMEOUT_MS = 3000;
const TRIAL_DAY_COUNT = 7;
const PERIOD_DAY_COUNTS: Record<PlanId, number> = { monthly: 30, yearly: 365 };
const FREE_STATUS: BillingStatus = { isPro: false, expiresAt: null };

type BillingMethod = Exclude<keyof Billing, 'subscribeToUpdates'>;

const ALL_METHODS: BillingMethod[] = [
  'getPlans',
  'purchase',
  'restore',
  'getStatus',
  'openSubscriptionManagement',
];

const DEFAULT_FAILING_METHODS: Record<BillingErrorCode, BillingMethod[]> = {
  cancelled: ['purchase'],
  pending: ['purchase'],
  timeout: ['purchase', 'restore'],
  unavailable: ALL_METHODS,
};

export interface FakeBilling extends Billing {
  /** Fails `methods` until `clearFailure`. They default to those that `code` typically affects. */
  setFailure(code: BillingErrorCode, methods?: BillingMethod[]): void;
  clearFailure(): void;
  setTrialEligibility(isEligible: boolean): void;
  /** Starts a subscription and reports the update, as the approval of a pending purchase does. */
  approvePendingPurchase(planId: PlanId): void;
  /** Starts a subscription without an update, as Play does for a purchase on another phone. */
  grantSubscription(planId: PlanId): void;
  lapseSubscription(): void;
  /** Adds a purchase that `getStatus` reports only after `restore`. */
  addRestorablePurchase(planId: PlanId): void;
  getManagementOpenCount(): number;
}

const waitForDuration = (durationMs: number) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

export function createFakeBilling(clock: Clock): FakeBilling {
  const updateListeners = new Set<() => void>();
  let status = FREE_STATUS;
  let failure: { code: BillingErrorCode; methods: BillingMethod[] } | null = null;
  let isTrialEligible = true;
  let restorablePlanId: PlanId | null = null;
  let managementOpenCount = 0;

  async function throwIfFailing(method: BillingMethod): Promise<void> {
    if (!failure?.methods.includes(method)) return;
    const { code } = failure;
    if (code === 'timeout') await waitForDuration(TIMEOUT_MS);
    throw new BillingError(code);
  }

  function startSubscription(dayCount: number): void {
    const expiresAt = new Date(clock.getNowMs() + dayCount * DAY_MS).toISOString();
    status = { isPro: true, expiresAt };
    isTrialEligible = false;
  }

  return {
    async getPlans() {
      await throwIfFailing('getPlans');
      const trial = isTrialEligible ? ({ count: TRIAL_DAY_COUNT, unit: 'day' } as const) : null;
      return [
        { id: 'monthly', displayPrice: '$3.99', trial: null },
        { id: 'yearly', displayPrice: '$24.99', trial },
      ];
    },
    async purchase(planId) {
      await waitForDuration(TRANSACTION_DELAY_MS);
      await throwIfFailing('purchase');
      const startsTrial = planId === 'yearly' && isTrialEligible;
      startSubscription(startsTrial ? TRIAL_DAY_COUNT : PERIOD_DAY_COUNTS[planId]);
      return status;
    },
    async restore() {
      await waitForDuration(TRANSACTION_DELAY_MS);
      await throwIfFailing('restore');
      if (restorablePlanId) startSubscription(PERIOD_DAY_COUNTS[restorablePlanId]);
      restorablePlanId = null;
      return status;
    },
    async getStatus() {
      await throwIfFailing('getStatus');
      return status;
    },
    async openSubscriptionManagement() {
      await throwIfFailing('openSubscriptionManagement');
      managementOpenCount += 1;
    },
    subscribeToUpdates(listener) {
      updateListeners.add(listener);
      return () => updateListeners.delete(listener);
    },

    setFailure(code, methods = DEFAULT_FAILING_METHODS[code]) {
      failure = { code, methods };
    },
    clearFailure() {
      failure = null;
    },
    setTrialEligibility(isEligible) {
      isTrialEligible = isEligible;
    },
    approvePendingPurchase(planId) {
      startSubscription(PERIOD_DAY_COUNTS[planId]);
      updateListeners.forEach((listener) => listener());
    },
    grantSubscription: (planId) => startSubscription(PERIOD_DAY_COUNTS[planId]),
    lapseSubscription() {
      status = FREE_STATUS;
    },
    addRestorablePurchase(planId) {
      restorablePlanId = planId;
    },
    getManagementOpenCount: () => managementOpenCount,
  };
}
