import { DAY_MS, HOUR_MS } from '../../constants/time';
import type { Schedule } from '../../types/schedule';
import type { SlotReference, SlotStatus, TimeRange, TrackedSlot } from '../../types/slot';
import { resolveLocalTime } from '../time/localTime';
import { findSlotLog, type LogIndex } from '../logs/logIndex';
import { findFirst, takeWhile } from './sequence';
import {
  findLatestSlot,
  findSlot,
  getSlotDate,
  getSlotId,
  iterateSlotsFrom,
  toSlotReference,
  type ScheduledSlot,
} from './slots';
import { getShortestGapDays } from './timing';

const DEFAULT_GAP_MS = 7 * DAY_MS;
const MAX_DUE_DURATION_MS = 2 * HOUR_MS;

/** The slot's time has come, and it still awaits its injection. */
export const isOpen = ({ status }: { status: SlotStatus }): boolean =>
  status === 'due' || status === 'overdue';

export const isPending = (slot: { status: SlotStatus }): boolean =>
  slot.status === 'upcoming' || isOpen(slot);

/** Everything besides the schedule that decides a slot's status. */
export type SlotContext = {
  nowMs: number;
  /** The zone in which a schedule's dates and times of day resolve to instants. */
  scheduleTimeZone: string;
  /** The phone's zone, in which instants are shown and grouped into days. */
  displayTimeZone: string;
  logIndex: LogIndex;
  skippedSlotIds: ReadonlySet<string>;
  /** A lost log may have filled any slot, so an overdue slot is reported as upcoming. */
  hasLostLogs: boolean;
};

/**
 * When `nextSlot` takes over from an unlogged `slot`: at its due time, or at the start of its day
 * where a restart brought it forward. Otherwise an injection logged that day for the overdue slot
 * would be followed by a reminder for a second one.
 */
function getSupersededAtMs(
  slot: ScheduledSlot,
  nextSlot: ScheduledSlot,
  scheduleTimeZone: string,
): number {
  const elapsedDays = nextSlot.cadenceDay - slot.cadenceDay;
  const isBroughtForward =
    nextSlot.revision !== slot.revision &&
    elapsedDays >= 1 &&
    elapsedDays < getShortestGapDays(slot.revision);
  return isBroughtForward
    ? resolveLocalTime(getSlotDate(nextSlot.key), '00:00', scheduleTimeZone)
    : nextSlot.dueAtMs;
}

/** Null for an unlogged slot that was already over when the schedule was created. */
function trackSlot(
  schedule: Schedule,
  slot: ScheduledSlot,
  nextSlot: ScheduledSlot | null,
  context: SlotContext,
): TrackedSlot | null {
  const { scheduleId, key, dueAtMs, revision } = slot;
  const intervalMs = revision.intervalHours * HOUR_MS;
  const isLast = !nextSlot || (revision.isFollowedByPause && nextSlot.revision !== revision);
  const closesAtMs = Math.min(
    nextSlot ? getSupersededAtMs(slot, nextSlot, context.scheduleTimeZone) : Infinity,
    isLast ? dueAtMs + intervalMs : Infinity,
  );
  const previousSlot = findLatestSlot(schedule, dueAtMs - 1, context.scheduleTimeZone);
  const distancesMs = [previousSlot, nextSlot].flatMap((other) =>
    other ? Math.abs(other.dueAtMs - dueAtMs) : [],
  );
  const gapMs = distancesMs.length > 0 ? Math.min(...distancesMs) : DEFAULT_GAP_MS;
  const log = findSlotLog(context.logIndex, toSlotReference(slot));

  const getStatus = (): SlotStatus | null => {
    if (log) return 'logged';
    if (context.skippedSlotIds.has(getSlotId(toSlotReference(slot)))) return 'skipped';
    if (closesAtMs <= Date.parse(schedule.createdAt)) return null;
    if (context.nowMs < dueAtMs) return 'upcoming';
    if (context.nowMs >= closesAtMs) return 'missed';
    if (nextSlot && findSlotLog(context.logIndex, toSlotReference(nextSlot))) return 'missed';
    if (context.hasLostLogs) return 'upcoming';
    return context.nowMs < dueAtMs + Math.min(MAX_DUE_DURATION_MS, gapMs / 4) ? 'due' : 'overdue';
  };

  const status = getStatus();
  const { compoundId } = schedule;
  return (
    status && {
      scheduleId,
      key,
      dueAtMs,
      compoundId,
      status,
      log,
      gapMs,
      closesAtMs,
      intervalMs,
      isLast,
    }
  );
}

function* iterateTrackedSlots(schedule: Schedule, fromMs: number, context: SlotContext) {
  const slots = iterateSlotsFrom(schedule, fromMs, context.scheduleTimeZone);
  let slot = slots.next().value ?? null;
  while (slot) {
    const nextSlot = slots.next().value ?? null;
    const trackedSlot = trackSlot(schedule, slot, nextSlot, context);
    if (trackedSlot) yield trackedSlot;
    slot = nextSlot;
  }
}

/** The slots of all `schedules` that are due in `range`, earliest first. */
export function listTrackedSlots(
  schedules: readonly Schedule[],
  range: TimeRange,
  context: SlotContext,
): TrackedSlot[] {
  return schedules
    .flatMap((schedule) =>
      takeWhile(
        iterateTrackedSlots(schedule, range.fromMs, context),
        (slot) => slot.dueAtMs < range.toMs,
      ),
    )
    .sort((first, second) => first.dueAtMs - second.dueAtMs);
}

export function findTrackedSlot(
  schedules: readonly Schedule[],
  { scheduleId, slotKey }: SlotReference,
  context: SlotContext,
): TrackedSlot | null {
  const schedule = schedules.find(({ id }) => id === scheduleId);
  const slot = schedule && findSlot(schedule, slotKey, context.scheduleTimeZone);
  if (!slot) return null;
  const range = { fromMs: slot.dueAtMs, toMs: slot.dueAtMs + 1 };
  return listTrackedSlots([schedule], range, context).find(({ key }) => key === slotKey) ?? null;
}

/** The latest slot that is due by `context.nowMs`, and every slot after it. */
export function iterateCurrentSlots(schedule: Schedule, context: SlotContext) {
  const latestSlot = findLatestSlot(schedule, context.nowMs, context.scheduleTimeZone);
  return iterateTrackedSlots(schedule, latestSlot?.dueAtMs ?? context.nowMs, context);
}

/** The overdue slot, if any, then the upcoming ones. A paused schedule has none. */
export function* iteratePendingSlots(schedule: Schedule, context: SlotContext) {
  if (!schedule.active || schedule.archivedAt) return;
  for (const slot of iterateCurrentSlots(schedule, context)) {
    if (isPending(slot)) yield slot;
  }
}

export const listPendingSlots = (schedule: Schedule, count: number, context: SlotContext) =>
  takeWhile(iteratePendingSlots(schedule, context), (_slot, index) => index < count);

/** The first pending slot that is not yet due, other than the one with `excludedSlotKey`. */
export const findNextSlot = (schedule: Schedule, context: SlotContext, excludedSlotKey?: string) =>
  findFirst(
    iteratePendingSlots(schedule, context),
    (slot) => slot.dueAtMs > context.nowMs && slot.key !== excludedSlotKey,
  );
