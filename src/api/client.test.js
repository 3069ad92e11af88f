import { createErrorResponse, HttpResponse } from '../test/builders';
import { startDevice } from '../test/startDevice';
import { REQUEST_TIMEOUT_MS } from './client';

afterEach(() => jest.useRealTimers());

test("sends the user's language", async () => {
  const { runtime, server } = await startDevice();
  runtime.preferencesStore.getState().setLanguage('id');

  await runtime.apiClient.get('/sync');

  expect(server.getRequests('GET /sync').at(-1).headers['Accept-Language']).toBe('id');
});

test("rejects with the server's status, code, message and details", async () => {
  const errorResponse = createErrorResponse(422, 'invalid', 'Check the name.', {
    fields: { name: 'Taken' },
  });
  const { runtime } = await startDevice({ stubs: { 'POST /services': errorResponse } });

  await expect(runtime.apiClient.post('/services')).rejects.toMatchObject({
    ...errorResponse.body,
    status: 422,
  });
});

test('rejects with the code timeout after 15 s', async () => {
  jest.useFakeTimers();
  const { runtime, network } = await startDevice();
  network.setSwitches({ delayMs: 60_000 });

  const result = runtime.apiClient.get('/sync').catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ status: null, code: 'timeout' });
});

test("keeps the session after a captive portal's 401", async () => {
  const portalPage = new HttpResponse(401, '<h1>Wi-Fi login</h1>', 'text/html');
  const { runtime } = await startDevice({ stubs: { 'GET /reports': portalPage } });

  await expect(runtime.apiClient.get('/reports')).rejects.toMatchObject({ code: 'network_error' });

  expect(runtime.sessionStore.getState().status).toBe('signedIn');
});

test('leaves a breadcrumb of a failed call, without its body or message', async () => {
  const errorResponse = createErrorResponse(422, 'invalid', 'Budi already exists.');
  const { runtime, adapters } = await startDevice({ stubs: { 'POST /customers': errorResponse } });

  await expect(runtime.apiClient.post('/customers', { name: 'Budi' })).rejects.toThrow();

  expect(adapters.crashReporter.failedRequests).toEqual([
    { method: 'post', url: '/customers', status: 422, code: 'invalid' },
  ]);
});

test("tells a proxy's error page from a lost connection", async () => {
  const errorPage = new HttpResponse(502, '<h1>Bad Gateway</h1>', 'text/html');
  const { runtime } = await startDevice({ stubs: { 'GET /reports': errorPage } });

  await expect(runtime.apiClient.get('/reports')).rejects.toMatchObject({
    code: 'server_unavailable',
  });
});
