// How the app's tabs and its service workers share one weak link. Web Locks reach them all, even a worker that is installing.
import { delay, noop } from 'es-toolkit';

const IN_USE = 'link-in-use';
const SPARE_USE = 'link-spare-use';
const LOOK_AGAIN_MS = 250;

/** Has the link for the user until `transfer` settles, and cuts short whatever was being fetched ahead. */
export async function holdLink(transfer: Promise<unknown>): Promise<void> {
  await Promise.all([
    navigator.locks.request(IN_USE, { mode: 'shared' }, () => transfer.catch(noop)),
    navigator.locks.request(SPARE_USE, { steal: true }, noop).catch(noop),
  ]);
}

/** Downloads once nobody holds the link, and starts afresh if somebody takes it meanwhile. */
export async function onSpareLink(download: (signal: AbortSignal) => Promise<void>): Promise<void> {
  while (await navigator.locks.request(IN_USE, { ifAvailable: true }, (lock) => !lock)) await delay(LOOK_AGAIN_MS);

  const attempt = new AbortController();
  try {
    await navigator.locks.request(SPARE_USE, () => download(attempt.signal));
  } catch (error) {
    attempt.abort();
    if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
    return onSpareLink(download);
  }
}
