import { contactInputSchema } from '@tarazu/domain/accounts';
import { pageOf } from '@tarazu/domain/input';
import { receivedInvitationSchema, sentInvitationSchema } from '@tarazu/domain/organisations';
import {
  allow,
  createRoute,
  createRouter,
  DONE,
  doneSchema,
  idParams,
  jsonBody,
  jsonReply,
  wholeList,
} from '#platform/http';
import { acceptInvitation, declineInvitation, invite, listReceivedInvitations, revokeInvitation } from './invitations';

export const invitationRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/organisation/invitations',
      summary: 'Invite a mobile number or e-mail address, or renew its invitation',
      ...allow('org_admin'),
      request: { body: jsonBody(contactInputSchema) },
      responses: jsonReply(sentInvitationSchema),
    }),
    async (c) => c.json(await invite(c.var.platform, c.var.user, c.req.valid('json').contact), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/organisation/invitations/{id}',
      summary: 'Revoke an invitation',
      ...allow('org_admin'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await revokeInvitation(c.var.platform.db, c.var.user, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/invitations',
      summary: 'Invitations that wait for my answer',
      ...allow('signed_in'),
      responses: jsonReply(pageOf(receivedInvitationSchema)),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(wholeList(await listReceivedInvitations(platform.db, user.id, platform.now())), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/invitations/{id}/accept',
      summary: 'Join the organisation',
      ...allow('with_profile'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await acceptInvitation(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/invitations/{id}/decline',
      summary: 'Decline; the organisation is not told',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await declineInvitation(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
