import type { DealRecord, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ButtonProps, Hue, Question } from '#ui';

import { useState } from 'react';

import { awaitsAnswerFrom, disputeSchema, isUndecided } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { confirmRecord, disputeRecord, withdrawRecord } from '#queries/dealRecords';
import { Badge, Button, FormSheet, TextField, useAction, useForm } from '#ui';

const STATUS_HUES: Partial<Record<DealRecord['status'], Hue>> = { confirmed: 'up', disputed: 'down' };

export function RecordBadge({ trade, record }: { trade: TradeDetail; record: DealRecord }): ReactElement {
  const t = useT();
  if (isUndecided(record) && trade.status !== 'agreed') return <Badge label={t('deals.record.lapsed')} />;
  if (awaitsAnswerFrom(trade.myParty, record)) return <Badge label={t('trades.deals.yourTurn')} hue="accent" />;
  return <Badge label={t(`deals.record.${record.status}`)} hue={STATUS_HUES[record.status]} />;
}

/** Whether the reader can still record things on this deal, and answer them. */
export function isUnderWayForReader({ status, myParty }: TradeDetail): boolean {
  return status === 'agreed' && myParty !== null;
}

/** Confirms the revision that the question showed, so one that arrives meanwhile is never confirmed unseen. */
export function ConfirmButton({
  record,
  question,
  variant,
}: { record: DealRecord; question: Question } & Pick<ButtonProps, 'variant'>): ReactElement {
  const { mutate, isPending } = useAction({ ...confirmRecord, ask: () => question });
  return (
    <Button
      grow
      compact
      variant={variant}
      label={question.confirmLabel}
      busy={isPending}
      onPress={() => mutate(record)}
    />
  );
}

function DisputeSheet({ record, onClose }: { record: DealRecord; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: disputeSchema.pick({ objection: true }),
    onSubmit: ({ objection }) => disputeRecord(record, objection).then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('deals.record.disputeTitle')}
      submitLabel={t('deals.record.sendDispute')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="objection"
        label={t('deals.record.reason')}
        hint={t('deals.record.reasonHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

export function DisputeButton({
  record,
  variant = 'danger',
}: { record: DealRecord } & Pick<ButtonProps, 'variant'>): ReactElement {
  const t = useT();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {!record.objection && (
        <Button grow compact variant={variant} label={t('deals.record.dispute')} onPress={() => setOpen(true)} />
      )}
      {isOpen && <DisputeSheet record={record} onClose={() => setOpen(false)} />}
    </>
  );
}

export function WithdrawButton({ record, onDone }: { record: DealRecord; onDone?: () => void }): ReactElement {
  const t = useT();
  const label = t('deals.record.withdraw');
  const { mutate, isPending } = useAction({
    ...withdrawRecord,
    ask: () => ({
      title: t('deals.record.withdrawQuestion'),
      message: t('deals.record.withdrawEffect'),
      confirmLabel: label,
      danger: true,
    }),
    onSuccess: onDone,
  });
  return <Button grow compact variant="secondary" label={label} busy={isPending} onPress={() => mutate(record)} />;
}
