import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { useT } from '#i18n';
import { makeStyles, Row, space, Stack, Text, tint } from '#ui';

const DOT = 10;

interface RangeLineProps {
  low: Rupees;
  high: Rupees;
  start: Rupees | null;
  end: Rupees | undefined;
}

/** A forecast's range on a line of prices, with where the level started and where it ended. */
export function RangeLine({ low, high, start, end }: RangeLineProps): ReactElement | null {
  const styles = useStyles();
  const t = useT();
  if (!start && !end) return null;

  const prices = compact([low, high, start, end]);
  const [least, most] = [Math.min(...prices), Math.max(...prices)];
  const margin = (most - least) / 10 || 1;
  const percentAlong = (price: Rupees): number => ((price - least + margin) / (most - least + 2 * margin)) * 100;
  const marks = compact([
    start && {
      price: start,
      style: styles.start,
      label: t('content.forecast.startedAt', { price: formatRupees(start) }),
    },
    end && { price: end, style: styles.end, label: t('content.forecast.endedAt', { price: formatRupees(end) }) },
  ]);

  return (
    <Stack gap="xs">
      <View aria-hidden style={styles.scale}>
        <View style={styles.line} />
        <View style={[styles.range, { left: `${percentAlong(low)}%`, right: `${100 - percentAlong(high)}%` }]} />
        {marks.map(({ price, style, label }) => (
          <View key={label} style={[styles.dot, style, styles.onScale, { left: `${percentAlong(price)}%` }]} />
        ))}
      </View>
      <Row wrap gap="none" style={styles.key}>
        {marks.map(({ style, label }) => (
          <Row key={label} gap="xs">
            <View style={[styles.dot, style]} />
            <Text variant="micro">{label}</Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scale: { height: 18, justifyContent: 'center' },
  line: { height: 1, backgroundColor: colors.outline },
  range: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.accent,
    backgroundColor: tint(colors.accent, 0.2),
  },
  dot: { width: DOT, height: DOT, borderWidth: 2, borderRadius: DOT / 2 },
  onScale: { position: 'absolute', marginLeft: -DOT / 2 },
  start: { borderColor: colors.text, backgroundColor: colors.background },
  end: { borderColor: colors.strong, backgroundColor: colors.strong },
  key: { columnGap: space.lg },
}));
