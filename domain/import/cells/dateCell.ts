import { DateTime } from 'luxon';

import { MIN_DATE } from '../../../constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../constants/time';
import type { LocalDate } from '../../../types/fields';
import { toLocalDate } from '../../time/localTime';
import { toWords, type Vocabulary } from '../vocabulary';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A null `timeOfDayMs` is a date without a time. */
export type WallClock = { date: LocalDate; timeOfDayMs: number | null };

export type DateCell =
  | { type: 'instant'; instantMs: number }
  | ({ type: 'wallClock' } & WallClock)
  /** Three numbers, with the date that they mean in each order. */
  | { type: 'unordered'; dates: Record<DateOrder, LocalDate | null>; timeOfDayMs: number | null };

const INSTANT_PATTERN = /^(\d{4}-\d\d-\d\d)[t ]([\d:.]+) ?(z|utc|[+-]\d\d:?\d\d)$/;
/** `20:05`, `20:05:33`, `8:05 pm`, `8 p.m.`, `20h05` or `20 Uhr` */
const TIME_PATTERN =
  /\b(\d{1,2})(?:[:h](\d\d)(?::(\d\d(?:\.\d+)?))?|(?=\s*(?:[ap]\.? ?m|h|uhr)\b))\s*(?:([ap])\.? ?m\b\.?|h\b|uhr\b)?/;
/** A spreadsheet's day number, which shows where a date cell has lost its format. */
const SERIAL_PATTERN = /^\d{5}(?:[.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;

const normalizeText = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

function toDate(yearText = '', month: unknown, day: unknown): LocalDate | null {
  if (!/^(\d\d){1,2}$/.test(yearText)) return null;
  const year = Number(yearText.padStart(4, '20'));
  const date = DateTime.utc(year, Number(month), Number(day)).toISODate();
  return date !== null && date > MIN_DATE ? date : null;
}

function toTimeOfDayMs([, hourText, minute = '0', second = '0', meridiem]: RegExpExecArray) {
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) >= 60) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return hourOfDay * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(Number(second) * 1000);
}

/** The milliseconds since midnight. `20.05` is a time only here, in a cell of its own. */
export function parseTimeCell(text: string): number | null {
  const timeText = normalizeText(text).replace(/^([1-9]|\d\d)\.(\d\d)\b/, '$1:$2');
  const match = TIME_PATTERN.exec(timeText);
  return match?.[0] === timeText ? toTimeOfDayMs(match) : null;
}

function parseSerial(text: string): DateCell | null {
  const minuteCount = Math.round(
    ((Number(text.replace(',', '.')) - SERIAL_OF_1970) * DAY_MS) / MINUTE_MS,
  );
  const wallClockMs = minuteCount * MINUTE_MS;
  if (wallClockMs < 0) return null;
  const date = toLocalDate(Math.floor(wallClockMs / DAY_MS));
  return { type: 'wallClock', date, timeOfDayMs: wallClockMs % DAY_MS || null };
}

function splitDate(text: string, { months, dateFillerWords }: Vocabulary) {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)\b/, '$1 $2 $3').match(/\d+/g) ?? [];
  const words = toWords(text.replace(/\d/g, ' '));
  // "mar" is a weekday as well as a month, and a weekday comes first.
  const monthWord = numbers.length < 3 ? words.findLast((word) => months.has(word)) : undefined;
  const hasOtherWords = words.some((word) => word !== monthWord && !dateFillerWords.has(word));
  return hasOtherWords ? null : { numbers, month: months.get(monthWord ?? '') };
}

function parseDate(text: string, timeOfDayMs: number | null, vocabulary: Vocabulary) {
  const { numbers = [], month } = splitDate(text, vocabulary) ?? {};
  if (numbers.length !== (month ? 2 : 3)) return null;
  const [first = '', second, third] = numbers;
  const toCell = (date: LocalDate | null): DateCell | null =>
    date === null ? null : { type: 'wallClock', date, timeOfDayMs };

  if (first.length === 4) return toCell(toDate(first, month ?? second, third ?? second));
  if (month) return toCell(toDate(second, month, first));
  const dates = {
    dayFirst: toDate(third, second, first),
    monthFirst: toDate(third, first, second),
    yearFirst: /\b\d\d-\d\d-\d\d\b/.test(text) ? toDate(first, second, third) : null,
  };
  const isDate = Object.values(dates).some(Boolean);
  return isDate ? ({ type: 'unordered', dates, timeOfDayMs } satisfies DateCell) : null;
}

/** Null unless `text` has a day, a month and a year, and nothing that it cannot account for. */
export function parseDateCell(cellText: string, vocabulary: Vocabulary): DateCell | null {
  const text = normalizeText(cellText);
  if (SERIAL_PATTERN.test(text)) return parseSerial(text);

  const [, date, time, offset] = INSTANT_PATTERN.exec(text) ?? [];
  if (offset) {
    const isoText = `${date}T${time}${offset.replace(/z|utc/, 'Z')}`;
    const instantMs = DateTime.fromISO(isoText, { zone: 'utc' }).toMillis();
    return instantMs >= 0 ? { type: 'instant', instantMs } : null;
  }

  const spacedText = text.replace(/(\d)t(\d)/, '$1 $2');
  const timeMatch = TIME_PATTERN.exec(spacedText);
  const timeOfDayMs = timeMatch && toTimeOfDayMs(timeMatch);
  if (timeMatch && timeOfDayMs === null) return null;
  // A spreadsheet pads a date without a time to midnight.
  return parseDate(spacedText.replace(TIME_PATTERN, ' '), timeOfDayMs || null, vocabulary);
}

/** "October" or "October 2026" */
export function isMonthHeading(text: string, vocabulary: Vocabulary): boolean {
  const { numbers = [], month } = splitDate(text, vocabulary) ?? {};
  return month !== undefined && numbers.every((number) => number.length === 4);
}
