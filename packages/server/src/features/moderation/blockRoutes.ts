import { pageOf } from '@tarazu/domain/input';
import { blockedUserSchema } from '@tarazu/domain/moderation';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonReply, wholeList } from '#platform/http';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';

export const blockRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/blocks',
      summary: 'The users I have blocked',
      ...allow('signed_in'),
      responses: jsonReply(pageOf(blockedUserSchema)),
    }),
    async (c) => c.json(wholeList(await listBlockedUsers(c.var.platform.db, c.var.user.id)), 200),
  )
  .openapi(
    createRoute({
      method: 'put',
      path: '/blocks/{id}',
      summary: 'Block a user',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await blockUser(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/blocks/{id}',
      summary: 'Unblock a user',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await unblockUser(c.var.platform.db, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
