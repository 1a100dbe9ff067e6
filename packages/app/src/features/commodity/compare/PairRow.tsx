import type { PriceLine } from '@tarazu/domain/compare';
import type { Rupees } from '@tarazu/domain/money';
import type { NamedVariety, PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { TextKey } from '#i18n';

import { priceOn, toIndex } from '@tarazu/domain/compare';
import { formatNumber, fromDayNumber, NO_VALUE } from '@tarazu/domain/format';
import { percentChange } from '@tarazu/domain/money';
import { namesOf, varietyIn } from '#features/prices';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { usePriceSummary } from '#queries/prices';
import { router } from '#state';
import { IconButton, ListRow, PriceChange, Row, Skeleton, Text } from '#ui';
import { LineKey } from '../chart/Readout';

export const SCALES = ['index', 'rupees'] as const;
export type Scale = (typeof SCALES)[number];

export interface ComparedPair {
  pair: PriceSelection;
  line: PriceLine & NamedVariety;
  color: string;
  /** The price that counts as 100. Without one the pair has no line, and `absence` says why. */
  base: Rupees | null;
  absence: TextKey;
}

interface PairRowProps extends ComparedPair {
  day: number | undefined;
  scale: Scale;
  onRemove: () => void;
}

/** A line's legend, with its value on a day. */
export function PairRow({ pair, line, color, base, absence, day, scale, onRemove }: PairRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const subject = usePriceSummary(pair).data;
  const names = subject && namesOf({ ...subject, ...varietyIn(subject, line.variety ?? pair.variety) }, t, language);
  const name = names?.commodity;
  const scope = names && joinFacts(names.mandi, names.variety, !pair.mandiId && t('commodity.level'));
  const point = day === undefined ? null : priceOn(line, day);

  let figures = (
    <Text variant="caption" align="right">
      {base ? NO_VALUE : t(absence)}
    </Text>
  );
  if (base && point && subject) {
    const price = format.price(point.value, subject.unit);
    const carriedFrom = point.day === day ? null : format.recentDay(fromDayNumber(point.day));
    figures = (
      <>
        <Row>
          <Text variant="micro" numberOfLines={1}>
            {carriedFrom}
          </Text>
          <Text bold>{scale === 'index' ? formatNumber(toIndex(point.value, base)) : price}</Text>
        </Row>
        {scale === 'index' ? (
          <Text variant="caption">{price}</Text>
        ) : (
          <PriceChange variant="caption" percent={percentChange(base, point.value)} />
        )}
      </>
    );
  }

  return (
    <ListRow
      testID="pair"
      title={
        <Row>
          <LineKey color={color} />
          {name ? <Text numberOfLines={1}>{name}</Text> : <Skeleton width="50%" />}
        </Row>
      }
      subtitle={
        <Text variant="caption" numberOfLines={1}>
          {scope}
        </Text>
      }
      value={figures}
      onPress={() => router.open('CommodityDetail', pair)}
      action={
        <IconButton
          icon="x"
          tone="muted"
          label={t('commodity.compare.remove', { name: subject ? `${name}, ${scope}` : '' })}
          onPress={onRemove}
        />
      }
    />
  );
}
