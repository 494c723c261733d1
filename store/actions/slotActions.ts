import { toTimestamp } from '../../domain/time/localTime';
import { canSnooze, createSnooze } from '../../domain/reminders/reminderTime';
import { isSameSlot } from '../../domain/schedules/slots';
import { findTrackedSlot, isPending } from '../../domain/schedules/slotStatus';
import type { SlotReference } from '../../types/slot';
import { ActionError } from '../actionError';
import type { AppState } from '../appState';
import { findById } from '../recordLists';
import { selectAreRemindersOff, selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';

const omitSlot = <Item extends SlotReference>(items: Item[], slot: SlotReference): Item[] =>
  items.filter((item) => !isSameSlot(item, slot));

/** Null where the slot no longer exists or is already skipped. */
function findActionableSlot(state: AppState, reference: SlotReference) {
  const slot = findTrackedSlot(state.schedules, reference, selectSlotContext(state));
  if (slot?.log) throw new ActionError('slotAlreadyLogged');
  return slot?.status === 'skipped' ? null : slot;
}

export function createSlotActions({ commit }: StoreContext) {
  return {
    skipSlot: ({ scheduleId, slotKey }: SlotReference) =>
      commit((state) => {
        if (!findActionableSlot(state, { scheduleId, slotKey })) return {};
        const skippedSlot = { scheduleId, slotKey, createdAt: toTimestamp(state.nowMs) };
        return { skippedSlots: [...omitSlot(state.skippedSlots, skippedSlot), skippedSlot] };
      }),

    undoSkip: (reference: SlotReference) =>
      commit(({ skippedSlots }) => ({ skippedSlots: omitSlot(skippedSlots, reference) })),

    /** Snoozes all of `references` or none. Also drops the snoozes of slots that are over. */
    snoozeSlots: (references: SlotReference[], minutes: number) =>
      commit((state) => {
        const snoozes = references.map((reference) => {
          const slot = findActionableSlot(state, reference);
          if (!slot || !canSnooze(slot, minutes, state.nowMs))
            throw new ActionError('snoozeTooLate');
          return createSnooze(slot, minutes, state.nowMs);
        });
        if (selectAreRemindersOff(state)) throw new ActionError('remindersOff');
        const pendingSnoozes = references.reduce(omitSlot, state.snoozedSlots).filter((snooze) => {
          const snoozedSlot = findTrackedSlot(state.schedules, snooze, selectSlotContext(state));
          // The slots of a paused schedule return with an undo.
          const isPaused = findById(state.schedules, snooze.scheduleId)?.active === false;
          return isPaused || (snoozedSlot !== null && isPending(snoozedSlot));
        });
        return { snoozedSlots: [...pendingSnoozes, ...snoozes] };
      }),
  };
}
