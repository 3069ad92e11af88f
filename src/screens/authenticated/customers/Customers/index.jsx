import { DetailPane } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useListSelection } from '../../../../containers/lists/useListSelection';
import { useCustomers, useResolvedCustomer } from '../../../../hooks/customers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CustomerDetail } from '../CustomerDetail';
import { CustomerList } from './CustomerList';

export function CustomersScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const hasCustomers = useCustomers().length > 0;
  const { selection, isDetailVisible, openDetail } = useListSelection('CustomerDetail');
  // A merge moves the selection to the surviving customer, and a deletion clears it.
  const selectedCustomer = useResolvedCustomer(selection?.customerId);

  return (
    <AppScreen
      title={t('title')}
      scroll={false}
      action={{
        label: t('common:add'),
        icon: 'add',
        onPress: () => navigation.navigate('CustomerForm'),
      }}
      detail={
        selectedCustomer && (
          <CustomerDetail
            key={selectedCustomer.id}
            customer={selectedCustomer}
            Frame={DetailPane}
          />
        )
      }
      detailPlaceholder={{
        icon: 'person-outline',
        title: t('noSelection.title'),
        message: t('noSelection.message'),
      }}
      isListEmpty={!hasCustomers}
    >
      <CustomerList
        hasToolbar={hasCustomers}
        selectedId={isDetailVisible ? selectedCustomer?.id : undefined}
        onOpen={(customerId) => openDetail({ customerId })}
        onAdd={(query) => navigation.navigate('CustomerForm', { query })}
      />
    </AppScreen>
  );
}
