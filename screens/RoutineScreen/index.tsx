import { useFocusEffect } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconHeading } from '../../components/content/IconHeading';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { findCurrentSchedule } from '../../domain/schedules/timing';
import { useAppState } from '../../hooks/useAppStore';
import { useRoutineProgress } from '../../hooks/useRoutineProgress';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import { AmountsCard } from './components/AmountsCard';
import { RecentWeeksCard } from './components/RecentWeeksCard';
import { RoutineHeading } from './components/RoutineHeading';
import { RoutineMenu } from './components/RoutineMenu';
import { RoutineRows } from './components/RoutineRows';
import { RoutineStatistics } from './components/RoutineStatistics';

/** Closes once its routine is deleted. */
export function RoutineScreen({ route, navigation }: RootScreenProps<'Routine'>) {
  const { t } = useTranslation();
  const { compoundId } = route.params;
  const compound = useAppState(({ compounds }) => findById(compounds, compoundId));
  const schedule = useAppState(({ schedules }) => findCurrentSchedule(schedules, compoundId));
  const { duration, recentWeeks } = useRoutineProgress(compoundId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDeleted = !compound || compound.archivedAt !== null;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  if (isDeleted) return <StackScreen hasSnackbar={false} />;

  return (
    <StackScreen
      headerTrailing={
        <IconButton
          icon={Ellipsis}
          accessibilityLabel={t('routinePage.menu')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      headerContent={<RoutineHeading compound={compound} schedule={schedule} />}
      footer={
        <Button
          label={t('routines.sheet.log')}
          icon={Check}
          onPress={() => navigation.navigate('LogForm', { compoundId })}
        />
      }
    >
      {(duration || schedule) && (
        <RoutineStatistics compoundId={compoundId} schedule={schedule} duration={duration} />
      )}
      {duration ? (
        <AmountsCard compound={compound} />
      ) : (
        <Card>
          <IconHeading
            icon={ChartLine}
            tone={compound.color}
            title={t('history.empty.title')}
            caption={t('routinePage.empty')}
          />
        </Card>
      )}
      {recentWeeks.rows.length > 0 && (
        <RecentWeeksCard weeks={recentWeeks} color={compound.color} />
      )}
      <RoutineRows compound={compound} schedule={schedule} />
      {isMenuOpen && (
        <RoutineMenu compound={compound} schedule={schedule} onClose={() => setIsMenuOpen(false)} />
      )}
    </StackScreen>
  );
}
