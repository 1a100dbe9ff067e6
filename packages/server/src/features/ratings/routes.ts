import { publicProfileSchema, ratingInputSchema, ratingSchema } from '@tarazu/domain/trades';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { getPublicProfile } from './profiles';
import { rateDeal } from './ratings';

export const ratingsRoutes = createRouter()
  .openapi(
    route('post', '/ratings', allow('signed_in'), {
      summary: 'Rate the other party to my completed deal',
      request: { body: jsonBody(ratingInputSchema) },
      responses: jsonReply(ratingSchema),
    }),
    async (c) => c.json(await rateDeal(c.var.platform, c.var.user.id, c.req.valid('json')), 200),
  )
  .openapi(
    route('get', '/users/{id}', allow('signed_in'), {
      summary: "A user's public profile",
      request: { params: idParams },
      responses: jsonReply(publicProfileSchema),
    }),
    async (c) => c.json(await getPublicProfile(c.var.platform.db, c.req.valid('param').id), 200),
  );
