import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components';
import { formatRupiah } from '../../../domain/money';
import { RefillCartButton } from '../shared/RefillCartButton';

export function SellAgainButton({ sale }) {
  const { t } = useTranslation('transactions');
  const toast = useToast();

  /** A tip is entered at Payment, so the cart cannot carry it. */
  function showTipReminder() {
    toast.showInfo(t('sellAgain.tipReminder', { amount: formatRupiah(sale.tipAmount) }));
  }

  return (
    <RefillCartButton
      icon="repeat-outline"
      label={t('sellAgain.action')}
      sale={sale}
      customerName={sale.customerName ?? t('common:walkIn')}
      onRefilled={sale.tipAmount > 0 ? showTipReminder : undefined}
    />
  );
}
