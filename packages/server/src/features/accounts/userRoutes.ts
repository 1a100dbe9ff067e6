import * as z from 'zod';

import {
  contactInputSchema,
  MAX_OWN_MANDIS,
  meSchema,
  profileChangeSchema,
  STAFF_ROLES,
} from '@tarazu/domain/accounts';
import { idField } from '@tarazu/domain/input';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { setMandiLimit } from './mandiLimits';
import { appointAnalyst, setStaffRole } from './staffRoles';
import { changeProfile, getUser, toMe } from './users';

export const userRoutes = createRouter()
  .openapi(
    route('get', '/me', allow('signed_in'), {
      summary: 'My account',
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(toMe(await getUser(platform.db, user.id)), 200);
    },
  )
  .openapi(
    route('patch', '/me', allow('signed_in'), {
      summary: 'Complete or change my profile',
      request: { body: jsonBody(profileChangeSchema) },
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(toMe(await changeProfile(platform, user.id, c.req.valid('json'))), 200);
    },
  )
  .openapi(
    route('put', '/users/{id}/staff-role', allow('admin'), {
      summary: 'Make a user an analyst or an admin, or neither',
      request: { params: idParams, body: jsonBody(z.object({ staffRole: z.enum(STAFF_ROLES) })) },
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { staffRole } = c.req.valid('json');
      const by = { actorId: user.id, at: platform.now() };
      const changed = await platform.transaction((tx) => setStaffRole(tx, c.req.valid('param').id, staffRole, by));
      return c.json(toMe(changed), 200);
    },
  )
  .openapi(
    route('put', '/users/{id}/mandi-limit', allow('admin'), {
      summary: 'Limit an analyst to some mandis, or with null lift the limit',
      request: {
        params: idParams,
        body: jsonBody(z.object({ mandiIds: z.array(idField).min(1).max(MAX_OWN_MANDIS).nullable() })),
      },
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { mandiIds } = c.req.valid('json');
      const by = { actorId: user.id, at: platform.now() };
      const changed = await platform.transaction((tx) => setMandiLimit(tx, c.req.valid('param').id, mandiIds, by));
      return c.json(toMe(changed), 200);
    },
  )
  .openapi(
    route('post', '/analysts', allow('admin'), {
      summary: 'Make a contact an analyst, whether or not they have signed up',
      request: { body: jsonBody(contactInputSchema) },
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const by = { actorId: user.id, at: platform.now() };
      const analyst = await platform.transaction((tx) => appointAnalyst(tx, c.req.valid('json').contact, by));
      return c.json(toMe(analyst), 200);
    },
  );
