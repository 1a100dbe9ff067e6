import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';
import type { Form } from '#ui';

import { weighingSchema } from '@tarazu/domain/books';
import { convertQuantity, unitsConvert } from '@tarazu/domain/units';
import { useT } from '#i18n';
import { PickerField, useField } from '#ui';
import { fillIn, withAnyPaths } from './formPaths';
import { forgetWeighing } from './WeightFields';

interface UnitFieldProps<Values extends { unit: Unit }, Output> {
  form: Form<Values, Output>;
  units: readonly Unit[];
  /** The prefix of each set of goods that the form holds in this unit. */
  goodsAt?: string[];
}

/** Goods that are priced or weighed stay the same goods in another unit. A bare quantity is left as it was typed. */
export function UnitField<Values extends { unit: Unit }, Output>({
  units,
  goodsAt = [''],
  ...props
}: UnitFieldProps<Values, Output>): ReactElement {
  const t = useT();
  const form = withAnyPaths(props.form);
  const from: Unit = useField(form, 'unit').value;

  function restate(at: string, to: Unit): void {
    const [quantity, rate] = form.getValues([`${at}quantity`, `${at}pricePerUnit`]);
    if (!unitsConvert(from, to)) {
      forgetWeighing(form, at);
      return fillIn(form, `${at}pricePerUnit`, null);
    }
    const isWeighed = weighingSchema.keyof().options.some((name) => form.getValues(at + name));
    if (typeof quantity === 'number' && (rate || isWeighed))
      fillIn(form, `${at}quantity`, convertQuantity(quantity, from, to));
    // It is not rounded, so a rate that falls between two paise is for the user to settle.
    if (typeof rate === 'number') fillIn(form, `${at}pricePerUnit`, convertQuantity(rate, to, from));
  }

  return (
    <PickerField
      grow
      form={form}
      name="unit"
      label={t('books.lot.unit')}
      options={units.map((value) => ({ value, label: t(`units.${value}`) }))}
      onPick={(picked) => picked && goodsAt.forEach((at) => restate(at, picked.value))}
    />
  );
}
