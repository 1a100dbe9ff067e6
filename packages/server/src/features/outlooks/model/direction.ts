import type { ForecastDirection } from '@tarazu/domain/content';
import type { Case, Situation } from './cases';
import type { Guess } from './guess';

import { meanBy } from 'es-toolkit';

import { periodsOf } from './cases';
import { errorOf } from './guess';

/** A trend is worth naming from 1%, and from a quarter of what the middle value usually misses by. */
const LEAST_TREND = { move: 0.01, shareOfError: 0.25 };
const PROOF = { rightForEachWrong: 2, calls: 50, periods: 12 };

type Call = Pick<Case, 'nextPrice' | 'outcome'> & { direction: ForecastDirection };

/** Counted from the next report, the earliest at which a reader could have sold. */
export function scoreDirections(calls: Call[]): { right: number; wrong: number } {
  const decided = calls.filter(({ direction, nextPrice, outcome }) => direction !== 'flat' && outcome !== nextPrice);
  const right = decided.filter(
    ({ direction, nextPrice, outcome }) => (outcome > nextPrice ? 'up' : 'down') === direction,
  );
  return { right: right.length, wrong: decided.length - right.length };
}

/** Names a direction only if doing so was right twice as often as wrong in the trial. */
export function learnDirection(
  tried: Guess,
  trial: Case[],
  horizon: number,
): (guess: Guess, situation: Situation) => ForecastDirection {
  const usualError = meanBy(trial, (known) => errorOf(tried, known));
  const least = Math.max(LEAST_TREND.move, LEAST_TREND.shareOfError * usualError);

  function directionOf(guess: Guess, situation: Situation): ForecastDirection {
    const trend = guess.trend(situation);
    if (Math.abs(trend) <= least || trend * guess.move(situation) <= 0) return 'flat';
    return trend > 0 ? 'up' : 'down';
  }

  const named = trial.filter((known) => directionOf(tried, known) !== 'flat');
  const { right, wrong } = scoreDirections(named.map((known) => ({ ...known, direction: directionOf(tried, known) })));
  const isProven =
    right >= PROOF.rightForEachWrong * wrong &&
    right + wrong >= PROOF.calls &&
    periodsOf(named, horizon).length >= PROOF.periods;
  return isProven ? directionOf : () => 'flat';
}
