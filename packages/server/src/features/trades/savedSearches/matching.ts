import type { Column, SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';
import type { TradeChange } from '../change';

import { and, count, eq, gte, inArray, isNull, ne, not, or, sql } from 'drizzle-orm';
import { chunk, difference } from 'es-toolkit';

import { dayInIndia, startOfDay } from '@tarazu/domain/days';
import { MAX_MATCH_ALERTS_PER_DAY } from '@tarazu/domain/trades';
import { userIsActive } from '#features/accounts';
import { todayOn } from '#platform';
import { lockName } from '#platform/db';
import { users } from '#schema/accounts';
import { alerts } from '#schema/alerts';
import { savedSearches as searches, tradesToMatch } from '#schema/savedSearches';
import { tradeIsInLitres, trades } from '#schema/trades';
import { noBlockBetween } from '../access';
import { announceMatch } from '../alerts/announce';
import { searchMatched } from '../alerts/watchKinds';
import { tradeIsLiveOn } from '../conditions';

// Small enough that the embedded database's one connection is never held for long.
const BATCH_SIZE = 200;
// Lets the poster's own reply be read from the database first.
const HEAD_START_SECONDS = 1;

function unlessOpen(wanted: Column, comparison: '=' | '<=' | '>=', stated: Column): SQL | undefined {
  return or(isNull(wanted), sql`${wanted} ${sql.raw(comparison)} ${stated}`);
}

/** As the Market's filters. With no commodity, a range is in quintals and says nothing of litres. */
const searchFindsTrade = and(
  eq(searches.side, trades.side),
  unlessOpen(searches.commodityId, '=', trades.commodityId),
  unlessOpen(searches.state, '=', trades.state),
  unlessOpen(searches.district, '=', trades.district),
  unlessOpen(searches.minQuantity, '<=', trades.standardQuantity),
  unlessOpen(searches.maxQuantity, '>=', trades.standardQuantity),
  unlessOpen(searches.minPrice, '<=', trades.standardPrice),
  unlessOpen(searches.maxPrice, '>=', trades.standardPrice),
  or(
    not(tradeIsInLitres),
    not(isNull(searches.commodityId)),
    and(...[searches.minQuantity, searches.maxQuantity, searches.minPrice, searches.maxPrice].map(isNull)),
  ),
  or(isNull(searches.textQuery), sql`${trades.searchVector} @@ ${searches.textQuery}::tsquery`),
);

async function findSearchers({ db }: Platform, tradeId: string): Promise<string[]> {
  const found = await db
    .selectDistinct({ userId: searches.userId })
    .from(trades)
    .innerJoin(searches, searchFindsTrade)
    .innerJoin(users, and(eq(users.id, searches.userId), userIsActive))
    .where(
      and(eq(trades.id, tradeId), ne(searches.userId, trades.ownerId), noBlockBetween(searches.userId, trades.ownerId)),
    );
  return found.map(({ userId }) => userId);
}

/** Leaves out those who have heard of this trade before, or of enough trades today. */
async function tellSearchers(change: TradeChange, tradeId: string, userIds: string[]): Promise<void> {
  const { platform, tx } = change;
  const today = todayOn(platform);
  await lockName(tx, `searches for ${tradeId}`);
  const [trade] = await tx
    .select()
    .from(trades)
    .where(and(eq(trades.id, tradeId), tradeIsLiveOn(today)));
  if (!trade) return;

  const isOfThisTrade = eq(alerts.cause, tradeId);
  const told = await tx
    .select({ userId: alerts.userId })
    .from(alerts)
    .where(
      and(
        inArray(alerts.userId, userIds),
        eq(alerts.kind, searchMatched.name),
        or(isOfThisTrade, gte(alerts.createdAt, startOfDay(today))),
        gte(alerts.createdAt, startOfDay(dayInIndia(trade.createdAt))),
      ),
    )
    .groupBy(alerts.userId)
    .having(or(sql`bool_or(${isOfThisTrade})`, gte(count(), MAX_MATCH_ALERTS_PER_DAY)));
  await announceMatch(
    change,
    trade,
    difference(
      userIds,
      told.map(({ userId }) => userId),
    ),
  );
}

/** Each run works off all that waits, since the queue alone starts jobs more slowly than a busy market posts. */
export const matchSavedSearchesJob: Job = {
  name: 'match-saved-searches',
  async run(platform) {
    for (const { id, tradeId } of await platform.db.select().from(tradesToMatch)) {
      for (const userIds of chunk(await findSearchers(platform, tradeId), BATCH_SIZE)) {
        await platform.transaction((tx) => tellSearchers({ platform, tx }, tradeId, userIds));
      }
      await platform.db.delete(tradesToMatch).where(eq(tradesToMatch.id, id));
    }
  },
};

/** The poster does not wait for the matching, however many searches there are. */
export async function queueForMatching({ platform, tx }: TradeChange, tradeId: string): Promise<void> {
  await tx.insert(tradesToMatch).values({ tradeId });
  await platform.jobs.enqueue(tx, matchSavedSearchesJob, {}, { startAfter: HEAD_START_SECONDS });
}
