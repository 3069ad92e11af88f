import { syncRoutes } from '../../dev/memoryServer/syncRoutes';

/**
 * Handles the next request to `route`, but delays its response until `release()` is called.
 * `received` resolves when that request arrives.
 */
export function holdRoute(server, route, handler = syncRoutes[route]) {
  let release;
  const released = new Promise((resolve) => {
    release = resolve;
  });
  const received = new Promise((resolve) => {
    const removeStub = server.stubRoute(route, async (request) => {
      removeStub();
      const response = handler(request);
      resolve();
      await released;
      return response;
    });
  });
  return { received, release };
}
