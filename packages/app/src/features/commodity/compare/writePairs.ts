import type { PriceSelection } from '@tarazu/domain/prices';

/** A comparison is kept in the screen's address, so that it outlasts a reload and can be sent as a link. */
export function writePairs(pairs: readonly PriceSelection[]): string {
  return JSON.stringify(pairs, ['commodityId', 'mandiId', 'variety']);
}
