import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../../components';
import { RefillCartButton } from '../../../../containers/cart/RefillCartButton';

/** Without a known last visit, as when offline, the sale starts with the customer alone. */
export function SaleActions({ customer, visits }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const [lastVisit] = visits.items;
  const isLoadingLastVisit = visits.isLoading && customer.visitCount > 0;

  return (
    <Row align="stretch">
      <Button
        flex
        variant="outline"
        label={t('detail.addToQueue')}
        onPress={() => navigation.navigate('QueueTicketForm', { customerId: customer.id })}
      />
      <RefillCartButton
        flex
        sale={{ customerId: customer.id, lines: lastVisit?.lines ?? [] }}
        customerName={customer.name}
        label={t(lastVisit || isLoadingLastVisit ? 'detail.repeatLastVisit' : 'detail.startSale')}
        disabled={isLoadingLastVisit}
      />
    </Row>
  );
}
