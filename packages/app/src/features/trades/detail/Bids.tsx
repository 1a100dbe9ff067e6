import type { Negotiation, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { awaitedParty, endedWithoutDeal, isLive, standingOffer, totalValue } from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { router } from '#state';
import { Badge, CountBadge, ListRow, Rating, Row, Section, space, Stack, Text } from '#ui';

function BidBadge({ bid }: { bid: Negotiation }): ReactElement {
  const t = useT();
  const awaited = awaitedParty(bid);
  if (!awaited || !bid.myParty) {
    return <Badge label={t(`trades.threadStatus.${bid.status}`)} hue={bid.status === 'accepted' ? 'up' : undefined} />;
  }
  if (bid.latestOffer?.lapsed) return <Badge label={t('trades.thread.lapsed')} hue="warning" />;
  if (awaited === bid.myParty) return <Badge label={t('trades.deals.yourTurn')} hue="accent" />;
  return <Badge label={t('trades.thread.awaitingReply')} />;
}

function BidRow({ trade, bid, isBest }: { trade: TradeDetail; bid: Negotiation; isBest: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { latestOffer: offer, counterparty } = bid;
  const isOver = endedWithoutDeal(bid.status);
  const other = bid.myParty === 'counterparty' ? trade.owner : counterparty;
  return (
    <ListRow
      onPress={() => router.open('Negotiation', { negotiationId: bid.id })}
      title={
        <Stack gap="none">
          <Row>
            <Text bold={!isOver} numberOfLines={1} grow>
              {other.name}
            </Text>
            {offer && (
              <Text variant="heading" tone={isOver || offer.lapsed ? 'muted' : 'strong'}>
                {formatRupees(offer.price)}
              </Text>
            )}
          </Row>
          <Row justify="space-between">
            <Rating of={other} />
            <Text variant="caption" align="right">
              {offer
                ? `${format.quantity(offer.quantity, trade.unit)} · ${formatRupees(totalValue(offer.price, offer.quantity))}`
                : t('trades.detail.onlyMessages')}
            </Text>
          </Row>
        </Stack>
      }
      subtitle={
        <Row wrap style={{ marginTop: space.xs }}>
          <BidBadge bid={bid} />
          {isBest && <Badge label={t('trades.detail.bestPrice')} hue="up" />}
          <CountBadge count={bid.unread} />
          {!!bid.onBehalfOf && <Text variant="caption">{t('trades.detail.forClient', { name: bid.onBehalfOf })}</Text>}
        </Row>
      }
    />
  );
}

/** The owner sees every bid, aligned for comparing and best first. A bidder sees their own. A part has only its own thread. */
export function Bids({ trade }: { trade: TradeDetail }): ReactElement | null {
  const t = useT();
  const { negotiations } = trade;
  if (trade.partOfId && trade.myParty) return null;
  if (negotiations.length === 0) {
    const isWaiting = trade.myParty === 'owner' && isLive(trade.status);
    return isWaiting ? <Section title={t('trades.detail.offers')} hint={t('trades.detail.noOffers')} /> : null;
  }

  const acceptable = negotiations.filter((bid) => awaitedParty(bid) === 'owner' && standingOffer(bid));
  const areMine = negotiations.every(({ myParty }) => myParty === 'counterparty');
  return (
    <Section title={t(areMine ? 'trades.detail.yourNegotiation' : 'trades.detail.offers')}>
      {negotiations.map((bid) => (
        <BidRow key={bid.id} trade={trade} bid={bid} isBest={acceptable.length > 1 && bid === acceptable[0]} />
      ))}
    </Section>
  );
}
