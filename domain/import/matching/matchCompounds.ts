import sortBy from 'lodash/sortBy';

import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { PRESETS } from '../../../constants/presets';
import type { Compound, CompoundKind } from '../../../types/compound';
import { countCharacters } from '../../../types/fields';
import type { InjectionRow } from '../importRow';
import { toNameKey, type Vocabulary } from '../vocabulary';

export type CompoundTarget =
  | { type: 'existing'; compoundId: string }
  | { type: 'new'; name: string; kind: CompoundKind }
  | { type: 'excluded' };

/** The rows that name one compound, or those of one sheet that name none. */
export type CompoundMatch = {
  key: string;
  name: string;
  sheetName: string | null;
  rowCount: number;
  /** Null until the user has chosen. */
  target: CompoundTarget | null;
};

export const getCompoundKey = ({ compoundName, position }: InjectionRow): string =>
  compoundName ? toNameKey(compoundName) : `/${position.sheetName ?? ''}`;

/** Equal for the names of one preset in any language. */
export const getIdentityKey = (name: string, { presets }: Vocabulary): string => {
  const presetKey = presets.get(toNameKey(name));
  return toNameKey(presetKey ? PRESETS[presetKey].name : name);
};

/** A deleted routine counts last, because it may hold the entries of an earlier import. */
export const findCompoundByName = (name: string, compounds: Compound[], vocabulary: Vocabulary) =>
  sortBy(compounds, ({ archivedAt }) => archivedAt !== null).find(
    (compound) => getIdentityKey(compound.name, vocabulary) === getIdentityKey(name, vocabulary),
  );

function guessKind(
  { compoundName, isHormone }: InjectionRow,
  vocabulary: Vocabulary,
): CompoundKind {
  const key = getIdentityKey(compoundName, vocabulary);
  return (isHormone ?? vocabulary.hormoneStems.some((stem) => key.includes(stem)))
    ? 'oil'
    : 'peptide';
}

function findDefaultTarget(
  row: InjectionRow,
  isOnlyGroup: boolean,
  compounds: Compound[],
  vocabulary: Vocabulary,
): CompoundTarget | null {
  const name = row.compoundName.replace(/\s+/g, ' ');
  if (name === '') {
    const [only, other] = compounds.filter(({ archivedAt }) => !archivedAt);
    return only && !other && isOnlyGroup ? { type: 'existing', compoundId: only.id } : null;
  }
  const compound = findCompoundByName(name, compounds, vocabulary);
  if (compound) return { type: 'existing', compoundId: compound.id };
  if (countCharacters(name) > MAX_NAME_LENGTH) return null;
  const kind = guessKind(row, vocabulary);
  const presetKey = kind === 'oil' ? vocabulary.presets.get(toNameKey(name)) : undefined;
  return { type: 'new', name: presetKey ? vocabulary.presetNames[presetKey] : name, kind };
}

/** `groups` holds the rows by their `getCompoundKey`, as `choices` holds the targets. */
export const matchCompounds = (
  groups: Map<string, InjectionRow[]>,
  choices: ReadonlyMap<string, CompoundTarget>,
  compounds: Compound[],
  vocabulary: Vocabulary,
): CompoundMatch[] =>
  [...groups].flatMap(([key, rows]) =>
    rows.slice(0, 1).map((row) => ({
      key,
      name: row.compoundName,
      sheetName: row.position.sheetName,
      rowCount: rows.length,
      target: choices.get(key) ?? findDefaultTarget(row, groups.size === 1, compounds, vocabulary),
    })),
  );
