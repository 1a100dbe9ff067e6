import type { Case, Situation } from './cases';

import { clamp } from 'es-toolkit';

import { periodsOf } from './cases';
import { MARKET_SIGNAL_COUNT } from './marketSignals';
import { fitMedianRegression, predictMove } from './regression';

/** With this many cases, or this many periods for what all series share, a signal is believed by half. */
const HALF_TRUST_CASES = 60;
const HALF_TRUST_PERIODS = 2;
export const MAX_MOVE = Math.log(20);

/** Both are log price moves to the horizon. */
export interface Guess {
  move(situation: Situation): number;
  /** The part of the move that the whole market is expected to make, without an odd last quote snapping back. */
  trend(situation: Situation): number;
}

export const STAYS_THE_SAME: Guess = { move: () => 0, trend: () => 0 };

export function fitGuess(cases: Case[], horizon: number): Guess {
  const periods = periodsOf(cases, horizon).length;
  const shrinkage = Array.from(cases[0]?.signals ?? [], (_, signal) =>
    signal < MARKET_SIGNAL_COUNT ? HALF_TRUST_PERIODS / periods : HALF_TRUST_CASES / cases.length,
  );
  const weights = fitMedianRegression(cases, shrinkage);
  const marketWeights = weights.subarray(0, MARKET_SIGNAL_COUNT);
  return {
    move: ({ signals }) => clamp(predictMove(weights, signals), -MAX_MOVE, MAX_MOVE),
    trend: ({ signals }) => predictMove(marketWeights, signals),
  };
}

export function errorOf(guess: Guess, known: Case): number {
  return Math.abs(known.move - guess.move(known));
}
