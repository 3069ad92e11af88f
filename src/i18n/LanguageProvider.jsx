import { useLocales } from 'expo-localization';

import { createI18n } from './createI18n';
import { resolveLanguage } from './languages';
import { I18nContext } from './useTranslation';

export function LanguageProvider({ preference, children }) {
  const language = resolveLanguage(preference, useLocales());

  return <I18nContext value={createI18n(language)}>{children}</I18nContext>;
}
