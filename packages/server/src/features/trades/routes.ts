import type { TradeDetail } from '@tarazu/domain/trades';
import type { HttpEnv } from '#platform/http';
import type { DealAct } from './deals';

import { pageOf } from '@tarazu/domain/input';
import {
  attentionSchema,
  marketQuerySchema,
  myDealSchema,
  myDealsQuerySchema,
  tradeDetailSchema,
  tradeEditSchema,
  tradeInputSchema,
  tradeSchema,
} from '@tarazu/domain/trades';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { consentToCancel, keepDeal, markDelivered } from './deals';
import { getTradeDetail } from './detail';
import { idempotencyHeaders } from './idempotency';
import { listMarket } from './market/market';
import { countDealsNeedingAttention, listMyDeals } from './myDeals/myDeals';
import { closeTrade, editTrade, postTrade } from './posting';

const onOneTrade = { request: { params: idParams }, responses: jsonReply(tradeDetailSchema) };

async function detailAfter(act: DealAct, { platform, user }: HttpEnv['Variables'], id: string): Promise<TradeDetail> {
  await act(platform, user.id, id);
  return getTradeDetail(platform, user, id);
}

export const tradeRoutes = createRouter()
  .openapi(
    route('get', '/trades', allow('signed_in'), {
      summary: 'Search the open and negotiating trades',
      request: { query: marketQuerySchema },
      responses: jsonReply(pageOf(tradeSchema)),
    }),
    async (c) => c.json(await listMarket(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('post', '/trades', allow('with_profile'), {
      summary: 'Post a trade',
      request: { headers: idempotencyHeaders, body: jsonBody(tradeInputSchema) },
      responses: jsonReply(tradeDetailSchema),
    }),
    async (c) => {
      const { platform, user } = c.var;
      const id = await postTrade(platform, user.id, c.req.valid('json'), c.req.valid('header')['idempotency-key']);
      return c.json(await getTradeDetail(platform, user, id), 200);
    },
  )
  .openapi(
    route('get', '/trades/{id}', allow('signed_in'), { summary: 'A trade, as far as I may see it', ...onOneTrade }),
    async (c) => c.json(await getTradeDetail(c.var.platform, c.var.user, c.req.valid('param').id), 200),
  )
  .openapi(
    route('patch', '/trades/{id}', allow('with_profile'), {
      summary: 'Edit my trade',
      ...onOneTrade,
      request: { params: idParams, body: jsonBody(tradeEditSchema) },
    }),
    async (c) => {
      const edit: DealAct = (platform, userId, id) => editTrade(platform, userId, id, c.req.valid('json'));
      return c.json(await detailAfter(edit, c.var, c.req.valid('param').id), 200);
    },
  )
  .openapi(
    route('post', '/trades/{id}/close', allow('signed_in'), { summary: 'Close my trade', ...onOneTrade }),
    async (c) => c.json(await detailAfter(closeTrade, c.var, c.req.valid('param').id), 200),
  )
  .openapi(
    route('post', '/trades/{id}/delivered', allow('signed_in'), {
      summary: 'Mark my deal delivered. It is completed once both parties have',
      ...onOneTrade,
    }),
    async (c) => c.json(await detailAfter(markDelivered, c.var, c.req.valid('param').id), 200),
  )
  .openapi(
    route('post', '/trades/{id}/cancellation', allow('signed_in'), {
      summary: "Ask to cancel my deal, or agree to the other party's request",
      ...onOneTrade,
    }),
    async (c) => c.json(await detailAfter(consentToCancel, c.var, c.req.valid('param').id), 200),
  )
  .openapi(
    route('delete', '/trades/{id}/cancellation', allow('signed_in'), {
      summary: 'Take back or decline a request to cancel my deal',
      ...onOneTrade,
    }),
    async (c) => c.json(await detailAfter(keepDeal, c.var, c.req.valid('param').id), 200),
  )
  .openapi(
    route('get', '/my-deals', allow('signed_in'), {
      summary: 'The trades that I posted or bid on, those that wait for me first',
      request: { query: myDealsQuerySchema },
      responses: jsonReply(pageOf(myDealSchema)),
    }),
    async (c) => c.json(await listMyDeals(c.var.platform, c.var.user, c.req.valid('query')), 200),
  )
  .openapi(
    route('get', '/my-deals/attention', allow('signed_in'), {
      summary: 'How many of my deals wait for me',
      responses: jsonReply(attentionSchema),
    }),
    async (c) => c.json(await countDealsNeedingAttention(c.var.platform, c.var.user.id), 200),
  );
