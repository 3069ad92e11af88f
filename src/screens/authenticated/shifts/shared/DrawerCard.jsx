import { useTranslation } from 'react-i18next';

import { AmountRow, Divider, SectionCard } from '../../../../components';

/** Shows how expected cash adds up, followed by `children`. */
export function DrawerCard({ shift: { openingCash, summary }, children }) {
  const { t } = useTranslation('shifts');

  return (
    <SectionCard title={t('drawer.title')} icon="wallet-outline">
      <AmountRow label={t('drawer.openingCash')} amount={openingCash} />
      <AmountRow label={t('drawer.cashSales')} amount={summary.cashTotal} />
      {summary.cashTipTotal > 0 && (
        <AmountRow label={t('drawer.cashTips')} amount={summary.cashTipTotal} />
      )}
      {summary.cashInTotal > 0 && (
        <AmountRow label={t('directions.in')} amount={summary.cashInTotal} />
      )}
      {summary.cashOutTotal > 0 && (
        <AmountRow label={t('directions.out')} amount={-summary.cashOutTotal} />
      )}
      <Divider />
      <AmountRow total label={t('drawer.expectedCash')} amount={summary.expectedCash} />
      {children}
    </SectionCard>
  );
}
