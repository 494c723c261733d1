import { useMemo } from 'react';

import { DAYS_PER_WEEK } from '../../constants/time';
import { listDayStatuses } from '../../domain/history/dayStatus';
import { addDays } from '../../domain/time/localTime';
import { useAppState } from '../../hooks/useAppStore';
import { createSlotSelector } from '../../store/selectors';
import type { LocalDate } from '../../types/fields';

function createStatusSelector(firstDate: LocalDate) {
  const week = { firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1) };
  return createSlotSelector((schedules, context) =>
    listDayStatuses(schedules, week, context).map(({ status }) => status),
  );
}

/** A minute tick that changes no status does not render the calling component. */
export function useWeekStatuses(firstDate: LocalDate) {
  const selectStatuses = useMemo(() => createStatusSelector(firstDate), [firstDate]);
  return useAppState(selectStatuses);
}
