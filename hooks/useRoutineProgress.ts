import { useMemo } from 'react';

import { getRoutineDuration, summarizeRecentWeeks } from '../domain/history/routineProgress';
import { createSlotSelector } from '../store/selectors';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

export function useRoutineProgress(compoundId: string) {
  const { firstWeekday } = useFormatter();
  const selectProgress = useMemo(
    () =>
      createSlotSelector((schedules, context) => ({
        duration: getRoutineDuration(compoundId, schedules, context),
        recentWeeks: summarizeRecentWeeks({ compoundId, firstWeekday }, schedules, context),
      })),
    [compoundId, firstWeekday],
  );
  return useAppState(selectProgress);
}
