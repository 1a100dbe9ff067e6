import type { SupportPrice, supportPriceInputSchema } from '@tarazu/domain/prices';
import type * as z from 'zod';
import type { PagedQuery } from '#api';

import { api, persisted, useApiPages, useApiQuery, write } from '#api';
import { PRICES_KEY } from './prices';

const supportApi = api['support-prices'];

/** The latest season first. */
export function useSupportPricesOf(commodityId: string): SupportPrice[] | undefined {
  const key = [...PRICES_KEY, 'seasonSupportPrices', commodityId];
  return useApiQuery(key, supportApi.$get, { query: { commodityId } }, persisted).data?.items;
}

export function useSupportPrices(): PagedQuery<SupportPrice> {
  return useApiPages([...PRICES_KEY, 'support-prices'], supportApi.$get, { query: {} });
}

export const saveSupportPrice = write([PRICES_KEY], (input: z.input<typeof supportPriceInputSchema>) =>
  supportApi.$post({ json: input }),
);

export const removeSupportPrice = write([PRICES_KEY], ({ id }: SupportPrice) =>
  supportApi[':id'].$delete({ param: { id } }),
);
