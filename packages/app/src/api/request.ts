import type { ErrorReply } from './errors';

import { withTimeout } from 'es-toolkit';

import { APP_VERSION_HEADER } from '@tarazu/domain/live';
import { version } from '#package';
import { deviceHeaders } from '#platform/device';
import { $online, noteAnswer, recheckConnection } from '#platform/network';
import { overLink } from '#platform/traffic';
import { $isOutdated, $language, $session, endSession } from '#state';
import { ApiError, NetworkError } from './errors';

/** Long enough for a 2G link, and short enough that nobody takes the app for frozen. */
const TIMEOUT_MS = 30_000;

export const UNCHANGED = 304;

async function failureOf(response: Response): Promise<ApiError | NetworkError> {
  const reply = await json<Partial<ErrorReply> | null>(response).catch(() => null);
  // An error in any other shape comes from a proxy or a carrier, not from our server.
  if (!reply?.code || !reply.message) return new NetworkError(`Status ${response.status}`);
  return new ApiError(response.status, reply as ErrorReply);
}

/** Every request passes through here. It resolves only to a success, and rejects with an `ApiError` or `NetworkError`. */
export async function exchange(transmit: (headers: Record<string, string>) => Promise<Response>): Promise<Response> {
  const token = $session.get()?.token;
  const headers = {
    ...deviceHeaders,
    [APP_VERSION_HEADER]: version,
    'accept-language': $language.get(),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await overLink(transmit(headers)).catch((cause: unknown) => {
    throw new NetworkError(cause);
  });
  // A late reply must not reach the next user's screens or cache.
  if (token && token !== $session.get()?.token) throw new NetworkError('The session ended meanwhile');
  if (response.ok || response.status === UNCHANGED) {
    noteAnswer();
    $isOutdated.set(false);
    return response;
  }

  const failure = await failureOf(response);
  const code = failure instanceof ApiError && failure.code;
  if (code === 'app_outdated') $isOutdated.set(true);
  // A wrong code or passkey is a 401 too, and ends no session.
  if (code === 'sign_in_needed' && token) await endSession();
  if (code === 'account_suspended' && token) await endSession(failure.message);
  throw failure;
}

/** Writes fail at once while offline, and nothing sends them later. */
export function requireConnection(): void {
  if ($online.get()) return;
  recheckConnection();
  throw new NetworkError();
}

/** A `fetch` for the typed client. Pass `{ fetch: fetchWithin(ms) }` to a call that may rightly take long. */
export function fetchWithin(timeoutMs = TIMEOUT_MS): typeof fetch {
  return async (url: RequestInfo | URL, init: RequestInit = {}) => {
    if (init.method !== 'GET') requireConnection();
    return exchange(async (ours) => {
      const headers = new Headers(init.headers);
      for (const [name, value] of Object.entries(ours)) headers.set(name, value);

      const limit = new AbortController();
      const timer = setTimeout(() => limit.abort(), timeoutMs);
      init.signal?.addEventListener('abort', () => limit.abort());
      try {
        return await fetch(String(url), { ...init, headers, signal: limit.signal });
      } catch (cause) {
        if (!init.signal?.aborted) recheckConnection();
        throw cause;
      } finally {
        clearTimeout(timer);
      }
    });
  };
}

export interface JsonReply<Body> {
  json(): Promise<Body>;
}

/** The typed body of a call: `await json(api.me.$get())`. */
export async function json<Body>(call: JsonReply<Body> | Promise<JsonReply<Body>>): Promise<Body> {
  const response = await call;
  try {
    return await overLink(withTimeout(() => response.json(), TIMEOUT_MS));
  } catch (cause) {
    throw new NetworkError(cause);
  }
}
