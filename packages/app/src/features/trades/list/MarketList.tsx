import type { TradeSide } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { FilterProps } from './FilterBar';

import { useT } from '#i18n';
import { useMarket } from '#queries/trades';
import { useIsOnline } from '#state';
import { AsOf, Divider, EmptyState, PagedList, useDebounced } from '#ui';
import { FilterBar } from './FilterBar';
import { TradeCard } from './TradeCard';

export function MarketList({ side, filters, onChange }: FilterProps & { side: TradeSide }): ReactElement {
  const t = useT();
  const isOnline = useIsOnline();
  const { sort, ...narrowing } = filters;
  const trades = useMarket({ ...filters, side, q: useDebounced(filters.q?.trim()) || undefined });
  const isNarrowed = Object.values(narrowing).some((value) => value !== undefined && value !== '');

  return (
    <PagedList
      query={trades}
      keyOf={({ id }) => id}
      renderItem={(trade) => <TradeCard trade={trade} isCompared={sort === 'price_low' || sort === 'price_high'} />}
      header={
        <>
          <FilterBar filters={filters} onChange={onChange} />
          {!isOnline && <AsOf time={trades.dataUpdatedAt} />}
          <Divider />
        </>
      }
      empty={
        isNarrowed ? (
          <EmptyState
            icon="search"
            title={t('trades.list.noMatches')}
            message={t('trades.list.noMatchesHint')}
            action={{ label: t('trades.list.clearFilters'), onPress: () => onChange({ sort }) }}
          />
        ) : (
          <EmptyState icon="store" title={t(`trades.list.empty.${side}`)} message={t('trades.list.emptyHint')} />
        )
      }
    />
  );
}
