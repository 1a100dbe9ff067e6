import type { Trade } from '@tarazu/domain/trades';

import { useEffect } from 'react';
import { noop } from 'es-toolkit';

import { invalidate } from '#api';
import { tradeApi, WATCHLIST_KEY } from '#queries/trades';
import { useIsLookedAt } from '../shared/useIsLookedAt';

/** Once a watcher has had the new price before them, the Watchlist stops marking it as new. */
export function useMarkPriceSeen({ id, watched, pricePerUnit, previousPrice }: Trade): void {
  const isDue = useIsLookedAt() && watched && previousPrice !== null;
  useEffect(() => {
    if (!isDue) return;
    tradeApi.watch
      .$patch({ param: { id }, json: { lastSeenPrice: pricePerUnit } })
      .then(() => invalidate(WATCHLIST_KEY), noop);
  }, [id, isDue, pricePerUnit]);
}
