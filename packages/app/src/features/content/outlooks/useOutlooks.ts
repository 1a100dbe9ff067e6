import type { UseQueryResult } from '@tanstack/react-query';
import type { Outlook } from '@tarazu/domain/outlooks';
import type { PriceSelection } from '@tarazu/domain/prices';

import { useQuery } from '@tanstack/react-query';

import { api, json, persisted } from '#api';
import { CONTENT_KEY } from '../queries';

const outlooksApi = api.commodities[':id'].outlooks;

/** Paise would claim a precision that no outlook has. */
function withoutPaise(outlook: Outlook): Outlook {
  const { low, middle, high, modelled } = outlook;
  return { ...outlook, low: Math.floor(low), middle: modelled ? Math.round(middle) : middle, high: Math.ceil(high) };
}

export function useOutlooks({ commodityId: id, mandiId, variety }: PriceSelection): UseQueryResult<Outlook[]> {
  return useQuery({
    ...persisted,
    queryKey: [...CONTENT_KEY, 'outlooks', id, { mandiId, variety }],
    queryFn: async () =>
      (await json(outlooksApi.$get({ param: { id }, query: { mandiId, variety } }))).items.map(withoutPaise),
  });
}
