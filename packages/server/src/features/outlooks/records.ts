import type { OutlookRecord } from '@tarazu/domain/outlooks';
import type { Score } from './model/score';

import { toRupees } from '@tarazu/domain/money';

export function toRecord({ forecasts, inRange, miss, lastPriceMiss }: Score): OutlookRecord {
  const average = (total: number): number => toRupees(Math.round(total / forecasts));
  return { forecasts, inRange, averageMiss: average(miss), lastPriceMiss: average(lastPriceMiss) };
}
