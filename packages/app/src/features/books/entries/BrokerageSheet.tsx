import type { Goods } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { chargeAmount, chargedGoodsSchema, goodsSchema } from '@tarazu/domain/books';
import { UNITS } from '@tarazu/domain/units';
import { useT } from '#i18n';
import { FormSheet, NumberField, useForm } from '#ui';
import { GoodsFields, RateFields } from '../shared/GoodsFields';

interface BrokerageSheetProps {
  start: Goods | undefined;
  onDone: (amount: Paise) => void;
  onClose: () => void;
}

/** Works out one brokerage, for a deal that is not in the sauda register. */
export function BrokerageSheet({ start, onDone, onClose }: BrokerageSheetProps): ReactElement {
  const t = useT();
  const form = useForm({
    schema: chargedGoodsSchema,
    defaultValues: { unit: 'quintal', charge: { basis: 'per_quintal' }, ...(start && goodsSchema.encode(start)) },
    onSubmit(values) {
      onDone(chargeAmount(values.charge, values));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('books.lot.brokerageTitle')} submitLabel={t('books.lot.use')} onClose={onClose}>
      <GoodsFields form={form} units={UNITS} />
      <RateFields form={form} name="charge" rateLabel={t('books.brokerage.title')} basisLabel={t('books.lot.basis')} />
      <NumberField form={form} name="bags" label={t('books.lot.bags')} optional inputMode="numeric" />
    </FormSheet>
  );
}
