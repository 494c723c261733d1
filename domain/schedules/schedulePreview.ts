import type { LocalDate } from '../../types/fields';
import type { Schedule, Timing } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import { resolveLocalTime } from '../time/localTime';
import { isSkipReplaced, reviseSchedule, startSchedule } from './scheduleRevision';
import { getScheduleToday } from './scheduleZone';
import { repeatsLog } from './slotHandover';
import { findDifferingHomeZone } from './slotNotes';
import { getSlotDate, parseSlotId } from './slots';
import { findNextSlot, listPendingSlots, type SlotContext } from './slotStatus';
import { getCoveringGapMs } from './timing';

const PREVIEW_SLOT_COUNT = 4;
const PREVIEW_SCHEDULE_ID = 'preview';

/** A null `schedule` stands for a new one. */
export type ScheduleTarget = { compoundId: string; schedule: Schedule | null };

export type SchedulePreview = {
  slots: TrackedSlot[];
  /** The anchor date, where it has no slot because a logged injection stands for that one. */
  coveredDate: LocalDate | null;
  /** The date of the open slot whose injection the change moves. */
  movedDate: LocalDate | null;
  /** The zone of the schedule's times, where the phone shows the first slot at another time. */
  homeTimeZone: string | null;
  /** The date of the log that a new count starts from. */
  startLogDate: LocalDate | null;
  /** The day that such a count gives, where it has passed and so gets no slot. */
  passedDate: LocalDate | null;
};

/** The schedule after saving `timing`, once it is active, and the context that then applies. */
function simulateSave(timing: Timing, target: ScheduleTarget, context: SlotContext) {
  const { compoundId, schedule: before } = target;
  if (!before) {
    const ids = { id: PREVIEW_SCHEDULE_ID, compoundId };
    return { schedule: startSchedule(ids, timing, context), context };
  }
  const after = reviseSchedule(before, { timing, active: true }, context);
  const isRetained = (slotId: string) => !isSkipReplaced(parseSlotId(slotId), { before, after });
  const skippedSlotIds = new Set([...context.skippedSlotIds].filter(isRetained));
  return { schedule: after, context: { ...context, skippedSlotIds } };
}

/** Whether a log stands for the injection on the anchor date. */
export function isAnchorCovered(timing: Timing, compoundId: string, context: SlotContext): boolean {
  const dueAtMs = resolveLocalTime(
    timing.anchorDate,
    timing.reminderTime,
    context.scheduleTimeZone,
  );
  return repeatsLog({ compoundId, dueAtMs, gapMs: getCoveringGapMs(timing) }, context);
}

/** The pending slots after saving `timing`, in `schedule` once active or else in a new schedule. */
export function previewSchedule(
  timing: Timing,
  target: ScheduleTarget,
  context: SlotContext,
): SchedulePreview {
  const saved = simulateSave(timing, target, context);
  const slots = listPendingSlots(saved.schedule, PREVIEW_SLOT_COUNT, saved.context);
  const { anchorDate } = timing;
  const today = getScheduleToday(context);
  const isCovered =
    anchorDate >= today &&
    !slots.some(({ key }) => getSlotDate(key) === anchorDate) &&
    isAnchorCovered(timing, target.compoundId, context);
  const [openSlot] = target.schedule ? listPendingSlots(target.schedule, 1, context) : [];
  const isMoved = openSlot && saved.schedule.movedSlotKeys.includes(openSlot.key);
  const startLog = anchorDate === target.schedule?.anchorDate ? null : timing.startLog;
  const isPassed =
    startLog && slots[0]?.status === 'upcoming' && getSlotDate(slots[0].key) > anchorDate;
  return {
    slots,
    homeTimeZone: findDifferingHomeZone(slots[0]?.dueAtMs ?? context.nowMs, context),
    startLogDate: startLog?.date ?? null,
    passedDate: isPassed && !isCovered && anchorDate <= today ? anchorDate : null,
    coveredDate: isCovered ? anchorDate : null,
    movedDate: isMoved ? getSlotDate(openSlot.key) : null,
  };
}

/** The date of the next slot of `schedule` that is not yet due, were it `timing`, active and endless. */
export function findNextDate(timing: Timing, schedule: Schedule, context: SlotContext): LocalDate {
  const target = { compoundId: schedule.compoundId, schedule };
  const saved = simulateSave({ ...timing, endDate: null }, target, context);
  const nextSlot = findNextSlot(saved.schedule, saved.context);
  return nextSlot ? getSlotDate(nextSlot.key) : timing.anchorDate;
}
