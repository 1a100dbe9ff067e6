import type { HttpContext } from '#platform/http';
import type { Board } from '../read/board';
import type { SeriesFilter } from '../read/listing';

import { nearnessOf, placeKey } from '#features/catalogue';

interface Sorted<Query> {
  commodityId: string | undefined;
  variant: string | undefined;
  on(board: Board): Query & SeriesFilter;
}

/** A list by distance is the same only for readers in one place, so it is stored for each. */
export function sortedFor<Query extends SeriesFilter>(c: HttpContext, query: Query): Sorted<Query> {
  const place = query.sort?.startsWith('nearest') ? c.get('user').place : undefined;
  return {
    commodityId: query.commodityId,
    variant: place && placeKey(place),
    on: ({ catalogue }) => (place ? { ...query, nearness: nearnessOf(catalogue, place) } : query),
  };
}
