import type { Offer, TradeStatus } from '@tarazu/domain/trades';
import type { Transaction } from '#platform/db';
import type { NegotiationRow, TradeRow } from '#schema/trades';
import type { TradeChange } from '../change';
import type { TradeAlert, TradeFacts } from './tradeAlert';

import { inArray } from 'drizzle-orm';
import { compact, groupBy, keyBy, uniq } from 'es-toolkit';

import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { hasTerms } from '@tarazu/domain/trades';
import { raiseAlerts } from '#features/alerts';
import { negotiationChannel, userChannel } from '#platform/events';
import { commodities } from '#schema/catalogue';
import { findStandingThreads } from '../negotiations/bids';
import { findWatchers } from '../watches/watches';
import * as deal from './dealKinds';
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

const partiesTo = ({ ownerId, counterpartyId }: TradeRow): string[] => compact([ownerId, counterpartyId]);
const biddersIn = (threads: NegotiationRow[]): string[] => threads.map(({ counterpartyId }) => counterpartyId);
const threadLink = ({ id }: NegotiationRow): string => `/negotiations/${id}`;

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
      .map(({ to, trade, link, entry }) => {
        return { to, actorId, params: { trade, link, entry, commodity: orNotFound(commodityOf[trade.commodityId]) } };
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

export function tellOtherParty(change: TradeChange, trade: TradeRow, kind: TradeAlert): Promise<void> {
  refreshParties(change.tx, trade);
  return send(change, [{ kind, trade, to: partiesTo(trade) }]);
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
      { trade, kind: trade.cancelledAt ? deal.dealCancelled : PARTY_ALERTS[trade.status], to: partiesTo(trade) },
      { trade, kind: deal.tradeGone, to: biddersIn(ended) },
      { trade, kind: WATCHER_ALERTS[trade.status], to: watchers.filter((userId) => !involved.has(userId)) },
    ];
  });
  await send(change, notices);
}

export async function announceEdit(
  change: TradeChange,
  trade: TradeRow,
  { repriced, offersVoided }: { repriced: boolean; offersVoided: boolean },
): Promise<void> {
  const { tx } = change;
  const threads = await findStandingThreads(tx, [trade.id]);
  const watchers = (await findWatchers(tx, [trade.id]))(trade.id);
  refreshParties(tx, trade, threads);
  publish(tx, 'watch.changed', trade, watchers.map(userChannel));

  const withOffers = threads.filter(({ latestOfferPosition }) => latestOfferPosition !== null);
  await send(change, [
    { trade, kind: watch.watchPriceChanged, to: repriced ? watchers : [] },
    { trade, kind: deal.offerLapsed, to: offersVoided ? biddersIn(withOffers) : [] },
  ]);
}

export function announceEntry(
  change: TradeChange,
  trade: TradeRow,
  thread: NegotiationRow,
  offer: Offer,
  senderName: string,
): Promise<void> {
  const event = { type: 'offer.created', tradeId: trade.id, negotiationId: thread.id, offer } as const;
  change.tx.publish([userChannel(trade.ownerId), ...threadChannels(thread)], event);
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

export function announceThreadEnds(change: TradeChange, locked: TradeRow[], ended: NegotiationRow[]): Promise<void> {
  const tradeOf = keyBy(locked, ({ id }) => id);
  const notices = ended.map((thread): Notice => {
    const trade = orNotFound(tradeOf[thread.tradeId]);
    refreshParties(change.tx, trade, [thread]);
    const kind = thread.status === 'rejected' ? deal.negotiationRejected : deal.negotiationWithdrawn;
    return { trade, kind, to: [trade.ownerId, thread.counterpartyId], link: threadLink(thread) };
  });
  return send(change, notices);
}

export function announceHandOver(change: TradeChange, passed: TradeRow[], heirId: string): Promise<void> {
  for (const trade of passed) {
    publish(change.tx, 'trade.updated', trade, [...partiesTo(trade), heirId].map(userChannel));
  }
  return send(
    change,
    passed.map((trade) => ({ trade, kind: deal.dealHandedOver, to: [heirId] })),
  );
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
