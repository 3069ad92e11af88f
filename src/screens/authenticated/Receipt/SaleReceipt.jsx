import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { buildSaleReceipt } from '../../../domain/receipt';
import { usePreferences } from '../../../stores/preferencesStore';
import { useOutboxActions } from '../../../sync/syncHooks';
import { DocumentActions } from '../shared/documents/DocumentActions/DocumentActions';
import { DocumentPreview } from '../shared/documents/DocumentPreview/DocumentPreview';
import { useDocumentContext } from '../shared/documents/useDocumentContext';
import { useSaleReceipt } from '../shared/documents/useSaleReceipt';
import { AppScreen } from '../shared/layout/AppScreen';
import { SYNC_STATUS_STYLES } from '../shared/sync/SyncPill';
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
        <Notice tone="warning" title={t('refused.title')} message={t('refused.message')} />
      )}
      <DocumentPreview document={receipt.document} />
    </AppScreen>
  );
}
