import type { TFunction } from 'i18next';

import type { Plan } from '../../services/billing';

/** "7 days free", or null where the plan has no trial for this user. */
export const formatTrial = ({ trial }: Plan, t: TFunction): string | null =>
  trial && t(`paywall.trial.${trial.unit}`, { count: trial.count });

export function formatRenewalTerms(plan: Plan, t: TFunction): string {
  const trial = formatTrial(plan, t);
  const price = plan.displayPrice;
  return trial
    ? t(`paywall.${plan.id}.renewalAfterTrial`, { trial, price })
    : t(`paywall.${plan.id}.renewal`, { price });
}
