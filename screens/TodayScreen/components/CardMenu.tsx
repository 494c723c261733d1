import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Syringe from 'lucide-react-native/icons/syringe';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import type { DueItem } from '../../../domain/history/today';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { useSlotActions } from '../../../hooks/useSlotActions';
import { useCardText } from '../useCardText';

const SNOOZE_MINUTES = [15, 30, 60, 120];

export type MenuState = { item: DueItem; page: 'actions' | 'snooze' };

type CardMenuProps = { menu: MenuState | null; onChange(menu: MenuState | null): void };

export function CardMenu({ menu, onChange }: CardMenuProps) {
  const { t, formatCompoundName } = useFormatter();
  const { formatDueTime } = useCardText();
  const { skipSlot, snoozeSlot } = useSlotActions();
  const openLimitedRoute = useLimitedNavigation();
  if (!menu) return null;

  const { item, page } = menu;
  const name = formatCompoundName(item.compound);

  const mainActions: SheetAction[] = [
    {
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
  ];

  const snoozeActions = SNOOZE_MINUTES.map((minutes) => ({
    label:
      minutes < 60
        ? t('today.menu.minutes', { count: minutes })
        : t('today.menu.hours', { count: minutes / 60 }),
    icon: AlarmClock,
    onPress: () => snoozeSlot(item.slot, minutes),
  }));

  const content =
    page === 'snooze'
      ? { title: t('today.menu.snoozeTitle'), subtitle: name, actions: snoozeActions }
      : { title: name, subtitle: formatDueTime(item), icon: Syringe, actions: mainActions };

  return <ActionSheet key={page} isOpen onClose={() => onChange(null)} {...content} />;
}
