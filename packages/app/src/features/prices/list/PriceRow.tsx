import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { memo } from 'react';
import { View } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { useFormat, useLanguage, useT } from '../../../i18n';
import { router } from '../../../state';
import { Change, makeStyles, space, Text, Touchable } from '../../../ui';
import { dotted, namesOfPrice } from '../naming';

interface PriceRowProps {
  price: LatestPrice;
  /** The district and state, in the reader's language. */
  place: string;
  /** In a list of one commodity it is the mandi that tells rows apart. */
  leadsWithMandi: boolean;
  /** A row of the previous filter, standing in while the new ones load. */
  isStale: boolean;
}

export const PriceRow = memo(function PriceRow({ price, place, leadsWithMandi, isStale }: PriceRowProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const names = namesOfPrice(price, t, useLanguage());
  const { commodityId, mandiId, variety, modalPrice, unit } = price;

  return (
    <Touchable
      testID="price-row"
      style={[styles.row, isStale && styles.stale]}
      onPress={() => router.open('CommodityDetail', { commodityId, mandiId, variety: variety ?? '' })}
    >
      <View style={styles.line}>
        <Text bold grow numberOfLines={2}>
          {leadsWithMandi ? names.mandi : dotted(names.commodity, names.variety)}
        </Text>
        <Text variant="heading">{unit === 'quintal' ? formatRupees(modalPrice) : format.price(modalPrice, unit)}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" grow numberOfLines={1}>
          <Text variant="caption" tone="strong">
            {leadsWithMandi ? dotted(names.commodity, names.variety) : names.mandi}
          </Text>
          {` · ${place}`}
        </Text>
        <Change rupees={price.change} variant="caption" />
      </View>
      <View style={styles.line}>
        <Text variant="caption" grow>
          {t('prices.range', { min: formatRupees(price.minPrice), max: formatRupees(price.maxPrice) })}
        </Text>
        <Text variant="caption">{format.recentDay(price.date)}</Text>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stale: { opacity: 0.5 },
}));
