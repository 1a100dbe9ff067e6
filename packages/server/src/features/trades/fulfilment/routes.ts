import type { TradeDetail } from '@tarazu/domain/trades';
import type { HttpEnv } from '#platform/http';
import type { DealRecordRow } from '#schema/deals';
import type { DealChange } from './records';

import {
  confirmationSchema,
  dealSettlementSchema,
  dealTruckSchema,
  disputeSchema,
  failureInputSchema,
  failureSchema,
  newSettlementSchema,
  newTruckSchema,
  tradeDetailSchema,
  truckCorrectionSchema,
} from '@tarazu/domain/trades';
import { allow, createRouter, idParams, jsonBody, jsonReply, route } from '#platform/http';
import { getTradeDetail } from '../detail';
import { confirmRecord, disputeRecord, withdrawRecord } from './answering';
import { toFailure, toSettlement, toTruck } from './reading';
import { claimFailure, correctTruck, proposeSettlement, recordTruck } from './recording';
import { actOnDeal, actOnRecord } from './records';

async function dealAfter(
  { platform, user }: HttpEnv['Variables'],
  recordId: string,
  answer: (change: DealChange, record: DealRecordRow) => Promise<void>,
): Promise<TradeDetail> {
  const tradeId = await actOnRecord(platform, user.id, recordId, async (change, record) => {
    await answer(change, record);
    return record.tradeId;
  });
  return getTradeDetail(platform, user, tradeId);
}

export const fulfilmentRoutes = createRouter()
  .openapi(
    route('post', '/trades/{id}/deliveries', allow('signed_in'), {
      summary: 'Record a truck of my deal, for the other party to confirm',
      request: { params: idParams, body: jsonBody(newTruckSchema) },
      responses: jsonReply(dealTruckSchema),
    }),
    async (c) => {
      const { id, ...truck } = c.req.valid('json');
      const record = await actOnDeal(c.var.platform, c.var.user.id, c.req.valid('param').id, (change) =>
        recordTruck(change, id, truck),
      );
      return c.json(toTruck(record), 200);
    },
  )
  .openapi(
    route('put', '/deliveries/{id}', allow('signed_in'), {
      summary: 'Correct or complete a truck that is not confirmed yet',
      request: { params: idParams, body: jsonBody(truckCorrectionSchema) },
      responses: jsonReply(dealTruckSchema),
    }),
    async (c) => {
      const { revision, ...truck } = c.req.valid('json');
      const corrected = await actOnRecord(c.var.platform, c.var.user.id, c.req.valid('param').id, (change, record) =>
        correctTruck(change, record, truck, revision),
      );
      return c.json(toTruck(corrected), 200);
    },
  )
  .openapi(
    route('post', '/trades/{id}/settlement', allow('signed_in'), {
      summary: 'Propose to settle or cancel all that is pending on my deal',
      request: { params: idParams, body: jsonBody(newSettlementSchema) },
      responses: jsonReply(dealSettlementSchema),
    }),
    async (c) => {
      const { id, ...fields } = c.req.valid('json');
      const record = await actOnDeal(c.var.platform, c.var.user.id, c.req.valid('param').id, (change) =>
        proposeSettlement(change, id, fields),
      );
      return c.json(toSettlement(record), 200);
    },
  )
  .openapi(
    route('post', '/trades/{id}/failure', allow('signed_in'), {
      summary: 'Say that the other party has failed our deal',
      request: { params: idParams, body: jsonBody(failureInputSchema) },
      responses: jsonReply(failureSchema),
    }),
    async (c) => {
      const record = await actOnDeal(c.var.platform, c.var.user.id, c.req.valid('param').id, (change) =>
        claimFailure(change, c.req.valid('json').note),
      );
      return c.json(toFailure(record), 200);
    },
  )
  .openapi(
    route('post', '/deal-records/{id}/confirm', allow('signed_in'), {
      summary: "Confirm the other party's truck or settlement, or admit a failure",
      request: { params: idParams, body: jsonBody(confirmationSchema) },
      responses: jsonReply(tradeDetailSchema),
    }),
    async (c) => {
      const { revision } = c.req.valid('json');
      const deal = await dealAfter(c.var, c.req.valid('param').id, (...on) => confirmRecord(...on, revision));
      return c.json(deal, 200);
    },
  )
  .openapi(
    route('post', '/deal-records/{id}/dispute', allow('signed_in'), {
      summary: "Dispute the other party's truck, settlement or charge of failure",
      request: { params: idParams, body: jsonBody(disputeSchema) },
      responses: jsonReply(tradeDetailSchema),
    }),
    async (c) => {
      const { revision, objection } = c.req.valid('json');
      const deal = await dealAfter(c.var, c.req.valid('param').id, (...on) =>
        disputeRecord(...on, revision, objection),
      );
      return c.json(deal, 200);
    },
  )
  .openapi(
    route('post', '/deal-records/{id}/withdraw', allow('signed_in'), {
      summary: 'Take back my truck, settlement or charge of failure',
      request: { params: idParams, body: jsonBody(confirmationSchema) },
      responses: jsonReply(tradeDetailSchema),
    }),
    async (c) => {
      const { revision } = c.req.valid('json');
      const deal = await dealAfter(c.var, c.req.valid('param').id, (...on) => withdrawRecord(...on, revision));
      return c.json(deal, 200);
    },
  );
