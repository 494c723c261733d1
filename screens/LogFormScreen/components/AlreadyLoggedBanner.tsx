import { Banner } from '../../../components/feedback/Banner';
import type { SlotSelection } from '../../../domain/schedules/slotSelection';
import { countDaysBetween, getLocalDate } from '../../../domain/time/localTime';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';

const ALREADY_LOGGED_KEYS = ['alreadyLoggedToday', 'alreadyLoggedYesterday'] as const;

export function AlreadyLoggedBanner({ selection }: { selection: SlotSelection }) {
  const { t, timeZone, formatNearbyDate, formatTimeOf } = useFormatter();
  const today = useToday();
  if (!selection.conflictingLog) return null;

  const takenAtMs = Date.parse(selection.conflictingLog.takenAt);
  const date = getLocalDate(takenAtMs, timeZone);
  const key = selection.conflictingLog.isTimeKnown
    ? (ALREADY_LOGGED_KEYS[countDaysBetween(date, today)] ?? 'alreadyLoggedOn')
    : 'alreadyLoggedWithoutTime';
  return (
    <Banner
      title={t(`logForm.countsFor.${key}`, {
        date: formatNearbyDate(date, today),
        time: formatTimeOf(takenAtMs),
      })}
      text={
        selection.selectedAnswer?.slot === null ? t('logForm.countsFor.savedAsExtra') : undefined
      }
    />
  );
}
