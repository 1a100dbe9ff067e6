import type { WatchItem } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { memo } from 'react';

import { addDays } from '@tarazu/domain/days';
import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { subtractRupees } from '@tarazu/domain/money';
import { isLive } from '@tarazu/domain/trades';
import { AlertsButton, NotificationsHint } from '#features/alerts';
import { useDistrictName } from '#features/catalogue';
import { joinFacts, useFormat, useT } from '#i18n';
import { useSavedSearches } from '#queries/savedSearches';
import { useWatchlist } from '#queries/watchlist';
import { router, today } from '#state';
import { AsOf, EmptyState, ListRow, PagedList, PriceChange, Screen, Stack, Text, TradeStatusBadge } from '#ui';
import { TradeRow } from '../shared/TradeRow';
import { WatchStar } from './WatchStar';

/** While a change is shown, the old price is the one that it is counted from: the last that the watcher saw. */
function useLastChange({ trade, lastSeenPrice }: WatchItem, showsChange: boolean): string {
  const t = useT();
  const { ago } = useFormat();
  const { previousPrice, priceChangedAt, statusChangedAt, createdAt } = trade;
  const oldPrice = showsChange ? lastSeenPrice : previousPrice;
  if (oldPrice !== null && priceChangedAt && (showsChange || priceChangedAt > (statusChangedAt ?? ''))) {
    return joinFacts(t('trades.detail.was', { price: formatRupees(oldPrice) }), ago(priceChangedAt));
  }
  return statusChangedAt ? ago(statusChangedAt) : joinFacts(t('trades.terms.posted'), ago(createdAt));
}

const WatchRow = memo(function WatchRow({ item }: { item: WatchItem }) {
  const { trade, lastSeenPrice } = item;
  const t = useT();
  const format = useFormat();
  const districtName = useDistrictName();
  const isOnOffer = isLive(trade.status);
  const endsSoon = isOnOffer && trade.validUntil <= addDays(today(), 1);
  const unseenChange = subtractRupees(trade.pricePerUnit, lastSeenPrice);
  const showsChange = isOnOffer && unseenChange !== 0;
  const lastChange = useLastChange(item, showsChange);
  return (
    <TradeRow
      trade={trade}
      facts={joinFacts(
        t(`sides.${trade.side}`),
        format.quantity(trade.quantity, trade.unit),
        districtName(trade.district),
      )}
      priceNote={showsChange && <PriceChange rupees={unseenChange} />}
      action={<WatchStar trade={trade} />}
    >
      <TradeStatusBadge trade={trade} />
      <Stack gap="none" grow>
        <Text variant="caption">{lastChange}</Text>
        {endsSoon && (
          <Text variant="caption" tone="warning">
            {t('trades.watchlist.ends', { day: format.recentDay(trade.validUntil) })}
          </Text>
        )}
      </Stack>
    </TradeRow>
  );
});

export default function WatchlistScreen(): ReactElement {
  const t = useT();
  const watchlist = useWatchlist();
  const searchCount = useSavedSearches().data?.length;
  return (
    <Screen scroll={false} actions={<AlertsButton />}>
      <PagedList
        query={watchlist}
        keyOf={({ id }) => id}
        renderItem={(item) => <WatchRow item={item} />}
        header={
          <>
            <NotificationsHint />
            <ListRow
              icon="search"
              title={t('savedSearches.title')}
              value={searchCount ? formatNumber(searchCount) : undefined}
              onPress={() => router.open('SavedSearches')}
            />
            <AsOf time={watchlist.dataUpdatedAt} onRefresh={watchlist.refetch} refreshing={watchlist.isRefetching} />
          </>
        }
        empty={
          <EmptyState
            icon="star"
            title={t('trades.watchlist.empty')}
            message={t('trades.watchlist.emptyHint')}
            action={{ label: t('trades.watchlist.browse'), onPress: () => router.open('Market') }}
          />
        }
      />
    </Screen>
  );
}
