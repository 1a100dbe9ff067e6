import type { History } from './history';

import { at, medianOf } from './history';

/** A series says nothing about the market until its usual distance from it is roughly known. */
const SETTLING_REPORTS = 3;
/** A day on which this many series report moves the index half of the way. */
const HALF_TRUST_REPORTS = 3;
const PREMIUM_LEARNING_RATE = 0.05;

export interface MarketIndex {
  firstDay: number;
  /** A log price with an arbitrary zero, made from reports up to that day only. */
  on(day: number): number;
}

interface Standing {
  reports: number;
  premium: number;
}

/** The commodity's common movement. Unlike a median of prices, it does not jump with who happened to report. */
export function buildMarketIndex(histories: History[]): MarketIndex {
  const firstDay = Math.min(...histories.map(({ days }) => at(days, 0)));
  const lastDay = Math.max(...histories.map(({ days }) => at(days, days.length - 1)));
  const calendar = Array.from({ length: lastDay - firstDay + 1 }, () => ({
    standings: [] as Standing[],
    prices: [] as number[],
  }));
  for (const { days, modal } of histories) {
    const standing = { reports: 0, premium: 0 };
    days.forEach((day, report) => {
      calendar[day - firstDay]?.standings.push(standing);
      calendar[day - firstDay]?.prices.push(Math.log(at(modal, report)));
    });
  }

  let level = 0;
  const levels = calendar.map(({ standings, prices }) => {
    const surprises: number[] = [];
    standings.forEach(({ reports, premium }, index) => {
      if (reports >= SETTLING_REPORTS) surprises.push(at(prices, index) - premium - level);
    });
    level += (medianOf([...surprises, 0]) * surprises.length) / (surprises.length + HALF_TRUST_REPORTS);
    standings.forEach((standing, index) => {
      const rate = Math.max(PREMIUM_LEARNING_RATE, 1 / ++standing.reports);
      standing.premium += rate * (at(prices, index) - level - standing.premium);
    });
    return level;
  });
  return { firstDay, on: (day) => at(levels, Math.max(0, day - firstDay)) };
}
