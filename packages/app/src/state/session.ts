import type { User } from '@tarazu/domain/accounts';

import { useStore } from '@nanostores/react';
import { isEqual, once } from 'es-toolkit';
import { atom, readonlyType } from 'nanostores';

import { tokenStore } from '../platform/token';
import { $language } from './preferences';
import { deviceStore } from './stored';

export interface Session {
  token: string;
  user: User;
}

/** Lets the app open signed in with no network. The token is kept apart, in the keychain. */
const $lastUser = deviceStore<User | null>('user', { version: 1, initial: null });
const $current = atom<Session | null>(null);

export const $session = readonlyType($current);

/** True once the server has ended a session that the user did not end, so that Sign-in can say why it is showing. */
export const $wasSignedOut = atom(false);

function keep(session: Session): void {
  $lastUser.set(session.user);
  if (session.user.roleType) $language.set(session.user.language);
  $current.set(session);
}

export const restoreSession = once(async (): Promise<void> => {
  // A keychain entry cannot be read after a move to another phone, and then the way on is to sign in again.
  const token = await tokenStore.read().catch(() => null);
  const user = $lastUser.get();
  if (token && user) keep({ token, user });
});

export async function startSession(session: Session): Promise<void> {
  await tokenStore.save(session.token);
  $wasSignedOut.set(false);
  keep(session);
}

/** Takes the user as the server last returned them. */
export function setUser(user: User): void {
  const session = $current.get();
  if (session?.user.id === user.id && !isEqual(session.user, user)) keep({ ...session, user });
}

export async function endSession(endedBy: 'user' | 'server'): Promise<void> {
  const session = $current.get();
  if (!session) return;
  $wasSignedOut.set(endedBy === 'server');
  $current.set(null);
  // Another browser tab may have signed in since.
  if ((await tokenStore.read()) !== session.token) return;
  $lastUser.set(null);
  await tokenStore.clear();
}

/** For screens behind sign-in. */
export function useUser(): User {
  const session = useStore($session);
  if (!session) throw new Error('useUser was called with nobody signed in');
  return session.user;
}
