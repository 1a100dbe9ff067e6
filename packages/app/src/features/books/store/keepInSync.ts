import type { ReadableAtom } from 'nanostores';

import { atom } from 'nanostores';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

export interface Syncing {
  $failing: ReadableAtom<boolean>;
  /** Syncs now, or once more after the sync that is under way. */
  soon(): Promise<void>;
  stop(): void;
}

/** Runs `sync` when asked, and after a failure again and again, ever more slowly, until it succeeds. */
export function keepInSync(sync: () => Promise<void>): Syncing {
  const $failing = atom(false);
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function run(): Promise<void> {
    clearTimeout(retry);
    while (wanted && !stopped) {
      wanted = false;
      failures = await sync().then(
        () => 0,
        () => failures + 1,
      );
      $failing.set(failures > 0);
    }
    running = undefined;
    if (failures === 0 || stopped) return;
    // Spread out, so that a whole mandi's phones do not come back at one instant.
    const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);
    retry = setTimeout(soon, delay);
  }

  async function soon(): Promise<void> {
    wanted = true;
    if (!stopped) await (running ??= run());
  }

  return {
    $failing,
    soon,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
