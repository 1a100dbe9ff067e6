import type { PagesSwitch, TradeLink } from '@tarazu/domain/pages';
import type { Query } from '#api';

import { api, json, useApiQuery, write } from '#api';

const PAGES_KEY = ['public-pages'];
const switchApi = api.staff['public-pages'];
const linkApi = api.trades[':id'].link;

export function usePagesSwitch(): Query<PagesSwitch> {
  return useApiQuery([...PAGES_KEY, 'switch'], switchApi.$get, {}, { staleTime: 0 });
}

export const setPagesOpen = write([PAGES_KEY], (isOpen: boolean) => switchApi.$put({ json: { isOpen } }));

export function useTradeLink(id: string): Query<TradeLink> {
  return useApiQuery([...PAGES_KEY, 'trade', id], linkApi.$get, { param: { id } }, { staleTime: 0 });
}

export const makeTradeLink = write([PAGES_KEY], (id: string) => json(linkApi.$put({ param: { id } })));
export const takeTradeLinkBack = write([PAGES_KEY], (id: string) => linkApi.$delete({ param: { id } }));
