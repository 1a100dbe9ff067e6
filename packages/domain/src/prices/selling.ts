import type { Paise } from '../money';
import type { NearbyCrop, NearbySeries } from './home';

import { medianPaise, multiplyPaise, subtractPaise, toPaise } from '../money';
import { byNearestMandi, kindOf, ofLastWeek } from './nearby';
import { likelyKm } from './nearness';
import { LEVEL_DAYS } from './timeline';

/** One day's price can be a single odd lot. */
const PRICES_CONSIDERED = 3;

export interface Outlet {
  series: NearbySeries;
  km: number;
  /** The median of its last three prices in the week. */
  price: Paise;
  priceCount: number;
}

/** The series that a seller could go to, of every variety. */
export function seriesWithin(crop: NearbyCrop, km: number): NearbySeries[] {
  return ofLastWeek(crop.series.filter((series) => likelyKm(series) <= km));
}

/** The mandis within reach that priced this kind in the week, nearest first. */
export function outletsOf(crop: NearbyCrop, kind: string, withinKm: number): Outlet[] {
  const inReach = seriesWithin(crop, withinKm);
  const firstDay = Math.max(...inReach.map(({ recent }) => recent.days.at(-1) ?? 0)) - LEVEL_DAYS + 1;
  return byNearestMandi(inReach.filter((series) => kindOf(series, crop) === kind)).flatMap(([series]) => {
    if (!series) return [];
    const { days, modal } = series.recent;
    const prices = modal.filter((_, at) => (days[at] ?? 0) >= firstDay).slice(-PRICES_CONSIDERED);
    const price = medianPaise(prices.map(toPaise));
    return price ? { series, km: likelyKm(series), price, priceCount: prices.length } : [];
  });
}

/** A vehicle is hired by the kilometre or the trip, or goods are carried at a rate for each quintal or litre. */
export interface FreightRate {
  per: 'km' | 'trip' | 'unit';
  rate: Paise;
}

export interface Load {
  quantity: number;
  trips: number;
}

export function freightOf({ per, rate }: FreightRate, { quantity, trips }: Load, km: number): Paise {
  return multiplyPaise(rate, { km: km * trips, trip: trips, unit: quantity }[per]);
}

/** Most money in hand first. `freight` is for the whole load, and above its value makes a loss. */
export function rankByMoneyInHand<Option extends { price: Paise; freight: Paise }>(
  options: readonly Option[],
  quantity: number,
): (Option & { inHand: Paise })[] {
  return options
    .map((option) => ({ ...option, inHand: subtractPaise(multiplyPaise(option.price, quantity), option.freight) }))
    .sort((a, b) => b.inHand - a.inHand);
}
