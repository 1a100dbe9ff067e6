import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { Form } from '#ui';

import { useT } from '#i18n';
import { NumberField, Row } from '#ui';

interface QuantityAndPriceProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  quantity: Path<Values>;
  price: Path<Values>;
  unit: Unit;
}

export function QuantityAndPrice<Values extends FieldValues, Output>({
  form,
  quantity,
  price,
  unit,
}: QuantityAndPriceProps<Values, Output>): ReactElement {
  const t = useT();
  const shortUnit = t(`unitsShort.${unit}`);
  return (
    <Row align="flex-start" gap="md">
      <NumberField form={form} name={quantity} label={t('trades.terms.quantity')} suffix={shortUnit} grow />
      <NumberField form={form} name={price} label={t('trades.terms.price')} prefix="₹" suffix={`/${shortUnit}`} grow />
    </Row>
  );
}
