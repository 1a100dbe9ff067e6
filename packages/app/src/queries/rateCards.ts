import type { RateCard, RateCardInput } from '@tarazu/domain/pages';
import type { Query } from '#api';

import { api, useApiQuery } from '#api';

/** The server reads the figures for itself, so those that the user sees tell when to draw the card again. */
export function useRateCard(json: RateCardInput, figures: unknown[]): Query<RateCard> {
  const options = { enabled: json.rates.length > 0, staleTime: Infinity, gcTime: 60_000 };
  return useApiQuery(['rate-card', json, figures], api['rate-cards'].$post, { json }, options);
}
