import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';

import { IconHeading } from '../../components/content/IconHeading';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MissingRecord } from '../../components/feedback/MissingRecord';
import { Card } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { getRoutineIcon } from '../../components/routine/routineIcons';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { LocalDate } from '../../types/fields';
import { PlanSteps } from './components/PlanSteps';

export function PlanScreen({ navigation, route }: RootScreenProps<'Plan'>) {
  const { t, formatCompoundName } = useFormatter();
  const { compoundId } = route.params;
  const compound = useAppState((state) => findById(state.compounds, compoundId));
  const openForm = (startDate?: LocalDate) =>
    navigation.navigate('PlannedAmountForm', { compoundId, startDate });

  if (!compound) {
    return (
      <MissingRecord
        screenTitle={t('plan.title')}
        title={t('routines.missing.title')}
        message={t('routines.missing.message')}
      />
    );
  }
  const name = formatCompoundName(compound);
  const addAction = { label: t('plan.add'), icon: Plus, onPress: () => openForm() };
  if (compound.plannedAmounts.length === 0) {
    return (
      <StackScreen title={t('plan.title')}>
        <EmptyState
          icon={ClipboardList}
          tone={compound.color}
          title={t('plan.empty.title')}
          message={t('plan.empty.message', { name })}
          action={addAction}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('plan.title')} footer={<Button {...addAction} />}>
      <Card>
        <IconHeading
          icon={getRoutineIcon(compound)}
          tone={compound.color}
          title={name}
          caption={t('plan.labelsOnly')}
        />
      </Card>
      <PlanSteps compound={compound} onPress={openForm} />
    </StackScreen>
  );
}
