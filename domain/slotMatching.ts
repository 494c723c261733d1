import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { MAX_FUTURE_LOG_MINUTES } from '../constants/limits';
import { MINUTE_MS } from '../constants/time';
import type { InjectionLog } from '../types/injectionLog';
import type { Schedule } from '../types/schedule';
import type { SlotReference, TrackedSlot } from '../types/slot';
import { removeFromLogIndex } from './logIndex';
import { findFirst } from './sequence';
import { getSlotId, toSlotReference } from './slots';
import { findTrackedSlot, iterateCurrentSlots, type SlotContext } from './slotStatus';

export type MatchRequest = {
  /** The schedules of the log's compound, archived ones included. */
  schedules: readonly Schedule[];
  takenAtMs: number;
  /** The user has changed the time since the form opened. */
  isTimeEdited: boolean;
  /** The slot that the form was opened for: by an overdue card, a reminder or History. */
  openedSlot: SlotReference | null;
  editedLog: InjectionLog | null;
};

export type SlotMatch = {
  /** The slots that the log may count for, earliest first, with their status at `takenAtMs`. */
  candidateSlots: TrackedSlot[];
  /** The preselected choice. Null is an unscheduled log. */
  matchedSlot: TrackedSlot | null;
  allowsUnscheduled: boolean;
  /** The nearest slot and the overdue or opened slot differ, so the form unfolds the choices. */
  isAmbiguous: boolean;
  /** The log that already fills the nearest slot. */
  conflictingLog: InjectionLog | null;
};

export const isTooFarInFuture = (takenAtMs: number, nowMs: number): boolean =>
  takenAtMs > nowMs + MAX_FUTURE_LOG_MINUTES * MINUTE_MS;

/** The distinct slots that no log fills, earliest first. */
function listUnfilledSlots(slots: (TrackedSlot | null)[]): TrackedSlot[] {
  const unfilledSlots = slots.filter((slot) => slot !== null).filter((slot) => !slot.log);
  return sortBy(
    uniqBy(unfilledSlots, (slot) => getSlotId(toSlotReference(slot))),
    'dueAtMs',
  );
}

function findAdjacentSlots(schedules: readonly Schedule[], context: SlotContext) {
  const findInEachSchedule = (isMatch: (slot: TrackedSlot) => boolean) =>
    schedules.flatMap(
      (schedule) => findFirst(iterateCurrentSlots(schedule, context), isMatch) ?? [],
    );
  const isLater = (slot: TrackedSlot) => slot.dueAtMs > context.nowMs;
  const dueSlots = findInEachSchedule(() => true).filter((slot) => !isLater(slot));
  const unloggedSlots = findInEachSchedule((slot) => isLater(slot) && !slot.log);
  return {
    previousSlot: maxBy(dueSlots, 'dueAtMs') ?? null,
    nextSlot: minBy(findInEachSchedule(isLater), 'dueAtMs') ?? null,
    nextUnloggedSlot: minBy(unloggedSlots, 'dueAtMs') ?? null,
  };
}

/** Between consecutive slots the nearer one matches; next to a break only within half an interval. */
function findNearestSlot(
  previousSlot: TrackedSlot | null,
  nextSlot: TrackedSlot | null,
  takenAtMs: number,
): TrackedSlot | null {
  const getDistanceMs = (slot: TrackedSlot) => Math.abs(takenAtMs - slot.dueAtMs);
  const areConsecutive = previousSlot !== null && !previousSlot.isLast;
  const slotsInRange = [previousSlot, nextSlot]
    .filter((slot) => slot !== null)
    .filter((slot) => areConsecutive || getDistanceMs(slot) <= slot.intervalMs / 2);
  // minBy keeps the first of equal values, so a tie goes to the earlier slot.
  return minBy(slotsInRange, getDistanceMs) ?? null;
}

function getRetainedSlot({ editedLog, isTimeEdited, openedSlot }: MatchRequest) {
  if (!editedLog) return openedSlot;
  const { scheduleId, slotKey } = editedLog;
  return !isTimeEdited && scheduleId && slotKey ? { scheduleId, slotKey } : null;
}

export function matchLogToSlots(request: MatchRequest, currentContext: SlotContext): SlotMatch {
  const { schedules, takenAtMs, isTimeEdited, editedLog } = request;
  const { logIndex } = currentContext;
  const context = {
    ...currentContext,
    nowMs: takenAtMs,
    logIndex: editedLog ? removeFromLogIndex(logIndex, editedLog) : logIndex,
  };
  const { previousSlot, nextSlot, nextUnloggedSlot } = findAdjacentSlots(schedules, context);
  const nearestSlot = findNearestSlot(previousSlot, nextSlot, takenAtMs);
  const overdueSlot = previousSlot?.status === 'overdue' ? previousSlot : null;

  const reference = getRetainedSlot(request);
  const referencedSlot = reference && findTrackedSlot(schedules, reference, context);
  const isStillSelected = !isTimeEdited || referencedSlot?.key === previousSlot?.key;
  const retainedSlot = isStillSelected && !referencedSlot?.log ? referencedSlot : null;

  const conflictingLog = retainedSlot ? null : (nearestSlot?.log ?? null);
  const staysUnscheduled = editedLog?.slotKey === null && !isTimeEdited;
  const defaultSlot = conflictingLog ? null : (retainedSlot ?? nearestSlot ?? overdueSlot);

  const isNearestSlotOverdueNow =
    nearestSlot !== null &&
    findTrackedSlot(schedules, toSlotReference(nearestSlot), {
      ...context,
      nowMs: currentContext.nowMs,
    })?.status === 'overdue';

  const isPreviousSlotOver = previousSlot?.isLast && !overdueSlot && nearestSlot !== previousSlot;
  const competingSlots = listUnfilledSlots([retainedSlot, overdueSlot, nearestSlot]);

  return {
    candidateSlots: listUnfilledSlots([
      retainedSlot,
      isPreviousSlotOver ? null : previousSlot,
      nextUnloggedSlot,
    ]),
    matchedSlot: staysUnscheduled ? null : defaultSlot,
    allowsUnscheduled:
      staysUnscheduled || !defaultSlot || (!overdueSlot && !isNearestSlotOverdueNow),
    isAmbiguous: (!editedLog || isTimeEdited) && competingSlots.length > 1,
    conflictingLog,
  };
}
