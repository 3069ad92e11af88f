import { HistoryCard } from '../../../../containers/lists/HistoryCard';
import {
  useAdvances,
  usePayCorrections,
  usePayouts,
  usePayslips,
  useTips,
} from '../../../../hooks/payroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AdvanceRow } from './AdvanceRow';
import { PayCorrectionRow, PayoutRow, PayslipRow, TipRow } from './historyRows';

export function PayHistory({ payee }) {
  const { t } = useTranslation('payroll');
  const payslips = usePayslips({ staff: payee.id });
  const tips = useTips(payee.id);
  const payouts = usePayouts(payee.id);
  const advances = useAdvances(payee.id);
  const corrections = usePayCorrections(payee.id);

  return (
    <>
      {corrections.items.length > 0 && (
        <HistoryCard
          title={t('corrections:pay.title')}
          icon="create-outline"
          query={corrections}
          RowComponent={PayCorrectionRow}
        />
      )}
      <HistoryCard
        title={t('list.title')}
        icon="document-text-outline"
        query={payslips}
        RowComponent={PayslipRow}
        emptyTitle={t('list.emptyTitle')}
        emptyMessage={t('pay.noPayslipsMessage')}
      />
      {advances.items.length > 0 && (
        <HistoryCard
          title={t('advance.listTitle')}
          icon="card-outline"
          query={advances}
          RowComponent={AdvanceRow}
        />
      )}
      {(payee.performsServices || tips.items.length > 0) && (
        <HistoryCard
          title={t('lines.tips')}
          icon="heart-outline"
          query={tips}
          RowComponent={TipRow}
          emptyTitle={t('pay.noTipsTitle')}
          emptyMessage={t('pay.noTipsMessage')}
        />
      )}
      <HistoryCard
        title={t('pay.payouts')}
        icon="wallet-outline"
        query={payouts}
        RowComponent={PayoutRow}
        emptyTitle={t('pay.noPayoutsTitle')}
        emptyMessage={t('pay.noPayoutsMessage')}
      />
    </>
  );
}
