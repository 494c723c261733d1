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
import { useFormatter } from '../../hooks/useFormatter';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { LocalDate } from '../../types/fields';

/** A number is incomplete while it is being typed, so its error waits for an attempt to save. */
const TEXT_FIELDS: (keyof TimingErrors)[] = ['interval', 'onDays', 'offDays'];

export function useTimingDraft(createDraft: () => TimingDraft, target: ScheduleTarget) {
  const { schedule } = target;
  const { t, decimalSeparator } = useFormatter();
  const slotContext = useSlotContext();
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);

  const previous = schedule && {
    timing: schedule,
    nextDate: findNextDate(schedule, schedule, slotContext),
  };
  const context = { ...slotContext, decimalSeparator, previous };
  const result = parseTimingDraft(draft, context);
  const timing = result.ok ? result.timing : null;

  const displayedDate =
    schedule && timing && draft.firstDate === null
      ? findNextDate(timing, schedule, slotContext)
      : resolveFirstDate(draft, context);

  const updateDraft = (changes: Partial<TimingDraft>) =>
    setDraft((current) => ({ ...current, ...changes }));

  /** Confirming the next date of a schedule is no change, so its anchor stays. */
  function selectDate(firstDate: LocalDate) {
    if (!schedule || firstDate !== displayedDate) updateDraft({ firstDate });
  }

  function getError(field: keyof TimingErrors): string | undefined {
    if (result.ok || (invalidSubmitCount === 0 && TEXT_FIELDS.includes(field))) return undefined;
    const errorCode = result.errors[field];
    return errorCode && t(`routines.timing.errors.${errorCode}`);
  }

  return {
    draft,
    result,
    invalidSubmitCount,
    weekdays: resolveWeekdays(draft, context),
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
