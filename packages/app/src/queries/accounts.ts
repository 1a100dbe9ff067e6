import type { CodeProof, DeviceSession, Legal, ProfileChange, SignedIn } from '@tarazu/domain/accounts';
import type { Query } from '#api';

import { useQuery } from '@tanstack/react-query';

import { api, fetchWithin, invalidate, json, persisted, queryClient, useApiQuery, write } from '#api';
import { useLanguage } from '#i18n';
import { setUser } from '#state';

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
