import type { DueItem } from '../../domain/history/today';
import { getLocalDate, getLocalTime } from '../../domain/time/localTime';
import type { LocalDate } from '../../types/fields';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';
import { formatZoneName } from './logZoneText';

/** "02:00 here, 08:00 Berlin time", "Week 3 of 8" or "On a break until 4 Mar". Often empty. */
export function formatScheduleNote(
  { slot: { dueAtMs }, homeTimeZone, cycleStatus }: DueItem,
  today: LocalDate,
  formatter: Formatter,
): string {
  const { t, timeZone, formatNearbyDate, formatTime, formatTimeOf } = formatter;
  return joinDetails([
    homeTimeZone &&
      t('homeTime.bothTimes', {
        localTime: formatTimeOf(dueAtMs),
        homeTime: formatTime(getLocalTime(dueAtMs, homeTimeZone)),
        zone: formatZoneName(homeTimeZone, formatter),
      }),
    cycleStatus?.type === 'week' &&
      t('format.frequency.cycleWeek', { week: cycleStatus.week, weekCount: cycleStatus.weekCount }),
    cycleStatus?.type === 'break' &&
      t('format.frequency.onBreak', {
        date: formatNearbyDate(getLocalDate(dueAtMs, timeZone), today, 'dayMonth'),
      }),
  ]);
}
