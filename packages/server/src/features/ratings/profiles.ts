import type { PublicProfile } from '@tarazu/domain/trades';
import type { Database } from '#platform/db';

import { and, count, desc, eq, isNotNull } from 'drizzle-orm';
import { pick, range } from 'es-toolkit';

import { dayInIndia, monthOf } from '@tarazu/domain/days';
import { Refusal } from '@tarazu/domain/messages';
import { MAX_STARS } from '@tarazu/domain/trades';
import { getUser } from '#features/accounts';
import { hasProfile, readTrackRecord, tradeHasParty } from '#features/trades';
import { ratings } from '#schema/ratings';
import { trades } from '#schema/trades';

const COMMENTS_SHOWN = 50;

export async function getPublicProfile(db: Database, id: string): Promise<PublicProfile> {
  const user = await getUser(db, id);
  if (!hasProfile(user)) throw new Refusal('missing', 'not_found');

  const received = eq(ratings.toUserId, id);
  const [trackRecord, completedDeals, tallies, comments] = await Promise.all([
    readTrackRecord(db, id),
    db.$count(trades, and(eq(trades.status, 'completed'), tradeHasParty(id))),
    db.select({ stars: ratings.stars, count: count() }).from(ratings).where(received).groupBy(ratings.stars),
    db
      .select()
      .from(ratings)
      .where(and(received, isNotNull(ratings.comment)))
      .orderBy(desc(ratings.createdAt))
      .limit(COMMENTS_SHOWN),
  ]);

  return {
    ...pick(user, ['id', 'roleType', 'state', 'district', 'ratingAvg', 'ratingCount']),
    ...trackRecord,
    name: user.name ?? '',
    memberSince: monthOf(dayInIndia(user.createdAt)),
    completedDeals,
    starCounts: range(1, MAX_STARS + 1).map((stars) => tallies.find((tally) => tally.stars === stars)?.count ?? 0),
    comments: comments.map(({ stars, comment, createdAt }) => ({
      stars,
      comment: comment ?? '',
      month: monthOf(dayInIndia(createdAt)),
    })),
  };
}
