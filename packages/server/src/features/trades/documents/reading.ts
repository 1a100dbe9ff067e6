import type { TradeDocument } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { TradeDocumentRow, TradeRow } from '#schema/trades';
import type { Reader } from '../access';

import { eq } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { todayOn } from '#platform';
import { tradeDocuments } from '#schema/trades';
import { reviewCovers, reviewOf } from '../access';
import { getListing } from '../listings';
import { mayRemoveDocument, seesDocuments } from './access';

export function toDocument(reader: Reader, trade: TradeRow, document: TradeDocumentRow): TradeDocument {
  const { uploadedBy, idempotencyKey, uploadedAt, ...shown } = document;
  return { ...shown, uploadedAt: uploadedAt.toISOString(), removable: mayRemoveDocument(reader, trade, document) };
}

export async function listDocuments(db: Database, reader: Reader, trade: TradeRow): Promise<TradeDocument[]> {
  const documents = await db
    .select()
    .from(tradeDocuments)
    .where(eq(tradeDocuments.tradeId, trade.id))
    .orderBy(tradeDocuments.uploadedAt);
  return documents.map((document) => toDocument(reader, trade, document));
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
  const { trade } = await getListing(db, reader, document.tradeId);

  if (!seesDocuments(reader, trade, todayOn(platform))) {
    if (!reviewCovers(await reviewOf(db, reader, trade), trade.counterpartyId))
      throw new Refusal('missing', 'not_found');
    const entry = { action: 'document_viewed', actorId: reader.id, at: platform.now(), tradeId: trade.id } as const;
    await recordStaffAction(platform.db, entry);
  }
  return { ...document, content: orNotFound(await platform.files.get(fileKey)) };
}
