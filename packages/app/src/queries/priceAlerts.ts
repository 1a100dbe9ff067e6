import type { PriceAlert, priceAlertInputSchema } from '@tarazu/domain/prices';
import type * as z from 'zod';
import type { Query } from '#api';

import { useQuery } from '@tanstack/react-query';

import { api, json, persisted, write } from '#api';
import { PRICES_KEY } from './prices';

const alertsApi = api['price-alerts'];
const ALERTS_KEY = [...PRICES_KEY, 'alerts'];

export function usePriceAlerts(): Query<PriceAlert[]> {
  return useQuery({
    queryKey: ALERTS_KEY,
    queryFn: async ({ signal }) => (await json(alertsApi.$get({}, { init: { signal } }))).items,
    ...persisted,
  });
}

export const addPriceAlert = write([ALERTS_KEY], (input: z.input<typeof priceAlertInputSchema>) =>
  json(alertsApi.$post({ json: input })),
);

export const removePriceAlert = write([ALERTS_KEY], (id: string) => alertsApi[':id'].$delete({ param: { id } }));
