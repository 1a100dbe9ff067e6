import type { RefusalKind } from '@tarazu/domain/messages';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { HttpContext } from './context';

import { HTTPException } from 'hono/http-exception';

import { Refusal } from '@tarazu/domain/messages';
import { diskFullRefusal, isDiskFull } from '../disk';
import { languageOf } from './context';

const STATUSES: Record<RefusalKind, ContentfulStatusCode> = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  too_large: 413,
  unsupported: 415,
  outdated: 426,
  too_many: 429,
  unavailable: 503,
};

export function statusOf(refusal: Refusal): ContentfulStatusCode {
  return STATUSES[refusal.kind];
}

export function refusalReply(c: HttpContext, refusal: Refusal, status = statusOf(refusal)): Response {
  const minutes = refusal.params?.minutes;
  if (status === 429 && minutes) c.header('Retry-After', String(Number(minutes) * 60));
  return c.json({ code: refusal.code, message: refusal.messageIn(languageOf(c)), field: refusal.field }, status);
}

export function errorReply(err: Error, c: HttpContext): Response {
  if (err instanceof Refusal) return refusalReply(c, err);
  // Hono's own complaints: malformed JSON or a wrong content type.
  if (err instanceof HTTPException && err.status < 500) {
    return refusalReply(c, new Refusal('invalid', 'request_unreadable'), err.status);
  }
  const { platform, requestId } = c.var;
  if (isDiskFull(err)) return refusalReply(c, diskFullRefusal(platform.log, { err, requestId }));
  platform.log.error({ err, requestId }, 'request failed');
  return refusalReply(c, new Refusal('unavailable', 'server_fault'), 500);
}
