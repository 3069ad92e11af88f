import { useState } from 'react';

import { DateRangeChips, EmptyState, QueryState } from '../../../../components';
import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';
import { PagedDayList } from '../../../../containers/lists/PagedDayList';
import { useExpenses } from '../../../../hooks/profit';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MONTH_PRESETS, useAddExpenseAction } from '../shared/expenses';
import { DrawerExpenseSheet } from './DrawerExpenseSheet';
import { ExpenseRow } from './ExpenseRow';

export function ExpensesScreen({ navigation, route }) {
  const { t } = useTranslation('profit');
  const { today } = useDates();
  const [branchId, setBranchId] = useState(route.params?.branchId ?? null);
  const [range, setRange] = useDateRange('thisMonth', route.params?.range);
  const [drawerExpense, setDrawerExpense] = useState(null);
  const query = useExpenses({ ...range, branch: branchId });
  const addAction = useAddExpenseAction(branchId);

  function openExpense(expense) {
    if (expense.shiftId) setDrawerExpense(expense);
    else navigation.navigate('ExpenseForm', { expense });
  }

  return (
    <BranchFilterScreen
      title={t('expenses.title')}
      scroll={false}
      branchId={branchId}
      onBranchChange={setBranchId}
      action={{ ...addAction, label: t('common:add') }}
      toolbar={
        <DateRangeChips presets={MONTH_PRESETS} value={range} onChange={setRange} today={today} />
      }
    >
      <QueryState padded query={query}>
        {() => (
          <PagedDayList
            query={query}
            getRecordKey={({ id, date }) => `${id}:${date}`}
            getSectionDate={({ date }) => date}
            renderRecord={(expense) => (
              <ExpenseRow expense={expense} onPress={() => openExpense(expense)} />
            )}
            empty={
              <EmptyState
                icon="receipt-outline"
                title={t('expenses.emptyTitle')}
                message={t('expenses.emptyMessage')}
                action={{ label: t('expenses.add'), onPress: addAction.onPress }}
              />
            }
          />
        )}
      </QueryState>
      {drawerExpense && (
        <DrawerExpenseSheet expense={drawerExpense} onClose={() => setDrawerExpense(null)} />
      )}
    </BranchFilterScreen>
  );
}
