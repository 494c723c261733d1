import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { countActiveSchedules } from '../../domain/subscription/limits';
import { findCurrentSchedule } from '../../domain/schedules/timing';
import { useAppState } from '../../hooks/useAppStore';
import { useLimitedNavigation } from '../../hooks/useLimitedNavigation';
import { useToday } from '../../hooks/useToday';
import type { TabRouteProps } from '../../navigation/routes';
import { AddCompoundRow } from './components/AddCompoundRow';
import { RoutineCard } from './components/RoutineCard';

export function RoutinesScreen({ navigation }: TabRouteProps<'Routines'>) {
  const { t } = useTranslation();
  const navigateWithinLimits = useLimitedNavigation();
  const today = useToday();
  const schedules = useAppState((state) => state.schedules);
  const compounds = useAppState((state) => state.compounds).filter(({ archivedAt }) => !archivedAt);

  const openRoutine = useCallback(
    (compoundId: string) => navigation.navigate('Routine', { compoundId }),
    [navigation],
  );
  const addRoutine = () => navigateWithinLimits({ name: 'Setup' });
  const addCompound = () => navigation.navigate('CompoundForm');

  if (compounds.length === 0) {
    return (
      <TabScreen title={t('ui.tabs.routines')}>
        <EmptyState
          icon={Repeat}
          title={t('routines.empty.title')}
          message={t('routines.empty.message')}
          action={{ label: t('routines.addRoutine'), icon: Plus, onPress: addRoutine }}
        >
          <Button label={t('routines.addCompound')} variant="text" onPress={addCompound} />
        </EmptyState>
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('ui.tabs.routines')}
      eyebrow={t('routines.activeCount', { count: countActiveSchedules(schedules, today) })}
      floatingButton={<FloatingButton label={t('routines.addRoutine')} onPress={addRoutine} />}
    >
      {compounds.map((compound) => (
        <RoutineCard
          key={compound.id}
          compound={compound}
          schedule={findCurrentSchedule(schedules, compound.id)}
          onPress={openRoutine}
        />
      ))}
      <AddCompoundRow onPress={addCompound} />
    </TabScreen>
  );
}
