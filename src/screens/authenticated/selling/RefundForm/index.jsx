import { useForm, useWatch } from 'react-hook-form';

import { Card, ChoiceField, EmptyState, FormCard, SwitchField } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { translateEnum } from '../../../../domain/enums';
import { formatRupiah, sumBy } from '../../../../domain/money';
import {
  calculateRefundAmount,
  findDefaultPayingShift,
  hasProductCost,
  hasTrackedProduct,
} from '../../../../domain/selling/refunds';
import { useCreateRefund } from '../../../../hooks/corrections';
import { useServices } from '../../../../hooks/services';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listPaymentMethodOptions } from '../shared/paymentMethods';
import { SaleFormScreen } from '../shared/SaleFormScreen';
import { useSaleWithOpenShifts } from '../shared/saleQueries';
import { ItemsField } from './ItemsField';

function RefundForm({ sale, openShifts, navigation }) {
  const { t } = useTranslation('corrections');
  const services = useServices();
  const createRefund = useCreateRefund(sale.id);
  const form = useForm({
    defaultValues: {
      quantities: sale.lines.map(() => 0),
      method: sale.method,
      shiftId: findDefaultPayingShift(sale, openShifts)?.id ?? null,
      restock: false,
      reason: '',
    },
  });
  const { control } = form;
  const choices = useWatch({ control, name: 'quantities' })
    .map((qty, index) => ({ line: sale.lines[index], qty }))
    .filter(({ qty }) => qty > 0);
  const amount = sumBy(choices, ({ line, qty }) => calculateRefundAmount(sale, line, qty));
  const chosenLines = choices.map(({ line }) => line);
  const canRestock =
    hasTrackedProduct(chosenLines, services) || hasProductCost(chosenLines, services);

  function describeStoredRecord(refund) {
    return t('refund.stored', {
      amount: formatRupiah(refund.amount),
      method: translateEnum(t, 'common:methods', refund.method),
    });
  }

  async function saveRefund({ method, shiftId, restock, reason }) {
    const refund = await createRefund.mutateAsync({
      lines: choices.map(({ line, qty }) => ({ id: line.id, qty })),
      method,
      shiftId,
      restock: canRestock && restock,
      reason: reason.trim(),
    });
    if (!navigation.isFocused()) return;
    navigation.replace('RefundReceipt', {
      transactionId: sale.id,
      refundId: refund.id,
      isNew: true,
    });
  }

  const submit = useSubmit(form, saveRefund, { describeStoredRecord });

  return (
    <SaleFormScreen
      sale={sale}
      title={t('actions.refund.title')}
      control={control}
      submitLabel={t('refund.submit', { amount: formatRupiah(amount) })}
      onSubmit={submit}
    >
      <ItemsField control={control} sale={sale} />
      {canRestock && (
        <Card rows>
          <SwitchField
            control={control}
            name="restock"
            label={t('restock.label')}
            hint={t('restock.hint')}
          />
        </Card>
      )}
      <FormCard title={t('refund.method')} icon="card-outline">
        <ChoiceField
          control={control}
          name="method"
          variant="tiles"
          options={listPaymentMethodOptions(t)}
        />
        <ChoiceField
          control={control}
          name="shiftId"
          label={t('refund.shift')}
          hint={t('refund.shiftHint')}
          options={openShifts.map((shift) => ({
            value: shift.id,
            label: shift.isShared ? t('shifts:shared.title') : shift.cashierName,
          }))}
          rules={{
            validate: (id) => openShifts.some((shift) => shift.id === id) || t('chooseOne'),
          }}
        />
      </FormCard>
    </SaleFormScreen>
  );
}

export function RefundFormScreen({ navigation, route }) {
  const { t } = useTranslation('corrections');
  const query = useSaleWithOpenShifts(route.params.transactionId);
  const title = t('actions.refund.title');

  if (!query.data) return <LoadingScreen title={title} query={query} />;
  if (query.data.openShifts.length > 0)
    return <RefundForm {...query.data} navigation={navigation} />;
  return (
    <AppScreen title={title} subtitle={query.data.sale.receiptNo}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('refund.noShiftTitle')}
        message={t('refund.noShiftMessage')}
        action={{
          label: t('shifts:goToShift'),
          onPress: () => navigation.popTo('Home', { screen: 'Shift' }),
        }}
      />
    </AppScreen>
  );
}
