import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { Revision, Schedule, Timing } from '../types/schedule';
import { getLocalDate, getLocalEpochDay, toEpochDay, toTimestamp } from './localTime';
import { findLatestLog } from './logIndex';
import { findFirst, takeWhile } from './sequence';
import {
  findSlot,
  getSlotDate,
  iterateSlots,
  iterateSlotsBackward,
  listRevisions,
  type ScheduledSlot,
} from './slots';
import type { SlotContext } from './slotStatus';
import { getScheduleState, getShortestGapDays, getTiming } from './timing';

export type ScheduleChange = { timing: Timing; active: boolean };

export function createSchedule(
  { id, compoundId }: Pick<Schedule, 'id' | 'compoundId'>,
  timing: Timing,
  nowMs: number,
): Schedule {
  return {
    id,
    compoundId,
    ...getTiming(timing),
    firstSlotKey: null,
    active: true,
    notificationIds: [],
    revisions: [],
    createdAt: toTimestamp(nowMs),
    archivedAt: null,
  };
}

function listCadenceSlots(schedule: Schedule, cadenceDay: number, timeZone: string) {
  const slots = iterateSlots(schedule, Math.floor(cadenceDay), timeZone);
  return takeWhile(slots, (slot) => slot.cadenceDay <= cadenceDay).filter(
    (slot) => slot.cadenceDay === cadenceDay,
  );
}

/** The slot of `target` that stands for the same injection as `slot` of `source`. */
function findCounterpart(
  slot: ScheduledSlot,
  source: Schedule,
  target: Schedule,
  timeZone: string,
) {
  const sourceSlots = listCadenceSlots(source, slot.cadenceDay, timeZone);
  const targetSlots = listCadenceSlots(target, slot.cadenceDay, timeZone);
  return sourceSlots.length === targetSlots.length
    ? targetSlots[sourceSlots.findIndex(({ key }) => key === slot.key)]
    : minBy(targetSlots, ({ minuteOfDay }) => Math.abs(minuteOfDay - slot.minuteOfDay));
}

/** The latest slot that was logged or skipped. */
function findLastResolvedSlot(schedule: Schedule, context: SlotContext): ScheduledSlot | null {
  const idPrefix = `${schedule.id}/`;
  const skippedKeys = [...context.skippedSlotIds]
    .filter((slotId) => slotId.startsWith(idPrefix))
    .map((slotId) => slotId.slice(idPrefix.length));
  const loggedKey = findLatestLog(context.logIndex.byScheduleId, schedule.id)?.slotKey;
  const lastKey = maxBy([loggedKey, ...skippedKeys], (key) => key);
  return lastKey ? findSlot(schedule, lastKey, context.timeZone) : null;
}

/** Earlier days keep their slots, and so does everything up to the last resolved slot. */
function findLastSettledSlot(schedule: Schedule, context: SlotContext): ScheduledSlot | null {
  const yesterday = getLocalEpochDay(context.nowMs, context.timeZone) - 1;
  const pastSlot = iterateSlotsBackward(schedule, yesterday, context.timeZone).next().value;
  return maxBy([pastSlot ?? null, findLastResolvedSlot(schedule, context)], 'key') ?? null;
}

/**
 * The next slot of the old timing where the new timing would lose it, because its counterpart falls
 * on an earlier day or has the key of a settled slot.
 */
function findDisplacedSlot(
  schedule: Schedule,
  proposal: Schedule,
  settledKey: string,
  { nowMs, timeZone }: SlotContext,
): ScheduledSlot | null {
  const today = getLocalDate(nowMs, timeZone);
  const slots = iterateSlots(schedule, toEpochDay(today), timeZone);
  const slot = findFirst(slots, ({ key }) => key > settledKey);
  const counterpart = slot && findCounterpart(slot, schedule, proposal, timeZone);
  if (!counterpart) return null;
  const isUnavailable = getSlotDate(counterpart.key) < today || counterpart.key <= settledKey;
  const isMutual = findCounterpart(counterpart, proposal, schedule, timeZone)?.key === slot.key;
  return isUnavailable && isMutual ? slot : null;
}

