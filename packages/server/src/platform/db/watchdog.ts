import type { Socket } from 'node:net';
import type { Log } from '../log';

import { noop } from 'es-toolkit';
import pg from 'pg';

/** How long a connection may be silent, and how long a new one may take to answer. */
export const PATIENCE_MS = 8000;
const CHECKS_OF_SILENCE = 4;

// After a restart or a failover, another backend may have the same process id.
const BACKEND = `pid || ' ' || extract(epoch from backend_start)`;

interface Watched {
  socket: Socket;
  backend?: string;
  /** The bytes sent as of the last whole answer. */
  answered: number;
  traffic: number;
  silentChecks: number;
}

export interface Watchdog {
  watch(client: pg.ClientBase): Promise<void>;
  stop(): void;
}

const trafficOf = (socket: Socket): number => socket.bytesRead + socket.bytesWritten;
const isSilent = ({ socket, traffic, silentChecks }: Watched): boolean =>
  silentChecks >= CHECKS_OF_SILENCE && traffic === trafficOf(socket);
const awaitsAnswer = ({ socket, answered }: Watched): boolean => socket.bytesWritten > answered;

/**
 * A failover, a proxy or a firewall can drop a connection without a word, and a time limit could not tell that from a
 * long query. So when one falls silent, a new connection asks the server whether it is still at work on it.
 */
export function startWatchdog(url: string, log: Log, patienceMs: number): Watchdog {
  const connections = new Set<Watched>();
  let isAsking = false;

  async function backendsAtWork(asker: pg.Client): Promise<(string | undefined)[]> {
    try {
      await asker.connect();
      const { rows } = await asker.query<{ backend: string }>(`
        select ${BACKEND} as backend from pg_stat_activity
        where wait_event_type is distinct from 'Client' or state_change > now() - interval '${patienceMs / 2} ms'`);
      return rows.map(({ backend }) => backend);
    } catch (error) {
      // A server that refuses one more connection is still there.
      if (error instanceof pg.DatabaseError) throw error;
      return [];
    }
  }

  async function replaceDeadConnections(): Promise<void> {
    const limits = { connectionTimeoutMillis: patienceMs, query_timeout: patienceMs };
    const asker = new pg.Client({ connectionString: url, ...limits }).on('error', noop);
    try {
      const atWork = await backendsAtWork(asker);
      const silent = [...connections].filter((one) => isSilent(one) && !atWork.includes(one.backend));
      if (!silent.some(awaitsAnswer)) return;

      // What cut one off has most likely cut off the idle ones too, and each would cost another request this wait.
      log.warn({ connections: silent.length }, 'the database stopped answering, so its connections are being replaced');
      for (const { socket } of silent) socket.destroy();
      // Their backends may live on, holding locks.
      await asker.query(`select pg_terminate_backend(pid) from pg_stat_activity where ${BACKEND} = any($1)`, [
        silent.map(({ backend }) => backend),
      ]);
    } finally {
      void asker.end();
    }
  }

  const timer = setInterval(() => {
    for (const one of connections) {
      one.silentChecks = one.traffic === trafficOf(one.socket) ? one.silentChecks + 1 : 0;
      one.traffic = trafficOf(one.socket);
    }
    if (isAsking || ![...connections].some((one) => isSilent(one) && awaitsAnswer(one))) return;
    isAsking = true;
    void replaceDeadConnections()
      .catch((err: unknown) => log.warn({ err }, 'cannot ask the database about its connections'))
      .finally(() => (isAsking = false));
  }, patienceMs / CHECKS_OF_SILENCE);

  return {
    async watch(client) {
      const socket = (client as pg.Client).connection.stream as Socket;
      const watched: Watched = { socket, answered: 0, traffic: 0, silentChecks: 0 };
      connections.add(watched);
      client.on('drain', () => (watched.answered = socket.bytesWritten)).once('end', () => connections.delete(watched));
      const { rows } = await client.query<{ backend: string }>(
        `select ${BACKEND} as backend from pg_stat_get_activity(pg_backend_pid())`,
      );
      watched.backend = rows[0]?.backend;
    },
    stop: () => clearInterval(timer),
  };
}
