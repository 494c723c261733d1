import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import type { TodayPlan } from '../../../domain/history/today';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';

/** Replaces the hero card. It is empty for a user whose routines are all "as needed". */
export const NoPlanState = memo(function NoPlanState({ plan }: { plan: TodayPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLimitedRoute = useLimitedNavigation();

  if (plan.hasInactiveSchedule) {
    return (
      <EmptyState
        icon={Pause}
        title={t('today.inactive.title')}
        message={t('today.inactive.message')}
        action={{
          label: t('today.inactive.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Routines' }),
        }}
      />
    );
  }
  if (plan.asNeededItems.length > 0) return null;
  return (
    <EmptyState
      icon={CalendarPlus}
      title={t('today.empty.title')}
      message={t('today.empty.message')}
      action={{
        label: t('today.empty.action'),
        icon: Plus,
        onPress: () => openLimitedRoute({ name: 'Setup' }),
      }}
    />
  );
}, isEqual);
