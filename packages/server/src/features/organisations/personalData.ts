import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { UserRow } from '#schema/accounts';
import type { Exported } from '#schema/personalData';

import { eq } from 'drizzle-orm';

import { invitations } from '#schema/organisations';
import { listReceivedInvitations } from './invitations';
import { leaveDealsToOrganisation } from './members';
import { dissolveOrganisation, readOrganisation } from './organisations';
import { lockRoster } from './roster';

export async function eraseMembershipOf(platform: Platform, tx: Transaction, user: UserRow): Promise<void> {
  if (user.contact) await tx.delete(invitations).where(eq(invitations.contact, user.contact));
  if (!user.orgId) return;
  // Only a suspended admin, who cannot sign in to hand over, gets this far as the last one.
  const roster = await lockRoster(tx, user.orgId);
  const keepsAnAdmin = roster.some(({ id, orgRole }) => id !== user.id && orgRole === 'org_admin');
  // The request has already passed their deals on, unless every admin was suspended at the time.
  if (keepsAnAdmin) await leaveDealsToOrganisation(platform, tx, user);
  else await dissolveOrganisation(platform, tx, user.orgId, null);
}

export async function exportMembershipOf(
  platform: Platform,
  user: Caller,
): Promise<{ name: string | null; invitations: Exported<typeof invitations, 'orgId' | 'contact' | 'declinedAt'>[] }> {
  return {
    name: user.orgId ? (await readOrganisation(platform, user)).name : null,
    invitations: await listReceivedInvitations(platform.db, user.id, platform.now()),
  };
}
