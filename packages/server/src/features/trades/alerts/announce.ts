import type { Offer, TradeStatus } from '@tarazu/domain/trades';
import type { Transaction } from '#platform/db';
import type { DealRecordRow } from '#schema/deals';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';
import type { TradeAlert, TradeFacts } from './tradeAlert';

import { and, eq, inArray } from 'drizzle-orm';
import { compact, difference, groupBy, keyBy, uniq } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { hasTerms, untakenQuantity } from '@tarazu/domain/trades';
import { raiseAlerts } from '#features/alerts';
import { negotiationChannel, userChannel } from '#platform/events';
import { commodities } from '#schema/catalogue';
import { negotiations, trades, watchItems } from '#schema/trades';
import { noBlockBetween } from '../access';
import { isOneOf } from '../change';
import { findBids, findStandingThreads, threadStands, toOffer } from '../negotiations/bids';
import { findWatchers } from '../watches/watches';
import { wouldPester } from './acrossBlocks';
import * as deal from './dealKinds';
import { refreshPanels } from './panels';
import { threadLink } from './threads';
import * as watch from './watchKinds';

interface Notice extends Omit<TradeFacts, 'commodity'> {
  kind: TradeAlert | undefined;
  to: string[];
}

const WATCHER_ALERTS: Partial<Record<TradeStatus, TradeAlert>> = {
  negotiating: watch.watchNegotiating,
  agreed: watch.watchAgreed,
  completed: watch.watchCompleted,
  closed: watch.watchClosed,
  expired: watch.watchExpired,
};

const PARTY_ALERTS: Partial<Record<TradeStatus, TradeAlert>> = {
  agreed: deal.dealAgreed,
  completed: deal.dealCompleted,
  closed: deal.tradeClosed,
  expired: deal.tradeExpired,
};

function partyAlertFor(trade: TradeRow): TradeAlert | undefined {
  if (trade.failedParty) return deal.dealFailed;
  if (trade.cancelledAt) return deal.dealCancelled;
  return untakenQuantity(trade) === 0 ? deal.tradeFilled : PARTY_ALERTS[trade.status];
}

function watcherAlertFor({ status, lastPartAt }: TradeRow): TradeAlert | undefined {
  return status === 'negotiating' && lastPartAt ? watch.watchRelisted : WATCHER_ALERTS[status];
}

const partiesTo = ({ ownerId, counterpartyId }: TradeRow): string[] => compact([ownerId, counterpartyId]);
const biddersIn = (threads: NegotiationRow[]): string[] => threads.map(({ counterpartyId }) => counterpartyId);

async function send({ platform, tx, actorId }: TradeChange, notices: Notice[]): Promise<void> {
  const due = notices.filter(({ kind, to }) => kind && to.some((userId) => userId !== actorId));
  if (due.length === 0) return;
  const commodityIds = uniq(due.map(({ trade }) => trade.commodityId));
  const commodityOf = keyBy(
    await tx.select().from(commodities).where(inArray(commodities.id, commodityIds)),
    ({ id }) => id,
  );

  for (const kind of compact(uniq(due.map((notice) => notice.kind)))) {
    const occasions = due
      .filter((notice) => notice.kind === kind)
      .map(({ to, trade, link, entry, quantity }) => {
        const commodity = orNotFound(commodityOf[trade.commodityId]);
        return { to, actorId, cause: trade.id, params: { trade, link, entry, quantity, commodity } };
      });
    await raiseAlerts(platform, tx, kind, occasions);
  }
}

function publish(tx: Transaction, type: 'trade.updated' | 'watch.changed', trade: TradeRow, channels: string[]): void {
  if (channels.length === 0) return;
  tx.publish(channels, { type, tradeId: trade.id, status: trade.status, pricePerUnit: toRupees(trade.pricePerUnit) });
}

function threadChannels({ id, counterpartyId }: NegotiationRow): string[] {
  return [negotiationChannel(id), userChannel(counterpartyId)];
}

/** Makes the screens of the trade's parties, and of everyone in these threads, fetch it again. */
export function refreshParties(tx: Transaction, trade: TradeRow, threads: NegotiationRow[] = []): void {
  publish(tx, 'trade.updated', trade, [...partiesTo(trade).map(userChannel), ...threads.flatMap(threadChannels)]);
}

