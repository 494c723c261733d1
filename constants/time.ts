export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
export const HOURS_PER_WEEK = 168;
/** The time of day at which a record with an unknown time is stored. */
export const UNKNOWN_TIME = '12:00';
/** No two zones are further apart than this. */
export const MAX_ZONE_DIFFERENCE_MS = 2 * DAY_MS;
/** The longest time between the ends of the two taps of a double tap. */
export const DOUBLE_TAP_MS = 400;
