import { pageOf } from '@tarazu/domain/input';
import { blockedUserSchema } from '@tarazu/domain/moderation';
import { allow, createRouter, DONE, doneSchema, idParams, jsonReply, route, wholeList } from '#platform/http';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';

export const blockRoutes = createRouter()
  .openapi(
    route('get', '/blocks', allow('signed_in'), {
      summary: 'The users I have blocked',
      responses: jsonReply(pageOf(blockedUserSchema)),
    }),
    async (c) => c.json(wholeList(await listBlockedUsers(c.var.platform.db, c.var.user.id)), 200),
  )
  .openapi(
    route('put', '/blocks/{id}', allow('signed_in'), {
      summary: 'Block a user',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await blockUser(c.var.platform, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('delete', '/blocks/{id}', allow('signed_in'), {
      summary: 'Unblock a user',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await unblockUser(c.var.platform.db, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
