import { screen } from '@testing-library/react-native';

import { BRANCH, HttpResponse } from '../../../../test/builders';
import {
  confirmAction,
  fillFields,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../../test/interactions';
import { buildExpense } from '../../../../test/profit';
import { renderScreen } from '../../../../test/renderScreen';
import { ExpenseFormScreen } from '.';

const REPEAT = buildExpense({ date: '2027-01-05', repeatsMonthly: true, isRepeat: true });

function renderForm(expense) {
  return renderScreen(ExpenseFormScreen, {
    params: { expense },
    stubs: {
      'POST /expenses': ({ body }) => new HttpResponse(201, buildExpense(body)),
      'PATCH /expenses/:id': ({ body }) => ({ ...expense, ...body }),
      'DELETE /expenses/:id': () => new HttpResponse(204),
    },
  });
}

test('adds a monthly expense to the active branch', async () => {
  const { server } = await renderForm();

  await fillFields({ Amount: '450.000' });
  await pressControl('radio', /Utilities/);
  await setSwitch('Repeats monthly', true);
  await pressButton('Save');
  await screen.findByText('Expense saved');

  expect(server.getRequests('POST /expenses')[0].body).toMatchObject({
    amount: 450_000,
    category: 'utilities',
    branchId: BRANCH.id,
    repeatsMonthly: true,
  });
});

test('requires an amount and a category', async () => {
  await renderForm();

  await pressButton('Save');

  expect(screen.getAllByText('This field is required.')).toHaveLength(2);
});

test('changes a monthly expense from the opened month on', async () => {
  const { server } = await renderForm(REPEAT);

  await fillFields({ Amount: '3500000' });
  await pressButton('Save');
  await screen.findByText('Expense saved');

  const [{ query, body }] = server.getRequests('PATCH /expenses/:id');
  expect({ ...query, ...body }).toEqual({ from: '2027-01-05', amount: 3_500_000 });
});

test('deletes a monthly expense from the opened month on', async () => {
  const { server } = await renderForm(REPEAT);

  await confirmAction('Delete');
  await screen.findByText('Expense deleted');

  expect(server.getRequests('DELETE /expenses/:id')[0].query).toEqual({ from: '2027-01-05' });
});
