import mapValues from 'lodash/mapValues';

import { MAX_PIECES_PER_INJECTION } from '../../constants/limits';
import type { Compound } from '../../types/compound';
import type { Supply, SupplyInput } from '../../types/supply';
import type { DecimalSeparator } from '../input/decimal';
import {
  type FieldResult,
  limitValue,
  parseName,
  parseWholeNumber,
} from '../input/fieldValidation';

/** The state of the supply form. */
type SupplyDraft = {
  name: string;
  /** Null for a stored supply, whose count changes through a correction. */
  countText: string | null;
  /** The pieces per injection, by compound id. */
  useTexts: Record<string, string>;
};

/** With a single compound, each of its injections uses one piece. */
export const createSupplyDraft = (compounds: Compound[]): SupplyDraft => ({
  name: '',
  countText: '',
  useTexts: Object.fromEntries(compounds.map(({ id }) => [id, compounds.length === 1 ? '1' : ''])),
});

export const toSupplyDraft = ({ name, uses }: Supply, compounds: Compound[]): SupplyDraft => ({
  name,
  countText: null,
  useTexts: Object.fromEntries(
    compounds.map(({ id }) => {
      const use = uses.find(({ compoundId }) => compoundId === id);
      return [id, String(use?.countPerInjection ?? '')];
    }),
  ),
});

export const parsePieceCount = (text: string, separator: DecimalSeparator) =>
  parseWholeNumber(text, separator, { allowsZero: true });

const parseUse = (text: string, separator: DecimalSeparator): FieldResult<number> =>
  text.trim() === ''
    ? { ok: true, value: 0 }
    : limitValue(parsePieceCount(text, separator), MAX_PIECES_PER_INJECTION);

/** `input` is null while any of `fields` is refused. A use's field has its compound's id as key. */
export function parseSupplyDraft(draft: SupplyDraft, id: string, separator: DecimalSeparator) {
  const name = parseName(draft.name);
  const count: FieldResult<number | null> =
    draft.countText === null
      ? { ok: true, value: null }
      : parsePieceCount(draft.countText, separator);
  const useFields = mapValues(draft.useTexts, (text) => parseUse(text, separator));
  const uses = Object.entries(useFields).flatMap(([compoundId, result]) =>
    result.ok && result.value > 0 ? { compoundId, countPerInjection: result.value } : [],
  );
  const input: SupplyInput | null =
    name.ok && count.ok && Object.values(useFields).every(({ ok }) => ok)
      ? { id, name: name.value, remainingCount: count.value, uses }
      : null;
  const fields: Record<string, FieldResult<unknown>> = { name, count, ...useFields };
  return { fields, input };
}
