export const MAX_NAME_LENGTH = 80;
export const MAX_AMOUNT_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;
export const MAX_NOTE_LENGTH = 1000;

export const MIN_CONCENTRATION_MG_PER_ML = 1;
export const MAX_CONCENTRATION_MG_PER_ML = 1000;

export const MIN_INTERVAL_HOURS = 24;
export const MAX_CUSTOM_INTERVAL_HOURS = 720;
export const MAX_LONG_INTERVAL_COUNTS = { days: 365, weeks: 52, months: 12 };
export const INTERVAL_STEP_HOURS = 12;
export const MAX_CYCLE_DAY_COUNT = 365;
export const MAX_CYCLE_WEEK_COUNT = 52;
export const MAX_TIMES_PER_DAY = 4;
export const MAX_ADVANCE_REMINDER_DAY_COUNT = 90;

export const MAX_FUTURE_LOG_MINUTES = 5;

/** The dates that a picker offers and a backup may hold. A reset clock shows the first, west of UTC. */
export const MIN_DATE = '1969-12-31';
export const MAX_DATE = '2099-12-31';

/** Android cannot read back a value over 2 MB. */
export const MAX_STORED_VALUE_BYTES = 1_800_000;
/** A save rewrites one page, so a page stays far below `MAX_STORED_VALUE_BYTES` where it can. */
export const RECORDS_PER_PAGE = 250;

export const DEFAULT_LOW_THRESHOLD = 2;
export const EXPIRY_WARNING_DAY_COUNT = 3;
export const MAX_USE_WITHIN_DAY_COUNT = 3650;
export const MAX_REFILL_VIAL_COUNT = 100;
export const MAX_DEAD_SPACE_ML = 1;
export const MAX_PIECES_PER_INJECTION = 20;
export const MAX_REORDER_LEAD_DAY_COUNT = 180;

export const FREE_SCHEDULE_LIMIT = 1;
export const FREE_VIAL_LIMIT = 2;

export const MAX_IMPORT_SIZE_BYTES = 20_000_000;
export const MAX_IMPORT_UNPACKED_BYTES = 100_000_000;
export const MAX_IMPORT_ROW_COUNT = 100_000;
/** Distinct compound or site names in one file. More than this means a wrongly matched column. */
export const MAX_IMPORT_NAME_COUNT = 100;
