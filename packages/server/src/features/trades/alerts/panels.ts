import type { Transaction } from '#platform/db';

import { and, eq, inArray } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

import { userChannel } from '#platform/events';
import { users } from '#schema/accounts';

/** A trade, a thread or a deal closed by phone. */
type OrganisationsRecord = { orgId: string | null; counterpartyOrgId?: string | null };

/** Makes the Corporate Panel of these records' org admins fetch again. Members hear of their own trades anyway. */
export async function refreshPanels(tx: Transaction, changed: OrganisationsRecord[]): Promise<void> {
  const orgIds = uniq(compact(changed.flatMap(({ orgId, counterpartyOrgId }) => [orgId, counterpartyOrgId])));
  if (orgIds.length === 0) return;
  const admins = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.orgId, orgIds), eq(users.orgRole, 'org_admin')));
  tx.publish(
    admins.map(({ id }) => userChannel(id)),
    { type: 'position.changed' },
  );
}
