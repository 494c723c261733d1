import compact from 'lodash/compact';
import memoize from 'lodash/memoize';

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

/** Android 14 appends regional preferences, as in `en-US-u-fw-mon`, which `Intl` need not accept. */
const removeExtensions = (languageTag: string): string => languageTag.replace(/-[a-z]-.*/, '');

/** `MX` in `es-MX`, `419` in `es-419` and `TW` in `zh-Hant-TW`. Hermes has no `Intl.Locale`. */
const findRegion = (languageTag: string): string | undefined =>
  /^[a-z]+(?:-[A-Z][a-z]{3})?-([A-Z]{2}|\d{3})\b/.exec(languageTag)?.[1];

/**
 * Memoized, because the options are resolved on every state change. Hermes has
 * `NumberFormat.formatToParts` on Android only.
 */
const getDecimalSeparator = memoize((languageTag: string): DecimalSeparator =>
  new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ',' : '.',
);

/** That of `languageTag`, in the phone's region unless the tag names its own. */
function getRegionalSeparator(languageTag: string, { languageTags }: DeviceLocale) {
  const region = [languageTag, ...languageTags].map(findRegion).find(Boolean);
  return getDecimalSeparator(compact([findLanguage(languageTag), region]).join('-'));
}

export function resolveDisplayOptions(
  preferences: Preferences,
  locale: DeviceLocale,
  timeZone: string,
): DisplayOptions {
  const deviceLanguage = locale.languageTags.map(findLanguage).find(Boolean) ?? 'en';
  const language = preferences.language === 'system' ? deviceLanguage : preferences.language;
  const languageTag = removeExtensions(
    locale.languageTags.find((tag) => findLanguage(tag) === language) ?? language,
  );
  const { timeFormat, firstWeekday } = preferences;
  return {
    language,
    languageTag,
    // The phone's own separator includes a number format that the user has set there.
    decimalSeparator:
      language === deviceLanguage
        ? locale.decimalSeparator
        : getRegionalSeparator(languageTag, locale),
    uses24HourClock: timeFormat === 'system' ? locale.uses24HourClock : timeFormat === '24h',
    firstWeekday: firstWeekday === 'system' ? locale.firstWeekday : firstWeekday,
    timeZone,
  };
}
