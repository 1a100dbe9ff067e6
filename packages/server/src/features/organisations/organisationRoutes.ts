import * as z from 'zod';

import { ORG_ROLES } from '@tarazu/domain/accounts';
import { organisationInputSchema, organisationSchema } from '@tarazu/domain/organisations';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { setOrgRole } from './members';
import { createOrganisation, dissolveOrganisation, editOrganisation, readOrganisation } from './organisations';
import { orgIdOf } from './roster';

// No route takes an organisation's id: each works on the caller's own.
export const organisationRoutes = createRouter()
  .openapi(
    route('post', '/organisation', allow('with_profile'), {
      summary: 'Found an organisation, and become its admin',
      request: { body: jsonBody(organisationInputSchema) },
      responses: jsonReply(organisationSchema),
    }),
    async (c) => c.json(await createOrganisation(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('get', '/organisation', allow('org_member'), {
      summary: 'My organisation and its members',
      responses: jsonReply(organisationSchema),
    }),
    async (c) => c.json(await readOrganisation(c.var.platform, c.var.user), 200),
  )
  .openapi(
    route('put', '/organisation', allow('org_admin'), {
      summary: 'Change its name and GST number',
      request: { body: jsonBody(organisationInputSchema) },
      responses: jsonReply(organisationSchema),
    }),
    async (c) => c.json(await editOrganisation(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('delete', '/organisation', allow('org_admin'), {
      summary: 'Dissolve it',
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      await platform.transaction((tx) => dissolveOrganisation(platform, tx, orgIdOf(user), user.id));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('put', '/organisation/members/{id}/role', allow('org_admin'), {
      summary: 'Make a member an org admin, or an ordinary member again',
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
