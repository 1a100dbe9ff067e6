import type { UseMutationResult } from '@tanstack/react-query';
import type { PricedOffer, Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import {
  awaitedParty,
  quantityOnOffer,
  remainingQuantity,
  sideOf,
  standingOffer,
  totalValue,
} from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { acceptOffer, endThread } from '#queries/negotiations';
import { editTrade } from '#queries/trades';
import { router } from '#state';
import { Button, Card, KeyValueRow, Notice, Row, Stack, useAction } from '#ui';
import { DeliveryRows, useQuality } from '../detail/Specs';
import { OfferSheet } from './OfferSheet';

/** What becomes of the quantity that an offer leaves over. The owner can still choose to keep it listed. */
function LeftOver({ thread: { trade, myParty }, left }: { thread: Thread; left: string }): ReactElement {
  const t = useT();
  const keep = useAction({ run: () => editTrade(trade.id, { inParts: true }) });
  if (trade.inParts || keep.isSuccess) return <Notice message={t('deals.parts.staysListed', { left })} />;
  if (myParty !== 'owner') return <Notice kind="warning" message={t('trades.answers.partOfTheirs', { left })} />;
  return (
    <Notice
      kind="warning"
      message={t('trades.answers.partOfMine', { left })}
      action={{ label: t('deals.parts.keepListed', { left }), busy: keep.isPending, onPress: () => keep.mutate() }}
    />
  );
}

function TermsToAccept({ thread, offer }: { thread: Thread; offer: PricedOffer }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { trade } = thread;
  const quality = useQuality(trade);
  const left = remainingQuantity(quantityOnOffer(trade), offer.quantity);
  return (
    <>
      {left > 0 && <LeftOver thread={thread} left={format.quantity(left, trade.unit)} />}
      <Card>
        <Stack gap="none">
          <KeyValueRow bare bold label={t('trades.terms.price')} value={format.price(offer.price, trade.unit)} />
          <KeyValueRow
            bare
            bold
            label={t('trades.terms.quantity')}
            value={format.quantity(offer.quantity, trade.unit)}
          />
          <KeyValueRow
            bare
            bold
            label={t('trades.terms.total')}
            value={formatRupees(totalValue(offer.price, offer.quantity))}
          />
          {quality.map((row) => (
            <KeyValueRow key={row.label} bare {...row} />
          ))}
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
        title: t(isSelling ? 'trades.answers.sellQuestion' : 'trades.answers.buyQuestion', { name }),
        message: t('trades.answers.binding'),
        details: <TermsToAccept thread={thread} offer={offer} />,
        confirmLabel: t('trades.answers.agree'),
      };
    },
    ...acceptOffer,
    success: t('trades.outcome.agreed'),
    onSuccess: ({ id }) => router.backTo('TradeDetail', { tradeId: id }),
  });
}

function EndButton({ thread, verb }: { thread: Thread; verb: 'reject' | 'withdraw' }): ReactElement {
  const t = useT();
  const label = t(`trades.answers.${verb}`);
  const end = useAction({
    ask: () => ({
      title: t('trades.answers.endQuestion'),
      message: t('trades.answers.endEffect'),
      confirmLabel: label,
      danger: true,
    }),
    ...endThread[verb],
  });

  return <Button grow compact variant="danger" label={label} busy={end.isPending} onPress={() => end.mutate(thread)} />;
}

export function Answers({ thread }: { thread: Thread }): ReactElement {
  const t = useT();
  const [isOffering, setOffering] = useState(false);
  const accept = useAccept(thread);
  const { latestOffer, myParty } = thread;
  const isTheirs = (latestOffer?.fromParty ?? 'counterparty') !== myParty;
  const standing = standingOffer(thread);
  const answerable = awaitedParty(thread) === myParty ? standing : null;
  const changeLabel = isTheirs ? 'trades.answers.counter' : 'trades.answers.revise';

  return (
    <Row align="stretch">
      <EndButton thread={thread} verb={isTheirs ? 'reject' : 'withdraw'} />
      <Button
        grow
        compact
        variant={standing ? 'secondary' : 'primary'}
        label={t(standing ? changeLabel : 'trades.offer.make')}
        onPress={() => setOffering(true)}
      />
      {answerable && (
        <Button
          grow
          compact
          label={t('trades.answers.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate(answerable)}
        />
      )}
      {isOffering && <OfferSheet trade={thread.trade} thread={thread} onClose={() => setOffering(false)} />}
    </Row>
  );
}
