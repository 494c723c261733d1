import { toSlotReference } from '../domain/schedules/slots';
import { listPendingSlots } from '../domain/schedules/slotStatus';
import { findCurrentSchedule } from '../domain/schedules/timing';
import { selectSlotContext, selectToday } from '../store/selectors';
import { useAppStore } from './useAppStore';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';

/**
 * Returns a function that asks whether the overdue slot of a new schedule was injected. It resolves
 * to the parameters of the log form that logs it at its time, or to null.
 */
export function useInjectedQuestion() {
  const { t, formatRelativeDateTime } = useFormatter();
  const { state: store } = useAppStore();
  const confirm = useConfirm();

  return async (compoundId: string) => {
    const state = store.getState();
    const schedule = findCurrentSchedule(state.schedules, compoundId);
    const [slot] = schedule ? listPendingSlots(schedule, 1, selectSlotContext(state)) : [];
    if (slot?.status !== 'overdue') return null;

    const when = formatRelativeDateTime(slot.dueAtMs, selectToday(state), { isInline: true });
    const wasInjected = await confirm({
      title: t('today.injected.title'),
      message: t('today.injected.message', { when }),
      confirmLabel: t('today.injected.yes'),
      cancelLabel: t('today.injected.no'),
    });
    return wasInjected ? { slot: toSlotReference(slot), takenAtMs: slot.dueAtMs } : null;
  };
}
