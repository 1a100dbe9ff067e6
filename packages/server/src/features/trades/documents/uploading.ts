import type { TradeDocument } from '@tarazu/domain/trades';
import type { LimitFunction } from 'p-limit';
import type { Platform } from '#platform';
import type { UploadedFile } from '#platform/http';
import type { TradeDocumentRow, TradeRow } from '#schema/trades';
import type { Reader } from '../access';
import type { TradeChange } from '../change';

import { randomUUID } from 'node:crypto';

import { and, eq, gt, isNull, sum } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import { daysAfter } from '@tarazu/domain/days';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { assertLive, assertRoomForDocument, BYTES_PER_MB, isDeal, UPLOAD_ALLOWANCE } from '@tarazu/domain/trades';
import { lockUser } from '#features/accounts';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { contentOf } from '#platform/files';
import { tradeDocuments } from '#schema/trades';
import { assertNotBlocked, partyToTrade, requireParty } from '../access';
import { refreshParties, tellOtherParty } from '../alerts/announce';
import { documentAdded } from '../alerts/dealKinds';
import { lockTrade } from '../change';
import { findRecord } from '../fulfilment/records';
import { mayRemoveDocument } from './access';
import { prepareContent } from './content';
import { discardDocuments, removeUnusedFilesJob } from './files';
import { getDocument, toDocument } from './reading';

const ABANDONED_AFTER_SECONDS = 3600;

export interface Upload {
  tradeId: string;
  truckId?: string;
  file: UploadedFile;
  idempotencyKey?: string;
}

/** Locks the trade and checks that it takes this upload, unless an earlier attempt has already stored it. */
async function admit(
  { platform, tx }: TradeChange,
  userId: string,
  { tradeId, truckId, file, idempotencyKey }: Upload,
): Promise<{ trade: TradeRow; stored?: TradeDocumentRow }> {
  await lockUser(tx, userId);
  const trade = await lockTrade(tx, tradeId);
  requireParty(trade, userId);

  const isOwn = eq(tradeDocuments.uploadedBy, userId);
  if (idempotencyKey) {
    const sameRequest = and(isOwn, eq(tradeDocuments.idempotencyKey, idempotencyKey));
    const [stored] = await tx.select().from(tradeDocuments).where(sameRequest);
    if (stored && stored.tradeId !== tradeId) throw new Refusal('conflict', 'idempotency_key_reused');
    if (stored) return { trade, stored };
  }

  if (!isDeal(trade.status)) assertLive(trade, todayOn(platform));
  if (trade.counterpartyId) await assertNotBlocked(tx, trade.ownerId, trade.counterpartyId);
  if (truckId) {
    const record = await findRecord(tx, truckId);
    orNotFound(record?.tradeId === tradeId ? record.truck : null);
  }
  const isAlongside = truckId ? eq(tradeDocuments.truckId, truckId) : isNull(tradeDocuments.truckId);
  assertRoomForDocument(
    await tx.$count(tradeDocuments, and(eq(tradeDocuments.tradeId, tradeId), isAlongside)),
    truckId,
  );
  const { bytes } = await tx
    .select({ bytes: sum(tradeDocuments.sizeBytes) })
    .from(tradeDocuments)
    .where(and(isOwn, gt(tradeDocuments.uploadedAt, daysAfter(platform.now(), -UPLOAD_ALLOWANCE.days))))
    .then(onlyRow);
  if (Number(bytes) + file.size > UPLOAD_ALLOWANCE.megabytes * BYTES_PER_MB) {
    throw new Refusal('too_large', 'upload_allowance_spent', { params: UPLOAD_ALLOWANCE });
  }
  return { trade };
}

/** The trade is not locked while the file is examined and stored, so it is checked both before and after. */
async function storeDocument(platform: Platform, user: Reader, upload: Upload): Promise<TradeDocument> {
  const fileKey = randomUUID();
  const before = await platform.transaction(async (tx) => {
    // Clears the file away should its row never be written, by a refusal or a crash.
    await platform.jobs.enqueue(
      tx,
      removeUnusedFilesJob,
      { fileKeys: [fileKey] },
      { startAfter: ABANDONED_AFTER_SECONDS },
    );
    return admit({ platform, tx }, user.id, upload);
  });
  if (before.stored) return toDocument(user, before.trade, before.stored);

  const content = await prepareContent(platform.layout, upload.file);
  await platform.files.put(fileKey, contentOf(upload.file.path));

  return platform.transaction(async (tx) => {
    const change = { platform, tx, actorId: user.id };
    const { trade, stored } = await admit(change, user.id, upload);
    if (stored) return toDocument(user, trade, stored);

    const document = await tx
      .insert(tradeDocuments)
      .values({
        ...content,
        tradeId: trade.id,
        truckId: upload.truckId,
        uploadedBy: user.id,
        fileKey,
        idempotencyKey: upload.idempotencyKey,
        uploadedAt: platform.now(),
      })
      .returning()
      .then(onlyRow);
    await tellOtherParty(change, trade, documentAdded);
    return toDocument(user, trade, document);
  });
}

const usersTurns = new LRUCache<string, LimitFunction>({ max: 1000, memoMethod: () => pLimit(1) });

/** A user's files are stored one at a time, so a pile of theirs puts only one ahead of anyone else's work. */
export function addDocument(platform: Platform, user: Reader, upload: Upload): Promise<TradeDocument> {
  return usersTurns.memo(user.id)(storeDocument, platform, user, upload);
}

export function removeDocument(platform: Platform, user: Reader, fileKey: string): Promise<void> {
  return platform.transaction(async (tx) => {
    const document = await getDocument(tx, fileKey);
    const trade = await lockTrade(tx, document.tradeId);
    orNotFound(partyToTrade(trade, user.id));
    if (!mayRemoveDocument(user, trade, document)) throw new Refusal('conflict', 'document_frozen');
    await discardDocuments({ platform, tx }, eq(tradeDocuments.id, document.id));
    refreshParties(tx, trade);
  });
}
