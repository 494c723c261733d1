import { getLocalDate } from '../../domain/time/localTime';
import type { LocalDate } from '../../types/fields';
import type { Formatter } from './formatter';

/** For the middle of a sentence: "08:30" today, otherwise "tomorrow, 08:30". */
export const formatNearbyTime = (instantMs: number, today: LocalDate, formatter: Formatter) =>
  getLocalDate(instantMs, formatter.timeZone) === today
    ? formatter.formatTimeOf(instantMs)
    : formatter.formatRelativeDateTime(instantMs, today, { isInline: true });
