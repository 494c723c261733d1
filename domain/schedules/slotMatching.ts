import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { MAX_FUTURE_LOG_MINUTES } from '../../constants/limits';
import { MINUTE_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { SlotReference, TrackedSlot } from '../../types/slot';
import { listLogs } from '../logs/logGroup';
import { getLogGroup, removeFromLogIndex } from '../logs/logIndex';
import { findFirst } from './sequence';
import { getLogSlot, getSlotId, toSlotReference } from './slots';
import { findTrackedSlot, isOpen, iterateCurrentSlots, type SlotContext } from './slotStatus';

type MatchRequest = {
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
  /** The log that already fills the nearest slot, or one taken so near that this may repeat it. */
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

/** Statuses are those at the time of the injection, with the edited log's own slot open. */
function createMatchContext({ takenAtMs, editedLog }: MatchRequest, context: SlotContext) {
  const logIndex = editedLog
    ? removeFromLogIndex(context.logIndex, editedLog.id)
    : context.logIndex;
  return { ...context, nowMs: takenAtMs, logIndex };
}

function getInitialReference({ editedLog, isTimeEdited, openedSlot }: MatchRequest) {
  if (!editedLog) return openedSlot;
  return isTimeEdited ? null : getLogSlot(editedLog);
}

/**
 * The slot that the form opened with, for as long as it stays selected: until another log fills it,
 * or the time is changed to one at which it is not the latest due slot.
 */
function findRetainedSlot(
  request: MatchRequest,
  previousSlot: TrackedSlot | null,
  context: SlotContext,
): TrackedSlot | null {
  const reference = getInitialReference(request);
  const slot = reference && findTrackedSlot(request.schedules, reference, context);
  if (!slot || slot.log) return null;
  return !request.isTimeEdited || slot.key === previousSlot?.key ? slot : null;
}

/** The compound's latest log, late or unscheduled, within half the gap that precedes `slot`. */
function findRecentLog(slot: TrackedSlot, schedules: readonly Schedule[], context: SlotContext) {
  const { nowMs, logIndex } = context;
  const { previousSlot } = findAdjacentSlots(schedules, { ...context, nowMs: slot.dueAtMs - 1 });
  const gapMs = Math.min(slot.dueAtMs - (previousSlot?.dueAtMs ?? -Infinity), slot.intervalMs);
  const range = { fromMs: nowMs - gapMs / 2 + 1, toMs: nowMs + 1 };
  return listLogs(getLogGroup(logIndex.byCompoundId, slot.compoundId), range).at(-1) ?? null;
}

const isOverdue = (slot: TrackedSlot, schedules: readonly Schedule[], context: SlotContext) =>
  isOpen(findTrackedSlot(schedules, toSlotReference(slot), context) ?? slot);

export function matchLogToSlots(request: MatchRequest, currentContext: SlotContext): SlotMatch {
  const { schedules, takenAtMs, isTimeEdited, editedLog } = request;
  const context = createMatchContext(request, currentContext);
  const { previousSlot, nextSlot, nextUnloggedSlot } = findAdjacentSlots(schedules, context);

  const retainedSlot = findRetainedSlot(request, previousSlot, context);
  const nearestSlot = findNearestSlot(previousSlot, nextSlot, takenAtMs);
  const overdueSlot = previousSlot && isOpen(previousSlot) ? previousSlot : null;

  const keepsStoredMatch = editedLog !== null && !isTimeEdited;
  const staysUnscheduled = keepsStoredMatch && editedLog.slotKey === null;
  const conflictingLog = retainedSlot ? null : (nearestSlot?.log ?? null);
  const matchedSlot =
    staysUnscheduled || conflictingLog ? null : (retainedSlot ?? nearestSlot ?? overdueSlot);
  const closestSlot = matchedSlot ?? nearestSlot;
  const recentLog = closestSlot && findRecentLog(closestSlot, schedules, context);

  // An unscheduled log must not leave a slot overdue, at the time of the injection or now.
  const hasOverdueSlot =
    overdueSlot !== null ||
    (nearestSlot !== null &&
      isOverdue(nearestSlot, schedules, { ...context, nowMs: currentContext.nowMs }));
  // The slot before a pause or an end date is offered only while it is overdue or nearest.
  const offersPreviousSlot =
    !previousSlot?.isLast || previousSlot === overdueSlot || previousSlot === nearestSlot;

  return {
    candidateSlots: listUnfilledSlots([
      retainedSlot,
      offersPreviousSlot ? previousSlot : null,
      nextUnloggedSlot,
    ]),
    matchedSlot,
    allowsUnscheduled: matchedSlot === null || !hasOverdueSlot,
    isAmbiguous:
      !keepsStoredMatch && listUnfilledSlots([retainedSlot, overdueSlot, nearestSlot]).length > 1,
    conflictingLog: recentLog ?? conflictingLog,
  };
}
