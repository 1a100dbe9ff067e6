import type { NearbySeries, Outlet } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { RankedOutlet } from './sale';

import { useState } from 'react';
import { useStore } from '@nanostores/react';

import { daysBetween } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { toRupees } from '@tarazu/domain/money';
import { LEVEL_DAYS } from '@tarazu/domain/prices';
import { useDistance } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { useToday, useUser } from '#state';
import { InBatches, ListRow, Notice, Stack, Text } from '#ui';
import { useClosedToday } from '../calendar/useClosedToday';
import { namesOfPrice } from '../naming';
import { FreightSheet } from './FreightSheet';
import { $sale, rankOutlets } from './sale';

function OutletRow({
  series,
  price,
  priceCount,
  sums,
  isClosed,
  onPress,
}: RankedOutlet & { isClosed: boolean; onPress: () => void }): ReactElement {
  const { t, format, language } = useWords();
  const distance = useDistance();
  const rate = formatRupees(toRupees(price));
  return (
    <ListRow
      testID="ranked-mandi"
      chevron={false}
      onPress={onPress}
      title={
        <Text>
          <Text bold>{namesOfPrice(series, t, language).mandi}</Text>
          <Text variant="caption">{` · ${joinFacts(distance(series), format.recentDay(series.date))}`}</Text>
        </Text>
      }
      subtitle={
        <>
          {sums && (
            <Text variant="caption">{t('prices.sell.sum', { price: rate, freight: formatRupees(sums.freight) })}</Text>
          )}
          {isClosed && (
            <Text variant="micro" tone="warning">
              {t('closed.badge')}
            </Text>
          )}
          {priceCount === 1 && (
            <Text variant="micro" tone="warning">
              {t('prices.sell.onePrice')}
            </Text>
          )}
        </>
      }
      value={
        <>
          <Text variant="heading">{sums ? formatRupees(sums.inHand) : rate}</Text>
          {sums?.less !== undefined && (
            <Text variant="caption" align="right" bold={sums.less === 0} tone={sums.less === 0 ? 'up' : 'muted'}>
              {sums.less === 0 ? t('prices.sell.best') : t('prices.sell.less', { amount: formatRupees(sums.less) })}
            </Text>
          )}
          {!sums && <Text variant="micro">{t(`perUnit.${series.unit}`)}</Text>}
        </>
      }
    />
  );
}

export function Ranking({ outlets }: { outlets: Outlet[] }): ReactElement {
  const { t, format } = useWords();
  const today = useToday();
  const ranked = rankOutlets(outlets, useStore($sale), useUser().district);
  const closed = useClosedToday(ranked.map(({ series }) => series));
  const [opened, setOpened] = useState<NearbySeries>();
  const newest = outlets.reduce((day, { series }) => (series.date > day ? series.date : day), '');

  return (
    <>
      {daysBetween(newest, today) >= LEVEL_DAYS && (
        <Notice inset kind="warning" message={t('prices.sell.old', { day: format.day(newest) })} />
      )}
      {ranked.some(({ sums }) => !sums) && <Notice inset icon="truck" message={t('prices.sell.needsFreight')} />}
      <InBatches items={ranked}>
        {(shown) =>
          shown.map((one) => (
            <OutletRow
              key={one.series.mandiId}
              {...one}
              isClosed={closed.has(one.series.mandiId)}
              onPress={() => setOpened(one.series)}
            />
          ))
        }
      </InBatches>
      <Stack padded>
        <Text variant="caption">{t('prices.sell.caution')}</Text>
      </Stack>
      {opened && <FreightSheet series={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
