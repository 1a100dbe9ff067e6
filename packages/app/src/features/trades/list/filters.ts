import type { MarketFilters } from '@tarazu/domain/trades';

import { atom } from 'nanostores';

import { $session } from '#state';

/** They apply only while the Market's params say `filtered`, so a screen that opens it on a commodity starts clean. */
export const $marketFilters = atom<MarketFilters>({});

$session.listen((session) => {
  if (!session) $marketFilters.set({});
});
