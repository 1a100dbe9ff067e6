import type { Page } from '@tarazu/domain/input';
import type { StaffLogEntry, StaffLogQuery } from '@tarazu/domain/moderation';
import type { Database } from '#platform/db';
import type { UserRow } from '#schema/accounts';

import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod';

import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { commodities, mandis } from '#schema/catalogue';
import { newsPosts } from '#schema/content';
import { staffActions } from '#schema/moderation';
import { trades } from '#schema/trades';

const actors = alias(users, 'actors');

/** Someone appointed before signing up has only a contact to go by. */
function toPerson(user: UserRow | null): StaffLogEntry['user'] {
  return user && { id: user.id, name: user.name ?? user.contact };
}

export async function readStaffLog(
  db: Database,
  { actorId, action, cursor, limit }: StaffLogQuery,
): Promise<Page<StaffLogEntry>> {
  const { after, order } = pagedByTime('newest', cursor, staffActions.at, staffActions.id, z.int());
  const rows = await db
    .select({
      id: staffActions.id,
      action: staffActions.action,
      at: staffActions.at,
      tradeId: staffActions.tradeId,
      count: staffActions.count,
      newsTitle: newsPosts.title,
      actor: actors,
      user: users,
      commodity: { name: commodities.name, nameHi: commodities.nameHi },
      mandi: { name: mandis.name, nameHi: mandis.nameHi },
    })
    .from(staffActions)
    .leftJoin(actors, eq(actors.id, staffActions.actorId))
    .leftJoin(users, eq(users.id, staffActions.userId))
    .leftJoin(trades, eq(trades.id, staffActions.tradeId))
    .leftJoin(commodities, eq(commodities.id, sql`coalesce(${staffActions.commodityId}, ${trades.commodityId})`))
    .leftJoin(newsPosts, eq(newsPosts.id, staffActions.newsPostId))
    .leftJoin(mandis, eq(mandis.id, staffActions.mandiId))
    .where(
      and(actorId ? eq(staffActions.actorId, actorId) : undefined, action && eq(staffActions.action, action), after),
    )
    .orderBy(...order)
    .limit(limit + 1);
  const entries = rows.map((row) => ({
    ...row,
    at: row.at.toISOString(),
    actor: toPerson(row.actor),
    user: toPerson(row.user),
  }));
  return toPage(entries, limit, ({ at, id }) => [at, id]);
}
