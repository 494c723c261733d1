import { listDayEntries } from '../../domain/history/timeline';
import type { CompoundSummary, DueItem } from '../../domain/history/today';
import { toSlotReference } from '../../domain/schedules/slots';
import { isOpen } from '../../domain/schedules/slotStatus';
import { getLocalTime, resolveLocalTime } from '../../domain/time/localTime';
import type { LoggedRoutine, RootStackParamList } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { selectSlotContext, selectToday } from '../../store/selectors';
import type { LocalDate } from '../../types/fields';

/** Names only an open slot. The form matches an early log itself, since it may be an extra one. */
export const toLoggedRoutine = (item: DueItem | CompoundSummary): LoggedRoutine => ({
  compoundId: item.compound.id,
  ...('slot' in item && isOpen(item.slot) && { slot: toSlotReference(item.slot) }),
});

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
