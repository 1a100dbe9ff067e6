import type { ReadableAtom } from 'nanostores';

import { withTimeout } from 'es-toolkit';
import { atom, onMount } from 'nanostores';

import { stayAwake } from '../background';
import { serverUrl } from '../settings';
import { watchLink } from './link';

const FIRST_PROBE_MS = 10_000;
const QUIET_MS = 60_000;
const RETRY_MS = 5000;
const PROBE_TIMEOUT_MS = 15_000;

const $serverAnswers = atom(true);
let probe: AbortController | undefined;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

function stopProbing(): void {
  clearTimeout(nextProbe);
  probe?.abort();
  probe = undefined;
}

function conclude(answers: boolean): void {
  stopProbing();
  nextProbe = setTimeout(recheckConnection, answers ? QUIET_MS : RETRY_MS);
  $serverAnswers.set(answers);
}

/** Probes now, not at the next interval. Call it when a request or the socket disagrees with `$online`. */
export function recheckConnection(): void {
  stopProbing();
  const { signal } = (probe = new AbortController());
  void withTimeout(() => fetch(`${serverUrl}/health`, { method: 'HEAD', signal }), PROBE_TIMEOUT_MS)
    .catch(() => null)
    .then((response) => signal.aborted || conclude(!!response?.ok));
}

/** Any answer from the server serves as a probe, unless there is already a doubt. */
export function noteAnswer(): void {
  if ($serverAnswers.value && !probe) conclude(true);
}

onMount($serverAnswers, () => {
  nextProbe ??= setTimeout(recheckConnection, FIRST_PROBE_MS);
  return watchLink((isUp) => {
    if (!isUp) return conclude(false);
    if ($serverAnswers.value) return;
    stayAwake();
    recheckConnection();
  });
});

/** Whether the server can be reached. True until shown otherwise, so that a start never waits for a probe. */
export const $online: ReadableAtom<boolean> = $serverAnswers;

/** For work that starts after a long sleep, when `$online` may be out of date. */
export function whenOnline(): Promise<void> {
  return new Promise((resolve) => {
    if ($online.get()) return resolve();
    const stop = $online.listen(() => {
      stop();
      resolve();
    });
    recheckConnection();
  });
}