export async function tellOtherParty(
  change: TradeChange,
  trade: TradeRow,
  kind: TradeAlert,
  about?: DealRecordRow,
): Promise<void> {
  refreshParties(change.tx, trade);
  await refreshPanels(change.tx, [trade]);
  if (await wouldPester(change, trade, kind)) return;
  const quantity = about?.truck?.loadedQuantity ?? about?.settlement?.quantity;
  const link = about?.truck ? `/trades/${trade.id}/trucks/${about.id}` : undefined;
  await send(change, [{ kind, trade, quantity, link, to: partiesTo(trade) }]);
}

/** `outbid` are the threads that this change of status ended. Each person gets one alert, the one closest to them. */
export async function announceStatus(change: TradeChange, moved: TradeRow[], outbid: NegotiationRow[]): Promise<void> {
  const { tx } = change;
  const ids = moved.map(({ id }) => id);
  const outbidOn = groupBy(outbid, ({ tradeId }) => tradeId);
  const standingOn = groupBy(await findStandingThreads(tx, ids), ({ tradeId }) => tradeId);
  const watchersOf = await findWatchers(tx, ids);

  const notices = moved.flatMap((trade): Notice[] => {
    const ended = outbidOn[trade.id] ?? [];
    const watchers = watchersOf(trade.id);
    refreshParties(tx, trade, [...ended, ...(standingOn[trade.id] ?? [])]);
    publish(tx, 'watch.changed', trade, watchers.map(userChannel));

    const involved = new Set([...partiesTo(trade), ...biddersIn(ended)]);
    return [
      { trade, kind: partyAlertFor(trade), to: partiesTo(trade) },
      { trade, kind: deal.tradeGone, to: biddersIn(ended) },
      { trade, kind: watcherAlertFor(trade), to: watchers.filter((userId) => !involved.has(userId)) },
    ];
  });
  await refreshPanels(tx, [...moved, ...outbid]);
  await send(change, notices);
}

/** A part was taken from a listing or has come back to it. `before` is what remained until then. */
export async function announceRemainder(change: TradeChange, trade: TradeRow, before: number): Promise<void> {
  const { tx } = change;
  const bids = await findBids(tx, and(eq(negotiations.tradeId, trade.id), threadStands));
  refreshParties(
    tx,
    trade,
    bids.map(({ negotiation }) => negotiation),
  );
  publish(tx, 'watch.changed', trade, (await findWatchers(tx, [trade.id]))(trade.id).map(userChannel));

  const quantity = untakenQuantity(trade);
  const crowdedOut = bids.filter(({ latestOffer }) => {
    const offered = latestOffer?.quantity ?? 0;
    return offered > quantity && offered <= before;
  });
  await send(change, [
    { trade, quantity, kind: deal.partReturned, to: quantity > before ? [trade.ownerId] : [] },
    ...crowdedOut.map(({ negotiation, bidder }) => ({
      trade,
      quantity,
      kind: deal.offerTooLarge,
      to: [bidder.id],
      link: threadLink(negotiation),
    })),
  ]);
}

/** These trades have left every watchlist along with their owner, so a tap cannot open them. */
export async function announceVanishing(change: TradeChange, vanished: TradeRow[]): Promise<void> {
  const watches = await change.tx
    .select({ userId: watchItems.userId, trade: trades })
    .from(watchItems)
    .innerJoin(trades, eq(trades.id, watchItems.tradeId))
    .where(and(isOneOf(vanished), noBlockBetween(watchItems.userId, trades.ownerId)));
  for (const { userId, trade } of watches) publish(change.tx, 'watch.changed', trade, [userChannel(userId)]);
  await send(
    change,
    watches.map(({ userId, trade }) => ({ trade, kind: watch.watchVanished, to: [userId], link: '/watchlist' })),
  );
}

interface Edit {
  repriced?: boolean;
  /** Its last day has changed. */
  redated?: boolean;
  offersVoided: boolean;
  /** Its side or commodity has changed. */
  transformed?: boolean;
}

