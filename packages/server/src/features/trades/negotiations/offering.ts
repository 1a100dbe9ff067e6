import type { Offer, OfferInput } from '@tarazu/domain/trades';
import type { Platform } from '#platform';
import type { Transaction } from '#platform/db';
import type { UserRow } from '#schema/accounts';
import type { NegotiationRow, OfferRow, TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';
import type { Bid } from './bids';

import { and, eq, sql } from 'drizzle-orm';

import { orNotFound, Refusal } from '@tarazu/domain/messages';
import {
  assertActive,
  assertLive,
  completeOfferTerms,
  MAX_ACTIVE_NEGOTIATIONS,
  MAX_ENTRIES_PER_NEGOTIATION,
  otherParty,
  takesMessages,
} from '@tarazu/domain/trades';
import { lockUser } from '#features/accounts';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { negotiations, offers, trades } from '#schema/trades';
import { assertNotBlocked } from '../access';
import { announceEntry } from '../alerts/announce';
import { markThreadAlertsRead } from '../alerts/threads';
import { lockTrade } from '../change';
import { moveTrades } from '../status';
import { assertMayActForOthers, assertMayTrade } from '../traders';
import { findBids, threadStands, toOffer } from './bids';

async function findFirstAttempt(
  tx: Transaction,
  trade: TradeRow,
  userId: string,
  key: string,
): Promise<OfferRow | undefined> {
  const [first] = await tx
    .select({ offer: offers, tradeId: trades.id, listingId: trades.partOfId })
    .from(offers)
    .innerJoin(negotiations, eq(negotiations.id, offers.negotiationId))
    .innerJoin(trades, eq(trades.id, negotiations.tradeId))
    .where(and(eq(offers.fromUserId, userId), eq(offers.idempotencyKey, key)));
  if (first && ![first.tradeId, first.listingId].includes(trade.id)) {
    throw new Refusal('conflict', 'idempotency_key_reused');
  }
  return first?.offer;
}

/** The thread that an entry continues, if it does not start one. */
async function findOwnThread(
  tx: Transaction,
  trade: TradeRow,
  userId: string,
  id?: string | null,
): Promise<Bid | undefined> {
  const isOwner = userId === trade.ownerId;
  if (isOwner && !id) throw new Refusal('forbidden', 'offer_on_own_trade');
  const [bid] = await findBids(
    tx,
    and(
      eq(negotiations.tradeId, trade.id),
      isOwner ? undefined : eq(negotiations.counterpartyId, userId),
      id ? eq(negotiations.id, id) : threadStands,
    ),
  );
  return id ? orNotFound(bid) : bid;
}

async function startThread(
  { platform, tx }: TradeChange,
  trade: TradeRow,
  bidder: UserRow,
  onBehalfOf: string | null,
): Promise<NegotiationRow> {
  if (onBehalfOf) assertMayActForOthers(bidder);
  const active = await tx.$count(
    negotiations,
    and(eq(negotiations.tradeId, trade.id), eq(negotiations.status, 'active')),
  );
  if (active >= MAX_ACTIVE_NEGOTIATIONS) {
    throw new Refusal('conflict', 'negotiations_full', { params: { limit: MAX_ACTIVE_NEGOTIATIONS } });
  }
  const now = platform.now();
  return tx
    .insert(negotiations)
    .values({
      tradeId: trade.id,
      counterpartyId: bidder.id,
      orgId: bidder.orgId,
      onBehalfOf,
      createdAt: now,
      updatedAt: now,
    })
    .returning()
    .then(onlyRow);
}

/** Adds an offer or a message to a thread. */
export function makeOffer(
  platform: Platform,
  userId: string,
  tradeId: string,
  input: OfferInput,
  idempotencyKey?: string,
): Promise<Offer> {
  return platform.transaction(async (tx) => {
    const change = { platform, tx, actorId: userId };
    const sender = await lockUser(tx, userId);
    const trade = await lockTrade(tx, tradeId);
    const firstAttempt = idempotencyKey && (await findFirstAttempt(tx, trade, userId, idempotencyKey));
    if (firstAttempt) return toOffer(trade, firstAttempt);

    const bid = await findOwnThread(tx, trade, userId, input.negotiationId);
    const given = { price: input.price ?? null, quantity: input.quantity ?? null };
    const isMessage = given.price === null && given.quantity === null;
    // The parties to a deal go on talking, to arrange delivery and payment.
    const isAboutDeal = isMessage && bid?.negotiation.status === 'accepted' && takesMessages('accepted', trade.status);
    if (!isAboutDeal) {
      assertMayTrade(sender);
      assertLive(trade, todayOn(platform));
      if (bid) assertActive(bid.negotiation);
    }
    if (!isMessage && (input.termsVersion ?? trade.termsVersion) !== trade.termsVersion) {
      throw new Refusal('conflict', 'terms_changed');
    }
    await assertNotBlocked(tx, trade.ownerId, bid?.bidder.id ?? userId);
    const terms = completeOfferTerms(given, bid?.latestOffer ?? null, trade);

    const negotiation = bid?.negotiation ?? (await startThread(change, trade, sender, input.onBehalfOf || null));
    const position = negotiation.entryCount + 1;
    if (position > MAX_ENTRIES_PER_NEGOTIATION) {
      throw new Refusal('conflict', 'negotiation_full', { params: { limit: MAX_ENTRIES_PER_NEGOTIATION } });
    }

    const now = platform.now();
    const fromParty = userId === trade.ownerId ? 'owner' : 'counterparty';
    const entry = await tx
      .insert(offers)
      .values({
        ...terms,
        negotiationId: negotiation.id,
        position,
        fromUserId: userId,
        fromParty,
        message: input.message ?? '',
        termsVersion: trade.termsVersion,
        idempotencyKey,
        createdAt: now,
      })
      .returning()
      .then(onlyRow);
    const theirUnread = `${otherParty(fromParty)}Unread` as const;
    await tx
      .update(negotiations)
      .set({
        entryCount: position,
        latestOfferPosition: terms ? position : undefined,
        [`${fromParty}Unread`]: 0,
        [theirUnread]: sql`${negotiations[theirUnread]} + 1`,
        updatedAt: now,
      })
      .where(eq(negotiations.id, negotiation.id));

    if (negotiation[`${fromParty}Unread`] > 0) await markThreadAlertsRead(change, userId, negotiation);

    const offer = toOffer(trade, entry);
    await announceEntry(change, trade, negotiation, offer, sender.name ?? '');
    if (terms && trade.status === 'open') await moveTrades(change, [trade], { status: 'negotiating' });
    return offer;
  });
}
