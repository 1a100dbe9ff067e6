import type { ChartContent } from '@tarazu/chart';
import type { Season } from '@tarazu/domain/compare';
import type { ReactElement } from 'react';
import type { Column } from '#ui';
import type { EarlierPrices } from '../chart/useChartPrices';

import { useMemo, useState } from 'react';
import { range, without } from 'es-toolkit';

import { MAX_COMPARED, priceOn, SEASON_DAYS } from '@tarazu/domain/compare';
import { formatDayMonth, formatMonth, formatRupees, fromDayNumber, NO_VALUE } from '@tarazu/domain/format';
import { wholeRupees } from '@tarazu/domain/money';
import { useLanguage, useT } from '#i18n';
import { Chip, ChipBar, Notice, Section, Table, useTheme } from '#ui';
import { ChartPanel } from '../chart/ChartPanel';
import { lineColor, Readout } from '../chart/Readout';

const YEARS_AT_FIRST = 3;
/** Stepping this many days from 1 January lands once in each month. */
const MONTH_STRIDE = 31;

function MonthTable({ seasons }: { seasons: readonly Season[] }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const title = t('commodity.seasonal.months');
  const columns: Column<number>[] = [
    {
      title: t('commodity.seasonal.month'),
      render: (month) => formatMonth(fromDayNumber(SEASON_DAYS.from + month * MONTH_STRIDE), language),
    },
    ...seasons.map(({ year, months }): Column<number> => ({
      title: String(year),
      align: 'right',
      flex: 1.2,
      render: (month) => (months[month] ? formatRupees(wholeRupees(months[month])) : NO_VALUE),
    })),
  ];
  return (
    <Section title={title} hint={t('commodity.seasonal.monthsHint')}>
      <Table alwaysTable label={title} columns={columns} items={range(12)} keyOf={String} />
    </Section>
  );
}

export function Seasons({ seasons, earlier }: { seasons: readonly Season[]; earlier: EarlierPrices }): ReactElement {
  const t = useT();
  const theme = useTheme();
  const language = useLanguage();
  const [picked, setPicked] = useState<number[]>();

  const shown = useMemo(
    () => (picked ? seasons.filter(({ year }) => picked.includes(year)) : seasons.slice(0, YEARS_AT_FIRST)),
    [seasons, picked],
  );
  const years = shown.map(({ year }) => year);
  const content = useMemo(
    (): ChartContent => ({
      dayAxis: 'seasonal',
      lines: shown.map(({ days, values }, index) => ({
        days,
        values,
        color: lineColor(theme, index),
        muted: index > 0,
      })),
    }),
    [shown, theme],
  );

  /** One year always stays, and on a full chart the earliest gives way. */
  function toggle(year: number): void {
    if (!years.includes(year)) setPicked([...years.slice(0, MAX_COMPARED - 1), year]);
    else if (years.length > 1) setPicked(without(years, year));
  }

  function renderReadout(crosshair: number | null): ReactElement {
    const day = crosshair ?? shown[0]?.days.at(-1) ?? SEASON_DAYS.to;
    const figures = shown.map((season, index) => ({
      label: String(season.year),
      rupees: priceOn(season, day)?.value,
      color: lineColor(theme, index),
    }));
    return <Readout day={formatDayMonth(fromDayNumber(day), language)} figures={figures} />;
  }

  return (
    <>
      <ChipBar>
        {seasons.map(({ year }) => (
          <Chip key={year} label={String(year)} selected={years.includes(year)} onPress={() => toggle(year)} />
        ))}
      </ChipBar>
      <ChartPanel
        content={content}
        range={SEASON_DAYS}
        earlier={earlier}
        describe={() => t('commodity.seasonal.summary', { years: years.join(', ') })}
        renderAbove={renderReadout}
      />
      {seasons.length === 1 && !earlier && <Notice inset message={t('commodity.seasonal.oneYear')} />}
      <MonthTable seasons={shown} />
    </>
  );
}
