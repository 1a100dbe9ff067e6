import type { TradeSide } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { FilterProps } from './FilterBar';

import { useT } from '#i18n';
import { useMarket } from '#queries/trades';
import { useIsOnline } from '#state';
import { AsOf, Button, Divider, EmptyState, PagedList, useDebounced } from '#ui';
import { SaveSearchBell, SaveSearchButton } from '../savedSearches/SaveSearch';
import { FilterBar } from './FilterBar';
import { TradeCard } from './TradeCard';

export function MarketList({ side, filters, onChange }: FilterProps & { side: TradeSide }): ReactElement {
  const t = useT();
  const isOnline = useIsOnline();
  const { sort, ...narrowing } = filters;
  const trades = useMarket({ ...filters, side, q: useDebounced(filters.q?.trim()) || undefined });
  const isNarrowed = Object.values(narrowing).some((value) => value !== undefined && value !== '');
  const search = { ...narrowing, side };

  return (
    <PagedList
      query={trades}
      keyOf={({ id }) => id}
      renderItem={(trade) => <TradeCard trade={trade} isCompared={sort === 'price_low' || sort === 'price_high'} />}
      header={
        <>
          <FilterBar filters={filters} onChange={onChange} action={isNarrowed && <SaveSearchBell search={search} />} />
          {!isOnline && <AsOf time={trades.dataUpdatedAt} />}
          <Divider />
        </>
      }
      empty={
        isNarrowed ? (
          <EmptyState icon="search" title={t('trades.list.noMatches')}>
            <SaveSearchButton search={search} />
            <Button variant="plain" label={t('trades.list.clearFilters')} onPress={() => onChange({ sort })} />
          </EmptyState>
        ) : (
          <EmptyState icon="store" title={t(`trades.list.empty.${side}`)} message={t('trades.list.emptyHint')}>
            <SaveSearchButton search={search} />
          </EmptyState>
        )
      }
    />
  );
}
