import type { RateCard, RateCardInput } from '@tarazu/domain/pages';
import type { Query } from '#api';

import { api, useApiQuery } from '#api';

export function useRateCard(json: RateCardInput): Query<RateCard> {
  const options = { enabled: json.rates.length > 0, staleTime: Infinity, gcTime: 60_000 };
  return useApiQuery(['rate-card', json], api['rate-cards'].$post, { json }, options);
}
