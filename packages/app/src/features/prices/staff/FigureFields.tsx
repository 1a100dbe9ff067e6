import type { PricePoint } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { EntryForm } from './useEntryForm';

import { useEffect } from 'react';

import { formatNumber } from '@tarazu/domain/format';
import { toPaise, toRupees } from '@tarazu/domain/money';
import { convertPrice, UNITS, unitsConvert } from '@tarazu/domain/units';
import { useCommodity } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { useUnitsOfMandi } from '#queries/desk';
import { usePreviousPrice } from '#queries/priceEntries';
import { ChoiceField, NumberField, Row, Stack, Text, useDebounced } from '#ui';

const PRICE_FIELDS = ['minPrice', 'modalPrice', 'maxPrice'] as const;

/** An entry's figures, beside the price that they follow or replace, which is the best check on a slip of the finger. */
export function FigureFields({ form }: { form: EntryForm }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [mandiId, commodityId, variety, date, chosenUnit] = form.watch([
    'mandiId',
    'commodityId',
    'variety',
    'date',
    'unit',
  ]);
  const previous = usePreviousPrice({ commodityId, mandiId, variety: useDebounced(variety ?? '') }, date);
  const replaced = previous?.date === date ? previous : undefined;

  const ownUnit = useCommodity(commodityId)?.unit ?? 'quintal';
  const units = UNITS.filter((one) => unitsConvert(one, ownUnit));
  const habit = useUnitsOfMandi(mandiId).find(({ commodity }) => commodity.id === commodityId);
  const usualUnit = units.find((one) => one === habit?.unit) ?? ownUnit;
  useEffect(() => form.resetField('unit', { defaultValue: usualUnit }), [form, usualUnit, mandiId, commodityId]);
  const unit = chosenUnit ?? usualUnit;

  function describe(point: PricePoint): string {
    const shownUnit = unitsConvert(point.unit, unit) ? unit : point.unit;
    const price = format.price(toRupees(convertPrice(toPaise(point.modalPrice), point.unit, shownUnit)), shownUnit);
    return t(replaced ? 'prices.entry.replaces' : 'prices.entry.previous', {
      price,
      day: format.recentDay(point.date),
    });
  }

  return (
    <>
      <Stack gap="xs">
        <Row align="flex-start">
          {PRICE_FIELDS.map((name, index) => {
            const next = PRICE_FIELDS[index + 1];
            return (
              <NumberField
                key={name}
                grow
                form={form}
                name={name}
                label={t(`prices.entry.${name}`)}
                prefix="₹"
                enterKeyHint={next ? 'next' : 'done'}
                submitBehavior="submit"
                onSubmitEditing={() => (next ? form.focus(next) : form.submit())}
              />
            );
          })}
        </Row>
        <Text variant="caption">
          {t('prices.entry.unit', { perUnit: t(`perUnit.${unit}`) })}{' '}
          {previous !== undefined && (
            <Text variant="caption" tone={replaced && 'warning'}>
              {previous ? describe(previous) : t('prices.entry.first')}
            </Text>
          )}
        </Text>
      </Stack>
      <ChoiceField
        form={form}
        name="unit"
        label={t('desk.entry.pricesAre')}
        hint={unit === habit?.unit ? t('desk.entry.remembered') : undefined}
        options={units.map((value) => ({ value, label: t(`units.${value}`) }))}
      />
      <NumberField
        optional
        form={form}
        name="arrivalsTonnes"
        label={t('prices.entry.arrivals')}
        hint={
          replaced?.arrivalsTonnes
            ? t('desk.entry.arrivalsKept', { tonnes: formatNumber(replaced.arrivalsTonnes) })
            : undefined
        }
        suffix={t('prices.entry.tonnes')}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
