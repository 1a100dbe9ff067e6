import type { Page } from '@tarazu/domain/input';
import type { Account, AccountDetail, UserGroup, UsersQuery } from '@tarazu/domain/moderation';
import type { SQL } from 'drizzle-orm';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { UserRow } from '#schema/accounts';

import { and, eq, ilike, isNotNull, isNull, like, or, sql } from 'drizzle-orm';

import { normaliseContact } from '@tarazu/domain/accounts';
import { toLatinDigits } from '@tarazu/domain/input';
import { orNotFound } from '@tarazu/domain/messages';
import { toMe } from '#features/accounts';
import { tradeHasParty, tradeIsLiveOn } from '#features/trades';
import { todayOn } from '#platform';
import { pagedByTime, toPage } from '#platform/http';
import { users } from '#schema/accounts';
import { reports } from '#schema/moderation';
import { organisations } from '#schema/organisations';
import { trades } from '#schema/trades';

const GROUPS: Record<UserGroup, SQL | undefined> = {
  all: undefined,
  staff: sql`${users.staffRole} <> 'none'`,
  suspended: isNotNull(users.suspendedAt),
};

function toAccount(user: UserRow): Account {
  return { ...toMe(user), suspended: user.suspendedAt !== null };
}

/** A whole contact, however it is spelt, finds its one account. Otherwise every word must be in the name or contact. */
function matching(typed: string): SQL | undefined {
  const contact = normaliseContact(typed);
  if (contact) return eq(users.contact, contact);
  const patterns = typed.split(/\s+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(
    ...patterns.map((pattern) =>
      or(ilike(users.name, pattern), like(users.contact, toLatinDigits(pattern).toLowerCase())),
    ),
  );
}

export async function findAccounts(db: Database, { q, group, cursor, limit }: UsersQuery): Promise<Page<Account>> {
  const { after, order } = pagedByTime('newest', cursor, users.createdAt, users.id);
  const rows = await db
    .select()
    .from(users)
    .where(and(isNull(users.deletedAt), GROUPS[group], q ? matching(q) : undefined, after))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows.map(toAccount), limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getAccountDetail(platform: Platform, id: string): Promise<AccountDetail> {
  const { db } = platform;
  const isReported = eq(reports.reportedUserId, id);
  const [found] = await db
    .select({
      user: users,
      organisationName: organisations.name,
      liveTrades: db.$count(trades, and(eq(trades.ownerId, id), tradeIsLiveOn(todayOn(platform)))),
      undeliveredDeals: db.$count(trades, and(tradeHasParty(id), eq(trades.status, 'agreed'))),
      completedDeals: db.$count(trades, and(tradeHasParty(id), eq(trades.status, 'completed'))),
      reports: db.$count(reports, isReported),
      openReports: db.$count(reports, and(isReported, eq(reports.status, 'open'))),
    })
    .from(users)
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(users.id, id), isNull(users.deletedAt)));
  const { user, ...figures } = orNotFound(found);
  return { ...toAccount(user), ...figures };
}
