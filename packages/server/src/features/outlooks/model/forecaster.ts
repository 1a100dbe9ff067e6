import type { ForecastDirection } from '@tarazu/domain/content';
import type { Paise } from '@tarazu/domain/money';
import type { OutlookScore } from '@tarazu/domain/outlooks';
import type { Case, Casebook, Situation } from './cases';
import type { Guess } from './guess';

import { clamp, sumBy } from 'es-toolkit';
import { tTest } from 'simple-statistics';

import { nearestPaise } from '@tarazu/domain/money';
import { periodsOf } from './cases';
import { learnDirection } from './direction';
import { errorOf, fitGuess, MAX_MOVE, STAYS_THE_SAME } from './guess';
import { learnReach } from './range';
import { scoreOf } from './score';

/** One day's cases say much the same, so the sample grows with the length of the history and not with its width. */
const SAMPLE = { perDay: 4, least: 2000, most: 12_000 };
const MIN_CASES_FOR_RANGE = 20;
const MIN_CASES_FOR_MODEL = 300;
/** The newest cases are held back, to try the model on prices that it has not seen. */
const TRIAL_SHARE = 0.25;
const MIN_TRIAL_PERIODS = 4;
/** How many standard errors better than the last price the model must be. */
const CLEAR_WIN = 1.5;

export interface Forecast {
  low: Paise;
  middle: Paise;
  high: Paise;
  direction: ForecastDirection;
}

export interface Forecaster {
  modelled: boolean;
  /** Null where no case could be spared from making the range. */
  scoreTrial(): OutlookScore | null;
  forecast(situation: Situation): Forecast;
}

function evenSample<Item>(items: Item[], share: number): Item[] {
  return items.filter((_, index) => Math.floor((index + 1) * share) > Math.floor(index * share));
}

function beatsLastPrice(guess: Guess, trial: Case[], horizon: number): boolean {
  const gains = periodsOf(trial, horizon).map((cases) =>
    sumBy(cases, (known) => errorOf(STAYS_THE_SAME, known) - errorOf(guess, known)),
  );
  return gains.length >= MIN_TRIAL_PERIODS && tTest(gains, 0) > CLEAR_WIN;
}

/**
 * Chooses and fits the method from the cases whose outcome was known on `day`. Null where there are too few.
 * Its range goes on following the outcomes for `daysInUse` more days.
 */
export function trainForecaster({ entries, open, horizon }: Casebook, day: number, daysInUse = 0): Forecaster | null {
  const settled = entries.filter(({ outcomeDay }) => outcomeDay <= day);
  const historyDays = (settled.at(-1)?.outcomeDay ?? 0) - (settled[0]?.outcomeDay ?? 0);
  const share = clamp(historyDays * SAMPLE.perDay, SAMPLE.least, SAMPLE.most) / settled.length;
  const cases = evenSample(settled, share).map(open);
  if (cases.length < MIN_CASES_FOR_RANGE) return null;

  const trial = cases.slice(-Math.max(Math.round(cases.length * TRIAL_SHARE), MIN_CASES_FOR_MODEL / 2));
  const trialStart = Math.min(...trial.map((known) => known.day));
  const earlier = cases.filter(({ outcomeDay }) => outcomeDay <= trialStart);
  const candidate = earlier.length >= MIN_CASES_FOR_MODEL ? fitGuess(earlier, horizon) : null;
  const modelled = candidate !== null && beatsLastPrice(candidate, trial, horizon);
  const tried = modelled ? candidate : STAYS_THE_SAME;
  const fitted = modelled ? fitGuess(cases, horizon) : STAYS_THE_SAME;

  const hasTrial = earlier.length >= MIN_CASES_FOR_RANGE;
  const coming = entries.slice(settled.length).filter(({ outcomeDay }) => outcomeDay <= day + daysInUse);
  const later = [...(hasTrial ? trial : []), ...evenSample(coming, share).map(open)];
  const reachOf = learnReach((known) => errorOf(tried, known), hasTrial ? earlier : cases, later);
  const directionOf = learnDirection(tried, trial, horizon);

  function forecastBy(guess: Guess, situation: Situation): Forecast {
    const [move, reach] = [guess.move(situation), reachOf(situation)];
    const priceAfter = (change: number): Paise =>
      nearestPaise(Math.max(1, situation.price * Math.exp(Math.min(change, MAX_MOVE))));
    const direction = directionOf(guess, situation);
    return { low: priceAfter(move - reach), middle: priceAfter(move), high: priceAfter(move + reach), direction };
  }

  return {
    modelled,
    scoreTrial: () =>
      hasTrial
        ? scoreOf(trial.map((known) => ({ price: known.price, outcome: known.outcome, ...forecastBy(tried, known) })))
        : null,
    forecast: (situation) => forecastBy(fitted, situation),
  };
}
