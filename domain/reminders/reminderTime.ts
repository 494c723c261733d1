import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Slot } from '../../types/slot';
import type { SnoozedSlot } from '../../types/snoozedSlot';
import { toTimestamp } from '../time/localTime';
import { takeWhile } from '../schedules/sequence';
import { findSlot, isSameSlot, toSlotReference } from '../schedules/slots';
import { iteratePendingSlots, type SlotContext } from '../schedules/slotStatus';

/** No two zones are further apart than this. */
const MAX_ZONE_DIFFERENCE_MS = 2 * DAY_MS;

const findSnooze = (slot: Slot, snoozedSlots: SnoozedSlot[]): SnoozedSlot | undefined =>
  snoozedSlots.find((snooze) => isSameSlot(snooze, toSlotReference(slot)));

export function getReminderTimeMs(slot: Slot, snoozedSlots: SnoozedSlot[]): number {
  const snooze = findSnooze(slot, snoozedSlots);
  return snooze ? Date.parse(snooze.snoozedUntil) : slot.dueAtMs;
}

/** A slot that is not yet due is snoozed from its due time, so a snooze never reminds earlier. */
export const createSnooze = (slot: Slot, minutes: number, nowMs: number): SnoozedSlot => ({
  ...toSlotReference(slot),
  snoozedUntil: toTimestamp(Math.max(nowMs, slot.dueAtMs) + minutes * MINUTE_MS),
  updatedAt: ZERO_TIMESTAMP,
});

/** A snooze outlives a change to its schedule only where the slot keeps its key and due time. */
export function listRetainedSnoozes(
  snoozedSlots: SnoozedSlot[],
  { before, after }: { before: Schedule; after: Schedule },
  timeZone: string,
): SnoozedSlot[] {
  return snoozedSlots.filter(({ scheduleId, slotKey }) => {
    if (scheduleId !== after.id) return true;
    const slot = findSlot(after, slotKey, timeZone);
    return slot !== null && slot.dueAtMs === findSlot(before, slotKey, timeZone)?.dueAtMs;
  });
}

/**
 * After a zone change, a slot whose due time has passed in only one of the two zones would be
 * reminded twice (westward) or never (eastward). A snooze keeps its reminder at the original time.
 */
export function createTravelSnoozes(
  records: { schedules: Schedule[]; snoozedSlots: SnoozedSlot[] },
  previousTimeZone: string,
  context: SlotContext,
): SnoozedSlot[] {
  const { nowMs } = context;
  return records.schedules.flatMap((schedule) =>
    takeWhile(
      iteratePendingSlots(schedule, context),
      (slot) => slot.dueAtMs < nowMs + MAX_ZONE_DIFFERENCE_MS,
    ).flatMap((slot) => {
      const previousSlot = findSlot(schedule, slot.key, previousTimeZone);
      if (!previousSlot || findSnooze(slot, records.snoozedSlots)) return [];
      const wasDue = previousSlot.dueAtMs <= nowMs;
      const isDue = slot.dueAtMs <= nowMs;
      if (wasDue === isDue) return [];
      return {
        ...toSlotReference(slot),
        snoozedUntil: toTimestamp(previousSlot.dueAtMs),
        updatedAt: ZERO_TIMESTAMP,
      };
    }),
  );
}
