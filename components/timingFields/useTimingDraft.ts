import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import {
  findNextDate,
  previewSchedule,
  type ScheduleTarget,
} from '../../domain/schedules/schedulePreview';
import {
  resolveFirstDate,
  resolveWeekdays,
  type TimingDraft,
} from '../../domain/schedules/timingDraft';
import { parseTimingDraft, type TimingErrors } from '../../domain/schedules/timingParser';
import {
  createValidationContext,
  validateTimingDraft,
} from '../../domain/schedules/timingValidation';
import { useFormatter } from '../../hooks/useFormatter';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { LocalDate } from '../../types/fields';

/** A number is incomplete while it is being typed, so its error waits for an attempt to save. */
const TEXT_FIELDS: (keyof TimingErrors)[] = ['interval', 'onDays', 'offDays'];

/** With `isRestart` the date is the day to count from. Otherwise it is that of the next injection. */
export function useTimingDraft(
  createDraft: () => TimingDraft,
  target: ScheduleTarget,
  isRestart = false,
) {
  const { schedule } = target;
  const { t, decimalSeparator, formatList, formatWeekday } = useFormatter();
  const slotContext = useSlotContext();
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  const context = createValidationContext(schedule, slotContext, decimalSeparator);
  const weekdays = resolveWeekdays(draft, context);
  const result = validateTimingDraft(draft, target, context);
  const timing = result.ok ? result.timing : null;

  /** The date of the next injection under `candidate`, or the chosen one where that is refused. */
  function getNextDate(candidate: TimingDraft): LocalDate {
    const parsed = parseTimingDraft(candidate, context);
    return schedule && parsed.ok && parsed.timing
      ? findNextDate(parsed.timing, schedule, slotContext)
      : resolveFirstDate(candidate, context);
  }

  const showsChosenDate = draft.firstDate !== null && (isRestart || !result.ok);
  const displayedDate = showsChosenDate ? resolveFirstDate(draft, context) : getNextDate(draft);

  const updateDraft = (changes: Partial<TimingDraft>) =>
    setDraft((current) => ({ ...current, ...changes }));

  /** Choosing the date that the schedule already has next is no change, so its anchor stays. */
  function selectDate(date: LocalDate) {
    const isUnchanged =
      schedule && !isRestart && date === getNextDate({ ...draft, firstDate: null });
    updateDraft({ firstDate: isUnchanged ? null : date });
  }

  function getError(field: keyof TimingErrors): string | undefined {
    if (result.ok || (invalidSubmitCount === 0 && TEXT_FIELDS.includes(field))) return undefined;
    const errorCode = result.errors[field];
    const days = formatList(weekdays.map((weekday) => formatWeekday(weekday, 'long')));
    return errorCode && t(`routines.timing.errors.${errorCode}`, { days });
  }

  return {
    draft,
    result,
    invalidSubmitCount,
    weekdays,
    displayedDate,
    preview: timing && previewSchedule(timing, target, slotContext),
    isDirty: !isEqual(draft, initialDraft),
    getError,
    updateDraft,
    selectDate,
    /** Shows the errors and brings the first into view. */
    revealErrors: () => setInvalidSubmitCount((count) => count + 1),
  };
}

export type TimingDraftState = ReturnType<typeof useTimingDraft>;
