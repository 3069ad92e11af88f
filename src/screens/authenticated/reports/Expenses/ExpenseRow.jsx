import { ListRow, Pill } from '../../../../components';
import { getEnumStyle, isKnownValue, translateEnum } from '../../../../domain/enums';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { EXPENSE_CATEGORY_STYLES } from '../shared/expenses';

export function ExpenseRow({ expense, onPress }) {
  const { t } = useTranslation('profit');
  const branches = useBranches();
  const { category, note } = expense;
  const categoryName = translateEnum(t, 'profit:categories', category);
  const branchName =
    branches.find(({ id }) => id === expense.branchId)?.name ?? t('form.wholeBusiness');
  const isExcluded = isKnownValue('ExcludedCategory', category);

  return (
    <ListRow
      hasLongSubtitle
      {...getEnumStyle(EXPENSE_CATEGORY_STYLES, category)}
      title={note || categoryName}
      subtitle={joinDetails([
        note && categoryName,
        branches.length > 1 && branchName,
        expense.shiftId && t('expenses.drawer'),
        expense.repeatsMonthly && t('expenses.monthly'),
      ])}
      value={formatRupiah(expense.amount)}
      valueColor={isExcluded ? 'textSecondary' : 'title'}
      trailing={isExcluded && <Pill tone="neutral" label={t('expenses.notCounted')} />}
      onPress={onPress}
    />
  );
}
