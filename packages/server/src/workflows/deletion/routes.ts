import { pageOf } from '@tarazu/domain/input';
import { deletionRequestSchema, deletionRequestsQuerySchema } from '@tarazu/domain/moderation';
import { listDeletionRequests } from '#features/moderation';
import { allow, createRouter, DONE, doneSchema, idParams, jsonReply, route } from '#platform/http';
import { completeDeletion, requestDeletion, withdrawDeletion } from './deletion';

export const deletionRoutes = createRouter()
  .openapi(
    route('post', '/deletion-requests', allow('signed_in'), {
      summary: 'Ask for my data to be deleted',
      responses: jsonReply(deletionRequestSchema),
    }),
    async (c) => c.json(await requestDeletion(c.var.platform, c.var.user.id), 200),
  )
  .openapi(
    route('delete', '/me/deletion-request', allow('signed_in'), {
      summary: 'Withdraw my request while it is pending',
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await withdrawDeletion(c.var.platform, c.var.user.id);
      return c.json(DONE, 200);
    },
  )
  .openapi(
    route('get', '/deletion-requests', allow('admin'), {
      summary: 'Deletion requests',
      request: { query: deletionRequestsQuerySchema },
      responses: jsonReply(pageOf(deletionRequestSchema)),
    }),
    async (c) => c.json(await listDeletionRequests(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/deletion-requests/{id}/complete', allow('admin'), {
      summary: 'Erase the user’s data, for good',
      request: { params: idParams },
      responses: jsonReply(deletionRequestSchema),
    }),
    async (c) => c.json(await completeDeletion(c.var.platform, c.var.user.id, c.req.valid('param').id), 200),
  );
