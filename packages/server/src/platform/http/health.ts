import { withTimeout } from 'es-toolkit';
import * as z from 'zod';

import { Refusal } from '@tarazu/domain/messages';
import { allow, createRouter, jsonReply, route } from '.';

const READY_WITHIN_MS = 5000;
const OK = { status: 'ok' } as const;
const okReply = jsonReply(z.object({ status: z.literal('ok') }));

export const healthRoutes = createRouter()
  .openapi(
    route('get', '/health', allow('public'), {
      summary: 'The process is up',
      responses: okReply,
    }),
    (c) => c.json(OK, 200),
  )
  .openapi(
    route('get', '/ready', allow('public'), {
      summary: 'The database answers',
      responses: okReply,
    }),
    async (c) => {
      await withTimeout(() => c.var.platform.engine.pool.query('select 1'), READY_WITHIN_MS).catch(() => {
        throw new Refusal('unavailable', 'server_fault');
      });
      return c.json(OK, 200);
    },
  );
