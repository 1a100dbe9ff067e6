import type { Paise } from '@tarazu/domain/money';

import { sumBy } from 'es-toolkit';

export interface Judged {
  /** The last price when the forecast was made. */
  price: Paise;
  low: Paise;
  middle: Paise;
  high: Paise;
  outcome: Paise;
}

/** Totals, so that scores add up. */
export interface Score {
  forecasts: number;
  inRange: number;
  miss: Paise;
  lastPriceMiss: Paise;
}

export function scoreOf(judged: Judged[]): Score {
  return {
    forecasts: judged.length,
    inRange: judged.filter(({ low, high, outcome }) => low <= outcome && outcome <= high).length,
    miss: sumBy(judged, ({ middle, outcome }) => Math.abs(outcome - middle)),
    lastPriceMiss: sumBy(judged, ({ price, outcome }) => Math.abs(outcome - price)),
  };
}
