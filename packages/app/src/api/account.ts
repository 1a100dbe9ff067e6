import type { ProfileChange } from '@tarazu/domain/accounts';

import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import { $endedBy, $session, endSession, eraseUserStores, setUser } from '#state';
import { api } from './client';
import { queryClient } from './queries';
import { fetchWithin, json } from './request';

const SIGN_OUT_WAIT_MS = 5000;

/** Invalidate it after anything that changes the user's own record, such as joining an organisation. */
export const ME_KEY = ['me'];

/** Keeps `useUser` in step with the server: at the start, on return to the app and after a drop. */
export function useFreshUser(): void {
  useQuery({
    queryKey: ME_KEY,
    async queryFn({ signal }) {
      const user = await json(api.me.$get(undefined, { init: { signal } }));
      if (!signal.aborted) setUser(user);
      return user;
    },
  });
}

/** Saves details or the language. The screens follow. */
export async function saveProfile(change: ProfileChange): Promise<void> {
  const user = await json(api.me.$patch({ json: change }));
  await queryClient.cancelQueries({ queryKey: ME_KEY, exact: true });
  setUser(user);
}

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
