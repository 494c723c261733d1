import range from 'lodash/range';

import { DAYS_PER_WEEK } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule, Timing } from '../../types/schedule';
import type { DecimalSeparator } from '../input/decimal';
import { addDays, toLocalDate } from '../time/localTime';
import { getCountedDay } from './countedDays';
import { findLogSince } from './recentLog';
import {
  findNextDate,
  isAnchorCovered,
  previewSchedule,
  type ScheduleTarget,
} from './schedulePreview';
import { getScheduleToday } from './scheduleZone';
import { isOpen, type SlotContext } from './slotStatus';
import { type TimingDraft, type TimingDraftContext, toRestartDraft } from './timingDraft';
import { parseTimingDraft, type TimingErrors, type TimingResult } from './timingParser';

type ValidationContext = SlotContext & TimingDraftContext;

/** A pause has no slots, so a log taken in it fills none and has moved no count. */
const isLogInPause = (log: InjectionLog | null, { active, changedAt }: Schedule): boolean =>
  !active && log !== null && log.slotKey === null && log.takenAt > changedAt;

export function createValidationContext(
  { compoundId, schedule }: ScheduleTarget,
  context: SlotContext,
  decimalSeparator: DecimalSeparator,
): ValidationContext {
  const log = findLogSince(compoundId, -Infinity, context);
  return {
    ...context,
    decimalSeparator,
    previous: schedule && {
      timing: schedule,
      nextDate: findNextDate(schedule, schedule, context),
      hasLogInPause: isLogInPause(log, schedule),
    },
    lastLog: log && { id: log.id, date: toLocalDate(getCountedDay(log, schedule, context)) },
  };
}

/**
 * A change adds no slot in the past. So a chosen date needs a slot that is still to come, unless
 * an injection is logged for it or a running cycle began on it.
 */
function canStartOnAnchor(timing: Timing, schedule: Schedule, context: SlotContext): boolean {
  const today = getScheduleToday(context);
  return (
    timing.anchorDate > today ||
    (timing.anchorDate < today && (timing.cycle ?? timing.weekCycle) !== null) ||
    findNextDate(timing, schedule, context) === timing.anchorDate ||
    isAnchorCovered(timing, schedule.compoundId, context)
  );
}

/** An end date that only stops a running schedule needs no further slot. */
function endsBeforeFirstSlot(timing: Timing, target: ScheduleTarget, context: SlotContext) {
  const { schedule } = target;
  const isRunning =
    schedule?.active &&
    schedule.anchorDate === timing.anchorDate &&
    schedule.anchorDate <= getScheduleToday(context);
  if (timing.endDate === null || isRunning) return false;
  return previewSchedule(timing, target, context).slots.length === 0;
}

/** The reason that `timing` would plan no injection, or null where it does. */
function findEmptyScheduleErrors(
  timing: Timing,
  target: ScheduleTarget,
  context: SlotContext,
): TimingErrors | null {
  const listSlots = () => previewSchedule({ ...timing, endDate: null }, target, context).slots;
  if (timing.frequency === 'once') {
    return listSlots().length === 0 ? { firstDate: 'nothingToCome' } : null;
  }
  if (timing.weekCycle && listSlots().every(isOpen)) return { weekCycleStart: 'alwaysInBreak' };
  return endsBeforeFirstSlot(timing, target, context) ? { endDate: 'endBeforeStart' } : null;
}

/** Parses `draft`, and refuses the dates that the schedule of `target` could not honour. */
export function validateTimingDraft(
  draft: TimingDraft,
  target: ScheduleTarget,
  context: ValidationContext,
): TimingResult {
  const result = parseTimingDraft(draft, context);
  if (!result.ok || !result.timing) return result;
  const { schedule } = target;
  if (schedule && draft.firstDate && !canStartOnAnchor(result.timing, schedule, context)) {
    return { ok: false, errors: { firstDate: 'timePassed' } };
  }
  const errors = findEmptyScheduleErrors(result.timing, target, context);
  return errors ? { ok: false, errors } : result;
}

/** A restart from the first day that allows one, which is usually today. */
export function createRestartDraft(
  schedule: Schedule,
  slotContext: SlotContext,
  decimalSeparator: DecimalSeparator,
): TimingDraft {
  const target = { compoundId: schedule.compoundId, schedule };
  const context = createValidationContext(target, slotContext, decimalSeparator);
  const createDraft = (dayCount: number) =>
    toRestartDraft(schedule, addDays(getScheduleToday(context), dayCount), decimalSeparator);
  const firstValidDraft = range(DAYS_PER_WEEK + 1)
    .map(createDraft)
    .find((draft) => validateTimingDraft({ ...draft, endDate: null }, target, context).ok);
  return firstValidDraft ?? createDraft(0);
}
