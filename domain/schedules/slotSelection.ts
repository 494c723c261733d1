import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule, Timing } from '../../types/schedule';
import type { SlotReference, TrackedSlot } from '../../types/slot';
import { insertLog } from '../logs/logIndex';
import { type FireTimeRecords, getFireTimeMs } from '../reminders/slotPrompts';
import { getLocalDate, getToday, toTimestamp } from '../time/localTime';
import { getTimingCountedFrom } from './countFromToday';
import { findFirst } from './sequence';
import { type MatchRequest, matchLogToSlots, ON_TIME_TOLERANCE_MS } from './slotMatching';
import { getSlotId, isSameSlot, toSlotReference } from './slots';
import {
  findNextSlot,
  findTrackedSlot,
  isOpen,
  iteratePendingSlots,
  type SlotContext,
} from './slotStatus';

/** One answer to "Which injection was this?", with what follows from it. */
export type SlotAnswer = {
  id: string;
  /** With its current status. Null is an unscheduled log. */
  slot: TrackedSlot | null;
  /** The change that "Count from today" makes besides filling `slot`. */
  restart: { schedule: Schedule; timing: Timing } | null;
  nextReminderAtMs: number | null;
  /** The open slot that turns missed, because a later one is filled. */
  newlyMissedSlot: TrackedSlot | null;
  /** The open slot that the answer leaves open. */
  remainingSlot: TrackedSlot | null;
};

export type SlotSelection = {
  /** Everything that the user may choose under "Counts for". */
  answers: SlotAnswer[];
  /** Null while the user has to decide, and for an edited log whose slot no longer exists. */
  selectedAnswer: SlotAnswer | null;
  /** What the log stores, unless `questionAnswers` has to be asked first. */
  selectedSlot: SlotReference | null;
  /** The answers of the question that has to precede saving. Null where none does. */
  questionAnswers: SlotAnswer[] | null;
  conflictingLog: InjectionLog | null;
};

type SelectionRequest = MatchRequest &
  FireTimeRecords & {
    /** The user's choice. It lapses when it is no longer offered. */
    answerId: string | null;
  };

const UNSCHEDULED_ANSWER_ID = 'unscheduled';
const RESTART_ANSWER_ID = 'restart';

const getAnswerId = (slot: SlotReference | null) =>
  slot ? getSlotId(slot) : UNSCHEDULED_ANSWER_ID;

export const getAnswerSlot = ({ slot }: SlotAnswer) => slot && toSlotReference(slot);

/** The context after a log has filled `slot`, which moves the slots that are counted from it. */
function addPlannedLog(slot: TrackedSlot, takenAtMs: number, context: SlotContext): SlotContext {
  const takenAt = toTimestamp(takenAtMs);
  const { compoundId } = slot;
  // Slots read no other field of a log.
  const log = { ...toSlotReference(slot), compoundId, takenAt, createdAt: takenAt, timeZone: null };
  return { ...context, logIndex: insertLog(context.logIndex, log as InjectionLog) };
}

function createAnswer(
  slot: TrackedSlot | null,
  request: SelectionRequest,
  context: SlotContext,
): SlotAnswer {
  const { schedules } = request;
  const reference = slot && toSlotReference(slot);
  const schedule = schedules.find(({ archivedAt }) => !archivedAt);
  const savedContext =
    slot && schedule?.countsFromLastLog ? addPlannedLog(slot, request.takenAtMs, context) : context;
  const findOtherPendingSlot = (
    isMatch: (other: TrackedSlot) => boolean,
    slotContext = savedContext,
  ) =>
    findFirst(
      schedule ? iteratePendingSlots(schedule, slotContext) : [],
      (other) => !isSameSlot(reference, toSlotReference(other)) && isMatch(other),
    );
  const turnsMissed = (other: TrackedSlot) =>
    slot !== null && isOpen(other) && other.dueAtMs < slot.dueAtMs;

  const firstSlot = findOtherPendingSlot(() => true);
  const previousFirstSlot = findOtherPendingSlot(() => true, context);
  const remindedSlot = findOtherPendingSlot(
    (other) => !turnsMissed(other) && getFireTimeMs(other, request) > context.nowMs,
  );
  return {
    id: getAnswerId(reference),
    slot: reference && (findTrackedSlot(schedules, reference, context) ?? slot),
    restart: null,
    nextReminderAtMs: remindedSlot && getFireTimeMs(remindedSlot, request),
    newlyMissedSlot: previousFirstSlot && turnsMissed(previousFirstSlot) ? previousFirstSlot : null,
    remainingSlot: firstSlot && isOpen(firstSlot) && !turnsMissed(firstSlot) ? firstSlot : null,
  };
}

/** "Count from today", for a new log of today that is late, where it would move the next slot. */
function findRestartAnswer(
  slotAnswers: SlotAnswer[],
  { schedules, takenAtMs, editedLog }: SelectionRequest,
  context: SlotContext,
): SlotAnswer | null {
  if (editedLog || getLocalDate(takenAtMs, context.displayTimeZone) !== getToday(context)) {
    return null;
  }
  const lateAnswer = slotAnswers.find(
    ({ slot }) => slot && isOpen(slot) && takenAtMs > slot.dueAtMs + ON_TIME_TOLERANCE_MS,
  );
  const schedule = schedules.find(({ id }) => id === lateAnswer?.slot?.scheduleId);
  const nextSlot = schedule && findNextSlot(schedule, context);
  const counted = nextSlot && getTimingCountedFrom(schedule, takenAtMs, context.scheduleTimeZone);
  if (!lateAnswer || !counted || counted.firstDueAtMs === nextSlot.dueAtMs) return null;
  return {
    ...lateAnswer,
    id: RESTART_ANSWER_ID,
    restart: { schedule, timing: counted.timing },
    nextReminderAtMs: counted.firstDueAtMs,
  };
}

/** What a log may count for, and what it does. `context.logIndex` must not hold the log itself. */
export function selectSlot(request: SelectionRequest, context: SlotContext): SlotSelection {
  const match = matchLogToSlots(request, context);
  const slotAnswers = match.candidateSlots.map((slot) => createAnswer(slot, request, context));
  const otherAnswers = [
    findRestartAnswer(slotAnswers, request, context),
    match.allowsUnscheduled ? createAnswer(null, request, context) : null,
  ].filter((answer) => answer !== null);

  const answers = [...slotAnswers, ...otherAnswers];
  const findAnswer = (answerId: string | null) => answers.find(({ id }) => id === answerId);
  const { matchedSlot, conflictingLog } = match;
  const matchedAnswerId = matchedSlot === undefined ? null : getAnswerId(matchedSlot);
  const selectedAnswer = findAnswer(request.answerId) ?? findAnswer(matchedAnswerId) ?? null;
  const answersInRange = match.slotsInRange.flatMap(
    (slot) => findAnswer(getAnswerId(toSlotReference(slot))) ?? [],
  );
  return {
    answers,
    selectedAnswer,
    selectedSlot: selectedAnswer ? getAnswerSlot(selectedAnswer) : (matchedSlot ?? null),
    questionAnswers:
      selectedAnswer || matchedSlot !== undefined ? null : [...answersInRange, ...otherAnswers],
    conflictingLog,
  };
}
