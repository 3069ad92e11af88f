import { Pill } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

/** The pill of a product for which `isLowOnStock` is true. */
export function StockPill({ stockCount }) {
  const { t } = useTranslation('stock');

  return stockCount > 0 ? (
    <Pill tone="warning" label={t('lowStock')} />
  ) : (
    <Pill tone="danger" label={t('noStock')} />
  );
}
