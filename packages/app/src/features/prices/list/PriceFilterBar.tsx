import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { PriceFilters } from './filters';

import { memo, useState } from 'react';
import { useStore } from '@nanostores/react';

import { useFormat, useT } from '../../../i18n';
import { today } from '../../../state';
import { CalendarSheet, ChipBar, FilterChip } from '../../../ui';
import { CommodityChip, MandiChip, StateChip } from '../../catalogue';
import { $priceFilters } from './filters';

interface PriceFilterBarProps {
  day: Day | undefined;
  onDay: (day: Day | undefined) => void;
}

export const PriceFilterBar = memo(function PriceFilterBar({ day, onDay }: PriceFilterBarProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const filters = useStore($priceFilters);
  const [isCalendarOpen, setCalendarOpen] = useState(false);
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
      <FilterChip
        label={t('common.date')}
        value={day && format.recentDay(day)}
        onPress={() => setCalendarOpen(true)}
        onClear={() => onDay(undefined)}
      />
      <CalendarSheet
        visible={isCalendarOpen}
        title={t('common.date')}
        value={day}
        max={today()}
        onPick={onDay}
        onClose={() => setCalendarOpen(false)}
      />
    </ChipBar>
  );
});
