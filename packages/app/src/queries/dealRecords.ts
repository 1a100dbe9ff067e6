import type { SettlementFields, Truck } from '@tarazu/domain/deliveries';
import type { DealRecord } from '@tarazu/domain/trades';

import { newSettlementSchema, newTruckSchema, truckCorrectionSchema } from '@tarazu/domain/trades';
import { api, invalidate, json, write } from '#api';
import { MY_DEALS_KEY, showTrade, tradeKey, TRADES_KEY } from './trades';

const dealApi = api.trades[':id'];
const recordApi = api['deal-records'][':id'];

/** Also after a refusal, which often means that the other side has just changed something. */
function thenRefresh(tradeId: string, request: Promise<unknown>): Promise<unknown> {
  return request.finally(() => invalidate(tradeKey(tradeId), MY_DEALS_KEY));
}

export function recordTruck(tradeId: string, id: string, truck: Truck): Promise<unknown> {
  return thenRefresh(
    tradeId,
    dealApi.deliveries.$post({ param: { id: tradeId }, json: newTruckSchema.encode({ ...truck, id }) }),
  );
}

export function correctTruck({ id, tradeId, revision }: DealRecord, truck: Truck): Promise<unknown> {
  return thenRefresh(
    tradeId,
    api.deliveries[':id'].$put({ param: { id }, json: truckCorrectionSchema.encode({ ...truck, revision }) }),
  );
}

export function proposeSettlement(tradeId: string, id: string, fields: SettlementFields): Promise<unknown> {
  return thenRefresh(
    tradeId,
    dealApi.settlement.$post({ param: { id: tradeId }, json: newSettlementSchema.encode({ ...fields, id }) }),
  );
}

export function claimFailure(tradeId: string, note: string): Promise<unknown> {
  return thenRefresh(tradeId, dealApi.failure.$post({ param: { id: tradeId }, json: { note } }));
}

export function disputeRecord({ id, tradeId, revision }: DealRecord, objection: string): Promise<unknown> {
  return thenRefresh(tradeId, recordApi.dispute.$post({ param: { id }, json: { revision, objection } }));
}

export const confirmRecord = write([TRADES_KEY], ({ id, revision }: DealRecord) =>
  json(recordApi.confirm.$post({ param: { id }, json: { revision } })).then(showTrade),
);

export const withdrawRecord = write([TRADES_KEY], ({ id, revision }: DealRecord) =>
  json(recordApi.withdraw.$post({ param: { id }, json: { revision } })).then(showTrade),
);
