import { useShallow } from 'zustand/react/shallow';

import { getTodayPlan, type TodayPlan } from '../../domain/history/today';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';

export function useTodayPlan(): TodayPlan {
  const records = useAppState(
    useShallow(({ compounds, schedules, sites, snoozedSlots }) => ({
      compounds,
      schedules,
      sites,
      snoozedSlots,
    })),
  );
  return getTodayPlan(records, useSlotContext());
}
