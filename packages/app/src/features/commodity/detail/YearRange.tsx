import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { View } from 'react-native';

import { daysBetween } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { useWords } from '#i18n';
import { makeStyles, Row, space, Text } from '#ui';

const MARKER = 12;

/** Over fewer days than this the chart says it all. */
const MIN_DAYS = 60;
/** A year, allowing for an off season. */
const YEAR_DAYS = 330;

interface YearRangeProps {
  low: Rupees;
  high: Rupees;
  price: Rupees;
  /** The days that the prices span. */
  from: Day | undefined;
  to: Day;
}

/** Where the price stands between the year's lowest and highest. */
export function YearRange({ low, high, price, to, from = to }: YearRangeProps): ReactElement | null {
  const styles = useStyles();
  const { t, format } = useWords();
  const days = daysBetween(from, to);
  if (days < MIN_DAYS) return null;

  const label =
    days < YEAR_DAYS
      ? t('commodity.performance.rangeSince', { day: format.day(from) })
      : t('commodity.performance.yearRange');
  const percent = high > low ? ((price - low) / (high - low)) * 100 : 50;

  return (
    <View role="group" aria-label={label} style={styles.range}>
      <Text variant="caption">{label}</Text>
      <Row gap="md">
        <Text variant="label">{formatRupees(low)}</Text>
        <View style={styles.track}>
          <View style={[styles.marker, { left: `${percent}%` }]} />
        </View>
        <Text variant="label">{formatRupees(high)}</Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  range: { paddingHorizontal: space.lg, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.hairline },
  track: { flex: 1, height: 4, justifyContent: 'center', borderRadius: 2, backgroundColor: colors.raised },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderRadius: MARKER / 2,
    backgroundColor: colors.accent,
  },
}));
