import { FakeWebSocket } from '../adapters/FakeWebSocket';
import { settleResponse } from '../network/httpResponses';
import { createAttendanceRoutes } from './attendanceRoutes';
import { createAuthRoutes } from './authRoutes';
import { bookingRoutes } from './bookingRoutes';
import { ADMIN, BARBER, BRANCH, BUSINESS, CASHIER } from './builders';
import { createDatabase } from './database';
import { createDeviceRoutes } from './deviceRoutes';
import { createErrorResponse, HttpResponse, matchRoute, parseRequest } from './http';
import { createPictureRoutes } from './pictureRoutes';
import { queueRoutes } from './queueRoutes';
import { reportRoutes } from './reportRoutes';
import { syncRoutes } from './syncRoutes';

/**
 * A stand-in for the API of one business, as an axios adapter. It checks tokens, repeated ids and
 * a second open shift, and none of the server's other rules.
 *
 * @param {object} [options.records] Initial records by collection, and `business`.
 * @param {{email, password, staffId}[]} [options.accounts] Who can sign in.
 * @param {Record<string, string>} [options.pins] The PINs for a counter, by staff id.
 * @param {Record<string, string>} [options.pictures] The content of each stored picture, by id.
 */
export function createMemoryServer({ records = {}, accounts = [], pins = {}, pictures = {} } = {}) {
  const database = createDatabase();
  const defaults = { business: BUSINESS, branches: [BRANCH], staff: [ADMIN, CASHIER, BARBER] };
  for (const [collection, initialRecords] of Object.entries({ ...defaults, ...records })) {
    [initialRecords].flat().forEach((record) => database.saveRecord(collection, record));
  }
  const auth = createAuthRoutes(database, accounts);
  const devices = createDeviceRoutes(database, pins);
  const routes = Object.entries({
    ...devices.routes,
    ...auth.routes,
    ...syncRoutes,
    ...queueRoutes,
    ...bookingRoutes,
    ...reportRoutes,
    ...createAttendanceRoutes(),
    ...createPictureRoutes(pictures),
  });
  const requests = [];

  function handleRequest(request) {
    const tokenHolder = auth.findStaff(request);
    const device = devices.findDevice(request);
    const requestLine = `${request.method} ${request.path}`;
    const [route, handler] = routes.find(([candidate]) => matchRoute(candidate, request)) ?? [];
    if (!route) throw createErrorResponse(404, 'not_found', `No route for ${requestLine}`);
    if (!tokenHolder && !device && !auth.isPublicRoute(route)) {
      throw createErrorResponse(401, 'not_authenticated', 'Sign in again.');
    }
    const restoreId = request.config.headers.get('X-Restore-Id');
    if (restoreId && restoreId !== database.getRestoreId()) {
      throw createErrorResponse(409, 'database_restored', 'The server was restored.');
    }
    const isFromCounter = device || request.headers['X-Device-Id'];
    const staff = isFromCounter ? devices.getOperator(route, request) : tokenHolder;
    return handler({ ...request, params: matchRoute(route, request), staff, device, server });
  }

  async function createResponse(request) {
    try {
      const result = await handleRequest(request);
      return result instanceof HttpResponse ? result : new HttpResponse(result ? 200 : 204, result);
    } catch (error) {
      if (error instanceof HttpResponse) return error;
      throw error;
    }
  }

  const server = {
    ...database,
    recordCounterSync: devices.recordCounterSync,
    revokeTokens: auth.revokeTokens,
    createWebSocket: (url) => new FakeWebSocket(url),

    async httpAdapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      return settleResponse(config, await createResponse({ ...request, config }));
    },

    /** Responds to `route` with `response`, a body or a handler. Returns a function that undoes it. */
    stubRoute(route, response) {
      const stub = [route, typeof response === 'function' ? response : () => response];
      routes.unshift(stub);
      return () => routes.splice(routes.indexOf(stub), 1);
    },

    getRequests: (route) =>
      requests
        .map((request) => ({ ...request, params: matchRoute(route, request) }))
        .filter((request) => request.params),
  };
  return server;
}
