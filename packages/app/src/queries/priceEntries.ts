import type { Day } from '@tarazu/domain/days';
import type { LatestPrice, PriceEntry, PricePoint, PriceSelection } from '@tarazu/domain/prices';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { priceEntrySchema } from '@tarazu/domain/prices';
import { api, json, useApiQuery, write } from '#api';
import { PRICES_KEY, refreshPrices } from './prices';

/** What a mandi has reported before, most recent first. */
export function useMandiSeries(mandiId: string | undefined): LatestPrice[] {
  const query = { mandiId, limit: MAX_PAGE_SIZE };
  const key = [...PRICES_KEY, 'mandi-series', mandiId];
  return useApiQuery(key, api.prices.latest.$get, { query }, { enabled: !!mandiId }).data?.items ?? [];
}

/** The last price up to this day. Null if there is none. */
export function usePreviousPrice(series: PriceSelection, to: Day): PricePoint | null | undefined {
  const query = { ...series, to, limit: 1 };
  const { data } = useApiQuery(
    [...PRICES_KEY, 'previous', query],
    api.prices.$get,
    { query },
    { enabled: !!series.commodityId && !!series.mandiId },
  );
  return data && (data.items[0] ?? null);
}

export function useRecentEntries(): PricePoint[] {
  return useApiQuery([...PRICES_KEY, 'entries'], api['price-entries'].$get, {}).data?.items ?? [];
}

export async function enterPrice(entry: PriceEntry): Promise<PricePoint> {
  const point = await json(api.prices.$post({ json: priceEntrySchema.encode(entry) }));
  void refreshPrices();
  return point;
}

export const undoEntry = write([PRICES_KEY], ({ entryId }: PricePoint) =>
  api['price-entries'][':id'].$delete({ param: { id: String(entryId) } }),
);
