import { createInstance, type i18n as I18n } from 'i18next';

import { TRANSLATIONS, type Language } from './translations';

/** Creates an i18next instance for `language`. `formatCount` formats `{{count, number}}`. */
export function createI18n(language: Language, formatCount: (count: number) => string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders text literally. HTML and CSV output escape their own text.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', formatCount);
  return i18n;
}
