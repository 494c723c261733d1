import { MAX_AMOUNT_LENGTH } from '../../constants/limits';
import type { Compound, CompoundKind, PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import { type DecimalSeparator, parseDecimal } from '../input/decimal';
import { type FieldResult, parseText } from '../input/fieldValidation';

/** A hormone's planned amount must be a number of mg. A peptide's is any text. It may be empty. */
export function parsePlannedAmount(
  { kind, amountText }: { kind: CompoundKind; amountText: string },
  separator: DecimalSeparator,
): FieldResult<string> {
  const text = parseText(amountText, MAX_AMOUNT_LENGTH);
  if (!text.ok || text.value === '' || kind === 'peptide') return text;
  const amountMg = parseDecimal(text.value, separator);
  return amountMg.ok ? text : amountMg;
}

export const createPlannedAmountDraft = (compound: Compound, today: LocalDate): PlannedAmount => ({
  startDate: today,
  amountText: '',
  unit: compound.defaultUnit,
  isInitial: false,
});

type PlanTarget = { compound: Compound; editedStartDate: LocalDate | undefined };

/** `input` is null where any of `fields` is refused. */
export function parsePlannedAmountDraft(
  draft: PlannedAmount,
  { compound, editedStartDate }: PlanTarget,
  separator: DecimalSeparator,
) {
  const amount: FieldResult<string> =
    draft.amountText.trim() === ''
      ? { ok: false, errorCode: 'amountRequired' }
      : parsePlannedAmount({ kind: compound.kind, amountText: draft.amountText }, separator);
  const isDateTaken =
    draft.startDate !== editedStartDate &&
    compound.plannedAmounts.some(({ startDate }) => startDate === draft.startDate);
  const startDate: FieldResult<LocalDate> = isDateTaken
    ? { ok: false, errorCode: 'startDateTaken' }
    : { ok: true, value: draft.startDate };
  const input = amount.ok && startDate.ok ? { ...draft, amountText: amount.value } : null;
  return { fields: { amount, startDate }, input };
}
