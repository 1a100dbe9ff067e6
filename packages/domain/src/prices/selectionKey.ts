import type { PriceSelection } from './inputs';

import { labelKey } from './quotes';

/** Equal for selections that mean the same prices. */
export function selectionKey({ commodityId, mandiId, variety }: PriceSelection): string {
  return JSON.stringify([commodityId, mandiId, variety && labelKey(variety)]);
}
