import type { Schedule } from '../../types/schedule';
import { isKnownTimeZone, toTimestamp } from '../time/localTime';

/** The zone that `schedule` followed at `instantMs`, which later travel does not change. */
export function getTimeZoneAt(schedule: Schedule | null, instantMs: number, currentZone: string) {
  const timestamp = toTimestamp(instantMs);
  const timeZone = schedule?.earlierTimeZones.find(({ until }) => timestamp < until)?.timeZone;
  return timeZone && isKnownTimeZone(timeZone) ? timeZone : currentZone;
}
