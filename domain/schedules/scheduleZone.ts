import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import { getLocalDate, isKnownTimeZone, toTimestamp } from '../time/localTime';

/** The zone that `schedule` followed at `instantMs`, which later travel does not change. */
export function getTimeZoneAt(schedule: Schedule | null, instantMs: number, currentZone: string) {
  const timestamp = toTimestamp(instantMs);
  const timeZone = schedule?.earlierTimeZones.find(({ until }) => timestamp < until)?.timeZone;
  return timeZone && isKnownTimeZone(timeZone) ? timeZone : currentZone;
}

/** The current date in the schedules' zone, which under home time can differ from the phone's. */
export const getScheduleToday = (moment: { nowMs: number; scheduleTimeZone: string }): LocalDate =>
  getLocalDate(moment.nowMs, moment.scheduleTimeZone);
