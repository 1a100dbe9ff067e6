import type { PhoneDeal, Position, PositionDeal, PositionDealsQuery, PositionQuery } from '@tarazu/domain/trades';
import type { PagedQuery, Query } from '#api';

import { keepPreviousData } from '@tanstack/react-query';

import { phoneDealSchema } from '@tarazu/domain/trades';
import { api, invalidate, itemsOf, useApiPages, useApiQuery, write } from '#api';
import { useUser } from '#state';
import { TRADES_KEY } from './trades';

const POSITION_KEY = [...TRADES_KEY, 'position'];
const phoneDealApi = api['phone-deals'][':id'];

export const refreshPosition = (): Promise<void> => invalidate(POSITION_KEY);

/** An organisation's position depends on the role in it, so nothing cached outlives a change of either. */
function usePositionKey(...parts: unknown[]): unknown[] {
  const { orgId, orgRole } = useUser();
  return [...POSITION_KEY, orgId, orgRole, ...parts];
}

export function usePosition(query: PositionQuery): Query<Position[]> {
  return useApiQuery(
    usePositionKey(query),
    api.position.$get,
    { query },
    { staleTime: 0, select: itemsOf, placeholderData: keepPreviousData },
  );
}

export function usePositionDeals(query: Omit<PositionDealsQuery, 'limit'>): PagedQuery<PositionDeal> {
  return useApiPages(usePositionKey('deals', query), api.position.deals.$get, { query }, { staleTime: 0 });
}

export const savePhoneDeal = write([POSITION_KEY], ({ id, ...deal }: PhoneDeal & { id: string }) =>
  phoneDealApi.$put({ param: { id }, json: phoneDealSchema.encode(deal) }),
);
export const removePhoneDeal = write([POSITION_KEY], (id: string) => phoneDealApi.$delete({ param: { id } }));
