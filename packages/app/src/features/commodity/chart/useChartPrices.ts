import type { DayRange } from '@tarazu/chart';
import type { PriceChart, PriceSelection } from '@tarazu/domain/prices';
import type { PriceCharts } from '#queries/prices';

import { useCallback, useMemo, useState } from 'react';

import { usePriceCharts } from '#queries/prices';

/** Why prices that the chart should be showing are not on it. */
export type EarlierPrices = 'loading' | 'unreachable' | undefined;

interface ChartPrices extends PriceCharts {
  earlier: EarlierPrices;
  /** Give it the days in view. It fetches the whole history once another pan would run out of prices. */
  onRest: (shown: DayRange) => void;
}

/** Recent prices first, which is all that most visits need, and the whole history on demand. */
export function useChartPrices(selections: readonly PriceSelection[], needsWhole: boolean): ChartPrices {
  const [hasPannedFar, setPannedFar] = useState(false);
  const wantsWhole = needsWhole || hasPannedFar;

  const recent = usePriceCharts(selections, 'recent');
  const isWanted = recent.charts.map((chart) => wantsWhole && !!chart?.earlier);
  const whole = usePriceCharts(selections, 'whole', isWanted);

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
