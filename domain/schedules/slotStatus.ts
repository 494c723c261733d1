import { HOUR_MS, MAX_ZONE_DIFFERENCE_MS } from '../../constants/time';
import type { Schedule } from '../../types/schedule';
import type { Slot, SlotReference, SlotStatus, TimeRange, TrackedSlot } from '../../types/slot';
import { findSlotLog } from '../logs/logIndex';
import { getUtcOffsetMs } from '../time/localTime';
import type { SlotSource } from './countedDays';
import { findFutureLog, findRecentLog, isAheadOfClock } from './recentLog';
import { getTimeZoneAt } from './scheduleZone';
import { findFirst, takeWhile } from './sequence';
import { getClosesAtMs, getGapMs, type SlotNeighbors } from './slotWindow';
import {
  findLatestSlot,
  findSlot,
  getSlotId,
  getSlotOrdinal,
  iterateSlotsFrom,
  toSlotReference,
  type ScheduledSlot,
} from './slots';

const MAX_DUE_DURATION_MS = 2 * HOUR_MS;

/** The slot's time has come, and it still awaits its injection. */
export const isOpen = ({ status }: { status: SlotStatus }): boolean =>
  status === 'due' || status === 'overdue';

export const isPending = (slot: { status: SlotStatus }): boolean =>
  slot.status === 'upcoming' || isOpen(slot);

/** Everything besides the schedule that decides a slot's status. */
export type SlotContext = SlotSource & {
  /** The phone's zone, in which instants are shown and grouped into days. */
  displayTimeZone: string;
  /** The slots that fell due after a restored backup was made, and may have been injected. */
  unconfirmedSlotIds: readonly string[];
  /** A lost log may have filled any slot, so an overdue slot is reported as upcoming. */
  hasLostLogs: boolean;
};

/** A log that a wrong clock has dated in the future fills no slot until then. */
function isLogged(slot: ScheduledSlot, { logIndex, nowMs }: SlotContext): boolean {
  const log = findSlotLog(logIndex, toSlotReference(slot));
  return log !== null && !isAheadOfClock(log.takenAt, nowMs);
}

export const isUnconfirmed = (slot: Slot, { unconfirmedSlotIds }: SlotContext): boolean =>
  unconfirmedSlotIds.includes(getSlotId(toSlotReference(slot)));

/** A slot does not turn overdue right after an injection, or while the records leave one in doubt. */
function getOpenStatus(slot: Omit<TrackedSlot, 'status'>, context: SlotContext): SlotStatus {
  const { nowMs, logIndex } = context;
  const isOnTime = nowMs < slot.dueAtMs + Math.min(MAX_DUE_DURATION_MS, slot.gapMs / 4);
  const mayBeTaken =
    findRecentLog(slot, logIndex, nowMs) ?? findFutureLog(slot.compoundId, context);
  return isOnTime || mayBeTaken || isUnconfirmed(slot, context) ? 'due' : 'overdue';
}

/** Compares local times, so that travel neither hides nor reveals a slot of the first day. */
function wasClosedAtCreation(schedule: Schedule, closesAtMs: number, context: SlotContext) {
  const createdAtMs = Date.parse(schedule.createdAt);
  if (closesAtMs > createdAtMs + MAX_ZONE_DIFFERENCE_MS) return false;
  const { scheduleTimeZone } = context;
  const creationZone = getTimeZoneAt(schedule, createdAtMs, scheduleTimeZone);
  const offsetChangeMs =
    getUtcOffsetMs(createdAtMs, scheduleTimeZone) - getUtcOffsetMs(createdAtMs, creationZone);
  return closesAtMs + offsetChangeMs <= createdAtMs;
}

/** Null for an unlogged slot that was over when the schedule was created, or that was dropped. */
function trackSlot(
  schedule: Schedule,
  neighbors: SlotNeighbors,
  context: SlotContext,
): TrackedSlot | null {
  const { slot, nextSlot } = neighbors;
  const { scheduleId, key, dueAtMs } = slot;
  const { compoundId } = schedule;
  const lastClosedSlotKey = schedule.closedSlotKeys.at(-1);
  const fields = {
    scheduleId,
    key,
    dueAtMs,
    compoundId,
    log: findSlotLog(context.logIndex, toSlotReference(slot)),
    gapMs: getGapMs(schedule, neighbors),
    closesAtMs: getClosesAtMs(schedule, neighbors),
  };

  const getStatus = (): SlotStatus | null => {
    if (isLogged(slot, context)) return 'logged';
    if (context.skippedSlotIds.has(getSlotId(toSlotReference(slot)))) return 'skipped';
    if (schedule.movedSlotKeys.includes(key)) return 'moved';
    if (schedule.droppedSlotKeys.includes(key)) return null;
    if (wasClosedAtCreation(schedule, fields.closesAtMs, context)) return null;
    if (lastClosedSlotKey && getSlotOrdinal(key) <= getSlotOrdinal(lastClosedSlotKey)) {
      return 'missed';
    }
    if (context.nowMs < dueAtMs) return 'upcoming';
    if (context.nowMs >= fields.closesAtMs) return 'missed';
    if (nextSlot && isLogged(nextSlot, context)) return 'missed';
    if (context.hasLostLogs && !isUnconfirmed(fields, context)) return 'upcoming';
    return getOpenStatus(fields, context);
  };

  const status = getStatus();
  return status && { ...fields, status };
}

function* iterateTrackedSlots(schedule: Schedule, fromMs: number, context: SlotContext) {
  const slots = iterateSlotsFrom(schedule, fromMs, context);
  let slot = slots.next().value ?? null;
  let previousSlot = slot && findLatestSlot(schedule, slot.dueAtMs - 1, context);
  while (slot) {
    const nextSlot = slots.next().value ?? null;
    const trackedSlot = trackSlot(schedule, { previousSlot, slot, nextSlot }, context);
    if (trackedSlot) yield trackedSlot;
    previousSlot = slot;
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
  const slot = schedule && findSlot(schedule, slotKey, context);
  if (!slot) return null;
  const range = { fromMs: slot.dueAtMs, toMs: slot.dueAtMs + 1 };
  return listTrackedSlots([schedule], range, context).find(({ key }) => key === slotKey) ?? null;
}

/** The latest slot that is due by `context.nowMs`, and every slot after it. */
export function iterateCurrentSlots(schedule: Schedule, context: SlotContext) {
  const latestSlot = findLatestSlot(schedule, context.nowMs, context);
  return iterateTrackedSlots(schedule, latestSlot?.dueAtMs ?? context.nowMs, context);
}

/** The open slot, if any, then the upcoming ones. A paused schedule has none. */
export function* iteratePendingSlots(schedule: Schedule, context: SlotContext) {
  if (!schedule.active || schedule.archivedAt) return;
  for (const slot of iterateCurrentSlots(schedule, context)) {
    if (isPending(slot)) yield slot;
  }
}

export const listPendingSlots = (schedule: Schedule, count: number, context: SlotContext) =>
  takeWhile(iteratePendingSlots(schedule, context), (_slot, index) => index < count);

/** The first pending slot of each of `schedules` that has one. */
export const listFirstPendingSlots = (schedules: readonly Schedule[], context: SlotContext) =>
  schedules.flatMap((schedule) => listPendingSlots(schedule, 1, context));

/** The first pending slot that is not yet due, other than the one with `excludedSlotKey`. */
export const findNextSlot = (schedule: Schedule, context: SlotContext, excludedSlotKey?: string) =>
  findFirst(
    iteratePendingSlots(schedule, context),
    (slot) => slot.dueAtMs > context.nowMs && slot.key !== excludedSlotKey,
  );
