import type { Trade } from '@tarazu/domain/trades';

import { useEffect } from 'react';
import { noop } from 'es-toolkit';

import { markPriceSeen } from '#queries/watchlist';
import { useIsLookedAt } from '../shared/useIsLookedAt';

/** Once a watcher has had the new price before them, the Watchlist stops marking it as new. */
export function useMarkPriceSeen({ id, watched, pricePerUnit, previousPrice }: Trade): void {
  const isDue = useIsLookedAt() && watched && previousPrice !== null;
  useEffect(() => {
    if (isDue) markPriceSeen(id, pricePerUnit).catch(noop);
  }, [id, isDue, pricePerUnit]);
}
