import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { getRoutineIcon } from '../../../components/routine/routineIcons';
import type { DueGroup } from '../../../domain/history/dueGroups';
import { listSnoozeMinutes } from '../../../domain/reminders/reminderTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import { useSlotActions } from '../../../hooks/useSlotActions';
import { selectAreRemindersOff } from '../../../store/selectors';
import { useCardText } from '../useCardText';

export type MenuState = { group: DueGroup; page: 'actions' | 'snooze' };

type CardMenuProps = { menu: MenuState | null; onChange(menu: MenuState | null): void };

export function CardMenu({ menu, onChange }: CardMenuProps) {
  const { t, formatCompoundName, formatList } = useFormatter();
  const { formatDueTime, formatLastLogSentence } = useCardText();
  const { skipSlot, snoozeSlots } = useSlotActions();
  const navigation = useNavigation();
  const openLimitedRoute = useLimitedNavigation();
  const nowMs = useAppState((state) => state.nowMs);
  const areRemindersOff = useAppState(selectAreRemindersOff);
  if (!menu) return null;

  const { group, page } = menu;
  const [item] = group;
  const isSingle = group.length === 1;
  const name = formatList(group.map(({ compound }) => formatCompoundName(compound)));
  const slots = group.map(({ slot }) => slot);

  const snoozeMinutes = areRemindersOff
    ? []
    : intersection(...slots.map((slot) => listSnoozeMinutes(slot, nowMs)));

  const routineActions: SheetAction[] = [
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
  ];

  // A skip or a restart concerns one routine, so a group's menu leads to each routine's own.
  const groupActions = group.map((member): SheetAction => ({
    label: t('logGroup.skipOrRestart', { name: formatCompoundName(member.compound) }),
    icon: getRoutineIcon(member.compound),
    tone: member.compound.color,
    onPress: () => onChange({ group: [member], page: 'actions' }),
  }));

  const mainActions = compact<SheetAction>([
    snoozeMinutes.length > 0 && {
      label: t('today.menu.snooze'),
      icon: AlarmClock,
      onPress: () => onChange({ group, page: 'snooze' }),
    },
    ...(isSingle ? routineActions : groupActions),
  ]);

  const snoozeActions = snoozeMinutes.map((minutes) => ({
    label:
      minutes < 60
        ? t('today.menu.minutes', { count: minutes })
        : t('today.menu.hours', { count: minutes / 60 }),
    onPress: () => snoozeSlots(slots, minutes),
  }));

  const content =
    page === 'snooze'
      ? {
          title: t('today.menu.snoozeTitle'),
          subtitle: name,
          icon: AlarmClock,
          actions: snoozeActions,
        }
      : {
          title: name,
          subtitle: isSingle
            ? `${formatDueTime(item)}\n${formatLastLogSentence(item)}`
            : formatDueTime(item),
          icon: isSingle ? getRoutineIcon(item.compound) : undefined,
          iconTone: item.compound.color,
          actions: mainActions,
        };

  return (
    <ActionSheet
      key={`${page} ${group.length}`}
      isOpen
      onClose={() => onChange(null)}
      {...content}
    />
  );
}
