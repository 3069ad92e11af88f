import { useState } from 'react';

import { Column, ConfirmDialog, ListSkeleton, Notice, RadioRow } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { formatPayPeriod } from '../../../../domain/team/payslip';
import { useRecordBranch } from '../../../../hooks/branches';
import { useShifts } from '../../../../hooks/shifts';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FuturePeriodNotice } from '../shared/FuturePeriodNotice';

function DrawerRow({ shift, ...rowProps }) {
  const { t } = useTranslation('payroll');
  const branch = useRecordBranch(shift.branchId);

  return (
    <RadioRow
      title={
        shift.isShared ? t('shifts:shared.title') : t('payment.drawer', { name: shift.cashierName })
      }
      subtitle={branch.name}
      {...rowProps}
    />
  );
}

function SourceChoice({ shiftId, onChange }) {
  const { t } = useTranslation('payroll');
  const query = useShifts({ status: 'open' }, { refetchOnMount: 'always' });

  if (query.isLoading) return <ListSkeleton rowCount={2} />;
  if (query.error && query.items.length === 0) {
    const action = { label: t('common:retry'), onPress: query.refetch };
    return <Notice tone="warning" message={t('payment.drawersUnavailable')} action={action} />;
  }
  if (query.items.length === 0) return <Notice message={t('payment.noDrawer')} />;
  return (
    <Column gap="none">
      <RadioRow
        title={t('payment.outside')}
        subtitle={t('payment.outsideHint')}
        selected={shiftId === null}
        onPress={() => onChange(null)}
      />
      {query.items.map((shift) => (
        <DrawerRow
          key={shift.id}
          shift={shift}
          selected={shift.id === shiftId}
          onPress={() => onChange(shift.id)}
        />
      ))}
    </Column>
  );
}

/** `onConfirm` receives the id of the shift whose drawer pays, or null. */
export function PaymentDialog({ payslip, netPay, onConfirm, onClose }) {
  const { t, i18n } = useTranslation('payroll');
  const [shiftId, setShiftId] = useState(null);

  return (
    <ConfirmDialog
      tone="success"
      icon="cash-outline"
      title={t('payment.title', { name: payslip.staffName, amount: formatRupiah(netPay) })}
      message={t('payment.message', { period: formatPayPeriod(payslip, i18n.language) })}
      confirmLabel={t('payment.confirm')}
      onConfirm={() => onConfirm(shiftId)}
      onClose={onClose}
    >
      <FuturePeriodNotice period={payslip} />
      {netPay > 0 && <SourceChoice shiftId={shiftId} onChange={setShiftId} />}
    </ConfirmDialog>
  );
}
