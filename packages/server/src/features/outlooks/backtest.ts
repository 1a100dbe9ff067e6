import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { Database } from '#platform/db';
import type { Judged } from './model/score';

import { groupBy } from 'es-toolkit';

import { fromDayNumber, toDayNumber } from '@tarazu/domain/days';
import { commodities } from '#schema/catalogue';
import { readSeriesHistories } from './histories';
import { backtestCommodity } from './model/backtest';
import { scoreDirections } from './model/direction';
import { scoreOf, toRecord } from './model/score';

export interface BacktestResult {
  commodity: string;
  forecasts: number;
  mae: Rupees;
  naiveMae: Rupees;
  coverage: number;
  years: { year: number; forecasts: number; coverage: number }[];
  directions: { right: number; wrong: number };
}

function coverageOf(judged: Judged[]): number {
  return Number((scoreOf(judged).inRange / judged.length).toFixed(4));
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
    const { forecasts, averageMiss, lastPriceMiss } = toRecord(scoreOf(judged));
    const byYear = Object.entries(groupBy(judged, ({ day }) => fromDayNumber(day).slice(0, 4)));
    results.push({
      commodity: name,
      forecasts,
      mae: averageMiss,
      naiveMae: lastPriceMiss,
      coverage: coverageOf(judged),
      years: byYear.map(([year, some]) => ({ year: Number(year), forecasts: some.length, coverage: coverageOf(some) })),
      directions: scoreDirections(judged),
    });
  }
  return results;
}
