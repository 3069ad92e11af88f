import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';
import { buildSale, HAIRCUT, OPEN_SHIFT } from '../../src/test/sales';
import { getCredentials, startDevice } from '../../src/test/startDevice';
import { INVITATION_CODE } from './authRoutes';
import * as builders from './builders';

const { ADMIN, BRANCH, CASHIER, createSequentialId } = builders;
const INVITEE = builders.buildStaff({ email: 'dimas@example.com' });
const RECORDED_SALE = builders.buildTransaction({ businessDate: '2025-03-01' });
const NEW_ACCOUNT = { email: INVITEE.email, password: 'correct-horse', name: 'Dimas' };
const MARCH = { from: '2025-03-01', to: '2025-03-31' };

const RECORDS = {
  staff: [ADMIN, CASHIER, INVITEE],
  services: [HAIRCUT],
  shifts: [OPEN_SHIFT],
  transactions: [RECORDED_SALE],
  customers: [builders.buildCustomer()],
  vouchers: [builders.buildVoucher()],
  queue: [builders.buildQueueTicket()],
  cashMovements: [builders.buildCashMovement()],
  refunds: [builders.buildRefund()],
  stockLevels: [builders.buildStockLevel()],
  reviews: [builders.buildReview()],
};

const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openApi, 'api');

async function startClient() {
  return (await startDevice({ role: 'cashier', records: RECORDS })).runtime.apiClient;
}

function listSchemaErrors(method, path, { status, data }) {
  const { schema } = openApi.paths[path][method].responses[status].content['application/json'];
  ajv.validate(`api${schema.$ref}`, data);
  return (ajv.errors ?? []).map((error) => `${error.instancePath} ${error.message}`);
}

test.each([
  ['/auth/register', { ...NEW_ACCOUNT, businessName: 'Pangkas Senja', branchName: 'Tebet' }],
  ['/auth/login', getCredentials('admin')],
  ['/auth/invite', { email: 'rizky@example.com', name: 'Rizky', role: 'barber', branchIds: [] }],
  ['/auth/accept', { ...NEW_ACCOUNT, invitationCode: INVITATION_CODE }],
  ['/auth/refresh', {}],
  ['/shifts/open', { id: createSequentialId(), branchId: createSequentialId(), openingCash: 0 }],
  ['/shifts/close', { shiftId: OPEN_SHIFT.id, countedCash: 100_000 }],
  ['/shifts/{shift_id}/cash-movements', { id: createSequentialId(), amount: 5_000 }],
  ['/customers', { name: 'Rudi' }],
  ['/transactions', buildSale().payload],
  [
    '/reviews',
    { clientId: createSequentialId(), staffId: CASHIER.id, payload: buildSale().payload },
  ],
  ['/attendance/clock', { action: 'in', branchId: BRANCH.id, lat: BRANCH.lat, lng: BRANCH.lng }],
])('POST %s responds as openapi.json describes', async (path, body) => {
  const apiClient = await startClient();

  const response = await apiClient.post(path.replace('{shift_id}', OPEN_SHIFT.id), body);

  expect(listSchemaErrors('post', path, response)).toEqual([]);
});

test.each([
  ['/sync', {}],
  ['/reports', MARCH],
  ['/reports/profit', MARCH],
])('GET %s responds as openapi.json describes', async (path, params) => {
  const apiClient = await startClient();

  const response = await apiClient.get(path, { params });

  expect(listSchemaErrors('get', path, response)).toEqual([]);
});

test('responds 200 with the stored sale for a clientId that it has seen', async () => {
  const apiClient = await startClient();
  const { payload } = buildSale({ clientId: RECORDED_SALE.clientId });

  const response = await apiClient.post('/transactions', payload);

  expect(response).toMatchObject({ status: 200, data: RECORDED_SALE });
});

test('exports one row per paid sale', async () => {
  const apiClient = await startClient();

  const { data } = await apiClient.get('/reports/export.csv', {
    params: MARCH,
    responseType: 'text',
  });

  expect(data).toBe(`Receipt,Total\r\n${RECORDED_SALE.receiptNo},50000`);
});
