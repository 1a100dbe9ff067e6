// What has a page: commodities and mandis that are in use and have a price.
import type { Mandi } from '@tarazu/domain/catalogue';
import type { Nearness } from '#features/catalogue';
import type { Board, PricedCommodity } from '#features/prices';
import type { Visit } from './page';

import { orderBy, partition } from 'es-toolkit';

import { nearnessOf } from '#features/catalogue';

/** Vegetables are priced at the most mandis, and would otherwise crowd out every grain and pulse. */
const STAPLES_SHARE = 0.75;

function hasPage({ commodity, inUse }: PricedCommodity): boolean {
  return commodity.active && inUse.length > 0;
}

export function cropsOf(board: Board): PricedCommodity[] {
  return [...board.priced.values()].filter(hasPage);
}

/** By how widely they are priced, in a state or in all India. */
export function widestFirst(board: Board, state?: string): PricedCommodity[] {
  const spread = ({ byState, inUse }: PricedCommodity): number => (state ? byState.get(state) : inUse)?.length ?? 0;
  return orderBy(cropsOf(board).filter(spread), [spread], ['desc']);
}

export function mainCrops(board: Board, count: number, state?: string): PricedCommodity[] {
  const [others, staples] = partition(widestFirst(board, state), ({ commodity }) => commodity.category === 'other');
  return [...staples.slice(0, Math.max(count * STAPLES_SHARE, count - others.length)), ...others].slice(0, count);
}

export function pricedMandis(board: Board, state?: string): Mandi[] {
  const mandis = new Map<string, Mandi>();
  for (const { byState, inUse } of cropsOf(board)) {
    for (const { mandi } of (state ? byState.get(state) : inUse) ?? []) mandis.set(mandi.id, mandi);
  }
  return [...mandis.values()];
}

export function cropOfSlug({ board, directory }: Visit, slug = ''): PricedCommodity | undefined {
  const priced = board.priced.get(directory.commodities.find(slug)?.id ?? '');
  return priced && hasPage(priced) ? priced : undefined;
}

export function mandiOfSlug({ directory }: Visit, state = '', slug = ''): Mandi | undefined {
  const mandi = directory.mandis.find(`${state}/${slug}`);
  return mandi?.active ? mandi : undefined;
}

export function seenFrom({ catalogue }: Board, { id, state, district }: Mandi): Nearness {
  return nearnessOf(catalogue, { mandiId: id, state, district });
}
