// The server answers with these, and the app works them out again from the prices that it keeps offline.
import type { Paise, Rupees } from '../money';
import type { ChangeSince } from './performance';
import type { PriceChart, PriceSummary } from './records';
import type { MarketDay, PricedDay } from './timeline';

import { toDayNumber } from '../days';
import { medianPaise, percentChange, toRupees } from '../money';
import { changesOf, nearestPerformanceOf, performanceOf, yearRangeOf } from './performance';
import { isPriced } from './timeline';

type SummaryFigures = Pick<
  PriceSummary,
  | 'spot'
  | 'spotVarietyCount'
  | 'level'
  | 'performance'
  | 'nearestPerformance'
  | 'levelPerformance'
  | 'yearRange'
  | 'firstDate'
>;

/** The median of those of a day's varieties that the other day has too. */
function sharedPrice(day: MarketDay, other: MarketDay): Paise | null {
  return medianPaise([...(day.varieties ?? [])].flatMap(([key, price]) => (other.varieties?.has(key) ? price : [])));
}

function likeWithLike(last: MarketDay, days: readonly MarketDay[]): ChangeSince {
  return (date) => {
    const day = days.find((one) => one.date === date);
    const [earlier, latest] = day ? [sharedPrice(day, last), sharedPrice(last, day)] : [];
    return earlier && latest ? percentChange(earlier, latest) : null;
  };
}

/** The prices that the last can be set against: at one mandi, only those of days that have all of its varieties. */
export function pricesLikeLast(days: readonly PricedDay[], priceOf: (day: PricedDay) => Paise): Map<string, Paise> {
  const last = days.at(-1);
  if (!last?.varieties) return new Map(days.map((day) => [day.date, priceOf(day)]));
  const keys = [...last.varieties.keys()];
  const alike = days.filter((day) => keys.every((key) => day.varieties?.has(key)));
  return new Map(alike.map((day) => [day.date, sharedPrice(day, last) ?? priceOf(day)]));
}

/** `change` is that of the series behind the spot, if it has only one. */
export function summaryFigures(days: readonly MarketDay[], change: Rupees | null): SummaryFigures {
  const priced = days.filter(isPriced);
  const last = priced.at(-1);
  if (!last) {
    const none = { week: null, month: null, year: null };
    return {
      spot: null,
      level: null,
      performance: none,
      nearestPerformance: none,
      levelPerformance: none,
      yearRange: null,
    };
  }

  const { date, spot, level, varieties } = last;
  const spots = pricesLikeLast(priced, (day) => day.spot.modalPrice);
  const spotChange = varieties ? likeWithLike(last, priced) : changesOf(spot.modalPrice, spots);
  const levels = new Map(days.map((day) => [day.date, day.level.price]));
  const isMixed = new Set(priced.flatMap((day) => [...(day.varieties?.keys() ?? [])])).size > 1;
  const range = yearRangeOf({ date, price: spot.modalPrice }, spots);
  return {
    spot: {
      price: toRupees(spot.modalPrice),
      date,
      mandiCount: spot.mandiCount,
      minPrice: toRupees(spot.minPrice),
      maxPrice: toRupees(spot.maxPrice),
      change,
    },
    spotVarietyCount: varieties?.size,
    level: { price: toRupees(level.price), mandiCount: level.mandiCount },
    performance: performanceOf(date, spotChange),
    nearestPerformance: nearestPerformanceOf(date, spotChange),
    levelPerformance: performanceOf(date, isMixed ? spotChange : changesOf(level.price, levels)),
    yearRange: { low: toRupees(range.low), high: toRupees(range.high) },
    firstDate: [...spots.keys()][0],
  };
}

/** `named` are the mandi's varieties. Where several have prices, each also gets a line of its own. */
export function chartColumns(
  all: readonly MarketDay[],
  named: readonly { varietyKey: string; variety: string; varietyHi: string | null }[],
): Omit<PriceChart, 'earlier'> {
  const days = all.filter(isPriced);
  const lines = (named.length > 1 ? named : [])
    .map(({ varietyKey, variety, varietyHi }) => {
      const points = days.flatMap(({ date, varieties }) => {
        const price = varieties?.get(varietyKey);
        return price ? { day: toDayNumber(date), rupees: toRupees(price) } : [];
      });
      return { variety, varietyHi, days: points.map(({ day }) => day), modal: points.map(({ rupees }) => rupees) };
    })
    .filter((line) => line.days.length > 0)
    .sort((a, b) => (b.days.at(-1) ?? 0) - (a.days.at(-1) ?? 0) || b.days.length - a.days.length);
  return {
    days: days.map(({ date }) => toDayNumber(date)),
    min: days.map(({ spot }) => toRupees(spot.minPrice)),
    modal: days.map(({ spot }) => toRupees(spot.modalPrice)),
    max: days.map(({ spot }) => toRupees(spot.maxPrice)),
    arrivals: days.map(({ spot }) => spot.arrivalsTonnes),
    level: days.map(({ level }) => toRupees(level.price)),
    mandiCount: days.map(({ spot }) => spot.mandiCount),
    ...(lines.length > 1 && { varieties: lines }),
  };
}
