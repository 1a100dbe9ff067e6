import type { ReplyCode } from '@tarazu/domain/messages';

import { Refusal } from '@tarazu/domain/messages';
import { translate } from '#i18n';
import { crashReports } from '#platform/crashes';
import { $language } from '#state';

export interface ErrorReply {
  code: ReplyCode;
  /** Already in the user's language. */
  message: string;
  field?: string;
}

/** Our server answered, and the answer was an error. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ReplyCode;
  readonly field: string | undefined;

  constructor(status: number, { code, message, field }: ErrorReply) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** No answer came from our server. A write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super('The server could not be reached', { cause });
    this.name = 'NetworkError';
  }
}

/** A time-out, an outdated app and too many requests say nothing against the request itself. */
const PASSING_STATUSES = [408, 426, 429];

/** The server said no, and would say so again. */
export function isRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !PASSING_STATUSES.includes(error.status);
}

/** Words for the user, whatever was thrown. */
export function errorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof Refusal) return error.messageIn($language.get());
  return translate(error instanceof NetworkError ? 'states.needsConnection' : 'states.unexpected');
}

export function reportIfFault(error: unknown): void {
  const isExpected = error instanceof ApiError || error instanceof NetworkError || error instanceof Refusal;
  if (!isExpected) crashReports.report(error);
}
