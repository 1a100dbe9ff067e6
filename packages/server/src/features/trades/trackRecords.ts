import type { Trader } from '@tarazu/domain/trades';
import type { SQL } from 'drizzle-orm';
import type { Database, Transaction } from '#platform/db';
import type { TradeRow } from '#schema/trades';

import { eq, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { PARTIES } from '@tarazu/domain/trades';
import { users } from '#schema/accounts';
import { trackRecords } from '#schema/deals';

export type TrackRecord = Pick<Trader, 'dealsFulfilled' | 'dealsFailed'>;

const tallyOfUser = (tally: keyof TrackRecord): SQL<number> =>
  sql`coalesce((select ${trackRecords[tally]} from ${trackRecords} where ${eq(trackRecords.userId, users.id)}), 0)`;

/** For a query that reads `users`. */
export const trackRecordColumns = {
  dealsFulfilled: tallyOfUser('dealsFulfilled'),
  dealsFailed: tallyOfUser('dealsFailed'),
};

export async function readTrackRecord(db: Database, userId: string): Promise<TrackRecord> {
  return orNotFound((await db.select(trackRecordColumns).from(users).where(eq(users.id, userId)))[0]);
}

/** A completed deal counts as fulfilled for a party who did not fail it. A deal cancelled by consent counts for neither. */
export async function countOutcome(tx: Transaction, deal: TradeRow): Promise<void> {
  if (deal.status !== 'completed' && !deal.failedParty) return;
  const outcomes = PARTIES.map((party) => ({
    userId: orNotFound(deal[`${party}Id`]),
    dealsFulfilled: Number(deal.status === 'completed' && deal.failedParty !== party),
    dealsFailed: Number(deal.failedParty === party),
  }));
  await tx
    .insert(trackRecords)
    .values(sortBy(outcomes, ['userId']))
    .onConflictDoUpdate({
      target: trackRecords.userId,
      set: {
        dealsFulfilled: sql`${trackRecords.dealsFulfilled} + excluded.deals_fulfilled`,
        dealsFailed: sql`${trackRecords.dealsFailed} + excluded.deals_failed`,
      },
    });
}
