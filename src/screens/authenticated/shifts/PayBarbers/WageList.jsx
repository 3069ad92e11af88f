import { useState } from 'react';

import { Button, Card, Column, ListRow, Notice, Text, useToast } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { compareNames, joinDetails } from '../../../../domain/text';
import { useBarbers, useStaffList } from '../../../../hooks/staff';
import { useIsOnline, usePullToRefresh } from '../../../../hooks/sync';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { AmountsSheet } from './AmountsSheet';
import { useWagePayment } from './useWagePayment';
import { WageCard } from './WageCard';

function TotalCard({ shift, total, paidCount, teamCount }) {
  const { t } = useTranslation('payroll');
  const { today, formatDate, formatDateRange } = useDates();
  const dateText =
    shift.businessDate < today
      ? formatDateRange(shift.businessDate, today)
      : formatDate(today, 'long');

  return (
    <Card>
      <Column gap="none">
        <Text variant="meta">{joinDetails([t('wages.fromDrawer'), dateText])}</Text>
        <Text variant="amount">{formatRupiah(total)}</Text>
        <Text variant="meta">{t('wages.barberCount', { paidCount, count: teamCount })}</Text>
      </Column>
    </Card>
  );
}

export function WageList({ shift, onContinue }) {
  const { t } = useTranslation('payroll');
  const toast = useToast();
  const isOnline = useIsOnline();
  const refresh = usePullToRefresh();
  const staffList = useStaffList();
  const payment = useWagePayment(shift);
  const [isEditing, setIsEditing] = useState(false);
  const wages = payment.wages
    .map((wage) => ({ ...wage, name: staffList.find(({ id }) => id === wage.staffId).name }))
    .sort(compareNames);
  const dueWages = wages.filter((wage) => wage.dueAmount > 0);
  const otherBarbers = useBarbers().filter(({ id }) => !wages.some((wage) => wage.staffId === id));
  const total = sumBy(wages, (wage) => wage.payoutAmount);
  const amount = formatRupiah(total);
  const editAction = { label: t('common:edit'), onPress: () => setIsEditing(true) };

  async function handlePay() {
    try {
      if (!(await payment.payWages())) return;
      toast.showSuccess(t('wages.done', { amount }));
      onContinue();
    } catch (error) {
      toast.showError(error);
    }
  }

  const footer = (
    <>
      {payment.isOutdated && <Notice tone="danger" message={t('wages.outdated')} />}
      {total > Math.max(shift.summary.expectedCash, 0) && (
        <Notice tone="warning" message={t('shifts:movement.exceedsDrawer')} />
      )}
      <Button
        icon={total > 0 ? 'cash-outline' : undefined}
        label={total > 0 ? t('wages.pay', { amount }) : t('wages.continue')}
        onPress={total > 0 ? handlePay : onContinue}
      />
    </>
  );

  return (
    <AppScreen
      title={t('wages.title')}
      action={dueWages.length > 0 ? editAction : undefined}
      refresh={refresh}
      footer={footer}
    >
      <TotalCard
        shift={shift}
        total={total}
        paidCount={wages.filter((wage) => wage.payoutAmount > 0).length}
        teamCount={wages.length + otherBarbers.length}
      />
      {!isOnline && <Notice tone="warning" message={t('wages.offline')} />}
      {wages.map((wage) => (
        <WageCard
          key={wage.staffId}
          wage={wage}
          onChange={(changes) => payment.updateChoice(wage.staffId, changes)}
        />
      ))}
      {otherBarbers.length > 0 && (
        <Card rows>
          {otherBarbers.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<StaffAvatar staffId={id} name={name} />}
              title={name}
              subtitle={t('wages.paidByPayslip')}
            />
          ))}
        </Card>
      )}
      <Notice message={t('wages.hint')} />
      {isEditing && (
        <AmountsSheet
          wages={dueWages}
          onChange={payment.updateChoice}
          onClose={() => setIsEditing(false)}
        />
      )}
    </AppScreen>
  );
}
