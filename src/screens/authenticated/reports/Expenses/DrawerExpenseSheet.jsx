import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { Button, ChoiceField, Notice, useToast } from '../../../../components';
import { SaveSheet } from '../../../../containers/forms/SaveSheet';
import { ENUMS } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useRecategorizeExpenses } from '../../../../hooks/profit';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listCategoryOptions } from '../shared/expenses';

const CATEGORIES = [...ENUMS.ExpenseCategory, ...ENUMS.ExcludedCategory];

/** Changes what a cash out counts as in the profit. Its shift stays as it is. */
export function DrawerExpenseSheet({ expense, onClose }) {
  const { t } = useTranslation('profit');
  const navigation = useNavigation();
  const toast = useToast();
  const { formatDay } = useDates();
  const recategorize = useRecategorizeExpenses();
  const form = useForm({ defaultValues: { category: expense.category } });
  const { control } = form;
  const category = useWatch({ control, name: 'category' });
  const submit = useSubmit(form, async (values) => {
    await recategorize.mutateAsync({ movementIds: [expense.id], ...values });
    toast.showSuccess(t('form.saved'));
    onClose();
  });

  function openShift() {
    onClose();
    navigation.navigate('ShiftSummary', { shiftId: expense.shiftId });
  }

  return (
    <SaveSheet
      control={control}
      title={expense.note || t('drawer.title')}
      subtitle={joinDetails([formatRupiah(expense.amount), formatDay(expense.date)])}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="category"
        label={t('drawer.question')}
        options={listCategoryOptions(CATEGORIES, t)}
      />
      <Notice message={t([`drawer.effects.${category}`, 'drawer.effects.expense'])} />
      <Button
        size="small"
        variant="outline"
        icon="wallet-outline"
        label={t('drawer.openShift')}
        onPress={openShift}
      />
    </SaveSheet>
  );
}
