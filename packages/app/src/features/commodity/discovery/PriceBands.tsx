import type { Discovery } from '@tarazu/domain/discovery';
import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { ZERO_RUPEES } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { space, Text, tint, useTheme } from '#ui';

type Band = Discovery['bands'][number];

/** The longest bar leaves this much of its side for the count. */
const LONGEST_BAR_PERCENT = 65;
const PLAIN_BAR_OPACITY = 0.4;

interface BarProps {
  band: Band;
  bands: Band[];
  side: 'mandiPrices' | 'deals';
  median: Rupees | null;
}

/** Each side has its own scale, since a week has thousands of mandi prices and perhaps a dozen deals. */
function Bar({ band, bands, side, median }: BarProps): ReactElement {
  const color = useTheme().colors[side === 'deals' ? 'buy' : 'accent'];
  const count = band[side];
  const percent = (count / Math.max(...bands.map((each) => each[side]))) * LONGEST_BAR_PERCENT;
  const holdsMedian = median !== null && median >= (band.from ?? 0) && median < (band.to ?? Infinity);

  return (
    <View role="cell" style={[styles.side, side === 'mandiPrices' && styles.leftward]}>
      {count > 0 && (
        <>
          <View
            style={[
              styles.bar,
              { width: `${percent}%`, backgroundColor: holdsMedian ? color : tint(color, PLAIN_BAR_OPACITY) },
            ]}
          />
          <Text variant="micro" tone={holdsMedian ? 'strong' : 'muted'} bold={holdsMedian}>
            {formatNumber(count)}
          </Text>
        </>
      )}
    </View>
  );
}

/** A ladder of prices, dearest on top, with the mandis weighed on its left and the deals on its right. */
export function PriceBands({ discovery: { bands, mandiMedian, dealMedian } }: { discovery: Discovery }): ReactElement {
  const t = useT();

  function nameOf({ from, to }: Band): string {
    if (from === null) return t('commodity.discovery.under', { price: formatRupees(to ?? ZERO_RUPEES) });
    if (to === null) return t('commodity.discovery.over', { price: formatRupees(from) });
    return `${formatRupees(from)}–${formatNumber(to)}`;
  }

  return (
    <View role="table" aria-label={t('commodity.discovery.spread')} style={styles.ladder}>
      <View role="row" style={styles.rung}>
        <View role="columnheader" style={[styles.side, styles.leftward]}>
          <Text variant="caption" tone="accent" bold>
            {t('commodity.mandis')}
          </Text>
        </View>
        <View role="columnheader" style={styles.price}>
          <Text variant="caption" bold>
            {t('commodity.discovery.band')}
          </Text>
        </View>
        <View role="columnheader" style={styles.side}>
          <Text variant="caption" tone="buy" bold>
            {t('commodity.discovery.deals')}
          </Text>
        </View>
      </View>
      {[...bands].reverse().map((band) => (
        <View key={band.to} role="row" style={styles.rung}>
          <Bar band={band} bands={bands} side="mandiPrices" median={mandiMedian} />
          <View role="rowheader" style={styles.price}>
            <Text variant="caption" tone="strong" align="center">
              {nameOf(band)}
            </Text>
          </View>
          <Bar band={band} bands={bands} side="deals" median={dealMedian} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  rung: { flexDirection: 'row', alignItems: 'center', minHeight: 22 },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  leftward: { flexDirection: 'row-reverse' },
  price: { width: 124, alignItems: 'center' },
  bar: { minWidth: 2, height: 16, borderRadius: 2 },
});
