import { useShallow } from 'zustand/react/shallow';

import { getTodayPlan, type TodayPlan } from '../../domain/history/today';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';
import { selectAreRemindersOff } from '../../store/selectors';

export function useTodayPlan(): TodayPlan {
  const records = useAppState(
    useShallow(({ compounds, schedules, sites, snoozedSlots }) => ({
      compounds,
      schedules,
      sites,
      snoozedSlots,
    })),
  );
  // While reminders are off, a card must not promise the time of a snoozed one.
  const snoozedSlots = useAppState(selectAreRemindersOff) ? [] : records.snoozedSlots;
  return getTodayPlan({ ...records, snoozedSlots }, useSlotContext());
}
