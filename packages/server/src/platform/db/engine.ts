import type { Log } from '../log';

import pg from 'pg';

/** Throws unless the disk can spare that much for the database's own working. */
type RequireRoom = (bytes: number) => void;

export interface Scrubbing {
  /** Large tables that hold nothing of anyone's. */
  spared: string[];
  requireRoom: RequireRoom;
}

/** All that differs between the embedded database and a PostgreSQL server. */
export interface Engine {
  kind: 'embedded' | 'postgres';
  pool: pg.Pool;
  /** Gives the cause if the database stops for good, after which the process can only end. */
  died: Promise<Error>;
  /** Lets the requests under way finish with the database. Call it before each step of long work. */
  giveWay(): Promise<void>;
  /** Reclaims space and refreshes the planner's statistics. Call it after a bulk write. */
  tidy(): Promise<void>;
  /** Rewrites the files that we keep, so that no byte of a deleted row is left in them. */
  scrub(scrubbing: Scrubbing): Promise<void>;
  /** Runs start-up work while no other process runs its own. */
  alone<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Reads the whole database as it was at one moment, in a transaction, while writes go on. */
  readSnapshot<Result>(read: (client: pg.PoolClient) => Promise<Result>, requireRoom: RequireRoom): Promise<Result>;
  close(): Promise<void>;
}

// Also turns a query that waits for the connection its own transaction holds into an error, not a hang.
const CONNECTION_WAIT_MS = 20_000;

export function createPool(config: pg.PoolConfig, log: Log): pg.Pool {
  return new pg.Pool({ connectionTimeoutMillis: CONNECTION_WAIT_MS, ...config })
    .on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')))
    .on('error', () => {}); // The pool repeats its idle clients' errors, which are logged above.
}

export async function inReadTransaction<Result>(
  pool: pg.Pool,
  read: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('begin isolation level repeatable read read only');
    return await read(client);
  } finally {
    client.release(true);
  }
}
