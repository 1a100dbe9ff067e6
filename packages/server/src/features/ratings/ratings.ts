import type { Rating, RatingInput } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';
import type { Blanks, Exported } from '#schema/personalData';

import { avg, count, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { storeRating } from '#features/accounts';
import { requireParty } from '#features/trades';
import { lockName, onlyRow } from '#platform/db';
import { ratings } from '#schema/ratings';
import { trades } from '#schema/trades';

export function rateDeal(
  platform: Platform,
  userId: string,
  { tradeId, stars, comment }: RatingInput,
): Promise<Rating> {
  return platform.transaction(async (tx) => {
    const trade = orNotFound((await tx.select().from(trades).where(eq(trades.id, tradeId)))[0]);
    const party = requireParty(trade, userId);
    if (trade.status !== 'completed' || !trade.counterpartyId) throw new Refusal('conflict', 'rating_too_early');
    const toUserId = party === 'owner' ? trade.counterpartyId : trade.ownerId;

    // Two ratings of one user at once would each leave the other out of the average.
    await lockName(tx, `ratings:${toUserId}`);
    const [given] = await tx
      .insert(ratings)
      .values({
        tradeId,
        fromParty: party,
        fromUserId: userId,
        toUserId,
        stars,
        comment: comment || null,
        createdAt: platform.now(),
      })
      .onConflictDoNothing()
      .returning();
    if (!given) throw new Refusal('conflict', 'already_rated');

    const received = await tx
      .select({ ratingAvg: avg(ratings.stars).mapWith(Number), ratingCount: count() })
      .from(ratings)
      .where(eq(ratings.toUserId, toUserId))
      .then(onlyRow);
    await storeRating(tx, toUserId, received);
    return pick(given, ['id', 'tradeId', 'fromUserId', 'toUserId', 'stars', 'comment']);
  });
}

type Link = 'id' | 'fromParty' | 'fromUserId' | 'toUserId';
const NO_WORDS: Blanks<typeof ratings, Link | 'tradeId' | 'stars' | 'createdAt'> = { comment: null };

/** Stars stay, so that nobody's average moves. Comments about the user go too, since they may name them. */
export async function eraseRatingsOf(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(ratings)
    .set({ ...NO_WORDS, fromUserId: null })
    .where(eq(ratings.fromUserId, userId));
  await tx.update(ratings).set(NO_WORDS).where(eq(ratings.toUserId, userId));
}

export function exportRatingsOf(db: Database, userId: string): Promise<Exported<typeof ratings, Link>[]> {
  const { tradeId, stars, comment, createdAt } = ratings;
  return db
    .select({ tradeId, stars, comment, createdAt })
    .from(ratings)
    .where(eq(ratings.fromUserId, userId))
    .orderBy(createdAt);
}

/** Without author, trade or day, as on the public profile. */
export function exportRatingsAbout(db: Database, userId: string): Promise<{ stars: number; comment: string | null }[]> {
  const { stars, comment } = ratings;
  return db.select({ stars, comment }).from(ratings).where(eq(ratings.toUserId, userId)).orderBy(ratings.createdAt);
}
