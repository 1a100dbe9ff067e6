import type { TransferFields } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { compact, union } from 'es-toolkit';

import { CASH_ID, transferKind, transferSchema } from '@tarazu/domain/books';
import { toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { ChoiceField, DateField, NumberField, Screen, SubmitButton, TextField, useForm, useLeaveGuard } from '#ui';
import { useBooks, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { saving } from '../store/queue';
import { moneyAccountIds, moneyAccountName } from './accounts';

function TransferForm(props: FormStart<TransferFields, TransferFields>): ReactElement {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { overview } = useBooks();
  const [start] = useState(props);
  const { fields: given } = start;
  const ids = union(moneyAccountIds(overview), compact([given.fromId, given.toId]));
  const options = ids.map((value) => ({ value, label: moneyAccountName(words, overview, value) }));

  const form = useForm({
    schema: transferSchema,
    defaultValues: {
      date: today(),
      fromId: ids.find((id) => id !== CASH_ID),
      toId: CASH_ID,
      ...given,
      amount: given.amount && toRupees(given.amount),
    },
    async onSubmit(fields) {
      await record(saving(transferKind, start, fields), start.refused);
      router.back();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen padded width="narrow" footer={<SubmitButton form={form} label={t('cash.transfer.save')} />}>
      <ChoiceField form={form} name="fromId" label={t('cash.transfer.from')} layout="chips" options={options} />
      <ChoiceField form={form} name="toId" label={t('cash.transfer.to')} layout="chips" options={options} />
      <NumberField
        form={form}
        name="amount"
        label={t('books.entries.amount')}
        prefix="₹"
        onSubmitEditing={form.submit}
      />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('books.entries.note')} optional />
    </Screen>
  );
}

export default function TransferFormScreen({ params }: ScreenProps<'TransferForm'>): ReactElement {
  return <Found query={useFormStart(transferKind, params)}>{(start) => <TransferForm {...start} />}</Found>;
}
