import { findDifferingTimeZone } from '../../domain/logs/logTimeZone';
import { getLocalDate, getLocalTime } from '../../domain/time/localTime';
import type { RecordTime } from '../../types/recordTime';
import type { Formatter } from './formatter';

/** "New York time" for `America/New_York`. */
export const formatZoneName = (timeZone: string, { t }: Formatter): string =>
  t('history.entry.zoneName', {
    city: timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' '),
  });

/** "Thu 14 Jan, 20:00 Berlin time". Empty where the phone's zone shows the same time. */
export function describeLogTimeZone(log: RecordTime, formatter: Formatter): string {
  const timeZone = findDifferingTimeZone(log, formatter.timeZone);
  if (timeZone === null || !log.isTimeKnown) return '';
  const takenAtMs = Date.parse(log.takenAt);
  return formatter.t('history.entry.otherTimeZone', {
    date: formatter.formatDate(getLocalDate(takenAtMs, timeZone), 'short'),
    time: formatter.formatTime(getLocalTime(takenAtMs, timeZone)),
    zone: formatZoneName(timeZone, formatter),
  });
}
