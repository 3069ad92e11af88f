import { useTranslation } from '../i18n/useTranslation';

/** Returns the usual reasons for a `discount`, an `expense`, or a `ticket` that ends unpaid. */
export function useReasonSuggestions(subject) {
  const { t } = useTranslation('activity');
  return Object.values(t(`reasons.${subject}`, { returnObjects: true }));
}
