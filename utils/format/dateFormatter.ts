import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';

import { MINUTE_MS, MINUTES_PER_DAY } from '../../constants/time';
import { addDays, countDaysBetween, getLocalDate, getLocalTime } from '../../domain/time/localTime';
import type { LocalDate, LocalTime } from '../../types/fields';
import type { RecordTime } from '../../types/recordTime';
import type { Weekday } from '../../types/schedule';
import type { DisplayOptions } from '../i18n/displayOptions';

const SUNDAY_DATE = '2024-01-07';

const DATE_STYLES = {
  /** 14 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 14 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} as const;

/** With `hour12: true`, a region that uses 24 hours can show noon as "0:30 pm". */
const TWELVE_HOUR_STYLE = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' } as const;

const STYLES_WITH_YEAR = { dayMonth: 'dayMonthYear', short: 'dayMonthYear', long: 'full' } as const;
const ADJACENT_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

type DateStyle = keyof typeof DATE_STYLES;
type YearlessStyle = keyof typeof STYLES_WITH_YEAR;
/** `isInline` is for the middle of a sentence: "today" in place of "Today". */
type RelativeOptions = { style?: YearlessStyle; isInline?: boolean };

export function createDateFormatter(t: TFunction, options: DisplayOptions) {
  const { languageTag, timeZone, uses24HourClock } = options;

  /** Formats wall-clock values in UTC, so that no zone can shift them. */
  const getFormat = memoize(
    (style: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(languageTag, { ...style, timeZone: 'UTC' }),
  );
  const formatIso = (text: string, style: Intl.DateTimeFormatOptions) =>
    getFormat(style).format(Date.parse(text));

  const formatDate = memoize(
    (date: LocalDate, style: DateStyle): string => formatIso(date, DATE_STYLES[style]),
    (date, style) => `${date} ${style}`,
  );

  const formatTime = memoize((time: LocalTime): string =>
    uses24HourClock ? time : formatIso(`${SUNDAY_DATE}T${time}Z`, TWELVE_HOUR_STYLE),
  );

  const formatTimeOf = (instantMs: number) => formatTime(getLocalTime(instantMs, timeZone));

  const formatWeekday = (weekday: Weekday, width: 'long' | 'short' | 'narrow') =>
    formatDate(addDays(SUNDAY_DATE, weekday), `${width}Weekday`);

  /** "Thu 14". `Intl` puts the number first in US English. */
  const formatWeekdayAndDay = (date: LocalDate) =>
    t('format.weekdayDay', {
      weekday: formatDate(date, 'shortWeekday'),
      day: Number(date.slice(8)),
    });

  /** Adds the year where it is not the current one. */
  function formatNearbyDate(date: LocalDate, today: LocalDate, style: YearlessStyle = 'short') {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? style : STYLES_WITH_YEAR[style]);
  }

  /** "Today", "Yesterday", "Tomorrow" or the date. */
  function formatRelativeDate(date: LocalDate, today: LocalDate, relative: RelativeOptions = {}) {
    const key = ADJACENT_DAY_KEYS[countDaysBetween(today, date) + 1];
    if (!key) return formatNearbyDate(date, today, relative.style);
    return relative.isInline ? t(`format.${key}Inline`) : t(`format.${key}`);
  }

  /** "Today, 08:00" */
  const formatRelativeDateTime = (
    instantMs: number,
    today: LocalDate,
    relative?: RelativeOptions,
  ) =>
    t('format.dateTime', {
      date: formatRelativeDate(getLocalDate(instantMs, timeZone), today, relative),
      time: formatTimeOf(instantMs),
    });

  /** "Today, 08:00", or "Today" where the time is unknown. */
  const formatRecordTime = (
    { takenAt, isTimeKnown }: RecordTime,
    today: LocalDate,
    relative?: RelativeOptions,
  ) =>
    isTimeKnown
      ? formatRelativeDateTime(Date.parse(takenAt), today, relative)
      : formatRelativeDate(getLocalDate(Date.parse(takenAt), timeZone), today, relative);

  /** "today", "yesterday" or "6 days ago" */
  function formatDaysAgo(instantMs: number, today: LocalDate): string {
    const date = getLocalDate(instantMs, timeZone);
    const count = countDaysBetween(date, today);
    return count > 1
      ? t('format.daysAgo', { count })
      : formatRelativeDate(date, today, { isInline: true });
  }

  /** The two largest units: "40 min", "13 h 40 min" or "2 days 4 h". */
  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.floor(durationMs / MINUTE_MS);
    const count = Math.floor(totalMinutes / MINUTES_PER_DAY);
    const hours = Math.floor(totalMinutes / 60) % 24;
    const minutes = totalMinutes % 60;
    if (count) return hours ? t('format.daysHours', { count, hours }) : t('format.days', { count });
    if (!hours) return t('format.minutes', { minutes });
    return minutes ? t('format.hoursMinutes', { hours, minutes }) : t('format.hours', { hours });
  }

  return {
    formatDate,
    formatNearbyDate,
    formatRelativeDate,
    formatRelativeDateTime,
    formatRecordTime,
    formatDaysAgo,
    formatDuration,
    formatTime,
    formatTimeOf,
    formatWeekday,
    formatWeekdayAndDay,
  };
}

export type DateFormatter = ReturnType<typeof createDateFormatter>;
