import type { PeriodSummary } from '@tarazu/domain/books';
import type { Month } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { View } from 'react-native';

import { formatMonth } from '@tarazu/domain/format';
import { extentOf } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { makeStyles, radius, Row, space, Stack, Text, useTheme } from '#ui';
import { formatPaise } from '../shared/words';

const PLOT_HEIGHT = 96;
const MONTHS_IN_QUARTER = 3;

const SERIES = [
  { name: 'earned', hue: 'up' },
  { name: 'spent', hue: 'down' },
] as const;

/** The shape of the year. The table under it has the figures, so screen readers skip the bars. */
export function MonthBars({
  months,
  chosen,
}: {
  months: { month: Month; summary: PeriodSummary }[];
  chosen?: Month;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, language } = useWords();
  const tallest = extentOf(months.flatMap(({ summary }) => SERIES.map(({ name }) => summary[name]))).high;
  const heightOf = (paise: Paise): number => (paise > 0 ? Math.max(1, (paise / tallest) * PLOT_HEIGHT) : 0);

  return (
    <Stack aria-hidden gap="xs" style={styles.chart}>
      <Text variant="micro" align="right">
        {formatPaise(tallest)}
      </Text>
      <View style={styles.plot}>
        {months.map(({ month, summary }) => (
          <View key={month} style={[styles.month, month === chosen && styles.chosen]}>
            {SERIES.map(({ name, hue }) => (
              <View
                key={name}
                style={[styles.bar, { height: heightOf(summary[name]), backgroundColor: colors[hue] }]}
              />
            ))}
          </View>
        ))}
      </View>
      <Row gap="none">
        {months
          .filter((_, index) => index % MONTHS_IN_QUARTER === 0)
          .map(({ month }) => (
            <Text key={month} variant="micro" grow>
              {formatMonth(month, language)}
            </Text>
          ))}
      </Row>
      <Row gap="md" wrap>
        {SERIES.map(({ name, hue }) => (
          <Row key={name} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[hue] }]} />
            <Text variant="micro">{t(`books.summary.${name}`)}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { paddingHorizontal: space.lg, paddingBottom: space.md },
  plot: { flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    height: PLOT_HEIGHT,
  },
  chosen: { backgroundColor: colors.raised },
  bar: { width: '34%', maxWidth: 16, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  swatch: { width: space.sm, height: space.sm, borderRadius: radius.chip / 2 },
}));
