import type { PricesEvent } from '@tarazu/domain/prices';
import type { Platform } from '#platform';

import { setTimeout } from 'node:timers/promises';

import { readPricesVersion } from './read/board';

const LOOK_EVERY_MS = 1000;
/** An import writes for a while, and readers are told once it rests, or after this many looks. */
const MAX_RESTLESS_LOOKS = 30;

/** Watches the version that triggers raise, so that a write by any process or command reaches this one's readers. */
export async function watchPrices(
  platform: Platform,
  tellEveryone: (event: PricesEvent) => void,
  signal: AbortSignal,
): Promise<void> {
  let told: number | undefined;
  let seen: number | undefined;
  let restlessLooks = 0;
  do {
    const before = seen;
    // While the database is away there is nothing new to read, and requests report the fault.
    seen = await readPricesVersion(platform).catch(() => before);
    told ??= seen;
    if (seen !== told && (seen === before || ++restlessLooks >= MAX_RESTLESS_LOOKS)) {
      tellEveryone({ type: 'prices.changed' });
      told = seen;
      restlessLooks = 0;
    }
  } while (await setTimeout(LOOK_EVERY_MS, true, { signal }).catch(() => false));
}
