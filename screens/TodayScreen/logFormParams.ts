import { listDayEntries } from '../../domain/history/timeline';
import { getLocalTime, resolveLocalTime } from '../../domain/time/localTime';
import type { RootStackParamList } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { selectSlotContext, selectToday } from '../../store/selectors';
import type { LocalDate } from '../../types/fields';

/** On a past `date` the form opens at its first unlogged slot, or else at the current time of day. */
export function getLogFormParams(date: LocalDate, state: AppState): RootStackParamList['LogForm'] {
  if (date >= selectToday(state)) return undefined;
  const entry = listDayEntries(state.schedules, date, selectSlotContext(state)).find(
    (candidate) => 'slot' in candidate,
  );
  if (entry) return { compoundId: entry.compoundId, takenAtMs: entry.instantMs };
  const { nowMs, displayTimeZone } = state;
  const time = getLocalTime(nowMs, displayTimeZone);
  return { takenAtMs: resolveLocalTime(date, time, displayTimeZone) };
}
