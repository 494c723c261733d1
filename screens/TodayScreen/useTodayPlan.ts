import { useShallow } from 'zustand/react/shallow';

import { type DueGroup, groupDueItems } from '../../domain/history/dueGroups';
import { getTodayPlan, type TodayPlan } from '../../domain/history/today';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';
import { selectAreRemindersOff } from '../../store/selectors';

export function useTodayPlan(): TodayPlan & { dueGroups: DueGroup[] } {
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
  const sameSitePairs = useAppState((state) => state.settings.sameSitePairs);
  const context = useSlotContext();
  const plan = getTodayPlan({ ...records, snoozedSlots }, context);
  const dueGroups = groupDueItems(plan.dueItems, sameSitePairs, {
    ...context,
    sites: records.sites,
  });
  return { ...plan, dueGroups };
}
