import type { Job } from '#platform/jobs';

import { and, lt } from 'drizzle-orm';

import { daysAfter } from '@tarazu/domain/days';
import { passkeyChallenges, sessions, signInCodes } from '#schema/accounts';
import { rateLimits } from '#schema/platform';
import { SESSION_IDLE_DAYS } from './sessions';

export const pruneSignInsJob: Job = {
  name: 'prune-sign-ins',
  schedule: '17 * * * *',
  async run(platform) {
    const { db } = platform;
    const now = platform.now();
    await db.delete(signInCodes).where(and(lt(signInCodes.expiresAt, now), lt(signInCodes.triesLapseAt, now)));
    await db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, now));
    await db.delete(sessions).where(lt(sessions.lastSeenAt, daysAfter(now, -SESSION_IDLE_DAYS)));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
};
