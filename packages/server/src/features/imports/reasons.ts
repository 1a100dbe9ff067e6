import type { Language } from '@tarazu/domain/format';
import type { ColumnRole, Doubt, Reason } from '@tarazu/domain/imports';
import type { MessageCode } from '@tarazu/domain/messages';

import { mapValues } from 'es-toolkit';

import { formatRupees } from '@tarazu/domain/format';
import { columnName } from '@tarazu/domain/imports';
import { messageText, Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';

export function fault(code: MessageCode, role: ColumnRole): Reason {
  return { code, columns: [role] };
}

export function isReason(outcome: unknown): outcome is Reason {
  return typeof outcome === 'object' && outcome !== null && 'code' in outcome;
}

export function wordReason({ code, params, prices = {}, columns = [] }: Reason, language: Language): string {
  const names = columns.map((role) => columnName(role, language)).join(', ');
  const figures = mapValues(prices, (paise) => formatRupees(toRupees(paise)));
  return messageText(code, language, { ...params, ...figures, column: names, columns: names });
}

/** For a doubt, `field` names the answer that would settle it. */
export class FileRefusal extends Refusal {
  readonly reason: Reason | Doubt;

  constructor(reason: Reason | Doubt) {
    super('invalid', reason.code, { field: 'question' in reason ? reason.question : undefined });
    this.reason = reason;
    this.message = this.messageIn('en');
  }

  override messageIn(language: Language): string {
    return wordReason(this.reason, language);
  }
}

const MAX_EXCERPT_LENGTH = 200;

/** A file's own text, made short and fit to store. */
export function excerpt(text: string): string {
  return text.slice(0, MAX_EXCERPT_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '\ufffd');
}
