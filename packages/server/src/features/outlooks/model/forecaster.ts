import type { ForecastDirection } from '@tarazu/domain/content';
import type { Paise } from '@tarazu/domain/money';
import type { OutlookScore } from '@tarazu/domain/outlooks';
import type { Case, Casebook, Situation } from './cases';

import { clamp, groupBy, meanBy, sumBy } from 'es-toolkit';
import { quantileSorted, tTest } from 'simple-statistics';

import { nearestPaise } from '@tarazu/domain/money';
import { MARKET_SIGNAL_COUNT } from './marketSignals';
import { fitMedianRegression, predictMove } from './regression';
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
/** With this many cases, or this many periods for what all series share, a signal is believed by half. */
const HALF_TRUST_CASES = 60;
const HALF_TRUST_PERIODS = 4;
const MAX_MOVE = Math.log(20);
/** A direction is named when a move of over 1% that way is twice as likely as not. */
const CLEAR_MOVE = 0.01;

export interface Forecast {
  low: Paise;
  middle: Paise;
  high: Paise;
  direction: ForecastDirection;
}

export interface Forecaster {
  modelled: boolean;
  trial: OutlookScore;
  forecast(situation: Situation): Forecast;
}

type MoveGuess = (situation: Situation) => number;
const STAYS_THE_SAME: MoveGuess = () => 0;

function evenSample<Item>(items: Item[], most: number): Item[] {
  const share = most / items.length;
  return items.filter((_, index) => Math.floor((index + 1) * share) > Math.floor(index * share));
}

/** Cases of one period overlap in time and move together, so it is periods that count as evidence. */
function periodsOf(cases: Case[], horizon: number): Case[][] {
  return Object.values(groupBy(cases, ({ day }) => Math.floor(day / horizon)));
}

function fitGuess(cases: Case[], horizon: number): MoveGuess {
  const periods = periodsOf(cases, horizon).length;
  const shrinkage = Array.from(cases[0]?.signals ?? [], (_, signal) =>
    signal < MARKET_SIGNAL_COUNT ? HALF_TRUST_PERIODS / periods : HALF_TRUST_CASES / cases.length,
  );
  const weights = fitMedianRegression(cases, shrinkage);
  return ({ signals }) => clamp(predictMove(weights, signals), -MAX_MOVE, MAX_MOVE);
}

function beatsLastPrice(guess: MoveGuess, trial: Case[], horizon: number): boolean {
  const gains = periodsOf(trial, horizon).map((cases) =>
    sumBy(cases, (known) => Math.abs(known.move) - Math.abs(known.move - guess(known))),
  );
  return gains.length >= MIN_TRIAL_PERIODS && tTest(gains, 0) > CLEAR_WIN;
}

/** The range is the middle 80% of the trial's errors, wider for a restless series and narrower for a calm one. */
function rangeMaker(guess: MoveGuess, trial: Case[]): (situation: Situation, move: number) => Forecast {
  const typicalError = meanBy(trial, (known) => Math.abs(known.move - guess(known)));
  const spreadOf = ({ restlessness }: Situation): number => restlessness + typicalError + Number.EPSILON;
  const errors = trial.map((known) => (known.move - guess(known)) / spreadOf(known)).sort((a, b) => a - b);

  return (situation, move) => {
    const moveAt = (share: number): number => move + quantileSorted(errors, share) * spreadOf(situation);
    const priceAfter = (change: number): Paise =>
      nearestPaise(Math.max(1, situation.price * Math.exp(Math.min(change, MAX_MOVE))));
    let direction: ForecastDirection = 'flat';
    if (move > 0 && moveAt(1 / 3) > CLEAR_MOVE) direction = 'up';
    if (move < 0 && moveAt(2 / 3) < -CLEAR_MOVE) direction = 'down';
    return {
      low: priceAfter(Math.min(move, moveAt(0.1))),
      middle: priceAfter(move),
      high: priceAfter(Math.max(move, moveAt(0.9))),
      direction,
    };
  };
}

/** Chooses and fits the method from the cases whose outcome was known on `day`. Null where there are too few. */
export function trainForecaster({ entries, open, horizon }: Casebook, day: number): Forecaster | null {
  const settled = entries.filter(({ outcomeDay }) => outcomeDay <= day);
  const historyDays = (settled.at(-1)?.outcomeDay ?? 0) - (settled[0]?.outcomeDay ?? 0);
  const cases = evenSample(settled, clamp(historyDays * SAMPLE.perDay, SAMPLE.least, SAMPLE.most)).map(open);
  if (cases.length < MIN_CASES_FOR_RANGE) return null;

  const trial = cases.slice(-Math.max(Math.round(cases.length * TRIAL_SHARE), MIN_CASES_FOR_MODEL / 2));
  const trialStart = Math.min(...trial.map((known) => known.day));
  const earlier = cases.filter(({ outcomeDay }) => outcomeDay <= trialStart);
  const candidate = earlier.length >= MIN_CASES_FOR_MODEL ? fitGuess(earlier, horizon) : null;
  const modelled = candidate !== null && beatsLastPrice(candidate, trial, horizon);

  const tried = modelled ? candidate : STAYS_THE_SAME;
  const guess = modelled ? fitGuess(cases, horizon) : STAYS_THE_SAME;
  const withRange = rangeMaker(tried, trial);
  return {
    modelled,
    trial: scoreOf(
      trial.map((known) => ({ price: known.price, outcome: known.outcome, ...withRange(known, tried(known)) })),
    ),
    forecast: (situation) => withRange(situation, guess(situation)),
  };
}
