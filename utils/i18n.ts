import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { de } from '../assets/locales/de/translation';
import { en } from '../assets/locales/en/translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // Text components and notifications show plain text; the PDF report escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
