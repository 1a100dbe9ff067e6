import type { OrgRole } from '@tarazu/domain/accounts';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { UserRow } from '#schema/accounts';

import { and, eq } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { isActive, lockUser, storeStanding } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { handOverLiveDeals, refreshPanels } from '#features/trades';
import { invitations } from '#schema/organisations';
import { madeOrgAdminAlert, membershipEndedAlert } from './alertKinds';
import { activeAdminIds, lockRoster, orgIdOf, refuseIfOnlyAdmin } from './roster';

export async function admitMember(tx: Transaction, orgId: string, userId: string, orgRole: OrgRole): Promise<void> {
  const user = await lockUser(tx, userId);
  if (user.hiddenAt) throw new Refusal('conflict', 'deletion_pending');
  if (user.orgId) throw new Refusal('conflict', 'already_in_organisation');
  await storeStanding(tx, [userId], { orgId, orgRole });
  await refreshPanels(tx, [{ orgId }]);
}

export async function setOrgRole(
  platform: Platform,
  tx: Transaction,
  admin: Caller,
  memberId: string,
  orgRole: OrgRole,
): Promise<void> {
  const roster = await lockRoster(tx, orgIdOf(admin));
  const member = orNotFound(roster.find(({ id }) => id === memberId));
  if (member.orgRole === orgRole) return;

  if (orgRole === 'member') refuseIfOnlyAdmin(roster, memberId);
  else if (!isActive(member)) throw new Refusal('conflict', 'member_unavailable');
  await storeStanding(tx, [memberId], { orgRole });
  if (orgRole === 'org_admin') await raiseAlerts(platform, tx, madeOrgAdminAlert, [{ to: [memberId], params: null }]);
}

/**
 * Returns the admin who should take the member's live deals: the preferred one if they are an admin, else any.
 * There is none only while every admin is suspended.
 */
export async function endMembership(
  platform: Platform,
  tx: Transaction,
  actor: Caller,
  memberId: string,
  preferredHeirId: string | undefined,
): Promise<string | undefined> {
  const roster = await lockRoster(tx, orgIdOf(actor));
  const { contact } = orNotFound(roster.find(({ id }) => id === memberId));
  refuseIfOnlyAdmin(roster, memberId);

  await tx
    .delete(invitations)
    .where(and(eq(invitations.orgId, orgIdOf(actor)), eq(invitations.contact, contact ?? '')));
  await storeStanding(tx, [memberId], { orgId: null, orgRole: null });
  await raiseAlerts(platform, tx, membershipEndedAlert, [{ to: [memberId], params: null, actorId: actor.id }]);
  const heirIds = activeAdminIds(roster).filter((id) => id !== memberId);
  return heirIds.find((id) => id === preferredHeirId) ?? heirIds[0];
}

/** For a member whose data is to be deleted: the organisation keeps its unfinished trades, as if they had left it. */
export async function leaveDealsToOrganisation(
  platform: Platform,
  tx: Transaction,
  { id, orgId }: UserRow,
): Promise<void> {
  if (!orgId) return;
  const heirId = activeAdminIds(await lockRoster(tx, orgId)).find((adminId) => adminId !== id);
  if (heirId) await handOverLiveDeals({ platform, tx, actorId: id }, { orgId, fromUserId: id, toUserId: heirId });
}

export async function refuseIfLastOrgAdmin(tx: Transaction, { id, orgId }: UserRow): Promise<void> {
  if (orgId) refuseIfOnlyAdmin(await lockRoster(tx, orgId), id);
}
