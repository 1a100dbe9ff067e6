import type { Paise } from '../money';

import sortedIndex from 'es-toolkit/compat/sortedIndex';

import { extentOf, medianPaise, nearestPaise, sortPaise } from '../money';

export type Spread = Record<'low' | 'lowerQuartile' | 'upperQuartile' | 'high', Paise>;

/** Prices from `from` up to, but not including, `to`. A null end is open. */
export interface PriceBand {
  from: Paise | null;
  to: Paise | null;
  mandiPrices: number;
  deals: number;
}

const MAX_BANDS = 10;
const MIN_BAND_PAISE = 100;
const ROUND_WIDTHS = [1, 2, 2.5, 5];
/** This share of each side's prices, at either end, may fall in an open band, so that strays cannot squeeze the rest. */
const STRAY_SHARE = 0.05;

/** A quartile is the median of its half. With an odd count, the middle price belongs to both halves. */
export function spreadOf(prices: readonly Paise[]): Spread | null {
  const sorted = sortPaise(prices);
  const [low, high] = [sorted[0], sorted.at(-1)];
  if (low === undefined || high === undefined) return null;
  const half = Math.ceil(sorted.length / 2);
  const lowerQuartile = medianPaise(sorted.slice(0, half)) ?? low;
  const upperQuartile = medianPaise(sorted.slice(-half)) ?? high;
  return { low, lowerQuartile, upperQuartile, high };
}

function endsWithoutStrays(sorted: readonly Paise[]): Paise[] {
  const strays = Math.floor(sorted.length * STRAY_SHARE);
  return [sorted[strays], sorted.at(-1 - strays)].filter((price) => price !== undefined);
}

function roundEdges(prices: readonly Paise[]): Paise[] {
  const { low, high } = extentOf(prices);
  const wanted = Math.max((high - low) / MAX_BANDS, MIN_BAND_PAISE);
  const magnitude = 10 ** Math.floor(Math.log10(wanted));
  const width = magnitude * (ROUND_WIDTHS.find((round) => round * magnitude >= wanted) ?? 10);
  const first = Math.floor(low / width);
  return Array.from({ length: Math.floor(high / width) - first + 2 }, (_, index) =>
    nearestPaise((first + index) * width),
  );
}

/** Counts both sides into the same round bands, cheapest first. Every price is in exactly one. */
export function priceBands(mandiPrices: readonly Paise[], dealPrices: readonly Paise[]): PriceBand[] {
  const [mandi, deals] = [sortPaise(mandiPrices), sortPaise(dealPrices)];
  const ends = [mandi, deals].flatMap(endsWithoutStrays);
  if (ends.length === 0) return [];

  const edges = roundEdges(ends);
  return [null, ...edges]
    .map((from, index) => {
      const to = edges[index] ?? null;
      const count = (sorted: number[]): number => sortedIndex(sorted, to ?? Infinity) - sortedIndex(sorted, from ?? 0);
      return { from, to, mandiPrices: count(mandi), deals: count(deals) };
    })
    .filter((band) => (band.from !== null && band.to !== null) || band.mandiPrices + band.deals > 0);
}
