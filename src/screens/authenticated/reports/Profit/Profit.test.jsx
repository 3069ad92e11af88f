import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../test/builders';
import { pressButton } from '../../../../test/interactions';
import { buildProfitReport, buildStaffPay } from '../../../../test/profit';
import { renderScreen } from '../../../../test/renderScreen';
import { ReportsScreen } from '../Reports';

function renderProfit(response = buildProfitReport()) {
  return renderScreen(ReportsScreen, {
    params: { view: 'profit' },
    stubs: { 'GET /reports/profit': response },
  });
}

/** Presses Share PDF and returns the page's HTML. */
async function sharePdf(fields) {
  const { runtime } = await renderProfit(buildProfitReport(fields));
  const createFile = jest.spyOn(runtime.adapters.pdf, 'createFile');
  await pressButton('Share PDF');
  return createFile.mock.calls[0][0].html;
}

test('names the month and the margin', async () => {
  await renderProfit();

  expect(await screen.findByText('Profit · December 2026')).toBeOnTheScreen();
  expect(screen.getByText('25% of sales')).toBeOnTheScreen();
});

test('calls a negative profit a loss', async () => {
  await renderProfit(buildProfitReport({ profit: -1_000_000, toDate: '2026-12-10' }));

  expect(await screen.findByText('Loss · 1–10 Dec 2026')).toBeOnTheScreen();
});

test('lists shared costs beside the branches', async () => {
  await renderProfit();

  expect(await screen.findByLabelText(/^Shared costs: −Rp300\.000/)).toBeOnTheScreen();
});

test.each([
  ['Net sales', 'Rp10.285.000'],
  ['Team pay', 'Commission Rp3.400.000\nBase pay Rp600.000'],
  ['Expenses', 'See every expense'],
  ['Product cost', '10 sold for Rp850.000'],
  ['Tax and QRIS fees', 'On sales of Rp10.000.000'],
])('%s opens its detail', async (label, expected) => {
  await renderProfit();

  await pressButton(new RegExp(`^${label}: `));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('leads to a product that has no cost', async () => {
  const product = { ...buildProfitReport().productCosts[0], hasCost: false };
  const { getCurrentRoute } = await renderProfit(buildProfitReport({ productCosts: [product] }));

  await pressButton('Set cost');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ServiceForm',
    params: { serviceId: product.serviceId },
  });
});

describe('drawer expenses that look like wages', () => {
  const wage = { date: '2026-12-05', category: 'other', amount: 700_000, note: 'Gaji Dimas' };

  async function answerWith(label, movementIds) {
    const suspectedWages = movementIds.map((id) => ({ ...wage, id }));
    const { server } = await renderProfit(buildProfitReport({ suspectedWages }));
    server.stubRoute('PUT /cash-movements/:id/expense-category', wage);
    await pressButton('Check');
    await pressButton(label);
    await screen.findByText('Expense saved');
    return server.getRequests('PUT /cash-movements/:id/expense-category');
  }

  test('are marked as wages with one tap', async () => {
    expect(await answerWith('Mark all 2 as wages', ['first', 'second'])).toMatchObject([
      { path: '/cash-movements/first/expense-category', body: { category: 'wages' } },
      { path: '/cash-movements/second/expense-category', body: { category: 'wages' } },
    ]);
  });

  test('can stay expenses', async () => {
    expect(await answerWith('Not wages', ['first'])).toMatchObject([
      { body: { category: 'other' } },
    ]);
  });
});

test('offers a retry when the report fails', async () => {
  await renderProfit(createErrorResponse(422, 'report_range_too_long', 'Choose fewer days.'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('the PDF sums the people who do not fit on the page', async () => {
  const teamPay = Array.from({ length: 20 }, () => buildStaffPay({ total: 200_000 }));

  expect(await sharePdf({ teamPay })).toMatch(/13 others.*Rp2\.600\.000/);
});

test('the PDF keeps a name as text', async () => {
  const html = await sharePdf({ teamPay: [buildStaffPay({ name: '<b>Agus</b>' })] });

  expect(html).toContain('&lt;b&gt;Agus&lt;/b&gt;');
});
