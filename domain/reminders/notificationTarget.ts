import type { NotificationTarget } from '../../types/notification';
import type { SlotReference } from '../../types/slot';

export function createSlotTarget(slots: SlotReference[]): NotificationTarget {
  const [firstSlot, ...otherSlots] = slots;
  return firstSlot && otherSlots.length === 0
    ? { type: 'slot', ...firstSlot }
    : { type: 'slotGroup', slots };
}

/** Empty for a target that is no reminder. */
export function listTargetSlots(target: NotificationTarget): SlotReference[] {
  if (target.type === 'slotGroup') return target.slots;
  return target.type === 'slot' ? [{ scheduleId: target.scheduleId, slotKey: target.slotKey }] : [];
}
