import type { Case } from './cases';
import type { Forecast } from './forecaster';
import type { History } from './history';

import { memoize } from 'es-toolkit';

import { OUTLOOK_MIN_REPORTS } from '@tarazu/domain/outlooks';
import { openCasebook, prepareCommodity } from './cases';
import { trainForecaster } from './forecaster';
import { at } from './history';

/** A server refits after every import. Doing so monthly here is quicker, and can only understate how it does. */
const REFIT_EVERY_DAYS = 30;

/** Forecasts from every reported day since `fromDay`, each with only what was known on that day. */
export function backtestCommodity(
  histories: History[],
  horizon: number,
  fromDay: number,
): (Forecast & Pick<Case, 'day' | 'price' | 'nextPrice' | 'outcome'>)[] {
  const casebook = openCasebook(prepareCommodity(histories), horizon);
  const trainedOn = memoize((day: number) => trainForecaster(casebook, day, REFIT_EVERY_DAYS));

  return casebook.entries
    .filter(({ series, report }) => report >= OUTLOOK_MIN_REPORTS && at(series.days, report) >= fromDay)
    .map(casebook.open)
    .map((known) => {
      const { day, price, nextPrice, outcome } = known;
      const forecaster = trainedOn(day - (day % REFIT_EVERY_DAYS)) ?? trainedOn(day);
      const forecast = forecaster?.forecast(known) ?? { low: price, middle: price, high: price, direction: 'flat' };
      return { day, price, nextPrice, outcome, ...forecast };
    });
}
