import { Notice } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';

export function OutdatedPriceNotice({ lines }) {
  const { t } = useTranslation('transactions');
  const sentences = lines
    .filter((line) => line.missedPrice !== null)
    .map(({ name, unitPrice, missedPrice }) =>
      t('outdatedPrice.line', {
        name,
        paidPrice: formatRupiah(unitPrice),
        missedPrice: formatRupiah(missedPrice),
      }),
    );

  return (
    <Notice
      tone="warning"
      icon="pricetag-outline"
      title={t('outdatedPrice.title')}
      message={[...new Set(sentences)].join('\n')}
    />
  );
}
