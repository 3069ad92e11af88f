import { fireEvent, screen } from '@testing-library/react-native';

import { BRANCH, buildBranch } from '../../../../test/builders';
import { pressButton, pressControl } from '../../../../test/interactions';
import { confirmImport, getFormField, renderPreview } from '../../../../test/imports';

const TWO_SHEETS = { sheetName: 'Pelanggan', sheetNames: ['Karyawan', 'Pelanggan'] };
const UNCERTAIN_MATCH = {
  uncertainCount: 1,
  uncertainMatches: [{ rowNumber: 4, name: 'Raka', candidates: [{ id: 'budi', name: 'Budi' }] }],
};

const getImportedField = (server, name) => getFormField(server, 'POST /imports', name);

test('names the unused sheets and columns', async () => {
  await renderPreview({ preview: TWO_SHEETS });

  expect(screen.getByText('Pelanggan · not read: Karyawan')).toBeOnTheScreen();
  expect(screen.getByText('Rumah')).toBeOnTheScreen();
});

test("imports another sheet without the first one's column choice", async () => {
  const { server } = await renderPreview({ preview: TWO_SHEETS });
  await pressButton(/Phone/);
  await pressControl('radio', /Rumah/);
  await screen.findByText('Import 1 customer');

  await pressButton(/Sheet/);
  await pressControl('radio', /Karyawan/);
  await confirmImport();

  expect(getImportedField(server, 'sheetName')).toBe('Karyawan');
  expect(getImportedField(server, 'columnIndexes')).toBeUndefined();
});

test.each([
  ['another header row', /Row 2/, 'headerRowNumber', '2'],
  ['no header', /No header/, 'hasHeader', 'false'],
])('imports with %s', async (_, option, fieldName, expected) => {
  const { server } = await renderPreview();

  await pressButton(/Header row/);
  await pressControl('radio', option);
  await confirmImport();

  expect(getImportedField(server, fieldName)).toBe(expected);
});

test('imports stock into the chosen branch', async () => {
  const branch = buildBranch({ name: 'Denpasar', code: 'B2' });
  const { server } = await renderPreview({
    preview: { stockBranchId: BRANCH.id },
    records: { branches: [BRANCH, branch] },
  });

  await pressButton(/Branch for the stock/);
  await pressControl('radio', /Denpasar/);
  await confirmImport();

  expect(getImportedField(server, 'branchId')).toBe(branch.id);
});

test('blocks the import while the date order is unanswered', async () => {
  await renderPreview({ preview: { ambiguousDate: '02/09/2024' } });

  expect(screen.getByRole('button', { name: 'Choose the date order first' })).toBeDisabled();
});

test('imports with the chosen date order', async () => {
  const { server } = await renderPreview({ preview: { ambiguousDate: '02/09/2024' } });

  await pressButton(/Dates like 02\/09\/2024/);
  await pressControl('radio', /Month first/);
  await confirmImport();

  expect(getImportedField(server, 'dateOrder')).toBe('month_first');
});

test.each([
  [/Same as Budi/, 'budi'],
  [/A new customer/, null],
])('imports an uncertain row with the answer %s', async (option, expected) => {
  const { server } = await renderPreview({ preview: UNCERTAIN_MATCH });

  await pressButton(/Same person or not/);
  await pressControl('radio', option);
  await pressButton('Apply');
  await confirmImport();

  expect(JSON.parse(getImportedField(server, 'matchChoices'))).toEqual({ 4: expected });
});

test('resolves every uncertain row at once', async () => {
  const { server } = await renderPreview({ preview: UNCERTAIN_MATCH });

  await pressButton(/Same person or not/);
  await pressButton('Add the rest as new customers');
  await confirmImport();

  expect(getImportedField(server, 'createsUncertainRows')).toBe('true');
});

test("imports with a category's type and commission", async () => {
  const categories = [{ name: 'Styling', itemCount: 2, untypedCount: 2, noCommissionCount: 2 }];
  const { server } = await renderPreview({ preview: { categories } });

  await pressButton(/Styling/);
  await pressControl('radio', 'Product');
  await fireEvent.changeText(screen.getByLabelText('Commission'), '12,5');
  await pressButton('Apply');
  await confirmImport();

  expect(JSON.parse(getImportedField(server, 'categorySettings'))).toEqual({
    Styling: { type: 'product', commissionPct: 12.5 },
  });
});

test('shows the old and new value of an update', async () => {
  const differences = [{ field: 'price', oldValue: 85_000, newValue: 90_000, ownerName: null }];

  await renderPreview({
    preview: { updatedRows: [{ rowNumber: 5, name: 'Pomade', differences }] },
  });

  expect(screen.getByText(/^Price: Rp\s?85\.000 → Rp\s?90\.000$/)).toBeOnTheScreen();
});

test('lists the values that are left out', async () => {
  const warnings = [{ rowNumber: 6, code: 'invalid_phone', message: '“12” is not a phone.' }];

  await renderPreview({ preview: { warnings, warningCount: 1 } });

  expect(screen.getByText('1 value left out')).toBeOnTheScreen();
  expect(screen.getByText('Row 6')).toBeOnTheScreen();
});
