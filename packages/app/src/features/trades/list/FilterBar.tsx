import type { MarketFilters } from '@tarazu/domain/trades';
import type { ReactElement, ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { MARKET_SORTS, priceRangeSchema, quantityRangeSchema } from '@tarazu/domain/trades';
import { standardUnit } from '@tarazu/domain/units';
import { CommodityChip, DistrictChip, StateChip, useCommodity } from '#features/catalogue';
import { useT } from '#i18n';
import { ChipBar, PickerButton, Row, SearchBox, space, Stack } from '#ui';
import { RangeChip } from './RangeChip';

export interface FilterProps {
  filters: MarketFilters;
  onChange: (filters: MarketFilters) => void;
}

/** `action` stands beside the search box. */
export function FilterBar({ filters, onChange, action }: FilterProps & { action?: ReactNode }): ReactElement {
  const t = useT();
  const unit = standardUnit(useCommodity(filters.commodityId)?.unit ?? 'quintal');
  const { sort = 'newest' } = filters;
  const change = (changes: MarketFilters): void => onChange({ ...filters, ...changes });

  return (
    <>
      <Row gap="xs" style={styles.search}>
        <Stack grow>
          <SearchBox label={t('trades.list.search')} value={filters.q ?? ''} onChange={(q) => change({ q })} />
        </Stack>
        {action}
        <PickerButton
          icon="arrow-up-down"
          tone={sort === 'newest' ? 'strong' : 'accent'}
          label={`${t('trades.list.sort')}: ${t(`trades.sorts.${sort}`)}`}
          title={t('trades.list.sort')}
          options={MARKET_SORTS.map((value) => ({ value, label: t(`trades.sorts.${value}`) }))}
          value={sort}
          onChange={(chosen) => change({ sort: chosen })}
        />
      </Row>
      <ChipBar>
        <CommodityChip value={filters.commodityId} onChange={(commodityId) => change({ commodityId })} />
        <StateChip value={filters.state} onChange={(state) => change({ state, district: undefined })} />
        <DistrictChip state={filters.state} value={filters.district} onChange={(district) => change({ district })} />
        <RangeChip
          label={t('trades.terms.quantity')}
          suffix={t(`unitsShort.${unit}`)}
          write={formatNumber}
          range={{ min: filters.minQuantity, max: filters.maxQuantity }}
          onChange={({ min, max }) => change({ minQuantity: min, maxQuantity: max })}
          schema={quantityRangeSchema}
        />
        <RangeChip
          label={t('trades.terms.price')}
          suffix={`/${t(`unitsShort.${unit}`)}`}
          write={formatRupees}
          range={{ min: filters.minPrice, max: filters.maxPrice }}
          onChange={({ min, max }) => change({ minPrice: min, maxPrice: max })}
          schema={priceRangeSchema}
        />
      </ChipBar>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
});
