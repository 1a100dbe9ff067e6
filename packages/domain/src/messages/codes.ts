import type { Language } from '../format';
import type { LoadedTexts, TextParams, Texts } from '../languages';

import { mapValues } from 'es-toolkit';

import { formatNumber } from '../format';
import { i18next } from '../languages';

type CodesIn<Part> = Part extends unknown
  ? { [Subject in keyof Part]: Part[Subject] extends { refusals: infer Worded } ? keyof Worded : never }[keyof Part]
  : never;

/** The stable `code` of an error reply. */
export type ReplyCode = CodesIn<Texts[keyof Texts]>;
/** A code that this program has the words for. */
export type MessageCode = CodesIn<LoadedTexts>;

export function isMessageCode(text: string): text is MessageCode {
  return i18next.exists(`refusals.${text}`);
}

export function messageText(code: MessageCode, language: Language, params: TextParams = {}): string {
  const written = mapValues(params, (value) => (typeof value === 'number' ? formatNumber(value) : value));
  return i18next.t(`refusals.${code}`, { ...written, lng: language });
}

/** Names the message of a zod check: `.refine(isInRange, rule('modal_out_of_range'))`. */
export function rule(code: MessageCode, params?: TextParams): { error: MessageCode; params?: TextParams } {
  return { error: code, params };
}
