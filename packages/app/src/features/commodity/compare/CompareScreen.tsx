import type { ChartContent } from '@tarazu/chart';
import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { TextKey } from '#i18n';
import type { ComparedPair, Scale } from './PairRow';

import { useMemo, useState } from 'react';
import { useStore } from '@nanostores/react';
import { StyleSheet, View } from 'react-native';

import { compareLines, daysOfRange, INDEX_BASE, MAX_COMPARED, steadyLine, toIndex } from '@tarazu/domain/compare';
import { fromDayNumber } from '@tarazu/domain/format';
import { selectionKey } from '@tarazu/domain/prices';
import { useFormat, useT } from '#i18n';
import { refreshPrices } from '#queries/prices';
import { AsOf, EmptyState, FetchTrouble, Notice, Screen, Segmented, space, toast, useTheme } from '#ui';
import { AwaitingPrices } from '../chart/AwaitingPrices';
import { ChartPanel } from '../chart/ChartPanel';
import { $range, RangeBar } from '../chart/RangeBar';
import { lineColor, Readout } from '../chart/Readout';
import { useChartPrices } from '../chart/useChartPrices';
import { PairPicker } from './PairPicker';
import { PairRow, SCALES } from './PairRow';
import { readPairs } from './readPairs';
import { writePairs } from './writePairs';

function contentOf(compared: readonly ComparedPair[], scale: Scale, baseColor: string): ChartContent {
  const lines = compared.flatMap(({ line, base, color }) => (base ? { ...line, base, color } : []));
  if (scale === 'rupees') return { lines };
  return {
    valueAxis: 'index',
    lines: lines.map(({ base, ...line }) => ({ ...line, values: line.values.map((price) => toIndex(price, base)) })),
    references: [{ from: -Infinity, to: Infinity, value: INDEX_BASE, color: baseColor }],
  };
}

export default function CompareScreen({ params, setParams }: ScreenProps<'Compare'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const theme = useTheme();
  const range = useStore($range);
  const [scale, setScale] = useState<Scale>('index');
  const pairs = useMemo(() => readPairs(params.pairs), [params.pairs]);
  const { charts, unreachable, updatedAt, fetching, earlier, onRest } = useChartPrices(pairs, range === 'all');

  const { days, commonDay, compared } = useMemo(() => {
    const lines = pairs.map((pair, index) => {
      const chart = charts[index];
      return { pair, ...(chart ? steadyLine(chart, pair) : { days: [], values: [] }) };
    });
    const inRange = daysOfRange(range, lines);
    const comparison = inRange && compareLines(lines, inRange);
    return {
      days: inRange,
      commonDay: comparison?.commonDay ?? null,
      compared: lines.map(({ pair, ...line }, index): ComparedPair => {
        const awaited: TextKey = unreachable[index] ? 'states.errorTitle' : 'states.loading';
        const absence = charts[index] ? 'commodity.compare.noPrices' : awaited;
        return { pair, line, absence, color: lineColor(theme, index), base: comparison?.bases[index] ?? null };
      }),
    };
  }, [pairs, charts, unreachable, range, theme]);
  const content = useMemo(() => contentOf(compared, scale, theme.colors.text), [compared, scale, theme]);

  const dayName = (day: number): string => format.day(fromDayNumber(day));
  const show = (next: PriceSelection[]): void => setParams({ pairs: writePairs(next) });

  function add(pair: PriceSelection): void {
    if (pairs.map(selectionKey).includes(selectionKey(pair))) toast.info(t('commodity.compare.already'));
    else show([...pairs, pair]);
  }

  const renderPairs = (day: number | null): ReactElement[] =>
    compared.map((each) => (
      <PairRow
        key={selectionKey(each.pair)}
        {...each}
        day={day ?? days?.to}
        scale={scale}
        onRemove={() => show(pairs.filter((pair) => pair !== each.pair))}
      />
    ));

  const footer = pairs.length < MAX_COMPARED && <PairPicker onPick={add} />;
  if (pairs.length === 0) {
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="git-compare-arrows"
          title={t('commodity.compare.emptyTitle')}
          message={t('commodity.compare.emptyMessage')}
        />
      </Screen>
    );
  }

  const isIndexed = scale === 'index';
  const note =
    isIndexed && commonDay !== null ? t('commodity.compare.commonStart', { day: dayName(commonDay) }) : undefined;
  const scales = SCALES.map((value) => ({ value, label: t(`commodity.compare.${value}`) }));

  return (
    <Screen footer={footer} onRefresh={refreshPrices}>
      <FetchTrouble query={fetching} />
      <View style={styles.controls}>
        <Segmented inset label={t('commodity.compare.scale')} options={scales} value={scale} onChange={setScale} />
        <RangeBar />
      </View>
      {days ? (
        <>
          {isIndexed && commonDay === null && <Notice inset message={t('commodity.compare.ownStarts')} />}
          <ChartPanel
            content={content}
            range={days}
            earlier={earlier}
            onRest={onRest}
            describe={({ from, to }) => t('commodity.compare.summary', { from: dayName(from), to: dayName(to) })}
            renderAbove={(day) => <Readout day={dayName(day ?? days.to)} note={note} />}
            renderBelow={renderPairs}
          />
        </>
      ) : (
        <>
          {charts.includes(undefined) && <AwaitingPrices unreachable={unreachable} />}
          {renderPairs(null)}
        </>
      )}
      {!footer && <Notice inset message={t('commodity.compare.full', { count: MAX_COMPARED })} />}
      <AsOf time={updatedAt} onRefresh={refreshPrices} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: space.sm } });
