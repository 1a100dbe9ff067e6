import type { DestinationStream, Logger } from 'pino';

import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import pino from 'pino';

export type Log = Logger;

const CONTACTS = /[^\s<>"]+@[^\s<>"]+|\+?\d{10,}/g;

/** Drizzle's messages hold a query's parameters, PostgreSQL's quote values, and a mail server's repeat the address. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .slice(1)
    .map((line) => line.trim());
  const cause = error.cause ? describeError(error.cause) : undefined;
  if (error instanceof DrizzleQueryError)
    return { type: 'QueryError', query: error.query.slice(0, 500), cause, frames };
  if (error instanceof pg.DatabaseError) {
    const quotesData = error.code?.startsWith('22');
    return { type: 'DatabaseError', code: error.code, message: quotesData ? error.routine : error.message };
  }
  return { type: error.name, message: error.message.slice(0, 500).replace(CONTACTS, '[contact]'), cause, frames };
}

/** One JSON object a line, on standard error so that a command's own output stays clean. */
export function createLog(level: string, destination: DestinationStream = pino.destination(2)): Log {
  return pino({ level, serializers: { err: describeError }, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
