import { AmountRow, Divider, SectionCard } from '../../../../components';
import { listDrawerRows } from '../../../../domain/shifts/shiftFigures';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Shows how expected cash adds up, followed by `children`. */
export function DrawerCard({ shift, children }) {
  const { t } = useTranslation('shifts');
  const { expectedCash } = shift.adjustedSummary;

  return (
    <SectionCard title={t('drawer.title')} icon="wallet-outline">
      {listDrawerRows(shift).map(({ labelKey, amount }) => (
        <AmountRow key={labelKey} label={t(labelKey)} amount={amount} />
      ))}
      <Divider />
      <AmountRow total label={t('drawer.expectedCash')} amount={expectedCash} />
      {children}
      {Number.isFinite(shift.leftCash) && (
        <AmountRow label={t('activity:leftCash.summary')} amount={shift.leftCash} />
      )}
    </SectionCard>
  );
}
