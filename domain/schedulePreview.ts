import type { LocalDate } from '../types/fields';
import type { Schedule, Timing } from '../types/schedule';
import type { TrackedSlot } from '../types/slot';
import { getLocalDate } from './localTime';
import { createSchedule, reviseSchedule } from './scheduleRevision';
import { getSlotDate } from './slots';
import { listPendingSlots, type SlotContext } from './slotStatus';
import { getAnchorDate } from './timing';

const PREVIEW_SLOT_COUNT = 4;
const PREVIEW_IDS = { id: 'preview', compoundId: 'preview' };

export type SchedulePreview = {
  slots: TrackedSlot[];
  /** The anchor date, where a logged or skipped injection replaces the slot planned on it. */
  coveredDate: LocalDate | null;
};

const includesDate = (slots: TrackedSlot[], date: LocalDate): boolean =>
  slots.some(({ key }) => getSlotDate(key) === date);

/** The pending slots after saving `timing`, in `schedule` once active or else in a new schedule. */
export function previewSchedule(
  timing: Timing,
  schedule: Schedule | null,
  context: SlotContext,
): SchedulePreview {
  const listSlots = (result: Schedule) => listPendingSlots(result, PREVIEW_SLOT_COUNT, context);
  const newSlots = listSlots(createSchedule(PREVIEW_IDS, timing, context.nowMs));
  if (!schedule) return { slots: newSlots, coveredDate: null };

  const slots = listSlots(reviseSchedule(schedule, { timing, active: true }, context));
  const anchorDate = getAnchorDate(timing);
  const isCovered =
    anchorDate >= getLocalDate(context.nowMs, context.timeZone) &&
    includesDate(newSlots, anchorDate) &&
    !includesDate(slots, anchorDate);
  return { slots, coveredDate: isCovered ? anchorDate : null };
}

/** The date of the next slot of `schedule` from today on, were it `timing`, active and endless. */
export function findNextDate(timing: Timing, schedule: Schedule, context: SlotContext): LocalDate {
  const today = getLocalDate(context.nowMs, context.timeZone);
  const { slots } = previewSchedule({ ...timing, endDate: null }, schedule, context);
  return slots.map(({ key }) => getSlotDate(key)).find((date) => date >= today) ?? today;
}
