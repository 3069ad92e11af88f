import { Notice } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { buildCorrectionsSection } from '../../../../domain/team/payCorrections';
import { buildPayslipSections, listSkippedPeriods } from '../../../../domain/team/payslip';
import { useDeletePayslip, usePaySummary } from '../../../../hooks/payroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FuturePeriodNotice } from '../shared/FuturePeriodNotice';
import { PayRatesCard } from '../shared/PayRatesCard/PayRatesCard';
import { UnpaidPeriodsNotice } from '../shared/UnpaidPeriodsNotice';
import { VoidedSalesCard } from '../shared/VoidedSalesCard';
import { AdjustmentsCard } from './AdjustmentsCard';
import { EarlierPayCard } from './EarlierPayCard';
import { LinesCard } from './LinesCard';
import { NetPayCard } from './NetPayCard';
import { RemainingDebtCard } from './RemainingDebtCard';

function DeleteDraftAction({ payslip }) {
  const { t } = useTranslation('payroll');
  const deletePayslip = useDeletePayslip(payslip.id);
  const closeWithToast = useCloseWithToast();

  async function deleteDraft() {
    await deletePayslip.mutateAsync();
    closeWithToast(t('delete.done'));
  }

  return (
    <ConfirmedAction
      tone="danger"
      icon="trash-outline"
      label={t('delete.button')}
      title={t('delete.title', { name: payslip.staffName })}
      message={t('delete.message')}
      onConfirm={deleteDraft}
    />
  );
}

export function PayslipContents({ payslip }) {
  const { t } = useTranslation('payroll');
  const { staffId, staffName, breakdown, adjustments } = payslip;
  const { earnings, deductions } = buildPayslipSections(breakdown, t);
  const isDraft = payslip.status === 'draft';
  const { data: summary } = usePaySummary(staffId, { enabled: isDraft });

  return (
    <>
      <NetPayCard payslip={payslip} />
      {isDraft && <FuturePeriodNotice period={payslip} />}
      {isDraft && summary && <UnpaidPeriodsNotice periods={listSkippedPeriods(summary, payslip)} />}
      {payslip.earlierAmounts && <EarlierPayCard draft={payslip} />}
      {isDraft && !payslip.earlierAmounts && breakdown.earlierCommission > 0 && (
        <Notice message={t('payslip.earlierCommissionNotice')} />
      )}
      <LinesCard icon="trending-up-outline" section={earnings} />
      {deductions.lines.length > 0 && (
        <LinesCard icon="trending-down-outline" section={deductions} />
      )}
      <VoidedSalesCard sales={payslip.voidedSales} />
      {isDraft && <RemainingDebtCard draft={payslip} lastWorkDate={summary?.settings.employedTo} />}
      {payslip.corrections.length > 0 && (
        <LinesCard
          icon="create-outline"
          section={buildCorrectionsSection(payslip.corrections, t)}
        />
      )}
      {(isDraft || adjustments.length > 0) && (
        <AdjustmentsCard payslip={payslip} isEditable={isDraft} />
      )}
      {isDraft && (
        <>
          {summary && <PayRatesCard staffId={staffId} staffName={staffName} summary={summary} />}
          <DeleteDraftAction payslip={payslip} />
        </>
      )}
    </>
  );
}
