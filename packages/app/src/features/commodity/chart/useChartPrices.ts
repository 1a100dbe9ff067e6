import type { UseQueryResult } from '@tanstack/react-query';
import type { DayRange } from '@tarazu/chart';
import type { PriceChart, PriceSelection } from '@tarazu/domain/prices';

import { useCallback, useMemo, useState } from 'react';
import { useQueries } from '@tanstack/react-query';
import { minBy } from 'es-toolkit';

import { chartQuery } from '../queries';

/** Why prices that the chart should be showing are not on it. */
export type EarlierPrices = 'loading' | 'unreachable' | undefined;

export interface ChartPrices {
  /** For each selection, as much of its history as has come. */
  charts: (PriceChart | undefined)[];
  /** For each selection, whether its recent prices could not be fetched. */
  unreachable: boolean[];
  /** When the oldest of them was fetched. */
  updatedAt: number | undefined;
  earlier: EarlierPrices;
  /** Give it the days in view. It fetches the whole history once another pan would run out of prices. */
  onRest: (shown: DayRange) => void;
}

function combine(queries: UseQueryResult<PriceChart>[]): Omit<ChartPrices, 'earlier' | 'onRest'> {
  return {
    charts: queries.map((query) => query.data),
    unreachable: queries.map((query) => !query.data && (query.isPaused || query.isError)),
    updatedAt: minBy(
      queries.filter((query) => query.data),
      (query) => query.dataUpdatedAt,
    )?.dataUpdatedAt,
  };
}

/** Recent prices first, which is all that most visits need, and the whole history on demand. */
export function useChartPrices(selections: readonly PriceSelection[], needsWhole: boolean): ChartPrices {
  const [hasPannedFar, setPannedFar] = useState(false);
  const wantsWhole = needsWhole || hasPannedFar;

  const recent = useQueries({ combine, queries: selections.map((selection) => chartQuery(selection, 'recent')) });
  const isWanted = recent.charts.map((chart) => wantsWhole && !!chart?.earlier);
  const whole = useQueries({
    combine,
    queries: selections.map((selection, index) => ({ ...chartQuery(selection, 'whole'), enabled: isWanted[index] })),
  });

  const charts = useMemo(
    () => recent.charts.map((chart, index) => (wantsWhole && chart?.earlier ? (whole.charts[index] ?? chart) : chart)),
    [recent.charts, whole.charts, wantsWhole],
  );

  const onRest = useCallback(
    ({ from, to }: DayRange) => {
      const runsOut = (chart?: PriceChart): boolean => !!chart?.earlier && from - (chart.days[0] ?? from) < to - from;
      if (recent.charts.some(runsOut)) setPannedFar(true);
    },
    [recent.charts],
  );

  let earlier: EarlierPrices;
  if (isWanted.some((wanted, index) => wanted && !whole.charts[index])) {
    earlier = whole.unreachable.includes(true) ? 'unreachable' : 'loading';
  }
  return { ...recent, charts, earlier, onRest };
}
