import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { MINUTE_MS } from '../../constants/time';
import { toTimestamp, toWeekday } from '../../domain/time/localTime';
import { getAnchorDay, getWeekdays, listOccurrences } from '../../domain/schedules/timing';
import type { Timing } from '../../types/schedule';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';

const WEEK_HOURS = 168;

/** The weekday and time of each injection in the first `dayCount` days of `timing`. */
function listFirstOccurrences(timing: Timing, dayCount: number) {
  const anchorDay = getAnchorDay(timing);
  return range(anchorDay, anchorDay + dayCount).flatMap((epochDay) =>
    listOccurrences(timing, anchorDay, epochDay).map(({ minuteOfDay }) => ({
      weekday: toWeekday(epochDay),
      time: toTimestamp(minuteOfDay * MINUTE_MS).slice(11, 16),
    })),
  );
}

/** "Thu 08:00 and Sun 20:00", "Weekly · Mon 08:00" or "Daily · 21:00". Null is "As needed". */
export function formatSchedule(timing: Timing | null, formatter: Formatter): string {
  const { t, formatFrequency, formatList, formatTime, formatWeekday } = formatter;
  const frequency = formatFrequency(timing);
  if (!timing) return frequency;

  const { intervalHours } = timing;
  if (!getWeekdays(timing) && [WEEK_HOURS, WEEK_HOURS / 2].includes(intervalHours)) {
    const weekdayTimes = formatList(
      listFirstOccurrences(timing, 7).map(({ weekday, time }) =>
        t('routines.card.weekdayTime', {
          weekday: formatWeekday(weekday, 'short'),
          time: formatTime(time),
        }),
      ),
    );
    return intervalHours === WEEK_HOURS ? joinDetails([frequency, weekdayTimes]) : weekdayTimes;
  }

  // A week beyond one interval holds every weekday and both times of a half-day interval.
  const occurrences = listFirstOccurrences(timing, Math.ceil(intervalHours / 24) + 7);
  const times = uniq(occurrences.map(({ time }) => time)).map((time) => formatTime(time));
  return joinDetails([frequency, formatList(times)]);
}
