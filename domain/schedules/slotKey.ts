import type { LocalDate } from '../../types/fields';
import type { SlotReference } from '../../types/slot';
import { toEpochDay, toLocalDate } from '../time/localTime';

const MAX_SLOTS_PER_DAY = 100;

export const getSlotDate = (slotKey: string): LocalDate => slotKey.slice(0, 10);

export const getSlotDay = (slotKey: string): number => toEpochDay(getSlotDate(slotKey));

export const getSlotIndex = (slotKey: string): number => Number(slotKey.slice(11));

export const toSlotKey = (epochDay: number, index: number): string =>
  `${toLocalDate(epochDay)}#${index}`;

/** A number that orders the keys of one schedule. */
export const getSlotOrdinal = (slotKey: string): number =>
  getSlotDay(slotKey) * MAX_SLOTS_PER_DAY + getSlotIndex(slotKey);

/** Identifies a slot among those of all schedules. */
export const getSlotId = (slot: SlotReference): string => `${slot.scheduleId}/${slot.slotKey}`;

export function parseSlotId(slotId: string): SlotReference {
  const separatorIndex = slotId.lastIndexOf('/');
  return { scheduleId: slotId.slice(0, separatorIndex), slotKey: slotId.slice(separatorIndex + 1) };
}
