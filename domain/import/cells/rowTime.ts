import memoize from 'lodash/memoize';

import { MINUTE_MS, UNKNOWN_TIME } from '../../../constants/time';
import type { LocalDate } from '../../../types/fields';
import type { RecordTime } from '../../../types/recordTime';
import { isTooFarInFuture } from '../../schedules/recentLog';
import {
  getLocalDate,
  isKnownTimeZone,
  resolveLocalTime,
  resolveWallClock,
  toEpochDay,
  toTimestamp,
} from '../../time/localTime';
import { type OmittedRow, omitRow, type RowPosition } from '../importRow';
import type { DateCell, DateOrder } from './dateCell';

type Moment = { nowMs: number; timeZone: string };

/** Each check constructs an `Intl.DateTimeFormat`. */
const isKnownZone = memoize(isKnownTimeZone);

/** Null where `instantMs` is in the future. */
export const toKnownTime = (instantMs: number, { nowMs, timeZone }: Moment): RecordTime | null =>
  isTooFarInFuture(instantMs, nowMs)
    ? null
    : { takenAt: toTimestamp(instantMs), isTimeKnown: true, timeZone };

/** Noon of `date`, or now if that is earlier. */
export const toUnknownTime = (date: LocalDate, { nowMs, timeZone }: Moment): RecordTime => ({
  takenAt: toTimestamp(Math.min(resolveLocalTime(date, UNKNOWN_TIME, timeZone), nowMs)),
  isTimeKnown: false,
  timeZone,
});

function resolveDate(date: LocalDate, timeOfDayMs: number | null, moment: Moment) {
  if (date > getLocalDate(moment.nowMs, moment.timeZone)) return null;
  if (timeOfDayMs === null) return toUnknownTime(date, moment);
  const minuteOfDay = Math.floor(timeOfDayMs / MINUTE_MS);
  const minuteMs = resolveWallClock(toEpochDay(date), minuteOfDay, moment.timeZone);
  return toKnownTime(minuteMs + (timeOfDayMs % MINUTE_MS), moment);
}

type TimeSource = {
  position: RowPosition;
  text: string;
  cell: DateCell | null;
  /** The phone's zone stands in for one that is empty or unknown. */
  zone: string;
  order?: DateOrder;
  /** From a column of its own. It replaces the time in `cell`. */
  timeOfDayMs?: number | null;
};

/** The time of a row, or the reason that the row is left out. */
export function resolveRowTime(source: TimeSource, context: Moment): RecordTime | OmittedRow {
  const { position, text, cell, zone, order } = source;
  if (!cell) return omitRow(position, text ? 'notADate' : 'noDate', text);
  const moment = {
    nowMs: context.nowMs,
    timeZone: zone && isKnownZone(zone) ? zone : context.timeZone,
  };
  const futureRow = omitRow(position, 'futureDate', text);
  if (cell.type === 'instant') return toKnownTime(cell.instantMs, moment) ?? futureRow;

  const date = cell.type === 'wallClock' ? cell.date : order && cell.dates[order];
  if (!date) return omitRow(position, 'notADate', text);
  return resolveDate(date, source.timeOfDayMs ?? cell.timeOfDayMs, moment) ?? futureRow;
}
