import { type LocalDate, type LocalTime } from '../../types/fields';
import type { RecordTime } from '../../types/recordTime';
import { getLocalDate, getLocalTime, getUtcOffsetMs, isKnownTimeZone } from '../time/localTime';

/** `displayTimeZone` stands in where the log has no zone, or one that this phone does not know. */
export const getLogTimeZone = ({ timeZone }: RecordTime, displayTimeZone: string): string =>
  timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : displayTimeZone;

export const getLogDate = (log: RecordTime, displayTimeZone: string): LocalDate =>
  getLocalDate(Date.parse(log.takenAt), getLogTimeZone(log, displayTimeZone));

export const getLogTime = (log: RecordTime, displayTimeZone: string): LocalTime =>
  getLocalTime(Date.parse(log.takenAt), getLogTimeZone(log, displayTimeZone));

/** The log's zone if its clocks showed another time than `displayTimeZone`, otherwise null. */
export function findDifferingTimeZone(log: RecordTime, displayTimeZone: string): string | null {
  const timeZone = getLogTimeZone(log, displayTimeZone);
  if (timeZone === displayTimeZone) return null;
  const takenAtMs = Date.parse(log.takenAt);
  const isSameTime =
    getUtcOffsetMs(takenAtMs, timeZone) === getUtcOffsetMs(takenAtMs, displayTimeZone);
  return isSameTime ? null : timeZone;
}
