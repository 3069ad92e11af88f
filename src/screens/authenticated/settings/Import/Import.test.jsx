import { screen } from '@testing-library/react-native';

import { LIMITS } from '../../../../domain/limits';
import { createErrorResponse } from '../../../../test/builders';
import { holdRoute } from '../../../../test/holdRoute';
import { pressButton, pressControl } from '../../../../test/interactions';
import {
  confirmImport,
  getFormField,
  renderImport,
  renderPreview,
  RESULT,
} from '../../../../test/imports';

test('previews the parsed values', async () => {
  await renderPreview();

  expect(screen.getByText('0812-0000-0001 · 24 points')).toBeOnTheScreen();
});

test('previews a skipped row with its number and cause', async () => {
  await renderPreview();

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText('The name is empty.')).toBeOnTheScreen();
});

test('previews services after that type is chosen', async () => {
  const row = {
    rowNumber: 2,
    action: 'update',
    name: 'Potong',
    price: 50_000,
    category: 'Rambut',
    durationMin: 30,
    commissionPct: 12.5,
  };
  const { server } = await renderImport({ preview: { rows: [row] } });

  await pressControl('radio', /Services/);
  await pressButton('Choose file');

  expect(await screen.findByText('Rambut · 30 min · 12.5% commission')).toBeOnTheScreen();
  expect(getFormField(server, 'POST /imports/preview', 'importType')).toBe('services');
});

test.each([
  ['another column', /Rumah/, { name: 0, phone: 2 }],
  ['no column', /Not imported/, { name: 0 }],
])('imports with %s for a field', async (_, option, expectedIndexes) => {
  const { server } = await renderPreview();

  await pressButton(/Phone/);
  await pressControl('radio', option);
  await confirmImport();

  expect(JSON.parse(getFormField(server, 'POST /imports', 'columnIndexes'))).toEqual(
    expectedIndexes,
  );
});

test('blocks the import until a required column is chosen', async () => {
  const fields = [{ field: 'name', columnIndex: null, isRequired: true }];

  await renderPreview({ preview: { fields, createdCount: 0, rows: [] } });

  expect(screen.getByRole('button', { name: 'Choose the columns first' })).toBeDisabled();
});

test('blocks a file that would change nothing', async () => {
  await renderPreview({ preview: { createdCount: 0, unchangedCount: 1 } });

  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('shows progress until the import finishes', async () => {
  const { server } = await renderPreview();
  const { release } = holdRoute(server, 'POST /imports', () => RESULT);

  await pressButton('Import 1 customer');
  await screen.findByRole('progressbar');
  release();

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('retries an import whose response was lost', async () => {
  const { network } = await renderPreview();
  network.setSwitches({ isLosingResponses: true });
  await pressButton('Import 1 customer');
  await screen.findByText('Retry');
  network.setSwitches({ isLosingResponses: false });

  await pressButton(/Retry/);

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('shows why the server rejected a file', async () => {
  await renderImport({
    stubs: {
      'POST /imports/preview': createErrorResponse(
        422,
        'import_file_empty',
        'This file has no rows.',
      ),
    },
  });

  await pressButton('Choose file');

  expect(await screen.findByText('This file has no rows.')).toBeOnTheScreen();
});

test('rejects an oversized file without uploading it', async () => {
  const { server } = await renderImport({ content: 'a'.repeat(LIMITS.maxImportFileBytes + 1) });

  await pressButton('Choose file');

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(server.getRequests('POST /imports/preview')).toEqual([]);
});

test('needs a connection', async () => {
  const { goOffline } = await renderImport();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});
