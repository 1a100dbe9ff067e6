import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { Caller } from '#platform/http';

import { Refusal } from '@tarazu/domain/messages';
import { leavingSchema } from '@tarazu/domain/organisations';
import { endMembership, orgIdOf, setOrgRole } from '#features/organisations';
import { handOverLiveDeals } from '#features/trades';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';

/** The member's history stays with the organisation, and their unfinished deals pass to one of its admins. */
async function releaseMember(
  platform: Platform,
  tx: Transaction,
  actor: Caller,
  memberId: string,
  preferredHeirId?: string,
): Promise<void> {
  const heirId = await endMembership(platform, tx, actor, memberId, preferredHeirId);
  if (heirId)
    await handOverLiveDeals({ platform, tx }, { orgId: orgIdOf(actor), fromUserId: memberId, toUserId: heirId });
}

function leave(platform: Platform, leaver: Caller, successorId: string | undefined): Promise<void> {
  if (successorId && leaver.orgRole !== 'org_admin') throw new Refusal('forbidden', 'not_allowed');
  return platform.transaction(async (tx) => {
    if (successorId) await setOrgRole(platform, tx, leaver, successorId, 'org_admin');
    await releaseMember(platform, tx, leaver, leaver.id, successorId);
  });
}

export const leavingRoutes = createRouter()
  .openapi(
    route('post', '/organisation/leave', allow('org_member'), {
      summary: 'Leave my organisation, handing it over if I am its last admin',
      request: { body: jsonBody(leavingSchema) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await leave(c.var.platform, c.var.user, c.req.valid('json').successorId);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('delete', '/organisation/members/{id}', allow('org_admin'), {
      summary: 'Remove a member and take over their unfinished deals',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => releaseMember(platform, tx, user, c.req.valid('param').id, user.id));
      return c.json(DONE, 200);
    },
  );
