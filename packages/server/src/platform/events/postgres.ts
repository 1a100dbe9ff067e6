import type { Log } from '../log';
import type { EventBus, EventReceiver } from './bus';
import type { Envelope } from './envelope';

import pg from 'pg';

import { PATIENCE_MS } from '../db/watchdog';

const CHANNEL = 'tarazu_events';
const RECONNECT_AFTER_MS = 500;
// A notification holds under 8,000 bytes. Those of one transaction arrive together and in order.
const PART = /.{1,7900}/g;

/** Each part says how many follow it, which also stops PostgreSQL from folding equal parts into one. */
function toParts(envelopes: Envelope[]): string[] {
  const parts = Buffer.from(JSON.stringify(envelopes)).toString('base64').match(PART) ?? [];
  return parts.map((part, index) => `${parts.length - 1 - index}:${part}`);
}

function partJoiner(receiver: EventReceiver): (notification: pg.Notification) => void {
  let encoded = '';
  return ({ payload = '' }) => {
    const [following, part] = payload.split(':');
    encoded += part;
    if (following !== '0') return;
    const json = Buffer.from(encoded, 'base64').toString();
    encoded = '';
    receiver.receive(JSON.parse(json) as Envelope[]);
  };
}

/** A dead connection is as silent as a quiet one, so the request is repeated, and one that gets no answer is closed. */
async function keepListening(client: pg.Client, everyMs: number): Promise<void> {
  const listen = (): Promise<unknown> =>
    client.query(`listen ${CHANNEL}`).catch((error: Error) => client.connection.stream.destroy(error));
  const heartbeat = setInterval(listen, everyMs);
  client.once('end', () => clearInterval(heartbeat));
  await listen();
}

export function createPostgresBus(url: string, log: Log, patienceMs = PATIENCE_MS): EventBus {
  return {
    async sendOnCommit(tx, envelopes) {
      await tx.client.query(`select pg_notify('${CHANNEL}', part) from unnest($1::text[]) part`, [toParts(envelopes)]);
    },

    async listen(receiver) {
      let client: pg.Client;
      let retry: NodeJS.Timeout | undefined;

      function reconnectSoon(): void {
        clearTimeout(retry);
        retry = setTimeout(() => {
          connect().then(receiver.missed, (err: unknown) => log.warn({ err }, 'cannot listen for events yet'));
        }, RECONNECT_AFTER_MS);
      }

      async function connect(): Promise<void> {
        const limits = { connectionTimeoutMillis: patienceMs, query_timeout: patienceMs };
        client = new pg.Client({ connectionString: url, keepAlive: true, ...limits });
        client.on('error', (err) => log.warn({ err }, 'event connection lost'));
        client.on('notification', partJoiner(receiver)).on('end', reconnectSoon);
        await client.connect();
        await keepListening(client, patienceMs);
      }

      await connect();
      return async () => {
        clearTimeout(retry);
        await client.off('end', reconnectSoon).end();
      };
    },
  };
}

/** Only a running server listens. */
export async function isAnyoneListening(client: pg.PoolClient): Promise<boolean> {
  const { rows } = await client.query(
    `select from pg_stat_activity where datname = current_database() and query = 'listen ${CHANNEL}'`,
  );
  return rows.length > 0;
}
