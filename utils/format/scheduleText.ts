import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import range from 'lodash/range';

import { HOURS_PER_WEEK, MINUTE_MS } from '../../constants/time';
import {
  getAnchorDay,
  getWeekdays,
  hasHalfDayInterval,
  listOccurrences,
} from '../../domain/schedules/timing';
import { toTimestamp, toWeekday } from '../../domain/time/localTime';
import type { LocalTime } from '../../types/fields';
import type { Timing, Weekday } from '../../types/schedule';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

/** The weekday and time of the two injections between which a half-day interval alternates. */
function listAlternatingOccurrences(timing: Timing) {
  const anchorDay = getAnchorDay(timing);
  return range(anchorDay, anchorDay + timing.intervalHours / 24 + 1)
    .flatMap((epochDay) =>
      listOccurrences(timing, epochDay).map(({ minuteOfDay }) => ({
        weekday: toWeekday(epochDay),
        time: toTimestamp(minuteOfDay * MINUTE_MS).slice(11, 16),
      })),
    )
    .slice(0, 2);
}

const formatWeekdayTime = (weekdays: Weekday[], time: LocalTime, formatter: Formatter) =>
  formatter.t('routines.card.weekdayTime', {
    weekday: formatter.formatList(weekdays.map((day) => formatter.formatWeekday(day, 'short'))),
    time: formatter.formatTime(time),
  });

/** The frequency and the times of day. */
function listMainDetails(timing: Timing, formatter: Formatter): string[] {
  const { formatDate, formatFrequency, formatList, formatTime } = formatter;
  const { intervalHours, reminderTime } = timing;
  const frequency = formatFrequency(timing);
  if (timing.frequency === 'once') {
    return [frequency, formatDate(timing.anchorDate, 'dayMonthYear'), formatTime(reminderTime)];
  }
  if (hasHalfDayInterval(timing)) {
    const occurrences = listAlternatingOccurrences(timing);
    return intervalHours === HOURS_PER_WEEK / 2
      ? [
          formatList(
            occurrences.map(({ weekday, time }) => formatWeekdayTime([weekday], time, formatter)),
          ),
        ]
      : [frequency, formatList(occurrences.map(({ time }) => formatTime(time)))];
  }

  const weekdayTimes = Object.entries(groupBy(timing.weekdayTimes, 'time')).map(([time, entries]) =>
    formatWeekdayTime(
      entries.map(({ weekday }) => weekday),
      time,
      formatter,
    ),
  );
  const hasFixedWeekday =
    intervalHours === HOURS_PER_WEEK && !getWeekdays(timing) && !timing.countsFromLastLog;
  const times = hasFixedWeekday
    ? formatWeekdayTime([toWeekday(getAnchorDay(timing))], reminderTime, formatter)
    : formatList(
        [reminderTime, ...timing.extraReminderTimes].sort().map((time) => formatTime(time)),
      );
  return [frequency, times, ...weekdayTimes];
}

/** "from the last injection" and "8 weeks on, 4 off", where they apply. */
export const listScheduleOptions = ({ countsFromLastLog, weekCycle }: Timing, { t }: Formatter) =>
  compact([
    countsFromLastLog && t('format.frequency.fromLastLog'),
    weekCycle &&
      t('format.frequency.weekCycle', {
        count: weekCycle.onWeekCount,
        offWeekCount: weekCycle.offWeekCount,
      }),
  ]);

/** "Thu 08:00 and Sun 20:00", "Weekly · Mon 08:00" or "Daily · 21:00". Null is "As needed". */
export const formatSchedule = (timing: Timing | null, formatter: Formatter): string =>
  timing
    ? joinDetails([
        ...listMainDetails(timing, formatter),
        ...listScheduleOptions(timing, formatter),
      ])
    : formatter.formatFrequency(null);
