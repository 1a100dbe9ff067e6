import type { MiddlewareHandler } from 'hono';
import type { BodyLimit, Caller, HttpEnv } from './context';

import { bodyLimit } from 'hono/body-limit';

import { isReporter, isStaff } from '@tarazu/domain/accounts';
import { APP_VERSION_HEADER } from '@tarazu/domain/live';
import { Refusal } from '@tarazu/domain/messages';
import { requireRoomForAnyWrite } from '../disk';
import { isOutdated } from './appVersion';
import { bearerToken, clientAddress, signInNeeded } from './context';

export const MAX_BODY_BYTES = 256 * 1024;

const PERMISSIONS = {
  signed_in: () => true,
  /** For acts that show the user's name to others. */
  with_profile: (user) => user.roleType !== null,
  org_member: (user) => user.orgId !== null,
  org_admin: (user) => user.orgRole === 'org_admin',
  /** Also an analyst who is limited to some mandis, so the route has to check which. */
  reporter: isReporter,
  analyst: isStaff,
  admin: (user) => user.staffRole === 'admin',
} satisfies Record<string, (user: Caller) => boolean>;

export type Permission = 'public' | keyof typeof PERMISSIONS;

export type RouteAccess = {
  'x-permission': Permission;
  security: Record<string, string[]>[];
  middleware: MiddlewareHandler<HttpEnv>;
};

interface BodyOptions extends Partial<BodyLimit> {
  /** The route reads its body with `withUploadedFile`, so none of it may be gathered in memory first. */
  streamed?: boolean;
}

/** Spread into a route: states its permission in the OpenAPI document and enforces it before the body is read. */
export function allow(
  permission: Permission,
  { maxBodyBytes = MAX_BODY_BYTES, tooLarge = 'request_too_large', streamed }: BodyOptions = {},
): RouteAccess {
  const refuseBody = (): never => {
    throw new Refusal('too_large', tooLarge);
  };
  const limitChunkedBody = bodyLimit({ maxSize: maxBodyBytes, onError: refuseBody });

  return {
    'x-permission': permission,
    security: permission === 'public' ? [] : [{ bearer: [] }],
    async middleware(c, next) {
      const platform = c.get('platform');
      const token = permission === 'public' ? undefined : bearerToken(c.req.header('authorization'));
      const caller = token ? await c.get('rules').authenticate(platform, token) : undefined;
      const user = caller instanceof Refusal ? undefined : caller;
      if (user) c.set('user', user);
      await (user ? platform.limits.spendRequest(user.id) : platform.limits.spendVisit(clientAddress(c)));

      if (isOutdated(platform, c.req.header(APP_VERSION_HEADER))) throw new Refusal('outdated', 'app_outdated');
      if (permission !== 'public') {
        if (!user) throw caller ?? signInNeeded();
        if (!PERMISSIONS[permission](user)) {
          throw new Refusal('forbidden', permission === 'with_profile' ? 'profile_needed' : 'not_allowed');
        }
      }
      // Hono's limit opens the body as a stream, which is slow, and stops a refused body from being drained.
      if (Number(c.req.header('content-length')) > maxBodyBytes) refuseBody();
      if (!['GET', 'HEAD'].includes(c.req.method)) requireRoomForAnyWrite(platform);
      if (streamed) c.set('bodyLimit', { maxBodyBytes, tooLarge });
      return !streamed && c.req.header('transfer-encoding') ? limitChunkedBody(c, next) : next();
    },
  };
}
