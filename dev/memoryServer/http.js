/** A route handler returns or throws this to respond with a status other than 200. */
export class HttpResponse {
  constructor(status, body, contentType) {
    Object.assign(this, { status, body, contentType });
  }
}

export function createErrorResponse(status, code, message, details = {}) {
  return new HttpResponse(status, { code, message, details });
}

/** Returns the path parameters if `route`, such as `GET /shifts/:id`, matches, or else null. */
export function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

/** Converts an axios request config to `{method, path, query, body, headers}`. */
export function parseRequest(config) {
  const url = new URL(config.url, 'http://localhost');
  const params = Object.entries(config.params ?? {}).filter(([, value]) => value != null);
  return {
    method: config.method.toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries([...url.searchParams, ...params]),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: { ...config.headers },
  };
}
