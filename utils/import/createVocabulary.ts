import range from 'lodash/range';
import { DateTime } from 'luxon';

import { SITE_LOCATION_KEYS } from '../../constants/siteCatalog';
import { toNameKey, toSiteKey, type Vocabulary } from '../../domain/import/vocabulary';
import type { SEVERITIES } from '../../types/note';
import { type Language, LANGUAGES } from '../../types/settings';
import type { SiteLocationKey } from '../../types/site';
import { getTranslation, type Translation } from '../i18n/i18n';

const MIN_MONTH_PREFIX_LENGTH = 3;
const MIN_WEEKDAY_PREFIX_LENGTH = 2;

/** Comma-separated terms by the value that they stand for. */
type TermTable<Value extends string> = Partial<Record<Value, string>>;

const splitTerms = (terms = ''): string[] => terms.split(', ');

const listTermKeys = (selectTerms: (translation: Translation) => string): string[] =>
  LANGUAGES.flatMap((language) => splitTerms(selectTerms(getTranslation(language))).map(toNameKey));

/** The value of every term in the tables of all languages, by the term's `toNameKey`. */
function mapTerms<Value extends string>(
  selectTables: (translation: Translation) => TermTable<Value>[],
): Map<string, Value> {
  const tables = LANGUAGES.flatMap((language) => selectTables(getTranslation(language)));
  return new Map(
    tables.flatMap((table) =>
      (Object.keys(table) as Value[]).flatMap((value) =>
        splitTerms(table[value]).map((term) => [toNameKey(term), value] as const),
      ),
    ),
  );
}

function mapSites(words: Pick<Vocabulary, 'sides' | 'fillerWords'>): Vocabulary['sites'] {
  const sites = new Map<string, SiteLocationKey>();
  for (const { format, importTerms } of LANGUAGES.map(getTranslation)) {
    for (const locationKey of SITE_LOCATION_KEYS) {
      const [region, side] = locationKey.split('-') as [keyof typeof importTerms.regions, string];
      const synonyms = splitTerms(importTerms.regions[region]).map((term) => `${side} ${term}`);
      sites.set(toNameKey(format.site[locationKey]), locationKey);
      for (const name of [format.site[locationKey], ...synonyms]) {
        sites.set(toSiteKey(name, words), locationKey);
      }
    }
  }
  return sites;
}

/** The name of a part of `date` in every language, and its abbreviations from `minLength` on. */
const listDateWords = (date: DateTime, part: 'month' | 'weekday', minLength: number): string[] =>
  LANGUAGES.flatMap((locale) => {
    const [name = ''] = date.toLocaleString({ [part]: 'long' }, { locale }).split('-');
    const key = toNameKey(name);
    return range(minLength, key.length + 1).map((length) => key.slice(0, length));
  });

function mapMonths(): Vocabulary['months'] {
  const entries = range(1, 13).flatMap((month) =>
    listDateWords(DateTime.utc(2000, month), 'month', MIN_MONTH_PREFIX_LENGTH).map(
      (word) => [word, month] as const,
    ),
  );
  // "jui" starts both "juin" and "juillet".
  return new Map(
    entries.filter(([word, month]) =>
      entries.every(([other, otherMonth]) => other !== word || otherMonth === month),
    ),
  );
}

const listWeekdayWords = (): string[] =>
  range(1, 8).flatMap((day) =>
    listDateWords(DateTime.utc(2000, 1, day), 'weekday', MIN_WEEKDAY_PREFIX_LENGTH),
  );

function getPlacementNames({ format, import: texts }: Translation): Vocabulary['placementNames'] {
  return {
    ...texts.placement,
    leftThigh: format.site['thigh-L'],
    rightThigh: format.site['thigh-R'],
    leftArm: format.site['upperArm-L'],
    rightArm: format.site['upperArm-R'],
    leftButtock: format.site['glute-L'],
    rightButtock: format.site['glute-R'],
  };
}

/** A file may be in any of the app's languages. `language` is that of the text that an import writes. */
export function createVocabulary(language: Language): Vocabulary {
  const fillerWords = new Set(listTermKeys(({ importTerms }) => importTerms.fillerWords));
  const sides = mapTerms(({ importTerms }) => [importTerms.sides]);
  return {
    fillerWords,
    sides,
    sites: mapSites({ sides, fillerWords }),
    columnRoles: mapTerms(({ importTerms }) => [importTerms.columns]),
    exportFields: mapTerms<string>(
      ({ export: { csvColumn }, measurements: { csv, form, note } }) => [
        csvColumn,
        { kind: csv.kind, name: form.name, value: form.value, severity: note.severityLabel },
      ],
    ),
    amountUnits: mapTerms<string>(({ importTerms }) => [importTerms.units]),
    routes: mapTerms(({ format, importTerms }) => [format.route, importTerms.routes]),
    notTakenTerms: new Set(listTermKeys(({ importTerms }) => importTerms.notTaken)),
    presets: mapTerms(({ format, importTerms }) => [format.preset, importTerms.presets]),
    hormoneStems: listTermKeys(({ importTerms }) => importTerms.hormoneStems),
    measurements: mapTerms<keyof Translation['measurements']['preset']>(
      ({ measurements, importTerms }) => [measurements.preset, importTerms.measurements],
    ),
    noteKinds: mapTerms(({ measurements }) => [measurements.note.kind]),
    severities: mapTerms<(typeof SEVERITIES)[number]>(({ measurements }) => [
      measurements.note.severity,
    ]),
    presetNames: getTranslation(language).format.preset,
    months: mapMonths(),
    dateFillerWords: new Set([
      ...listWeekdayWords(),
      ...listTermKeys(({ importTerms }) => importTerms.dateFillerWords),
    ]),
    placementNames: getPlacementNames(getTranslation(language)),
  };
}
