import { MAX_DATE, MIN_DATE } from '../../constants/limits';

/** Instants, calendar dates and slot keys, all of which start with a date. */
const DATED_FIELD_PATTERN = /(?:At|On|Until|[dD]ate|[sS]lotKeys?)$/;

/** A schedule that spans centuries would slow every screen, and a change in 2999 win every merge. */
export function isPlausibleDate(text: string): boolean {
  const date = text.slice(0, MIN_DATE.length);
  return date >= MIN_DATE && date <= MAX_DATE;
}

/** The dotted path of the first date in a valid `record` that is not plausible. */
export function findImplausibleDatePath(record: object, arrayField = ''): string | null {
  for (const [key, value] of Object.entries(record)) {
    const field = arrayField || key;
    if (typeof value === 'string') {
      if (DATED_FIELD_PATTERN.test(field) && !isPlausibleDate(value)) return key;
    } else if (typeof value === 'object' && value !== null) {
      const path = findImplausibleDatePath(value, Array.isArray(value) ? field : '');
      if (path) return `${key}.${path}`;
    }
  }
  return null;
}
