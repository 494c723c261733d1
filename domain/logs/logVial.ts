import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';

import type { LocalDate } from '../../types/fields';
import { findPreselectedVial, isUsable, type VialStatus } from '../supplies/vials';

type LinkWarning =
  { type: 'expired'; expiresAt: LocalDate } | { type: 'exceedsRemainder'; remainingMl: number };

/** The vials that a log may link, usable ones first. `linkedVialId` is listed in any state. */
export function listLinkableVials(statuses: VialStatus[], linkedVialId: string | null) {
  const isLinkable = (status: VialStatus) =>
    isUsable(status) || status.state === 'expired' || status.vial.id === linkedVialId;
  return orderBy(
    statuses.filter(isLinkable),
    [isUsable, ({ vial }) => vial.openedAt],
    ['desc', 'desc'],
  );
}

export const findVialForNewLog = (statuses: VialStatus[], logDate: LocalDate): VialStatus | null =>
  findPreselectedVial(statuses.filter(({ vial }) => vial.openedAt <= logDate));

/** The newest vial, where none is usable. Archiving it ends the offer of a new one. */
export function findVialToReplace(statuses: VialStatus[]): VialStatus | null {
  if (statuses.some(isUsable)) return null;
  const newestVial = maxBy(statuses, ({ vial }) => `${vial.openedAt} ${vial.createdAt}`);
  return newestVial && newestVial.state !== 'archived' ? newestVial : null;
}

export function findReplacementReason(statuses: VialStatus[]): 'empty' | 'expired' | null {
  const state = findVialToReplace(statuses)?.state;
  return state === 'empty' || state === 'expired' ? state : null;
}

/** `status` must leave out the log's own share of the vial. */
export function listLinkWarnings(
  { vial, unit, remainingAmount }: VialStatus,
  log: { date: LocalDate; volumeMl: number | null },
): LinkWarning[] {
  const warnings: LinkWarning[] = [];
  if (vial.expiresAt && vial.expiresAt < log.date) {
    warnings.push({ type: 'expired', expiresAt: vial.expiresAt });
  }
  if (unit === 'ml' && log.volumeMl !== null && log.volumeMl > remainingAmount) {
    warnings.push({ type: 'exceedsRemainder', remainingMl: remainingAmount });
  }
  return warnings;
}
