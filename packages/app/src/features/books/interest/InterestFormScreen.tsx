import type { BookRecord, InterestFields, InterestWorking, Party } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  derivedId,
  interestKind,
  interestSchema,
  interestTermsKind,
  proposeInterest,
  setting,
} from '@tarazu/domain/books';
import { daysBetween } from '@tarazu/domain/days';
import { toRupees, ZERO_RUPEES } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import {
  Button,
  Card,
  DateField,
  KeyValueRow,
  NumberField,
  Row,
  Screen,
  Stack,
  SubmitButton,
  Text,
  TextField,
  useForm,
  useLeaveGuard,
} from '#ui';
import { useBooks, useBooksQuery, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { formatPaise } from '../shared/words';
import { OVERVIEW } from '../store/pages';
import { saving } from '../store/queue';
import { partyOf, settingOf } from '../store/reading';
import { readOfParty } from '../store/shelf';
import { termsFor } from './reading';
import { TermsFields } from './TermsFields';

type Start = FormStart<InterestFields, InterestFields>;

const basisSchema = interestSchema.pick({ terms: true, from: true, date: true });

function Working({ spells, amount }: InterestWorking): ReactElement {
  const { t, format } = useWords();
  return (
    <Card>
      <Stack gap="xs">
        {spells.map(({ from, to, principal }) => (
          <Row key={from} wrap justify="space-between" gap="none">
            <Text variant="caption">{format.period({ from, to })}</Text>
            <Text variant="label">{`${formatPaise(principal)} × ${t('interest.days', { count: daysBetween(from, to) })}`}</Text>
          </Row>
        ))}
        {spells.length === 0 && <Text variant="caption">{t('interest.nothingOwed')}</Text>}
        <KeyValueRow bare bold label={t('interest.worksOut')} value={formatPaise(amount)} />
      </Stack>
    </Card>
  );
}

function InterestForm({ party, records, ...props }: Start & { party: Party; records: BookRecord[] }): ReactElement {
  const { t } = useWords();
  const record = useRecord();
  const { overview } = useBooks();
  const [start] = useState(props);
  const { fields: given } = start;

  const form = useForm({
    schema: interestSchema,
    defaultValues: {
      date: today(),
      terms: termsFor(overview, records) ?? { per: 'month' },
      ...given,
      amount: given.amount && toRupees(given.amount),
    },
    async onSubmit(fields) {
      // Two devices that charge a party up to one day make one record.
      const id = derivedId(interestKind.name, party.id, fields.date);
      const isTaken = records.some((other) => other.id === id && !other.voided);
      await record(saving(interestKind, start, fields, isTaken ? undefined : id), start.refused);
      if (!settingOf(overview, interestTermsKind)) await record(setting(interestTermsKind, undefined, fields.terms));
      router.back();
    },
  });
  useLeaveGuard(form);

  const values = useWatch({ control: form.control });
  const basis = basisSchema.safeParse(values).data;
  const others = records.filter(({ id }) => id !== start.record?.id);
  const working = basis && proposeInterest(party, others, basis.terms, { from: basis.from, to: basis.date });

  // A saved amount stays until its rate or its days are changed.
  const proposed = working?.amount;
  const lastProposed = useRef(given.amount === undefined ? undefined : proposed);
  useEffect(() => {
    if (proposed !== undefined && proposed !== lastProposed.current) form.setValue('amount', toRupees(proposed));
    lastProposed.current = proposed;
  }, [form, proposed]);

  const amount = interestSchema.shape.amount.safeParse(values.amount).data;
  const isWaived = amount === 0;
  const action = amount
    ? t('interest.chargeAmount', { amount: formatPaise(amount) })
    : t(isWaived ? 'interest.waiveAll' : 'interest.charge');
  return (
    <Screen padded width="narrow" subtitle={party.name} footer={<SubmitButton form={form} label={action} />}>
      <TermsFields form={form} />
      <Row align="flex-start">
        <DateField grow short form={form} name="from" label={t('interest.from')} optional max={values.date} />
        <DateField grow short form={form} name="date" label={t('interest.upTo')} max={today()} />
      </Row>
      {party.openingBalance > 0 && !values.from && <Text variant="caption">{t('interest.openingHint')}</Text>}
      {working && <Working {...working} />}
      <NumberField
        form={form}
        name="amount"
        label={t('interest.amount')}
        prefix="₹"
        trailing={
          !isWaived && (
            <Button
              compact
              variant="plain"
              label={t('interest.waive')}
              onPress={() => form.setValue('amount', ZERO_RUPEES, { shouldDirty: true })}
            />
          )
        }
      />
      <TextField form={form} name="note" label={t('books.entries.note')} hint={t('books.entries.noteHint')} optional />
    </Screen>
  );
}

function WithLedger(start: Start): ReactElement {
  const { partyId } = start.fields;
  const query = useBooksQuery(['partyRecords', partyId], async (pages) => {
    const party = partyOf((await pages.read(OVERVIEW)).parties, partyId);
    return party ? { party, records: await readOfParty(pages, party.id) } : null;
  });
  return <Found query={query}>{(ledger) => <InterestForm {...start} {...ledger} />}</Found>;
}

export default function InterestFormScreen({ params }: ScreenProps<'InterestForm'>): ReactElement {
  const query = useFormStart(interestKind, params, async () => ({ partyId: params.partyId }));
  return <Found query={query}>{(start) => <WithLedger {...start} />}</Found>;
}
