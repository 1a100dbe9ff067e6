import { setTimeout } from 'node:timers/promises';

import { dayInIndia } from '@tarazu/domain/days';

/** Longer than any one test file runs. */
export const MIDNIGHT_MARGIN_MS = 4 * 60_000;

/**
 * A test shares the running clock with the database, browsers and child processes, so no stand-in clock can pin its day.
 * Instead none starts just before India's midnight.
 */
export async function waitOutMidnight(): Promise<void> {
  while (dayInIndia(new Date()) !== dayInIndia(new Date(Date.now() + MIDNIGHT_MARGIN_MS))) await setTimeout(1000);
}
