import union from 'lodash/union';

import { HOUR_MS, MAX_ZONE_DIFFERENCE_MS, MINUTE_MS } from '../../constants/time';
import type { Schedule } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import { toTimestamp } from '../time/localTime';
import { findLogSince } from './recentLog';
import { listClosedKeys } from './scheduleRevision';
import { findSlot, isSlotPast } from './slots';
import { isOpen, listPendingSlots, listTrackedSlots, type SlotContext } from './slotStatus';

/** How long after a change a slot that it passed over is reminded. */
export const CATCH_UP_DELAY_MS = MINUTE_MS;
const MAX_DROP_DISTANCE_MS = 12 * HOUR_MS;

/** The unlogged slots that the change has put in the past, right after the last injection. */
function listDroppedKeys(schedule: Schedule, previousContext: SlotContext, context: SlotContext) {
  const { nowMs } = context;
  const lastLog = findLogSince(schedule.compoundId, 0, context);
  if (!lastLog) return [];
  const takenAtMs = Date.parse(lastLog.takenAt);

  function isDropped({ key, dueAtMs, gapMs, log }: TrackedSlot): boolean {
    const limitMs = takenAtMs + Math.min(MAX_DROP_DISTANCE_MS, gapMs / 2);
    const previousDueAtMs = findSlot(schedule, key, previousContext)?.dueAtMs ?? dueAtMs;
    return !log && dueAtMs <= limitMs && previousDueAtMs > Math.min(nowMs, limitMs);
  }

  const toMs = Math.min(nowMs, takenAtMs + MAX_DROP_DISTANCE_MS) + 1;
  return listTrackedSlots([schedule], { fromMs: takenAtMs - MAX_ZONE_DIFFERENCE_MS, toMs }, context)
    .filter(isDropped)
    .map(({ key }) => key);
}

/**
 * The open slot that the change has passed over, where it would close before its reminder. It is
 * missed at once: prompting it would invite a second injection when the next slot falls due.
 */
function listClosingKeys(schedule: Schedule, previousContext: SlotContext, context: SlotContext) {
  return listPendingSlots(schedule, 1, context)
    .filter((slot) => isOpen(slot) && slot.closesAtMs <= context.nowMs + CATCH_UP_DELAY_MS)
    .map(({ key }) => key)
    .filter((key) => !isSlotPast(schedule, key, previousContext));
}

/** Records what the move from `previousTimeZone` to that of `context` does to the slots. */
export function applyTimeZoneChange(
  storedSchedule: Schedule,
  previousTimeZone: string,
  context: SlotContext,
): Schedule {
  // A log of this very instant was still made in the previous zone.
  const leftZone = { timeZone: previousTimeZone, until: toTimestamp(context.nowMs + 1) };
  const schedule = {
    ...storedSchedule,
    earlierTimeZones: [...storedSchedule.earlierTimeZones, leftZone],
  };
  if (schedule.archivedAt) return schedule;
  // A dropped slot that the flight back makes upcoming again is planned as before.
  const isPast = (key: string) => isSlotPast(schedule, key, context);
  const current = schedule.active
    ? { ...schedule, droppedSlotKeys: schedule.droppedSlotKeys.filter(isPast) }
    : schedule;
  const previousContext = { ...context, scheduleTimeZone: previousTimeZone };
  return {
    ...current,
    closedSlotKeys: union(
      listClosedKeys(current, previousContext),
      listClosingKeys(current, previousContext, context),
    ),
    droppedSlotKeys: union(
      current.droppedSlotKeys,
      listDroppedKeys(current, previousContext, context),
    ),
    changedAt: toTimestamp(context.nowMs),
  };
}
