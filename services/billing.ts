export type PlanId = 'monthly' | 'yearly';

export type Plan = {
  id: PlanId;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  /** Null where the plan has no trial or the user is not eligible for it. */
  trial: { count: number; unit: 'day' | 'week' | 'month' | 'year' } | null;
};

export type BillingStatus = { isPro: boolean; expiresAt: string | null };

/** `pending` is a purchase that awaits approval or payment. */
export type BillingErrorCode = 'cancelled' | 'pending' | 'unavailable' | 'timeout';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
    this.name = 'BillingError';
  }
}

/** Every request rejects with a `BillingError`. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  getStatus(): Promise<BillingStatus>;
  openSubscriptionManagement(): Promise<void>;
  /** Calls `listener` when the store reports a change, such as an approved pending purchase. */
  subscribeToUpdates(listener: () => void): () => void;
}
