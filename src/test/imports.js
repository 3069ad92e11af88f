import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { renderScreen } from './renderScreen';
import { ImportScreen } from '../screens/authenticated/settings/Import';

export const RESULT = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  skippedRows: [{ rowNumber: 3, code: 'missing_name', message: 'The name is empty.' }],
  warnings: [],
  warningCount: 0,
};
export const PREVIEW = {
  ...RESULT,
  sheetName: null,
  sheetNames: [],
  headerRowNumbers: [1],
  headerCandidates: [
    { rowNumber: 1, text: 'Nama, HP' },
    { rowNumber: 2, text: 'Budi, 81200000001' },
  ],
  rowCount: 2,
  columns: [
    { header: 'Nama', example: 'Budi' },
    { header: 'HP', example: '81200000001' },
    { header: 'Rumah', example: '0215550100' },
  ],
  unusedColumns: [{ header: 'Rumah', example: '0215550100' }],
  fields: [
    { field: 'name', columnIndex: 0, isRequired: true },
    { field: 'phone', columnIndex: 1, isRequired: false },
  ],
  rows: [
    { rowNumber: 2, action: 'create', name: 'Budi', phone: '+6281200000001', pointsBalance: 24 },
  ],
  updatedRows: [],
  stockBranchId: null,
  ambiguousDate: null,
  categories: [],
  uncertainMatches: [],
  uncertainCount: 0,
};

/** `preview` has the fields that differ from `PREVIEW`. */
export async function renderImport({ preview, content = 'Nama;HP;Rumah', stubs, records } = {}) {
  const device = await renderScreen(ImportScreen, {
    records,
    stubs: {
      'POST /imports/preview': { ...PREVIEW, ...preview },
      'POST /imports': RESULT,
      ...stubs,
    },
  });
  device.adapters.files.nextDocument = { name: 'pelanggan.csv', content };
  return device;
}

export async function renderPreview(options) {
  const device = await renderImport(options);
  await pressButton('Choose file');
  await screen.findByText('pelanggan.csv');
  return device;
}

export async function confirmImport() {
  await screen.findByText('Import 1 customer');
  await pressButton('Import 1 customer');
  await screen.findByText('Import finished');
}

export function getFormField(server, route, name) {
  return server.getRequests(route).at(-1).body.getAll(name)[0];
}
