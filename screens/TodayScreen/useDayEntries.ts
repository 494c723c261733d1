import { getDateRange } from '../../domain/time/localTime';
import { listTimelineEntries, type TimelineEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { LocalDate } from '../../types/fields';

/** The logs and the unlogged slots of `date`, earliest first. */
export function useDayEntries(date: LocalDate): TimelineEntry[] {
  const context = useSlotContext();
  const schedules = useAppState((state) => state.schedules);
  const range = getDateRange(date, date, context.displayTimeZone);
  return listTimelineEntries(schedules, range, context, { includesUpcoming: true });
}
