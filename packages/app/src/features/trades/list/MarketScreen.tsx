import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useStore } from '@nanostores/react';

import { AlertsButton } from '#features/alerts';
import { useT } from '#i18n';
import { refreshTrades, useAttentionCount } from '#queries/trades';
import { router } from '#state';
import { FloatingAction, IconButton, Screen, Segmented, useAction } from '#ui';
import { MyDeals } from '../deals/MyDeals';
import { $marketFilters } from './filters';
import { MarketList } from './MarketList';

export default function MarketScreen({ params, setParams }: ScreenProps<'Market'>): ReactElement {
  const t = useT();
  const attention = useAttentionCount();
  const refresh = useAction({ run: refreshTrades });
  // The commodity is a param, so that other screens can open the market on it.
  const { commodityId, filtered } = params;
  const otherFilters = useStore($marketFilters);
  const side = params.view === 'buy' ? 'buy' : 'sell';
  const view = params.view === 'mine' ? 'mine' : side;

  return (
    <Screen
      scroll={false}
      actions={
        <>
          <IconButton
            icon="refresh-cw"
            label={t('common.refresh')}
            disabled={refresh.isPending}
            onPress={refresh.mutate}
          />
          <IconButton icon="star" label={t('trades.watchlist.title')} onPress={() => router.open('Watchlist')} />
          <AlertsButton />
        </>
      }
      header={
        <Segmented
          inset
          label={t('tabs.Market')}
          value={view}
          onChange={(chosen) => setParams({ view: chosen })}
          options={[
            { value: 'sell', label: t('sides.sell'), hue: 'sell' },
            { value: 'buy', label: t('sides.buy'), hue: 'buy' },
            { value: 'mine', label: t('trades.deals.title'), count: attention },
          ]}
        />
      }
      floating={
        <FloatingAction
          label={t('trades.list.create')}
          onPress={() => router.open('NewTrade', { side, commodityId })}
        />
      }
    >
      {view === 'mine' ? (
        <MyDeals />
      ) : (
        <MarketList
          side={side}
          filters={{ ...(filtered && otherFilters), commodityId }}
          onChange={(filters) => {
            $marketFilters.set(filters);
            if (!filtered || filters.commodityId !== commodityId)
              setParams({ commodityId: filters.commodityId, filtered: 'yes' });
          }}
        />
      )}
    </Screen>
  );
}
