import { noop, without, withTimeout } from 'es-toolkit';

import { $online } from '#platform/network';
import { leftTokenStore } from '#platform/token';
import { $endedBy, $session, endSession, eraseUserStores } from '#state';
import { api } from './client';

const SIGN_OUT_WAIT_MS = 5000;

async function readLeftTokens(): Promise<string[]> {
  return (await leftTokenStore.read())?.split(' ') ?? [];
}

async function endOnServer(token: string): Promise<boolean> {
  const headers = { authorization: `Bearer ${token}` };
  // The plain fetch, since ours would speak for whoever is signed in by now.
  const sending = (): Promise<{ status: number }> => api.auth['sign-out'].$post(undefined, { headers, fetch });
  const reply = await withTimeout(sending, SIGN_OUT_WAIT_MS).catch(() => null);
  return reply?.status === 200 || reply?.status === 401;
}

/** Ends the sessions that were left with no connection. */
export async function finishSignOuts(): Promise<void> {
  for (const token of await readLeftTokens()) {
    if (!(await endOnServer(token))) return;
    const rest = without(await readLeftTokens(), token);
    await (rest.length > 0 ? leftTokenStore.save(rest.join(' ')) : leftTokenStore.clear());
  }
}

export async function signOut(): Promise<void> {
  const session = $session.get();
  if (!session) return;
  // Set first, because the server closes the socket before it replies.
  $endedBy.set('user');
  if (!$online.get() || !(await endOnServer(session.token))) {
    // A full device must still sign out.
    await leftTokenStore.save([...(await readLeftTokens()), session.token].join(' ')).catch(noop);
  }
  await endSession();
  await eraseUserStores(session.user.id);
}
