import type { PublicProfile, RatingInput } from '@tarazu/domain/trades';
import type { Query } from '#api';

import { api, useApiQuery } from '#api';
import { refreshTrades, TRADES_KEY } from './trades';

export function usePublicProfile(id: string): Query<PublicProfile> {
  return useApiQuery([...TRADES_KEY, 'profile', id], api.users[':id'].$get, { param: { id } });
}

export async function rateDeal(rating: RatingInput): Promise<void> {
  await api.ratings.$post({ json: rating });
  void refreshTrades();
}
