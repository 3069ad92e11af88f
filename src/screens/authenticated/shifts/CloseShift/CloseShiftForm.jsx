import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormCard, MoneyField, Notice, TextField } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { RULES } from '../../../../domain/limits';
import { calculateCashDifference } from '../../../../domain/shifts/shiftSummary';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { DifferenceRow } from '../shared/DifferenceRow';
import { DrawerCard } from '../shared/DrawerCard';
import { ReviewNotice } from '../shared/ReviewNotice';
import { DifferenceDialog } from './DifferenceDialog';
import { HeldBillsCard } from './HeldBillsCard';
import { LeftCashField } from './LeftCashField';

export function CloseShiftForm({ shift, isOwnShift, onSubmit }) {
  const { t } = useTranslation('shifts');
  const subtitle = useBranchSubtitle(shift.branchId);
  const [differenceToConfirm, setDifferenceToConfirm] = useState(null);
  const form = useForm({
    defaultValues: { countedCash: null, leftCash: shift.openingCash, reason: '' },
  });
  const { control } = form;
  const countedCash = useWatch({ control, name: 'countedCash' });
  const cashDifference = calculateCashDifference(countedCash, shift.summary.expectedCash);
  const isConfirming = differenceToConfirm !== null;

  const submit = useSubmit(form, async (values) => {
    if (cashDifference === 0) await onSubmit(values);
    else setDifferenceToConfirm(cashDifference);
  });

  return (
    <FormScreen
      title={t('close.title')}
      subtitle={subtitle}
      submitLabel={t('close.title')}
      control={control}
      worksOffline={isOwnShift}
      allowDiscard={isConfirming}
      onSubmit={submit}
    >
      {!isOwnShift && (
        <Notice
          title={t('close.otherTitle', { name: shift.cashierName })}
          message={t('close.otherMessage')}
        />
      )}
      <FormCard>
        <MoneyField
          large
          control={control}
          name="countedCash"
          label={t('drawer.countedCash')}
          hint={t(shift.status === 'open' ? 'close.countHint' : 'close.lateCountHint')}
          rules={RULES.amount}
          onSubmit={isOwnShift ? submit : undefined}
        />
        {cashDifference !== null && <DifferenceRow cashDifference={cashDifference} />}
        <LeftCashField form={form} openingCash={shift.openingCash} />
        {!isOwnShift && (
          <TextField
            control={control}
            name="reason"
            label={t('common:reason')}
            icon="create-outline"
            rules={RULES.reason}
            onSubmit={submit}
          />
        )}
      </FormCard>
      {shift.isShared && shift.status === 'open' && (
        <Notice
          icon="people-outline"
          title={t('shared.closeTitle')}
          message={t('shared.closeMessage')}
        />
      )}
      <HeldBillsCard branchId={shift.branchId} />
      <ReviewNotice amount={shift.pendingReviewCash} />
      <DrawerCard shift={shift} />
      {isConfirming && (
        <DifferenceDialog
          cashDifference={differenceToConfirm}
          onConfirm={() => onSubmit(form.getValues())}
          onClose={() => setDifferenceToConfirm(null)}
        />
      )}
    </FormScreen>
  );
}
