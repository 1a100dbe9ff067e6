import type { Server } from 'node:http';
import type { Platform } from '.';

import { createServer } from 'node:http';

import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { diskOf } from './disk';

export interface Metrics {
  requestSeconds: Histogram<'method' | 'route' | 'status'>;
  openSockets: Gauge;
  /** Prometheus reads from a port of its own, so that no proxy rule can make the figures public by mistake. */
  createServer(): Server;
}

export function createMetrics({ engine, settings }: Platform): Metrics {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: 'tarazu_database_waiting',
    help: 'Queries waiting for a database connection',
    registers,
    collect() {
      this.set(engine.pool.waitingCount);
    },
  });
  new Gauge({
    name: 'tarazu_disk_free_bytes',
    help: 'Space left on the disk of DATA_DIR',
    registers,
    collect() {
      this.set(diskOf(settings).freeBytes);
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
