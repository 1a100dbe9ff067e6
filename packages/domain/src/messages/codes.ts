import type { Language } from '../format';
import type { MessageParams } from './wording';

import { accountsTexts } from './texts/accounts';
import { alertsTexts } from './texts/alerts';
import { booksTexts } from './texts/books';
import { catalogueTexts } from './texts/catalogue';
import { commonTexts } from './texts/common';
import { contentTexts } from './texts/content';
import { importsTexts } from './texts/imports';
import { moderationTexts } from './texts/moderation';
import { organisationsTexts } from './texts/organisations';
import { pricesTexts } from './texts/prices';
import { tradesTexts } from './texts/trades';
import { fillWording } from './wording';

const TEXTS = {
  ...commonTexts,
  ...accountsTexts,
  ...catalogueTexts,
  ...alertsTexts,
  ...pricesTexts,
  ...importsTexts,
  ...contentTexts,
  ...organisationsTexts,
  ...tradesTexts,
  ...booksTexts,
  ...moderationTexts,
};

/** The stable `code` of an error reply. */
export type MessageCode = keyof typeof TEXTS;

export function isMessageCode(text: string): text is MessageCode {
  return Object.hasOwn(TEXTS, text);
}

export function messageText(code: MessageCode, language: Language, params?: MessageParams): string {
  return fillWording(TEXTS[code], language, params);
}

/** Names the message of a zod check: `.refine(isInRange, rule('modal_out_of_range'))`. */
export function rule(code: MessageCode, params?: MessageParams): { error: MessageCode; params?: MessageParams } {
  return { error: code, params };
}
