import { ListRow, SectionCard } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { calculateSubtotal } from '../../../../domain/selling/pricing';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';

export function SaleLinesCard({ lines }) {
  const { t } = useTranslation('transactions');

  return (
    <SectionCard rows title={t('detail.items')} icon="cut-outline">
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.name}
          subtitle={joinDetails([`${line.qty} × ${formatRupiah(line.unitPrice)}`, line.barberName])}
          value={formatRupiah(calculateSubtotal([line]))}
        />
      ))}
    </SectionCard>
  );
}
