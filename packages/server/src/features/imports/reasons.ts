import type { Language } from '@tarazu/domain/format';
import type { ColumnRole, Question } from '@tarazu/domain/imports';
import type { MessageCode, MessageParams } from '@tarazu/domain/messages';

import { columnName } from '@tarazu/domain/imports';
import { messageText, Refusal } from '@tarazu/domain/messages';

/** Why a row or a file was not simply saved. It is stored unworded, since each reader has their own language. */
export interface Reason {
  code: MessageCode;
  params?: MessageParams;
  columns?: ColumnRole[];
}

export interface Doubt extends Reason {
  question: Question;
}

export function wordReason({ code, params, columns = [] }: Reason, language: Language): string {
  const names = columns.map((role) => columnName(role, language)).join(', ');
  return messageText(code, language, { ...params, column: names, columns: names });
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
