import { AmountHighlight, Button, Notice, useToast } from '../../../../components';
import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { DocumentPreview } from '../../../../containers/documents/DocumentPreview/DocumentPreview';
import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { markAsCopy } from '../../../../domain/receiptBlocks';
import { buildRefundReceipt } from '../../../../domain/selling/refundReceipt';
import { isPaidRefund } from '../../../../domain/selling/refunds';
import { useVoidRefund } from '../../../../hooks/corrections';
import { useCustomer } from '../../../../hooks/customers';
import { usePreferences } from '../../../../hooks/preferences';
import { usePermission } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useSaleDetail } from '../shared/useSaleDetail';

function VoidRefundAction({ refund }) {
  const { t } = useTranslation('corrections');
  const toast = useToast();
  const voidRefund = useVoidRefund(refund.id);

  async function confirmVoid(reason) {
    await voidRefund.mutateAsync({ reason });
    toast.showSuccess(t('refundVoid.done'));
  }

  return (
    <ConfirmedAction
      tone="danger"
      icon="ban-outline"
      label={t('refundVoid.action')}
      title={t('refundVoid.title', { amount: formatRupiah(refund.amount) })}
      message={t('refundVoid.message', { name: refund.cashierName })}
      reasonLabel={t('common:reason')}
      cancelLabel={t('keep')}
      onConfirm={confirmVoid}
    />
  );
}

function RefundOutcome({ refund }) {
  const { t } = useTranslation('corrections');
  const { status, method, amount, voidedByName, voidReason } = refund;

  if (isPaidRefund(refund)) {
    const label = translateEnum(t, 'receipt.outcomes', method);
    return <AmountHighlight tone="warning" label={label} amount={amount} />;
  }
  return (
    <Notice
      tone="danger"
      icon="ban-outline"
      title={t(status === 'void' ? 'receipt.voided' : 'receipt.saleVoided', { name: voidedByName })}
      message={voidReason}
    />
  );
}

function RefundReceipt({ sale, refund, isNew, navigation }) {
  const { t } = useTranslation('corrections');
  const context = useDocumentContext(refund.branchId);
  const customer = useCustomer(sale.customerId);
  const printAfterSale = usePreferences((preferences) => preferences.printAfterSale);
  const canVoid = usePermission('correctRecords') && isPaidRefund(refund);
  const original = buildRefundReceipt({ ...context, sale, refund });
  const document = isNew ? original : markAsCopy(original, context.t);

  const footer = (
    <>
      <DocumentActions
        document={document}
        whatsAppPhone={customer?.phone}
        loadAutoPrintDocument={isNew && printAfterSale ? async () => document : undefined}
      />
      {isNew && <Button label={t('backToSale')} onPress={() => navigation.goBack()} />}
    </>
  );

  return (
    <AppScreen title={t('receipt.title')} subtitle={sale.receiptNo} footer={footer}>
      <RefundOutcome refund={refund} />
      <DocumentPreview document={document} />
      {canVoid && <VoidRefundAction refund={refund} />}
    </AppScreen>
  );
}

export function RefundReceiptScreen({ navigation, route }) {
  const { t } = useTranslation('corrections');
  const { transactionId, refundId, isNew } = route.params;
  const query = useSaleDetail({ transactionId });
  const refund = query.data?.refunds?.find(({ id }) => id === refundId);

  if (!refund) {
    return <LoadingScreen title={t('receipt.title')} query={{ ...query, data: undefined }} />;
  }
  return <RefundReceipt sale={query.data} refund={refund} isNew={isNew} navigation={navigation} />;
}
