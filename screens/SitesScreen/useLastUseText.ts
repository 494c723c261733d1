import { countDaysBetween, getLocalDate } from '../../domain/time/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

const MAX_RELATIVE_DAY_COUNT = 30;

/** "6 days ago" for a recent use, the date for an older one, and null for none. */
export function useLastUseText(lastUsedAt: string | null): string | null {
  const { timeZone, formatDaysAgo, formatNearbyDate } = useFormatter();
  const today = useToday();
  if (!lastUsedAt) return null;
  const date = getLocalDate(Date.parse(lastUsedAt), timeZone);
  return countDaysBetween(date, today) > MAX_RELATIVE_DAY_COUNT
    ? formatNearbyDate(date, today, 'dayMonth')
    : formatDaysAgo(Date.parse(lastUsedAt), today);
}
