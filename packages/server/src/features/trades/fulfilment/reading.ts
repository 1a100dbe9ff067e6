import type { Contract, Fulfilment, Truck } from '@tarazu/domain/deliveries';
import type { Deal, DealRecord, Failure } from '@tarazu/domain/trades';
import type { Database } from '#platform/db';
import type { DealRecordRow } from '#schema/deals';
import type { TradeRow } from '#schema/trades';

import { and, eq, ne } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { dayInIndia, daysAfter } from '@tarazu/domain/days';
import { FULFILMENT_TERMS, fulfilmentOf } from '@tarazu/domain/deliveries';
import { orNotFound } from '@tarazu/domain/messages';
import {
  DAYS_TO_ANSWER_FAILURE,
  dealSettlementSchema,
  dealTruckSchema,
  isConfirmed,
  lastDeliveryDay,
} from '@tarazu/domain/trades';
import { dealRecords } from '#schema/deals';

/** Oldest first, less those that were withdrawn. */
export function findRecords(db: Database, tradeId: string): Promise<DealRecordRow[]> {
  return db
    .select()
    .from(dealRecords)
    .where(and(eq(dealRecords.tradeId, tradeId), ne(dealRecords.status, 'withdrawn')))
    .orderBy(dealRecords.createdAt, dealRecords.id);
}

export function contractOf(deal: TradeRow): Contract {
  return {
    ...pick(deal, [...FULFILMENT_TERMS, 'unit']),
    quantity: orNotFound(deal.agreedQuantity),
    pricePerUnit: orNotFound(deal.agreedPrice),
  };
}

export const trucksIn = (records: DealRecordRow[]): Truck[] => records.flatMap(({ truck }) => truck ?? []);

export function lastDeliveryDayOf({ agreedAt, deliverBy }: TradeRow): string {
  return lastDeliveryDay(dayInIndia(orNotFound(agreedAt)), deliverBy);
}

/** A deal that both sides simply marked delivered counts as one truck, and one that was cut short as a cancellation. */
export function accountOf(deal: TradeRow, records: DealRecordRow[]): Fulfilment {
  const contract = contractOf(deal);
  const date = dayInIndia(deal.updatedAt);
  if (deal.status === 'completed' && deal.payable === null) {
    return fulfilmentOf(contract, [{ date, loadedQuantity: contract.quantity }]);
  }
  const confirmed = records.filter(isConfirmed);
  const settlement = confirmed.find(({ kind }) => kind === 'settlement')?.settlement;
  return fulfilmentOf(contract, trucksIn(confirmed), [settlement ?? { date, quantity: deal.settledQuantity }]);
}

function toRecord(row: DealRecordRow): DealRecord {
  return {
    ...pick(row, ['id', 'tradeId', 'status', 'revision', 'byParty', 'objection']),
    statedAt: row.statedAt.toISOString(),
  };
}

export function toTruck(row: DealRecordRow): Deal['trucks'][number] {
  return dealTruckSchema.encode({ ...orNotFound(row.truck), ...toRecord(row) });
}

export function toSettlement(row: DealRecordRow): NonNullable<Deal['settlement']> {
  return dealSettlementSchema.encode({ ...orNotFound(row.settlement), ...toRecord(row) });
}

export function toFailure(row: DealRecordRow): Failure {
  return { ...toRecord(row), note: row.note, answerBy: daysAfter(row.statedAt, DAYS_TO_ANSWER_FAILURE).toISOString() };
}

export function toDealRecords(records: DealRecordRow[]): Pick<Deal, 'trucks' | 'settlement' | 'failures'> {
  return {
    trucks: records.filter(({ kind }) => kind === 'truck').map(toTruck),
    settlement: records.filter(({ kind }) => kind === 'settlement').map(toSettlement)[0] ?? null,
    failures: records.filter(({ kind }) => kind === 'failure').map(toFailure),
  };
}
