import type { Trade, WatchItem } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { memo } from 'react';

import { addDays } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { subtractRupees } from '@tarazu/domain/money';
import { isLive } from '@tarazu/domain/trades';
import { AlertsButton, NotificationsHint } from '#features/alerts';
import { useDistrictName } from '#features/catalogue';
import { joinFacts, useFormat, useT } from '#i18n';
import { useWatchlist } from '#queries/watchlist';
import { router, today } from '#state';
import { AsOf, EmptyState, PagedList, PriceChange, Screen, Stack, Text, TradeStatusBadge } from '#ui';
import { TradeRow } from '../shared/TradeRow';
import { WatchStar } from './WatchStar';

function useLastChange({ previousPrice, priceChangedAt, statusChangedAt, createdAt }: Trade): string {
  const t = useT();
  const { ago } = useFormat();
  if (previousPrice !== null && priceChangedAt && priceChangedAt > (statusChangedAt ?? '')) {
    return joinFacts(t('trades.detail.was', { price: formatRupees(previousPrice) }), ago(priceChangedAt));
  }
  return statusChangedAt ? ago(statusChangedAt) : joinFacts(t('trades.terms.posted'), ago(createdAt));
}

const WatchRow = memo(function WatchRow({ item: { trade, lastSeenPrice } }: { item: WatchItem }) {
  const t = useT();
  const format = useFormat();
  const districtName = useDistrictName();
  const lastChange = useLastChange(trade);
  const isOnOffer = isLive(trade.status);
  const endsSoon = isOnOffer && trade.validUntil <= addDays(today(), 1);
  const unseenChange = subtractRupees(trade.pricePerUnit, lastSeenPrice);
  return (
    <TradeRow
      trade={trade}
      facts={joinFacts(
        t(`sides.${trade.side}`),
        format.quantity(trade.quantity, trade.unit),
        districtName(trade.district),
      )}
      priceNote={isOnOffer && unseenChange !== 0 && <PriceChange rupees={unseenChange} />}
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
  return (
    <Screen scroll={false} actions={<AlertsButton />}>
      <PagedList
        query={watchlist}
        keyOf={({ id }) => id}
        renderItem={(item) => <WatchRow item={item} />}
        header={
          <>
            <NotificationsHint />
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
