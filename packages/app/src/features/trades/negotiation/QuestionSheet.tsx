import type { Trade } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { messageFormSchema } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { FormSheet, TextField, useForm } from '#ui';
import { ClientField } from '../shared/ClientField';
import { useSendEntry } from './useSendEntry';

export function QuestionSheet({ trade, onClose }: { trade: Trade; onClose: () => void }): ReactElement {
  const t = useT();
  const sendEntry = useSendEntry(trade);
  const form = useForm({ schema: messageFormSchema, onSubmit: (input) => sendEntry(input).then(onClose) });
  return (
    <FormSheet
      form={form}
      title={t('trades.offer.askTitle', { name: trade.owner.name })}
      submitLabel={t('trades.thread.send')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="message"
        label={t('trades.thread.message')}
        hint={t('trades.offer.askHint')}
        multiline
        autoFocus
      />
      <ClientField form={form} name="onBehalfOf" />
    </FormSheet>
  );
}
