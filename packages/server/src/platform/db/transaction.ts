import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Envelope, ServerEvent } from '../events/envelope';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';

import { sqlStateOf } from './results';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

/** What a query runs on: the pool or a transaction. */
export type Database = Omit<NodePgDatabase, 'transaction'>;

export interface Transaction extends Database {
  client: pg.PoolClient;
  /** Sends an event to the sockets on these channels, in every process, once the transaction has committed. */
  publish(channels: string[], event: ServerEvent): void;
  afterCommit(callback: () => void): void;
}

export interface EventSender {
  sendOnCommit(tx: Transaction, envelopes: Envelope[]): Promise<void>;
}

/** The work may be run again, so it must change nothing outside the transaction. */
export type RunTransaction = <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;

export function createDatabase(client: pg.Pool | pg.PoolClient): NodePgDatabase {
  return drizzle({ client, casing: 'snake_case' });
}

export function createTransactionRunner(pool: pg.Pool, events: EventSender): RunTransaction {
  const databases = new WeakMap<pg.PoolClient, NodePgDatabase>();

  const runOnce: RunTransaction = async (work) => {
    const client = await pool.connect();
    const database = databases.get(client) ?? createDatabase(client);
    databases.set(client, database);
    const envelopes: Envelope[] = [];
    const callbacks: (() => void)[] = [];

    const result = await database
      .transaction(async (queries) => {
        const tx: Transaction = Object.assign(queries, {
          client,
          publish: (channels: string[], event: ServerEvent) => envelopes.push({ channels, event }),
          afterCommit: (callback: () => void) => callbacks.push(callback),
        });
        const outcome = await work(tx);
        if (envelopes.length > 0) await events.sendOnCommit(tx, envelopes);
        return outcome;
      })
      .finally(() => client.release());
    for (const callback of callbacks) callback();
    return result;
  };

  // Work that spans features cannot keep to one order of locks, and each foreign key takes one unasked.
  return async (work) => {
    for (let retries = 0; ; retries++) {
      try {
        return await runOnce(work);
      } catch (error) {
        if (sqlStateOf(error) !== DEADLOCK || retries === DEADLOCK_RETRIES) throw error;
      }
    }
  };
}

/** Queues this transaction behind any other that named the same thing, where there is no row to lock. */
export async function lockName(tx: Transaction, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
