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
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { findAccounts, getAccountDetail } from './accounts';
import { readStaffOverview } from './overview';
import { readStaffLog } from './staffLog';
import { reinstateUser, suspendUser } from './suspension';

export const consoleRoutes = createRouter()
  .openapi(
    route('get', '/staff/overview', allow('admin'), {
      summary: 'What waits for an admin',
      responses: jsonReply(staffOverviewSchema),
    }),
    async (c) => c.json(await readStaffOverview(c.var.platform, c.var.user.id), 200),
  )
  .openapi(
    route('get', '/staff/log', allow('admin'), {
      summary: 'What staff have done, newest first',
      request: { query: staffLogQuerySchema },
      responses: jsonReply(pageOf(staffLogEntrySchema)),
    }),
    async (c) => c.json(await readStaffLog(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/users', allow('admin'), {
      summary: 'Find users, newest first',
      request: { query: usersQuerySchema },
      responses: jsonReply(pageOf(accountSchema)),
    }),
    async (c) => c.json(await findAccounts(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/users/{id}/account', allow('admin'), {
      summary: 'A user’s contact, roles and record',
      request: { params: idParams },
      responses: jsonReply(accountDetailSchema),
    }),
    async (c) => c.json(await getAccountDetail(c.var.platform, c.req.valid('param').id), 200),
  )
  .openapi(
    route('put', '/users/{id}/suspension', allow('admin'), {
      summary: 'Suspend a user, or lift the suspension',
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
