import type { Day } from '../days';
import type { Paise } from '../money';
import type { PriceFigures } from './quotes';

import { groupBy } from 'es-toolkit';

import { addDays, fromDayNumber, toDayNumber } from '../days';
import { medianPaise } from '../money';
import { combineFigures, sumArrivals } from './quotes';

/** The level looks at this many days, its own included. */
export const LEVEL_DAYS = 7;

/** A series' price on one day. */
export interface Observation extends PriceFigures {
  mandiId: string;
  date: Day;
}

export interface VarietyObservation extends Observation {
  varietyKey: string;
}

export interface Level {
  price: Paise;
  mandiCount: number;
}

/** Across mandis each price is a median, since one stray report would set a lowest or highest. */
export interface Spot extends PriceFigures {
  mandiCount: number;
}

export interface MarketDay {
  date: Day;
  /** Null on a day with no report, which still has a level. */
  spot: Spot | null;
  level: Level;
  /** At one mandi, the modal of each variety priced that day, by its key. */
  varieties?: ReadonlyMap<string, Paise>;
}

export interface PricedDay extends MarketDay {
  spot: Spot;
}

export interface DaySpan {
  from: Day;
  to: Day;
}

/** That many days, the last of which is `to`. */
export function spanEndingOn(to: Day, days: number): DaySpan {
  return { from: addDays(to, 1 - days), to };
}

export function isPriced(day: MarketDay): day is PricedDay {
  return day.spot !== null;
}

function groupByDayAndMandi(observations: Iterable<Observation>): Map<Day, Map<string, Observation[]>> {
  const days = new Map<Day, Map<string, Observation[]>>();
  for (const observation of observations) {
    let mandis = days.get(observation.date);
    if (!mandis) days.set(observation.date, (mandis = new Map()));
    const varieties = mandis.get(observation.mandiId);
    if (varieties) varieties.push(observation);
    else mandis.set(observation.mandiId, [observation]);
  }
  return days;
}

function spotAcross(mandis: readonly PriceFigures[]): Spot | null {
  const minPrice = medianPaise(mandis.map((mandi) => mandi.minPrice));
  const modalPrice = medianPaise(mandis.map((mandi) => mandi.modalPrice));
  const maxPrice = medianPaise(mandis.map((mandi) => mandi.maxPrice));
  if (minPrice === null || modalPrice === null || maxPrice === null) return null;
  return { minPrice, modalPrice, maxPrice, arrivalsTonnes: sumArrivals(mandis), mandiCount: mandis.length };
}

/**
 * The spot and level of each day in the span that has a level, oldest first.
 * The observations must reach six days further back than the span does.
 */
export function summariseDays(observations: Iterable<Observation>, span: DaySpan): MarketDay[] {
  const reports = groupByDayAndMandi(observations);
  const pricedDates = new Map([...reports.keys()].map((date) => [toDayNumber(date), date]));
  const recent = new Map<string, { price: Paise; dayNumber: number }>();
  const days: MarketDay[] = [];
  const first = toDayNumber(span.from);
  const last = toDayNumber(span.to);

  for (let dayNumber = first - LEVEL_DAYS + 1; dayNumber <= last; dayNumber++) {
    const pricedDate = pricedDates.get(dayNumber);
    const reported: PriceFigures[] = [];
    reports.get(pricedDate ?? '')?.forEach((varieties, mandiId) => {
      const figures = combineFigures(varieties);
      reported.push(figures);
      recent.set(mandiId, { price: figures.modalPrice, dayNumber });
    });
    if (dayNumber < first) continue;

    const prices: Paise[] = [];
    recent.forEach((report) => {
      if (dayNumber - report.dayNumber < LEVEL_DAYS) prices.push(report.price);
    });
    const price = medianPaise(prices);
    if (price === null) continue;
    const date = pricedDate ?? fromDayNumber(dayNumber);
    days.push({ date, spot: spotAcross(reported), level: { price, mandiCount: prices.length } });
  }
  return days;
}

/** `summariseDays` for one mandi, keeping what each variety fetched, so that like can be compared with like. */
export function summariseMandiDays(observations: readonly VarietyObservation[], span: DaySpan): MarketDay[] {
  const byDate = groupBy(observations, ({ date }) => date);
  const days = summariseDays(observations, span);
  for (const day of days) day.varieties = new Map(byDate[day.date]?.map((one) => [one.varietyKey, one.modalPrice]));
  return days;
}
