import * as v from 'valibot';

const MAX_ID_LENGTH = 64;
const DATE_PATTERN = '(?:19|2\\d)\\d\\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const TIME_PATTERN = '(?:[01]\\d|2[0-3]):[0-5]\\d';

/** Whether the `YYYY-MM-DD` that starts `text` exists. `DATE_PATTERN` allows 31 days in any month. */
export function isCalendarDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day <= 28) return true;
  const monthIndex = Number(text.slice(5, 7)) - 1;
  return new Date(Date.UTC(Number(text.slice(0, 4)), monthIndex, day)).getUTCDate() === day;
}

const createPattern = (pattern: string) => new RegExp(`^${pattern}$`);

const createDatedSchema = (pattern: RegExp) =>
  v.pipe(v.string(), v.regex(pattern), v.check(isCalendarDate));

/** Counts code points, so that an emoji is one character. */
export const countCharacters = (text: string): number => [...text].length;

export const createTextSchema = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.check((text) => text.length <= maxLength || countCharacters(text) <= maxLength),
  );

export const IdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_ID_LENGTH));

/** The format of `Date.prototype.toISOString`, so that string order is chronological order. */
export const TIMESTAMP_PATTERN = createPattern(
  `${DATE_PATTERN}T${TIME_PATTERN}:[0-5]\\d\\.\\d{3}Z`,
);
export const TimestampSchema = createDatedSchema(TIMESTAMP_PATTERN);
/** The `updatedAt` of a record that the user has not changed, or that has not been committed yet. */
export const ZERO_TIMESTAMP = '1970-01-01T00:00:00.000Z';
export const LocalDateSchema = createDatedSchema(createPattern(DATE_PATTERN));
export const LocalTimeSchema = v.pipe(v.string(), v.regex(createPattern(TIME_PATTERN)));
export const SlotKeySchema = createDatedSchema(createPattern(`${DATE_PATTERN}#(?:[1-9]?\\d)`));

export const NonNegativeNumberSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const PositiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** A calendar date without a zone, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, `HH:mm`. */
export type LocalTime = string;
