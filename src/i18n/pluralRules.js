// Hermes has no Intl.PluralRules, which i18next needs. The full polyfill loads 200 languages.
import getPluralRules from 'intl-pluralrules/factory';

const RULES = {
  en: { categories: ['one', 'other'], select: (count) => (Number(count) === 1 ? 'one' : 'other') },
  id: { categories: ['other'], select: () => 'other' },
};

Intl.PluralRules = getPluralRules(
  Intl.NumberFormat,
  (language) => RULES[language]?.select,
  (language) => RULES[language].categories,
  () => () => 'other',
);
