import sortBy from 'lodash/sortBy';

import { MAX_REFILL_VIAL_COUNT } from '../../constants/limits';
import type { Compound } from '../../types/compound';
import type { Vial } from '../../types/vial';
import type { DecimalSeparator } from '../input/decimal';
import { limitValue, parseWholeNumber } from '../input/fieldValidation';
import type { Refill } from './sealedVials';
import { createLabelDraft, type LabelDraft, parseLabelDraft, toLabelDraft } from './vialDraft';
import { listCompoundVials } from './vials';

/** The state of the refill form. */
type RefillDraft = LabelDraft & { countText: string };

/** Has the size and the concentration of the compound's vial that was added last. */
export function createRefillDraft(
  compound: Compound,
  vials: Vial[],
  separator: DecimalSeparator,
): RefillDraft {
  const lastVial = sortBy(listCompoundVials(vials, compound.id), 'createdAt').at(-1);
  const labelDraft = lastVial
    ? toLabelDraft(lastVial, compound, separator)
    : createLabelDraft(compound, separator);
  return { ...labelDraft, expiresAt: null, countText: '1' };
}

export const toRefillDraft = (
  { label, vialIds }: Refill,
  compound: Compound,
  separator: DecimalSeparator,
): RefillDraft => ({
  ...toLabelDraft(label, compound, separator),
  countText: String(vialIds.length),
});

/** `input` is null while any of `fields` is refused. */
export function parseRefillDraft(draft: RefillDraft, separator: DecimalSeparator) {
  const { fields, label } = parseLabelDraft(draft, separator);
  const count = limitValue(parseWholeNumber(draft.countText, separator), MAX_REFILL_VIAL_COUNT);
  return {
    fields: { count, ...fields },
    input: label && count.ok ? { label, count: count.value } : null,
  };
}
