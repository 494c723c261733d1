import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { loadGerman } from '../../assets/locales/de/translation';
import { en } from '../../assets/locales/en/translation';
import { loadSpanish } from '../../assets/locales/es/translation';
import { loadFrench } from '../../assets/locales/fr/translation';
import { loadPortuguese } from '../../assets/locales/pt/translation';
import type { Language } from '../../types/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** i18next reads `translation` on the first lookup, so an unused language is never evaluated. */
const createLazyResource = (loadTranslation: () => typeof en) => ({
  get translation() {
    return loadTranslation();
  },
});

const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  de: createLazyResource(loadGerman),
  es: createLazyResource(loadSpanish),
  fr: createLazyResource(loadFrench),
  pt: createLazyResource(loadPortuguese),
};

export type Translation = typeof en;

export const getTranslation = (language: Language): Translation => RESOURCES[language].translation;

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // Text components and notifications show plain text; the PDF report escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
