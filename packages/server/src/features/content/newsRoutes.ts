import { newPostSchema, newsQuerySchema, postChangeSchema, postSchema, postTeaserSchema } from '@tarazu/domain/content';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { allow, createRoute, createRouter, idParams, jsonBody, jsonReply } from '#platform/http';
import { changePost, getPost, listNews, listNewsForStaff, publishPost } from './news';

export const newsRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/news',
      summary: "Published news, the reader's language first and then the newest",
      ...allow('signed_in'),
      request: { query: newsQuerySchema },
      responses: jsonReply(pageOf(postTeaserSchema)),
    }),
    async (c) => c.json(await listNews(c.var.platform.db, c.req.valid('query'), c.var.user.language), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/news/{id}',
      summary: 'A news post',
      ...allow('signed_in'),
      request: { params: idParams },
      responses: jsonReply(postSchema),
    }),
    async (c) => c.json(await getPost(c.var.platform.db, c.req.valid('param').id, c.var.user), 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/staff/news',
      summary: 'All news, unpublished posts too, newest first',
      ...allow('analyst'),
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(postTeaserSchema)),
    }),
    async (c) => c.json(await listNewsForStaff(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    createRoute({
      method: 'post',
      path: '/news',
      summary: 'Publish a news post',
      ...allow('analyst'),
      request: { body: jsonBody(newPostSchema) },
      responses: jsonReply(postSchema),
    }),
    async (c) => c.json(await publishPost(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    createRoute({
      method: 'patch',
      path: '/news/{id}',
      summary: 'Edit, unpublish or publish again a news post',
      ...allow('analyst'),
      request: { params: idParams, body: jsonBody(postChangeSchema) },
      responses: jsonReply(postSchema),
    }),
    async (c) =>
      c.json(await changePost(c.var.platform, c.var.user, c.req.valid('param').id, c.req.valid('json')), 200),
  );
