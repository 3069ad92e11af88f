import { Agent } from 'node:http';

/**
 * axios options for a direct connection per request. Node's global agent reuses sockets, which the
 * server closes when they idle or it is killed, so a request without an injected fault could fail.
 */
export const CONNECTION_OPTIONS = { proxy: false, httpAgent: new Agent({ keepAlive: false }) };
