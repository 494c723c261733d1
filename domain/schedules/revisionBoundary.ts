// A change to a schedule splits its slots in two. The old timing keeps those through the last kept
// slot, and the new timing supplies those from the first new slot on.

import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { Schedule } from '../../types/schedule';
import { getLocalDate, getLocalEpochDay, toEpochDay } from '../time/localTime';
import { findLatestLog } from '../logs/logIndex';
import { findFirst, takeWhile } from './sequence';
import {
  findSlot,
  getSlotDate,
  iterateSlots,
  iterateSlotsBackward,
  type ScheduledSlot,
} from './slots';
import type { SlotContext } from './slotStatus';
import { getShortestGapDays } from './timing';

type BoundaryInput = {
  /** The schedule before the change. */
  schedule: Schedule;
  /** The new timing as a schedule of its own, without a history or an end date. */
  proposal: Schedule;
  context: SlotContext;
};

/** Later by both key and wall-clock time. Across two timings, one does not imply the other. */
function isAfterSlot(slot: ScheduledSlot, other: ScheduledSlot | null): boolean {
  if (!other) return true;
  const isSameDay = getSlotDate(slot.key) === getSlotDate(other.key);
  return slot.key > other.key && (!isSameDay || slot.minuteOfDay > other.minuteOfDay);
}

function listCadenceSlots(schedule: Schedule, cadenceDay: number, scheduleTimeZone: string) {
  const slots = iterateSlots(schedule, Math.floor(cadenceDay), scheduleTimeZone);
  return takeWhile(slots, (slot) => slot.cadenceDay <= cadenceDay).filter(
    (slot) => slot.cadenceDay === cadenceDay,
  );
}

/**
 * The slot of `target` that stands for the same injection as `slot` of `source`: the one at the same
 * index where both plan equally many for that cadence day, otherwise the nearest in time.
 */
function findCounterpart(
  slot: ScheduledSlot,
  source: Schedule,
  target: Schedule,
  scheduleTimeZone: string,
): ScheduledSlot | null {
  const sourceSlots = listCadenceSlots(source, slot.cadenceDay, scheduleTimeZone);
  const targetSlots = listCadenceSlots(target, slot.cadenceDay, scheduleTimeZone);
  const counterpart =
    sourceSlots.length === targetSlots.length
      ? targetSlots[sourceSlots.findIndex(({ key }) => key === slot.key)]
      : minBy(targetSlots, ({ minuteOfDay }) => Math.abs(minuteOfDay - slot.minuteOfDay));
  return counterpart ?? null;
}

/** The latest slot that was logged or skipped. */
function findLastResolvedSlot(schedule: Schedule, context: SlotContext): ScheduledSlot | null {
  const idPrefix = `${schedule.id}/`;
  const skippedKeys = [...context.skippedSlotIds]
    .filter((slotId) => slotId.startsWith(idPrefix))
    .map((slotId) => slotId.slice(idPrefix.length));
  const loggedKey = findLatestLog(context.logIndex.byScheduleId, schedule.id)?.slotKey;
  const lastKey = maxBy([loggedKey, ...skippedKeys], (key) => key);
  return lastKey ? findSlot(schedule, lastKey, context.scheduleTimeZone) : null;
}

/** The last slot that no change may touch: of an earlier day, or logged or skipped. */
export function findLastImmutableSlot(schedule: Schedule, context: SlotContext) {
  const yesterday = getLocalEpochDay(context.nowMs, context.scheduleTimeZone) - 1;
  // A clock change can swap the two slots of a day, so the highest key is one of the latest two.
  const [latestSlot, precedingSlot] = iterateSlotsBackward(
    schedule,
    yesterday,
    context.scheduleTimeZone,
  );
  return maxBy([latestSlot, precedingSlot, findLastResolvedSlot(schedule, context)], 'key') ?? null;
}

/**
 * The next slot of the old timing where the new timing would lose it, because its counterpart falls
 * on an earlier day or does not follow `immutableSlot`. Example: of 08:00 and 20:00 the first is logged
 * and then removed, so that 20:00 would take over the logged key.
 */
export function findDisplacedSlot(
  { schedule, proposal, context: { nowMs, scheduleTimeZone } }: BoundaryInput,
  immutableSlot: ScheduledSlot | null,
): ScheduledSlot | null {
  const today = getLocalDate(nowMs, scheduleTimeZone);
  const slots = iterateSlots(schedule, toEpochDay(today), scheduleTimeZone);
  const slot = findFirst(slots, (candidate) => isAfterSlot(candidate, immutableSlot));
  const counterpart = slot && findCounterpart(slot, schedule, proposal, scheduleTimeZone);
  if (!counterpart) return null;
  const isAvailable =
    getSlotDate(counterpart.key) >= today && isAfterSlot(counterpart, immutableSlot);
  const isMutual =
    findCounterpart(counterpart, proposal, schedule, scheduleTimeZone)?.key === slot.key;
  return isMutual && !isAvailable ? slot : null;
}

/** Whether `slot` lies less than half an interval after the compound's last log or skip. */
export function isNearLastInjection(slot: ScheduledSlot, schedule: Schedule, context: SlotContext) {
  const lastLog = findLatestLog(context.logIndex.byCompoundId, schedule.compoundId);
  const lastInjectionDay = Math.max(
    findLastResolvedSlot(schedule, context)?.cadenceDay ?? -Infinity,
    lastLog ? getLocalEpochDay(Date.parse(lastLog.takenAt), context.scheduleTimeZone) : -Infinity,
  );
  const gapDays = Math.min(getShortestGapDays(schedule), getShortestGapDays(slot.revision));
  return slot.cadenceDay - lastInjectionDay < gapDays / 2;
}

/**
 * Whether a slot on a day that the old timing did not plan lies within half an interval of the last
 * injection, and so stands for that injection. Example: Monday is logged and moved to Tuesday.
 */
function repeatsLastInjection(slot: ScheduledSlot, { schedule, context }: BoundaryInput): boolean {
  if (!isNearLastInjection(slot, schedule, context)) return false;

  const { scheduleTimeZone, logIndex } = context;
  const lastLog = findLatestLog(logIndex.byCompoundId, schedule.compoundId);
  const wasLoggedWhilePaused = !schedule.active && lastLog?.slotKey === null;
  const plannedSlots = listCadenceSlots(
    { ...schedule, active: true },
    slot.cadenceDay,
    scheduleTimeZone,
  );
  return wasLoggedWhilePaused || plannedSlots.length === 0;
}

/** The first slot of the new timing, from today on, that stands for no kept or taken injection. */
export function findFirstNewSlot(input: BoundaryInput, lastKeptSlot: ScheduledSlot | null) {
  const { schedule, proposal } = input;
  const { nowMs, scheduleTimeZone } = input.context;
  const counterpart =
    lastKeptSlot && findCounterpart(lastKeptSlot, schedule, proposal, scheduleTimeZone);
  return findFirst(
    iterateSlots(proposal, getLocalEpochDay(nowMs, scheduleTimeZone), scheduleTimeZone),
    (slot) =>
      isAfterSlot(slot, lastKeptSlot) &&
      isAfterSlot(slot, counterpart) &&
      !repeatsLastInjection(slot, input),
  );
}
