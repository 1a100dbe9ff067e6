import type { Me } from '@tarazu/domain/accounts';

import { useStore } from '@nanostores/react';
import { isEqual, once } from 'es-toolkit';
import { atom, readonlyType } from 'nanostores';
import * as v from 'valibot';

import { ORG_ROLES, ROLE_TYPES, STAFF_ROLES } from '@tarazu/domain/accounts';
import { LANGUAGES } from '@tarazu/domain/format';
import { tokenStore } from '#platform/token';
import { $language } from './preferences';
import { deviceStore } from './stored';

export interface Session {
  token: string;
  user: Me;
}

const textOrNull = v.fallback(v.nullable(v.string()), null);

/** The server soon sends the user afresh, so a field that is new or unreadable has a stand-in and signs nobody out. */
const lastUserSchema: v.GenericSchema<unknown, Me> = v.object({
  id: v.string(),
  authId: v.fallback(v.string(), ''),
  contact: textOrNull,
  name: textOrNull,
  roleType: v.fallback(v.nullable(v.picklist(ROLE_TYPES)), null),
  staffRole: v.fallback(v.picklist(STAFF_ROLES), 'none'),
  mandiLimit: v.fallback(v.nullable(v.array(v.string())), null),
  orgId: textOrNull,
  orgRole: v.fallback(v.nullable(v.picklist(ORG_ROLES)), null),
  state: textOrNull,
  district: textOrNull,
  language: v.fallback(v.picklist(LANGUAGES), $language.get()),
  ratingAvg: v.fallback(v.number(), 0),
  ratingCount: v.fallback(v.number(), 0),
  hiddenAt: textOrNull,
  createdAt: v.fallback(v.string(), new Date().toISOString()),
});

/** Lets the app open signed in with no network. The token is kept apart, in the keychain. */
const $lastUser = deviceStore('user', { schema: v.nullable(lastUserSchema), initial: null });
const $current = atom<Session | null>(null);

export const $session = readonlyType($current);

/** Who ended the last session, so that Sign-in can say why it is showing. */
export const $endedBy = atom<'user' | 'server' | null>(null);

/** The server's own words, where signing in again would not help. */
export const $endedBecause = atom<string | undefined>();

function keep(session: Session): void {
  $lastUser.set(session.user);
  if (hasProfile(session.user)) $language.set(session.user.language);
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
  $endedBy.set(null);
  keep(session);
}

/** Takes the user as the server last returned them. */
export function setUser(user: Me): void {
  const session = $current.get();
  if (session?.user.id === user.id && !isEqual(session.user, user)) keep({ ...session, user });
}

export async function endSession(reason?: string): Promise<void> {
  const session = $current.get();
  if (!session) return;
  $endedBy.set($endedBy.get() ?? 'server');
  $endedBecause.set(reason);
  $current.set(null);
  // Another browser tab may have signed in since.
  if ((await tokenStore.read()) !== session.token) return;
  $lastUser.set(null);
  await tokenStore.clear();
}

/** A user who has saved the new-user form. */
export type User = Me & { [Field in 'name' | 'roleType' | 'state' | 'district']: NonNullable<Me[Field]> };

export function hasProfile(user: Me): user is User {
  return user.roleType !== null;
}

/** For the screens behind sign-in. */
export function useUser(): User {
  const user = useStore($session)?.user;
  if (!user || !hasProfile(user)) throw new Error('useUser was called before sign-in');
  return user;
}
