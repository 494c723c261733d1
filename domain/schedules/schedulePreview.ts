import type { LocalDate } from '../../types/fields';
import type { Schedule, Timing } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import { getToday } from '../time/localTime';
import { createSchedule, reviseSchedule, startSchedule } from './scheduleRevision';
import { getSlotDate } from './slots';
import { listPendingSlots, type SlotContext } from './slotStatus';
import { getAnchorDate } from './timing';

const PREVIEW_SLOT_COUNT = 4;
const PREVIEW_SCHEDULE_ID = 'preview';

/** A null `schedule` stands for a new one. */
export type ScheduleTarget = { compoundId: string; schedule: Schedule | null };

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
  { compoundId, schedule }: ScheduleTarget,
  context: SlotContext,
): SchedulePreview {
  const listSlots = (result: Schedule) => listPendingSlots(result, PREVIEW_SLOT_COUNT, context);
  const ids = { id: PREVIEW_SCHEDULE_ID, compoundId };
  const newSlots = listSlots(createSchedule(ids, timing, context.nowMs));
  const slots = listSlots(
    schedule
      ? reviseSchedule(schedule, { timing, active: true }, context)
      : startSchedule(ids, timing, context),
  );
  const anchorDate = getAnchorDate(timing);
  const isCovered =
    anchorDate >= getToday(context) &&
    includesDate(newSlots, anchorDate) &&
    !includesDate(slots, anchorDate);
  return { slots, coveredDate: isCovered ? anchorDate : null };
}

/** The date of the next slot of `schedule` from today on, were it `timing`, active and endless. */
export function findNextDate(timing: Timing, schedule: Schedule, context: SlotContext): LocalDate {
  const today = getToday(context);
  const target = { compoundId: schedule.compoundId, schedule };
  const { slots } = previewSchedule({ ...timing, endDate: null }, target, context);
  return slots.map(({ key }) => getSlotDate(key)).find((date) => date >= today) ?? today;
}
