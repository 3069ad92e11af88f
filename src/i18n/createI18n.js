import './pluralRules';

import { createInstance } from 'i18next';

import { en } from './locales/en';
import { id } from './locales/id';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    // locales.test.js checks that both languages have every key.
    fallbackLng: false,
    defaultNS: 'common',
    resources: language === 'id' ? { id } : { en },
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes its own values.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
