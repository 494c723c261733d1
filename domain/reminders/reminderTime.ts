import { MINUTE_MS } from '../../constants/time';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Slot, TrackedSlot } from '../../types/slot';
import type { SnoozedSlot } from '../../types/snoozedSlot';
import { isAheadOfClock } from '../schedules/recentLog';
import { findSlot, isSameSlot, toSlotReference } from '../schedules/slots';
import { isPending, type SlotContext } from '../schedules/slotStatus';
import { toTimestamp } from '../time/localTime';

const SNOOZE_MINUTES = [15, 30, 60, 120];

/** The duration of a notification's Snooze button. */
export const NOTIFICATION_SNOOZE_MINUTES = 30;

/** The end of the slot's snooze, where that lies between its due time and its closing time. */
export function getReminderTimeMs(slot: TrackedSlot, snoozedSlots: SnoozedSlot[]): number {
  const snooze = snoozedSlots.find((item) => isSameSlot(item, toSlotReference(slot)));
  const snoozedUntilMs = snooze ? Date.parse(snooze.snoozedUntil) : Infinity;
  return snoozedUntilMs < slot.closesAtMs ? Math.max(slot.dueAtMs, snoozedUntilMs) : slot.dueAtMs;
}

/** A slot that is not yet due is snoozed from its due time, so a snooze never reminds earlier. */
const getSnoozeEndMs = (slot: Slot, minutes: number, nowMs: number): number =>
  Math.max(nowMs, slot.dueAtMs) + minutes * MINUTE_MS;

export const canSnooze = (slot: TrackedSlot, minutes: number, nowMs: number): boolean =>
  isPending(slot) && getSnoozeEndMs(slot, minutes, nowMs) < slot.closesAtMs;

export const listSnoozeMinutes = (slot: TrackedSlot, nowMs: number): number[] =>
  SNOOZE_MINUTES.filter((minutes) => canSnooze(slot, minutes, nowMs));

export const createSnooze = (slot: Slot, minutes: number, nowMs: number): SnoozedSlot => ({
  ...toSlotReference(slot),
  snoozedUntil: toTimestamp(getSnoozeEndMs(slot, minutes, nowMs)),
  updatedAt: ZERO_TIMESTAMP,
});

/** Whether `snooze` ends later than one made at `nowMs` could, so a wrong clock made it. */
export const isSnoozeAheadOfClock = (snooze: SnoozedSlot, slot: Slot, nowMs: number): boolean =>
  isAheadOfClock(snooze.snoozedUntil, getSnoozeEndMs(slot, Math.max(...SNOOZE_MINUTES), nowMs));

/** A snooze outlives a change to its schedule only where the slot keeps its key and due time. */
export function listRetainedSnoozes(
  snoozedSlots: SnoozedSlot[],
  { before, after }: { before: Schedule; after: Schedule },
  context: SlotContext,
): SnoozedSlot[] {
  return snoozedSlots.filter(({ scheduleId, slotKey }) => {
    if (scheduleId !== after.id) return true;
    const slot = findSlot(after, slotKey, context);
    return slot !== null && slot.dueAtMs === findSlot(before, slotKey, context)?.dueAtMs;
  });
}
