import type { Party } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { DealRecordRow } from '#schema/deals';
import type { TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';

import { and, eq, ne } from 'drizzle-orm';

import { orNotFound } from '@tarazu/domain/messages';
import { onlyRow } from '#platform/db';
import { dealRecords } from '#schema/deals';
import { requireParty } from '../access';
import { lockTrade } from '../change';
import { findRecords } from './reading';

/** One party's act on a deal, under its lock. */
export interface DealChange extends Required<TradeChange> {
  trade: TradeRow;
  party: Party;
  records: DealRecordRow[];
}

export function actOnDeal<Result>(
  platform: Platform,
  actorId: string,
  tradeId: string,
  work: (change: DealChange) => Promise<Result>,
): Promise<Result> {
  return platform.transaction(async (tx) => {
    const trade = await lockTrade(tx, tradeId);
    const party = requireParty(trade, actorId);
    return work({ platform, tx, actorId, trade, party, records: await findRecords(tx, tradeId) });
  });
}

export async function findRecord(db: Database, id: string): Promise<DealRecordRow | undefined> {
  return (await db.select().from(dealRecords).where(eq(dealRecords.id, id)))[0];
}

/** The record is read again once its deal is locked, so it is as the last change left it. */
export async function actOnRecord<Result>(
  platform: Platform,
  actorId: string,
  id: string,
  work: (change: DealChange, record: DealRecordRow) => Promise<Result>,
): Promise<Result> {
  const { tradeId } = orNotFound(await findRecord(platform.db, id));
  return actOnDeal(platform, actorId, tradeId, async (change) =>
    work(change, orNotFound(await findRecord(change.tx, id))),
  );
}

export function updateRecord(
  tx: Transaction,
  { id }: DealRecordRow,
  values: Partial<DealRecordRow>,
): Promise<DealRecordRow> {
  return tx.update(dealRecords).set(values).where(eq(dealRecords.id, id)).returning().then(onlyRow);
}

export async function withdrawSettlement({ tx, records }: DealChange): Promise<void> {
  const proposal = records.find(({ kind }) => kind === 'settlement');
  if (proposal) await updateRecord(tx, proposal, { status: 'withdrawn' });
}

/** Delivering answers a charge of having failed, which must then not stand for want of an answer. */
export async function contestFailure({ tx, trade, party }: DealChange): Promise<void> {
  const { tradeId, kind, status, byParty } = dealRecords;
  await tx
    .update(dealRecords)
    .set({ status: 'disputed' })
    .where(and(eq(tradeId, trade.id), eq(kind, 'failure'), eq(status, 'waiting'), ne(byParty, party)));
}
