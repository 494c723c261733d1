import { getReminderTimeMs } from '../domain/reminders/reminderTime';
import { toSlotReference } from '../domain/schedules/slots';
import { findById } from '../store/recordLists';
import { selectToday } from '../store/selectors';
import type { TrackedSlot } from '../types/slot';
import { formatNearbyTime } from '../utils/format/formatNearbyTime';
import { useAppStore } from './useAppStore';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';

/** Skips or snoozes, and shows the result or the failure in the snackbar. */
export function useSlotActions() {
  const { state: store, actions } = useAppStore();
  const formatter = useFormatter();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const { t, formatCompoundName, formatRelativeDateTime } = formatter;

  const skipSlot = (slot: TrackedSlot) =>
    submit(async () => {
      const reference = toSlotReference(slot);
      await actions.skipSlot(reference);
      const state = store.getState();
      showSnackbar({
        message: t('today.skipped', {
          name: formatCompoundName(findById(state.compounds, slot.compoundId)),
          when: formatRelativeDateTime(slot.dueAtMs, selectToday(state), { isInline: true }),
        }),
        action: { label: t('ui.undo'), onPress: () => submit(() => actions.undoSkip(reference)) },
      });
    });

  const snoozeSlots = (slots: TrackedSlot[], minutes: number) =>
    submit(async () => {
      await actions.snoozeSlots(slots.map(toSlotReference), minutes);
      const state = store.getState();
      const reminderTimeMs = Math.min(
        ...slots.map((slot) => getReminderTimeMs(slot, state.snoozedSlots)),
      );
      const when = formatNearbyTime(reminderTimeMs, selectToday(state), formatter);
      showSnackbar({ message: t('today.snoozed', { when }) });
    });

  return { skipSlot, snoozeSlots };
}
