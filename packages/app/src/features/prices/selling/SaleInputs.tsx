import type { PriceUnit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { quantityField, refusalFromError } from '@tarazu/domain/input';
import { freightField } from '@tarazu/domain/prices';
import { useLanguage, useT } from '#i18n';
import { Field, NumberInput, Row, Stack, Text } from '#ui';
import { $sale, basisOf, changeSale, tripsField } from './sale';

const freight = freightField.optional();
const FIELDS = {
  quantity: quantityField,
  kmFreight: freight,
  trips: tripsField,
  nearFreight: freight,
  farFreight: freight,
};

/** The ranking follows each keystroke, so these belong to no form. */
export function SaleInputs({ unit }: { unit: PriceUnit }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const sale = useStore($sale);

  const isByKm = basisOf(sale) === 'km';

  const input = (
    name: keyof typeof FIELDS,
    affixes: { prefix?: string; suffix?: string; placeholder?: string },
  ): ReactElement => {
    const label = t(`prices.sell.${name}`);
    const { error } = FIELDS[name].safeParse(sale[name]);
    return (
      <Field key={name} grow label={label} error={error && refusalFromError(error).messageIn(language)}>
        <NumberInput
          {...affixes}
          label={label}
          value={sale[name]}
          invalid={!!error}
          selectTextOnFocus
          onChange={(value) => changeSale({ [name]: value })}
        />
      </Field>
    );
  };

  return (
    <Stack padded gap="xs">
      <Row align="flex-start">
        {input('quantity', { suffix: t(`unitsShort.${unit}`) })}
        {input(isByKm ? 'kmFreight' : 'nearFreight', { prefix: '₹' })}
        {isByKm ? input('trips', { placeholder: '1' }) : input('farFreight', { prefix: '₹' })}
      </Row>
      {!isByKm && <Text variant="caption">{t('prices.sell.freightHint', { perUnit: t(`perUnit.${unit}`) })}</Text>}
    </Stack>
  );
}
