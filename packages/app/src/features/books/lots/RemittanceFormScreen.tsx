import type { Remittance } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { compact, uniq } from 'es-toolkit';

import { remittanceKind, remittanceSchema } from '@tarazu/domain/books';
import { toRupees } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { router, today } from '#state';
import { ChoiceField, DateField, NumberField, Screen, SubmitButton, TextField, useForm, useLeaveGuard } from '#ui';
import { PaidByFields } from '../cash/PaidByFields';
import { useBooks, useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { saving } from '../store/queue';
import { stillHeld } from './reading';

function RemittanceForm(props: FormStart<Remittance, Remittance>): ReactElement {
  const t = useT();
  const record = useRecord();
  const held = stillHeld(useBooks().overview);
  const [{ fields, ...start }] = useState(props);
  const amount = fields.amount ?? held.get(fields.charge ?? '');

  const form = useForm({
    schema: remittanceSchema,
    defaultValues: { date: today(), ...fields, amount: amount && amount > 0 ? toRupees(amount) : undefined },
    async onSubmit(values) {
      await record(saving(remittanceKind, start, values), start.refused);
      router.back();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen padded width="narrow" footer={<SubmitButton form={form} label={t('lots.remit.save')} />}>
      <ChoiceField
        form={form}
        name="charge"
        layout="chips"
        label={t('lots.held')}
        hint={t('lots.remit.hint')}
        options={uniq(compact([fields.charge, ...held.keys()])).map((value) => ({ value, label: value }))}
      />
      <NumberField form={form} name="amount" label={t('books.entries.amount')} prefix="₹" />
      <PaidByFields form={form} />
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('books.entries.note')} optional />
    </Screen>
  );
}

export default function RemittanceFormScreen({ params }: ScreenProps<'RemittanceForm'>): ReactElement {
  const query = useFormStart(remittanceKind, params, async () => ({ charge: params.charge }));
  return <Found query={query}>{(start) => <RemittanceForm {...start} />}</Found>;
}
