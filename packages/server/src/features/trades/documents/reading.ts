import type { TradeDocument } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { TradeDocumentRow, TradeRow } from '#schema/trades';
import type { Reader } from '../access';

import { and, eq, gte, lte, or } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { todayOn } from '#platform';
import { tradeDocuments, trades } from '#schema/trades';
import { readerHasSide, reviewCovers, reviewOf } from '../access';
import { getListing } from '../listings';
import { mayRemoveDocument, seesDocuments } from './access';

export function toDocument(reader: Reader, trade: TradeRow, document: TradeDocumentRow): TradeDocument {
  const { uploadedBy, idempotencyKey, uploadedAt, ...shown } = document;
  return { ...shown, uploadedAt: uploadedAt.toISOString(), removable: mayRemoveDocument(reader, trade, document) };
}

/** A part also has the papers that its listing had when it was agreed. */
export async function listDocuments(db: Database, reader: Reader, trade: TradeRow): Promise<TradeDocument[]> {
  const isInherited = trade.partOfId
    ? and(eq(tradeDocuments.tradeId, trade.partOfId), lte(tradeDocuments.uploadedAt, trade.createdAt))
    : undefined;
  const documents = await db
    .select()
    .from(tradeDocuments)
    .where(or(eq(tradeDocuments.tradeId, trade.id), isInherited))
    .orderBy(tradeDocuments.uploadedAt);
  return documents.map((document) => toDocument(reader, trade, { ...document, tradeId: trade.id }));
}

export async function getDocument(db: Database, fileKey: string): Promise<TradeDocumentRow> {
  const [document] = await db.select().from(tradeDocuments).where(eq(tradeDocuments.fileKey, fileKey));
  return orNotFound(document);
}

export async function openDocument(
  platform: Platform,
  reader: Reader,
  fileKey: string,
): Promise<TradeDocumentRow & { content: ReadableStream<Uint8Array> }> {
  const { db } = platform;
  const document = await getDocument(db, fileKey);
  const inheritsIt = and(eq(trades.partOfId, document.tradeId), gte(trades.createdAt, document.uploadedAt));
  const [ownPart] = await db
    .select({ id: trades.id })
    .from(trades)
    .where(and(inheritsIt, readerHasSide(reader)))
    .limit(1);
  const { trade } = await getListing(db, reader, ownPart?.id ?? document.tradeId);

  if (!seesDocuments(reader, trade, todayOn(platform))) {
    if (!reviewCovers(await reviewOf(db, reader, trade), trade.counterpartyId))
      throw new Refusal('missing', 'not_found');
    const entry = { action: 'document_viewed', actorId: reader.id, at: platform.now(), tradeId: trade.id } as const;
    await recordStaffAction(platform.db, entry);
  }
  return { ...document, content: orNotFound(await platform.files.get(fileKey)) };
}
