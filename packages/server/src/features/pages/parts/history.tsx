/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ChartContent, ChartTheme } from '@tarazu/chart/drawing';
import type { Rupees } from '@tarazu/domain/money';
import type { HistoryRow, PriceChart, SupportPrice } from '@tarazu/domain/prices';
import type { JSX } from 'preact';
import type { Visit } from '../page';

import { composeScene, drawStill, viewportOf } from '@tarazu/chart/drawing';
import { formatRupees, fromDayNumber, toDayNumber } from '@tarazu/domain/format';
import { extentOf } from '@tarazu/domain/money';
import { facts, mandiCount, shortDay } from '../wording';
import { Change, Section } from './blocks';
import { drawAsSvg } from './svgPen';

export const CHART_DAYS = 90;
export const HISTORY_ROWS = 10;

const THEME: ChartTheme = {
  background: 'var(--background)',
  grid: 'var(--grid)',
  text: 'var(--muted)',
  strongText: 'var(--strong)',
};

/** Drawn twice, because one picture scaled to both a phone and a laptop would scale its labels too. */
const SIZES = { narrow: { width: 328, height: 210 }, wide: { width: 660, height: 290 } };

interface ChartProps {
  visit: Visit;
  chart: PriceChart;
  /** One for each of the chart's days. */
  values: Rupees[];
  /** What those are. */
  caption: string;
  hasBand?: boolean;
  msp: SupportPrice | null;
}

export function ChartSection({ visit, chart, values, caption, hasBand, msp }: ChartProps): JSX.Element {
  const { t, language } = visit;
  const { days } = chart;
  const [from = 0, to = 0] = [days[0], days.at(-1)];
  if (from === to) return <></>;

  const color = 'var(--fill)';
  const content: ChartContent = {
    lines: [{ days, values, color }],
    band: hasBand ? { days, lows: chart.min, highs: chart.max, color } : undefined,
    references: msp
      ? [
          {
            from: toDayNumber(msp.effectiveFrom),
            to: Infinity,
            value: msp.price,
            color: 'var(--warning)',
            label: `${t('pages.msp')} ${formatRupees(msp.price)}`,
          },
        ]
      : [],
  };
  const period = [from, to].map((day) => shortDay(visit, fromDayNumber(day))).join(' – ');
  const { low, high } = extentOf(values);
  const label = t('pages.chart.spoken', { period, low: formatRupees(low), high: formatRupees(high) });
  return (
    <Section title={t('pages.chart.title')} hint={facts(period, caption)}>
      <figure>
        {Object.entries(SIZES).map(([name, size]) => {
          const scene = composeScene(content, { ...size, pixelRatio: 1, theme: THEME, language });
          return (
            <svg class={name} role="img" aria-label={label} viewBox={`0 0 ${size.width} ${size.height}`}>
              {drawAsSvg((pen) => drawStill({ scene, pen }, viewportOf({ from, to })))}
            </svg>
          );
        })}
      </figure>
    </Section>
  );
}

export function HistorySection({ visit, rows }: { visit: Visit; rows: HistoryRow[] }): JSX.Element {
  const { t } = visit;
  return (
    <Section title={t('pages.history')}>
      <div class="scroll" tabindex={0}>
        <table>
          <tr>
            {(['date', 'min', 'max', 'modal'] as const).map((column) => (
              <th scope="col">{t(`pages.${column}`)}</th>
            ))}
          </tr>
          {rows.map((row) => (
            <tr>
              <td>
                {shortDay(visit, row.date)} {row.level !== null && <small>{mandiCount(visit, row.mandiCount)}</small>}
              </td>
              <td>{formatRupees(row.minPrice)}</td>
              <td>{formatRupees(row.maxPrice)}</td>
              <td>
                <b>{formatRupees(row.modalPrice)}</b>
                <small>
                  <Change change={row.change} />
                </small>
              </td>
            </tr>
          ))}
        </table>
      </div>
    </Section>
  );
}
