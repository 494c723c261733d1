import { DAY_MS, DAYS_PER_WEEK } from '../../constants/time';
import type { Schedule } from '../../types/schedule';
import { getSlotDay, type ScheduledSlot } from './slots';
import { getIntervalMs, getNextOffDay } from './timing';

const DEFAULT_GAP_MS = DAYS_PER_WEEK * DAY_MS;

export type SlotNeighbors = {
  previousSlot: ScheduledSlot | null;
  slot: ScheduledSlot;
  nextSlot: ScheduledSlot | null;
};

/** Whether the schedule's end, a pause or a cycle's off days come before `nextSlot`. */
function isBeforeBreak(slot: ScheduledSlot, nextSlot: ScheduledSlot | null): boolean {
  if (!nextSlot) return true;
  const { revision } = slot;
  if (revision.isFollowedByPause && nextSlot.revision !== revision) return true;
  return getSlotDay(nextSlot.key) > getNextOffDay(revision, getSlotDay(slot.key));
}

/**
 * The shorter distance to a neighbour. One that is moved, or lies across a break, only shortens the
 * default of a slot that has no other.
 */
export function getGapMs(schedule: Schedule, { previousSlot, slot, nextSlot }: SlotNeighbors) {
  const measure = (earlier: ScheduledSlot, later: ScheduledSlot) => ({
    distanceMs: later.dueAtMs - earlier.dueAtMs,
    isConsecutive:
      !isBeforeBreak(earlier, later) &&
      ![earlier, later].some(({ key }) => schedule.movedSlotKeys.includes(key)),
  });
  const sides = [
    ...(previousSlot ? [measure(previousSlot, slot)] : []),
    ...(nextSlot ? [measure(slot, nextSlot)] : []),
  ];
  const consecutiveSides = sides.filter(({ isConsecutive }) => isConsecutive);
  return consecutiveSides.length > 0
    ? Math.min(...consecutiveSides.map(({ distanceMs }) => distanceMs))
    : Math.min(DEFAULT_GAP_MS, ...sides.map(({ distanceMs }) => distanceMs));
}

/** An unlogged slot closes at the next one, and before a break after one interval at most. */
export const getClosesAtMs = ({ archivedAt }: Schedule, { slot, nextSlot }: SlotNeighbors) =>
  Math.min(
    nextSlot?.dueAtMs ?? Infinity,
    isBeforeBreak(slot, nextSlot) ? slot.dueAtMs + getIntervalMs(slot.revision) : Infinity,
    archivedAt ? Date.parse(archivedAt) : Infinity,
  );
