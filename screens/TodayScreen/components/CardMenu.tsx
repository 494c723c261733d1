import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Syringe from 'lucide-react-native/icons/syringe';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import type { DueItem } from '../../../domain/history/today';
import { listSnoozeMinutes } from '../../../domain/reminders/reminderTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { useSlotActions } from '../../../hooks/useSlotActions';
import { selectAreRemindersOff } from '../../../store/selectors';
import { useCardText } from '../useCardText';

export type MenuState = { item: DueItem; page: 'actions' | 'snooze' };

type CardMenuProps = { menu: MenuState | null; onChange(menu: MenuState | null): void };

export function CardMenu({ menu, onChange }: CardMenuProps) {
  const { t, formatCompoundName } = useFormatter();
  const { formatDueTime, formatLastLogSentence } = useCardText();
  const { skipSlot, snoozeSlots } = useSlotActions();
  const navigation = useNavigation();
  const openLimitedRoute = useLimitedNavigation();
  const nowMs = useAppState((state) => state.nowMs);
  const areRemindersOff = useAppState(selectAreRemindersOff);
  if (!menu) return null;

  const { item, page } = menu;
  const name = formatCompoundName(item.compound);

  const snoozeMinutes = areRemindersOff ? [] : listSnoozeMinutes(item.slot, nowMs);

  const mainActions = compact<SheetAction>([
    snoozeMinutes.length > 0 && {
      label: t('today.menu.snooze'),
      icon: AlarmClock,
      onPress: () => onChange({ item, page: 'snooze' }),
    },
    { label: t('today.menu.skip'), icon: SkipForward, onPress: () => skipSlot(item.slot) },
    {
      label: t('today.menu.restart'),
      icon: RotateCcw,
      onPress: () =>
        openLimitedRoute({
          name: 'ScheduleForm',
          params: { compoundId: item.compound.id, mode: 'restart' },
        }),
    },
    {
      label: t('today.menu.open'),
      icon: ChartLine,
      onPress: () => navigation.navigate('Routine', { compoundId: item.compound.id }),
    },
  ]);

  const snoozeActions = snoozeMinutes.map((minutes) => ({
    label:
      minutes < 60
        ? t('today.menu.minutes', { count: minutes })
        : t('today.menu.hours', { count: minutes / 60 }),
    icon: AlarmClock,
    onPress: () => snoozeSlots([item.slot], minutes),
  }));

  const content =
    page === 'snooze'
      ? { title: t('today.menu.snoozeTitle'), subtitle: name, actions: snoozeActions }
      : {
          title: name,
          subtitle: `${formatDueTime(item)}\n${formatLastLogSentence(item)}`,
          icon: Syringe,
          iconTone: item.compound.color,
          actions: mainActions,
        };

  return <ActionSheet key={page} isOpen onClose={() => onChange(null)} {...content} />;
}
