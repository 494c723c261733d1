import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { DEFAULT_LOW_THRESHOLD } from '../../constants/limits';
import { type LocalDate, ZERO_TIMESTAMP } from '../../types/fields';
import type { Vial, VialLabel } from '../../types/vial';
import { toTimestamp } from '../time/localTime';
import type { StockContext } from './stock';
import { isOpened, listCompoundVials } from './vials';

/** Sealed vials with the same label. */
export type Refill = { label: VialLabel; vialIds: string[] };

const getVialLabel = (vial: Vial): VialLabel =>
  pick(vial, 'compoundId', 'totalDoses', 'totalMl', 'concentrationMgPerMl', 'expiresAt');

/** In the order of opening: the earliest printed date first, then the oldest. */
const listAllSealedVials = (vials: Vial[], compoundId: string): Vial[] =>
  sortBy(
    listCompoundVials(vials, compoundId).filter((vial) => !isOpened(vial) && !vial.archivedAt),
    'expiresAt',
    'createdAt',
  );

/** The sealed vials that can still be opened, the next one first. */
export const listSealedVials = (vials: Vial[], compoundId: string, today: LocalDate): Vial[] =>
  listAllSealedVials(vials, compoundId).filter(({ expiresAt }) => (expiresAt ?? today) >= today);

/** Includes the expired ones, so that the user can correct or remove them. */
export const listRefills = (vials: Vial[], compoundId: string): Refill[] =>
  Object.values(
    groupBy(listAllSealedVials(vials, compoundId), (vial) => JSON.stringify(getVialLabel(vial))),
  ).flatMap((refillVials) => {
    const [firstVial] = refillVials;
    return firstVial
      ? { label: getVialLabel(firstVial), vialIds: refillVials.map(({ id }) => id) }
      : [];
  });

/** What a vial takes over from the compound's vial that was opened last. */
export function getCarriedFields(vials: Vial[], compoundId: string) {
  const openedVials = listCompoundVials(vials, compoundId).filter(isOpened);
  const lastVial = sortBy(openedVials, 'openedAt', (vial) => vial.unsealedAt ?? vial.createdAt).at(
    -1,
  );
  return {
    useWithinDayCount: lastVial?.useWithinDayCount ?? null,
    lowThreshold: lastVial?.lowThreshold ?? DEFAULT_LOW_THRESHOLD,
  };
}

export const createSealedVial = (id: string, label: VialLabel, nowMs: number): Vial => ({
  ...label,
  id,
  stockReading: null,
  openedAt: null,
  unsealedAt: null,
  useWithinDayCount: null,
  lowThreshold: DEFAULT_LOW_THRESHOLD,
  lowWarningAt: null,
  createdAt: toTimestamp(nowMs),
  archivedAt: null,
  updatedAt: ZERO_TIMESTAMP,
});

export const openVial = (vial: Vial, vials: Vial[], { today, nowMs }: StockContext): Vial => ({
  ...vial,
  ...getCarriedFields(vials, vial.compoundId),
  openedAt: today,
  unsealedAt: toTimestamp(nowMs),
});

export const resealVial = (vial: Vial): Vial =>
  createSealedVial(vial.id, getVialLabel(vial), Date.parse(vial.createdAt));
