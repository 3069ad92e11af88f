import { OptionSheet } from '../../components';
import { joinDetails } from '../../domain/text';
import { useCart } from '../../hooks/cart';
import { useTranslation } from '../../i18n/useTranslation';
import { useBillDescription } from './useBillDescription';

/** Calls `onSelect` with 'sameBill' or 'newBill'. */
export function BillChoiceSheet({ ticket, ...sheetProps }) {
  const { t } = useTranslation('pos');
  const { name, total } = useBillDescription(useCart());
  const options = [
    {
      value: 'sameBill',
      icon: 'people-outline',
      label: t('held.sameBill'),
      subtitle: t('held.sameBillHint', { name, total }),
    },
    {
      value: 'newBill',
      icon: 'receipt-outline',
      label: t('held.newBill'),
      subtitle: t('held.newBillHint'),
    },
  ];

  return (
    <OptionSheet
      {...sheetProps}
      title={t('held.choiceTitle')}
      subtitle={joinDetails([t('cart.ticket', { number: ticket.number }), ticket.name])}
      options={options}
    />
  );
}
