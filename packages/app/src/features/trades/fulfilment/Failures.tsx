import type { Deal, Failure, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { awaitsAnswerFrom, DAYS_TO_ANSWER_FAILURE, failureInputSchema, sideOf } from '@tarazu/domain/trades';
import { useFormat, useT } from '#i18n';
import { claimFailure } from '#queries/dealRecords';
import { fileReport } from '#queries/moderation';
import { useToday } from '#state';
import { Button, FormSheet, Notice, Row, Stack, TextField, useAction, useForm } from '#ui';
import { ConfirmButton, DisputeButton, isUnderWayForReader, WithdrawButton } from './Answers';

interface DealProps {
  trade: TradeDetail;
  deal: Deal;
}

function ClaimSheet({ tradeId, onClose }: { tradeId: string; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: failureInputSchema,
    onSubmit: ({ note }) => claimFailure(tradeId, note).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('deals.failure.title')} submitLabel={t('deals.failure.send')} onClose={onClose}>
      <TextField
        form={form}
        name="note"
        label={t('deals.failure.what')}
        hint={t('deals.record.reasonHint')}
        multiline
        autoFocus
      />
      <Notice message={t('deals.failure.effect', { days: DAYS_TO_ANSWER_FAILURE })} />
    </FormSheet>
  );
}

function AskAdminButton({ trade, deal, failure }: DealProps & { failure: Failure }): ReactElement {
  const t = useT();
  const label = t('deals.failure.askAdmin');
  const accused = failure.byParty === 'owner' ? deal.counterparty : trade.owner;
  const { mutate, isPending, isSuccess } = useAction({
    ask: () => ({ title: label, message: t('deals.failure.askAdminEffect'), confirmLabel: t('deals.failure.send') }),
    run: () => fileReport({ userId: accused.id, tradeId: trade.id, reason: 'not_delivered', note: failure.note ?? '' }),
    success: t('deals.failure.asked'),
  });
  return (
    <Button
      grow
      compact
      variant="secondary"
      icon="flag"
      label={label}
      busy={isPending}
      disabled={isSuccess}
      onPress={() => mutate()}
    />
  );
}

function FailureAnswers({ trade, deal, failure }: DealProps & { failure: Failure }): ReactElement {
  const t = useT();
  if (failure.byParty === trade.myParty) {
    return failure.status === 'waiting' ? (
      <WithdrawButton record={failure} />
    ) : (
      <AskAdminButton trade={trade} deal={deal} failure={failure} />
    );
  }
  return (
    <>
      <ConfirmButton
        record={failure}
        variant="danger"
        question={{
          title: t('deals.failure.admitQuestion'),
          message: t('deals.failure.admitEffect'),
          confirmLabel: t('deals.failure.admit'),
          danger: true,
        }}
      />
      <DisputeButton record={failure} variant="secondary" />
    </>
  );
}

function OpenFailure({ trade, deal, failure }: DealProps & { failure: Failure }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { note, status, objection } = failure;
  const lines = [
    note && `“${note}”`,
    status === 'waiting'
      ? t('deals.failure.answerBy', { time: format.moment(failure.answerBy) })
      : t('deals.failure.disputed'),
    objection && `“${objection}”`,
  ];
  return (
    <Stack padded gap="sm">
      <Notice
        kind="error"
        title={t(`deals.failure.said.${sideOf(failure.byParty, trade.side)}`)}
        message={compact(lines).join('\n')}
      />
      {trade.myParty && (
        <Row align="stretch">
          <FailureAnswers trade={trade} deal={deal} failure={failure} />
        </Row>
      )}
    </Stack>
  );
}

/** That the deal is overdue, that a side says the other has failed, or that this stands. */
export function Failures({ trade, deal }: DealProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const isOverdue = useToday() > deal.lastDeliveryDay;
  const [isClaiming, setClaiming] = useState(false);
  if (trade.failedParty) {
    return (
      <Notice
        inset
        kind="error"
        title={t(`deals.failure.stands.${sideOf(trade.failedParty, trade.side)}`)}
        message={t('deals.failure.closed')}
      />
    );
  }
  if (trade.status !== 'agreed') return null;

  const owesAnswer = [...deal.trucks, ...deal.failures].some((record) => awaitsAnswerFrom(trade.myParty, record));
  const mayClaim =
    !owesAnswer &&
    isOverdue &&
    isUnderWayForReader(trade) &&
    deal.failures.every(({ byParty }) => byParty !== trade.myParty);
  return (
    <>
      {deal.failures.map((failure) => (
        <OpenFailure key={failure.id} trade={trade} deal={deal} failure={failure} />
      ))}
      {mayClaim && (
        <Notice
          inset
          kind="warning"
          icon="clock"
          message={t('deals.failure.overdue', { day: format.day(deal.lastDeliveryDay) })}
          action={{ label: t('deals.failure.claim'), onPress: () => setClaiming(true) }}
        />
      )}
      {isClaiming && <ClaimSheet tradeId={trade.id} onClose={() => setClaiming(false)} />}
    </>
  );
}
