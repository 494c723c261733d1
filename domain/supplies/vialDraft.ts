import { MAX_USE_WITHIN_DAY_COUNT } from '../../constants/limits';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { OpenedVial, Vial, VialInput, VialLabel, VialUnit } from '../../types/vial';
import { type DecimalSeparator, formatDecimal } from '../input/decimal';
import {
  type FieldResult,
  limitValue,
  parseConcentration,
  parseVolume,
  parseWholeNumber,
} from '../input/fieldValidation';
import { getCarriedFields } from './sealedVials';
import { getTotalAmount, getVialUnit, type VialStatus } from './vials';

/** The fields that the vial form and the refill form share. */
export type LabelDraft = {
  compoundId: string;
  unit: VialUnit;
  totalText: string;
  /** Null for a peptide. */
  concentrationText: string | null;
  expiresAt: LocalDate | null;
};

/** The state of the vial form. */
export type VialDraft = LabelDraft & {
  openedAt: LocalDate;
  useWithinText: string;
  lowThresholdText: string;
};

const formatConcentrationText = (
  compound: Compound,
  concentrationMgPerMl: number | null,
  separator: DecimalSeparator,
) => (compound.kind === 'oil' ? formatDecimal(concentrationMgPerMl, separator) : null);

export const createLabelDraft = (compound: Compound, separator: DecimalSeparator): LabelDraft => ({
  compoundId: compound.id,
  unit: compound.kind === 'oil' ? 'ml' : 'doses',
  totalText: '',
  concentrationText: formatConcentrationText(compound, compound.concentrationMgPerMl, separator),
  expiresAt: null,
});

export const toLabelDraft = (
  label: VialLabel,
  compound: Compound,
  separator: DecimalSeparator,
): LabelDraft => ({
  compoundId: label.compoundId,
  unit: getVialUnit(label),
  totalText: formatDecimal(getTotalAmount(label), separator),
  concentrationText: formatConcentrationText(compound, label.concentrationMgPerMl, separator),
  expiresAt: label.expiresAt,
});

const toWarningTexts = (vial: Pick<Vial, 'useWithinDayCount' | 'lowThreshold'>) => ({
  useWithinText: String(vial.useWithinDayCount ?? ''),
  lowThresholdText: String(vial.lowThreshold),
});

export const createVialDraft = (
  compound: Compound,
  { vials, today }: { vials: Vial[]; today: LocalDate },
  separator: DecimalSeparator,
): VialDraft => ({
  ...createLabelDraft(compound, separator),
  ...toWarningTexts(getCarriedFields(vials, compound.id)),
  openedAt: today,
});

export const toVialDraft = (
  vial: OpenedVial,
  compound: Compound,
  separator: DecimalSeparator,
): VialDraft => ({
  ...toLabelDraft(vial, compound, separator),
  ...toWarningTexts(vial),
  openedAt: vial.openedAt,
});

/** A vial counts whole doses or whole hundredths of a ml. */
const getAmountParser = (unit: VialUnit) => (unit === 'ml' ? parseVolume : parseWholeNumber);

/** `label` is null while any of `fields` is refused. */
export function parseLabelDraft(draft: LabelDraft, separator: DecimalSeparator) {
  const total = getAmountParser(draft.unit)(draft.totalText, separator);
  const concentration: FieldResult<number | null> =
    draft.concentrationText === null
      ? { ok: true, value: null }
      : parseConcentration(draft.concentrationText, separator);
  const label: VialLabel | null =
    total.ok && concentration.ok
      ? {
          compoundId: draft.compoundId,
          totalDoses: draft.unit === 'doses' ? total.value : null,
          totalMl: draft.unit === 'ml' ? total.value : null,
          concentrationMgPerMl: concentration.value,
          expiresAt: draft.expiresAt,
        }
      : null;
  return { fields: { total, concentration }, label };
}

const parseExpiry = ({ openedAt, expiresAt }: VialDraft): FieldResult<LocalDate | null> =>
  expiresAt !== null && expiresAt < openedAt
    ? { ok: false, errorCode: 'expiryBeforeOpening' }
    : { ok: true, value: expiresAt };

const parseUseWithin = (text: string, separator: DecimalSeparator): FieldResult<number | null> =>
  text.trim() === ''
    ? { ok: true, value: null }
    : limitValue(parseWholeNumber(text, separator), MAX_USE_WITHIN_DAY_COUNT);

/** A total does not move a corrected remainder, so it cannot lie below one. */
function checkTotal(total: FieldResult<number>, unit: VialUnit, stored: VialStatus | null) {
  const isCorrected = stored?.vial.stockReading && stored.unit === unit;
  return total.ok && isCorrected && total.value < stored.remainingAmount
    ? ({ ok: false, errorCode: 'belowRemainder' } as const)
    : total;
}

/** `stored` is the edited vial. `input` is null while any of `fields` is refused. */
export function parseVialDraft(
  draft: VialDraft,
  { id, stored }: { id: string; stored: VialStatus | null },
  separator: DecimalSeparator,
) {
  const { fields: labelFields, label } = parseLabelDraft(draft, separator);
  const total = checkTotal(labelFields.total, draft.unit, stored);
  const expiry = parseExpiry(draft);
  const useWithin = parseUseWithin(draft.useWithinText, separator);
  const lowThreshold = parseWholeNumber(draft.lowThresholdText, separator, { allowsZero: true });
  const input: VialInput | null =
    label && total.ok && expiry.ok && useWithin.ok && lowThreshold.ok
      ? {
          ...label,
          id,
          openedAt: draft.openedAt,
          useWithinDayCount: useWithin.value,
          lowThreshold: lowThreshold.value,
        }
      : null;
  return { fields: { ...labelFields, total, expiry, useWithin, lowThreshold }, input };
}

export function parseRemainingAmount(
  text: string,
  { unit, totalAmount }: Pick<VialStatus, 'unit' | 'totalAmount'>,
  separator: DecimalSeparator,
): FieldResult<number> {
  const result = getAmountParser(unit)(text, separator, { allowsZero: true });
  return result.ok && result.value > totalAmount ? { ok: false, errorCode: 'aboveTotal' } : result;
}
