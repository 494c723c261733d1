import { getLocalDate } from '../../../domain/time/localTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useSubscriptionManagement } from '../../../hooks/useSubscriptionManagement';
import { useToday } from '../../../hooks/useToday';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { PlanCard } from './PlanCard';

export function ProPlanCard() {
  const { t, timeZone, formatNearbyDate } = useVialFormatter();
  const today = useToday();
  const openSubscriptionManagement = useSubscriptionManagement();
  const proExpiresAt = useAppState((state) => state.settings.proExpiresAt);
  // Play reports no date, and the App Store's date is past during a grace period.
  const endDate = proExpiresAt && getLocalDate(Date.parse(proExpiresAt), timeZone);
  const caption =
    endDate && endDate >= today
      ? t('settings.plan.periodEnd', { date: formatNearbyDate(endDate, today, 'dayMonth') })
      : t('settings.plan.unlimited');

  return (
    <PlanCard
      title={t('paywall.title')}
      caption={caption}
      action={{
        label: t('settings.plan.manage'),
        accessibilityLabel: t('paywall.manage'),
        onPress: openSubscriptionManagement,
      }}
    />
  );
}
