import type pg from 'pg';
import type { Settings } from '../settings';

import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '@tarazu/domain/messages';
import { sha256 } from '../hash';

export interface RateLimit {
  name: string;
  times: number;
  perMinutes: number;
}

export interface Limits {
  /** Counts one use across all processes and refuses past the limit. Call it outside a transaction. */
  spend(limit: RateLimit, who: string): Promise<void>;
  refund(limit: RateLimit, who: string): Promise<unknown>;
  /** The overall ceiling. Each process counts for itself, so that a read never costs a database write. */
  spendRequest(userId: string): Promise<unknown>;
  /** The same for those who are not signed in. */
  spendVisit(address: string): Promise<unknown>;
}

function refuseIfSpent(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const minutes = Math.max(1, Math.ceil(rejection.msBeforeNext / 60_000));
  throw new Refusal('too_many', 'too_many_requests', { params: { minutes } });
}

export function createLimits(pool: pg.Pool, settings: Settings): Limits {
  const requests = new RateLimiterMemory({ points: settings.REQUESTS_PER_MINUTE, duration: 60 });
  const visits = new RateLimiterMemory({
    points: settings.REQUESTS_PER_ADDRESS ?? settings.REQUESTS_PER_MINUTE,
    duration: 60,
  });
  const limiterOf = ({ name, times, perMinutes }: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: times,
      duration: perMinutes * 60,
    });
  return {
    // Hashed, so that the table holds no contact or address.
    spend: async (limit, who) => void (await limiterOf(limit).consume(sha256(who)).catch(refuseIfSpent)),
    refund: (limit, who) => limiterOf(limit).reward(sha256(who)),
    spendRequest: (userId) => requests.consume(userId).catch(refuseIfSpent),
    spendVisit: (address) => visits.consume(address).catch(refuseIfSpent),
  };
}
