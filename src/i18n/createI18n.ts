// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import { type Language, resources } from './resources';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
