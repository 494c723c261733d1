import { listDayEntries, type TimelineEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { LocalDate } from '../../types/fields';

export function useDayEntries(date: LocalDate): TimelineEntry[] {
  const schedules = useAppState((state) => state.schedules);
  return listDayEntries(schedules, date, useSlotContext());
}
