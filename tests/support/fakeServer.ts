import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A reply with another status than 200. */
export class Reply {
  constructor(
    readonly status: number,
    readonly body?: object,
  ) {}
}

/** Ends the connection with no response. */
export const DISCONNECT = Symbol('disconnect');

/** A route that never responds. */
export const withholdResponse = () => new Promise(() => undefined);

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/**
 * An HTTP server on loopback. `routes` maps "GET /deals" to a body, a Reply, or a function of
 * the request that returns or resolves to one.
 */
export async function startFakeServer(routes) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const url = new URL(incoming.url, 'http://localhost');
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      params: url.searchParams,
      token: incoming.headers.authorization?.replace('Bearer ', ''),
      body: incoming.headers['content-type']?.includes('json') ? await json(incoming) : undefined,
    };
    requests.push(request);
    const route = routes[request.route] ?? new Reply(404, { code: 'not_found', detail: '' });
    const result = typeof route === 'function' ? await route(request) : route;
    if (result === DISCONNECT) return void response.destroy();
    const { status, body } = result instanceof Reply ? result : new Reply(200, result);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  // closeAllConnections would leave WebSockets open.
  const connections = [];
  server.on('connection', (connection) => connections.push(connection));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    httpServer: server,
    routes,
    getRequests: (route) => requests.filter((request) => request.route === route),
    stop() {
      connections.forEach((connection) => connection.destroy());
      server.close();
    },
  };
}
