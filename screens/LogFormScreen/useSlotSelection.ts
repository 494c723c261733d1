import { useMemo } from 'react';

import type { LogDraft } from '../../domain/logs/logDraft';
import { selectSlot, type SlotSelection } from '../../domain/schedules/slotSelection';
import type { SlotContext } from '../../domain/schedules/slotStatus';
import { useAppState } from '../../hooks/useAppStore';
import type { LogFormStart } from './logFormStart';

export function useSlotSelection(
  { compoundId, takenAtMs, answerId }: LogDraft,
  { editedLog, openedSlot }: LogFormStart,
  context: SlotContext,
): SlotSelection {
  const allSchedules = useAppState((state) => state.schedules);
  const snoozedSlots = useAppState((state) => state.snoozedSlots);
  const lastTimeZoneChange = useAppState((state) => state.settings.lastTimeZoneChange);

  return useMemo(() => {
    const request = {
      schedules: allSchedules.filter((schedule) => schedule.compoundId === compoundId),
      takenAtMs: takenAtMs ?? context.nowMs,
      snoozedSlots,
      settings: { lastTimeZoneChange },
      answerId,
      openedSlot,
      editedLog,
    };
    return selectSlot(request, context);
  }, [
    allSchedules,
    snoozedSlots,
    lastTimeZoneChange,
    compoundId,
    takenAtMs,
    answerId,
    editedLog,
    openedSlot,
    context,
  ]);
}
