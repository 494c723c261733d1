import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { getRoutineIcon } from '../../../components/routine/routineIcons';
import { listPendingSlots } from '../../../domain/schedules/slotStatus';
import { getScheduleState } from '../../../domain/schedules/timing';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSlotContext } from '../../../hooks/useSlotContext';
import { useToday } from '../../../hooks/useToday';
import type { Compound } from '../../../types/compound';
import type { Schedule } from '../../../types/schedule';
import { useRoutineActions } from '../useRoutineActions';

type RoutineSheetProps = { compound: Compound; schedule: Schedule | null; onClose(): void };

export function RoutineSheet({ compound, schedule, onClose }: RoutineSheetProps) {
  const { t, formatCompoundName, formatFrequency, formatRelativeDateTime } = useFormatter();
  const slotContext = useSlotContext();
  const today = useToday();
  const actions = useRoutineActions(compound, schedule);

  function formatSubtitle(): string {
    const frequency = formatFrequency(schedule);
    if (!schedule) return frequency;
    const state = getScheduleState(schedule, today);
    if (state === 'paused' || state === 'ended') return t(`routines.sheet.${state}`, { frequency });
    const [slot] = listPendingSlots(schedule, 1, slotContext);
    if (!slot) return frequency;
    return t(slot.status === 'overdue' ? 'routines.sheet.overdue' : 'routines.sheet.next', {
      frequency,
      dateTime: formatRelativeDateTime(slot.dueAtMs, today, { isInline: true }),
    });
  }

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      icon={getRoutineIcon(compound)}
      iconTone={compound.color}
      title={formatCompoundName(compound)}
      subtitle={formatSubtitle()}
      actions={actions}
    />
  );
}
