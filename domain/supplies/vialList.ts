import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import type { LocalDate } from '../../types/fields';
import type { Vial } from '../../types/vial';
import { canAddVial, type LimitRecords } from '../subscription/limits';
import { getVialStatus, isUsable, type VialStatus } from './vials';

/** Usable vials come low first, then oldest first. Finished ones come newest first, archived last. */
export function groupVials(statuses: VialStatus[]) {
  const [usableVials, finishedVials] = partition(statuses, isUsable);
  return {
    usableVials: orderBy(usableVials, [
      ({ state }) => state !== 'low',
      ({ vial }) => vial.openedAt,
    ]),
    finishedVials: orderBy(
      finishedVials,
      [({ state }) => state === 'archived', ({ vial }) => vial.openedAt],
      ['asc', 'desc'],
    ),
  };
}

/** An empty or expired vial does not count toward the free limit, so it can always return. */
export function canUnarchiveVial(vial: Vial, records: LimitRecords, today: LocalDate): boolean {
  const status = getVialStatus({ ...vial, archivedAt: null }, records.logIndex, today);
  return !isUsable(status) || canAddVial(records, today);
}
