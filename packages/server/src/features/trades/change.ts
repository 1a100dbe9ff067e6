import type { Column, SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { TradeRow } from '#schema/trades';

import { eq, isNull, sql } from 'drizzle-orm';

import { orNotFound } from '@tarazu/domain/messages';
import { onlyRow } from '#platform/db';
import { trades } from '#schema/trades';

/** One transaction's work on trades. */
export interface TradeChange {
  platform: Platform;
  tx: Transaction;
  /** Nobody is alerted to their own act. A job has no actor. */
  actorId?: string;
}

/**
 * Every change to a trade, its threads or its documents holds this lock. To rule out a deadlock, trades are locked in
 * order, parts before their listing, and after the acting user, whose lock stops a post or an offer from slipping past
 * their suspension.
 */
export function lockTrades(tx: Transaction, which: SQL | undefined): Promise<TradeRow[]> {
  return tx.select().from(trades).where(which).orderBy(isNull(trades.partOfId), trades.id).for('no key update');
}

export function isOneOf(some: TradeRow[], tradeId: Column = trades.id): SQL {
  return sql`${tradeId} = any(${sql.param(some.map(({ id }) => id))})`;
}

export async function lockTrade(tx: Transaction, id: string): Promise<TradeRow> {
  const [trade] = await lockTrades(tx, eq(trades.id, id));
  return orNotFound(trade);
}

export function updateTrade(tx: Transaction, id: string, values: Partial<TradeRow>): Promise<TradeRow> {
  return tx.update(trades).set(values).where(eq(trades.id, id)).returning().then(onlyRow);
}
