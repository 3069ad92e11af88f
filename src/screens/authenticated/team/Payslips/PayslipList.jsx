import { useNavigation } from '@react-navigation/native';

import { EmptyState, ListRow, QueryState, SectionLabel } from '../../../../components';
import { PagedDayList } from '../../../../containers/lists/PagedDayList';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { getMonthStart } from '../../../../domain/dates';
import { formatRupiah } from '../../../../domain/money';
import { PAYROLL_KEY, usePayslips } from '../../../../hooks/payroll';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { PayslipStatusPill } from '../shared/PayslipStatusPill';

export function PayslipList({ onCreate }) {
  const { t } = useTranslation('payroll');
  const navigation = useNavigation();
  const dates = useDates();
  const query = usePayslips();
  useRefetchAfterSync(PAYROLL_KEY);

  const renderPayslip = ({ id, staffId, staffName, periodFrom, periodTo, netPay, status }) => (
    <ListRow
      leading={<StaffAvatar staffId={staffId} name={staffName} />}
      title={staffName}
      subtitle={dates.formatDateRange(periodFrom, periodTo)}
      value={netPay === null ? null : formatRupiah(netPay)}
      trailing={<PayslipStatusPill status={status} />}
      onPress={() => navigation.navigate('PayslipDetail', { payslipId: id })}
    />
  );

  return (
    <QueryState padded query={query}>
      {() => (
        <PagedDayList
          query={query}
          getSectionDate={(payslip) => getMonthStart(payslip.periodTo)}
          renderLabel={(month) => <SectionLabel>{dates.formatDate(month, 'month')}</SectionLabel>}
          renderRecord={renderPayslip}
          empty={
            <EmptyState
              icon="document-text-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('form.title'), icon: 'add', variant: 'soft', onPress: onCreate }}
            />
          }
        />
      )}
    </QueryState>
  );
}
