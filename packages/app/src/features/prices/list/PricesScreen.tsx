import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useDeferredValue, useMemo } from 'react';

import { AlertsButton } from '#features/alerts';
import { useWords } from '#i18n';
import { useOwnCalendar } from '#queries/calendars';
import { useHome } from '#queries/priceHome';
import { usePins } from '#queries/pricePins';
import { refreshPrices, usePriceList } from '#queries/prices';
import { List, Notice, PagedList, Screen, SearchBox, useAction, useIsSlow, useIsWide } from '#ui';
import { cropBoards, HomeBoard } from '../home/HomeBoard';
import { ListHead } from '../ListHead';
import { PinnedPrices } from '../pins/PinnedPrices';
import { loadSheet } from '../sharing/loadSheet';
import { searchKeptPrices } from './keptPrices';
import { NoPrices } from './NoPrices';
import { PriceFilterBar } from './PriceFilterBar';
import { PriceColumnHeads, PriceRow } from './PriceRow';
import { PricesAsOf } from './PricesAsOf';
import { PricesMenu } from './PricesMenu';
import { useListChoices } from './useListChoices';

export default function PricesScreen(): ReactElement {
  const { t, format } = useWords();
  const isWide = useIsWide();
  const { typed, onType, search, isNarrowed, clear, ...bar } = useListChoices();
  const { day } = bar;
  // Deferred, so that a tapped chip shows its new state before the list is drawn again.
  const filters = useDeferredValue(bar.filters);
  const text = useDeferredValue(search);
  const sharing = useAction({ run: loadSheet });
  const list = usePriceList(filters, text, day);
  const home = useHome();
  const pins = usePins() ?? [];
  // With the rest, or the notice of a closed mandi would push the rows down a moment after they showed.
  useOwnCalendar();

  const isHome = !text && !day && !Object.values(filters).some(Boolean);
  const crops = home.data?.crops;
  const boards = useMemo(() => (isHome && crops ? cropBoards(crops) : []), [isHome, crops]);
  const onBoards: LatestPrice[] = boards.flatMap(({ rows }) => rows);
  const listed = (!list.isPlaceholderData && list.data) || undefined;

  const isUnanswered = (useIsSlow(list) || list.isPaused || list.isError) && !listed;
  const kept = useMemo(
    () => (isUnanswered && crops && !day ? searchKeptPrices(crops, filters, text) : []),
    [isUnanswered, crops, day, filters, text],
  );
  const shared = onBoards.length > 0 ? onBoards : (listed ?? kept);

  const within = (['mandi', 'commodity'] as const).find((name) => filters[`${name}Id`]);
  const rows = {
    keyOf: (price: LatestPrice) => price.id,
    renderItem: (price: LatestPrice) =>
      onBoards.some(({ id }) => id === price.id) ? null : (
        <PriceRow price={price} within={within} isStale={list.isPlaceholderData && kept.length === 0} />
      ),
    onRefresh: refreshPrices,
  };
  const hasRows = kept.length > 0 || !!list.data?.length;
  const header = (
    <>
      <PricesAsOf
        times={[!!listed && list.dataUpdatedAt, (kept.length > 0 || boards.length > 0) && home.dataUpdatedAt]}
      />
      {kept.length > 0 && <Notice inset icon="cloud-off" message={t('home.onlyKept')} />}
      {(listed ?? kept)[0]?.match === 'near' && (
        <Notice inset icon="search" message={t('prices.nearMatch', { text })} />
      )}
      {hasRows && isWide && <PriceColumnHeads />}
      {pins.length > 0 && !text && !day && <PinnedPrices pins={pins} />}
      {hasRows && isHome && home.data && <HomeBoard mandi={home.data.mandi} boards={boards} />}
      {hasRows && !!day && <ListHead title={t('prices.onDay', { day: format.day(day) })} />}
      {hasRows && !text && !day && (boards.length > 0 || pins.length > 0) && (
        <ListHead title={t(boards.length > 0 ? 'home.otherPrices' : 'prices.latest')} />
      )}
    </>
  );

  let body = (
    <PagedList
      // A new filter starts at the top of its own list.
      key={JSON.stringify([filters, text, day])}
      {...rows}
      query={list}
      header={header}
      empty={
        <NoPrices
          isSearch={!!text}
          onClearDay={day ? () => bar.onDay(undefined) : undefined}
          onClearFilters={isNarrowed ? clear : undefined}
        />
      }
    />
  );
  if (kept.length > 0) body = <List {...rows} items={kept} header={header} />;

  return (
    <Screen
      scroll={false}
      search={
        <SearchBox label={t('prices.search')} placeholder={t('prices.searchHint')} value={typed} onChange={onType} />
      }
      actions={
        <>
          <AlertsButton />
          <PricesMenu onShare={shared.length + pins.length > 0 ? () => sharing.mutate() : undefined} />
        </>
      }
      header={<PriceFilterBar {...bar} />}
    >
      {body}
      {sharing.data && (
        <sharing.data.ShareRatesSheet
          pins={pins}
          prices={shared}
          startsWithList={!isHome || boards.length > 0}
          onClose={sharing.reset}
        />
      )}
    </Screen>
  );
}
