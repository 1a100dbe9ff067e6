import type { UseQueryResult } from '@tanstack/react-query';
import type { PriceAlert, PricePin, PriceSelection, PriceSummary } from '@tarazu/domain/prices';

import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { api, json, persisted } from '#api';

/** Starts the key of every query that a new price can change. */
export const PRICES_KEY = ['prices'];
export const PINS_KEY = [...PRICES_KEY, 'pins'];
export const PRICE_ALERTS_KEY = [...PRICES_KEY, 'alerts'];

/** `keepPrevious` is for a screen that dims the previous selection's figures while the new ones load. */
export function usePriceSummary(
  { commodityId: id, mandiId, variety }: Partial<PriceSelection>,
  { keepPrevious = false } = {},
): UseQueryResult<PriceSummary> {
  return useQuery({
    queryKey: [...PRICES_KEY, 'summary', { commodityId: id, mandiId, variety }],
    queryFn: id
      ? ({ signal }) =>
          json(
            api.commodities[':id'].summary.$get({ param: { id }, query: { mandiId, variety } }, { init: { signal } }),
          )
      : skipToken,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...persisted,
  });
}

export function usePins(): UseQueryResult<PricePin[]> {
  return useQuery({
    queryKey: PINS_KEY,
    queryFn: async ({ signal }) => (await json(api['price-pins'].$get({}, { init: { signal } }))).items,
    ...persisted,
  });
}

export function usePriceAlerts(): UseQueryResult<PriceAlert[]> {
  return useQuery({
    queryKey: PRICE_ALERTS_KEY,
    queryFn: async ({ signal }) => (await json(api['price-alerts'].$get({}, { init: { signal } }))).items,
    ...persisted,
  });
}
