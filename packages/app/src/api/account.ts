import { noop } from 'es-toolkit';

import { $endedBy, $session, endSession, eraseUserStores } from '#state';
import { api } from './client';
import { fetchWithin } from './request';

const SIGN_OUT_WAIT_MS = 5000;

/** Works offline too: the device forgets the token, and the server's record of it then lapses by itself. */
export async function signOut(): Promise<void> {
  const userId = $session.get()?.user.id;
  if (!userId) return;
  // Set first, because the server closes the socket before it replies.
  $endedBy.set('user');
  await api.auth['sign-out'].$post(undefined, { fetch: fetchWithin(SIGN_OUT_WAIT_MS) }).catch(noop);
  await endSession();
  await eraseUserStores(userId);
}
