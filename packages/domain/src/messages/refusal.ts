import type { Language } from '../format';
import type { TextParams } from '../languages';
import type { MessageCode } from './codes';

import { BASE_LANGUAGE } from '../format';
import { messageText } from './codes';

export type RefusalKind =
  | 'invalid'
  | 'unauthenticated'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'too_large'
  | 'unsupported'
  | 'outdated'
  | 'too_many'
  | 'unavailable';

/** An expected "no" with a reason for the user. Any other error is a fault, and its text is never shown. */
export class Refusal extends Error {
  readonly kind: RefusalKind;
  readonly code: MessageCode;
  /** The input at fault, so that a form can show the message beside it. */
  readonly field: string | undefined;
  readonly params: TextParams | undefined;

  constructor(kind: RefusalKind, code: MessageCode, details: { field?: string; params?: TextParams } = {}) {
    super(messageText(code, BASE_LANGUAGE, details.params));
    this.name = 'Refusal';
    this.kind = kind;
    this.code = code;
    this.field = details.field;
    this.params = details.params;
  }

  messageIn(language: Language): string {
    return messageText(this.code, language, this.params);
  }
}

/** Also for records that exist but are not this user's to see, so that the reply does not reveal them. */
export function orNotFound<Found>(record: Found | null | undefined): Found {
  if (record == null) throw new Refusal('missing', 'not_found');
  return record;
}
