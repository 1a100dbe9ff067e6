import type { ChartContent, ChartForecast, ChartReference } from '@tarazu/chart';
import type { Rupees } from '@tarazu/domain/money';
import type { PriceChart, PriceSelection } from '@tarazu/domain/prices';

import { useMemo } from 'react';
import { compact } from 'es-toolkit';

import { MAX_COMPARED } from '@tarazu/domain/compare';
import { formatRupees, toDayNumber } from '@tarazu/domain/format';
import { useT } from '#i18n';
import { useCurrentForecast } from '#queries/content';
import { useSupportPricesOf } from '#queries/supportPrices';
import { useTheme } from '#ui';
import { lineColor } from '../chart/Readout';

/** A forecast is of the all-India level. Ahead of one mandi's or variety's price, it would foretell a false move. */
function useForecastAhead(
  { commodityId, mandiId, variety }: PriceSelection,
  lastDay: number | undefined,
): ChartForecast<Rupees> | undefined {
  const label = useT()('commodity.chart.forecast');
  const color = lineColor(useTheme(), 1);
  const { forecastLow: low, forecastHigh: high, dueOn } = useCurrentForecast(commodityId) ?? {};
  const applies = mandiId === undefined && variety === undefined;

  return useMemo(() => {
    if (!applies || !lastDay || !low || !high || !dueOn || toDayNumber(dueOn) <= lastDay) return undefined;
    return { from: lastDay + 1, to: toDayNumber(dueOn), low, high, color, label };
  }, [applies, lastDay, low, high, dueOn, color, label]);
}

/** Each season's support price holds until the next one starts. */
function useSupportPriceSteps(commodityId: string): ChartReference<Rupees>[] | undefined {
  const t = useT();
  const color = useTheme().colors.warning;
  const latestFirst = useSupportPricesOf(commodityId);

  return useMemo(
    () =>
      latestFirst?.map(({ effectiveFrom, price }, index) => {
        const next = latestFirst[index - 1];
        const to = next ? toDayNumber(next.effectiveFrom) - 1 : Infinity;
        const label = t('commodity.chart.msp', { price: formatRupees(price) });
        return { from: toDayNumber(effectiveFrom), to, value: price, color, label };
      }),
    [latestFirst, color, t],
  );
}

/** What Commodity Detail draws. */
export function usePriceContent(chart: PriceChart | undefined, selection: PriceSelection): ChartContent {
  const theme = useTheme();
  const isAllIndia = !selection.mandiId;
  const forecast = useForecastAhead(selection, chart?.days.at(-1));
  const references = useSupportPriceSteps(selection.commodityId);

  return useMemo(() => {
    if (!chart) return { lines: [] };
    const { days } = chart;
    const bars = { days, values: chart.arrivals };
    // One line through several varieties would leap whenever another of them happened to be priced.
    if (chart.varieties) {
      const lines = chart.varieties
        .slice(0, MAX_COMPARED)
        .map((line, index) => ({ days: line.days, values: line.modal, color: lineColor(theme, index) }));
      return { lines, bars, references };
    }
    const color = lineColor(theme, 0);
    return {
      lines: compact([
        { days, values: chart.modal, color },
        isAllIndia && { days, values: chart.level, color: lineColor(theme, 1) },
      ]),
      band: { days, lows: chart.min, highs: chart.max, color },
      bars,
      references,
      forecast,
    };
  }, [chart, isAllIndia, references, forecast, theme]);
}
