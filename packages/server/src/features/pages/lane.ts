import type { LimitFunction } from 'p-limit';

import { setTimeout } from 'node:timers/promises';

import pLimit from 'p-limit';

import { Refusal } from '@tarazu/domain/messages';

/** One slow query must not shut everyone out for long. */
const MAX_REST_MS = 1000;

export interface LaneRules {
  /** The most of the clock's time that its work may take. */
  share: number;
  maxWaiting: number;
  maxWaitingEach: number;
}

export type Lane = <Result>(who: string, work: () => Promise<Result>) => Promise<Result>;

/** Does one piece of work at a time and rests after it. Callers take turns, so one with a long queue delays only itself. */
export function createLane({ share, maxWaiting, maxWaitingEach }: LaneRules): Lane {
  const oneAtATime = pLimit(1);
  const callers = new Map<string, { inTurn: LimitFunction; waiting: number }>();
  let waiting = 0;
  let rest: Promise<void> | undefined;

  async function workAfterRest<Result>(work: () => Promise<Result>): Promise<Result> {
    await rest;
    const started = performance.now();
    try {
      return await work();
    } finally {
      rest = setTimeout(Math.min(MAX_REST_MS, (performance.now() - started) * (1 / share - 1)));
    }
  }

  return async (who, work) => {
    const caller = callers.get(who) ?? { inTurn: pLimit(1), waiting: 0 };
    if (waiting >= maxWaiting || caller.waiting >= maxWaitingEach) {
      throw new Refusal('too_many', 'too_many_requests', { params: { minutes: 1 } });
    }
    callers.set(who, caller);
    caller.waiting++;
    waiting++;
    try {
      return await caller.inTurn(() => oneAtATime(() => workAfterRest(work)));
    } finally {
      waiting--;
      if (--caller.waiting === 0) callers.delete(who);
    }
  };
}
