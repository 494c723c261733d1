import { DEFAULT_LOW_THRESHOLD } from '../../constants/limits';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Vial, VialInput } from '../../types/vial';
import {
  type DecimalSeparator,
  formatDecimal,
  parseDecimal,
  parseNonNegativeDecimal,
} from '../input/decimal';
import { type FieldResult, parseWholeNumber } from '../input/fieldValidation';
import type { VialStatus } from './vials';
import { toHundredths } from '../logs/volume';

type VialUnit = VialStatus['unit'];

/** The state of the vial form. */
export type VialDraft = {
  compoundId: string;
  unit: VialUnit;
  totalText: string;
  openedAt: LocalDate;
  expiresAt: LocalDate | null;
  lowThresholdText: string;
};

export const getDefaultVialUnit = ({ kind }: Compound): VialUnit =>
  kind === 'oil' ? 'ml' : 'doses';

export const createVialDraft = (compound: Compound, today: LocalDate): VialDraft => ({
  compoundId: compound.id,
  unit: getDefaultVialUnit(compound),
  totalText: '',
  openedAt: today,
  expiresAt: null,
  lowThresholdText: String(DEFAULT_LOW_THRESHOLD),
});

export const toVialDraft = (vial: Vial, separator: DecimalSeparator): VialDraft => ({
  compoundId: vial.compoundId,
  unit: vial.totalMl === null ? 'doses' : 'ml',
  totalText: formatDecimal(vial.totalMl ?? vial.totalDoses, separator),
  openedAt: vial.openedAt,
  expiresAt: vial.expiresAt,
  lowThresholdText: String(vial.lowThreshold),
});

/** A vial counts whole doses or whole hundredths of a ml. */
function parseVialAmount(
  text: string,
  unit: VialUnit,
  separator: DecimalSeparator,
  { allowsZero = false } = {},
): FieldResult<number> {
  if (unit === 'doses') return parseWholeNumber(text, separator, { allowsZero });
  const result = (allowsZero ? parseNonNegativeDecimal : parseDecimal)(text, separator);
  return result.ok && toHundredths(result.value) / 100 !== result.value
    ? { ok: false, errorCode: 'tooPrecise' }
    : result;
}

const parseExpiry = ({ openedAt, expiresAt }: VialDraft): FieldResult<LocalDate | null> =>
  expiresAt !== null && expiresAt < openedAt
    ? { ok: false, errorCode: 'expiryBeforeOpening' }
    : { ok: true, value: expiresAt };

/** `input` is null while any field is refused. */
export function parseVialDraft(id: string, draft: VialDraft, separator: DecimalSeparator) {
  const total = parseVialAmount(draft.totalText, draft.unit, separator);
  const expiry = parseExpiry(draft);
  const lowThreshold = parseWholeNumber(draft.lowThresholdText, separator, { allowsZero: true });
  const input: VialInput | null =
    total.ok && expiry.ok && lowThreshold.ok
      ? {
          id,
          compoundId: draft.compoundId,
          totalDoses: draft.unit === 'doses' ? total.value : null,
          totalMl: draft.unit === 'ml' ? total.value : null,
          openedAt: draft.openedAt,
          expiresAt: expiry.value,
          lowThreshold: lowThreshold.value,
        }
      : null;
  return { total, expiry, lowThreshold, input };
}

export function parseRemainingAmount(
  text: string,
  { unit, totalAmount }: Pick<VialStatus, 'unit' | 'totalAmount'>,
  separator: DecimalSeparator,
): FieldResult<number> {
  const result = parseVialAmount(text, unit, separator, { allowsZero: true });
  return result.ok && result.value > totalAmount ? { ok: false, errorCode: 'aboveTotal' } : result;
}
