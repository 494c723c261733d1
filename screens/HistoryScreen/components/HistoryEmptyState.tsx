import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import type { Compound } from '../../../types/compound';

type HistoryEmptyStateProps = {
  /** The compound of the filter. */
  compound: Compound | undefined;
  hasCompounds: boolean;
  /** Empty unless a search found nothing. */
  searchedText: string;
  onShowAll(): void;
};

export function HistoryEmptyState({
  compound,
  hasCompounds,
  searchedText,
  onShowAll,
}: HistoryEmptyStateProps) {
  const { t, formatCompoundName } = useFormatter();
  const navigation = useNavigation();
  const navigateWithinLimits = useLimitedNavigation();

  const showAllButton = compound && (
    <Button label={t('history.emptyFilter.showAll')} variant="text" onPress={onShowAll} />
  );

  if (searchedText) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('history.search.emptyTitle')}
        message={t('history.search.emptyMessage')}
      >
        {showAllButton}
      </EmptyState>
    );
  }

  const logAction = {
    label: t('history.empty.log'),
    icon: Plus,
    onPress: () => navigation.navigate('LogForm', { compoundId: compound?.id }),
  };
  const addRoutineAction = {
    label: t('history.empty.addRoutine'),
    icon: Plus,
    onPress: () => navigateWithinLimits({ name: 'Setup' }),
  };

  return (
    <EmptyState
      icon={CalendarDays}
      title={t('history.empty.title')}
      message={
        compound
          ? t('history.emptyFilter.message', { name: formatCompoundName(compound) })
          : t('history.empty.message')
      }
      action={hasCompounds ? logAction : addRoutineAction}
    >
      {showAllButton}
    </EmptyState>
  );
}
