import type { DecimalSeparator } from '../../domain/input/decimal';
import type { DeviceLocale } from '../../services/locale';
import type { Weekday } from '../../types/schedule';
import { LANGUAGES, type Language, type Preferences } from '../../types/settings';

export type DisplayOptions = {
  language: Language;
  /** The phone's regional variant of `language`, where it has one. */
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
  timeZone: string;
};

const findLanguage = (languageTag: string): Language | undefined =>
  LANGUAGES.find((language) => language === languageTag.split('-')[0]);

export function resolveDisplayOptions(
  preferences: Preferences,
  locale: DeviceLocale,
  timeZone: string,
): DisplayOptions {
  const deviceLanguage = locale.languageTags.map(findLanguage).find(Boolean) ?? 'en';
  const language = preferences.language === 'system' ? deviceLanguage : preferences.language;
  const languageSeparator = language === 'en' ? '.' : ',';
  const { timeFormat, firstWeekday } = preferences;
  return {
    language,
    languageTag: locale.languageTags.find((tag) => findLanguage(tag) === language) ?? language,
    decimalSeparator: language === deviceLanguage ? locale.decimalSeparator : languageSeparator,
    uses24HourClock: timeFormat === 'system' ? locale.uses24HourClock : timeFormat === '24h',
    firstWeekday: firstWeekday === 'system' ? locale.firstWeekday : firstWeekday,
    timeZone,
  };
}
