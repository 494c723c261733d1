import { MAX_DEAD_SPACE_ML } from '../../constants/limits';
import { HORMONE_UNIT, PRESETS } from '../../constants/presets';
import type { RoutineColor } from '../../constants/routineColors';
import { DEFAULT_SITE_IDS } from '../../constants/siteCatalog';
import type {
  Compound,
  CompoundInput,
  CompoundKind,
  InjectionRoute,
  PresetKey,
  SyringeMl,
  SyringeScale,
} from '../../types/compound';
import { type DecimalSeparator, formatDecimal } from '../input/decimal';
import {
  limitValue,
  parseConcentration,
  parseName,
  parseVolume,
  type FieldResult,
} from '../input/fieldValidation';
import { parsePlannedAmount } from './plannedAmountDraft';

/** A compound as typed. Fields that its `kind` does not use are kept, and ignored when parsing. */
export type CompoundDraft = {
  kind: CompoundKind;
  presetKey: PresetKey | null;
  name: string;
  concentrationText: string;
  amountText: string;
  peptideUnit: string;
  route: InjectionRoute | null;
  syringeMl: SyringeMl | null;
  syringeScale: SyringeScale;
  isPen: boolean;
  deadSpaceText: string;
  /** Null until the user chooses, which leaves the default of the route. */
  siteIds: string[] | null;
  /** Null until the user chooses, which leaves the next one in turn. */
  color: RoutineColor | null;
};

const getPresetConcentrationText = (presetKey: PresetKey | null): string =>
  presetKey ? String(PRESETS[presetKey].concentrationMgPerMl) : '';

/** A peptide stores no route, and gets the sites of a subcutaneous injection. */
export const getDraftRoute = ({ kind, route }: CompoundDraft): InjectionRoute =>
  kind === 'peptide' ? 'SC' : (route ?? 'IM');

export const getDraftSiteIds = (draft: CompoundDraft): string[] =>
  draft.siteIds ?? [...DEFAULT_SITE_IDS[getDraftRoute(draft)]];

export const createCompoundDraft = (kind: CompoundKind): CompoundDraft => ({
  kind,
  presetKey: 'cyp',
  name: '',
  concentrationText: getPresetConcentrationText('cyp'),
  amountText: '',
  peptideUnit: '',
  route: 'IM',
  syringeMl: 1,
  syringeScale: 'ml',
  isPen: false,
  deadSpaceText: '',
  siteIds: null,
  color: null,
});

/** `amountText` is today's planned amount. */
export function toCompoundDraft(
  compound: Compound,
  separator: DecimalSeparator,
  amountText = '',
): CompoundDraft {
  const isOil = compound.kind === 'oil';
  return {
    kind: compound.kind,
    presetKey: compound.presetKey,
    name: compound.presetKey ? '' : compound.name,
    concentrationText: formatDecimal(compound.concentrationMgPerMl, separator),
    amountText,
    peptideUnit: isOil ? '' : compound.defaultUnit,
    route: isOil ? compound.defaultRoute : 'IM',
    syringeMl: isOil && !compound.isPen ? compound.defaultSyringeMl : 1,
    syringeScale: compound.defaultSyringeScale,
    isPen: compound.isPen,
    deadSpaceText: formatDecimal(compound.deadSpaceMl || null, separator),
    siteIds: compound.siteIds,
    color: compound.color,
  };
}

/** Clears the planned amount, whose unit would change. */
export function selectKind(draft: CompoundDraft, kind: CompoundKind): CompoundDraft {
  if (kind === draft.kind) return draft;
  return { ...draft, kind, amountText: '' };
}

/** A typed concentration is kept. Only an empty one or the previous preset's is replaced. */
export function selectPreset(draft: CompoundDraft, presetKey: PresetKey | null): CompoundDraft {
  const isTyped = !['', getPresetConcentrationText(draft.presetKey)].includes(
    draft.concentrationText,
  );
  const concentrationText = isTyped
    ? draft.concentrationText
    : getPresetConcentrationText(presetKey);
  return { ...draft, presetKey, concentrationText };
}

const parseDeadSpace = (
  { kind, isPen, deadSpaceText }: CompoundDraft,
  separator: DecimalSeparator,
): FieldResult<number> =>
  kind === 'peptide' || isPen || deadSpaceText.trim() === ''
    ? { ok: true, value: 0 }
    : limitValue(parseVolume(deadSpaceText, separator, { allowsZero: true }), MAX_DEAD_SPACE_ML);

/** `input` is null where any of `fields` is refused. */
export function parseCompoundDraft(draft: CompoundDraft, id: string, separator: DecimalSeparator) {
  const isOil = draft.kind === 'oil';
  const presetKey = isOil ? draft.presetKey : null;
  const name = parseName(presetKey ? PRESETS[presetKey].name : draft.name);
  const concentration: FieldResult<number | null> = isOil
    ? parseConcentration(draft.concentrationText, separator)
    : { ok: true, value: null };
  const amount = parsePlannedAmount(draft, separator);
  const deadSpace = parseDeadSpace(draft, separator);
  const fields = { name, concentration, amount, deadSpace };
  if (!name.ok || !concentration.ok || !amount.ok || !deadSpace.ok) return { fields, input: null };

  const hasSyringe = isOil && !draft.isPen;
  const input: CompoundInput = {
    id,
    kind: draft.kind,
    name: name.value,
    presetKey,
    concentrationMgPerMl: concentration.value,
    defaultAmount: amount.value,
    defaultUnit: isOil ? HORMONE_UNIT : draft.peptideUnit,
    defaultRoute: isOil ? draft.route : null,
    defaultSyringeMl: hasSyringe ? draft.syringeMl : null,
    defaultSyringeScale: hasSyringe ? draft.syringeScale : 'ml',
    isPen: draft.isPen,
    deadSpaceMl: deadSpace.value,
    siteIds: getDraftSiteIds(draft),
    color: draft.color,
  };
  return { fields, input };
}
