import type { SavedSearch } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { MAX_MATCH_ALERTS_PER_DAY } from '@tarazu/domain/trades';
import { standardUnit } from '@tarazu/domain/units';
import { NotificationsHint } from '#features/alerts';
import { useCommodity, useCommodityName, usePlaceName } from '#features/catalogue';
import { joinFacts, useT } from '#i18n';
import { removeSearch, useSavedSearches } from '#queries/savedSearches';
import { router } from '#state';
import { EmptyState, IconButton, ListRow, QueryView, Screen, Stack, Text, useAction } from '#ui';
import { $marketFilters } from '../list/filters';
import { describeRange } from '../list/RangeChip';

function SearchRow({ search: { id, side, createdAt: _, ...filters } }: { search: SavedSearch }): ReactElement {
  const t = useT();
  const commodityName = useCommodityName();
  const placeName = usePlaceName();
  const remove = useAction({ ...removeSearch, success: t('savedSearches.removed') });
  const { commodityId, q, state, district } = filters;
  const unit = t(`unitsShort.${standardUnit(useCommodity(commodityId)?.unit ?? 'quintal')}`);
  const goods = joinFacts(commodityId && commodityName(commodityId), q && `“${q}”`) || t('savedSearches.anything');

  function open(): void {
    $marketFilters.set(filters);
    router.open('Market', { view: side, commodityId, filtered: 'yes' });
  }

  return (
    <ListRow
      icon="search"
      title={goods}
      subtitle={joinFacts(
        t(`savedSearches.sides.${side}`),
        placeName(state, district) || t('savedSearches.anywhere'),
        describeRange(t, { min: filters.minQuantity, max: filters.maxQuantity }, formatNumber, unit),
        describeRange(t, { min: filters.minPrice, max: filters.maxPrice }, formatRupees, `/${unit}`),
      )}
      onPress={open}
      action={
        <IconButton
          icon="trash-2"
          tone="muted"
          label={t('savedSearches.remove', { name: goods })}
          disabled={remove.isPending}
          onPress={() => remove.mutate(id)}
        />
      }
    />
  );
}

export default function SavedSearchesScreen(): ReactElement {
  const t = useT();
  return (
    <Screen>
      <QueryView query={useSavedSearches()}>
        {(searches) =>
          searches.length === 0 ? (
            <EmptyState
              icon="bell-plus"
              title={t('savedSearches.empty')}
              message={t('savedSearches.emptyHint')}
              action={{ label: t('trades.watchlist.browse'), onPress: () => router.open('Market') }}
            />
          ) : (
            <>
              <NotificationsHint />
              {searches.map((search) => (
                <SearchRow key={search.id} search={search} />
              ))}
              <Stack padded>
                <Text variant="caption">{t('savedSearches.hint', { limit: MAX_MATCH_ALERTS_PER_DAY })}</Text>
              </Stack>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
