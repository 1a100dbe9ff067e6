import type { NewSauda, Sauda, SaudaEdit, SaudaFields } from '@tarazu/domain/books';
import type { Transaction } from '#platform/db';
import type { Book } from './book';

import { and, eq, max } from 'drizzle-orm';

import { brokerageEntry, brokerageEntryId, SAUDA_SIDES } from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { unitsConvert } from '@tarazu/domain/units';
import { saudas } from '#schema/books';
import { commodities } from '#schema/catalogue';
import { atVersion, ownRecord } from './book';
import { findEntry, putEntry } from './entries';
import { placeParty } from './parties';
import { readSaudas } from './queries';
import { toSaudaRow } from './records';
import { reviseInAllBooks } from './revise';

async function putSauda(book: Book, sauda: Sauda, earlier?: Sauda): Promise<void> {
  const row = toSaudaRow(book, sauda);
  await book.tx
    .insert(saudas)
    .values(row)
    .onConflictDoUpdate({ target: [saudas.userId, saudas.id], set: row });
  if (earlier) book.replaced.push(earlier);

  for (const side of SAUDA_SIDES) {
    const booked = earlier && (await findEntry(book, brokerageEntryId(sauda.id, side)));
    const entry = brokerageEntry(sauda, side, booked);
    if (entry) await putEntry(book, entry, booked);
  }
}

async function writtenSauda(book: Book, fields: SaudaFields, id: string, number: number): Promise<Sauda> {
  const [commodity] = await book.tx.select().from(commodities).where(eq(commodities.id, fields.commodityId));
  if (!commodity) throw new Refusal('invalid', 'sauda_commodity_unknown', { field: 'commodityId' });
  if (!unitsConvert(commodity.unit, fields.unit)) throw new Refusal('invalid', 'unit_mismatch', { field: 'unit' });

  const seller = await placeParty(book, 'sellerName', fields.sellerId, fields.sellerName);
  const buyer = await placeParty(book, 'buyerName', fields.buyerId, fields.buyerName);
  if (seller.id === buyer.id) throw new Refusal('invalid', 'sauda_same_party', { field: 'buyerName' });

  const parties = { sellerId: seller.id, buyerId: buyer.id };
  return { ...fields, ...parties, id, number, commodity, version: book.changeId, voided: false };
}

async function freeNumber({ tx, userId }: Book, proposed: number | undefined): Promise<number> {
  const own = eq(saudas.userId, userId);
  if (proposed && (await tx.$count(saudas, and(own, eq(saudas.number, proposed)))) === 0) return proposed;
  const [highest] = await tx
    .select({ number: max(saudas.number) })
    .from(saudas)
    .where(own);
  return (highest?.number ?? 0) + 1;
}

export async function addSauda(book: Book, input: NewSauda): Promise<void> {
  await putSauda(book, await writtenSauda(book, input, input.id, await freeNumber(book, input.number)));
}

async function saudaToChange({ tx, userId }: Book, id: string, version: string): Promise<Sauda> {
  const [sauda] = await readSaudas(tx, ownRecord(saudas, userId, id));
  return atVersion(sauda, version);
}

export async function editSauda(book: Book, id: string, edit: SaudaEdit): Promise<void> {
  const earlier = await saudaToChange(book, id, edit.version);
  await putSauda(book, await writtenSauda(book, edit, id, earlier.number), earlier);
}

export async function voidSauda(book: Book, id: string, version: string): Promise<void> {
  const earlier = await saudaToChange(book, id, version);
  await putSauda(book, { ...earlier, voided: true, version: book.changeId }, earlier);
}

export function moveSaudasToCommodity(tx: Transaction, fromId: string, toId: string): Promise<void> {
  return reviseInAllBooks(tx, saudas, eq(saudas.commodityId, fromId), { commodityId: toId });
}
