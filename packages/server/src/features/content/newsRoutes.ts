import { newPostSchema, newsQuerySchema, postChangeSchema, postSchema, postTeaserSchema } from '@tarazu/domain/content';
import { pageOf, pageQuerySchema } from '@tarazu/domain/input';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { changePost, getPost, listNews, listNewsForStaff, publishPost } from './news';

export const newsRoutes = createRouter()
  .openapi(
    route('get', '/news', allow('signed_in'), {
      summary: "Published news, the reader's language first and then the newest",
      request: { query: newsQuerySchema },
      responses: jsonReply(pageOf(postTeaserSchema)),
    }),
    async (c) => c.json(await listNews(c.var.platform.db, c.req.valid('query'), c.var.user.language), 200),
  )
  .openapi(
    route('get', '/news/{id}', allow('signed_in'), {
      summary: 'A news post',
      request: { params: idParams },
      responses: jsonReply(postSchema),
    }),
    async (c) => c.json(await getPost(c.var.platform.db, c.req.valid('param').id, c.var.user), 200),
  )
  .openapi(
    route('get', '/staff/news', allow('analyst'), {
      summary: 'All news, unpublished posts too, newest first',
      request: { query: pageQuerySchema },
      responses: jsonReply(pageOf(postTeaserSchema)),
    }),
    async (c) => c.json(await listNewsForStaff(c.var.platform.db, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/news', allow('analyst'), {
      summary: 'Publish a news post',
      request: { body: jsonBody(newPostSchema) },
      responses: jsonReply(postSchema),
    }),
    async (c) => c.json(await publishPost(c.var.platform, c.var.user, c.req.valid('json')), 200),
  )
  .openapi(
    route('patch', '/news/{id}', allow('analyst'), {
      summary: 'Edit, unpublish or publish again a news post',
      request: { params: idParams, body: jsonBody(postChangeSchema) },
      responses: jsonReply(postSchema),
    }),
    async (c) =>
      c.json(await changePost(c.var.platform, c.var.user, c.req.valid('param').id, c.req.valid('json')), 200),
  );
