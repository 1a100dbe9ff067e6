import type { DayClose } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { BookDay } from './reading';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { adding, dayCloseFieldsSchema, dayCloseId, dayCloseKind, excessOf, voiding } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { Button, FormSheet, KeyValueRow, Notice, NumberField, Text, TextField, useAction, useForm } from '#ui';
import { useRecord } from '../hooks';
import { formatPaise } from '../shared/words';
import { excessInWords } from './views';

function CloseSheet({ day, cash: { expected }, onClose }: BookDay & { onClose: () => void }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const record = useRecord();
  const form = useForm({
    schema: dayCloseFieldsSchema,
    defaultValues: { date: day },
    async onSubmit(fields) {
      await record(adding(dayCloseKind, dayCloseId(day), fields));
      onClose();
    },
  });
  const counted = dayCloseFieldsSchema.shape.counted.safeParse(useWatch({ control: form.control, name: 'counted' }));
  const excess = counted.success ? excessOf({ counted: counted.data, expected }) : undefined;

  return (
    <FormSheet form={form} title={format.day(day)} submitLabel={t('cash.close.confirm')} onClose={onClose}>
      <KeyValueRow bare bold label={t('cash.day.expected')} value={formatPaise(expected)} />
      <NumberField form={form} name="counted" label={t('cash.close.counted')} prefix="₹" autoFocus />
      {excess !== undefined && (
        <Notice kind={excess === 0 ? 'success' : 'warning'} message={excessInWords(words, excess)} />
      )}
      {!!excess && <TextField form={form} name="note" label={t('books.entries.note')} optional />}
      <Text variant="caption">{t('cash.close.locks')}</Text>
    </FormSheet>
  );
}

export function CloseDayButton(props: BookDay): ReactElement {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon="lock" label={t('cash.close.start')} onPress={() => setOpen(true)} />
      {isOpen && <CloseSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function ReopenDayButton({ close }: { close: DayClose }): ReactElement {
  const { t, format } = useWords();
  const record = useRecord();
  const label = t('cash.close.reopen');
  const reopen = useAction({
    ask: () => ({
      title: t('cash.close.reopenTitle', { day: format.day(close.date) }),
      message: t('cash.close.reopenMessage'),
      confirmLabel: label,
    }),
    run: () => record(voiding(dayCloseKind, close)),
  });
  return <Button variant="secondary" icon="lock-open" label={label} busy={reopen.isPending} onPress={reopen.mutate} />;
}
