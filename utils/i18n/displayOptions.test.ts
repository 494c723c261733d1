import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { resolveDisplayOptions } from './displayOptions';

const US_LOCALE = {
  languageTags: ['en-US'],
  decimalSeparator: '.',
  uses24HourClock: false,
  firstWeekday: 7,
};

const resolveOptions = (preferences, locale = {}) =>
  resolveDisplayOptions(
    { ...DEFAULT_SETTINGS, ...preferences },
    { ...US_LOCALE, ...locale },
    'UTC',
  );

test('everything follows the phone by default', () => {
  expect(resolveOptions({})).toEqual({
    language: 'en',
    languageTag: 'en-US',
    decimalSeparator: '.',
    uses24HourClock: false,
    firstWeekday: 7,
    timeZone: 'UTC',
  });
});

test('a preference overrides the phone', () => {
  expect(resolveOptions({ timeFormat: '24h', firstWeekday: 1 })).toMatchObject({
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test("the first supported language of the phone is used, with the phone's region", () => {
  expect(resolveOptions({}, { languageTags: ['ja-JP', 'pt-BR', 'en-US'] })).toMatchObject({
    language: 'pt',
    languageTag: 'pt-BR',
  });
});

test("an unsupported language falls back to English with the phone's decimal separator", () => {
  expect(resolveOptions({}, { languageTags: ['sv-SE'], decimalSeparator: ',' })).toMatchObject({
    language: 'en',
    decimalSeparator: ',',
  });
});

test("the phone's number format overrides that of its language", () => {
  expect(resolveOptions({}, { decimalSeparator: ',' }).decimalSeparator).toBe(',');
});

describe("a language other than the phone's", () => {
  const resolveSeparator = (language, languageTags) =>
    resolveOptions({ language }, { languageTags }).decimalSeparator;

  test.each([
    ['en', ['de-DE', 'en-ZA'], ','],
    ['en', ['de-DE', 'en-GB'], '.'],
    ['de', ['en-US', 'de-CH'], '.'],
    ['de', ['en-US', 'de-AT'], ','],
    ['es', ['en-US', 'es-MX'], '.'],
    ['es', ['en-US', 'es-419'], '.'],
    ['es', ['en-US', 'es-ES'], ','],
  ])('%s among %j takes "%s" from its listed region', (language, languageTags, expected) => {
    expect(resolveSeparator(language, languageTags)).toBe(expected);
  });

  test.each([
    ['es', 'en-MX', '.'],
    ['es', 'en-US', '.'],
    ['es', 'zh-Hant-MX', '.'],
    ['de', 'fr-CH', '.'],
    ['en', 'de-DE', ','],
  ])('%s on a phone in %s takes "%s" from that region', (language, languageTag, expected) => {
    expect(resolveSeparator(language, [languageTag])).toBe(expected);
  });

  test.each([
    ['de', 'en-US', ','],
    ['pt', 'en', ','],
    ['en', 'fr', '.'],
  ])('%s has no variant for %s and takes its usual "%s"', (language, languageTag, expected) => {
    expect(resolveSeparator(language, [languageTag])).toBe(expected);
  });
});

test("the language tag leaves out the phone's regional preferences", () => {
  const languageTags = ['en-US-u-fw-mon-mu-celsius'];
  expect(resolveOptions({}, { languageTags }).languageTag).toBe('en-US');
});
