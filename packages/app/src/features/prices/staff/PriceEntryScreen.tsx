import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { labelKey, MAX_VARIETY_LENGTH, PERIOD_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { CommodityField } from '#features/catalogue';
import { joinFacts, useLanguage, useT } from '#i18n';
import { useMandiSeries } from '#queries/priceEntries';
import { useToday } from '#state';
import { DateField, Row, Screen, Stack, SubmitButton, TextField, useLeaveGuard } from '#ui';
import { namesOfPrice } from '../naming';
import { FigureFields } from './FigureFields';
import { OwnMandiField } from './OwnMandiField';
import { RecentEntries } from './RecentEntries';
import { SeriesChips } from './SeriesChips';
import { useEntryForm } from './useEntryForm';

export default function PriceEntryScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const form = useEntryForm();
  useLeaveGuard(form);
  const [mandiId, commodityId, typedVariety, date] = form.watch(['mandiId', 'commodityId', 'variety', 'date']);
  const variety = typedVariety ?? '';

  const known = useMandiSeries(mandiId);
  const awaited = known.filter(
    (series) => series.date < date && series.date >= spanEndingOn(date, PERIOD_DAYS.month).from,
  );
  const ofCommodity = known.filter((series) => series.commodityId === commodityId);
  const isKnownVariety = ofCommodity.some((series) => labelKey(series.variety ?? '') === labelKey(variety));

  const labelOf = (series: LatestPrice): string =>
    joinFacts(namesOfPrice(series, t, language).commodity, series.variety);
  const pick = (series: LatestPrice): void => {
    form.setValue('commodityId', series.commodityId, { shouldValidate: true });
    form.setValue('variety', series.variety);
    form.setFocus('minPrice');
  };

  return (
    <Screen footer={<SubmitButton form={form} label={t('prices.entry.save')} />}>
      <Stack padded>
        <Row align="flex-start">
          <OwnMandiField grow form={form} name="mandiId" />
          <DateField grow short form={form} name="date" label={t('common.date')} max={today} />
        </Row>
        <SeriesChips
          title={t('prices.entry.awaited', { count: awaited.length })}
          series={awaited}
          labelOf={labelOf}
          onPick={pick}
        />
        <Row align="flex-start">
          <CommodityField grow form={form} name="commodityId" onPick={() => form.setValue('variety', null)} />
          <TextField
            grow
            optional
            form={form}
            name="variety"
            label={t('prices.variety')}
            maxLength={MAX_VARIETY_LENGTH}
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => form.focus('minPrice')}
          />
        </Row>
        {!isKnownVariety && (
          <SeriesChips
            title={t('prices.entry.knownVarieties')}
            series={ofCommodity}
            labelOf={(series) => series.variety ?? t('prices.entry.noVariety')}
            onPick={pick}
          />
        )}
        <FigureFields form={form} />
      </Stack>
      <RecentEntries />
    </Screen>
  );
}
