import { act, screen, waitFor } from '@testing-library/react-native';

import { BRANCH, createErrorResponse } from '../../../../test/builders';
import { doubleTapButton, pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ExportScreen } from '.';

const EXPORT_ROUTE = 'GET /reports/export.csv';
const MARCH = { from: '2025-03-01', to: '2025-03-31' };

function renderExport(options) {
  return renderScreen(ExportScreen, {
    params: { range: { preset: 'custom', ...MARCH }, branchId: BRANCH.id },
    stubs: { [EXPORT_ROUTE]: 'Date,Total\r\n' },
    ...options,
  });
}

async function waitForSharedFile(adapters) {
  await waitFor(() => expect(adapters.sharing.shares).toHaveLength(1));
  return adapters.sharing.shares[0];
}

test('shares the chosen file for the dates and branch', async () => {
  const { adapters, server } = await renderExport();

  await pressControl('radio', /^Daily totals/);
  await pressButton('Export CSV');

  expect(await waitForSharedFile(adapters)).toMatchObject({
    uri: 'file:///cache/klimis_daily-totals_B1_2025-03-01_2025-03-31.csv',
    mimeType: 'text/csv',
  });
  expect(server.getRequests(EXPORT_ROUTE)[0].query).toEqual({
    ...MARCH,
    branch: BRANCH.id,
    exportType: 'daily_totals',
  });
});

test('shares everything as one ZIP file', async () => {
  const { adapters } = await renderExport();

  await pressControl('radio', /^Everything/);
  await pressButton('Export everything');

  expect(await waitForSharedFile(adapters)).toMatchObject({
    uri: 'file:///cache/klimis_everything.zip',
    mimeType: 'application/zip',
  });
});

test("defaults to this month's sales of all branches", async () => {
  const { adapters } = await renderExport({ params: undefined });

  await pressButton('Export CSV');

  expect((await waitForSharedFile(adapters)).uri).toMatch(/klimis_sales_\d{4}-\d{2}-01_/);
});

test('names a file of the whole business without dates or branch', async () => {
  const { adapters } = await renderExport();

  await pressControl('radio', /^Customers/);
  await pressButton('Export CSV');

  expect((await waitForSharedFile(adapters)).uri).toBe('file:///cache/klimis_customers.csv');
});

test("requests the file in the app's language", async () => {
  const { adapters } = await renderExport({
    prepare: ({ runtime }) => runtime.preferencesStore.getState().setLanguage('id'),
  });

  await pressButton('Ekspor CSV');
  await waitForSharedFile(adapters);

  expect(adapters.files.downloads[0].headers['Accept-Language']).toBe('id');
});

test('shares nothing when the download fails', async () => {
  const { adapters } = await renderExport({
    stubs: {
      [EXPORT_ROUTE]: createErrorResponse(503, 'database_unavailable', 'The server is busy.'),
    },
  });

  await pressButton('Export CSV');

  expect(
    await screen.findByText('The export did not finish. Try again in a moment.'),
  ).toBeOnTheScreen();
  expect(adapters.sharing.shares).toEqual([]);
});

test('disables exporting while offline', async () => {
  const { goOffline } = await renderExport();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('shares once for a double tap', async () => {
  const { adapters, server } = await renderExport();

  await doubleTapButton('Export CSV');

  await waitForSharedFile(adapters);
  expect(server.getRequests(EXPORT_ROUTE)).toHaveLength(1);
});

describe('as time passes', () => {
  // Midnight in the branch's zone, Asia/Jakarta, is 17:00 UTC.
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T16:59:30Z') }));
  afterAll(() => jest.useRealTimers());

  test('Today moves to the new date at midnight', async () => {
    const range = { preset: 'today', from: '2027-01-09', to: '2027-01-09' };
    const { adapters } = await renderExport({ params: { range } });

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await pressButton('Export CSV');

    expect((await waitForSharedFile(adapters)).uri).toContain('sales_2027-01-10');
  });

  test('a hung export times out', async () => {
    await renderExport({ stubs: { [EXPORT_ROUTE]: () => new Promise(() => {}) } });

    await pressButton('Export CSV');
    await act(() => jest.advanceTimersByTimeAsync(31_000));

    expect(screen.getByText(/The server took too long/)).toBeOnTheScreen();
  });
});
