import { buildCorrectionsSection } from '../../../../domain/team/payCorrections';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { buildPayslipSections } from '../../../../domain/team/payslip';
import { useDeletePayslip } from '../../../../hooks/payroll';
import { PayRatesCard } from '../shared/PayRatesCard/PayRatesCard';
import { AdjustmentsCard } from './AdjustmentsCard';
import { LinesCard } from './LinesCard';
import { NetPayCard } from './NetPayCard';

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

  return (
    <>
      <NetPayCard payslip={payslip} />
      {isDraft && breakdown.earlierCommission > 0 && (
        <Notice message={t('payslip.earlierCommissionNotice')} />
      )}
      <LinesCard icon="trending-up-outline" section={earnings} />
      {deductions.lines.length > 0 && (
        <LinesCard icon="trending-down-outline" section={deductions} />
      )}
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
          <PayRatesCard staffId={staffId} staffName={staffName} rates={breakdown} />
          <DeleteDraftAction payslip={payslip} />
        </>
      )}
    </>
  );
}
