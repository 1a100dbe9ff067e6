import type { Truck } from '@tarazu/domain/deliveries';
import type { Database, Transaction } from '#platform/db';
import type { Blanks, Exported } from '#schema/personalData';

import { arrayContains, eq, or } from 'drizzle-orm';
import { pick, without } from 'es-toolkit';

import { settlementSchema, truckFieldsSchema } from '@tarazu/domain/deliveries';
import { NO_VALUE } from '@tarazu/domain/format';
import { dealRecords } from '#schema/deals';
import { updateRecord } from './records';

type Course = 'id' | 'revision' | 'byParty' | 'createdAt' | 'objectorId';
type Figure = 'tradeId' | 'kind' | 'status' | 'settlement' | 'statedAt';
export type ExportedRecord = Exported<typeof dealRecords, Course | 'authorIds'>;

function withoutWords(truck: Truck): Truck {
  return { ...truck, vehicle: null, deductions: truck.deductions?.map(({ amount }) => ({ name: NO_VALUE, amount })) };
}

/** Weights and amounts are the other party's too, and stay. */
export async function eraseRecordsOf(tx: Transaction, userId: string): Promise<void> {
  for (const record of await tx
    .select()
    .from(dealRecords)
    .where(arrayContains(dealRecords.authorIds, [userId]))
    .for('no key update')) {
    const blanks: Blanks<typeof dealRecords, Course | Figure | 'objection'> = {
      truck: record.truck && withoutWords(record.truck),
      note: null,
      authorIds: without(record.authorIds, userId),
    };
    await updateRecord(tx, record, blanks);
  }
  await tx.update(dealRecords).set({ objection: null, objectorId: null }).where(eq(dealRecords.objectorId, userId));
}

export async function exportRecordsOf(db: Database, userId: string): Promise<ExportedRecord[]> {
  const records = await db
    .select()
    .from(dealRecords)
    .where(or(arrayContains(dealRecords.authorIds, [userId]), eq(dealRecords.objectorId, userId)))
    .orderBy(dealRecords.createdAt);
  return records.map(({ truck, settlement, ...record }) => ({
    ...pick(record, ['tradeId', 'kind', 'status', 'statedAt', 'note', 'objection']),
    truck: truck && truckFieldsSchema.encode(truck),
    settlement: settlement && settlementSchema.encode(settlement),
  }));
}
