import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { Database } from '#platform/db';

import { toDayNumber } from '@tarazu/domain/days';
import { commodities } from '#schema/catalogue';
import { readSeriesHistories } from './histories';
import { backtestCommodity } from './model/backtest';
import { scoreOf, toRecord } from './model/score';

export interface BacktestResult {
  commodity: string;
  forecasts: number;
  mae: Rupees;
  naiveMae: Rupees;
  coverage: number;
}

/** A commodity with no forecast to score is left out. */
export async function backtest(
  db: Database,
  from: Day,
  horizon: number,
  onProgress?: (share: number) => void,
): Promise<BacktestResult[]> {
  const all = await db.select().from(commodities).orderBy(commodities.name);
  const results: BacktestResult[] = [];
  for (const [index, { id, name }] of all.entries()) {
    const histories = await readSeriesHistories(db, id);
    const judged = histories.length > 0 ? backtestCommodity(histories, horizon, toDayNumber(from)) : [];
    onProgress?.((index + 1) / all.length);
    if (judged.length === 0) continue;
    const { forecasts, inRange, averageMiss, lastPriceMiss } = toRecord(scoreOf(judged));
    const coverage = Number((inRange / forecasts).toFixed(4));
    results.push({ commodity: name, forecasts, mae: averageMiss, naiveMae: lastPriceMiss, coverage });
  }
  return results;
}
