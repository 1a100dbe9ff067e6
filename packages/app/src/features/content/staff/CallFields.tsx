import type { newForecastSchema } from '@tarazu/domain/content';
import type { Rupees } from '@tarazu/domain/money';
import type { Outlook } from '@tarazu/domain/outlooks';
import type { ReactElement } from 'react';
import type { FormOf } from '#ui';

import { useWatch } from 'react-hook-form';

import {
  CALL_CORRECTION_MINUTES,
  canBothComeTrue,
  dueDayOf,
  FLAT_PERCENT,
  FORECAST_DIRECTIONS,
  horizonField,
} from '@tarazu/domain/content';
import { formatPercentChange } from '@tarazu/domain/format';
import { priceInRupees } from '@tarazu/domain/input';
import { percentChange, toPaise } from '@tarazu/domain/money';
import { standardUnit } from '@tarazu/domain/units';
import { CommodityField, useCommodity } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { usePriceSummary } from '#queries/prices';
import { ChoiceField, Notice, NumberField, Row } from '#ui';
import { DIRECTION_LOOKS } from '../forecasts/DirectionLabel';
import { OutlookStarters } from '../outlooks/OutlookStarters';

/** The part of a forecast that is scored, set against today's level as it is typed. */
export function CallFields({ form }: { form: FormOf<typeof newForecastSchema> }): ReactElement {
  const t = useT();
  const format = useFormat();
  const values = useWatch({ control: form.control });
  const unit = standardUnit(useCommodity(values.commodityId)?.unit ?? 'quintal');
  const summary = usePriceSummary({ commodityId: values.commodityId }).data;
  const level = summary?.level?.price;

  const direction = values.forecastDirection;
  const low = priceInRupees.safeParse(values.forecastLow).data;
  const high = priceInRupees.safeParse(values.forecastHigh).data;
  const horizon = horizonField.safeParse(values.horizonDays).data;
  const isAtOdds =
    !!(direction && level && low && high && low <= high) &&
    !canBothComeTrue(direction, { low: toPaise(low), high: toPaise(high) }, toPaise(level));

  const levelHint = level
    ? t('content.editor.level', { price: format.price(level, unit) })
    : t('content.editor.noLevel');
  const priceProps = (price: Rupees | undefined): { prefix: string; suffix: string; hint?: string } => ({
    prefix: '₹',
    suffix: `/${t(`unitsShort.${unit}`)}`,
    hint:
      level && price
        ? t('content.editor.fromLevel', { change: formatPercentChange(percentChange(level, price)) })
        : undefined,
  });

  const startFrom = (outlook: Outlook): void => {
    const asIfTyped = { shouldDirty: true, shouldValidate: true };
    form.setValue('forecastDirection', outlook.direction, asIfTyped);
    form.setValue('forecastLow', outlook.low, asIfTyped);
    form.setValue('forecastHigh', outlook.high, asIfTyped);
    form.setValue('horizonDays', outlook.horizonDays, asIfTyped);
  };

  return (
    <>
      <CommodityField form={form} name="commodityId" hint={summary && levelHint} />
      {!!values.commodityId && <OutlookStarters commodityId={values.commodityId} onPick={startFrom} />}
      <ChoiceField
        form={form}
        name="forecastDirection"
        label={t('content.editor.direction')}
        options={FORECAST_DIRECTIONS.map((value) => ({
          value,
          label: t(`content.forecast.directions.${value}`),
          hue: DIRECTION_LOOKS[value].hue,
        }))}
      />
      <Row gap="md" align="flex-start">
        <NumberField grow form={form} name="forecastLow" label={t('content.editor.low')} {...priceProps(low)} />
        <NumberField grow form={form} name="forecastHigh" label={t('content.editor.high')} {...priceProps(high)} />
      </Row>
      {isAtOdds && <Notice kind="warning" message={t('content.editor.atOdds', { percent: FLAT_PERCENT })} />}
      <NumberField
        form={form}
        name="horizonDays"
        label={t('content.editor.horizon')}
        inputMode="numeric"
        suffix={t('content.editor.days')}
        hint={horizon ? t('content.editor.scoredOn', { day: format.day(dueDayOf(new Date(), horizon)) }) : undefined}
      />
      <Notice icon="lock" message={t('content.editor.willLock', { minutes: CALL_CORRECTION_MINUTES })} />
    </>
  );
}
