import type { PriceUnit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { quantityField, refusalFromError } from '@tarazu/domain/input';
import { freightField } from '@tarazu/domain/prices';
import { useLanguage, useT } from '#i18n';
import { Field, NumberInput, Row, Stack, Text } from '#ui';
import { $sale, changeSale } from './sale';

const FIELDS = { quantity: quantityField, nearFreight: freightField.optional(), farFreight: freightField.optional() };

/** The ranking follows each keystroke, so these belong to no form. */
export function SaleInputs({ unit }: { unit: PriceUnit }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const sale = useStore($sale);

  const input = (
    name: keyof typeof FIELDS,
    affixes: { prefix?: string; suffix?: string; placeholder?: string },
  ): ReactElement => {
    const label = t(`prices.sell.${name}`);
    const { error } = FIELDS[name].safeParse(sale[name]);
    return (
      <Field grow label={label} error={error && refusalFromError(error).messageIn(language)}>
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
        {input('nearFreight', { prefix: '₹', placeholder: '0' })}
        {input('farFreight', { prefix: '₹', placeholder: '0' })}
      </Row>
      <Text variant="caption">{t('prices.sell.freightHint', { perUnit: t(`perUnit.${unit}`) })}</Text>
    </Stack>
  );
}
