import type { Server } from 'node:http';
import type pg from 'pg';

import { createServer } from 'node:http';

import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
  openSockets: Gauge;
  /** Prometheus reads from a port of its own, so that no proxy rule can make the figures public by mistake. */
  createServer(): Server;
}

export function createMetrics(pool: pg.Pool): Metrics {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: 'tarazu_database_waiting',
    help: 'Queries waiting for a database connection',
    registers,
    collect() {
      this.set(pool.waitingCount);
    },
  });

  return {
    requestSeconds: new Histogram({
      name: 'tarazu_request_seconds',
      help: 'Time to answer an HTTP request',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    openSockets: new Gauge({ name: 'tarazu_open_sockets', help: 'Connected WebSockets', registers }),
    createServer() {
      collectDefaultMetrics({ register: registry });
      return createServer(async (_request, response) => {
        response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
      });
    },
  };
}
