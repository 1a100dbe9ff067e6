import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { awaitsAnswerFrom, isLive } from '@tarazu/domain/trades';
import { translate, useT } from '#i18n';
import { router } from '#state';
import { Button, Row } from '#ui';
import { OfferSheet } from '../negotiation/OfferSheet';
import { QuestionSheet } from '../negotiation/QuestionSheet';
import { useTradeAction } from './actions';

function OwnerActions({ trade }: { trade: TradeDetail }): ReactElement {
  const t = useT();
  return (
    <Row align="stretch">
      <Button grow variant="secondary" {...useTradeAction('close', trade)} />
      <Button
        grow
        variant="secondary"
        icon="pencil"
        label={t('common.edit')}
        onPress={() => router.open('EditTrade', { tradeId: trade.id })}
      />
    </Row>
  );
}

function BidderActions({ trade, opensWith }: { trade: TradeDetail; opensWith?: 'offer' }): ReactElement {
  const t = useT();
  const active = trade.negotiations.find(({ status, myParty }) => status === 'active' && myParty);
  const [sheet, setSheet] = useState<'offer' | 'question' | undefined>(active ? undefined : opensWith);
  const close = (): void => setSheet(undefined);
  return (
    <>
      {active ? (
        <Button
          label={t('trades.detail.continue')}
          onPress={() => router.open('Negotiation', { negotiationId: active.id })}
        />
      ) : (
        <Row align="stretch">
          <Button
            variant="secondary"
            icon="message-square"
            label={t('trades.offer.ask')}
            onPress={() => setSheet('question')}
          />
          <Button grow label={t('trades.offer.make')} onPress={() => setSheet('offer')} />
        </Row>
      )}
      {sheet === 'offer' && <OfferSheet trade={trade} offerSince={active?.latestOffer} onClose={close} />}
      {sheet === 'question' && <QuestionSheet trade={trade} onClose={close} />}
    </>
  );
}

function DeliverButton({ trade }: { trade: TradeDetail }): ReactElement {
  return <Button icon="truck" {...useTradeAction('deliver', trade)} />;
}

/** The reader's next step, if they have one. */
export function mainActionFor(trade: TradeDetail, opensWith?: 'offer'): ReactElement | undefined {
  const { id: tradeId, status, myParty, deal } = trade;
  if (trade.canOffer) return <BidderActions trade={trade} opensWith={opensWith} />;
  if (!myParty) return undefined;
  if (isLive(status)) return <OwnerActions trade={trade} />;
  if (status === 'agreed' && deal?.trucks.length) {
    const truck = deal.trucks.find((each) => awaitsAnswerFrom(myParty, each));
    return (
      truck && (
        <Button
          icon="truck"
          label={translate('deals.trucks.check')}
          onPress={() => router.open('Truck', { tradeId, truckId: truck.id })}
        />
      )
    );
  }
  if (status === 'agreed' && deal?.settlement?.status === 'waiting') return undefined;
  if (status === 'agreed') return deal?.deliveredBy.includes(myParty) ? undefined : <DeliverButton trade={trade} />;
  if (status === 'completed' && !deal?.myStars) {
    return (
      <Button icon="star" label={translate('trades.rate.title')} onPress={() => router.open('Rate', { tradeId })} />
    );
  }
  if (status !== 'completed' && myParty === 'owner' && !trade.partOfId) {
    return (
      <Button
        icon="repeat"
        label={translate('trades.detail.relist')}
        onPress={() => router.open('NewTrade', { copyOf: tradeId })}
      />
    );
  }
  return undefined;
}
