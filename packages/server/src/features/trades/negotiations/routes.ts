import type { Thread } from '@tarazu/domain/trades';
import type { HttpEnv } from '#platform/http';

import * as z from 'zod';

import {
  MAX_ENTRIES_PER_NEGOTIATION,
  offerInputSchema,
  offerSchema,
  threadSchema,
  tradeDetailSchema,
} from '@tarazu/domain/trades';
import { allow, createRouter, DONE, doneSchema, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { getTradeDetail } from '../detail';
import { idempotencyHeaders } from '../idempotency';
import { acceptOffer, endNegotiation } from './answers';
import { makeOffer } from './offering';
import { getThread, markRead } from './reading';

const onOneThread = { request: { params: idParams }, responses: jsonReply(threadSchema) };
const seenQuery = z.object({
  position: z.coerce
    .number<number | string>()
    .int()
    .min(0)
    .max(MAX_ENTRIES_PER_NEGOTIATION)
    .optional()
    .describe('The last entry that I have seen. If an offer has come since, the answer is 409.'),
});
const onSeenThread = { ...onOneThread, request: { params: idParams, query: seenQuery } };

async function threadAfter(
  status: 'rejected' | 'withdrawn',
  { platform, user }: HttpEnv['Variables'],
  id: string,
  seen: z.infer<typeof seenQuery>,
): Promise<Thread> {
  await endNegotiation(platform, user.id, id, status, seen.position);
  return getThread(platform, user, id);
}

export const negotiationRoutes = createRouter()
  .openapi(
    route('post', '/trades/{id}/offers', allow('with_profile'), {
      summary: 'Make an offer, counter one, or send a message',
      request: { params: idParams, headers: idempotencyHeaders, body: jsonBody(offerInputSchema) },
      responses: jsonReply(offerSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const key = c.req.valid('header')['idempotency-key'];
      return c.json(await makeOffer(platform, user.id, c.req.valid('param').id, c.req.valid('json'), key), 200);
    },
  )
  .openapi(
    route('post', '/offers/{id}/accept', allow('signed_in'), {
      summary: "Accept the other side's newest offer",
      request: { params: idParams },
      responses: jsonReply(tradeDetailSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const tradeId = await acceptOffer(platform, user.id, c.req.valid('param').id);
      return c.json(await getTradeDetail(platform, user, tradeId), 200);
    },
  )
  .openapi(
    route('get', '/negotiations/{id}', allow('signed_in'), {
      summary: 'A thread of offers and messages',
      ...onOneThread,
    }),
    async (c) => c.json(await getThread(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    route('post', '/negotiations/{id}/reject', allow('signed_in'), {
      summary: 'Turn the other side down, which ends the thread',
      ...onSeenThread,
    }),
    async (c) => c.json(await threadAfter('rejected', c.var, c.req.valid('param').id, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/negotiations/{id}/withdraw', allow('signed_in'), {
      summary: 'Take my offer back, which ends the thread',
      ...onSeenThread,
    }),
    async (c) => c.json(await threadAfter('withdrawn', c.var, c.req.valid('param').id, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/negotiations/{id}/read', allow('signed_in'), {
      summary: 'Mark a thread read up to an entry',
      request: {
        params: idParams,
        body: jsonBody(z.object({ position: z.int().min(0).max(MAX_ENTRIES_PER_NEGOTIATION) })),
      },
      responses: jsonReply(doneSchema),
    }),
    async (c) => {
      await markRead(c.var.platform, c.var.user.id, c.req.valid('param').id, c.req.valid('json').position);
      return c.json(DONE, 200);
    },
  );
