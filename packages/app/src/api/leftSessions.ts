import { without, withTimeout } from 'es-toolkit';

import { leftSessionStore } from '#platform/token';
import { api } from './client';

const SIGN_OUT_WAIT_MS = 5000;

async function readLeft(): Promise<string[]> {
  return (await leftSessionStore.read())?.split(' ') ?? [];
}

export async function endOnServer(tokenHash: string): Promise<boolean> {
  // The plain fetch, since ours would speak for whoever is signed in by now.
  const sending = (): Promise<{ status: number }> => api.auth.revoke.$post({ json: { tokenHash } }, { fetch });
  return (await withTimeout(sending, SIGN_OUT_WAIT_MS).catch(() => null))?.status === 200;
}

export async function endLater(tokenHash: string): Promise<void> {
  await leftSessionStore.save([...(await readLeft()), tokenHash].join(' '));
}

/** Ends the sessions that were left with no connection. */
export async function finishSignOuts(): Promise<void> {
  for (const tokenHash of await readLeft()) {
    if (!(await endOnServer(tokenHash))) return;
    const rest = without(await readLeft(), tokenHash);
    await (rest.length > 0 ? leftSessionStore.save(rest.join(' ')) : leftSessionStore.clear());
  }
}
