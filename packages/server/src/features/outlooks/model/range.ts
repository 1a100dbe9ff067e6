import type { Case, Situation } from './cases';

import { clamp, groupBy, meanBy } from 'es-toolkit';
import { quantile } from 'simple-statistics';

const MISS_SHARE = 0.2;
/** A day on which every price fell outside its range widens the next ones by about this share. */
const ADAPTATION = 0.02;
const ERROR_MEMORY_DAYS = 90;
/** After a holiday one day's outcomes speak for the days missed, but not for a whole off season. */
const MAX_DAYS_SPOKEN_FOR = 3;
const STRETCH = { least: 0.1, most: 10 };
const WARM_UP_CASES = 2000;

interface RecentErrors {
  typical: number;
  stretch: number;
}

function reachAfter({ restlessness }: Situation, { typical, stretch }: RecentErrors): number {
  return (restlessness + typical + Number.EPSILON) * stretch;
}

/**
 * How far a range reaches either side of its middle, as a log price move. It starts from the `earlier` errors and follows
 * the `later` ones day by day. A situation gets the reach of its own day, so a later case is never judged by its own outcome.
 */
export function learnReach(
  errorOf: (known: Case) => number,
  earlier: Case[],
  later: Case[],
): (situation: Situation) => number {
  const warmUp = earlier.slice(-WARM_UP_CASES);
  const typical = meanBy(warmUp, errorOf);
  const stretches = warmUp.map((known) => errorOf(known) / reachAfter(known, { typical, stretch: 1 }));
  const first = { typical, stretch: quantile(stretches, 1 - MISS_SHARE) };

  const firstDay = later[0]?.outcomeDay ?? 0;
  const byDay: RecentErrors[] = [];
  const reachOf = (situation: Situation): number =>
    reachAfter(situation, byDay[Math.min(situation.day - firstDay, byDay.length - 1)] ?? first);

  for (const [day, cases] of Object.entries(groupBy(later, ({ outcomeDay }) => outcomeDay - firstDay))) {
    const before = byDay.at(-1) ?? first;
    const days = Math.min(MAX_DAYS_SPOKEN_FOR, Number(day) + 1 - byDay.length);
    while (byDay.length < Number(day)) byDay.push(before);
    const missed = meanBy(cases, (known) => Number(errorOf(known) > reachOf(known)));
    const stretch = before.stretch * Math.exp(days * ADAPTATION * (missed - MISS_SHARE));
    byDay.push({
      typical: before.typical + (days * (meanBy(cases, errorOf) - before.typical)) / ERROR_MEMORY_DAYS,
      stretch: clamp(stretch, STRETCH.least, STRETCH.most),
    });
  }
  return reachOf;
}
