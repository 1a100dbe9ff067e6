import type { OpenAPIHono } from '@hono/zod-openapi';
import type { HttpContext, HttpEnv } from './context';

import { IncomingMessage, ServerResponse } from 'node:http';

import { pick } from 'es-toolkit';
import * as z from 'zod';

import { BATCH_ADDRESS, BATCH_PATHS, MAX_BATCH_READS } from '@tarazu/domain/live';
import { allow, createRouter, jsonReply, route } from '.';

const repeated = (value: z.ZodString): z.ZodType<string[], string | string[]> =>
  z.union([value, z.array(value).max(MAX_BATCH_READS)]).transform((values) => [values].flat());

const querySchema = z.object({
  read: repeated(z.string().regex(BATCH_ADDRESS)).describe(`A path with its query: ${BATCH_PATHS.join(', ')}.`),
  etag: repeated(z.string().regex(/^[!-~]{0,100}$/))
    .optional()
    .describe('For each read in turn, the ETag of the copy that the caller holds, or nothing.'),
});

const replySchema = z.object({ status: z.number(), etag: z.string().optional(), body: z.unknown() });

const batchRoute = route('get', '/batch', allow('signed_in'), {
  summary: 'Several reads in one request',
  description: 'Each is answered as it would be alone. One that has not changed has the status 304 and no body.',
  request: { query: querySchema },
  responses: jsonReply(z.object({ replies: z.array(replySchema) })),
});

/** A read passes through the whole server, permission and limits included, with headers of its own both ways. */
async function answer(
  app: OpenAPIHono<HttpEnv>,
  c: HttpContext,
  url: string,
  etag: string | undefined,
): Promise<z.infer<typeof replySchema>> {
  const headers = {
    ...pick(c.req.header(), ['authorization', 'accept-language']),
    ...(etag && { 'if-none-match': etag }),
  };
  const incoming = Object.assign(new IncomingMessage(c.env.incoming.socket), { method: 'GET', url, headers });
  const reply = await app.request(url, { headers }, { incoming, outgoing: new ServerResponse(incoming) });
  if (reply.status === 304) return { status: 304, body: null };
  return { status: reply.status, etag: reply.headers.get('etag') ?? undefined, body: await reply.json() };
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The typed client needs the inferred type.
export const batchRoutes = (app: OpenAPIHono<HttpEnv>) =>
  createRouter().openapi(batchRoute, async (c) => {
    const { read, etag } = c.req.valid('query');
    return c.json({ replies: await Promise.all(read.map((url, index) => answer(app, c, url, etag?.[index]))) }, 200);
  });
