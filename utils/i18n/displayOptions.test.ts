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

test("a language other than the phone's brings its own decimal separator", () => {
  expect(resolveOptions({ language: 'de' }).decimalSeparator).toBe(',');
});
