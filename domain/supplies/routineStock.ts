import orderBy from 'lodash/orderBy';

import { DAYS_PER_WEEK } from '../../constants/time';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Vial } from '../../types/vial';
import { findVialToReplace, listVialsByNextUse } from '../logs/logVial';
import { addDays } from '../time/localTime';
import { listRefills, listSealedVials, type Refill } from './sealedVials';
import type { StockContext } from './stock';
import { findVialChange, type VialChange } from './vialChange';
import {
  isExpiringSoon,
  isUsable,
  listCompoundVials,
  listVialStatuses,
  type VialStatus,
} from './vials';

/** A compound's vials, as Today and Vials show them. */
export type RoutineStock = {
  compound: Compound;
  /** The current vial first, then the oldest. */
  usableVials: VialStatus[];
  /** Those that can still be opened, the next one first. */
  sealedVials: Vial[];
  refills: Refill[];
  /** The sealed vial to offer, once every usable one is about to end. */
  vialToOpen: Vial | null;
  vialToReplace: VialStatus | null;
  /** Set while the next log would follow an expired vial, or have another concentration. */
  change: VialChange | null;
};

/** An untouched vial is not about to end, although one with few doses is low from the start. */
function isAboutToEnd(status: VialStatus, today: LocalDate): boolean {
  const isRunningOut = status.state === 'low' || status.remainingDoseCount === 0;
  const isTouched = status.remainingAmount < status.totalAmount;
  return (isRunningOut && isTouched) || isExpiringSoon(status, today);
}

function findNotableChange(currentVial: VialStatus, statuses: VialStatus[], context: StockContext) {
  const { id: vialId, compoundId, concentrationMgPerMl } = currentVial.vial;
  const change = findVialChange({ compoundId, vialId, concentrationMgPerMl }, statuses, context);
  return change?.concentrations || change?.previousVial?.state === 'expired' ? change : null;
}

export function getRoutineStock(
  compound: Compound,
  vials: Vial[],
  context: StockContext,
): RoutineStock {
  const statuses = listVialStatuses(listCompoundVials(vials, compound.id), context);
  const usableVials = listVialsByNextUse(statuses, context);
  const [currentVial = null] = usableVials;
  const sealedVials = listSealedVials(vials, compound.id, context.today);
  const needsNextVial = usableVials.every((status) => isAboutToEnd(status, context.today));
  return {
    compound,
    usableVials,
    sealedVials,
    refills: listRefills(vials, compound.id),
    vialToOpen: needsNextVial ? (sealedVials[0] ?? null) : null,
    vialToReplace: findVialToReplace(statuses),
    change: currentVial && findNotableChange(currentVial, statuses, context),
  };
}

/**
 * Whether the next injection is near enough to ask for its vial. A sealed one is opened in the last
 * week, because opening starts its use-by period. One that must be bought follows the reorder lead.
 */
export function isNextVialDue(
  { vialToOpen }: RoutineStock,
  daysUntilInjection: number,
  reorderLeadDayCount: number,
): boolean {
  return daysUntilInjection <= Math.max(DAYS_PER_WEEK, vialToOpen ? 0 : reorderLeadDayCount);
}

/** The routine has no vial in use, sealed or waiting to be replaced. */
export const isUntracked = ({ usableVials, refills, vialToReplace }: RoutineStock): boolean =>
  usableVials.length === 0 && refills.length === 0 && vialToReplace === null;

/**
 * An opening date from a wrong clock would put off the user's use-by date. Tomorrow is allowed,
 * because a flight west can make it so.
 */
export const hasFutureOpening = ({ vial }: VialStatus, today: LocalDate): boolean =>
  vial.useWithinDayCount !== null && vial.openedAt > addDays(today, 1);

/** Newest first, archived last. */
export const listFinishedVials = (statuses: VialStatus[]): VialStatus[] =>
  orderBy(
    statuses.filter((status) => !isUsable(status)),
    [({ state }) => state === 'archived', ({ vial }) => vial.openedAt],
    ['asc', 'desc'],
  );
