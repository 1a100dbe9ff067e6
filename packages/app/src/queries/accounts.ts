import type { CodeProof, DeviceSession, Legal, Me, ProfileChange, SignedIn } from '@tarazu/domain/accounts';
import type { Language } from '@tarazu/domain/format';
import type { Query } from '#api';

import { useQuery } from '@tanstack/react-query';
import { isEqual, pick } from 'es-toolkit';
import * as v from 'valibot';

import { LANGUAGES } from '@tarazu/domain/format';
import {
  api,
  batched,
  fetchWithin,
  invalidate,
  json,
  persisted,
  queryClient,
  useApiQuery,
  useLiveEvent,
  write,
} from '#api';
import { useLanguage } from '#i18n';
import { $session, setUser, userStore } from '#state';

const LEGAL_FRESH_MS = 3_600_000;
const DOWNLOAD_WAIT_MS = 300_000;

/** Outdated by anything that changes the user's own record, such as joining an organisation. */
export const ME_KEY = ['me'];
export const SECURITY_KEY = ['security'];
const SESSIONS_KEY = [...SECURITY_KEY, 'sessions'];

export const refreshSecurity = (): Promise<void> => invalidate(SECURITY_KEY);

/** How this server can send a code. */
export function useCodeChannels(): Query<{ mail: boolean; sms: boolean }> {
  return useApiQuery(['config'], api.config.$get, {});
}

export const requestCode = (contact: string): Promise<unknown> => api.auth.code.$post({ json: { contact } });
export const verifyCode = (proof: CodeProof): Promise<SignedIn> => json(api.auth.code.verify.$post({ json: proof }));

const $unsentLanguage = userStore('unsentLanguage', { schema: v.nullable(v.picklist(LANGUAGES)), initial: null });

function rightsOf(user: Me | undefined): unknown {
  return user && pick(user, ['staffRole', 'mandiLimit', 'orgId', 'orgRole']);
}

/** What was loaded under the old rights may no longer be theirs to see. */
function reloadUnderNewRights(): void {
  queryClient.removeQueries({ type: 'inactive', predicate: ({ meta }) => !meta?.persisted });
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !isEqual(queryKey, ME_KEY) });
}

/** Keeps `useUser` in step with the server: at the start, on return to the app, after a drop and on a change of role. */
export function useFreshUser(): void {
  useLiveEvent('standing.changed', () => invalidate(ME_KEY));
  useQuery({
    queryKey: ME_KEY,
    async queryFn({ signal }) {
      const language = $unsentLanguage.get();
      const user = await json(
        language
          ? api.me.$patch({ json: { language } }, { init: { signal } })
          : api.me.$get(undefined, batched(signal)),
      );
      if (signal.aborted) return user;
      const hasNewRights = !isEqual(rightsOf(user), rightsOf($session.get()?.user));
      if (language) $unsentLanguage.set(null);
      setUser(user);
      if (hasNewRights) reloadUnderNewRights();
      return user;
    },
  });
}

/** The screens follow at once, and the server as soon as it can be reached. */
export async function chooseLanguage(language: Language): Promise<void> {
  const user = $session.get()?.user;
  if (user) setUser({ ...user, language });
  $unsentLanguage.set(language);
  await queryClient.cancelQueries({ queryKey: ME_KEY, exact: true });
  await invalidate(ME_KEY);
}

/** The screens follow. */
export async function saveProfile(change: ProfileChange): Promise<void> {
  const user = await json(api.me.$patch({ json: change }));
  await queryClient.cancelQueries({ queryKey: ME_KEY, exact: true });
  setUser(user);
}

export async function fetchMyData(): Promise<string> {
  return (await api.me.data.$get(undefined, { fetch: fetchWithin(DOWNLOAD_WAIT_MS) })).text();
}

export function useLegal(): Query<Legal> {
  const query = { language: useLanguage() };
  return useApiQuery(['legal', query.language], api.legal.$get, { query }, { ...persisted, staleTime: LEGAL_FRESH_MS });
}

export function useDevices(): Query<{ items: DeviceSession[] }> {
  return useApiQuery(SESSIONS_KEY, api.me.sessions.$get, {});
}

export const signOutDevice = write([SESSIONS_KEY], ({ id }: DeviceSession) =>
  api.me.sessions[':id'].$delete({ param: { id } }),
);
export const signOutOtherDevices = write([SESSIONS_KEY], () => api.me.sessions.$delete());
