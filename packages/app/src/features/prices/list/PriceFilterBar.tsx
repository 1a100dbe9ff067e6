import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { PriceFilters } from '#queries/prices';

import { memo } from 'react';

import { CommodityChip, MandiChip, StateChip } from '#features/catalogue';
import { ChipBar, DayChip } from '#ui';

interface PriceFilterBarProps {
  filters: PriceFilters;
  onFilters: (filters: PriceFilters) => void;
  day: Day | undefined;
  onDay: (day: Day | undefined) => void;
}

export const PriceFilterBar = memo(function PriceFilterBar({
  filters,
  onFilters,
  day,
  onDay,
}: PriceFilterBarProps): ReactElement {
  const change = (changes: PriceFilters): void => onFilters({ ...filters, ...changes });

  return (
    <ChipBar>
      <CommodityChip value={filters.commodityId} onChange={(commodityId) => change({ commodityId })} />
      <StateChip
        value={filters.state}
        onChange={(state) => change({ state, mandiId: state && state !== filters.state ? undefined : filters.mandiId })}
      />
      <MandiChip
        value={filters.mandiId}
        state={filters.state}
        commodityId={filters.commodityId}
        onChange={(mandiId) => change({ mandiId })}
      />
      <DayChip value={day} onPick={onDay} onClear={() => onDay(undefined)} />
    </ChipBar>
  );
});
