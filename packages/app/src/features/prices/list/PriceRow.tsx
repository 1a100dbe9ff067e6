import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { memo } from 'react';
import { View } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { router } from '#state';
import { makeStyles, PriceChange, space, Text, Touchable } from '#ui';
import { namesOfPrice } from '../naming';

const COLUMNS = [
  'prices.entry.minPrice',
  'prices.entry.maxPrice',
  'prices.entry.modalPrice',
  'prices.change',
  'common.date',
] as const;

interface PriceRowProps {
  price: LatestPrice;
  /** The district and state, in the reader's language. */
  place: string;
  /** In a list of one commodity it is the mandi that tells rows apart. */
  leadsWithMandi: boolean;
  /** A row of the previous filter, standing in while the new ones load. */
  isStale: boolean;
  /** Under `PriceColumnHeads`, where the screen has room. */
  inColumns: boolean;
}

export function PriceColumnHeads(): ReactElement {
  const styles = useStyles();
  const t = useT();
  return (
    <View aria-hidden style={[styles.row, styles.line]}>
      <View style={styles.names} />
      {COLUMNS.map((column) => (
        <Text key={column} variant="caption" align="right" style={styles.cell}>
          {t(column)}
        </Text>
      ))}
    </View>
  );
}

export const PriceRow = memo(function PriceRow({
  price,
  place,
  leadsWithMandi,
  isStale,
  inColumns,
}: PriceRowProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const { commodityId, mandiId, variety, unit } = price;
  const names = namesOfPrice(price, t, useLanguage());
  const produce = joinFacts(names.commodity, names.variety);
  const [min, max] = [formatRupees(price.minPrice), formatRupees(price.maxPrice)];

  const title = (
    <Text bold numberOfLines={2}>
      {leadsWithMandi ? names.mandi : produce}
    </Text>
  );
  const subtitle = (
    <Text variant="caption" numberOfLines={2}>
      <Text variant="caption" tone="strong">
        {leadsWithMandi ? produce : names.mandi}
      </Text>
      {` · ${place}`}
    </Text>
  );
  const modal = (
    <Text variant="heading" style={styles.whole}>
      {unit === 'quintal' ? formatRupees(price.modalPrice) : format.price(price.modalPrice, unit)}
    </Text>
  );
  const change = <PriceChange rupees={price.change} variant="caption" />;
  const day = (
    <Text variant="caption" style={styles.whole}>
      {format.recentDay(price.date)}
    </Text>
  );

  return (
    <Touchable
      testID="price-row"
      style={[styles.row, isStale && styles.stale]}
      onPress={() => router.open('CommodityDetail', { commodityId, mandiId, variety: variety ?? '' })}
    >
      {inColumns ? (
        <View style={styles.line}>
          <View style={styles.names}>
            {title}
            {subtitle}
          </View>
          <Text tone="muted" align="right" style={styles.cell}>
            {min}
          </Text>
          <Text tone="muted" align="right" style={styles.cell}>
            {max}
          </Text>
          <View style={styles.cell}>{modal}</View>
          <View style={styles.cell}>{change}</View>
          <View style={styles.cell}>{day}</View>
        </View>
      ) : (
        <>
          <View style={styles.line}>
            {title}
            {modal}
          </View>
          <View style={styles.line}>
            {subtitle}
            {change}
          </View>
          <View style={styles.line}>
            <Text variant="caption">{t('prices.range', { min, max })}</Text>
            {day}
          </View>
        </>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  whole: { flexShrink: 0 },
  names: { flex: 1 },
  cell: { width: 88, alignItems: 'flex-end' },
  stale: { opacity: 0.5 },
}));
