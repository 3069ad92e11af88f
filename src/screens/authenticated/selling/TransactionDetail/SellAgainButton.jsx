import { useTranslation } from 'react-i18next';

import { RefillCartButton } from '../../../../containers/cart/RefillCartButton';

export function SellAgainButton({ sale }) {
  const { t } = useTranslation('transactions');

  return (
    <RefillCartButton
      icon="repeat-outline"
      label={t('sellAgain.action')}
      sale={sale}
      customerName={sale.customerName ?? t('common:walkIn')}
    />
  );
}
