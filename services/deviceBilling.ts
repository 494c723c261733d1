import { DAYS_PER_WEEK } from '../constants/time';
import type { StoreBillingModule, StoreProduct } from '../modules/store-billing/storeBillingModule';
import { BillingError, type Billing, type BillingStatus, type Plan, type PlanId } from './billing';

const PRODUCT_ID_BY_PLAN_ID: Record<PlanId, string> = {
  monthly: 'pinwheel.pro.monthly',
  yearly: 'pinwheel.pro.yearly',
};
const PLAN_IDS: PlanId[] = ['monthly', 'yearly'];
const PRODUCT_IDS = Object.values(PRODUCT_ID_BY_PLAN_ID);

const QUERY_TIMEOUT_MS = 15_000;

const TRIAL_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Play Billing can mix weeks and days: a ten-day trial may be `P1W3D`. */
function parseTrialPeriod(period: string | null): Plan['trial'] {
  const [, years, months, weeks, days] = TRIAL_PERIOD_PATTERN.exec(period ?? '') ?? [];
  if (years) return { count: Number(years), unit: 'year' };
  if (months) return { count: Number(months), unit: 'month' };
  if (days) return { count: Number(weeks ?? 0) * DAYS_PER_WEEK + Number(days), unit: 'day' };
  if (weeks) return { count: Number(weeks), unit: 'week' };
  return null;
}

function findPlan(id: PlanId, products: StoreProduct[]): Plan {
  const product = products.find(({ productId }) => productId === PRODUCT_ID_BY_PLAN_ID[id]);
  if (product === undefined) throw new BillingError('unavailable');
  return { id, displayPrice: product.displayPrice, trial: parseTrialPeriod(product.trialPeriod) };
}

/** Only for requests that show no store sheet: the user may spend any time in one. */
function rejectOnTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), QUERY_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createDeviceBilling(storeModule: StoreBillingModule | null): Billing {
  async function callStore<Result>(request: (store: StoreBillingModule) => Promise<Result>) {
    if (storeModule === null) throw new BillingError('unavailable');
    try {
      return await request(storeModule);
    } catch {
      throw new BillingError('unavailable');
    }
  }

  async function getStatus(): Promise<BillingStatus> {
    const entitlements = await rejectOnTimeout(callStore((store) => store.getEntitlements()));
    const entitlement = entitlements.find(({ productId }) => PRODUCT_IDS.includes(productId));
    if (entitlement === undefined) return { isPro: false, expiresAt: null };
    const { expiresAtMs } = entitlement;
    return {
      isPro: true,
      expiresAt: expiresAtMs === null ? null : new Date(expiresAtMs).toISOString(),
    };
  }

  return {
    getStatus,

    async getPlans() {
      const products = await rejectOnTimeout(callStore((store) => store.getProducts(PRODUCT_IDS)));
      return PLAN_IDS.map((id) => findPlan(id, products));
    },

    async purchase(planId) {
      const outcome = await callStore((store) => store.purchase(PRODUCT_ID_BY_PLAN_ID[planId]));
      if (outcome !== 'purchased') throw new BillingError(outcome);
      const status = await getStatus();
      // Only an entitlement grants Pro, and the store can report it after the purchase.
      if (!status.isPro) throw new BillingError('pending');
      return status;
    },

    async restore() {
      const outcome = await callStore((store) => store.syncPurchases());
      if (outcome === 'cancelled') throw new BillingError('cancelled');
      return getStatus();
    },

    openSubscriptionManagement: () => callStore((store) => store.openSubscriptionManagement()),

    subscribeToUpdates(listener) {
      const subscription = storeModule?.addListener('onPurchasesUpdated', listener);
      return () => subscription?.remove();
    },
  };
}
