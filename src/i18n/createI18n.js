// Hermes has no Intl.PluralRules, which i18next needs for counts.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './locales/en';
import { id } from './locales/id';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, id },
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
