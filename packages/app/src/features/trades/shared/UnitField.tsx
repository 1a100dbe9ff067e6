import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import type { Form } from '#ui';

import { priceField, quantityField } from '@tarazu/domain/input';
import { toRupees } from '@tarazu/domain/money';
import { restateQuantity } from '@tarazu/domain/trades';
import { convertPrice, UNITS, unitsConvert } from '@tarazu/domain/units';
import { useT } from '#i18n';
import { ChoiceField } from '#ui';

interface UnitFieldProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  name: Path<Values>;
  /** The one that is chosen. */
  unit: Unit;
  /** The fields that are in this unit. */
  quantities: Path<Values>[];
  price: Path<Values>;
  disabled?: boolean;
}

/** Another unit restates what is already typed, so 50 qtl at ₹5,600 becomes 5,000 kg at ₹56. */
export function UnitField<Values extends FieldValues, Output>({
  unit,
  quantities,
  price,
  ...field
}: UnitFieldProps<Values, Output>): ReactElement | null {
  const t = useT();
  const { form } = field;
  const units = UNITS.filter((choice) => unitsConvert(choice, unit));
  const put = (name: Path<Values>, figure: number): void =>
    form.setValue(name, figure as PathValue<Values, Path<Values>>, { shouldDirty: true });

  function restateIn(chosen: Unit): void {
    for (const name of quantities) {
      const quantity = quantityField.safeParse(form.getValues(name)).data;
      if (quantity) put(name, restateQuantity(quantity, unit, chosen));
    }
    const paise = priceField.safeParse(form.getValues(price)).data;
    if (paise) put(price, toRupees(convertPrice(paise, unit, chosen)));
  }

  if (units.length < 2) return null;
  return (
    <ChoiceField
      {...field}
      label={t('trades.terms.unit')}
      options={units.map((value) => ({ value, label: t(`units.${value}`) }))}
      onPick={restateIn}
    />
  );
}
