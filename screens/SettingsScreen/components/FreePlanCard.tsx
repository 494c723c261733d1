import { useNavigation } from '@react-navigation/native';

import { FREE_SCHEDULE_LIMIT, FREE_VIAL_LIMIT } from '../../../constants/limits';
import { countActiveSchedules } from '../../../domain/subscription/limits';
import { isUsable } from '../../../domain/supplies/vials';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { selectVialStatuses } from '../../../store/stockSelectors';
import { PlanCard } from './PlanCard';

export function FreePlanCard() {
  const { t } = useVialFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const scheduleCount = useAppState(({ schedules }) => countActiveSchedules(schedules, today));
  const vialCount = useAppState((state) => selectVialStatuses(state).filter(isUsable).length);
  // A lapse or a restored backup can leave more than the limit, where "3 of 1" would read wrong.
  const isOverLimit = scheduleCount > FREE_SCHEDULE_LIMIT || vialCount > FREE_VIAL_LIMIT;

  const formatUsage = (key: 'schedules' | 'vials', count: number, limit: number) =>
    isOverLimit
      ? t(`settings.plan.${key}`, { count })
      : t(`settings.plan.${key}OfLimit`, { used: count, limit });

  return (
    <PlanCard
      title={t('settings.plan.free')}
      caption={t('settings.plan.usage', {
        schedules: formatUsage('schedules', scheduleCount, FREE_SCHEDULE_LIMIT),
        vials: formatUsage('vials', vialCount, FREE_VIAL_LIMIT),
      })}
      note={isOverLimit ? t('settings.plan.overLimit') : undefined}
      action={{
        label: t('settings.plan.seePro'),
        onPress: () => navigation.navigate('Paywall', { trigger: 'settings' }),
      }}
    />
  );
}
