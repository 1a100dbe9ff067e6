import * as z from 'zod';

import { meSchema, profileChangeSchema, STAFF_ROLES } from '@tarazu/domain/accounts';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '../../platform/http';
import { setStaffRole } from './staffRoles';
import { changeProfile, getUser, toMe } from './users';

export const userRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/me',
      summary: 'My account',
      ...allow('signed_in'),
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(toMe(await getUser(platform.db, user.id)), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/me',
      summary: 'Complete or change my profile',
      ...allow('signed_in'),
      request: { body: jsonBody(profileChangeSchema) },
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      return c.json(toMe(await changeProfile(platform, user.id, c.req.valid('json'))), 200);
    },
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/users/{id}/staff-role',
      summary: 'Make a user an analyst or an admin, or neither',
      ...allow('admin'),
      request: { params: idParams, body: jsonBody(z.object({ staffRole: z.enum(STAFF_ROLES) })) },
      responses: jsonReply(meSchema),
    }),
    async (c) => {
      const { staffRole } = c.req.valid('json');
      const changed = await c.get('platform').transaction((tx) => setStaffRole(tx, c.req.valid('param').id, staffRole));
      return c.json(toMe(changed), 200);
    },
  );
