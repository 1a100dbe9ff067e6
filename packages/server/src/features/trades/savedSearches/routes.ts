import { pageOf } from '@tarazu/domain/input';
import { savedSearchInputSchema, savedSearchSchema } from '@tarazu/domain/trades';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { listSavedSearches, removeSavedSearches, saveSearch } from './savedSearches';

export const savedSearchRoutes = createRouter()
  .openapi(
    route('get', '/saved-searches', allow('signed_in'), {
      summary: 'My saved searches, newest first',
      responses: jsonReply(pageOf(savedSearchSchema)),
    }),
    async (c) => c.json({ items: await listSavedSearches(c.var.platform.db, c.var.user.id), nextCursor: null }, 200),
  )
  .openapi(
    route('post', '/saved-searches', allow('with_profile'), {
      summary: 'Be alerted to trades that come to match these Market filters',
      request: { body: jsonBody(savedSearchInputSchema) },
      responses: jsonReply(savedSearchSchema),
    }),
    async (c) => c.json(await saveSearch(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('delete', '/saved-searches/{id}', allow('signed_in'), {
      summary: 'Remove my saved search',
      request: { params: idParams },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await removeSavedSearches(c.var.platform.db, c.var.user.id, c.req.valid('param').id);
      return c.json(DONE, 200);
    },
  );
