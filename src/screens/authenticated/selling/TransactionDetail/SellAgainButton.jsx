import { describeResaleChanges } from '../../../../domain/selling/resale';
import { useCatalog } from '../../../../hooks/cart';
import { useTranslation } from 'react-i18next';

import { RefillCartButton } from '../../../../containers/cart/RefillCartButton';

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
