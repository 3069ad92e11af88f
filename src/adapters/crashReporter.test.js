import * as Sentry from '@sentry/react-native';

import { settleResponse } from '../../dev/network/httpResponses';
import { createApiClient } from '../api/client';
import { createCrashReporter } from './crashReporter';

const DSN = 'http://public@localhost/1';
const ACCESS_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl';
const CUSTOMER = { name: 'Budi Santoso', phone: '+6281200000001' };

const mockSendEnvelope = jest.fn();

// The real SDK builds each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  // In development builds this integration asks Metro for source lines.
  const integrations = (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator');
  return { ...sdk, init: (options) => sdk.init({ ...options, transport, integrations }) };
});

async function getSentEvent() {
  await Sentry.flush();
  const [, [[, event]]] = mockSendEnvelope.mock.lastCall[0];
  return event;
}

async function reportFailedCustomerRequest(crashReporter) {
  const body = {
    code: 'invalid',
    message: `${CUSTOMER.name} already has ${CUSTOMER.phone}.`,
    details: CUSTOMER,
  };
  const httpAdapter = async (config) => settleResponse(config, { status: 422, body });
  const apiClient = createApiClient({
    adapters: { crashReporter, httpAdapter },
    getAccessToken: () => ACCESS_TOKEN,
    getOperatorId: () => null,
    getLanguage: () => 'en',
  });
  await apiClient
    .patch(`/customers/7f3a9c21-0000-4000-8000-000000000000?search=${CUSTOMER.name}`, CUSTOMER)
    .catch(crashReporter.captureError);
}

// `Sentry.init` starts intervals that `Sentry.close` does not stop. Real ones would keep Jest running.
beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));
afterAll(() => jest.useRealTimers());

beforeEach(() => {
  mockSendEnvelope.mockReset().mockResolvedValue({});
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().setClient(undefined);
});

test('reports a failed customer request without name, phone or token', async () => {
  await reportFailedCustomerRequest(createCrashReporter(DSN));

  const event = await getSentEvent();
  expect(event.exception.values).toContainEqual(expect.objectContaining({ type: 'ApiError' }));
  expect(JSON.stringify(event)).not.toMatch(/Budi|Santoso|81200000001|eyJ/);
});

test('lists a failed request as a breadcrumb', async () => {
  await reportFailedCustomerRequest(createCrashReporter(DSN));

  expect((await getSentEvent()).breadcrumbs).toMatchObject([
    { data: { method: 'patch', url: '/customers/{id}', status: 422, code: 'invalid' } },
  ]);
});

test('drops breadcrumbs of every other category', async () => {
  const crashReporter = createCrashReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: CUSTOMER.name });
  Sentry.getIsolationScope().addBreadcrumb({ category: 'touch', message: CUSTOMER.name });

  crashReporter.captureError(new Error('Render failed'));

  expect((await getSentEvent()).breadcrumbs).toEqual([]);
});

test('redacts phones and tokens in an error message', async () => {
  createCrashReporter(DSN).captureError(new Error(`phone=0812-0000-0001 token=${ACCESS_TOKEN}`));

  expect((await getSentEvent()).exception.values[0].value).toBe('phone=[number] token=[token]');
});

test('sends nothing without a DSN', async () => {
  await reportFailedCustomerRequest(createCrashReporter(undefined));
  await Sentry.flush();

  expect(mockSendEnvelope).not.toHaveBeenCalled();
});

test('does not throw when Sentry is unreachable', async () => {
  mockSendEnvelope.mockRejectedValue(new Error('Network request failed'));

  await reportFailedCustomerRequest(createCrashReporter(DSN));

  await expect(Sentry.flush()).resolves.toBe(true);
});
