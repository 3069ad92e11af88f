import { describeResaleChanges } from '../../../../domain/selling/resale';
import { useCatalog } from '../../../../hooks/cart';

import { RefillCartButton } from '../../../../containers/cart/RefillCartButton';
import { useTranslation } from '../../../../i18n/useTranslation';

export function SellAgainButton({ sale }) {
  const { t } = useTranslation('transactions');
  const catalog = useCatalog();

  return (
    <RefillCartButton
      icon="repeat-outline"
      label={t('sellAgain.action')}
      sale={sale}
      changes={describeResaleChanges(sale, catalog, t)}
      customerName={sale.customerName ?? t('common:walkIn')}
    />
  );
}
