import { publicProfileSchema, ratingInputSchema, ratingSchema } from '@tarazu/domain/trades';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '#platform/http';
import { getPublicProfile } from './profiles';
import { rateDeal } from './ratings';

export const ratingsRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'post',
      path: '/ratings',
      summary: 'Rate the other party to my completed deal',
      ...allow('signed_in'),
      request: { body: jsonBody(ratingInputSchema) },
      responses: jsonReply(ratingSchema),
    }),
    async (c) => c.json(await rateDeal(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/users/{id}',
      summary: "A user's public profile",
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(publicProfileSchema),
    }),
    async (c) => c.json(await getPublicProfile(c.var.platform.db, c.req.valid('param').id), 200),
  );
