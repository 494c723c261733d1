import { getLocalDate } from '../../domain/time/localTime';
import type { VialStatus } from '../../domain/supplies/vials';
import type { LocalDate } from '../../types/fields';
import type { Formatter } from './formatter';

/** "Opened 6 Dec", "Expires 27 Jan" and "Last used 25 Dec"; null where the vial has no such date. */
export function formatVialDates(
  { vial, lastUsedAt }: VialStatus,
  today: LocalDate,
  { t, timeZone, formatNearbyDate }: Formatter,
) {
  const formatLine = (key: 'opened' | 'expires' | 'expired' | 'lastUsed', date: LocalDate) =>
    t(`vials.${key}`, { date: formatNearbyDate(date, today, 'dayMonth') });
  const { openedAt, expiresAt } = vial;
  return {
    opened: formatLine('opened', openedAt),
    expiry: expiresAt && formatLine(expiresAt < today ? 'expired' : 'expires', expiresAt),
    lastUsed: lastUsedAt && formatLine('lastUsed', getLocalDate(Date.parse(lastUsedAt), timeZone)),
  };
}

/** Null where the vial follows its compound's concentration. */
export const formatOwnConcentration = ({ vial }: VialStatus, { formatConcentration }: Formatter) =>
  vial.concentrationMgPerMl === null ? null : formatConcentration(vial.concentrationMgPerMl);
