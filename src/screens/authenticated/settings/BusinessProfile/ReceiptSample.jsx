import { useWatch } from 'react-hook-form';

import { SectionLabel } from '../../../../components';
import { DocumentPreview } from '../../../../containers/documents/DocumentPreview/DocumentPreview';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import {
  createCenteredText,
  createHeaderBlocks,
  createRow,
  joinSections,
} from '../../../../domain/receiptBlocks';
import { useActiveBranch } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';

const SAMPLE_PRICE = 50_000;

export function ReceiptSample({ control }) {
  const { t } = useTranslation('account');
  const business = useWatch({ control });
  const branch = useActiveBranch();
  const blocks = joinSections([
    createHeaderBlocks(business, branch),
    [
      createRow(t('business.sampleLine'), formatNumber(SAMPLE_PRICE)),
      createRow(t('common:total').toUpperCase(), formatRupiah(SAMPLE_PRICE), { isBold: true }),
    ],
    [business.receiptFooter && createCenteredText(business.receiptFooter)],
  ]);

  return (
    <>
      <SectionLabel>{t('business.sample')}</SectionLabel>
      <DocumentPreview document={{ blocks }} />
    </>
  );
}
