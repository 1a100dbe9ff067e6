import type { UseQueryResult } from '@tanstack/react-query';
import type { State } from '@tarazu/domain/places';
import type { PricedMandi } from '@tarazu/domain/prices';

import { skipToken, useQuery } from '@tanstack/react-query';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { api, json, persisted } from '#api';
import { PRICES_KEY } from '../queries';

/** A state's mandis that priced the commodity within a week of the last one to do so, newest first. */
export function useRecentMandis(
  commodityId: string | undefined,
  state: State | undefined,
  variety?: string,
): UseQueryResult<PricedMandi[]> {
  async function fetchFrom(id: string, signal: AbortSignal, cursor?: string, newest?: string): Promise<PricedMandi[]> {
    const query = { state, variety, cursor, limit: MAX_PAGE_SIZE };
    const { items, nextCursor } = await json(
      api.commodities[':id'].mandis.$get({ param: { id }, query }, { init: { signal } }),
    );
    if (!items[0]) return [];
    const week = spanEndingOn(newest ?? items[0].date, LEVEL_DAYS);
    const recent = items.filter(({ date }) => date >= week.from);
    const mayHaveMore = nextCursor && recent.length === items.length;
    return mayHaveMore ? [...recent, ...(await fetchFrom(id, signal, nextCursor, week.to))] : recent;
  }
  return useQuery({
    queryKey: [...PRICES_KEY, 'recent-mandis', { commodityId, state, variety }],
    queryFn: commodityId ? ({ signal }) => fetchFrom(commodityId, signal) : skipToken,
    ...persisted,
  });
}
