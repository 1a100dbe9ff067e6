import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { PriceFilters } from '#queries/prices';

import { memo } from 'react';
import { useStore } from '@nanostores/react';

import { CommodityChip, MandiChip, StateChip } from '#features/catalogue';
import { ChipBar, DayChip } from '#ui';
import { $priceFilters } from './filters';

interface PriceFilterBarProps {
  day: Day | undefined;
  onDay: (day: Day | undefined) => void;
}

export const PriceFilterBar = memo(function PriceFilterBar({ day, onDay }: PriceFilterBarProps): ReactElement {
  const filters = useStore($priceFilters);
  const change = (changes: PriceFilters): void => $priceFilters.set({ ...filters, ...changes });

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
