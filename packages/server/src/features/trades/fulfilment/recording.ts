import type { SettlementFields, Truck } from '@tarazu/domain/deliveries';
import type { RecordKind } from '@tarazu/domain/trades';
import type { DealRecordRow } from '#schema/deals';
import type { DealChange } from './records';

import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { assertHasHappened, assertTruckFits, pendingQuantity, settleRemainder } from '@tarazu/domain/deliveries';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import {
  assertAgreed,
  assertUndecided,
  awaitsAnswerFrom,
  MAX_RECORDS_PER_DEAL,
  otherParty,
} from '@tarazu/domain/trades';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { dealRecords } from '#schema/deals';
import { refreshParties, tellOtherParty } from '../alerts/announce';
import { RECORD_ALERTS, truckCorrected } from '../alerts/dealKinds';
import { updateTrade } from '../change';
import { contractOf, lastDeliveryDayOf, trucksIn } from './reading';
import { contestFailure, findRecord, updateRecord, withdrawSettlement } from './records';

type Statement = Pick<typeof dealRecords.$inferInsert, 'id' | 'kind' | 'truck' | 'settlement' | 'note'>;

async function addRecord(change: DealChange, statement: Statement): Promise<DealRecordRow> {
  const { platform, tx, actorId, trade, party } = change;
  if ((await tx.$count(dealRecords, eq(dealRecords.tradeId, trade.id))) >= MAX_RECORDS_PER_DEAL) {
    throw new Refusal('conflict', 'deal_records_full', { params: { limit: MAX_RECORDS_PER_DEAL } });
  }
  const now = platform.now();
  const record = await tx
    .insert(dealRecords)
    .values({ ...statement, tradeId: trade.id, byParty: party, authorIds: [actorId], createdAt: now, statedAt: now })
    .returning()
    .then(onlyRow);
  await tellOtherParty(
    change,
    await updateTrade(tx, trade.id, { updatedAt: now }),
    RECORD_ALERTS[record.kind].stated,
    record,
  );
  return record;
}

/** The id is made by the client, so a request that is sent again finds its own record. */
async function findFirstAttempt(
  { tx, trade }: DealChange,
  id: string,
  kind: RecordKind,
): Promise<DealRecordRow | undefined> {
  const first = await findRecord(tx, id);
  if (first && (first.tradeId !== trade.id || first.kind !== kind)) throw new Refusal('conflict', 'record_id_taken');
  return first;
}

/** Keeps a proposed settlement for all that is pending, as the trucks change. Its next answer must name the new revision. */
export async function restateSettlement({ tx, trade, records }: DealChange, trucks: Truck[]): Promise<void> {
  const record = records.find(({ kind }) => kind === 'settlement');
  const quantity = pendingQuantity(contractOf(trade), trucks);
  if (!record?.settlement || record.settlement.quantity === quantity) return;
  const restated = { settlement: { ...record.settlement, quantity }, revision: record.revision + 1 };
  await updateRecord(tx, record, quantity === 0 ? { status: 'withdrawn' } : restated);
}

async function admitTruck(change: DealChange, truck: Truck, id: string): Promise<void> {
  const others = trucksIn(change.records.filter((record) => record.id !== id));
  assertAgreed(change.trade);
  assertHasHappened(truck, todayOn(change.platform));
  assertTruckFits(contractOf(change.trade), truck, others);
  await restateSettlement(change, [...others, truck]);
  await contestFailure(change);
}

/** Either side may correct a truck that is not confirmed, as the buyer does with the received weight. The other then answers. */
export async function correctTruck(
  change: DealChange,
  record: DealRecordRow,
  truck: Truck,
  seenRevision: number,
): Promise<DealRecordRow> {
  const { platform, tx, actorId, trade, party } = change;
  // After a lost reply, the same correction comes again.
  if (awaitsAnswerFrom(otherParty(party), record) && isEqual(record.truck, truck)) return record;
  orNotFound(record.truck);
  assertUndecided(record, seenRevision);
  await admitTruck(change, truck, record.id);

  const corrected = await updateRecord(tx, record, {
    truck,
    status: 'waiting',
    revision: record.revision + 1,
    byParty: party,
    authorIds: [...new Set([...record.authorIds, actorId])],
    objection: null,
    objectorId: null,
    statedAt: platform.now(),
  });
  if (awaitsAnswerFrom(otherParty(party), record)) refreshParties(tx, trade);
  else await tellOtherParty(change, trade, truckCorrected, corrected);
  return corrected;
}

export async function recordTruck(change: DealChange, id: string, truck: Truck): Promise<DealRecordRow> {
  const first = await findFirstAttempt(change, id, 'truck');
  // The form may have been changed between a lost reply and the next try. That change is made or refused, never dropped.
  if (first) return isEqual(first.truck, truck) ? first : correctTruck(change, first, truck, 1);

  await admitTruck(change, truck, id);
  // From the first truck on it is trucks that finish the deal, and not marks or a plain cancellation.
  await updateTrade(change.tx, change.trade.id, {
    ownerDeliveredAt: null,
    counterpartyDeliveredAt: null,
    cancelRequestedBy: null,
  });
  return addRecord(change, { id, kind: 'truck', truck });
}

/** It takes the place of an earlier proposal, by either side. */
export async function proposeSettlement(
  change: DealChange,
  id: string,
  fields: SettlementFields,
): Promise<DealRecordRow> {
  const { platform, trade, records } = change;
  const first = await findFirstAttempt(change, id, 'settlement');
  if (first?.settlement?.date === fields.date && first.settlement.pricePerUnit === (fields.pricePerUnit ?? null))
    return first;
  if (first) throw new Refusal('conflict', 'record_corrected');

  assertAgreed(trade);
  assertHasHappened(fields, todayOn(platform));
  const settlement = settleRemainder(contractOf(trade), fields, trucksIn(records));
  await withdrawSettlement(change);
  return addRecord(change, { id, kind: 'settlement', settlement });
}

export async function claimFailure(change: DealChange, note: string): Promise<DealRecordRow> {
  const { platform, trade, party, records } = change;
  const first = records.find(({ kind, byParty }) => kind === 'failure' && byParty === party);
  if (first) return first;

  assertAgreed(trade);
  if (todayOn(platform) <= lastDeliveryDayOf(trade)) throw new Refusal('conflict', 'failure_too_early');
  if (records.some((record) => record.truck && awaitsAnswerFrom(party, record)))
    throw new Refusal('conflict', 'trucks_undecided');
  return addRecord(change, { kind: 'failure', note });
}
