import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';

export function LanguageProvider({ preference, children }) {
  const language = resolveLanguage(preference, useLocales());
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
