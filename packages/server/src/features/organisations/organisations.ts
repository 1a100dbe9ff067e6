import type { Organisation, OrganisationInput } from '@tarazu/domain/organisations';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Caller } from '#platform/http';
import type { Blanks } from '#schema/personalData';
import type { Reader } from './roster';

import { and, eq, isNull } from 'drizzle-orm';

import { dayInIndia } from '@tarazu/domain/days';
import { orNotFound } from '@tarazu/domain/messages';
import { memberSchema } from '@tarazu/domain/organisations';
import { storeStanding } from '#features/accounts';
import { raiseAlerts } from '#features/alerts';
import { releasePhoneDeals } from '#features/trades';
import { onlyRow } from '#platform/db';
import { invitations, organisations } from '#schema/organisations';
import { membershipEndedAlert } from './alertKinds';
import { listSentInvitations } from './invitations';
import { admitMember } from './members';
import { countOpenTradesByMember } from './panel';
import { lockRoster, orgIdOf, readRoster } from './roster';

export async function readOrganisation({ db, now }: Platform, reader: Reader): Promise<Organisation> {
  const id = orgIdOf(reader);
  const { name, gstNumber, createdBy } = onlyRow(await db.select().from(organisations).where(eq(organisations.id, id)));
  const roster = await readRoster(db, id);
  const openTrades = await countOpenTradesByMember(db, reader, dayInIndia(now()));
  return {
    id,
    name: orNotFound(name),
    gstNumber,
    createdBy,
    members: roster
      .filter(({ hiddenAt }) => !hiddenAt)
      .map((member) =>
        memberSchema.parse({
          ...member,
          suspended: member.suspendedAt !== null,
          openTrades: openTrades.get(member.id) ?? 0,
        }),
      ),
    invitations: reader.orgRole === 'org_admin' ? await listSentInvitations(db, id, now()) : [],
  };
}

export async function createOrganisation(
  platform: Platform,
  userId: string,
  input: OrganisationInput,
): Promise<Organisation> {
  const orgId = await platform.transaction(async (tx) => {
    const { id } = onlyRow(
      await tx
        .insert(organisations)
        .values({ ...input, createdBy: userId, createdAt: platform.now() })
        .returning(),
    );
    await admitMember(tx, id, userId, 'org_admin');
    return id;
  });
  return readOrganisation(platform, { id: userId, orgId, orgRole: 'org_admin' });
}

export async function editOrganisation(
  platform: Platform,
  admin: Caller,
  input: OrganisationInput,
): Promise<Organisation> {
  await platform.db
    .update(organisations)
    .set(input)
    .where(and(eq(organisations.id, orgIdOf(admin)), isNull(organisations.dissolvedAt)));
  return readOrganisation(platform, admin);
}

/** With no admin left to take them, members keep the deals that they have. */
export async function dissolveOrganisation(
  platform: Platform,
  tx: Transaction,
  orgId: string,
  actorId: string | null,
): Promise<void> {
  const memberIds = (await lockRoster(tx, orgId)).map(({ id }) => id);
  const blanks: Blanks<typeof organisations, 'id' | 'createdBy' | 'createdAt'> = {
    name: null,
    gstNumber: null,
    dissolvedAt: platform.now(),
  };
  await tx.update(organisations).set(blanks).where(eq(organisations.id, orgId));
  await tx.delete(invitations).where(eq(invitations.orgId, orgId));
  await releasePhoneDeals(tx, orgId);
  await storeStanding(tx, memberIds, { orgId: null, orgRole: null });
  await raiseAlerts(platform, tx, membershipEndedAlert, [{ to: memberIds, params: null, actorId }]);
}
