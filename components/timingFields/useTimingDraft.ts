import { useState } from 'react';

import { parseCadence } from '../../domain/schedules/cadenceParser';
import {
  findNextDate,
  previewSchedule,
  type ScheduleTarget,
} from '../../domain/schedules/schedulePreview';
import {
  getAllowedOptions,
  resolveFirstDate,
  resolveTimes,
  resolveWeekCycleStart,
  resolveWeekdays,
  type TimingDraft,
} from '../../domain/schedules/timingDraft';
import {
  getMaxAdvanceDayCount,
  parseTimingDraft,
  type TimingErrors,
} from '../../domain/schedules/timingParser';
import {
  createValidationContext,
  validateTimingDraft,
} from '../../domain/schedules/timingValidation';
import { useDraft } from '../../hooks/useDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { LocalDate } from '../../types/fields';

/** The draft's text for each typed number, in the order of the form. */
export const NUMBER_FIELDS = {
  interval: 'intervalDaysText',
  longInterval: 'longIntervalText',
  onDays: 'onDaysText',
  offDays: 'offDaysText',
  advanceDays: 'advanceDaysText',
  onWeeks: 'onWeeksText',
  offWeeks: 'offWeeksText',
} as const satisfies Partial<Record<keyof TimingErrors, keyof TimingDraft>>;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;

/** With `isRestart` the date is the day to count from. Otherwise it is that of the next injection. */
export function useTimingDraft(
  createDraft: () => TimingDraft,
  target: ScheduleTarget,
  isRestart = false,
) {
  const { schedule } = target;
  const { t, decimalSeparator, formatList, formatWeekday } = useFormatter();
  const slotContext = useSlotContext();
  const { draft, isDirty, updateDraft } = useDraft(createDraft);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  const context = createValidationContext(target, slotContext, decimalSeparator);
  const weekdays = resolveWeekdays(draft, context);
  const result = validateTimingDraft(draft, target, context);
  const timing = result.ok ? result.timing : null;

  /** The date of the next injection under `candidate`, or the chosen one where that is refused. */
  function getNextDate(candidate: TimingDraft): LocalDate {
    const parsed = parseTimingDraft(candidate, context);
    if (!parsed.ok || !parsed.timing) return resolveFirstDate(candidate, context);
    return schedule ? findNextDate(parsed.timing, schedule, slotContext) : parsed.timing.anchorDate;
  }

  const showsChosenDate = draft.firstDate !== null && (isRestart || !result.ok);
  const displayedDate = showsChosenDate ? resolveFirstDate(draft, context) : getNextDate(draft);

  /** Choosing the date that the schedule already has next is no change, so its anchor stays. */
  function selectDate(date: LocalDate) {
    const isUnchanged =
      schedule && !isRestart && date === getNextDate({ ...draft, firstDate: null });
    updateDraft({ firstDate: isUnchanged ? null : date });
  }

  /** Switching it on starts from the latest log, in place of a date that was chosen before. */
  function setCountsFromLastLog(countsFromLastLog: boolean) {
    const startsFromLog = countsFromLastLog && context.lastLog !== null && !isRestart;
    updateDraft({ countsFromLastLog, ...(startsFromLog && { firstDate: null }) });
  }

  function getError(field: keyof TimingErrors): string | undefined {
    // A number is incomplete while it is being typed, so its error waits for an attempt to save.
    if (result.ok || (invalidSubmitCount === 0 && field in NUMBER_FIELDS)) return undefined;
    const errorCode = result.errors[field];
    const days = formatList(weekdays.map((weekday) => formatWeekday(weekday, 'long')));
    const maxDayCount = getMaxAdvanceDayCount(parseCadence(draft, context).cadence);
    return errorCode && t(`routines.timing.errors.${errorCode}`, { days, maxDayCount });
  }

  return {
    draft,
    result,
    invalidSubmitCount,
    weekdays,
    weekdayTimes: resolveTimes(draft, context).weekdayTimes,
    allowedOptions: getAllowedOptions(draft, decimalSeparator),
    displayedDate,
    weekCycleStartDate:
      timing?.weekCycle?.startDate ?? resolveWeekCycleStart(draft, displayedDate, context),
    firstRefusedNumber: (Object.keys(NUMBER_FIELDS) as NumberFieldName[]).find(getError),
    preview: timing && previewSchedule(timing, target, slotContext),
    isDirty,
    getError,
    updateDraft,
    selectDate,
    setCountsFromLastLog,
    /** Shows the errors and brings the first into view. */
    revealErrors: () => setInvalidSubmitCount((count) => count + 1),
  };
}

export type TimingDraftState = ReturnType<typeof useTimingDraft>;
