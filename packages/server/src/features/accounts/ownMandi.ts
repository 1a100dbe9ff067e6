import type { Database } from '#platform/db';

import { eq } from 'drizzle-orm';

import { users } from '#schema/accounts';

export async function setOwnMandi(db: Database, userId: string, mandiId: string | null): Promise<void> {
  await db.update(users).set({ mandiId }).where(eq(users.id, userId));
}

/** For a merge. */
export async function moveOwnMandis(db: Database, fromId: string, intoId: string): Promise<void> {
  await db.update(users).set({ mandiId: intoId }).where(eq(users.mandiId, fromId));
}
