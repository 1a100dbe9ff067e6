import * as z from 'zod';

import { ORG_ROLES } from '@tarazu/domain/accounts';
import { organisationInputSchema, organisationSchema } from '@tarazu/domain/organisations';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply } from '#platform/http';
import { setOrgRole } from './members';
import { createOrganisation, dissolveOrganisation, editOrganisation, readOrganisation } from './organisations';
import { orgIdOf } from './roster';

// No route takes an organisation's id: each works on the caller's own.
export const organisationRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/organisation',
      summary: 'Found an organisation, and become its admin',
      ...allow('with_profile'),
      request: { body: jsonBody(organisationInputSchema) },
      responses: jsonReply(organisationSchema),
    }),
    async (c) => c.json(await createOrganisation(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/organisation',
      summary: 'My organisation and its members',
      ...allow('org_member'),
      responses: jsonReply(organisationSchema),
    }),
    async (c) => c.json(await readOrganisation(c.var.platform, c.var.user), 200),
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/organisation',
      summary: 'Change its name and GST number',
      ...allow('org_admin'),
      request: { body: jsonBody(organisationInputSchema) },
      responses: jsonReply(organisationSchema),
    }),
    async (c) => c.json(await editOrganisation(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/organisation',
      summary: 'Dissolve it',
      ...allow('org_admin'),
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => dissolveOrganisation(platform, tx, orgIdOf(user), user.id));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/organisation/members/{id}/role',
      summary: 'Make a member an org admin, or an ordinary member again',
      ...allow('org_admin'),
      request: { params: idParams, body: jsonBody(z.object({ orgRole: z.enum(ORG_ROLES) })) },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) =>
        setOrgRole(platform, tx, user, c.req.valid('param').id, c.req.valid('json').orgRole),
      );
      return c.json(DONE, 200);
    },
  );
