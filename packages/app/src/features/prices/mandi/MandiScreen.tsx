import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { localName } from '@tarazu/domain/catalogue';
import { usePlaceName } from '#features/catalogue';
import { joinFacts, useWords } from '#i18n';
import { useMandi } from '#queries/catalogue';
import { saveHome, useHome } from '#queries/priceHome';
import { refreshPrices, usePriceList } from '#queries/prices';
import { Button, EmptyState, IconButton, PagedList, Screen, useAction, useIsWide } from '#ui';
import { ClosedNotice } from '../calendar/ClosedNotice';
import { PriceColumnHeads, PriceRow } from '../list/PriceRow';
import { PricesAsOf } from '../list/PricesAsOf';
import { ListHead } from '../ListHead';
import { loadSheet } from '../sharing/loadSheet';

/** A mandi's board: its latest day in full, and then whatever it last priced on earlier days. */
export default function MandiScreen({ params: { mandiId } }: ScreenProps<'Mandi'>): ReactElement {
  const { t, format, language } = useWords();
  const isWide = useIsWide();
  const placeName = usePlaceName();
  const mandi = useMandi(mandiId);
  const home = useHome().data;
  const list = usePriceList({ mandiId }, '', undefined);
  const sharing = useAction({ run: loadSheet });
  const adopt = useAction({ ...saveHome, success: t('home.adopted') });

  const prices = list.data ?? [];
  const board = prices.filter(({ date }) => date === prices[0]?.date);
  const isOwn = home?.mandi?.id === mandi?.id;
  const commodityIds = home?.crops.map(({ commodity }) => commodity.id);

  return (
    <Screen
      scroll={false}
      title={mandi && localName(mandi, language)}
      subtitle={mandi && joinFacts(isOwn && t('home.ownMandi'), placeName(mandi.state, mandi.district))}
      actions={
        <IconButton
          icon="share-2"
          label={t('prices.share.title')}
          disabled={board.length === 0}
          onPress={() => sharing.mutate()}
        />
      }
      footer={
        mandi &&
        commodityIds &&
        !isOwn && (
          <Button
            variant="secondary"
            icon="map-pin"
            label={t('home.adopt')}
            busy={adopt.isPending}
            onPress={() => adopt.mutate({ mandiId, commodityIds })}
          />
        )
      }
    >
      <PagedList
        query={list}
        keyOf={(price) => price.id}
        renderItem={(price, index) => (
          <>
            {price.date !== prices[index - 1]?.date && (
              <ListHead title={t('home.boardOf', { day: format.recentDay(price.date) })} />
            )}
            <PriceRow price={price} within="mandi" />
          </>
        )}
        header={
          <>
            <PricesAsOf times={[list.dataUpdatedAt]} />
            <ClosedNotice mandiId={mandiId} pricedOn={prices[0]?.date} />
            {isWide && board.length > 0 && <PriceColumnHeads />}
          </>
        }
        empty={<EmptyState icon="store" title={t('commodity.empty.title')} message={t('prices.empty.notYet')} />}
        onRefresh={refreshPrices}
      />
      {sharing.data && <sharing.data.ShareRatesSheet startsWithList pins={[]} prices={board} onClose={sharing.reset} />}
    </Screen>
  );
}
