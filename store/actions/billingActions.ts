import isEqual from 'lodash/isEqual';

import { toTimestamp } from '../../domain/time/localTime';
import type { BillingStatus, PlanId } from '../../services/billing';
import type { Settings } from '../../types/settings';
import type { AppState } from '../appState';
import type { StoreContext } from '../storeContext';
import type { LockActions } from './lockActions';

function applyStatus({ settings, nowMs }: AppState, { isPro, expiresAt }: BillingStatus): Settings {
  const nextSettings = {
    ...settings,
    isPro,
    proExpiresAt: expiresAt && toTimestamp(Date.parse(expiresAt)),
    proEndedAt: settings.isPro && !isPro ? toTimestamp(nowMs) : settings.proEndedAt,
  };
  return isEqual(nextSettings, settings) ? settings : nextSettings;
}

export function createBillingActions(context: StoreContext, { runWithSystemUi }: LockActions) {
  const { billing, telemetry } = context.services;
  let statusVersion = 0;

  /** The stored status is only a cache, so the app store's answer holds even if the write fails. */
  async function saveStatus(status: BillingStatus): Promise<BillingStatus> {
    statusVersion++;
    await context
      .commit((state) => ({ settings: applyStatus(state, status) }))
      .catch(() => context.store.setState((state) => ({ settings: applyStatus(state, status) })));
    return status;
  }

  /** Keeps the stored status on an error, or if `statusVersion` changed during the request. */
  async function refreshBillingStatus(): Promise<void> {
    const versionAtRequest = statusVersion;
    const status = await billing.getStatus().catch(() => null);
    if (status && versionAtRequest === statusVersion) await saveStatus(status);
  }

  async function purchasePlan(planId: PlanId): Promise<BillingStatus> {
    const status = await saveStatus(await runWithSystemUi(() => billing.purchase(planId)));
    if (status.isPro) telemetry.track('purchase_completed', { planId });
    return status;
  }

  const restorePurchases = async (): Promise<BillingStatus> =>
    saveStatus(await runWithSystemUi(() => billing.restore()));

  return { refreshBillingStatus, purchasePlan, restorePurchases };
}
