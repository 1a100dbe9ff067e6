import { pageOf } from '@tarazu/domain/input';
import { deletionRequestSchema, deletionRequestsQuerySchema } from '@tarazu/domain/moderation';
import { listDeletionRequests, withdrawDeletionRequest } from '#features/moderation';
import { allow, createRoute, createRouter, DONE, doneSchema, idParams, jsonReply } from '#platform/http';
import { completeDeletion, requestDeletion } from './deletion';

export const deletionRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/deletion-requests',
      summary: 'Ask for my data to be deleted',
      ...allow('signed_in'),
      responses: jsonReply(deletionRequestSchema),
    }),
    async (c) => c.json(await requestDeletion(c.var.platform, c.var.user.id), 200),
  )
  .openapi(
    createRoute({
      method: 'delete',
      path: '/me/deletion-request',
      summary: 'Withdraw my request while it is pending',
      ...allow('signed_in'),
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await c.var.platform.transaction((tx) => withdrawDeletionRequest(tx, c.var.user.id));
      return c.json(DONE, 200);
    },
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/deletion-requests',
      summary: 'Deletion requests',
      ...allow('admin'),
      request: { query: deletionRequestsQuerySchema },
      responses: jsonReply(pageOf(deletionRequestSchema)),
    }),
    async (c) => c.json(await listDeletionRequests(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/deletion-requests/{id}/complete',
      summary: 'Erase the user’s data, for good',
      ...allow('admin'),
      request: { params: idParams },
      responses: jsonReply(deletionRequestSchema),
    }),
    async (c) => c.json(await completeDeletion(c.var.platform, c.var.user.id, c.req.valid('param').id), 200),
  );
