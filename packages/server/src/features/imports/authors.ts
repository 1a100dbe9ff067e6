import type { MandiLimit } from '@tarazu/domain/accounts';
import type { Database } from '#platform/db';
import type { RouteAccess } from '#platform/http';

import { and, eq, sql } from 'drizzle-orm';

import { Refusal } from '@tarazu/domain/messages';
import { allow } from '#platform/http';
import { users } from '#schema/accounts';
import { priceImports } from '#schema/imports';
import { isOwnImport } from './records';

/** A file stays within its author's mandis, whoever previews or saves it. */
export async function limitOfAuthor(db: Database, importId: string): Promise<MandiLimit> {
  const [author] = await db
    .select({ mandiLimit: users.mandiLimit })
    .from(priceImports)
    .innerJoin(users, eq(users.id, priceImports.authorId))
    .where(eq(priceImports.id, importId));
  return author?.mandiLimit ?? null;
}

const reporters = allow('reporter');

/** For a route about one import. An analyst who is limited to some mandis finds only their own. */
export const allowAuthor: RouteAccess = {
  ...reporters,
  middleware: (c, next) =>
    reporters.middleware(c, async () => {
      const isOwn = isOwnImport(c.var.user);
      const isNamed = sql`${priceImports.id}::text = lower(${c.req.param('id')})`;
      if (isOwn && (await c.var.platform.db.$count(priceImports, and(isOwn, isNamed))) === 0) {
        throw new Refusal('missing', 'not_found');
      }
      await next();
    }),
};
