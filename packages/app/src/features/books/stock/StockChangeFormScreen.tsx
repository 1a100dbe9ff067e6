import type { StockChangeFields } from '@tarazu/domain/books';
import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { FormStart } from '../store/queue';

import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { addsToStock, STOCK_REASONS, stockChangeKind, stockChangeSchema } from '@tarazu/domain/books';
import { toRupees } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { router, today } from '#state';
import { ChoiceField, DateField, NumberField, Screen, SubmitButton, TextField, useForm, useLeaveGuard } from '#ui';
import { useFormStart, useRecord } from '../hooks';
import { Found } from '../shared/Found';
import { saving } from '../store/queue';
import { StockFields } from './StockFields';

function StockChangeForm(props: FormStart<StockChangeFields, StockChangeFields>): ReactElement {
  const t = useT();
  const record = useRecord();
  const [start] = useState(props);
  const { fields: given } = start;
  const form = useForm({
    schema: stockChangeSchema,
    defaultValues: {
      date: today(),
      reason: 'opening',
      unit: 'quintal',
      ...given,
      pricePerUnit: given.pricePerUnit && toRupees(given.pricePerUnit),
    },
    async onSubmit(fields) {
      await record(saving(stockChangeKind, start, fields), start.refused);
      router.back();
    },
  });
  useLeaveGuard(form);
  const reason = useWatch({ control: form.control, name: 'reason' });
  const unit: Unit = useWatch({ control: form.control, name: 'unit' });
  const reasons = STOCK_REASONS.map((value) => ({ value, label: t(`stock.change.reasons.${value}`) }));

  return (
    <Screen padded width="narrow" footer={<SubmitButton form={form} label={t('common.save')} />}>
      <ChoiceField
        form={form}
        name="reason"
        label={t('stock.change.reason')}
        layout="chips"
        options={reasons}
        onPick={(picked) => addsToStock(picked) || form.setValue('pricePerUnit', null)}
      />
      <StockFields form={form} required />
      {addsToStock(reason) && (
        <NumberField
          form={form}
          name="pricePerUnit"
          label={t('stock.change.cost')}
          prefix="₹"
          suffix={t(`perUnit.${unit}`)}
        />
      )}
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="note" label={t('books.entries.note')} optional />
    </Screen>
  );
}

export default function StockChangeFormScreen({ params }: ScreenProps<'StockChangeForm'>): ReactElement {
  return <Found query={useFormStart(stockChangeKind, params)}>{(start) => <StockChangeForm {...start} />}</Found>;
}
