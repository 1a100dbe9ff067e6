// What one side of a deal records and the other confirms or disputes: a truck, a settlement, or a failure.
import type { Day } from '../days';
import type { Party } from './vocabulary';

import * as z from 'zod';

import { addDays } from '../days';
import { DAYS_TO_DELIVER, settlementFieldsSchema, settlementSchema, truckFieldsSchema } from '../deliveries';
import { idField, noteField } from '../input';
import { Refusal } from '../messages';
import { PARTIES } from './vocabulary';

export const RECORD_KINDS = ['truck', 'settlement', 'failure'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const RECORD_STATUSES = ['waiting', 'confirmed', 'disputed', 'withdrawn'] as const;

export const DAYS_TO_ANSWER_FAILURE = 7;
/** Withdrawn ones count. */
export const MAX_RECORDS_PER_DEAL = 500;

const revisionField = z.int32().positive();

const recordSchema = z.object({
  id: z.string(),
  tradeId: z.string(),
  status: z.enum(RECORD_STATUSES),
  revision: revisionField.describe('Goes up with each correction. An answer names it, so nothing is confirmed unseen.'),
  byParty: z.enum(PARTIES).describe('Who recorded or last corrected it. The other party answers.'),
  statedAt: z.iso.datetime(),
  objection: z.string().nullable(),
});
export type DealRecord = z.infer<typeof recordSchema>;

export const dealTruckSchema = truckFieldsSchema.extend(recordSchema.shape);
export type DealTruck = z.infer<typeof dealTruckSchema>;

export const dealSettlementSchema = settlementSchema.extend(recordSchema.shape);
export type DealSettlement = z.infer<typeof dealSettlementSchema>;

export const failureSchema = recordSchema.extend({
  note: z.string().nullable(),
  answerBy: z.iso.datetime().describe('Unanswered by then, it stands.'),
});
export type Failure = z.infer<typeof failureSchema>;

export const newTruckSchema = truckFieldsSchema.extend({ id: idField });
export const truckCorrectionSchema = truckFieldsSchema.extend({ revision: revisionField });
export const newSettlementSchema = settlementFieldsSchema.extend({ id: idField });
export const failureInputSchema = z.object({ note: noteField.min(1) });
export const confirmationSchema = z.object({ revision: revisionField });
export const disputeSchema = confirmationSchema.extend({ objection: noteField.min(1) });

/** Neither agreed nor taken back. */
export function isUndecided({ status }: Pick<DealRecord, 'status'>): boolean {
  return status === 'waiting' || status === 'disputed';
}

export function isConfirmed({ status }: Pick<DealRecord, 'status'>): boolean {
  return status === 'confirmed';
}

export function awaitsAnswerFrom(
  party: Party | null,
  { status, byParty }: Pick<DealRecord, 'status' | 'byParty'>,
): boolean {
  return party !== null && status === 'waiting' && byParty !== party;
}

export function assertUndecided(record: Pick<DealRecord, 'status' | 'revision'>, seenRevision: number): void {
  if (!isUndecided(record))
    throw new Refusal('conflict', isConfirmed(record) ? 'record_confirmed' : 'record_withdrawn');
  if (record.revision !== seenRevision) throw new Refusal('conflict', 'record_corrected');
}

/** After this day a side may say that the other has failed. A date already past at the handshake binds nobody. */
export function lastDeliveryDay(agreedOn: Day, deliverBy: Day | null): Day {
  return deliverBy && deliverBy >= agreedOn ? deliverBy : addDays(agreedOn, DAYS_TO_DELIVER);
}
