import type * as z from 'zod';
import type { BookReader } from '../engine/kind';
import type { Entry } from '../entries';
import type { SaudaDeliveries } from '../saudaDeliveries';
import type { Sauda, SaudaSide } from '../saudas';
import type { BillLine, BrokerageBillFields } from './bills';

import { chunk, compact, groupBy, keyBy, sumBy } from 'es-toolkit';

import { fulfilmentOf } from '#deliveries';
import { dayField } from '#input';
import { sumPaise, ZERO_PAISE } from '#money';
import { ofKind } from '../engine/kind';
import { isInRange } from '../engine/postings';
import { readAllDeliveries } from '../saudaDeliveries';
import { brokerageAmount, saudaKind } from '../saudas';
import { brokerageEntriesIn } from './account';
import { billsByEntry, billTermsSchema, brokerageBillKind, MAX_BILL_LINES } from './bills';
import { brokerageReceiptKind, clearedBy } from './receipts';

export const billRunSchema = billTermsSchema.extend({
  from: dayField.optional(),
  to: dayField.optional().describe('Saudas after the bills’ own date are never billed.'),
});
export type BillRun = z.infer<typeof billRunSchema>;

export function sideOf(sauda: Sauda, { partyId }: Pick<Entry, 'partyId'>): SaudaSide {
  return sauda.sellerId === partyId ? 'seller' : 'buyer';
}

/** An entry as a bill would have it on either weight. */
interface Billable {
  entry: Entry;
  agreed: BillLine;
  /** Missing while some of its sauda is pending. */
  delivered?: BillLine;
}

function onDeliveredWeight(
  agreed: BillLine,
  sauda: Sauda,
  side: SaudaSide,
  { trucks, settlements }: SaudaDeliveries,
): BillLine | undefined {
  const { pendingQuantity, deliveredQuantity: quantity } = fulfilmentOf(sauda, trucks, settlements);
  if (pendingQuantity > 0) return undefined;
  const bagsInUnit = (sauda.bags ?? 0) / sauda.quantity;
  const bags = sumBy(trucks, (truck) => truck.bags ?? Math.round(truck.loadedQuantity * bagsInUnit));
  const amount = quantity > 0 ? brokerageAmount({ ...sauda, quantity, bags }, side) : ZERO_PAISE;
  return { ...agreed, quantity, amount };
}

export type Unbilled = { partyId: string; billables: Billable[] }[];

/** What is on no bill, oldest first. Brokerage that was paid by itself needs none. */
export async function readUnbilled(book: BookReader, partyIds: string[]): Promise<Unbilled> {
  const deliveriesOf = await readAllDeliveries(book);
  const unbilled: Unbilled = [];
  for (const partyId of partyIds) {
    const records = await book.ofParty(partyId);
    const saudas = keyBy(ofKind(saudaKind, records), ({ id }) => id);
    const billed = billsByEntry(ofKind(brokerageBillKind, records));
    const receipts = ofKind(brokerageReceiptKind, records).filter(({ voided }) => !voided);
    const tied = groupBy(receipts, ({ billIds }) => String(billIds));
    const isPaid = ({ id, amount, receivedOn }: Entry): boolean =>
      !!receivedOn || sumPaise((tied[id] ?? []).map(clearedBy)) >= amount;

    const billables = brokerageEntriesIn(records)
      .filter((entry) => !billed.has(entry.id) && !isPaid(entry))
      .map((entry): Billable => {
        const sauda = saudas[entry.saudaId ?? ''];
        const agreed = { entryId: entry.id, booked: entry.amount, amount: entry.amount, quantity: sauda?.quantity };
        const delivered = sauda
          ? onDeliveredWeight(agreed, sauda, sideOf(sauda, entry), deliveriesOf(sauda.id))
          : agreed;
        return { entry, agreed, delivered };
      });
    unbilled.push({ partyId, billables });
  }
  return unbilled;
}

/** A bill for each party, and the number of saudas that are held back until they are delivered. */
export function draftBills(
  unbilled: Unbilled,
  { from, to, ...terms }: BillRun,
): { bills: BrokerageBillFields[]; heldBack: number } {
  const heldBack = new Set<Entry['saudaId']>();
  const bills = unbilled.flatMap(({ partyId, billables }) => {
    const wanted = billables.filter(({ entry }) => entry.date <= terms.date && isInRange(entry.date, { from, to }));
    for (const billable of wanted) if (!billable[terms.weight]) heldBack.add(billable.entry.saudaId);
    const allLines = compact(wanted.map((billable) => billable[terms.weight]));
    return chunk(allLines, MAX_BILL_LINES).map((lines) => ({ ...terms, partyId, lines }));
  });
  return { bills, heldBack: heldBack.size };
}
