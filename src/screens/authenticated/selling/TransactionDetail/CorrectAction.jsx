import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, OfflineNotice, OptionSheet } from '../../../../components';
import { listRefundableLines } from '../../../../domain/selling/refunds';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';

const ACTIONS = {
  barber: { routeName: 'SaleCorrection', icon: 'cut-outline', tone: 'primary' },
  payment: { routeName: 'SaleCorrection', icon: 'card-outline', tone: 'success' },
  customer: { routeName: 'SaleCorrection', icon: 'person-outline', tone: 'info' },
  refund: { routeName: 'RefundForm', icon: 'return-down-back-outline', tone: 'warning' },
  void: { routeName: 'VoidSale', icon: 'ban-outline', tone: 'danger' },
};

export function CorrectAction({ sale }) {
  const { t } = useTranslation('corrections');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const canRefund = listRefundableLines(sale).length > 0;
  const options = Object.entries(ACTIONS)
    .filter(([subject]) => subject !== 'refund' || canRefund)
    .map(([subject, { icon, tone }]) => ({
      value: subject,
      icon,
      tone,
      label: t(`actions.${subject}.title`),
      subtitle: t(`actions.${subject}.hint`),
    }));

  function openForm(subject) {
    navigation.navigate(ACTIONS[subject].routeName, { transactionId: sale.id, subject });
  }

  return (
    <>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <Button
        icon="create-outline"
        label={t('title')}
        disabled={!isOnline}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('title')}
        subtitle={t('subtitle')}
        options={options}
        onSelect={openForm}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
