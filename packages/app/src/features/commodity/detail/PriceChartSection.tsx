import type { DayRange } from '@tarazu/chart';
import type { PriceChart, PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { Format, Translate } from '#i18n';
import type { ReadoutFigure } from '../chart/Readout';

import { useState } from 'react';
import { useStore } from '@nanostores/react';
import { compact } from 'es-toolkit';

import { daysOfRange, MAX_COMPARED } from '@tarazu/domain/compare';
import { formatRupees, fromDayNumber } from '@tarazu/domain/format';
import { extentOf } from '@tarazu/domain/money';
import { varietyName } from '#features/prices';
import { joinFacts, useFormat, useT, useWords } from '#i18n';
import { useTheme } from '#ui';
import { AwaitingPrices } from '../chart/AwaitingPrices';
import { ChartPanel } from '../chart/ChartPanel';
import { $range, RangeBar } from '../chart/RangeBar';
import { lineColor, Readout } from '../chart/Readout';
import { useChartPrices } from '../chart/useChartPrices';
import { usePriceContent } from './usePriceContent';

function describePrices(
  { days, modal }: Pick<PriceChart, 'days' | 'modal'>,
  shown: DayRange,
  t: Translate,
  format: Format,
): string {
  const points = modal
    .map((price, index) => ({ price, day: days[index] ?? NaN }))
    .filter(({ day }) => day >= shown.from && day <= shown.to);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return t('commodity.chart.summaryEmpty');

  const { low, high } = extentOf(points.map(({ price }) => price));
  return t('commodity.chart.summary', {
    count: points.length,
    from: format.day(fromDayNumber(first.day)),
    to: format.day(fromDayNumber(last.day)),
    first: formatRupees(first.price),
    last: formatRupees(last.price),
    low: formatRupees(low),
    high: formatRupees(high),
  });
}

function DayReadout({ chart, day, isAllIndia }: { chart: PriceChart; day: number; isAllIndia: boolean }): ReactElement {
  const { t, format, language } = useWords();
  const theme = useTheme();
  const index = chart.days.lastIndexOf(day);
  const [arrivals, mandiCount] = [chart.arrivals[index], chart.mandiCount[index]];
  const varietyCount = chart.varieties?.length ?? 0;

  const note = joinFacts(
    isAllIndia && !!mandiCount && t('commodity.mandiCount', { count: mandiCount }),
    varietyCount > MAX_COMPARED && t('commodity.chart.someVarieties', { shown: MAX_COMPARED, count: varietyCount }),
    arrivals != null && t('commodity.arrivalsOf', { quantity: format.quantity(arrivals, 'tonne') }),
  );
  const figures: ReadoutFigure[] = compact([
    { label: t('commodity.min'), rupees: chart.min[index] },
    {
      label: t(isAllIndia ? 'commodity.spot' : 'commodity.modal'),
      rupees: chart.modal[index],
      color: lineColor(theme, 0),
    },
    { label: t('commodity.max'), rupees: chart.max[index] },
    isAllIndia && { label: t('commodity.level'), rupees: chart.level[index], color: lineColor(theme, 1) },
  ]);
  const ofVarieties = chart.varieties?.slice(0, MAX_COMPARED).map((line, order) => ({
    label: varietyName(line, t, language),
    rupees: line.modal[line.days.indexOf(day)],
    color: lineColor(theme, order),
  }));
  return <Readout day={format.day(fromDayNumber(day))} note={note} figures={ofVarieties ?? figures} />;
}

export function PriceChartSection({ selection }: { selection: PriceSelection }): ReactElement {
  const t = useT();
  const format = useFormat();
  const range = useStore($range);
  const {
    charts: [loaded],
    unreachable,
    earlier,
    onRest,
  } = useChartPrices([selection], range === 'all');

  // The previous mandi's chart stays, dimmed, while the next one loads.
  const [chart, setChart] = useState(loaded);
  if (loaded && loaded !== chart) setChart(loaded);

  const content = usePriceContent(chart, selection);
  const days = chart && daysOfRange(range, [chart]);

  return (
    <>
      <RangeBar />
      {chart && days && !unreachable.includes(true) ? (
        <ChartPanel
          content={content}
          range={days}
          earlier={earlier}
          isOutdated={!loaded}
          onRest={onRest}
          describe={(shown) => describePrices(chart.varieties?.[0] ?? chart, shown, t, format)}
          renderAbove={(day) => <DayReadout chart={chart} day={day ?? days.to} isAllIndia={!selection.mandiId} />}
        />
      ) : (
        <AwaitingPrices unreachable={unreachable} />
      )}
    </>
  );
}
