import { useForm, useWatch } from 'react-hook-form';

import { EmptyState, FormCard, MoneyField, Notice } from '../../../../components';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RULES } from '../../../../domain/limits';
import { formatRupiah } from '../../../../domain/money';
import { CASH_CATEGORIES, requiresRecipient } from '../../../../domain/shifts/cashMovements';
import { useLocalShiftDetail, useOpenShift } from '../../../../hooks/shifts';
import { useOutboxActions } from '../../../../hooks/sync';
import { useNewRecordId } from '../../../../hooks/useNewRecordId';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CategoryFields } from './CategoryFields';
import { NoteField } from './NoteField';

function CashMovementForm({ shift, direction }) {
  const { t } = useTranslation('shifts');
  const closeWithToast = useCloseWithToast();
  const { addCashMovement } = useOutboxActions();
  const id = useNewRecordId();
  const form = useForm({
    defaultValues: {
      amount: null,
      category: CASH_CATEGORIES[direction][0],
      staffId: null,
      note: '',
    },
  });
  const { control } = form;
  const typedAmount = useWatch({ control, name: 'amount' });
  const { expectedCash } = shift.summary;
  const exceedsDrawer = direction === 'out' && typedAmount > Math.max(expectedCash, 0);

  const submit = useSubmit(form, async ({ amount, category, staffId, note }) => {
    await addCashMovement({
      id,
      shiftId: shift.id,
      direction,
      amount,
      category,
      staffId: requiresRecipient(category) ? staffId : null,
      note: note.trim(),
    });
    closeWithToast(t(`movement.saved.${direction}`, { amount: formatRupiah(amount) }));
  });

  return (
    <FormScreen
      worksOffline
      title={t(`directions.${direction}`)}
      control={control}
      onSubmit={submit}
    >
      <FormCard>
        <MoneyField
          large
          autoFocus
          control={control}
          name="amount"
          label={t('movement.amount')}
          hint={t('movement.drawerHint', { amount: formatRupiah(expectedCash) })}
          rules={RULES.positiveAmount}
        />
        {exceedsDrawer && <Notice tone="warning" message={t('movement.exceedsDrawer')} />}
        <CategoryFields control={control} direction={direction} />
        <NoteField form={form} onSubmit={submit} />
      </FormCard>
    </FormScreen>
  );
}

export function CashMovementFormScreen({ navigation, route }) {
  const { t } = useTranslation('shifts');
  const { direction } = route.params;
  const shift = useLocalShiftDetail(useOpenShift()?.id);

  if (shift) return <CashMovementForm shift={shift} direction={direction} />;
  return (
    <AppScreen title={t(`directions.${direction}`)}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('movement.noShiftTitle')}
        message={t('movement.noShiftMessage')}
        action={{
          label: t('goToShift'),
          onPress: () => navigation.popTo('Home', { screen: 'Shift' }),
        }}
      />
    </AppScreen>
  );
}
