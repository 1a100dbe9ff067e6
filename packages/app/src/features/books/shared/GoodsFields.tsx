import type { Goods, goodsSchema } from '@tarazu/domain/books';
import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type * as z from 'zod';
import type { Form } from '#ui';

import { get, useWatch } from 'react-hook-form';

import { CHARGE_BASES, chargeAmount, chargedGoodsSchema } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { NumberField, PickerField, Row, useField } from '#ui';
import { UnitField } from './UnitField';
import { formatPaise } from './words';

interface GoodsFieldsProps<Values extends FieldValues, Output> {
  /** A form with the fields of `goodsSchema`. */
  form: Form<Values, Output>;
  units: readonly Unit[];
}

/** How much, in which unit, at what rate. */
export function GoodsFields<Values extends z.input<typeof goodsSchema>, Output>({
  form,
  units,
}: GoodsFieldsProps<Values, Output>): ReactElement {
  const t = useT();
  const field = (name: keyof Goods): Path<Values> => name as Path<Values>;
  const unit = useField(form, field('unit')).value as Unit;
  return (
    <>
      <Row align="flex-start">
        <NumberField grow form={form} name={field('quantity')} label={t('books.lot.quantity')} />
        <UnitField form={form} units={units} />
      </Row>
      <NumberField
        form={form}
        name={field('pricePerUnit')}
        label={t('books.lot.rate')}
        prefix="₹"
        suffix={t(`perUnit.${unit}`)}
      />
    </>
  );
}

interface RateFieldsProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  /** Where the form holds a `ChargeRate`. */
  name: Path<Values>;
  rateLabel: string;
  basisLabel: string;
  placeholder?: string;
}

/** A rate and its basis, with what they come to for the form's goods. */
export function RateFields<Values extends FieldValues, Output>({
  form,
  name,
  rateLabel,
  basisLabel,
  placeholder,
}: RateFieldsProps<Values, Output>): ReactElement {
  const t = useT();
  const values = useWatch({ control: form.control });
  const worked = chargedGoodsSchema.safeParse({ ...values, charge: get(values, name) }).data;
  return (
    <Row align="flex-start">
      <NumberField
        grow
        form={form}
        name={`${name}.rate` as Path<Values>}
        label={rateLabel}
        placeholder={placeholder}
        hint={worked && `= ${formatPaise(chargeAmount(worked.charge, worked))}`}
      />
      <PickerField
        grow
        form={form}
        name={`${name}.basis` as Path<Values>}
        label={basisLabel}
        options={CHARGE_BASES.map((value) => ({ value, label: t(`books.bases.${value}`) }))}
      />
    </Row>
  );
}
