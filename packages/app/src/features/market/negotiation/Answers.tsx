import type { UseMutationResult } from '@tanstack/react-query';
import type { PricedOffer, Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { remainingQuantity, sideOf, totalValue } from '@tarazu/domain/trades';
import { api, json } from '../../../api';
import { useFormat, useT } from '../../../i18n';
import { router } from '../../../state';
import { Button, Card, KeyValueRow, Notice, Row, Stack, useAction } from '../../../ui';
import { showTrade, threadApi, TRADES_KEY } from '../../trades';
import { DeliveryRows } from '../detail/Specs';
import { OfferSheet } from './OfferSheet';

function TermsToAccept({ thread: { trade, myParty }, offer }: { thread: Thread; offer: PricedOffer }): ReactElement {
  const t = useT();
  const format = useFormat();
  const left = remainingQuantity(trade.quantity, offer.quantity);
  return (
    <>
      {left > 0 && (
        <Notice
          kind="warning"
          message={t(myParty === 'owner' ? 'market.answers.partOfMine' : 'market.answers.partOfTheirs', {
            left: format.quantity(left, trade.unit),
          })}
        />
      )}
      <Card>
        <Stack gap="none">
          <KeyValueRow bare bold label={t('market.terms.price')} value={format.price(offer.price, trade.unit)} />
          <KeyValueRow
            bare
            bold
            label={t('market.terms.quantity')}
            value={format.quantity(offer.quantity, trade.unit)}
          />
          <KeyValueRow
            bare
            bold
            label={t('market.terms.total')}
            value={formatRupees(totalValue(offer.price, offer.quantity))}
          />
          <DeliveryRows bare trade={trade} />
        </Stack>
      </Card>
    </>
  );
}

/** Accepts the offer that was shown in the question, so one that arrives meanwhile is never accepted unseen. */
function useAccept(thread: Thread): UseMutationResult<unknown, Error, PricedOffer> {
  const t = useT();
  return useAction({
    ask(offer: PricedOffer) {
      const { trade, counterparty } = thread;
      const { name } = offer.fromParty === 'owner' ? trade.owner : counterparty;
      const isSelling = sideOf(offer.fromParty, trade.side) === 'buy';
      return {
        title: t(isSelling ? 'market.answers.sellQuestion' : 'market.answers.buyQuestion', { name }),
        message: t('market.answers.binding'),
        details: <TermsToAccept thread={thread} offer={offer} />,
        confirmLabel: t('market.answers.agree'),
      };
    },
    run: ({ id }) => json(api.offers[':id'].accept.$post({ param: { id } })),
    success: t('market.outcome.agreed'),
    invalidates: [TRADES_KEY],
    onSuccess(trade) {
      showTrade(trade);
      router.backTo('TradeDetail', { tradeId: trade.id });
    },
  });
}

function EndButton({ thread, verb }: { thread: Thread; verb: 'reject' | 'withdraw' }): ReactElement {
  const t = useT();
  const label = t(`market.answers.${verb}`);
  const end = useAction({
    ask: () => ({
      title: t('market.answers.endQuestion'),
      message: t('market.answers.endEffect'),
      confirmLabel: label,
      danger: true,
    }),
    run: () => threadApi[verb].$post({ param: { id: thread.id } }),
    invalidates: [TRADES_KEY],
  });

  return <Button grow compact variant="danger" label={label} busy={end.isPending} onPress={end.mutate} />;
}

export function Answers({ thread }: { thread: Thread }): ReactElement {
  const t = useT();
  const [isOffering, setOffering] = useState(false);
  const accept = useAccept(thread);
  const { latestOffer, myParty } = thread;
  const isTheirs = (latestOffer?.fromParty ?? 'counterparty') !== myParty;
  const standing = latestOffer?.lapsed ? null : latestOffer;
  const answerable = isTheirs ? standing : null;
  const changeLabel = isTheirs ? 'market.answers.counter' : 'market.answers.revise';

  return (
    <Row align="stretch">
      <EndButton thread={thread} verb={isTheirs ? 'reject' : 'withdraw'} />
      <Button
        grow
        compact
        variant={standing ? 'secondary' : 'primary'}
        label={t(standing ? changeLabel : 'market.offer.make')}
        onPress={() => setOffering(true)}
      />
      {answerable && (
        <Button
          grow
          compact
          label={t('market.answers.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate(answerable)}
        />
      )}
      {isOffering && <OfferSheet trade={thread.trade} thread={thread} onClose={() => setOffering(false)} />}
    </Row>
  );
}
