import {
  addObservationEntries,
  type HistoryEntry,
  listDayEntries,
} from '../../domain/history/timeline';
import { getDateRange } from '../../domain/time/localTime';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';
import { selectObservations } from '../../store/measurementSelectors';
import type { LocalDate } from '../../types/fields';

/** The injections, measurements and notes of `date`, earliest first. */
export function useDayEntries(date: LocalDate): HistoryEntry[] {
  const schedules = useAppState((state) => state.schedules);
  const observations = useAppState(selectObservations);
  const context = useSlotContext();
  const range = getDateRange(date, date, context.displayTimeZone);
  return addObservationEntries(listDayEntries(schedules, date, context), observations, range);
}
