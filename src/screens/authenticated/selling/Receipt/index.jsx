import { useFocusEffect } from '@react-navigation/native';
import { BackHandler } from 'react-native';

import { Button, EmptyState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useLocalSale } from '../../../../hooks/transactions';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SaleReceipt } from './SaleReceipt';

export function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation('receipt');
  const sale = useLocalSale(route.params.clientId);
  // Only POS leads to Payment, so it is the selected tab.
  const startNewSale = () => navigation.popToTop();

  // Android Back starts a new sale, so it can never reopen the checkout of this one.
  useFocusEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      startNewSale();
      return true;
    });
    return () => subscription.remove();
  });

  const newSaleButton = <Button icon="add" label={t('newSale')} onPress={startNewSale} />;

  if (sale) return <SaleReceipt sale={sale} primaryAction={newSaleButton} />;
  return (
    <AppScreen hideBack title={t('title')} footer={newSaleButton}>
      <EmptyState
        icon="receipt-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{
          label: t('missing.action'),
          variant: 'soft',
          onPress: () => navigation.replace('Transactions'),
        }}
      />
    </AppScreen>
  );
}
