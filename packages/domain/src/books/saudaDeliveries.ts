import type * as z from 'zod';
import type { Day } from '#days';
import type { Book, BookReader, BookRule, Kind } from './engine/kind';
import type { BookRecord, Stored } from './engine/records';
import type { Sauda } from './saudas';

import { groupBy, sortBy } from 'es-toolkit';

import { addDays } from '#days';
import {
  assertTruckFits,
  DAYS_TO_DELIVER,
  pendingQuantity,
  settlementFieldsSchema,
  settlementSchema,
  settleRemainder,
  truckFieldsSchema,
} from '#deliveries';
import { idField } from '#input';
import { orNotFound, Refusal } from '#messages';
import { isKind } from './engine/kind';
import { compareByDate } from './engine/records';
import { saudaKind } from './saudas';

// The goods and their price pass between the two sides, so nothing here posts to the broker's books.

const ofSauda = { saudaId: idField };

export const saudaTruckSchema = truckFieldsSchema.extend(ofSauda);
export type SaudaTruckFields = z.infer<typeof saudaTruckSchema>;
export type SaudaTruck = Stored<SaudaTruckFields>;

const saudaSettlementFieldsSchema = settlementFieldsSchema.extend(ofSauda);
export type SaudaSettlementFields = z.infer<typeof saudaSettlementFieldsSchema>;

export const saudaSettlementSchema = settlementSchema.extend(ofSauda);
export type SaudaSettlement = Stored<z.infer<typeof saudaSettlementSchema>>;

export interface SaudaDeliveries {
  trucks: SaudaTruck[];
  settlements: SaudaSettlement[];
}

function counted<Held extends BookRecord>(records: Held[], exceptId?: string): Held[] {
  return records.filter(({ id, voided }) => !voided && id !== exceptId).sort(compareByDate);
}

/** Those that count, oldest first. */
export async function readDeliveries(book: BookReader, saudaId: string, exceptId?: string): Promise<SaudaDeliveries> {
  return {
    trucks: counted(await book.linked(truckKind, saudaId), exceptId),
    settlements: counted(await book.linked(settlementKind, saudaId), exceptId),
  };
}

/** The same for every sauda at once. */
export async function readAllDeliveries(book: BookReader): Promise<(saudaId: string) => SaudaDeliveries> {
  const trucks = groupBy(counted(await book.all(truckKind)), ({ saudaId }) => saudaId);
  const settlements = groupBy(counted(await book.all(settlementKind)), ({ saudaId }) => saudaId);
  return (saudaId) => ({ trucks: trucks[saudaId] ?? [], settlements: settlements[saudaId] ?? [] });
}

async function standingSauda(book: Book, id: string): Promise<Sauda> {
  const sauda = orNotFound(await book.get(saudaKind, id));
  if (sauda.voided) throw new Refusal('conflict', 'sauda_is_void');
  return sauda;
}

export const truckKind: Kind<SaudaTruckFields> = {
  name: 'truck',
  fields: saudaTruckSchema,
  content: saudaTruckSchema,

  links: ({ saudaId }) => [saudaId],

  async write(book, truck, _, id) {
    const { trucks, settlements } = await readDeliveries(book, truck.saudaId, id);
    assertTruckFits(await standingSauda(book, truck.saudaId), truck, trucks, settlements);
    return truck;
  },
};

export const settlementKind: Kind<SaudaSettlementFields, z.infer<typeof saudaSettlementSchema>> = {
  name: 'settlement',
  fields: saudaSettlementFieldsSchema,
  content: saudaSettlementSchema,

  links: ({ saudaId }) => [saudaId],

  async write(book, fields, _, id) {
    const { saudaId } = fields;
    const { trucks, settlements } = await readDeliveries(book, saudaId, id);
    return { saudaId, ...settleRemainder(await standingSauda(book, saudaId), fields, trucks, settlements) };
  },
};

/** Trucks are weighed in their sauda's unit, and a settlement is for what was left of its quantity. */
export const guardDeliveredSaudas: BookRule = async (book, writes) => {
  for (const { record, earlier } of writes) {
    if (!earlier || !isKind(saudaKind, record) || !isKind(saudaKind, earlier)) continue;
    if (record.unit === earlier.unit && record.quantity === earlier.quantity) continue;
    const { trucks, settlements } = await readDeliveries(book, record.id);
    if (settlements.length > 0) throw new Refusal('conflict', 'sauda_is_settled', { field: 'quantity' });
    if (trucks.length > 0 && record.unit !== earlier.unit)
      throw new Refusal('conflict', 'sauda_has_trucks', { field: 'unit' });
  }
  return undefined;
};

/** Many brokers record no trucks, so an old sauda with no truck and no delivery date is not called late. */
export const PENDING_STAGES = ['late', 'open', 'untracked'] as const;

export interface PendingSauda {
  sauda: Sauda;
  quantity: number;
  stage: (typeof PENDING_STAGES)[number];
}

/** The earliest to be delivered first. */
export async function readPendingSaudas(book: BookReader, today: Day): Promise<PendingSauda[]> {
  const deliveriesOf = await readAllDeliveries(book);
  const lastDayOf = ({ deliverBy, date }: Sauda): Day => deliverBy ?? addDays(date, DAYS_TO_DELIVER);
  const dated = counted(await book.all(saudaKind)).map((sauda) => ({ sauda, lastDay: lastDayOf(sauda) }));
  return sortBy(dated, ['lastDay']).flatMap(({ sauda, lastDay }): PendingSauda[] => {
    const { trucks, settlements } = deliveriesOf(sauda.id);
    const quantity = pendingQuantity(sauda, trucks, settlements);
    const pastStage = sauda.deliverBy || trucks.length > 0 ? 'late' : 'untracked';
    return quantity > 0 ? [{ sauda, quantity, stage: lastDay < today ? pastStage : 'open' }] : [];
  });
}
