import type { BrokerageReceiptFields } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';
import type { PartyBrokerage } from './reading';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { brokerageReceiptKind, brokerageReceiptSchema, clearedBy } from '@tarazu/domain/books';
import { absPaise, addPaise, subtractPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { router, today } from '#state';
import {
  Button,
  Card,
  DateField,
  KeyValueRow,
  NumberField,
  Row,
  Screen,
  SubmitButton,
  TextField,
  useForm,
  useLeaveGuard,
} from '#ui';
import { PaidByFields } from '../cash/PaidByFields';
import { useBooksQuery, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { formatPaise } from '../shared/words';
import { saving } from '../store/queue';
import { readPartyBrokerage } from './reading';

type Start = FormStart<BrokerageReceiptFields, BrokerageReceiptFields>;

const startSchema = z.object(brokerageReceiptSchema.shape).partial();

/** Of the bill or entry that a new receipt is for, or else of the whole account. */
function dueBefore({ record, fields }: Start, { totals, unpaid }: PartyBrokerage): Paise {
  if (record && !record.voided) return addPaise(totals.due, clearedBy(record));
  return unpaid[fields.billIds?.[0] ?? ''] ?? totals.due;
}

function ReceiptForm(props: { start: Start; account: PartyBrokerage }): ReactElement {
  const t = useT();
  const record = useRecord();
  const [{ start, account }] = useState(props);
  const { isRefund } = start.fields;
  const due = dueBefore(start, account);

  const form = useForm({
    schema: brokerageReceiptSchema,
    defaultValues: { date: today(), amount: due > 0 ? toRupees(due) : undefined, ...startSchema.encode(start.fields) },
    async onSubmit(fields) {
      await record(saving(brokerageReceiptKind, start, fields), start.refused);
      router.back();
    },
  });
  useLeaveGuard(form);
  const { data: typed } = brokerageReceiptSchema.safeParse(useWatch({ control: form.control }));
  const left = subtractPaise(due, typed ? clearedBy(typed) : ZERO_PAISE);
  const letGo = (): void =>
    form.setValue('discount', toRupees(addPaise(typed?.discount ?? ZERO_PAISE, left)), { shouldDirty: true });

  return (
    <Screen
      padded
      width="narrow"
      title={isRefund ? t('brokerage.receipt.refund') : undefined}
      subtitle={account.party.name}
      footer={<SubmitButton form={form} label={t('brokerage.receipt.save')} />}
    >
      <NumberField form={form} name="amount" label={t('books.entries.amount')} prefix="₹" selectTextOnFocus />
      {!isRefund && (
        <>
          <Row align="flex-start" gap="md">
            <NumberField grow form={form} name="taxDeducted" label={t('brokerage.receipt.taxDeducted')} prefix="₹" />
            <NumberField grow form={form} name="discount" label={t('brokerage.receipt.discount')} prefix="₹" />
          </Row>
          <Card>
            {due > 0 && <KeyValueRow bare label={t('brokerage.receipt.dueBefore')} value={formatPaise(due)} />}
            <KeyValueRow
              bare
              bold
              label={t(left < 0 ? 'brokerage.receipt.excess' : 'brokerage.receipt.dueAfter')}
              value={formatPaise(absPaise(left))}
            />
            {left > 0 && (
              <Button
                compact
                variant="plain"
                label={t('brokerage.receipt.letGo', { amount: formatPaise(left) })}
                onPress={letGo}
              />
            )}
          </Card>
        </>
      )}
      <PaidByFields form={form} />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('books.entries.note')} optional />
    </Screen>
  );
}

function WithAccount({ start }: { start: Start }): ReactElement {
  const { partyId } = start.fields;
  const query = useBooksQuery(['brokerage', partyId], (pages) => readPartyBrokerage(pages, partyId));
  return <Found query={query}>{(account) => <ReceiptForm start={start} account={account} />}</Found>;
}

export default function ReceiptFormScreen({ params }: ScreenProps<'BrokerageReceiptForm'>): ReactElement {
  const { partyId, billId } = params;
  const query = useFormStart(brokerageReceiptKind, params, async () => ({
    partyId,
    billIds: billId ? [billId] : null,
  }));
  return <Found query={query}>{(start) => <WithAccount start={start} />}</Found>;
}
