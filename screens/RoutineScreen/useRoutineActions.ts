import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/overlays/ActionSheet';
import { getScheduleState } from '../../domain/schedules/timing';
import { useLimitedNavigation } from '../../hooks/useLimitedNavigation';
import { useToday } from '../../hooks/useToday';
import type { RootStackParamList } from '../../navigation/routes';
import type { Compound } from '../../types/compound';
import type { Schedule } from '../../types/schedule';
import { useRoutineCommands } from './useRoutineCommands';

/** The rows of a routine's menu, which depend on the state of its schedule. */
export function useRoutineActions(compound: Compound, schedule: Schedule | null): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const navigateWithinLimits = useLimitedNavigation();
  const commands = useRoutineCommands();
  const today = useToday();
  const compoundId = compound.id;
  const state = schedule && getScheduleState(schedule, today);

  const openScheduleForm = (mode: RootStackParamList['ScheduleForm']['mode']) =>
    navigateWithinLimits({ name: 'ScheduleForm', params: { compoundId, mode } });

  return compact<SheetAction>([
    {
      label: t('routines.sheet.editDetails'),
      icon: Pencil,
      onPress: () => navigation.navigate('CompoundForm', { compoundId }),
    },
    (state === 'active' || state === 'ended') && {
      label: t('routines.sheet.restart'),
      icon: RotateCcw,
      onPress: () => openScheduleForm('restart'),
    },
    state === 'paused' && {
      label: t('routines.sheet.resume'),
      icon: Play,
      onPress: () => openScheduleForm('resume'),
    },
    schedule &&
      state === 'active' && {
        label: t('routines.sheet.pause'),
        icon: Pause,
        tone: 'warning',
        onPress: () => commands.pauseSchedule(schedule),
      },
    schedule && {
      label: t('routines.sheet.deleteSchedule'),
      icon: CalendarX,
      tone: 'danger',
      onPress: () => commands.deleteSchedule(compound, schedule),
    },
    {
      label: t('routines.sheet.deleteRoutine'),
      icon: Trash,
      tone: 'danger',
      onPress: () => commands.deleteRoutine(compound),
    },
  ]);
}
