import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';

import { useDeferredValue, useState } from 'react';
import { useStore } from '@nanostores/react';

import { isState, stateName } from '@tarazu/domain/places';
import { isStaff } from '#features';
import { AlertsButton } from '#features/alerts';
import { usePlaceName } from '#features/catalogue';
import { useFormat, useLanguage, useT } from '#i18n';
import { usePins } from '#queries/pricePins';
import { refreshPrices, usePriceList } from '#queries/prices';
import { router, useUser } from '#state';
import { AsOf, Button, IconButton, MenuButton, PagedList, Screen, SearchBox, useDebounced, useIsWide } from '#ui';
import { ListHead } from '../ListHead';
import { MyMandis } from '../pins/MyMandis';
import { ShareRatesSheet } from '../sharing/ShareRatesSheet';
import { $priceFilters } from './filters';
import { NoPrices } from './NoPrices';
import { PriceFilterBar } from './PriceFilterBar';
import { PriceColumnHeads, PriceRow } from './PriceRow';

function PricesMenu(): ReactElement {
  const t = useT();
  const user = useUser();
  return (
    <MenuButton
      items={[
        {
          icon: 'truck',
          label: t('prices.sell.title'),
          hint: t('prices.sell.hint'),
          onPress: () => router.open('WhereToSell'),
        },
        {
          icon: 'bell-ring',
          label: t('prices.alerts.title'),
          hint: t('prices.alerts.hint'),
          onPress: () => router.open('PriceAlerts'),
        },
        {
          icon: 'git-compare-arrows',
          label: t('commodity.compare.title'),
          hint: t('prices.compareHint'),
          onPress: () => router.open('Compare'),
        },
        isStaff(user) && {
          icon: 'pencil',
          label: t('prices.entry.title'),
          hint: t('prices.entry.hint'),
          onPress: () => router.open('PriceEntry'),
        },
      ]}
    />
  );
}

/** All India's list is long, and one tap narrows it to home. */
function MyStateButton(): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const { state } = useUser();
  const filters = useStore($priceFilters);
  if (!state || !isState(state) || filters.state || filters.mandiId) return null;
  return (
    <Button
      compact
      variant="plain"
      icon="map-pin"
      label={t('prices.myState')}
      aria-label={`${t('prices.myState')}: ${stateName(state, language)}`}
      onPress={() => $priceFilters.set({ ...filters, state })}
    />
  );
}

export default function PricesScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const isWide = useIsWide();
  const placeName = usePlaceName();
  // Deferred, so that a tapped chip shows its new state before the list is drawn again.
  const filters = useDeferredValue(useStore($priceFilters));
  const [typed, setTyped] = useState('');
  const [day, setDay] = useState<Day>();
  const [isSharing, setSharing] = useState(false);
  const search = useDebounced(typed.trim());
  const list = usePriceList(filters, search, day);
  const pins = usePins();

  const prices = list.isPlaceholderData ? [] : (list.data ?? []);
  const isNarrowed = !!search || Object.values(filters).some(Boolean);
  const clearFilters = (): void => {
    setTyped('');
    $priceFilters.set({});
  };

  return (
    <Screen
      scroll={false}
      actions={
        <>
          <IconButton
            icon="share-2"
            label={t('prices.share.title')}
            disabled={prices.length === 0 && !pins?.length}
            onPress={() => setSharing(true)}
          />
          <AlertsButton />
          <PricesMenu />
        </>
      }
      header={
        <>
          <SearchBox inset label={t('prices.search')} value={typed} onChange={setTyped} />
          <PriceFilterBar day={day} onDay={setDay} />
        </>
      }
    >
      <PagedList
        // A new filter starts at the top of its own list.
        key={JSON.stringify([filters, search, day])}
        query={list}
        keyOf={(price) => price.id}
        renderItem={(price) => (
          <PriceRow
            price={price}
            place={placeName(price.state, price.mandiName.startsWith(price.district) ? null : price.district)}
            leadsWithMandi={!!filters.commodityId && !filters.mandiId}
            isStale={list.isPlaceholderData}
            inColumns={isWide}
          />
        )}
        header={
          <>
            <AsOf time={list.dataUpdatedAt} onRefresh={refreshPrices} refreshing={list.isRefetching} />
            {!!pins?.length && !search && !day && <MyMandis pins={pins} />}
            {!!list.data?.length && (
              <ListHead
                title={day ? t('prices.onDay', { day: format.day(day) }) : t('prices.latest')}
                hint={t(pins?.length === 0 ? 'prices.unitAndPinHint' : 'prices.unitHint')}
                action={<MyStateButton />}
              />
            )}
            {!!list.data?.length && isWide && <PriceColumnHeads />}
          </>
        }
        empty={
          <NoPrices
            onClearDay={day ? () => setDay(undefined) : undefined}
            onClearFilters={isNarrowed ? clearFilters : undefined}
          />
        }
        onRefresh={refreshPrices}
      />
      {isSharing && (
        <ShareRatesSheet
          pins={pins ?? []}
          prices={prices}
          startsWithList={isNarrowed || !!day}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
}
