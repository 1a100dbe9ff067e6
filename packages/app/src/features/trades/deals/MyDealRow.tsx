import type { MyDeal } from '@tarazu/domain/trades';

import { memo } from 'react';

import { quantityOnOffer, sideOf } from '@tarazu/domain/trades';
import { joinFacts, useFormat, useT } from '#i18n';
import { router } from '#state';
import { Badge, CountBadge, Text, ThreadStatusBadge } from '#ui';
import { TradeRow } from '../shared/TradeRow';

/** Straight to the thread when there is only one to read or answer. */
function openDeal({ trade, myParty, negotiation, activeNegotiations, turn, unread }: MyDeal): void {
  const isBargaining = negotiation?.status === 'active' && (myParty === 'counterparty' || turn !== null);
  if (negotiation && activeNegotiations <= 1 && (isBargaining || (unread > 0 && !turn))) {
    router.open('Negotiation', { negotiationId: negotiation.id });
  } else {
    router.open('TradeDetail', { tradeId: trade.id });
  }
}

export const MyDealRow = memo(function MyDealRow({ deal }: { deal: MyDeal }) {
  const t = useT();
  const format = useFormat();
  const { trade, myParty, turn, activeNegotiations } = deal;
  const side = sideOf(myParty, trade.side);
  const isAccepted = deal.negotiation?.status === 'accepted';
  const negotiation = myParty === 'counterparty' || isAccepted || activeNegotiations > 0 ? deal.negotiation : null;
  const offer = negotiation?.latestOffer;
  const otherName = myParty === 'owner' ? negotiation?.counterparty.name : trade.owner.name;
  const theirOffer = activeNegotiations > 1 ? 'bestOffer' : 'theirOffer';
  const offerKind = offer?.fromParty === myParty ? 'yourOffer' : theirOffer;
  const client = (myParty === 'owner' ? trade : negotiation)?.onBehalfOf;

  return (
    <TradeRow
      trade={trade}
      side={side}
      price={offer?.price}
      facts={t(`trades.deals.${side}`, {
        quantity: format.quantity(offer?.quantity ?? (quantityOnOffer(trade) || trade.quantity), trade.unit),
      })}
      priceNote={offer && !isAccepted && <Text variant="caption">{t(`trades.thread.${offerKind}`)}</Text>}
      onPress={() => openDeal(deal)}
    >
      {turn ? (
        <Badge label={t('trades.deals.yourTurn')} hue="accent" icon="arrow-right" />
      ) : (
        <ThreadStatusBadge trade={trade} thread={negotiation} />
      )}
      <Text variant="caption" numberOfLines={1} grow>
        {joinFacts(
          turn && t(`trades.turns.${turn}`),
          activeNegotiations > 1 ? t('trades.deals.bidders', { count: activeNegotiations }) : otherName,
          client && t('trades.detail.forClient', { name: client }),
          !turn && format.ago(negotiation?.updatedAt ?? trade.updatedAt),
        )}
      </Text>
      <CountBadge count={deal.unread} />
    </TradeRow>
  );
});
