import type { HttpBindings } from '@hono/node-server';
import type { MandiLimit, OrgRole, RoleType, StaffRole } from '@tarazu/domain/accounts';
import type { Language } from '@tarazu/domain/format';
import type { MessageCode } from '@tarazu/domain/messages';
import type { Context } from 'hono';
import type { Platform } from '..';

import { BASE_LANGUAGE, languageOfTag } from '@tarazu/domain/format';
import { Refusal } from '@tarazu/domain/messages';

/** Where distances start: at a user's own mandi, or else their district's centre. */
export interface Place {
  state: string | null;
  district: string | null;
  mandiId: string | null;
}

/** Who is asking. It is read afresh for each request, so a change of role takes effect on the next one. */
export interface Caller {
  id: string;
  sessionId: string;
  language: Language;
  /** Null until the new-user form is saved. */
  roleType: RoleType | null;
  staffRole: StaffRole;
  mandiLimit: MandiLimit;
  orgId: string | null;
  orgRole: OrgRole | null;
  /** They have asked for their data to be deleted. */
  hidden: boolean;
  place: Place;
}

/** Whose token it is, or why it is no good. */
export type Authenticate = (platform: Platform, token: string) => Promise<Caller | Refusal>;

export function signInNeeded(): Refusal {
  return new Refusal('unauthenticated', 'sign_in_needed');
}

/** What the layers above decide about every request. */
export interface RequestRules {
  authenticate: Authenticate;
  /** May change a request's validated input in place, before its route sees it. */
  amendInput(c: HttpContext, input: unknown): Promise<void> | undefined;
}

export interface BodyLimit {
  maxBodyBytes: number;
  tooLarge: MessageCode;
}

export interface HttpEnv {
  Bindings: HttpBindings;
  Variables: {
    platform: Platform;
    rules: RequestRules;
    requestId: string;
    /** Set on every route that is not public. */
    user: Caller;
    /** Set on a route whose body is streamed. */
    bodyLimit: BodyLimit;
  };
}

export type HttpContext = Context<HttpEnv>;

export function languageOf(c: HttpContext): Language {
  const user: Caller | undefined = c.get('user');
  // Until the new-user form is saved, the language on their screen is the only choice they have made.
  if (user?.roleType) return user.language;
  return languageOfTag(c.req.header('accept-language')) ?? user?.language ?? BASE_LANGUAGE;
}

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/**
 * Each trusted proxy appends the address that it saw; anything further left is the client's own claim. Unless the
 * settings count the proxies, only a caller on this machine is taken for one.
 */
export function clientAddress(c: HttpContext): string {
  const peer = c.env.incoming.socket.remoteAddress ?? '';
  const proxies = c.get('platform').settings.TRUSTED_PROXIES ?? (LOOPBACK.test(peer) ? 1 : 0);
  const hops = [...(c.req.header('x-forwarded-for')?.split(',') ?? []), peer];
  return hops[Math.max(0, hops.length - 1 - proxies)]?.trim() ?? '';
}

export function bearerToken(authorization: string | undefined): string | undefined {
  return authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
