import mapValues from 'lodash/mapValues';

import { LANGUAGES } from '../types/settings';
import { createI18n } from '../utils/i18n/i18n';

const MAX_TAB_LABEL_LENGTH = 9;
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER_OR_TAG = /{{\w+}}|<\/?\w+>/g;

const i18n = createI18n();

const flattenEntries = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );

/** The texts of `language` by their full key, such as `ui.tabs.today`. */
const getTexts = (language) =>
  Object.fromEntries(flattenEntries(i18n.getResourceBundle(language, 'translation')));

const englishTexts = getTexts('en');

/** The English keys, with each plural key in every CLDR category of `language`. */
function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(englishTexts).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return new Set(keys);
}

const getEnglishText = (key) =>
  englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX, '_other')];

const getPlaceholders = (text = '') => (text.match(PLACEHOLDER_OR_TAG) ?? []).sort();

describe.each(LANGUAGES)('the locale %s', (language) => {
  const texts = getTexts(language);

  test('has every English key, in each of its own plural forms, and no other', () => {
    expect(Object.keys(texts).sort()).toEqual([...getExpectedKeys(language)].sort());
  });

  test('has no empty text', () => {
    expect(Object.keys(texts).filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  test('has tab labels that fit a 320-point screen', () => {
    const labels = Object.values(i18n.t('ui.tabs', { lng: language, returnObjects: true }));

    expect(labels.filter((label) => label.length > MAX_TAB_LABEL_LENGTH)).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the locale %s has the placeholders and tags of the English texts',
  (language) => {
    const texts = getTexts(language);

    expect(mapValues(texts, (text) => getPlaceholders(text))).toEqual(
      mapValues(texts, (_text, key) => getPlaceholders(getEnglishText(key))),
    );
  },
);

// i18next does not fall back from `_many` to `_other`: a missing form is shown in English.
test.each([
  ['de', 0, '0 Einträge'],
  ['de', 1, '1 Eintrag'],
  ['es', 0, '0 registros'],
  ['es', 1_000_000, '1000000 registros'],
  ['fr', 0, '0 entrée'],
  ['fr', 2, '2 entrées'],
  ['fr', 1_000_000, '1000000 entrées'],
  ['pt', 0, '0 registro'],
  ['pt', 1_000_000, '1000000 registros'],
])('the plural in %s for a count of %d is "%s"', (language, count, expected) => {
  expect(i18n.t('export.logCount', { lng: language, count })).toBe(expected);
});
