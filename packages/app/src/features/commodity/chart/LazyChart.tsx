import type { ChartProps } from '@tarazu/chart';
import type { ReactElement } from 'react';

import { useMemo } from 'react';
import { View } from 'react-native';

import { useLanguage, useT } from '#i18n';
import { loadChart } from '#platform/chart';
import { useLazyCode } from '#queries/lazyCode';
import { Button, ErrorBoundary, Icon, makeStyles, radius, space, Text, useTheme } from '#ui';

function InPlaceOfChart({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  const t = useT();
  return (
    <View style={useStyles().blank}>
      <Icon name="chart-line" size={26} />
      <Text variant="caption" align="center">
        {message}
      </Text>
      {onRetry && <Button compact variant="plain" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

/** A phone has to load Skia and a font first, so nothing else on a screen waits for the chart. */
export function LazyChart(props: Omit<ChartProps, 'theme' | 'language'>): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { background, grid, text, strong } = useTheme().colors;
  const theme = useMemo(() => ({ background, grid, text, strongText: strong }), [background, grid, text, strong]);
  const { data: Chart, isFetching, refetch } = useLazyCode('chart', loadChart);

  if (isFetching) return <InPlaceOfChart message={t('commodity.chart.loading')} />;
  if (!Chart) return <InPlaceOfChart message={t('commodity.chart.notLoaded')} onRetry={refetch} />;
  return (
    <ErrorBoundary fallback={(redraw) => <InPlaceOfChart message={t('commodity.chart.cannotDraw')} onRetry={redraw} />}>
      <Chart {...props} theme={theme} language={language} />
    </ErrorBoundary>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blank: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    marginRight: space.md,
    padding: space.lg,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
