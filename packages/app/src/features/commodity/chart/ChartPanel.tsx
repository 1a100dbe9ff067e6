import type { ChartContent, ChartHandle, DayRange } from '@tarazu/chart';
import type { ReactElement, ReactNode } from 'react';
import type { EarlierPrices } from './useChartPrices';

import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { useT } from '#i18n';
import { Badge, IconButton, makeStyles, space, useIsWide } from '#ui';
import { LazyChart } from './LazyChart';

const HEIGHT = 232;
const WIDE_HEIGHT = 380;

interface ChartPanelProps {
  /** This, `range` and `onRest` must be memoised. */
  content: ChartContent;
  range: DayRange;
  onRest?: (shown: DayRange) => void;
  /** Tells a screen reader what these days hold. */
  describe: (shown: DayRange) => string;
  /** Figures above and below the chart, for the crosshair's day if there is one. */
  renderAbove: (day: number | null) => ReactNode;
  renderBelow?: (day: number | null) => ReactNode;
  earlier?: EarlierPrices;
  /** Dims what is about to be replaced. */
  isOutdated?: boolean;
}

/** A chart with its controls and the figures that follow its crosshair, so that only this much renders as it moves. */
export function ChartPanel({
  content,
  range,
  onRest,
  describe,
  renderAbove,
  renderBelow,
  earlier,
  isOutdated,
}: ChartPanelProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const height = useIsWide() ? WIDE_HEIGHT : HEIGHT;
  const chart = useRef<ChartHandle>(null);
  const [day, setDay] = useState<number | null>(null);

  const home = { range, shown: range };
  const [view, setView] = useState(home);
  if (view.range.from !== range.from || view.range.to !== range.to) setView(home);
  const hasMoved = view.shown.from !== range.from || view.shown.to < range.to;
  const summary = useMemo(() => describe(view.shown), [describe, view.shown]);

  const rest = useCallback(
    (shown: DayRange) => {
      setView((previous) => ({ ...previous, shown }));
      onRest?.(shown);
    },
    [onRest],
  );

  function reset(): void {
    chart.current?.reset();
    setView(home);
  }

  return (
    <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      {renderAbove(day)}
      <View style={[styles.chart, { height }]}>
        <LazyChart ref={chart} content={content} range={range} summary={summary} onCrosshair={setDay} onRest={rest} />
        <View style={styles.controls}>
          {hasMoved && (
            <IconButton icon="rotate-ccw" label={t('commodity.chart.reset')} onPress={reset} style={styles.floating} />
          )}
          {earlier && (
            <View aria-live="polite" style={styles.status}>
              {earlier === 'loading' ? (
                <Badge label={t('commodity.chart.loadingEarlier')} />
              ) : (
                <Badge hue="warning" icon="cloud-off" label={t('commodity.chart.earlierMissing')} />
              )}
            </View>
          )}
        </View>
      </View>
      {renderBelow?.(day)}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { marginLeft: space.lg, marginRight: space.xs },
  controls: {
    position: 'absolute',
    bottom: space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    pointerEvents: 'box-none',
  },
  outdated: { opacity: 0.5 },
  floating: { borderWidth: 1, borderColor: colors.hairline, backgroundColor: colors.raised },
  status: { flexShrink: 1, backgroundColor: colors.background },
}));