/**
 * Whether a slot on a day that the old timing did not plan lies within half an interval of the last
 * injection, and so stands for that injection.
 */
function repeatsLastInjection(slot: ScheduledSlot, schedule: Schedule, context: SlotContext) {
  const { timeZone, logIndex } = context;
  const lastLog = findLatestLog(logIndex.byCompoundId, schedule.compoundId);
  const lastInjectionDay = Math.max(
    findLastResolvedSlot(schedule, context)?.cadenceDay ?? -Infinity,
    lastLog ? getLocalEpochDay(Date.parse(lastLog.takenAt), timeZone) : -Infinity,
  );
  const gapDays = Math.min(getShortestGapDays(schedule), getShortestGapDays(slot.revision));
  if (slot.cadenceDay - lastInjectionDay >= gapDays / 2) return false;

  const wasLoggedWhilePaused = !schedule.active && lastLog?.slotKey === null;
  const plannedSlots = listCadenceSlots({ ...schedule, active: true }, slot.cadenceDay, timeZone);
  return wasLoggedWhilePaused || plannedSlots.length === 0;
}

function findFirstNewSlot(
  schedule: Schedule,
  proposal: Schedule,
  lastKeptSlot: ScheduledSlot | null,
  context: SlotContext,
): ScheduledSlot | null {
  const { nowMs, timeZone } = context;
  const counterpart = lastKeptSlot && findCounterpart(lastKeptSlot, schedule, proposal, timeZone);
  return findFirst(
    iterateSlots(proposal, getLocalEpochDay(nowMs, timeZone), timeZone),
    (slot) =>
      slot.key > (lastKeptSlot?.key ?? '') &&
      slot.key > (counterpart?.key ?? '') &&
      !repeatsLastInjection(slot, schedule, context),
  );
}

function truncateRevisions(revisions: Revision[], lastSlotKey: string, endsInPause: boolean) {
  return revisions
    .filter((revision) => (revision.firstSlotKey ?? '') <= lastSlotKey)
    .map((revision, index, keptRevisions) => {
      if (index < keptRevisions.length - 1) return revision;
      const isFollowedByPause = endsInPause || revision.isFollowedByPause;
      return { ...revision, lastSlotKey, isFollowedByPause };
    });
}

/**
 * Applies an edit, restart, pause or resume from today forward. It changes no earlier day, and
 * neither reopens a logged or skipped injection nor loses a pending one.
 */
export function reviseSchedule(
  schedule: Schedule,
  { timing, active }: ScheduleChange,
  context: SlotContext,
): Schedule {
  const proposal = createSchedule(schedule, { ...timing, endDate: null }, context.nowMs);
  const settledSlot = findLastSettledSlot(schedule, context);
  const displacedSlot = active
    ? findDisplacedSlot(schedule, proposal, settledSlot?.key ?? '', context)
    : null;
  const lastKeptSlot = displacedSlot ?? settledSlot;

  const today = getLocalDate(context.nowMs, context.timeZone);
  const endsInPause = !active || getScheduleState(schedule, today) === 'ended';
  return {
    ...schedule,
    ...getTiming(timing),
    active,
    firstSlotKey: findFirstNewSlot(schedule, proposal, lastKeptSlot, context)?.key ?? null,
    revisions: lastKeptSlot
      ? truncateRevisions(listRevisions(schedule), lastKeptSlot.key, endsInPause)
      : [],
  };
}

export const pauseSchedule = (schedule: Schedule, context: SlotContext): Schedule =>
  reviseSchedule(schedule, { timing: schedule, active: false }, context);

/** Ends the schedule from today forward and keeps its past slots. */
export const archiveSchedule = (schedule: Schedule, context: SlotContext): Schedule => ({
  ...pauseSchedule(schedule, context),
  archivedAt: toTimestamp(context.nowMs),
});
