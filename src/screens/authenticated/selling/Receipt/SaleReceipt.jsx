import { Notice } from '../../../../components';
import { DocumentActions } from '../../../../containers/documents/DocumentActions/DocumentActions';
import { DocumentPreview } from '../../../../containers/documents/DocumentPreview/DocumentPreview';
import { useDocumentContext } from '../../../../containers/documents/useDocumentContext';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { SYNC_STATUS_STYLES } from '../../../../containers/sync/SyncPill';
import { buildSaleReceipt } from '../../../../domain/selling/receipt';
import { usePreferences } from '../../../../hooks/preferences';
import { useOutboxActions } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useSaleReceipt } from '../shared/useSaleReceipt';
import { PaymentOutcome } from './PaymentOutcome';

export function SaleReceipt({ sale, primaryAction }) {
  const { t } = useTranslation('receipt');
  const { waitForReceiptNumber } = useOutboxActions();
  const printAfterSale = usePreferences((preferences) => preferences.printAfterSale);
  const documentContext = useDocumentContext(sale.branchId);
  const receipt = useSaleReceipt(sale);

  async function loadNumberedReceipt() {
    const latestSale = await waitForReceiptNumber(sale.clientId);
    return buildSaleReceipt({ ...documentContext, sale: latestSale ?? sale });
  }

  return (
    <AppScreen
      hideBack
      title={t('title')}
      action={{
        icon: SYNC_STATUS_STYLES[sale.syncStatus].icon,
        label: t(`sync:statuses.${sale.syncStatus}`),
      }}
      footer={
        <>
          <DocumentActions
            {...receipt}
            loadAutoPrintDocument={printAfterSale ? loadNumberedReceipt : undefined}
          />
          {primaryAction}
        </>
      }
    >
      <PaymentOutcome sale={sale} />
      {sale.syncStatus === 'failed' && (
        <Notice tone="warning" title={t('rejected.title')} message={t('rejected.message')} />
      )}
      <DocumentPreview document={receipt.document} />
    </AppScreen>
  );
}
