import { contactInputSchema } from '@tarazu/domain/accounts';
import { pageOf } from '@tarazu/domain/input';
import { receivedInvitationSchema, sentInvitationSchema } from '@tarazu/domain/organisations';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route, wholeList } from '#platform/http';
import { acceptInvitation, declineInvitation, invite, listReceivedInvitations, revokeInvitation } from './invitations';

export const invitationRoutes = createRouter()
  .openapi(
    route('post', '/organisation/invitations', allow('org_admin'), {
      summary: 'Invite a mobile number or e-mail address, or renew its invitation',
      request: { body: jsonBody(contactInputSchema) },
      responses: jsonReply(sentInvitationSchema),
    }),
    async (c) => c.json(await invite(c.var.platform, c.var.user, c.req.valid('json').contact), 200),
  )
  .openapi(
    route('delete', '/organisation/invitations/{id}', allow('org_admin'), {
      summary: 'Revoke an invitation',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await revokeInvitation(c.var.platform.db, c.var.user, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/invitations', allow('signed_in'), {
      summary: 'Invitations that wait for my answer',
      responses: jsonReply(pageOf(receivedInvitationSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await listReceivedInvitations(platform.db, user.id, platform.now())), 200);
    },
  )
  .openapi(
    route('post', '/invitations/{id}/accept', allow('with_profile'), {
      summary: 'Join the organisation',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await acceptInvitation(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('post', '/invitations/{id}/decline', allow('signed_in'), {
      summary: 'Decline; the organisation is not told',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await declineInvitation(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
