import type { Paise, Rupees } from '@tarazu/domain/money';
import type { OutlookRecord, OutlookScore } from '@tarazu/domain/outlooks';

import { sumBy } from 'es-toolkit';

import { addPaise, nearestPaise, toRupees } from '@tarazu/domain/money';

export interface Judged {
  /** The last price when the forecast was made. */
  price: Paise;
  low: Paise;
  middle: Paise;
  high: Paise;
  outcome: Paise;
}

export function scoreOf(judged: Judged[]): OutlookScore {
  const missOf = (guess: 'middle' | 'price'): Paise =>
    nearestPaise(sumBy(judged, (each) => Math.abs(each.outcome - each[guess])));
  return {
    forecasts: judged.length,
    inRange: judged.filter(({ low, high, outcome }) => low <= outcome && outcome <= high).length,
    miss: missOf('middle'),
    lastPriceMiss: missOf('price'),
  };
}

export function addScores(one: OutlookScore, other: OutlookScore): OutlookScore {
  return {
    forecasts: one.forecasts + other.forecasts,
    inRange: one.inRange + other.inRange,
    miss: addPaise(one.miss, other.miss),
    lastPriceMiss: addPaise(one.lastPriceMiss, other.lastPriceMiss),
  };
}

export function toRecord({ forecasts, inRange, miss, lastPriceMiss }: OutlookScore): OutlookRecord {
  const average = (total: Paise): Rupees => toRupees(nearestPaise(total / forecasts));
  return { forecasts, inRange, averageMiss: average(miss), lastPriceMiss: average(lastPriceMiss) };
}
