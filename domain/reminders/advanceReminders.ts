import type { Schedule } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import { getSlotDate, getSlotId, toSlotReference } from '../schedules/slots';
import type { SlotContext } from '../schedules/slotStatus';
import { addDays, resolveLocalTime } from '../time/localTime';
import { getCatchUpTimeMs, type PromptRecords, type SlotPrompt } from './slotPrompts';

/** It announces a slot, and so offers no Log, Snooze or Skip. */
export type AdvanceReminder = { id: string; fireAtMs: number; slot: TrackedSlot };

/** One for each slot that `prompts` reminds of and that is not yet due, at its time of day. */
export function planAdvanceReminders(
  { advanceReminderDayCount: dayCount, reminderTime }: Schedule,
  prompts: SlotPrompt[],
  records: PromptRecords,
  context: SlotContext,
): AdvanceReminder[] {
  if (dayCount === null) return [];
  return prompts
    .filter(({ kind, slot }) => kind === 'reminder' && slot.dueAtMs > context.nowMs)
    .map(({ slot }) => {
      const date = addDays(getSlotDate(slot.key), -dayCount);
      const plannedAtMs = resolveLocalTime(date, reminderTime, context.scheduleTimeZone);
      return {
        id: `advance/${getSlotId(toSlotReference(slot))}`,
        fireAtMs: getCatchUpTimeMs(plannedAtMs, slot.dueAtMs, records),
        slot,
      };
    });
}
