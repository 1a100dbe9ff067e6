import type { Paise } from '@tarazu/domain/money';
import type { OutlookScore } from '@tarazu/domain/outlooks';
import type { Forecast } from './forecaster';
import type { History } from './history';

import { sumBy } from 'es-toolkit';

import { OUTLOOK_HORIZONS, OUTLOOK_MIN_REPORTS } from '@tarazu/domain/outlooks';
import { openCasebook, prepareCommodity } from './cases';
import { trainForecaster } from './forecaster';

export interface LatestForecasts {
  horizon: number;
  modelled: boolean;
  trial: OutlookScore | null;
  /** One for each history, in their order; null where it is too short. */
  forecasts: ((Forecast & { day: number; price: Paise }) | null)[];
}

/** Several times what the fit samples. Listing all of a large commodity's cases would only cost memory. */
const CASES_WORTH_LISTING = 50_000;

const isLongEnough = ({ days }: History): boolean => days.length > OUTLOOK_MIN_REPORTS;

/** Forecasts each of a commodity's series from its latest report. */
export function forecastLatest(histories: History[]): LatestForecasts[] {
  if (!histories.some(isLongEnough)) return [];
  const commodity = prepareCommodity(histories);
  const stride = Math.ceil(sumBy(histories, ({ days }) => days.length) / CASES_WORTH_LISTING);

  return OUTLOOK_HORIZONS.flatMap((horizon) => {
    const casebook = openCasebook(commodity, horizon, stride);
    const forecaster = trainForecaster(casebook, Infinity);
    if (!forecaster) return [];
    const forecasts = commodity.series.map((series) => {
      if (!isLongEnough(series)) return null;
      const latest = casebook.situation(series, series.days.length - 1);
      return { day: latest.day, price: latest.price, ...forecaster.forecast(latest) };
    });
    return { horizon, modelled: forecaster.modelled, trial: forecaster.scoreTrial(), forecasts };
  });
}
