import { screen } from '@testing-library/react-native';

import { createSequentialId } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { buildExpense } from '../../../../test/profit';
import { renderScreen } from '../../../../test/renderScreen';
import { ExpensesScreen } from '.';

const CATEGORY_ROUTE = 'PUT /cash-movements/:id/expense-category';

function renderExpenses(...items) {
  return renderScreen(ExpensesScreen, {
    stubs: {
      'GET /expenses': () => ({ items, nextCursor: null }),
      [CATEGORY_ROUTE]: ({ body }) => Object.assign(items[0], body),
    },
  });
}

test('says what to add when there are no expenses', async () => {
  await renderExpenses();

  expect(await screen.findByText('No expenses in this period')).toBeOnTheScreen();
});

test('opens an entered expense in its form', async () => {
  const expense = buildExpense();
  const { getCurrentRoute } = await renderExpenses(expense);

  await pressButton(/Rent/);

  expect(getCurrentRoute()).toMatchObject({ name: 'ExpenseForm', params: { expense } });
});

test('marks a drawer expense that becomes wages as not counted', async () => {
  await renderExpenses(
    buildExpense({ category: 'other', note: 'Gaji Agus', shiftId: createSequentialId() }),
  );

  await pressButton(/Gaji Agus/);
  await pressControl('radio', /Wages/);
  await pressButton('Save');

  expect(await screen.findByText('Not counted')).toBeOnTheScreen();
});
