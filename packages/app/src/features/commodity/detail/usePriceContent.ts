import type { ChartContent } from '@tarazu/chart';
import type { PriceChart, PriceSummary } from '@tarazu/domain/prices';

import { useMemo } from 'react';
import { compact } from 'es-toolkit';

import { formatRupees, toDayNumber } from '@tarazu/domain/format';
import { useT } from '../../../i18n';
import { useTheme } from '../../../ui';
import { lineColor } from '../chart/Readout';

/** What Commodity Detail draws. */
export function usePriceContent(chart: PriceChart | undefined, summary: PriceSummary): ChartContent {
  const t = useT();
  const theme = useTheme();
  const { mandi, msp } = summary;

  return useMemo(() => {
    if (!chart) return { lines: [] };
    const { days } = chart;
    const color = lineColor(theme, 0);
    const supportPrice = msp && {
      from: toDayNumber(msp.effectiveFrom),
      to: Infinity,
      value: msp.price,
      color: theme.colors.warning,
      label: t('commodity.chart.msp', { price: formatRupees(msp.price) }),
    };
    return {
      lines: compact([
        { days, values: chart.modal, color },
        !mandi && { days, values: chart.level, color: lineColor(theme, 1) },
      ]),
      band: { days, lows: chart.min, highs: chart.max, color },
      bars: { days, values: chart.arrivals },
      references: compact([supportPrice]),
    };
  }, [chart, mandi, msp, theme, t]);
}
