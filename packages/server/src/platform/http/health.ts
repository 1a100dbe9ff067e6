import * as z from 'zod';

import { Refusal } from '@tarazu/domain/messages';
import { allow, createRoute, createRouter, jsonReply } from '.';

const OK = { status: 'ok' } as const;
const okReply = jsonReply(z.object({ status: z.literal('ok') }));

export const healthRoutes = createRouter()
  .openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'The process is up',
      ...allow('public'),
      responses: okReply,
    }),
    (c) => c.json(OK, 200),
  )
  .openapi(
    createRoute({
      method: 'get',
      path: '/ready',
      summary: 'The database answers',
      ...allow('public'),
      responses: okReply,
    }),
    async (c) => {
      await c
        .get('platform')
        .engine.pool.query('select 1')
        .catch(() => {
          throw new Refusal('unavailable', 'server_fault');
        });
      return c.json(OK, 200);
    },
  );
