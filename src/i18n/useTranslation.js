import { createContext, useContext } from 'react';

export const I18nContext = createContext(null);

/**
 * Returns `t`, which looks a key up in `namespace`, and the i18next instance. Every text is bundled,
 * so this omits the loading and the subscriptions that react-i18next runs on each render.
 */
export function useTranslation(namespace = 'common') {
  const i18n = useContext(I18nContext);
  return { t: i18n.getFixedT(i18n.language, namespace), i18n };
}
