import * as z from 'zod';

import { pageOf } from '@tarazu/domain/input';
import {
  accountDetailSchema,
  accountSchema,
  staffLogEntrySchema,
  staffLogQuerySchema,
  staffOverviewSchema,
  usersQuerySchema,
} from '@tarazu/domain/moderation';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '#platform/http';
import { findAccounts, getAccountDetail } from './accounts';
import { readStaffOverview } from './overview';
import { readStaffLog } from './staffLog';
import { reinstateUser, suspendUser } from './suspension';

export const consoleRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/staff/overview',
      summary: 'What waits for an admin',
      ...allow('admin'),
      responses: jsonReply(staffOverviewSchema),
    }),
    async (c) => c.json(await readStaffOverview(c.var.platform), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/staff/log',
      summary: 'What staff have done, newest first',
      ...allow('admin'),
      request: { query: staffLogQuerySchema },
      responses: jsonReply(pageOf(staffLogEntrySchema)),
    }),
    async (c) => c.json(await readStaffLog(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/users',
      summary: 'Find users, newest first',
      ...allow('admin'),
      request: { query: usersQuerySchema },
      responses: jsonReply(pageOf(accountSchema)),
    }),
    async (c) => c.json(await findAccounts(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/users/{id}/account',
      summary: 'A user’s contact, roles and record',
      ...allow('admin'),
      request: { params: idParams },
      responses: jsonReply(accountDetailSchema),
    }),
    async (c) => c.json(await getAccountDetail(c.var.platform, c.req.valid('param').id), 200),
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/users/{id}/suspension',
      summary: 'Suspend a user, or lift the suspension',
      ...allow('admin'),
      request: { params: idParams, body: jsonBody(z.object({ suspended: z.boolean() })) },
      responses: jsonReply(accountDetailSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const { id } = c.req.valid('param');
      const change = c.req.valid('json').suspended ? suspendUser : reinstateUser;
      await platform.transaction((tx) => change(platform, tx, user.id, id));
      return c.json(await getAccountDetail(platform, id), 200);
    },
  );
