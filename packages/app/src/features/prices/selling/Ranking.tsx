import type { PricedMandi } from '@tarazu/domain/prices';
import type { PriceUnit } from '@tarazu/domain/units';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { useStore } from '@nanostores/react';

import { localName } from '@tarazu/domain/catalogue';
import { daysBetween } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { LEVEL_DAYS } from '@tarazu/domain/prices';
import { useDistrictName } from '#features/catalogue';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { today, useUser } from '#state';
import { InBatches, ListRow, Notice, Segmented, Stack, Text } from '#ui';
import { FreightSheet } from './FreightSheet';
import { $sale, rankMandis } from './sale';

const AREAS = ['state', 'district'] as const;

interface RankingProps {
  commodityId: string;
  unit: PriceUnit;
  /** Newest first. */
  mandis: PricedMandi[];
}

export function Ranking({ commodityId, unit, mandis }: RankingProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const districtName = useDistrictName();
  const user = useUser();
  const sale = useStore($sale);
  const [area, setArea] = useState<(typeof AREAS)[number]>('state');
  const [opened, setOpened] = useState<PricedMandi>();

  const isNear = ({ state, district }: PricedMandi): boolean => state === user.state && district === user.district;
  const near = mandis.filter(isNear);
  const ranked = rankMandis(area === 'district' && near.length > 0 ? near : mandis, sale, isNear);
  const newest = mandis[0]?.date;
  if (!ranked || !newest) return null;

  return (
    <>
      {daysBetween(newest, today()) >= LEVEL_DAYS && (
        <Notice inset kind="warning" message={t('prices.sell.old', { day: format.day(newest) })} />
      )}
      {near.length > 0 && (
        <Segmented
          inset
          label={t('prices.sell.area')}
          options={AREAS.map((value) => ({ value, label: t(`prices.sell.areas.${value}`) }))}
          value={area}
          onChange={setArea}
        />
      )}
      <InBatches items={ranked}>
        {(shown) =>
          shown.map(({ mandi, freight, inHand, less }) => (
            <ListRow
              key={mandi.id}
              testID="ranked-mandi"
              chevron={false}
              onPress={() => setOpened(mandi)}
              title={<Text bold>{localName(mandi, language)}</Text>}
              subtitle={
                <>
                  <Text variant="caption" tone="strong">
                    {t('prices.sell.sum', { price: formatRupees(mandi.price), freight: formatRupees(freight) })}
                  </Text>
                  <Text variant="caption">
                    {joinFacts(districtName(mandi.district), ...mandi.varieties, format.recentDay(mandi.date))}
                  </Text>
                </>
              }
              value={
                <>
                  <Text variant="heading">{formatRupees(inHand)}</Text>
                  <Text variant="caption" align="right" tone={less === 0 ? 'up' : 'muted'}>
                    {less === 0 ? t('prices.sell.best') : t('prices.sell.less', { amount: formatRupees(less) })}
                  </Text>
                </>
              }
            />
          ))
        }
      </InBatches>
      <Stack padded>
        <Text variant="caption">{t('prices.sell.caution')}</Text>
      </Stack>
      {opened && (
        <FreightSheet commodityId={commodityId} mandi={opened} unit={unit} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
