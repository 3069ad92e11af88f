import { useForm, useFormState } from 'react-hook-form';

import { Card, ListRow, Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { suggestPayPeriod } from '../../../../domain/team/payslip';
import { useCreatePayslip } from '../../../../hooks/payroll';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PeriodFields } from '../shared/PeriodFields';
import { UnpaidPeriodsNotice } from '../shared/UnpaidPeriodsNotice';

export function PeriodForm({ payee, summary, onOpenDraft }) {
  const { t } = useTranslation('payroll');
  const dates = useDates();
  const createPayslip = useCreatePayslip();
  const { paidThrough, unpaidPeriods, draftId } = summary;
  const paidThroughKey = unpaidPeriods.length > 0 ? 'form.lastPaidDate' : 'form.paidThrough';
  const { from, to } = suggestPayPeriod(summary, dates.today);
  const form = useForm({ defaultValues: { periodFrom: from, periodTo: to } });
  const { isSubmitting } = useFormState({ control: form.control });
  const hasOtherDraft = draftId !== null && !isSubmitting && !createPayslip.isSuccess;

  function describeStoredRecord({ periodFrom, periodTo }) {
    return t('form.storedPeriod', { period: dates.formatDateRange(periodFrom, periodTo) });
  }

  async function createDraft(period) {
    const draft = await createPayslip.mutateAsync({ staffId: payee.id, ...period });
    onOpenDraft(draft.id);
  }

  const submit = useSubmit(form, createDraft, { describeStoredRecord });

  return (
    <FormScreen
      businessWide
      title={t('form.title')}
      control={form.control}
      submitLabel={t(hasOtherDraft ? 'form.openDraft' : 'form.submit')}
      onSubmit={hasOtherDraft ? () => onOpenDraft(draftId) : submit}
    >
      <Card rows>
        <ListRow
          leading={<StaffAvatar staffId={payee.id} name={payee.name} />}
          title={payee.name}
          subtitle={
            paidThrough
              ? t(paidThroughKey, { date: dates.formatDate(paidThrough) })
              : t('form.firstPayslip')
          }
        />
      </Card>
      <UnpaidPeriodsNotice periods={unpaidPeriods} />
      {hasOtherDraft ? (
        <Notice tone="warning" message={t('form.draftExists', { name: payee.name })} />
      ) : (
        <>
          <PeriodFields form={form} />
          <Notice message={t('form.hint')} />
        </>
      )}
    </FormScreen>
  );
}
