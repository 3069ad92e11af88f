import { useForm } from 'react-hook-form';

import { ListRow, Notice, SectionCard } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { suggestTeamPeriod } from '../../../../domain/team/payslip';
import { useCreateTeamPayslips } from '../../../../hooks/payroll';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PeriodFields } from '../shared/PeriodFields';

export function TeamPayslipsFormScreen({ navigation }) {
  const { t } = useTranslation('payroll');
  const dates = useDates();
  const closeWithToast = useCloseWithToast();
  const createPayslips = useCreateTeamPayslips();
  const { from, to } = suggestTeamPeriod(dates.today);
  const form = useForm({ defaultValues: { periodFrom: from, periodTo: to } });
  const result = createPayslips.data;
  const describeDrafts = ({ length }) =>
    length > 0 ? t('team.done', { count: length }) : t('team.nothingCreated');

  const submit = useSubmit(form, async (period) => {
    const { items, otherDrafts } = await createPayslips.mutateAsync(period);
    if (items.length > 0 && otherDrafts.length === 0) closeWithToast(describeDrafts(items));
  });

  return (
    <FormScreen
      businessWide
      title={t('team.title')}
      control={form.control}
      allowDiscard={Boolean(result)}
      submitLabel={t('team.submit')}
      onSubmit={submit}
    >
      {result && (
        <Notice
          tone="warning"
          title={describeDrafts(result.items)}
          message={t(result.otherDrafts.length > 0 ? 'team.otherDraftsMessage' : 'payslip.noLines')}
        />
      )}
      {result?.otherDrafts.length > 0 && (
        <SectionCard rows title={t('team.otherDrafts')} icon="document-text-outline">
          {result.otherDrafts.map(({ id, staffId, staffName, periodFrom, periodTo }) => (
            <ListRow
              key={id}
              leading={<StaffAvatar staffId={staffId} name={staffName} />}
              title={staffName}
              subtitle={dates.formatDateRange(periodFrom, periodTo)}
              onPress={() => navigation.replace('PayslipDetail', { payslipId: id })}
            />
          ))}
        </SectionCard>
      )}
      <PeriodFields form={form} />
      <Notice message={t('team.hint')} />
    </FormScreen>
  );
}
