import type { Schedule } from '../../types/schedule';
import type { Slot } from '../../types/slot';
import { getLocalEpochDay, getUtcOffsetMs } from '../time/localTime';
import { getSlotDay } from './slots';
import type { SlotContext } from './slotStatus';
import { getBreakStartDay, getWeekNumber } from './weekCycle';

/** A break lasts until the slot that the status was read for. */
export type CycleStatus = { type: 'break' } | { type: 'week'; week: number; weekCount: number };

/**
 * Today's position in the weeks on and off. A break shows from the cycle's last injection on, and
 * an open slot keeps its own week.
 */
export function getCycleStatus(
  { weekCycle }: Schedule,
  slot: Slot,
  { nowMs, scheduleTimeZone }: SlotContext,
): CycleStatus | null {
  if (!weekCycle) return null;
  const slotDay = getSlotDay(slot.key);
  const epochDay = Math.min(slotDay, getLocalEpochDay(nowMs, scheduleTimeZone));
  if (epochDay < slotDay && getBreakStartDay(weekCycle, epochDay) <= slotDay)
    return { type: 'break' };
  const week = getWeekNumber(weekCycle, epochDay);
  return week ? { type: 'week', week, weekCount: weekCycle.onWeekCount } : null;
}

/** The schedules' zone, where its clocks show another time for `instantMs` than the phone's. */
export const findDifferingHomeZone = (
  instantMs: number,
  { scheduleTimeZone, displayTimeZone }: SlotContext,
): string | null =>
  getUtcOffsetMs(instantMs, scheduleTimeZone) === getUtcOffsetMs(instantMs, displayTimeZone)
    ? null
    : scheduleTimeZone;
