import { useForm, useWatch } from 'react-hook-form';

import { AlreadySavedError } from '../../../../api/errors';
import { Card, Notice, SwitchField } from '../../../../components';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { hasTrackedProduct, listRefundableLines } from '../../../../domain/selling/refunds';
import {
  listHandBackOptions,
  matchesHandBack,
  wasCountedSinceSale,
} from '../../../../domain/selling/voids';
import { useVoidTransaction } from '../../../../hooks/corrections';
import { useLocalRecords } from '../../../../hooks/records';
import { useServices } from '../../../../hooks/services';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SaleFormScreen } from '../shared/SaleFormScreen';
import { useSaleWithOpenShifts } from '../shared/saleQueries';
import { DuplicateNotice, HandBackField, HandBackNotice, ReceivedField } from './moneyFields';

function VoidForm({ sale, openShifts }) {
  const { t } = useTranslation('corrections');
  const closeWithToast = useCloseWithToast();
  const voidTransaction = useVoidTransaction(sale.id);
  const hasProducts = hasTrackedProduct(listRefundableLines(sale), useServices());
  const wasCounted = wasCountedSinceSale(sale, useLocalRecords('stockLevels'));
  const isShiftOpen = openShifts.some((shift) => shift.id === sale.shiftId);
  const options = listHandBackOptions(sale, openShifts);

  const form = useForm({
    defaultValues: {
      wasMoneyReceived: isShiftOpen ? true : null,
      handBackId: isShiftOpen ? options[0].id : null,
      restock: !wasCounted,
      reason: '',
    },
  });
  const { control } = form;
  const { wasMoneyReceived, handBackId } = useWatch({ control });
  const handBack = options.find(({ id }) => id === handBackId);
  const hasOneWayBack = Boolean(handBack) && isShiftOpen && options.length === 1;
  // The products of a duplicate never left, for which the server's default is right.
  const asksRestock = hasProducts && wasMoneyReceived;

  const submit = useSubmit(form, async ({ restock, reason }) => {
    const voidedSale = await voidTransaction.mutateAsync({
      reason: reason.trim(),
      wasMoneyReceived,
      ...(wasMoneyReceived && handBack.body),
      ...(asksRestock && { restock }),
    });
    // The server keeps the first void, whether an earlier attempt or another Admin made it.
    if (!matchesHandBack(voidedSale, wasMoneyReceived ? handBack : null)) {
      throw new AlreadySavedError(voidedSale);
    }
    closeWithToast(t('void.done'));
  });

  return (
    <SaleFormScreen
      sale={sale}
      title={t('actions.void.title')}
      control={control}
      submitLabel={t('actions.void.title')}
      submitVariant="danger"
      onSubmit={submit}
    >
      <Notice tone="warning" title={t('void.warningTitle')} message={t('void.warning')} />
      {!isShiftOpen && <ReceivedField control={control} />}
      {wasMoneyReceived === false && <DuplicateNotice sale={sale} />}
      {wasMoneyReceived && !hasOneWayBack && (
        <HandBackField control={control} sale={sale} options={options} />
      )}
      {wasMoneyReceived && handBack && <HandBackNotice handBack={handBack} />}
      {asksRestock && (
        <Card rows>
          <SwitchField
            control={control}
            name="restock"
            label={t('restock.label')}
            hint={t(wasCounted ? 'restock.countedHint' : 'restock.hint')}
          />
        </Card>
      )}
    </SaleFormScreen>
  );
}

export function VoidSaleScreen({ route }) {
  const { t } = useTranslation('corrections');
  const query = useSaleWithOpenShifts(route.params.transactionId);

  if (!query.data) return <LoadingScreen title={t('actions.void.title')} query={query} />;
  return <VoidForm {...query.data} />;
}