export async function announceEdit(
  change: TradeChange,
  trade: TradeRow,
  { repriced, redated, offersVoided, transformed }: Edit,
): Promise<void> {
  const { tx } = change;
  const bids = await findBids(tx, and(eq(negotiations.tradeId, trade.id), threadStands));
  const threads = bids.map(({ negotiation }) => negotiation);
  const watchers = (await findWatchers(tx, [trade.id]))(trade.id);
  refreshParties(tx, trade, threads);
  publish(tx, 'watch.changed', trade, watchers.map(userChannel));

  const withOffers = threads.filter(({ latestOfferPosition }) => latestOfferPosition !== null);
  const stillStanding = bids
    .filter(({ latestOffer }) => (repriced || redated) && latestOffer && !toOffer(trade, latestOffer).lapsed)
    .map(({ negotiation }) => negotiation);
  await refreshPanels(tx, [trade, ...threads]);
  await send(change, [
    {
      trade,
      kind: transformed ? watch.watchTransformed : watch.watchPriceChanged,
      to: transformed || repriced ? difference(watchers, biddersIn(stillStanding)) : [],
    },
    ...stillStanding.map((thread) => ({
      trade,
      kind: repriced ? deal.tradeRepriced : deal.tradeRedated,
      to: [thread.counterpartyId],
      link: threadLink(thread),
    })),
    { trade, kind: deal.tradeTransformed, to: transformed ? difference(biddersIn(threads), watchers) : [] },
    { trade, kind: deal.offerLapsed, to: offersVoided ? biddersIn(withOffers) : [] },
  ]);
}

export async function announceEntry(
  change: TradeChange,
  trade: TradeRow,
  thread: NegotiationRow,
  offer: Offer,
  senderName: string,
): Promise<void> {
  const event = { type: 'offer.created', tradeId: trade.id, negotiationId: thread.id, offer } as const;
  change.tx.publish([userChannel(trade.ownerId), ...threadChannels(thread)], event);
  await refreshPanels(change.tx, [thread]);
  return send(change, [
    {
      trade,
      kind: hasTerms(offer) ? deal.offerReceived : deal.messageReceived,
      to: [trade.ownerId, thread.counterpartyId],
      link: threadLink(thread),
      entry: { ...offer, senderName },
    },
  ]);
}

export async function announceThreadEnds(
  change: TradeChange,
  locked: TradeRow[],
  ended: NegotiationRow[],
): Promise<void> {
  await refreshPanels(change.tx, ended);
  const tradeOf = keyBy(locked, ({ id }) => id);
  const notices = ended.map((thread): Notice => {
    const trade = orNotFound(tradeOf[thread.tradeId]);
    refreshParties(change.tx, trade, [thread]);
    const kind = thread.status === 'rejected' ? deal.negotiationRejected : deal.negotiationWithdrawn;
    return { trade, kind, to: [trade.ownerId, thread.counterpartyId], link: threadLink(thread) };
  });
  return send(change, notices);
}

/** `passed` are as they were before. The heir is told, and so is everyone who now deals with them. */
export async function announceHandOver(
  change: TradeChange,
  passed: TradeRow[],
  leaverId: string,
  heirId: string,
): Promise<void> {
  const threads = await findStandingThreads(
    change.tx,
    passed.map(({ id }) => id),
  );
  const threadsOn = groupBy(threads, ({ tradeId }) => tradeId);
  const notices = passed.flatMap((trade): Notice[] => {
    const opposite = trade.ownerId === leaverId ? biddersIn(threadsOn[trade.id] ?? []) : [trade.ownerId];
    publish(change.tx, 'trade.updated', trade, [leaverId, heirId, ...opposite].map(userChannel));
    return [
      { trade, kind: deal.dealHandedOver, to: [heirId] },
      { trade, kind: deal.partyReplaced, to: opposite },
    ];
  });
  await send(change, notices);
}

export function announceComingExpiry(
  change: TradeChange,
  watched: { userId: string; trade: TradeRow }[],
  owned: TradeRow[],
): Promise<void> {
  return send(change, [
    ...watched.map(({ userId, trade }) => ({ trade, kind: watch.watchExpiring, to: [userId] })),
    ...owned.map((trade) => ({ trade, kind: deal.tradeExpiring, to: [trade.ownerId] })),
  ]);
}

export function announceMatch(change: TradeChange, trade: TradeRow, searchers: string[]): Promise<void> {
  return send(change, [{ trade, kind: watch.searchMatched, to: searchers }]);
}
