import type { MarketIndex } from './marketIndex';

import { medianOf } from './history';

const YEAR_DAYS = 365.25;
const MOMENTUM_DAYS = [3, 7, 30, 90];
const SEASON_BLUR_DAYS = 10;
/** With this many earlier years, their typical move counts for half. */
const HALF_TRUST_YEARS = 2;

export const MARKET_SIGNAL_COUNT = MOMENTUM_DAYS.length + 4;
/** Any further, and the same weeks of last year would reach past today. */
export const MAX_HORIZON_DAYS = 365 - SEASON_BLUR_DAYS;

function averageLevel(market: MarketIndex, from: number, to: number): number {
  let total = 0;
  for (let day = from; day <= to; day++) total += market.on(day);
  return total / (to - from + 1);
}

/** What the market did over the same weeks of earlier years. */
function seasonalMove(market: MarketIndex, day: number, horizon: number): number {
  const around = (centre: number): number => averageLevel(market, centre - SEASON_BLUR_DAYS, centre + SEASON_BLUR_DAYS);
  const moves: number[] = [];
  for (let then = day - YEAR_DAYS; then > market.firstDay + 3 * SEASON_BLUR_DAYS; then -= YEAR_DAYS) {
    moves.push(around(Math.round(then) + horizon) - around(Math.round(then)));
  }
  return moves.length === 0 ? 0 : (medianOf(moves) * moves.length) / (moves.length + HALF_TRUST_YEARS);
}

/** What all of a commodity's series share on a day: momentum, the pull of long-run prices, and the season. */
export function marketSignals(market: MarketIndex, day: number, horizon: number): number[] {
  const level = market.on(day);
  const gapToAverage = (days: number): number =>
    averageLevel(market, Math.max(market.firstDay, day - days), day) - level;
  const longGap = gapToAverage(3 * 365);
  return [
    ...MOMENTUM_DAYS.map((days) => level - market.on(day - days)),
    gapToAverage(365),
    longGap,
    // A price far from its long-run level is pulled back harder than in proportion.
    longGap * Math.abs(longGap),
    seasonalMove(market, day, horizon),
  ];
}
