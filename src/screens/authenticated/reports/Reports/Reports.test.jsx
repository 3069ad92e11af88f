import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { BRANCH, buildBranch, buildService, createErrorResponse } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { buildReport } from '../../../../test/reports';
import { ReportsScreen } from '.';

const DENPASAR = buildBranch({ name: 'Denpasar', code: 'B2' });
const OUTAGE = createErrorResponse(503, 'database_unavailable', 'The server is busy.');

jest.useFakeTimers();

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function setAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
}

async function renderReports(response = buildReport()) {
  AppState.addEventListener.mockClear();
  const device = await renderScreen(ReportsScreen, {
    params: { view: 'sales' },
    records: { branches: [BRANCH, DENPASAR] },
    stubs: {
      'GET /reports': response,
      'GET /reports/customers': { newCount: 12, returningCount: 31, walkInCount: 57 },
    },
    prepare: ({ runtime }) => runtime.sessionActions.selectBranch(BRANCH.id),
  });
  await advanceTime(100);
  const listQueries = () => device.server.getRequests('GET /reports').map(({ query }) => query);
  return { ...device, listQueries };
}

describe('figures', () => {
  test('does not call a ranked product a service', async () => {
    const pomade = buildService({ name: 'Pomade', type: 'product' });
    const topServices = [{ serviceId: pomade.id, name: 'Pomade', qty: 2, salesTotal: 170_000 }];
    const { server, sync } = await renderReports(buildReport({ topServices }));

    server.saveRecord('services', pomade);
    await sync();

    expect(screen.getByText('Top services and products')).toBeOnTheScreen();
  });

  test('shows the refunds of a period without sales', async () => {
    await renderReports(
      buildReport({
        transactionCount: 0,
        salesTotal: -85_000,
        refundCount: 1,
        refundTotal: 85_000,
      }),
    );

    expect(screen.getByText('After 1 refund of Rp85.000')).toBeOnTheScreen();
  });

  test('shows net sales with the change from the previous period', async () => {
    await renderReports();

    expect(screen.getByText('Rp560.000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 12% from the previous period')).toBeOnTheScreen();
  });

  test('shows a rise of four digits as more than 999%', async () => {
    await renderReports(buildReport({ salesTotal: 6_200_000 }));

    expect(screen.getByLabelText('Up >999% from the previous period')).toBeOnTheScreen();
  });

  test('says when the previous period ends at the current time', async () => {
    await renderReports(buildReport({ isPreviousPeriodPartial: true }));

    expect(screen.getByText(/^vs Rp500.000 .* until the same time$/)).toBeOnTheScreen();
  });

  test('shows new against returning customers', async () => {
    await renderReports();

    expect(await screen.findByLabelText('New: 12')).toBeOnTheScreen();
    expect(screen.getByLabelText('Returning: 31')).toBeOnTheScreen();
  });

  test('shows the value of a tapped bar', async () => {
    await renderReports();

    await pressButton(/^Tue, 4 Mar/);

    expect(screen.getByText('Tue, 4 Mar · Rp0')).toBeOnTheScreen();
  });

  test.each([
    ['hour', buildReport().salesByHour, '14:00–14:59 · Rp560.000'],
    ['month', [{ startDate: '2025-03-01', salesTotal: 560_000 }], 'March 2025 · Rp560.000'],
  ])('names a bucket of one %s', async (bucketSize, salesOverTime, expected) => {
    await renderReports(buildReport({ bucketSize, salesOverTime }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('lists barbers with their earnings, and the sales without one', async () => {
    await renderReports();

    expect(screen.getByText('Commission Rp190.000 · Tips Rp10.000')).toBeOnTheScreen();
    expect(screen.getByText('No barber')).toBeOnTheScreen();
  });

  test.each([
    ['payment methods', 'QRIS: Rp160.000'],
    ['manual discounts per cashier', 'Manual discounts · 3: Rp15.000'],
    ['cash out by category', 'Expense · 2: −Rp25.000'],
  ])('shows %s', async (_, label) => {
    await renderReports();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows the sixth service only on request', async () => {
    const topServices = [...'ABCDEF'].map((name) => ({
      serviceId: name,
      name,
      qty: 1,
      salesTotal: 1,
    }));
    await renderReports(buildReport({ topServices }));
    expect(screen.queryByText('F · 1')).toBeNull();

    await pressButton('Show more');

    expect(screen.getByText('F · 1')).toBeOnTheScreen();
  });

  test('still shows voids in a period without paid sales', async () => {
    await renderReports(buildReport({ transactionCount: 0, salesTotal: 0 }));

    expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
    expect(screen.getByLabelText('Voids · 1: Rp50.000')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  async function chooseTodayInDenpasar() {
    const [, todayChip] = screen.getAllByRole('radio', { name: 'Today' });
    await act(async () => fireEvent.press(todayChip));
    await pressButton(/All branches/);
    await pressControl('radio', 'Denpasar');
    await advanceTime(500);
  }

  test('requests the chosen dates and branch', async () => {
    const { listQueries } = await renderReports();
    const today = listQueries()[0].to;

    await chooseTodayInDenpasar();

    expect(listQueries().at(-1)).toEqual({
      from: today,
      to: today,
      branch: DENPASAR.id,
      likeForLike: true,
    });
  });

  test('lists the branches by name', async () => {
    await renderReports();

    await pressButton(/^All branches/);

    const [first, second] = screen.getAllByRole('radio', { name: /Denpasar|Kemang/ });
    expect(first).toHaveTextContent(/Denpasar/);
    expect(second).toHaveTextContent(/Kemang/);
  });

  test('opens Export with the same dates and branch', async () => {
    const { getCurrentRoute } = await renderReports();
    await chooseTodayInDenpasar();

    await pressButton('Export');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Export',
      params: { range: { preset: 'today' }, branchId: DENPASAR.id },
    });
  });
});

describe('errors', () => {
  test('loads the report on Retry', async () => {
    const { server } = await renderReports(OUTAGE);
    server.stubRoute('GET /reports', buildReport());

    await pressButton('Retry');

    expect(await screen.findByText('Rp560.000')).toBeOnTheScreen();
  });

  test('keeps the figures when a poll fails', async () => {
    const { server } = await renderReports();
    server.stubRoute('GET /reports', OUTAGE);

    await advanceTime(15_000);

    expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
    expect(screen.getByText('Rp560.000')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  test('shows new sales after 15 seconds', async () => {
    const { server, listQueries } = await renderReports();
    server.stubRoute('GET /reports', buildReport({ salesTotal: 610_000 }));

    await advanceTime(15_000);

    expect(screen.getByText('Rp610.000')).toBeOnTheScreen();
    expect(listQueries()).toHaveLength(2);
  });

  test('keeps the figures while a poll is pending', async () => {
    const { server } = await renderReports();
    server.stubRoute('GET /reports', () => new Promise(() => {}));

    await advanceTime(15_000);

    expect(screen.getByText('Rp560.000')).toBeOnTheScreen();
  });

  test('pauses while another screen has focus', async () => {
    const { navigate, listQueries } = await renderReports();

    await navigate('Export');
    await advanceTime(60_000);

    expect(listQueries()).toHaveLength(1);
  });

  test('refetches when its screen regains focus', async () => {
    const { navigate, navigationRef, listQueries } = await renderReports();
    await navigate('Export');

    await act(async () => navigationRef.goBack());
    await advanceTime(100);

    expect(listQueries()).toHaveLength(2);
  });

  test('pauses while the app is in the background', async () => {
    const { listQueries } = await renderReports();

    await setAppState('background');
    await advanceTime(60_000);

    expect(listQueries()).toHaveLength(1);
  });

  test('refetches when the app resumes', async () => {
    const { listQueries } = await renderReports();
    await setAppState('background');

    await setAppState('active');
    await advanceTime(100);

    expect(listQueries()).toHaveLength(2);
  });
});
