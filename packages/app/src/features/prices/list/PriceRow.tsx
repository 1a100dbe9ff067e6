import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { memo } from 'react';
import { View } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { likelyKm, NEAR_KM } from '@tarazu/domain/prices';
import { useDistance, usePlaceName } from '#features/catalogue';
import { joinFacts, useT, useWords } from '#i18n';
import { router } from '#state';
import { makeStyles, PriceChange, space, Text, TOUCH_TARGET, Touchable, useIsWide } from '#ui';
import { CropTile } from '#ui/crops';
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
  /** What the rows around it share, and so need not say. */
  within?: 'commodity' | 'mandi';
  /** A row of the previous filter, standing in while the new ones load. */
  isStale?: boolean;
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

export const PriceRow = memo(function PriceRow({ price, within, isStale }: PriceRowProps): ReactElement {
  const styles = useStyles();
  const { t, format, language } = useWords();
  const inColumns = useIsWide();
  const distance = useDistance();
  const placeName = usePlaceName();
  const { commodityId, mandiId, variety, unit } = price;
  const names = namesOfPrice(price, t, language);
  const [min, max] = [formatRupees(price.minPrice), formatRupees(price.maxPrice)];
  const day = format.recentDay(price.date);

  // A mandi further off may be unknown to the reader, or have a namesake.
  const isFar = within !== 'mandi' && likelyKm(price) > NEAR_KM;
  const place = isFar && placeName(price.state, price.mandiName.startsWith(price.district) ? null : price.district);
  const where = within !== 'mandi' && joinFacts(distance(price), place);
  const hasPlaceLine = isFar || inColumns;
  const after = joinFacts(names.variety, !within && names.mandi);

  const title = (
    <Text numberOfLines={2} grow={!inColumns}>
      <Text bold>{within === 'commodity' ? names.mandi : names.commodity}</Text>
      {!!after && ` · ${after}`}
    </Text>
  );
  const placeLine = hasPlaceLine && !!where && <Text variant="micro">{where}</Text>;
  const modal = (
    <Text variant="heading" style={styles.modal}>
      {unit === 'quintal' ? formatRupees(price.modalPrice) : format.price(price.modalPrice, unit)}
    </Text>
  );
  const change = <PriceChange rupees={price.change} variant={inColumns ? 'caption' : 'micro'} />;

  return (
    <Touchable
      testID="price-row"
      style={[styles.row, styles.line, isStale && styles.stale]}
      onPress={() => router.open('CommodityDetail', { commodityId, mandiId, variety: variety ?? '' })}
    >
      {within !== 'commodity' && <CropTile name={price.commodityName} category={price.category} />}
      {inColumns ? (
        <>
          <View style={styles.names}>
            {title}
            {placeLine}
          </View>
          <Text tone="muted" align="right" style={styles.cell}>
            {min}
          </Text>
          <Text tone="muted" align="right" style={styles.cell}>
            {max}
          </Text>
          <View style={styles.cell}>{modal}</View>
          <View style={styles.cell}>{change}</View>
          <Text variant="caption" align="right" style={styles.cell}>
            {day}
          </Text>
        </>
      ) : (
        <View style={styles.names}>
          <View style={styles.line}>
            {title}
            {modal}
          </View>
          <View style={styles.line}>
            <Text variant="micro" grow>
              {joinFacts(!hasPlaceLine && where, day, t('prices.range', { min, max }))}
            </Text>
            {change}
          </View>
          {placeLine}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  modal: { flexShrink: 0, lineHeight: 23 },
  names: { flex: 1 },
  cell: { width: 88, alignItems: 'flex-end' },
  stale: { opacity: 0.5 },
}));
