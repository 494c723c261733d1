import type { InjectionRoute, PresetKey } from '../../types/compound';
import type { MeasurementPresetKey } from '../../types/measurement';
import type { Note } from '../../types/note';
import type { Site, SiteLocationKey } from '../../types/site';
import { foldText } from '../input/searchText';
import type { ColumnRole } from './table/columnRoles';

export type Side = NonNullable<Site['side']>;

/** The terms of all the app's languages. Unless noted, a key is the `toNameKey` of a term. */
export type Vocabulary = {
  columnRoles: Map<string, ColumnRole>;
  /** The field under each header of the app's own CSV files. */
  exportFields: Map<string, string>;
  /** Words that add nothing to a header or a site's name, such as "injection" and "of". */
  fillerWords: Set<string>;
  amountUnits: Map<string, string>;
  routes: Map<string, InjectionRoute>;
  notTakenTerms: Set<string>;
  presets: Map<string, PresetKey>;
  hormoneStems: string[];
  measurements: Map<string, MeasurementPresetKey>;
  noteKinds: Map<string, Note['kind']>;
  severities: Map<string, NonNullable<Note['severity']>>;
  sides: Map<string, Side>;
  /** By `toNameKey` and by `toSiteKey`. */
  sites: Map<string, SiteLocationKey>;
  /** 1 to 12, by each name and abbreviation. */
  months: Map<string, number>;
  /** Weekdays, ordinal endings and prepositions. */
  dateFillerWords: Set<string>;
  /** In the user's language. */
  presetNames: Record<PresetKey, string>;
  /** Mona's placements, in the user's language. */
  placementNames: Record<string, string>;
};

/** In lower case, without accents or punctuation. */
export const toWords = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Equal for names that differ only in case, accents, punctuation or spacing. */
export const toNameKey = (text: string): string => toWords(text).join('') || text.trim();

/** Also ignores word order, filler words and how the side is written. */
export const toSiteKey = (
  text: string,
  { sides, fillerWords }: Pick<Vocabulary, 'sides' | 'fillerWords'>,
): string =>
  toWords(text)
    .filter((word) => !fillerWords.has(word))
    .map((word) => sides.get(word) ?? word)
    .sort()
    .join(' ') || text.trim();
