import type { Deal, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useMemo } from 'react';

import { formatContact } from '@tarazu/domain/accounts';
import { dealAccountOf, otherParty, PARTIES, sideOf } from '@tarazu/domain/trades';
import { AddToBooksButton } from '#features/books';
import { useFormat, useT } from '#i18n';
import { callPhone, writeEmail } from '#platform/contact';
import { router } from '#state';
import { Button, Icon, Notice, Row, Section, Stack, Stars, Text, toast } from '#ui';
import { isUnderWayForReader } from '../fulfilment/Answers';
import { Deliveries } from '../fulfilment/Deliveries';
import { Failures } from '../fulfilment/Failures';
import { TraderRow } from '../shared/TraderRow';
import { useTradeAction } from './actions';

interface DealProps {
  trade: TradeDetail;
  deal: Deal;
}

function Contact({ trade, deal: { contact, negotiationId } }: DealProps): ReactElement {
  const t = useT();
  const isEmail = contact?.includes('@');
  const unread = trade.negotiations.find(({ id }) => id === negotiationId)?.unread;
  return (
    <Stack padded gap="sm">
      {!!contact && <Text selectable>{formatContact(contact)}</Text>}
      <Row align="stretch">
        {!!contact && (
          <Button
            grow
            variant="secondary"
            icon={isEmail ? 'mail' : 'phone'}
            label={t(isEmail ? 'trades.deal.email' : 'trades.deal.call')}
            onPress={() => (isEmail ? writeEmail : callPhone)(contact).catch(() => toast.error(t('trades.deal.noApp')))}
          />
        )}
        <Button
          grow
          variant="secondary"
          icon="message-square"
          label={t('trades.deal.messages') + (unread ? ` (${unread})` : '')}
          onPress={() => router.open('Negotiation', { negotiationId })}
        />
      </Row>
    </Stack>
  );
}

function CancellationRequest({ trade, deal }: DealProps): ReactElement {
  const t = useT();
  const keep = useTradeAction('keepDeal', trade);
  const agree = useTradeAction('agreeToCancel', trade);
  const isMine = deal.cancelRequestedBy === trade.myParty;
  return (
    <Stack padded gap="sm">
      <Notice kind="warning" message={t(isMine ? 'trades.deal.youAskedToCancel' : 'trades.deal.theyAskedToCancel')} />
      <Row align="stretch">
        <Button grow variant="secondary" {...keep} />
        {!isMine && <Button grow variant="danger" {...agree} />}
      </Row>
    </Stack>
  );
}

function Step({ isDone, label }: { isDone: boolean; label: string }): ReactElement {
  return (
    <Row gap="md">
      <Icon name={isDone ? 'circle-check' : 'circle'} tone={isDone ? 'up' : 'muted'} />
      <Text tone={isDone ? 'strong' : 'muted'}>{label}</Text>
    </Row>
  );
}

const hasRecords = ({ trucks, settlement }: Deal): boolean => trucks.length > 0 || settlement !== null;

function Progress({ trade, deal }: DealProps): ReactElement {
  const t = useT();
  const format = useFormat();
  if (trade.cancelledAt && !trade.failedParty) {
    return <Notice icon="ban" message={t('trades.deal.cancelled', { time: format.moment(trade.cancelledAt) })} />;
  }
  return (
    <Stack gap="sm">
      <Step isDone label={t('trades.deal.agreedAt', { time: format.moment(trade.agreedAt ?? trade.updatedAt) })} />
      {(hasRecords(deal) || trade.failedParty ? [] : PARTIES).map((party) => {
        const isDone = deal.deliveredBy.includes(party);
        const who = t(`trades.deal.${sideOf(party, trade.side)}`);
        return (
          <Step
            key={party}
            isDone={isDone}
            label={t(isDone ? 'trades.deal.delivered' : 'trades.deal.undelivered', { who })}
          />
        );
      })}
      {!!deal.myStars && (
        <Row>
          <Step isDone label={t('trades.deal.rated')} />
          <Stars count={deal.myStars} />
        </Row>
      )}
    </Stack>
  );
}

/** An agreed trade as its two sides see it. */
export function DealSection({ trade, deal }: DealProps): ReactElement {
  const t = useT();
  const { myParty } = trade;
  const account = useMemo(() => (hasRecords(deal) ? dealAccountOf(trade) : null), [trade, deal]);
  const seats = {
    owner: { trader: trade.owner, onBehalfOf: trade.onBehalfOf },
    counterparty: {
      trader: deal.counterparty,
      onBehalfOf: trade.negotiations.find(({ id }) => id === deal.negotiationId)?.onBehalfOf,
    },
  };
  return (
    <>
      {myParty && deal.cancelRequestedBy && <CancellationRequest trade={trade} deal={deal} />}
      <Failures trade={trade} deal={deal} />
      {account && <Deliveries trade={trade} account={account} />}
      {(myParty ? [otherParty(myParty)] : PARTIES).map((party) => (
        <Section key={party} title={t(`trades.deal.${sideOf(party, trade.side)}`)}>
          <TraderRow {...seats[party]} />
          {myParty && <Contact trade={trade} deal={deal} />}
        </Section>
      ))}
      <Section title={t('trades.deal.progress')} padded>
        <Progress trade={trade} deal={deal} />
        {!account && isUnderWayForReader(trade) && (
          <Button
            variant="secondary"
            icon="truck"
            label={t('deals.trucks.start')}
            onPress={() => router.open('NewTruck', { tradeId: trade.id })}
          />
        )}
        {!account && <AddToBooksButton trade={trade} />}
      </Section>
    </>
  );
}
