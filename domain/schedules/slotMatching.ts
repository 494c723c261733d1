import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { HOUR_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { SlotReference, TrackedSlot } from '../../types/slot';
import { getLocalDate } from '../time/localTime';
import { findLogWithin } from './recentLog';
import { findFirst } from './sequence';
import { getLogSlot, getSlotId, toSlotReference } from './slots';
import { findTrackedSlot, isOpen, iterateCurrentSlots, type SlotContext } from './slotStatus';

/** A log this near to its slot's time is neither early nor late. */
export const ON_TIME_TOLERANCE_MS = 2 * HOUR_MS;

export type MatchRequest = {
  /** The schedules of the log's compound, archived ones included. */
  schedules: readonly Schedule[];
  takenAtMs: number;
  /** The slot that the form was opened for: by its card, a reminder or History. */
  openedSlot: SlotReference | null;
  editedLog: InjectionLog | null;
};

/** Its slots are ordered earliest first, and have their status at the time of the log. */
type SlotMatch = {
  slotsInRange: TrackedSlot[];
  /** What the user may choose: `slotsInRange`, and the unlogged slots on either side of the log. */
  candidateSlots: TrackedSlot[];
  /** Null is an unscheduled log. Undefined where the user has to decide. */
  matchedSlot: SlotReference | null | undefined;
  allowsUnscheduled: boolean;
  /** The log that already fills the nearest slot, or one taken so near that this may repeat it. */
  conflictingLog: InjectionLog | null;
};

const isWithinHalfGap = (slot: TrackedSlot, instantMs: number): boolean =>
  Math.abs(instantMs - slot.dueAtMs) <= slot.gapMs / 2;

/** The distinct slots that a log can fill, earliest first. A skipped one can be logged after all. */
function listFillableSlots(slots: (TrackedSlot | null | undefined | false)[]): TrackedSlot[] {
  const fillableSlots = slots.flatMap((slot) =>
    slot && !slot.log && slot.status !== 'moved' ? slot : [],
  );
  return sortBy(
    uniqBy(fillableSlots, (slot) => getSlotId(toSlotReference(slot))),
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
    previousSlot: maxBy(dueSlots, 'dueAtMs'),
    nextSlot: minBy(findInEachSchedule(isLater), 'dueAtMs'),
    nextUnloggedSlot: minBy(unloggedSlots, 'dueAtMs'),
  };
}

function findClearSlot(slotsInRange: TrackedSlot[], takenAtMs: number): SlotMatch['matchedSlot'] {
  const [slot] = slotsInRange;
  if (!slot) return null;
  const isClear = slotsInRange.length === 1 && slot.dueAtMs <= takenAtMs + ON_TIME_TOLERANCE_MS;
  return isClear ? toSlotReference(slot) : undefined;
}

function findConflictingLog(slots: TrackedSlot[], { nowMs, logIndex }: SlotContext) {
  const slot = minBy(slots, ({ dueAtMs }) => Math.abs(nowMs - dueAtMs));
  if (!slot) return null;
  const period = { instantMs: nowMs, durationMs: slot.gapMs / 2 };
  return findLogWithin(slot.compoundId, logIndex, period) ?? slot.log;
}

/** `currentContext.logIndex` must not hold `request.editedLog`. */
export function matchLogToSlots(request: MatchRequest, currentContext: SlotContext): SlotMatch {
  const { schedules, takenAtMs, editedLog } = request;
  const context = { ...currentContext, nowMs: takenAtMs, clockMs: currentContext.nowMs };
  const { previousSlot, nextSlot, nextUnloggedSlot } = findAdjacentSlots(schedules, context);

  const getDate = (instantMs: number) => getLocalDate(instantMs, context.displayTimeZone);
  const keepsSlot = editedLog && getDate(Date.parse(editedLog.takenAt)) === getDate(takenAtMs);
  const openedSlot = keepsSlot ? getLogSlot(editedLog) : request.openedSlot;

  const nearbySlots = [previousSlot, nextSlot].flatMap((slot) =>
    slot && isWithinHalfGap(slot, takenAtMs) ? slot : [],
  );
  const slotsInRange = listFillableSlots([
    ...nearbySlots,
    openedSlot && findTrackedSlot(schedules, openedSlot, context),
    previousSlot && isOpen(previousSlot) && previousSlot,
    // The next slot stands for the injection of a moved one.
    previousSlot?.status === 'moved' && nextSlot,
  ]);
  const matchedSlot = keepsSlot ? getLogSlot(editedLog) : findClearSlot(slotsInRange, takenAtMs);

  // An unscheduled log must not leave open the slot that it evidently belongs to.
  const currentSlot = matchedSlot && findTrackedSlot(schedules, matchedSlot, currentContext);
  const leavesSlotOpen = [...slotsInRange, currentSlot].some((slot) => slot && isOpen(slot));
  const isTimeUnchanged = editedLog !== null && Date.parse(editedLog.takenAt) === takenAtMs;

  return {
    slotsInRange,
    candidateSlots: listFillableSlots([
      ...slotsInRange,
      previousSlot && takenAtMs < previousSlot.closesAtMs && previousSlot,
      nextUnloggedSlot,
    ]),
    matchedSlot,
    allowsUnscheduled: matchedSlot === null || !leavesSlotOpen,
    conflictingLog: isTimeUnchanged
      ? null
      : findConflictingLog([...nearbySlots, ...slotsInRange], context),
  };
}
