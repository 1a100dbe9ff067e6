import type { Column, SQL } from 'drizzle-orm';
import type { Job } from '#platform/jobs';
import type { DealRecordRow } from '#schema/deals';
import type { TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';

import { and, eq, lte, sql } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { DAYS_TO_ANSWER_FAILURE, otherParty } from '@tarazu/domain/trades';
import { dealRecords } from '#schema/deals';
import { trades } from '#schema/trades';
import { lockTrade } from '../change';
import { cancelDeals } from '../status';
import { updateRecord } from './records';

const isFailureOnAgreedDeal = sql`${dealRecords.tradeId} = ${trades.id}
  and ${dealRecords.kind} = 'failure' and ${trades.status} = 'agreed'`;

function isUndecidedAgainst(userId: string | Column): SQL {
  return sql`${dealRecords.status} in ('waiting', 'disputed')
    and ${userId} = case ${dealRecords.byParty} when 'owner' then ${trades.counterpartyId} else ${trades.ownerId} end`;
}

/** Whether the other party to the trade of the enclosing query says that this user has failed. */
export function isSaidToHaveFailed(userId: Column): SQL<boolean> {
  return sql`exists (select from ${dealRecords} where ${isFailureOnAgreedDeal} and ${isUndecidedAgainst(userId)})`;
}

export async function upholdFailure(change: TradeChange, deal: TradeRow, failure: DealRecordRow): Promise<void> {
  await updateRecord(change.tx, failure, { status: 'confirmed' });
  await cancelDeals(change, [deal], otherParty(failure.byParty));
}

async function upholdIfStill(change: TradeChange, tradeId: string, condition: SQL | undefined): Promise<void> {
  const deal = await lockTrade(change.tx, tradeId);
  const [found] = await change.tx
    .select({ failure: dealRecords })
    .from(dealRecords)
    .innerJoin(trades, isFailureOnAgreedDeal)
    .where(and(eq(trades.id, tradeId), condition));
  if (found) await upholdFailure(change, deal, found.failure);
}

export function upholdFailureAsAdmin(change: TradeChange, tradeId: string, failedUserId: string): Promise<void> {
  return upholdIfStill(change, tradeId, isUndecidedAgainst(failedUserId));
}

export const upholdUnansweredFailuresJob: Job = {
  name: 'uphold-unanswered-failures',
  schedule: '10 * * * *',
  async run(platform) {
    const isDue = and(
      sql`${dealRecords.status} = 'waiting'`,
      lte(dealRecords.statedAt, daysAfter(platform.now(), -DAYS_TO_ANSWER_FAILURE)),
    );
    const due = await platform.db
      .select({ id: trades.id })
      .from(dealRecords)
      .innerJoin(trades, isFailureOnAgreedDeal)
      .where(isDue);
    for (const { id } of due) await platform.transaction((tx) => upholdIfStill({ platform, tx }, id, isDue));
  },
};
