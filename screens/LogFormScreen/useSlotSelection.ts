import { useMemo } from 'react';

import { getSelectedSlot, type LogDraft } from '../../domain/logs/logDraft';
import { matchLogToSlots } from '../../domain/schedules/slotMatching';
import { getLogSlot, isSameSlot, toSlotReference } from '../../domain/schedules/slots';
import { findNextSlot, findTrackedSlot, type SlotContext } from '../../domain/schedules/slotStatus';
import { useAppState } from '../../hooks/useAppStore';
import { findById } from '../../store/recordLists';
import type { LogFormStart } from './logFormStart';

export type SlotSelection = ReturnType<typeof useSlotSelection>;

/** What the log may count for, and what it does count for. */
export function useSlotSelection(draft: LogDraft, start: LogFormStart, context: SlotContext) {
  const allSchedules = useAppState((state) => state.schedules);
  const { compoundId, takenAtMs, isTimeEdited, chosenSlot } = draft;
  const { editedLog, openedSlot } = start;

  return useMemo(() => {
    const schedules = allSchedules.filter((schedule) => schedule.compoundId === compoundId);
    const match = matchLogToSlots(
      { schedules, takenAtMs: takenAtMs ?? context.nowMs, isTimeEdited, openedSlot, editedLog },
      context,
    );
    const selectedReference = getSelectedSlot({ chosenSlot, isTimeEdited }, match, editedLog);
    const storedReference = editedLog && getLogSlot(editedLog);
    const choices = match.candidateSlots.map((slot) => {
      const reference = toSlotReference(slot);
      const schedule = findById(schedules, slot.scheduleId);
      // `slot.status` is the status at the time of the log, which may be long ago.
      const currentStatus = findTrackedSlot(schedules, reference, context)?.status ?? 'missed';
      return {
        slot,
        status: isSameSlot(reference, storedReference) ? ('logged' as const) : currentStatus,
        isSelected: isSameSlot(reference, selectedReference),
        nextSlot: schedule ? findNextSlot(schedule, context, slot.key) : null,
      };
    });
    const selectedChoice = choices.find((choice) => choice.isSelected);
    const selectedSlot = selectedChoice?.slot ?? null;
    const earlierOverdueSlot =
      selectedChoice?.status === 'logged'
        ? null
        : choices.find(
            ({ slot, status }) =>
              status === 'overdue' && selectedSlot && slot.dueAtMs < selectedSlot.dueAtMs,
          )?.slot;
    return {
      choices,
      selectedReference,
      /** Null also where `selectedReference` names a slot that its schedule no longer has. */
      selectedSlot,
      /** The overdue slot that turns missed because a later one is selected. */
      newlyMissedSlot: earlierOverdueSlot ?? null,
      allowsUnscheduled: match.allowsUnscheduled,
      isAmbiguous: match.isAmbiguous,
      conflictingLog: !editedLog || isTimeEdited ? match.conflictingLog : null,
    };
  }, [
    allSchedules,
    compoundId,
    takenAtMs,
    isTimeEdited,
    chosenSlot,
    editedLog,
    openedSlot,
    context,
  ]);
}
