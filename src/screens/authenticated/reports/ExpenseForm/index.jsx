import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Notice } from '../../../../components';
import { ConfirmedAction } from '../../../../containers/forms/ConfirmedAction';
import { FormScreen } from '../../../../containers/forms/FormScreen';
import { useCloseWithToast } from '../../../../containers/forms/useCloseWithToast';
import { useActiveBranch } from '../../../../hooks/branches';
import { useDeleteExpense, useSaveExpense } from '../../../../hooks/profit';
import { useDates } from '../../../../hooks/useDates';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ExpenseFields } from './ExpenseFields';

function convertToFormValues({
  amount = null,
  category = null,
  note = '',
  repeatsMonthly = false,
  date,
  branchId,
}) {
  return { amount, category, note, repeatsMonthly, date, branchId };
}

/** Takes the `expense` to edit, or the `branchId` to suggest for a new one. */
export function ExpenseFormScreen({ route }) {
  const { t } = useTranslation('profit');
  const { today, formatDate } = useDates();
  const closeWithToast = useCloseWithToast();
  const activeBranch = useActiveBranch();
  const { expense, branchId } = route.params ?? {};
  const defaultValues = convertToFormValues(
    expense ?? { date: today, branchId: branchId ?? activeBranch.id },
  );
  const saveExpense = useSaveExpense(expense, defaultValues);
  const deleteExpense = useDeleteExpense(expense);
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({ defaultValues });
  const month = formatDate(defaultValues.date, 'month');
  const submit = useSubmit(form, async (values) => {
    await saveExpense.mutateAsync(values);
    closeWithToast(t('form.saved'));
  });

  async function handleDelete() {
    setIsDeleting(true);
    await deleteExpense.mutateAsync(undefined, { onError: () => setIsDeleting(false) });
    closeWithToast(t('delete.done'));
  }

  return (
    <FormScreen
      businessWide
      title={t(expense ? 'form.editTitle' : 'form.newTitle')}
      control={form.control}
      allowDiscard={isDeleting}
      onSubmit={submit}
    >
      {expense?.repeatsMonthly && (
        <Notice icon="repeat-outline" message={t('form.monthlyNotice', { month })} />
      )}
      <ExpenseFields control={form.control} hasFixedDate={expense?.isRepeat} />
      {expense && (
        <ConfirmedAction
          tone="danger"
          icon="trash-outline"
          label={t('common:delete')}
          title={t('delete.title')}
          message={t(expense.repeatsMonthly ? 'delete.monthlyMessage' : 'delete.message', {
            month,
          })}
          onConfirm={handleDelete}
        />
      )}
    </FormScreen>
  );
}
