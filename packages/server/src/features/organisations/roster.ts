import type { Database, Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { UserRow } from '#schema/accounts';

import { desc, eq, sql } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { isActive } from '#features/accounts';
import { lockName } from '#platform/db';
import { users } from '#schema/accounts';

export type Reader = Pick<Caller, 'id' | 'orgId' | 'orgRole'>;

export function orgIdOf({ orgId }: Reader): string {
  return orNotFound(orgId);
}

/** Admins first, then by name. */
export function readRoster(db: Database, orgId: string): Promise<UserRow[]> {
  return db
    .select()
    .from(users)
    .where(eq(users.orgId, orgId))
    .orderBy(desc(users.orgRole), sql`lower(${users.name})`, users.id);
}

/** Every change of membership starts here, so that two at once cannot leave the organisation without an admin. */
export async function lockRoster(tx: Transaction, orgId: string): Promise<UserRow[]> {
  await lockName(tx, `organisation ${orgId}`);
  return readRoster(tx, orgId);
}

export function activeAdminIds(roster: UserRow[]): string[] {
  return roster.filter((member) => member.orgRole === 'org_admin' && isActive(member)).map(({ id }) => id);
}

export function refuseIfOnlyAdmin(roster: UserRow[], userId: string): void {
  const adminIds = activeAdminIds(roster);
  if (adminIds.length === 1 && adminIds[0] === userId) throw new Refusal('conflict', 'last_org_admin');
}
