import type { Unit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';
import type { Form } from '#ui';

import { pick } from 'es-toolkit';
import { useWatch } from 'react-hook-form';

import { tradeUnit, UNITS, unitsConvert } from '@tarazu/domain/units';
import { CommodityField } from '#features/catalogue';
import { useT } from '#i18n';
import { NumberField, PickerField, Row, useField } from '#ui';
import { withAnyPaths } from '../shared/formPaths';

interface StockValues {
  commodityId?: string | null;
  quantity?: number | null;
  unit?: Unit | null;
}

/** The goods that come or go. A worked-out lot already has its quantity. */
export function StockFields<Values extends StockValues, Output>(props: {
  form: Form<Values, Output>;
  required?: boolean;
}): ReactElement {
  const t = useT();
  const form = withAnyPaths(props.form);
  const commodityId = useField(form, 'commodityId').value;
  const unit: Unit = useField(form, 'unit').value ?? 'quintal';
  const lot = useWatch({ control: form.control, name: 'lot' });
  return (
    <>
      <CommodityField
        form={form}
        name="commodityId"
        optional={!props.required}
        onPick={(commodity) => {
          form.setValue('commodity', commodity ? pick(commodity, ['name', 'nameHi']) : null);
          if (!commodity) return form.setValue('quantity', null);
          const usual = tradeUnit(commodity.unit);
          form.setValue('unit', unitsConvert(unit, usual) ? unit : usual);
        }}
      />
      {!!commodityId && !lot && (
        <Row align="flex-start">
          <NumberField grow form={form} name="quantity" label={t('books.lot.quantity')} />
          <PickerField
            grow
            form={form}
            name="unit"
            label={t('books.lot.unit')}
            options={UNITS.filter((other) => unitsConvert(other, unit)).map((value) => ({
              value,
              label: t(`units.${value}`),
            }))}
          />
        </Row>
      )}
    </>
  );
}
