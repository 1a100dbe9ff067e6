import type { Server } from 'node:http';
import type { Platform } from './platform';

import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import { authenticate } from './features/accounts';
import { watchPrices } from './features/prices';
import { mayFollowNegotiation } from './features/trades';
import { createMetrics } from './platform/metrics';
import { OperatorError } from './platform/operatorError';
import { serveSockets } from './platform/sockets';

const DRAIN_MS = 10_000;
// Longer than a proxy's usual 60 seconds, so that it never reuses a connection just as we close it.
const KEEP_ALIVE_MS = 65_000;
const HEADERS_WITHIN_MS = 60_000;

async function listen(server: Server, port: number, host: string): Promise<void> {
  await once(server.listen({ port, host, backlog: 4096 }), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot listen on ${host}:${port} (${error.code}). Check PORT and HOST.`);
  });
}

/** Lets requests under way finish, for a while. */
async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await once(server.close(), 'close');
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves the API, the sockets and the browser app. Returns the function that stops serving. */
export async function serve(platform: Platform): Promise<() => Promise<void>> {
  const { PORT, HOST, METRICS_PORT, METRICS_HOST } = platform.settings;
  const metrics = createMetrics(platform);
  const http = createServer(
    // Node would end every request after five minutes, however steadily it was arriving.
    { keepAliveTimeout: KEEP_ALIVE_MS, headersTimeout: HEADERS_WITHIN_MS, requestTimeout: 0 },
    getRequestListener(createApp(platform, metrics).fetch),
  );
  const closeSockets = await serveSockets(
    http,
    platform,
    { authenticate, maySubscribe: mayFollowNegotiation, announce: watchPrices },
    metrics,
  );
  await listen(http, PORT, HOST);

  const servers = [http];
  if (METRICS_PORT) {
    const metricsServer = metrics.createServer();
    await listen(metricsServer, METRICS_PORT, METRICS_HOST);
    servers.push(metricsServer);
  }
  return async () => void (await Promise.all([...servers.map(drain), closeSockets()]));
}
